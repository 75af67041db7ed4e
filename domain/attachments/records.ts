import { z } from 'zod'
import { businessRecordSchema, defineCollection, type RecordOf } from '../records/collection'

export const attachmentCollection = defineCollection({
  name: 'attachments',
  noun: 'attachment',
  schema: businessRecordSchema.extend({
    fileName: z.string(),
    mime: z.string(),
    sizeBytes: z.int(),
    storagePath: z.string(),
    /** The only users who may read the file. Null if all of the business's staff may. */
    readerIds: z.array(z.string()).nullable().default(null),
  }),
})
export type Attachment = RecordOf<typeof attachmentCollection>

/** A file on the phone that is uploaded, under `id`, before the command that names it is sent. */
export const localAttachmentSchema = z.object({
  id: z.string(),
  uri: z.string(),
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
})
export type LocalAttachment = z.infer<typeof localAttachmentSchema>
