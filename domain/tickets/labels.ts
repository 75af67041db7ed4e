import type { Ticket, TicketPriority, TicketStatus } from './records'

export const TICKET_STATUS_LABELS: Record<TicketStatus, string> = {
  open: 'Open',
  pending: 'Pending',
  resolved: 'Resolved',
  closed: 'Closed',
}

export const TICKET_PRIORITY_LABELS: Record<TicketPriority, string> = {
  low: 'Low',
  normal: 'Normal',
  high: 'High',
  urgent: 'Urgent',
}

export function formatTicketTitle({ number }: Pick<Ticket, 'number'>): string {
  return number === null ? 'New ticket' : `Ticket #${number}`
}

export function formatTicketCustomer({ customerName, customerEmail }: Ticket): string {
  return customerName || customerEmail || 'Unknown sender'
}
