import { z } from 'zod'
import { attachmentIdsSchema } from '@domain/attachments/limits'
import type { CommandContext } from '@domain/core/commands/command'
import type { RecordFields } from '@domain/core/records/collection'
import { Refusal } from '@domain/core/refusal'
import type { Business } from '@domain/core/tenancy/business'
import { emailSchema } from '@domain/core/values/email'
import { newIdSchema } from '@domain/core/values/ids'
import { createTextSchema, MAX_BODY_LENGTH } from '@domain/core/values/text'
import type { mailMessageSchema } from './records'

export const MAX_RECIPIENT_COUNT = 50

export const recipientListSchema = z
  .array(emailSchema)
  .max(MAX_RECIPIENT_COUNT, `Use at most ${MAX_RECIPIENT_COUNT} addresses`)
  .overwrite((addresses) => [...new Set(addresses)])

/** The payload fields that ticket replies and inbox mail share. */
export const outgoingMailSchema = z.object({
  messageId: newIdSchema,
  from: emailSchema,
  to: recipientListSchema.min(1, 'Add at least one recipient'),
  cc: recipientListSchema,
  bcc: recipientListSchema,
  body: createTextSchema(MAX_BODY_LENGTH),
  attachmentIds: attachmentIdsSchema,
})
export type OutgoingMail = z.infer<typeof outgoingMailSchema>

export type MailMessageFields = RecordFields<z.input<typeof mailMessageSchema>>

export function hasSmtpConnection(business: Business): boolean {
  return business.connectedKinds.includes('smtp')
}

/** Refuses unless `from` is a sender address and the business has an SMTP connection. */
export function requireMailSender(business: Business, from: string): void {
  if (!business.senderAddresses.includes(from)) {
    throw new Refusal('invalid-argument', `${from} is not a sender address of ${business.name}.`)
  }
  if (!hasSmtpConnection(business)) {
    throw new Refusal('failed-precondition', 'Outgoing mail is not set up, so nothing was sent.')
  }
}

/** The fields of the message that `mail` becomes. Refuses a mail that cannot be sent. */
export function createOutboundFields(
  { from, to, cc, bcc, body, attachmentIds }: OutgoingMail,
  subject: string,
  { records, userId }: CommandContext,
): MailMessageFields {
  requireMailSender(records.getBusiness(), from)
  if (body === '' && attachmentIds.length === 0) {
    throw new Refusal('invalid-argument', 'Write a message or attach a file.')
  }
  return {
    direction: 'out',
    from,
    to,
    cc,
    bcc,
    subject,
    body,
    attachmentIds,
    authorId: userId,
    deliveryStatus: 'sending',
  }
}

export function createReplySubject(subject: string): string {
  return /^re:/i.test(subject) ? subject : `Re: ${subject}`.trim()
}
