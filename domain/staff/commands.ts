import { z } from 'zod'
import { defineCommand, type Command } from '../commands/command'
import { emailSchema } from '../values/email'
import { idSchema, newIdSchema } from '../values/ids'
import { DAY_MS } from '../values/time'
import { inviteCollection } from './records'

const INVITE_LIFETIME_MS = 14 * DAY_MS

export const inviteStaff = defineCommand({
  type: 'inviteStaff',
  permission: 'manageStaff',
  payloadSchema: z.object({ inviteId: newIdSchema, email: emailSchema }),
  describe: ({ email }) => ({ title: `Invite ${email}` }),
  listTargets: ({ inviteId }) => [[inviteCollection, inviteId]],
  apply({ inviteId, email }, { records }) {
    records.create(inviteCollection, inviteId, {
      email,
      businessName: records.getBusiness().name,
      expiresAt: records.now + INVITE_LIFETIME_MS,
    })
  },
})

export const acceptInvite = defineCommand({
  type: 'acceptInvite',
  permission: null,
  payloadSchema: z.object({ inviteId: idSchema }),
  describe: () => ({ title: 'Accept invite' }),
  listTargets: ({ inviteId }) => [[inviteCollection, inviteId]],
})

export const staffCommands: Command[] = [inviteStaff, acceptInvite]
