import { z } from 'zod'
import { businessRecordSchema } from '../records/collection'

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
  /** The user who wrote an outbound message or a note. */
  authorId: z.string().nullable().default(null),
  /** Set for outbound messages only. */
  deliveryStatus: z.enum(['sending', 'sent', 'failed']).nullable().default(null),
  deliveryError: z.string().nullable().default(null),
})
export type MailMessage = z.infer<typeof mailMessageSchema>
