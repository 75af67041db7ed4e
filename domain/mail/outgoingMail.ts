import { z } from 'zod'
import { attachmentIdsSchema } from '@domain/attachments/limits'
import type { CommandContext } from '@domain/core/commands/command'
import type { RecordFields } from '@domain/core/records/collection'
import { Refusal } from '@domain/core/refusal'
import type { Business } from '@domain/core/tenancy/business'
import { getMembershipId, membershipCollection } from '@domain/core/tenancy/membership'
import { emailSchema } from '@domain/core/values/email'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { createTextSchema, MAX_BODY_LENGTH } from '@domain/core/values/text'
import { fillVariables } from '@domain/savedReplies/variables'
import type { mailMessageSchema } from './records'
import { lastSeenCountSchema } from './threadProgress'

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

export const replyMailSchema = outgoingMailSchema.extend({
  /** The message that the reply answers. By default the newest one that its recipients know. */
  parentMessageId: idSchema.optional(),
  lastSeenMessageCount: lastSeenCountSchema,
})
export type ReplyMail = z.infer<typeof replyMailSchema>

export type MailMessageFields = RecordFields<z.input<typeof mailMessageSchema>>

export function hasSmtpConnection(business: Business): boolean {
  return business.connectedKinds.includes('smtp')
}

/** The From of a mail for which nobody chooses one. */
export function getDefaultSender({
  ticketAddresses,
  senderAddresses,
}: Business): string | undefined {
  return ticketAddresses[0] ?? senderAddresses[0]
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

/** A reply to such an address would read Sent and reach no customer. */
export function findOwnRecipientError(business: Business, to: string[]): string | undefined {
  const ownAddress = to.find((address) => business.senderAddresses.includes(address))
  return ownAddress && `${ownAddress} is your own address. Reply to the customer’s instead.`
}

export function formatSignature({ signature, name }: Business, agentName: string): string {
  return fillVariables(signature, { customerName: '', agentName, businessName: name })
}

/** The fields of the message that `mail` becomes. Refuses a mail that cannot be sent. */
export function createOutboundFields(
  { from, to, cc, bcc, body, attachmentIds }: OutgoingMail,
  subject: string,
  { records, userId }: CommandContext,
): MailMessageFields {
  const business = records.getBusiness()
  const author = records.find(membershipCollection, getMembershipId(business.id, userId))
  requireMailSender(business, from)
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
    signature: formatSignature(business, author?.displayName || business.name),
    attachmentIds,
    authorId: userId,
    deliveryStatus: 'sending',
  }
}

export function createReplyFields(
  reply: ReplyMail,
  threadSubject: string,
  context: CommandContext,
): MailMessageFields {
  const error = findOwnRecipientError(context.records.getBusiness(), reply.to)
  if (error) throw new Refusal('invalid-argument', error)
  return {
    ...createOutboundFields(reply, createReplySubject(threadSubject), context),
    parentMessageId: reply.parentMessageId,
  }
}

export function createReplySubject(subject: string): string {
  return /^re:/i.test(subject) ? subject : `Re: ${subject}`.trim()
}
