import { z } from 'zod'
import { attachmentIdsSchema, listAttachmentReferences } from '@domain/attachments/limits'
import { defineCommand, type CommandContext } from '@domain/core/commands/command'
import type { RecordReference } from '@domain/core/records/collection'
import { businessCollection } from '@domain/core/tenancy/business'
import { emailSchema } from '@domain/core/values/email'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { createTextSchema, MAX_BODY_LENGTH } from '@domain/core/values/text'
import { timestampSchema } from '@domain/core/values/time'
import {
  createReplyFields,
  replyMailSchema,
  type MailMessageFields,
} from '@domain/mail/outgoingMail'
import { hasUnseenMessages } from '@domain/mail/threadProgress'
import { memberCollection } from '@domain/members/records'
import { applyReplyAction, replyActionSchema } from '@domain/orderActions/replyAction'
import { orderCollection } from '@domain/orders/records'
import { appendTicketMessage, markTicketAnswered } from './appendTicketMessage'
import { ticketCollection, ticketMessageCollection, ticketStatusSchema } from './records'
import { updateTicketRecord } from './updateTicketRecord'

function listMessageTargets(ticketId: string, messageId: string): RecordReference[] {
  return [
    [ticketCollection, ticketId],
    [ticketMessageCollection, messageId],
  ]
}

/** The server adds a message for such a ticket to the one that it was merged into. */
function isMerged(ticketId: string, { records }: CommandContext): boolean {
  return records.get(ticketCollection, ticketId).mergedInto !== null
}

const ticketReplySchema = replyMailSchema.extend({
  ticketId: idSchema,
  /** The ticket's status after the reply. */
  status: ticketStatusSchema.optional(),
  expectedStatus: ticketStatusSchema.optional(),
  /** The member's address as the author saw it. */
  expectedCustomerEmail: emailSchema.optional(),
  /** Makes the reply wait for a queued correction of this member. */
  memberId: idSchema.nullish(),
  /** The mail and `status`, which then defaults to `resolved`, wait for the storefront. */
  orderAction: replyActionSchema.optional(),
  /** Sent by version 1: the `lastCustomerReplyAt` that its author saw. */
  seenCustomerReplyAt: timestampSchema.optional(),
})
export type TicketReply = z.infer<typeof ticketReplySchema>

/** A held reply is not mailed, and its status is not applied, until `releaseHeldReply`. */
export function addTicketReply(reply: TicketReply, context: CommandContext): void {
  const { records, userId } = context
  const { ticketId, messageId, status, lastSeenMessageCount, seenCustomerReplyAt, orderAction } =
    reply
  const isHeld = orderAction !== undefined && applyReplyAction(orderAction, messageId, context)
  const ticket = records.get(ticketCollection, ticketId)
  const isOutdated =
    hasUnseenMessages(ticket, lastSeenMessageCount, userId) ||
    (ticket.lastCustomerReplyAt ?? 0) > (seenCustomerReplyAt ?? Infinity)
  const message = appendTicketMessage(records, ticketId, messageId, {
    ...createReplyFields(reply, ticket.subject, context),
    statusAfterSending: isOutdated ? null : (status ?? (orderAction && 'resolved')),
    isHeld,
  })
  if (isOutdated) return
  if (!isHeld) return markTicketAnswered(records, message)
  // The release changes only the status of an open ticket.
  if (message.statusAfterSending !== ticket.status) {
    updateTicketRecord(records, ticketId, { status: 'open' })
  }
}

export const replyToTicket = defineCommand({
  type: 'replyToTicket',
  permission: 'editRecords',
  payloadSchema: ticketReplySchema,
  describe: ({ to, body }) => ({ title: `Reply to ${to.join(', ')}`, text: body }),
  listTargets: ({ ticketId, messageId, orderAction }) => [
    ...listMessageTargets(ticketId, messageId),
    [orderCollection, orderAction?.payload.orderId],
  ],
  listReads: ({ attachmentIds, memberId }, businessId) => [
    [memberCollection, memberId],
    [businessCollection, businessId],
    ...listAttachmentReferences(attachmentIds),
  ],
  apply(reply, context) {
    if (!isMerged(reply.ticketId, context)) addTicketReply(reply, context)
  },
})

export const noteSchema = z.object({
  ticketId: idSchema,
  messageId: newIdSchema,
  body: createTextSchema(MAX_BODY_LENGTH, 'Write the note'),
  attachmentIds: attachmentIdsSchema,
})

export function createNoteFields(
  authorId: string,
): Omit<MailMessageFields, 'body' | 'attachmentIds'> {
  return { direction: 'note', authorId, from: '', to: [], cc: [], bcc: [] }
}

export function createNote(
  { ticketId, messageId, ...note }: z.infer<typeof noteSchema>,
  { records, userId }: CommandContext,
): void {
  appendTicketMessage(records, ticketId, messageId, { ...note, ...createNoteFields(userId) })
}

export const addTicketNote = defineCommand({
  type: 'addTicketNote',
  permission: 'editRecords',
  payloadSchema: noteSchema,
  describe: ({ body }) => ({ title: 'Add internal note', text: body }),
  listTargets: ({ ticketId, messageId }) => listMessageTargets(ticketId, messageId),
  listReads: ({ attachmentIds }) => listAttachmentReferences(attachmentIds),
  apply(note, context) {
    if (!isMerged(note.ticketId, context)) createNote(note, context)
  },
})
