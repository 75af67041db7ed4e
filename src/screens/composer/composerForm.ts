import { z } from 'zod'
import { ATTACHMENT_COUNT_MESSAGE, MAX_ATTACHMENT_COUNT } from '@domain/attachments/limits'
import { localAttachmentSchema } from '@domain/attachments/records'
import {
  createLineSchema,
  createTextSchema,
  MAX_BODY_LENGTH,
  MAX_SUBJECT_LENGTH,
} from '@domain/core/values/text'
import { addressListSchema } from './addressList'

const fieldsSchema = z.object({
  from: z.string().min(1, 'Choose a sender address'),
  to: addressListSchema.refine((addresses) => addresses.length > 0, 'Add at least one recipient'),
  cc: addressListSchema,
  bcc: addressListSchema,
  subject: z.string(),
  body: createTextSchema(MAX_BODY_LENGTH),
  attachments: z.array(localAttachmentSchema),
  forwardedAttachmentIds: z.array(z.string()),
})

export type ComposerValues = z.input<typeof fieldsSchema>
export type ComposerOutput = z.output<typeof fieldsSchema>

export function createComposerSchema(
  hasSubject: boolean,
): z.ZodType<ComposerOutput, ComposerValues> {
  const subject = hasSubject ? createLineSchema(MAX_SUBJECT_LENGTH, 'Enter a subject') : z.string()
  return fieldsSchema
    .extend({ subject })
    .refine(
      ({ attachments, forwardedAttachmentIds }) =>
        attachments.length + forwardedAttachmentIds.length <= MAX_ATTACHMENT_COUNT,
      { path: ['attachments'], error: ATTACHMENT_COUNT_MESSAGE },
    )
}
