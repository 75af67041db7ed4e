import { z } from 'zod'
import { defineAction } from '@domain/core/commands/action'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { Refusal } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import { idSchema } from '@domain/core/values/ids'
import { updateSignature } from '@domain/mail/commands'
import { outgoingMailSchema, requireMailSender } from '@domain/mail/outgoingMail'
import { listPendingRecipients, type MailMessage } from '@domain/mail/records'
import { MESSAGE_COLLECTIONS, messageLinkSchema, THREAD_COLLECTIONS } from './threadMessage'

const recipientsSchema = outgoingMailSchema.pick({ to: true, cc: true, bcc: true })
export type Recipients = z.infer<typeof recipientsSchema>

export const retryMailDelivery = defineCommand({
  type: 'retryMailDelivery',
  permission: 'editRecords',
  payloadSchema: messageLinkSchema.extend({
    recipients: recipientsSchema.optional(),
    /** Keeps the retry in order with queued changes of its thread, such as a deletion. */
    threadId: idSchema.optional(),
  }),
  describe: ({ recipients }) => ({ title: 'Send email again', text: recipients?.to.join(', ') }),
  listTargets: ({ threadKind, threadId, messageId }) => [
    [THREAD_COLLECTIONS[threadKind], threadId],
    [MESSAGE_COLLECTIONS[threadKind], messageId],
  ],
  listReads: (_, businessId) => [[businessCollection, businessId]],
  apply({ threadKind, messageId, recipients }, { records }) {
    const collection = MESSAGE_COLLECTIONS[threadKind]
    const message = records.get(collection, messageId)
    if (message.deliveryStatus !== 'failed') {
      throw new Refusal('failed-precondition', 'Only a message that failed can be sent again.')
    }
    requireMailSender(records.getBusiness(), message.from)
    records.update(collection, messageId, {
      ...(recipients && getReaddressedFields(message, recipients)),
      deliveryStatus: 'sending',
      deliveryError: null,
      isHeld: false,
    })
  },
})

/** Whoever has received the message does not get it again. */
function getReaddressedFields(
  message: MailMessage,
  recipients: Recipients,
): Recipients & Pick<MailMessage, 'undeliveredRecipients'> {
  const listAddresses = ({ to, cc, bcc }: Recipients): string[] => [...to, ...cc, ...bcc]
  const undeliveredRecipients = listAddresses(recipients).filter(
    (address) =>
      listPendingRecipients(message).includes(address) || !listAddresses(message).includes(address),
  )
  if (undeliveredRecipients.length > 0) return { ...recipients, undeliveredRecipients }
  throw new Refusal('invalid-argument', 'All of these people have already received this message.')
}

const mailBodyRequestSchema = messageLinkSchema.extend({ format: z.enum(['html', 'text']) })
export type MailBodyRequest = z.infer<typeof mailBodyRequestSchema>

/** Returns a message's sanitised HTML with its embedded images, or its untruncated text. */
export const readMailBody = defineAction({
  type: 'readMailBody',
  permission: 'editRecords',
  payloadSchema: mailBodyRequestSchema,
  resultSchema: z.object({ body: z.string() }),
})

export const mailCommands: Command[] = [retryMailDelivery, updateSignature]
