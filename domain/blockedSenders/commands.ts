import { z } from 'zod'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { Refusal } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import { emailSchema } from '@domain/core/values/email'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { blockedSenderCollection } from './records'

export const blockSender = defineCommand({
  type: 'blockSender',
  permission: 'editRecords',
  payloadSchema: z.object({ blockedSenderId: newIdSchema, email: emailSchema }),
  describe: ({ email }) => ({ title: `Block ${email}` }),
  listTargets: ({ blockedSenderId }) => [[blockedSenderCollection, blockedSenderId]],
  listReads: (_, businessId) => [[businessCollection, businessId]],
  apply({ blockedSenderId, email }, { records }) {
    if (records.getBusiness().senderAddresses.includes(email)) {
      throw new Refusal('invalid-argument', 'You cannot block one of your own addresses.')
    }
    records.create(blockedSenderCollection, blockedSenderId, { email })
  },
})

export const unblockSender = defineCommand({
  type: 'unblockSender',
  permission: 'editRecords',
  payloadSchema: z.object({ blockedSenderId: idSchema }),
  describe: () => ({ title: 'Unblock a sender' }),
  listTargets: ({ blockedSenderId }) => [[blockedSenderCollection, blockedSenderId]],
  apply({ blockedSenderId }, { records }) {
    records.delete(blockedSenderCollection, blockedSenderId)
  },
})

export const blockedSenderCommands: Command[] = [blockSender, unblockSender]
