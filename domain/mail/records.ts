import { z } from 'zod'
import { businessRecordSchema } from '@domain/core/records/collection'

/** The fields that ticket messages and inbox messages share. */
export const mailMessageSchema = businessRecordSchema.extend({
  direction: z.enum(['in', 'out', 'note']),
  /** The bare address in lower case. */
  from: z.string(),
  fromName: z.string().default(''),
  replyTo: z.string().nullable().default(null),
  to: z.array(z.string()),
  cc: z.array(z.string()),
  bcc: z.array(z.string()),
  subject: z.string().default(''),
  body: z.string(),
  /** An inbound message's text without quoted history. */
  replyText: z.string().nullable().default(null),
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
  /** The user who wrote an outbound message or a note. */
  authorId: z.string().nullable().default(null),
  /** Set for outbound messages only. */
  deliveryStatus: z.enum(['sending', 'sent', 'failed']).nullable().default(null),
  deliveryError: z.string().nullable().default(null),
  /** After a partial failure, the only recipients to whom a retry is sent. */
  undeliveredRecipients: z.array(z.string()).default([]),
})
export type MailMessage = z.infer<typeof mailMessageSchema>

/** The files that the sender attached or embedded. */
export function listVisibleAttachmentIds(message: MailMessage): string[] {
  return [...message.attachmentIds, ...message.inlineAttachmentIds]
}

/** Every file that belongs to the message, and is deleted with it. */
export function listMessageAttachmentIds(message: MailMessage): string[] {
  const { htmlAttachmentId } = message
  return [...listVisibleAttachmentIds(message), ...(htmlAttachmentId ? [htmlAttachmentId] : [])]
}
