import { TICKET_PRIORITY_LABELS, TICKET_STATUS_LABELS } from '@domain/tickets/labels'
import {
  ticketPrioritySchema,
  ticketStatusSchema,
  type Ticket,
  type TicketPriority,
  type TicketStatus,
} from '@domain/tickets/records'
import type { BadgeProps } from '@/components/Badge'
import { listOptions } from '@/components/options'

export const STATUS_BADGES: Record<TicketStatus, BadgeProps> = {
  open: { label: TICKET_STATUS_LABELS.open, tone: 'blue' },
  pending: { label: TICKET_STATUS_LABELS.pending, tone: 'amber' },
  resolved: { label: TICKET_STATUS_LABELS.resolved, tone: 'green' },
  closed: { label: TICKET_STATUS_LABELS.closed, tone: 'neutral' },
}

export function getStatusBadge({ status, isSpam, mergedInto }: Ticket): BadgeProps {
  if (mergedInto) return { label: 'Merged', tone: 'neutral' }
  return isSpam ? { label: 'Spam', tone: 'red' } : STATUS_BADGES[status]
}

export const STATUS_DESCRIPTIONS: Record<TicketStatus, string> = {
  open: 'Your team still has work to do.',
  pending: 'Waiting for the customer to answer.',
  resolved: 'Done. A customer reply reopens it.',
  closed: 'Final. A customer reply starts a new ticket.',
}

export const PRIORITY_BADGES: Record<TicketPriority, BadgeProps> = {
  low: { label: TICKET_PRIORITY_LABELS.low, tone: 'neutral' },
  normal: { label: TICKET_PRIORITY_LABELS.normal, tone: 'neutral' },
  high: { label: TICKET_PRIORITY_LABELS.high, tone: 'amber' },
  urgent: { label: TICKET_PRIORITY_LABELS.urgent, tone: 'red' },
}

export const STATUS_OPTIONS = listOptions(ticketStatusSchema.options, STATUS_BADGES).map(
  (option) => ({ ...option, description: STATUS_DESCRIPTIONS[option.value] }),
)
export const PRIORITY_OPTIONS = listOptions(ticketPrioritySchema.options, PRIORITY_BADGES)
