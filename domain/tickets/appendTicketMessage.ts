import type { z } from 'zod'
import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import type { RecordFields } from '@domain/core/records/collection'
import { createPreview } from '@domain/core/values/text'
import {
  countMessage,
  getAnsweredFields,
  getNextMessageFields,
  hasUnseenMessages,
} from '@domain/mail/threadProgress'
import {
  ticketCollection,
  ticketMessageCollection,
  type Ticket,
  type TicketMessage,
} from './records'
import { updateTicketRecord } from './updateTicketRecord'

type TicketMessageFields = Omit<
  RecordFields<z.input<typeof ticketMessageCollection.schema>>,
  'ticketId'
>

/** Creates and numbers a message. A customer's reopens the ticket; automatic mail is only counted. */
export function appendTicketMessage(
  records: ChangeSet,
  ticketId: string,
  messageId: string,
  fields: TicketMessageFields,
): TicketMessage {
  const ticket = records.get(ticketCollection, ticketId)
  const message = records.create(ticketMessageCollection, messageId, {
    ...fields,
    ...getNextMessageFields(ticket),
    ticketId,
  })
  updateTicketRecord(records, ticketId, {
    ...countMessage(ticket, message),
    ...getSummaryFields(ticket, message),
  })
  return message
}

function getSummaryFields(ticket: Ticket, message: TicketMessage): Partial<Ticket> {
  const { kind, direction, createdAt, replyTo, from } = message
  const preview = createPreview(message.replyText || message.body)
  if (kind !== 'normal') return {}
  if (direction === 'note') return { preview: ticket.preview || preview }
  if (direction === 'out') return { preview, lastMessageAt: createdAt }
  return {
    preview,
    status: 'open',
    lastMessageAt: createdAt,
    lastCustomerReplyAt: createdAt,
    formerCustomerEmails: ticket.formerCustomerEmails.filter(
      (address) => address !== (replyTo ?? from),
    ),
  }
}

/** Ends the wait unless the customer has written since `reply`, and sets its status unless anyone has. */
export function markTicketAnswered(records: ChangeSet, reply: TicketMessage): void {
  const ticket = records.get(ticketCollection, reply.ticketId)
  const answeredFields = getAnsweredFields(ticket, reply, ticket.customerEmail)
  const isFirstReply = ticket.firstReplyAt === null && answeredFields.firstUnansweredAt === null
  const isNew = reply.createdAt === records.now
  const isAnswered = isNew || (ticket.lastCustomerReplyAt ?? 0) < reply.createdAt
  const isLatest = isAnswered && !hasUnseenMessages(ticket, reply.number ?? 0, reply.authorId)
  updateTicketRecord(records, ticket.id, {
    ...(isFirstReply && { firstReplyAt: records.now, firstReplyAuthorId: reply.authorId }),
    ...(isAnswered && answeredFields),
  })
  // A reply that is released or retried later leaves a status that staff have set since.
  const canSetStatus = isNew || ticket.status === 'open'
  if (isLatest && canSetStatus && reply.statusAfterSending) {
    updateTicketRecord(records, ticket.id, { status: reply.statusAfterSending })
  }
}
