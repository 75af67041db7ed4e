import { z } from 'zod'
import { ATTACHMENT_COUNT_MESSAGE, MAX_ATTACHMENT_COUNT } from '@domain/attachments/limits'
import { localAttachmentSchema } from '@domain/attachments/records'
import {
  createLineSchema,
  createTextSchema,
  MAX_BODY_LENGTH,
  MAX_SUBJECT_LENGTH,
} from '@domain/core/values/text'
import { lastSeenCountSchema } from '@domain/mail/threadProgress'
import { replyActionSchema } from '@domain/orderActions/replyAction'
import { findVariableError } from '@domain/savedReplies/variables'
import { ticketStatusSchema } from '@domain/tickets/records'
import { addressListSchema } from './addressList'

export const recipientFieldsSchema = z.object({
  to: addressListSchema.refine((addresses) => addresses.length > 0, 'Add at least one recipient'),
  cc: addressListSchema,
  bcc: addressListSchema,
})

const fieldsSchema = recipientFieldsSchema.extend({
  from: z.string().min(1, 'Choose a sender address'),
  subject: z.string(),
  body: createTextSchema(MAX_BODY_LENGTH).superRefine((body, context) => {
    const message = findVariableError(body)
    if (message) context.addIssue({ code: 'custom', message })
  }),
  attachments: z.array(localAttachmentSchema),
  forwardedAttachmentIds: z.array(z.string()),
  parentMessageId: z.string().nullable(),
  lastSeenMessageCount: lastSeenCountSchema,
  /** The ticket's status after sending. */
  status: ticketStatusSchema.nullable(),
  orderAction: replyActionSchema.nullable(),
})

export type ComposerValues = z.input<typeof fieldsSchema>
export type ComposerOutput = z.output<typeof fieldsSchema>

export type ComposerDefaults = Partial<Omit<ComposerOutput, 'bcc' | 'attachments' | 'orderAction'>>

export function createComposerValues(defaults: ComposerDefaults): ComposerValues {
  return {
    from: defaults.from ?? '',
    to: defaults.to?.join(', ') ?? '',
    cc: defaults.cc?.join(', ') ?? '',
    bcc: '',
    subject: defaults.subject ?? '',
    body: defaults.body ?? '',
    attachments: [],
    forwardedAttachmentIds: defaults.forwardedAttachmentIds ?? [],
    parentMessageId: defaults.parentMessageId ?? null,
    lastSeenMessageCount: defaults.lastSeenMessageCount ?? 0,
    status: defaults.status ?? null,
    orderAction: null,
  }
}

/**
 * Whether `draft` began before the message that `defaults` answer had loaded, and may take its From
 * and Cc. That never changes To or an edited address, and never follows a message received since.
 */
export function isDraftIncomplete(
  draft: ComposerValues,
  initialValues: ComposerValues,
  defaults: ComposerValues,
): boolean {
  return (
    draft.parentMessageId === null &&
    defaults.parentMessageId !== null &&
    draft.to === defaults.to &&
    draft.from === initialValues.from &&
    draft.cc === initialValues.cc &&
    draft.lastSeenMessageCount === defaults.lastSeenMessageCount
  )
}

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
