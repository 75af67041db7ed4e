import {
  ticketPrioritySchema,
  ticketStatusSchema,
  type TicketPriority,
  type TicketStatus,
} from '@domain/tickets/records'
import type { BadgeProps } from '@/components/Badge'
import { listOptions } from '@/components/options'

export const STATUS_BADGES: Record<TicketStatus, BadgeProps> = {
  open: { label: 'Open', tone: 'blue' },
  pending: { label: 'Pending', tone: 'amber' },
  resolved: { label: 'Resolved', tone: 'green' },
  closed: { label: 'Closed', tone: 'neutral' },
}

export const STATUS_DESCRIPTIONS: Record<TicketStatus, string> = {
  open: 'Your team still has work to do.',
  pending: 'Waiting for the customer to answer.',
  resolved: 'Done. A customer reply reopens it.',
  closed: 'Final. A customer reply starts a new ticket.',
}

export const PRIORITY_BADGES: Record<TicketPriority, BadgeProps> = {
  low: { label: 'Low', tone: 'neutral' },
  normal: { label: 'Normal', tone: 'neutral' },
  high: { label: 'High', tone: 'amber' },
  urgent: { label: 'Urgent', tone: 'red' },
}

export const STATUS_OPTIONS = listOptions(ticketStatusSchema.options, STATUS_BADGES).map(
  (option) => ({ ...option, description: STATUS_DESCRIPTIONS[option.value] }),
)
export const PRIORITY_OPTIONS = listOptions(ticketPrioritySchema.options, PRIORITY_BADGES)
