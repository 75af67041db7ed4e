import { createPreview } from '@domain/core/values/text'
import { formatTicketCustomer } from '@domain/tickets/labels'
import { ticketCollection, ticketMessageCollection, type Ticket } from '@domain/tickets/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { resolveMember } from '@functions/members/resolveMember'
import { queuePush } from '@functions/push/queuePush'
import { openTicket, type InboundTicketMessage } from './openTicket'
import { saveTicketActivity } from './saveTicketActivity'

/**
 * Stores a reply mail to `ticket`, which the transaction has loaded, and returns the ticket that
 * holds it. That is a follow-up if `ticket` is closed. Automatic mail changes nothing else.
 */
export async function addCustomerReply(
  transaction: Transaction,
  ticket: Ticket,
  message: InboundTicketMessage,
): Promise<Ticket> {
  const { id, fields } = message
  if ((fields.kind ?? 'normal') !== 'normal') {
    transaction.create(ticketMessageCollection, id, { ...fields, ticketId: ticket.id })
    // The write conflicts with a concurrent deletion, which would leave the message orphaned.
    return transaction.update(ticketCollection, ticket.id, {})
  }
  if (ticket.status !== 'closed') return appendReply(transaction, ticket, message)

  const followUp =
    ticket.followUpTicketId && (await transaction.load(ticketCollection, ticket.followUpTicketId))
  if (followUp) return addCustomerReply(transaction, followUp, message)
  const newTicket = await openTicket(transaction, message, {
    subject: ticket.subject,
    previousTicketId: ticket.id,
  })
  transaction.update(ticketCollection, ticket.id, { followUpTicketId: newTicket.id })
  return newTicket
}

async function appendReply(
  transaction: Transaction,
  { id: ticketId, customerEmail }: Ticket,
  { id, customer, fields }: InboundTicketMessage,
): Promise<Ticket> {
  const { now } = transaction
  // Someone on Cc may reply too, without becoming the ticket's member.
  const isFromCustomer = customer !== null && customer.email === customerEmail
  const member = isFromCustomer ? await resolveMember(transaction, customer, now) : undefined
  const message = transaction.create(ticketMessageCollection, id, { ...fields, ticketId })
  const ticket = transaction.update(ticketCollection, ticketId, {
    status: 'open',
    memberId: member?.id,
    customerName: member?.name,
    preview: createPreview(message.replyText || message.body),
    lastMessageAt: now,
    lastCustomerReplyAt: now,
  })
  await saveTicketActivity(transaction, ticket)
  const senderName = member?.name || customer?.name || customer?.email
  queuePush(transaction, {
    type: 'customerReply',
    refId: ticketId,
    title: `${senderName ?? formatTicketCustomer(ticket)} replied to #${ticket.number}`,
    body: ticket.preview || ticket.subject,
    recipientIds: ticket.assigneeId === null ? null : [ticket.assigneeId],
    actorId: null,
  })
  return ticket
}
