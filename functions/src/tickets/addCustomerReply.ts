import { countWriter } from '@domain/mail/threadProgress'
import { appendTicketMessage } from '@domain/tickets/appendTicketMessage'
import { formatTicketCustomer } from '@domain/tickets/labels'
import { ticketCollection, type Ticket } from '@domain/tickets/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { loadCurrentThread } from '@functions/mail/loadCurrentThread'
import { resolveMember } from '@functions/members/resolveMember'
import { queuePush } from '@functions/push/queuePush'
import { openTicket, type InboundTicketMessage } from './openTicket'
import { saveTicketActivity } from './saveTicketActivity'

/**
 * Stores a reply mail to a ticket that the transaction has loaded, and returns the ticket that
 * holds it. That is another one after a merge or after closing. Automatic mail is only stored.
 */
export async function addCustomerReply(
  transaction: Transaction,
  repliedTicket: Ticket,
  message: InboundTicketMessage,
): Promise<Ticket> {
  const ticket = (await loadCurrentTicket(transaction, repliedTicket.id)) ?? repliedTicket
  if ((message.fields.kind ?? 'normal') === 'normal')
    return routeReply(transaction, ticket, message)
  appendTicketMessage(transaction, ticket.id, message.id, message.fields)
  return ticket
}

async function loadCurrentTicket(
  transaction: Transaction,
  id: string,
): Promise<Ticket | undefined> {
  const current = await loadCurrentThread(transaction, { kind: 'ticket', id })
  return current && transaction.get(ticketCollection, current.link.id)
}

/** `visitedIds` ends a chain of follow-ups that merges have turned into a cycle. */
async function routeReply(
  transaction: Transaction,
  ticket: Ticket,
  message: InboundTicketMessage,
  visitedIds = new Set<string>(),
): Promise<Ticket> {
  if (ticket.status !== 'closed') return appendReply(transaction, ticket, message)
  // The message counts here too, so that a reply that is queued for this ticket conflicts with it.
  transaction.update(ticketCollection, ticket.id, countWriter(ticket, null))
  visitedIds.add(ticket.id)

  const followUp =
    ticket.followUpTicketId && (await loadCurrentTicket(transaction, ticket.followUpTicketId))
  if (followUp && !visitedIds.has(followUp.id)) {
    return routeReply(transaction, followUp, message, visitedIds)
  }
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
  appendTicketMessage(transaction, ticketId, id, fields)
  const ticket = transaction.update(ticketCollection, ticketId, {
    memberId: member?.id,
    customerName: member?.name,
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
