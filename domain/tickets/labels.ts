import type { Ticket } from './records'

export function formatTicketTitle({ number }: Pick<Ticket, 'number'>): string {
  return number === null ? 'New ticket' : `Ticket #${number}`
}

export function formatTicketCustomer({ customerName, customerEmail }: Ticket): string {
  return customerName || customerEmail || 'Unknown sender'
}
