import type { Query } from '@domain/core/query/query'
import type { StoredRecord } from '@domain/core/records/collection'
import type { Business } from '@domain/core/tenancy/business'
import { getDay } from '@domain/core/values/time'
import type { Snooze } from '@domain/needsMe/records'
import { getUnreadCount } from '@/screens/chat/unread'
import {
  describeConversation,
  describeInvoice,
  describeOrder,
  describeTask,
  describeTicket,
  QUEUE_REASONS,
  type QueueItem,
} from './describeQueueItems'
import { createNeedsMeSources } from './sources'

export interface NeedsMeItem extends QueueItem {
  businessId: string
  businessName: string
  /** Null unless the user has snoozed the item. */
  snoozedUntil: number | null
}

type SelectRecords = <R extends StoredRecord>(query: Query<R>) => R[]

/** The queue items of `userId` in all `businesses`, most urgent first, snoozed ones included. */
export function listQueueItems(
  businesses: Business[],
  userId: string,
  now: number,
  select: SelectRecords,
): NeedsMeItem[] {
  return businesses
    .flatMap((business) => listBusinessQueueItems(business, userId, now, select))
    .sort(compareUrgency)
}

export function compareUrgency(first: QueueItem, second: QueueItem): number {
  const rankDifference = QUEUE_REASONS.indexOf(first.reason) - QUEUE_REASONS.indexOf(second.reason)
  return rankDifference || first.since - second.since
}

function listBusinessQueueItems(
  business: Business,
  userId: string,
  now: number,
  select: SelectRecords,
): NeedsMeItem[] {
  const today = getDay(now, business.timeZone)
  const sources = createNeedsMeSources(business.id, userId, today)
  const readMarkers = select(sources.readMarkers)
  const snoozes = select(sources.snoozes)
  const items = [
    ...sources.tickets.flatMap(select).map((ticket) => describeTicket(ticket, now)),
    ...[sources.customerConversations, sources.teamChats]
      .flatMap(select)
      .flatMap((conversation) => {
        const unreadCount = getUnreadCount(conversation, userId, readMarkers)
        return unreadCount > 0 ? describeConversation(conversation, userId, unreadCount) : []
      }),
    ...select(sources.tasks).map((task) => describeTask(task, today)),
    ...select(sources.orders).map((order) => describeOrder(order, now)),
    ...select(sources.invoices).map((invoice) =>
      describeInvoice(invoice, business.currency, today),
    ),
  ]
  return items.map((item) => ({
    ...item,
    businessId: business.id,
    businessName: business.name,
    snoozedUntil: snoozes.find((snooze) => isSnoozed(item, snooze, now))?.expiresAt ?? null,
  }))
}

/** Both message times come from the server, so the phone's clock cannot hide a new message. */
function isSnoozed(item: QueueItem, snooze: Snooze, now: number): boolean {
  return (
    snooze.refId === item.id &&
    snooze.expiresAt > now &&
    (item.customerMessageAt ?? 0) <= (snooze.customerMessageAt ?? 0)
  )
}
