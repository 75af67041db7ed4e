import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { timestampSchema } from '@domain/core/values/time'

export const attachmentCollection = defineCollection({
  name: 'attachments',
  noun: 'attachment',
  hasInheritedAccess: true,
  schema: businessRecordSchema.extend({
    fileName: z.string(),
    mime: z.string(),
    sizeBytes: z.int(),
    storagePath: z.string(),
    /** The only users who may read the file. Null if all of the business's staff may. */
    readerIds: z.array(z.string()).nullable().default(null),
    /** The user or chat visitor who uploaded the file. Null if it came with a mail. */
    uploaderId: z.string().nullable().default(null),
    /** When the upload is deleted unless a message claims it. Null once one has. */
    claimDueAt: timestampSchema.nullable().default(null),
    /** How many messages list the file. It is deleted with the last of them. */
    referenceCount: z.int().default(1),
  }),
})
export type Attachment = RecordOf<typeof attachmentCollection>

/** A file on the phone that is uploaded, under `id`, before the command that names it is sent. */
export const localAttachmentSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
})
export type LocalAttachment = z.infer<typeof localAttachmentSchema>

/** What a stored attachment and a local one have in common. */
export type AttachmentMetadata = Pick<Attachment, keyof LocalAttachment>

/** Whether `userId`, who is on the business's staff, may read the file. */
export function canReadAttachment({ readerIds }: Attachment, userId: string): boolean {
  return readerIds === null || readerIds.includes(userId)
}
