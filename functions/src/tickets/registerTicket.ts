import { formatTicketCustomer } from '@domain/tickets/labels'
import { ticketCollection, type Ticket } from '@domain/tickets/records'
import { allocateNumber } from '@functions/core/database/allocateNumber'
import type { Transaction } from '@functions/core/database/Transaction'
import { queuePush } from '@functions/push/queuePush'
import { saveTicketActivity } from './saveTicketActivity'

/**
 * Gives a ticket that the transaction has created its number, activity and push. `actorId` is the
 * user who created it, or null for a customer.
 */
export async function registerTicket(
  transaction: Transaction,
  ticketId: string,
  actorId: string | null,
): Promise<Ticket> {
  const number = await allocateNumber(transaction, 'tickets')
  const ticket = transaction.update(ticketCollection, ticketId, { number })
  await saveTicketActivity(transaction, ticket)
  queuePush(transaction, {
    type: 'newTicket',
    refId: ticketId,
    title: `New ticket from ${formatTicketCustomer(ticket)}`,
    body: ticket.subject,
    recipientIds: ticket.assigneeId === null ? null : [ticket.assigneeId],
    actorId,
  })
  return ticket
}
