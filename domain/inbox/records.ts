import { z } from 'zod'
import { mailMessageSchema } from '../mail/records'
import { businessRecordSchema, defineCollection, type RecordOf } from '../records/collection'
import { timestampSchema } from '../values/time'

export const mailFolderSchema = z.enum(['inbox', 'sent', 'archive', 'trash'])
export type MailFolder = z.infer<typeof mailFolderSchema>

export const emailThreadCollection = defineCollection({
  name: 'emailThreads',
  noun: 'conversation',
  schema: businessRecordSchema.extend({
    subject: z.string(),
    folder: mailFolderSchema,
    unread: z.boolean(),
    participants: z.array(z.string()),
    memberId: z.string().nullable().default(null),
    preview: z.string().default(''),
    lastMessageAt: timestampSchema,
  }),
  getSearchFields: (thread) => [thread.subject, ...thread.participants],
})
export type EmailThread = RecordOf<typeof emailThreadCollection>

export const emailMessageCollection = defineCollection({
  name: 'emailMessages',
  noun: 'message',
  schema: mailMessageSchema.extend({ threadId: z.string() }),
})
export type EmailMessage = RecordOf<typeof emailMessageCollection>
