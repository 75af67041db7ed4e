import { z } from 'zod'
import { localAttachmentSchema } from '@domain/attachments/records'
import { defineAction } from '@domain/core/commands/action'
import { idSchema } from '@domain/core/values/ids'

/** Names the last exported record, and the last exported one of its messages or credit notes. */
const cursorSchema = z.object({
  scanIndex: z.int().min(0),
  recordId: idSchema,
  childId: idSchema.nullable(),
})
export type PersonalDataCursor = z.infer<typeof cursorSchema>

const pageSchema = z.object({
  files: z.array(z.object({ path: z.string(), text: z.string() })),
  /** The app downloads each of these. */
  attachments: z.array(localAttachmentSchema),
  /** Requests the next page. Null on the last one. */
  cursor: cursorSchema.nullable(),
})
export type PersonalDataPage = z.infer<typeof pageSchema>

export const exportPersonalData = defineAction({
  type: 'exportPersonalData',
  permission: 'transferData',
  payloadSchema: z.object({ memberId: idSchema, cursor: cursorSchema.nullable().default(null) }),
  resultSchema: pageSchema,
})
