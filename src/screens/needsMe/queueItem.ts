import type { ItemLink } from '@domain/core/records/recordLink'
import type { BadgeProps } from '@/components/Badge'

/** Why a record is in the user's queue, from most to least urgent. */
export const QUEUE_REASONS = [
  'unsentChange',
  'failure',
  'urgentTicket',
  'customerChat',
  'highTicket',
  'overdueTask',
  'normalTicket',
  'unreadMail',
  'teamChat',
  'dueTask',
  'unfulfilledOrder',
  'lowTicket',
  'overdueInvoice',
  'undatedTask',
] as const
export type QueueReason = (typeof QUEUE_REASONS)[number]

export interface QueuePosition {
  reason: QueueReason
  /** Orders the items that share a `reason`, as their query does. */
  sortKey: number
}

export interface QueueItem extends QueuePosition {
  /** The id of the record or outbox entry that the item describes. */
  id: string
  link: ItemLink
  title: string
  detail: string
  mark?: BadgeProps
  /** When the wait began. */
  since?: number
  memberId?: string | null
  /** When the other party last wrote. A later message ends a snooze, as does a later assignment. */
  customerMessageAt?: number | null
  assignedAt?: number | null
}

export interface NeedsMeItem extends QueueItem {
  businessId: string
  businessName: string
  /** Null unless the user has snoozed the item. */
  snoozedUntil: number | null
}

export function comparePositions(first: QueuePosition, second: QueuePosition): number {
  const rankDifference = QUEUE_REASONS.indexOf(first.reason) - QUEUE_REASONS.indexOf(second.reason)
  return rankDifference || first.sortKey - second.sortKey
}

export function compareRows(
  first: QueuePosition & { id: string },
  second: QueuePosition & { id: string },
): number {
  return (
    comparePositions(first, second) || Number(first.id > second.id) - Number(first.id < second.id)
  )
}
