import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { timestampSchema } from '@domain/core/values/time'
import { getSearchableText, mailMessageSchema } from '@domain/mail/records'
import { threadProgressSchema } from '@domain/mail/threadProgress'

export const mailFolderSchema = z.enum(['inbox', 'sent', 'archive', 'trash'])
export type MailFolder = z.infer<typeof mailFolderSchema>

export const emailThreadCollection = defineCollection({
  name: 'emailThreads',
  noun: 'conversation',
  schema: businessRecordSchema.extend({
    subject: z.string(),
    folder: mailFolderSchema,
    unread: z.boolean(),
    /** The addresses of the other parties. Never one that was only on Bcc. */
    participants: z.array(z.string()),
    /** The first sender, or the first recipient of a mail that the business started. */
    contactName: z.string().default(''),
    /** Null if that is no person's address, as for a bounce. */
    contactEmail: z.string().nullable().default(null),
    memberId: z.string().nullable().default(null),
    preview: z.string().default(''),
    ...threadProgressSchema.shape,
    hasAttachments: z.boolean().default(false),
    lastMessageKind: mailMessageSchema.shape.kind,
    lastMessageAt: timestampSchema,
    lastReceivedAt: timestampSchema.nullable().default(null),
  }),
  getSearchFields: (thread) => [thread.contactName, thread.subject, ...thread.participants],
  getPreview: (thread) => thread.preview,
  holdsMessages: () => true,
})
export type EmailThread = RecordOf<typeof emailThreadCollection>

export const emailMessageCollection = defineCollection({
  name: 'emailMessages',
  noun: 'message',
  schema: mailMessageSchema.extend({ threadId: z.string() }),
  getIndexedMessage: (message) => ({
    threadCollection: emailThreadCollection,
    threadId: message.threadId,
    text: getSearchableText(message),
  }),
})
export type EmailMessage = RecordOf<typeof emailMessageCollection>
