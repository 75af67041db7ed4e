import type { RecordKind } from '@domain/core/records/recordLink'
import type { QueuePosition, QueueReason } from './queueItem'

export const GROUP_REASONS = [
  'unreadMail',
  'unfulfilledOrder',
  'overdueInvoice',
  'undatedTask',
] as const satisfies QueueReason[]
export type GroupReason = (typeof GROUP_REASONS)[number]

interface GroupDetails {
  kind: RecordKind
  /** Follows the count. */
  label: string
  /** Fewer items are listed one by one. */
  minCount: number
}

export const QUEUE_GROUPS: Record<GroupReason, GroupDetails> = {
  unreadMail: { kind: 'email', label: 'unread emails', minCount: 8 },
  unfulfilledOrder: { kind: 'order', label: 'to ship', minCount: 4 },
  overdueInvoice: { kind: 'invoice', label: 'overdue invoices', minCount: 4 },
  undatedTask: { kind: 'task', label: 'tasks without a date', minCount: 4 },
}

/** One row for the routine items of a reason, in all businesses. */
export interface QueueGroup extends QueuePosition {
  id: string
  reason: GroupReason
  count: number
  businessNames: string[]
  firstTitles: string[]
  isExpanded: boolean
}
