import { z } from 'zod'
import { defineAction } from '@domain/core/commands/action'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { Refusal } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import { requireMailSender } from '@domain/mail/outgoingMail'
import { MESSAGE_COLLECTIONS, messageLinkSchema } from './threadMessage'

export const retryMailDelivery = defineCommand({
  type: 'retryMailDelivery',
  permission: 'editRecords',
  payloadSchema: messageLinkSchema,
  describe: () => ({ title: 'Send email again' }),
  listTargets: ({ threadKind, messageId }) => [[MESSAGE_COLLECTIONS[threadKind], messageId]],
  listReads: (_, businessId) => [[businessCollection, businessId]],
  apply({ threadKind, messageId }, { records }) {
    const collection = MESSAGE_COLLECTIONS[threadKind]
    const message = records.get(collection, messageId)
    if (message.deliveryStatus !== 'failed') {
      throw new Refusal('failed-precondition', 'Only a message that failed can be sent again.')
    }
    requireMailSender(records.getBusiness(), message.from)
    records.update(collection, messageId, { deliveryStatus: 'sending', deliveryError: null })
  },
})

const mailBodyRequestSchema = messageLinkSchema.extend({ format: z.enum(['html', 'text']) })
export type MailBodyRequest = z.infer<typeof mailBodyRequestSchema>

/** Returns a message's sanitised HTML with its embedded images, or its untruncated text. */
export const readMailBody = defineAction({
  type: 'readMailBody',
  permission: 'editRecords',
  payloadSchema: mailBodyRequestSchema,
  resultSchema: z.object({ body: z.string() }),
})

export const mailCommands: Command[] = [retryMailDelivery]
