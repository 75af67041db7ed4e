import { formatTicketTitle } from '@domain/tickets/labels'
import type { Ticket } from '@domain/tickets/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { saveActivity } from '@functions/members/activities'

export async function saveTicketActivity(transaction: Transaction, ticket: Ticket): Promise<void> {
  if (ticket.isSpam) return
  await saveActivity(transaction, {
    memberId: ticket.memberId,
    customerName: ticket.customerName,
    kind: 'ticket',
    refId: ticket.id,
    summary: `${formatTicketTitle(ticket)}: ${ticket.subject}`,
    at: ticket.lastCustomerReplyAt ?? ticket.createdAt,
  })
}
