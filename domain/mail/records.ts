import { z } from 'zod'
import { businessRecordSchema } from '@domain/core/records/collection'
import { timestampSchema } from '@domain/core/values/time'

/** The fields that ticket messages and inbox messages share. */
export const mailMessageSchema = businessRecordSchema.extend({
  direction: z.enum(['in', 'out', 'note']),
  /** Counts from 1 in its thread. Null for a message that version 1 stored. */
  number: z.int().nullable().default(null),
  /** The bare address in lower case. */
  from: z.string(),
  fromName: z.string().default(''),
  replyTo: z.string().nullable().default(null),
  /** The customer behind a mail that a mailing list relayed or that staff forwarded. */
  originalSender: z.object({ email: z.string(), name: z.string() }).nullable().default(null),
  /** The sender address that received the mail, even if To and Cc name only an alias. */
  deliveredTo: z.string().nullable().default(null),
  to: z.array(z.string()),
  cc: z.array(z.string()),
  bcc: z.array(z.string()),
  subject: z.string().default(''),
  body: z.string(),
  /** An inbound message's text without quoted history. */
  replyText: z.string().nullable().default(null),
  /** What staff wrote above a mail that they forwarded. It is never quoted. */
  forwarderComment: z.string().nullable().default(null),
  /** Why a part of an inbound mail could not be read. The original is then attached. */
  readNotice: z.string().nullable().default(null),
  /** Follows `body` in an outbound mail. */
  signature: z.string().default(''),
  kind: z.enum(['normal', 'autoReply', 'bounce']).default('normal'),
  attachmentIds: z.array(z.string()),
  /** The images that the HTML body embeds. */
  inlineAttachmentIds: z.array(z.string()).default([]),
  /** The sanitised HTML body. It is a file, so that lists and the cache stay small. */
  htmlAttachmentId: z.string().nullable().default(null),
  /** Set if `body` is truncated: the one of `attachmentIds` that holds the whole text. */
  fullBodyAttachmentId: z.string().nullable().default(null),
  /** The Message-ID header, with its angle brackets. */
  internetMessageId: z.string().nullable().default(null),
  /** The Message-IDs of the message's ancestors, oldest first. */
  references: z.array(z.string()).default([]),
  /** The stored message that an outbound one answers. */
  parentMessageId: z.string().nullable().default(null),
  /** The thread's `firstUnansweredAt` before this message, which a failed delivery restores. */
  questionReceivedAt: timestampSchema.nullable().default(null),
  /** The user who wrote an outbound message or a note. */
  authorId: z.string().nullable().default(null),
  /** Set for outbound messages only. */
  deliveryStatus: z.enum(['sending', 'sent', 'failed']).nullable().default(null),
  deliveryError: z.string().nullable().default(null),
  /** Set while a reply waits for an order action, and after that action has failed. */
  isHeld: z.boolean().default(false),
  /** Whether its sender's personal data was erased, and its content with it. */
  isErased: z.boolean().default(false),
  /** After a partial failure, the only recipients to whom a retry is sent. */
  undeliveredRecipients: z.array(z.string()).default([]),
})
export type MailMessage = z.infer<typeof mailMessageSchema>

/** Whether it is a mail that a person wrote, and that has reached or will reach its recipients. */
export function isAnswerable({
  direction,
  kind,
  deliveryStatus,
  isHeld,
  isErased,
}: MailMessage): boolean {
  return (
    direction !== 'note' && kind === 'normal' && deliveryStatus !== 'failed' && !isHeld && !isErased
  )
}

/** What a search finds in the message. The business's own automatic replies are all alike. */
export function getSearchableText(message: MailMessage): string {
  const { direction, kind, forwarderComment, body } = message
  return direction === 'out' && kind !== 'normal' ? '' : `${forwarderComment ?? ''} ${body}`
}

/** The addresses to which the next attempt to deliver the message goes. */
export function listPendingRecipients(message: MailMessage): string[] {
  const { to, cc, bcc, undeliveredRecipients } = message
  return undeliveredRecipients.length > 0 ? undeliveredRecipients : [...to, ...cc, ...bcc]
}

/** The files that the sender attached or embedded. */
export function listVisibleAttachmentIds(message: MailMessage): string[] {
  return [...message.attachmentIds, ...message.inlineAttachmentIds]
}

/** Every file that belongs to the message, and is deleted with it. */
export function listMessageAttachmentIds(message: MailMessage): string[] {
  const { htmlAttachmentId } = message
  return [...listVisibleAttachmentIds(message), ...(htmlAttachmentId ? [htmlAttachmentId] : [])]
}
