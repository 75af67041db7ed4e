import type { Business } from '../businesses/records'
import { getUnreadCount } from '../chat/unread'
import type { Query } from '../query/query'
import type { StoredRecord } from '../records/collection'
import { getDay } from '../values/time'
import {
  describeConversation,
  describeInvoice,
  describeOrder,
  describeTask,
  describeTicket,
  NEED_REASONS,
  type Need,
} from './describeNeeds'
import type { Snooze } from './records'
import { createNeedsMeSources } from './sources'

export interface NeedsMeItem extends Need {
  businessId: string
  businessName: string
  /** Null unless the user has snoozed the item. */
  snoozedUntil: number | null
}

type SelectRecords = <R extends StoredRecord>(query: Query<R>) => R[]

/** What needs `userId` in all of `businesses`, most urgent first, snoozed items included. */
export function listNeeds(
  businesses: Business[],
  userId: string,
  now: number,
  select: SelectRecords,
): NeedsMeItem[] {
  return businesses
    .flatMap((business) => listBusinessNeeds(business, userId, now, select))
    .sort(compareUrgency)
}

function compareUrgency(first: Need, second: Need): number {
  const rankDifference = NEED_REASONS.indexOf(first.reason) - NEED_REASONS.indexOf(second.reason)
  return rankDifference || first.since - second.since
}

function listBusinessNeeds(
  business: Business,
  userId: string,
  now: number,
  select: SelectRecords,
): NeedsMeItem[] {
  const today = getDay(now, business.timeZone)
  const sources = createNeedsMeSources(business.id, userId, today)
  const readMarkers = select(sources.readMarkers)
  const snoozes = select(sources.snoozes)
  const needs = [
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
  return needs.map((need) => ({
    ...need,
    businessId: business.id,
    businessName: business.name,
    snoozedUntil: snoozes.find((snooze) => isSnoozed(need, snooze, now))?.expiresAt ?? null,
  }))
}

/** Both message times come from the server, so the phone's clock cannot hide a new message. */
function isSnoozed(need: Need, snooze: Snooze, now: number): boolean {
  return (
    snooze.refId === need.id &&
    snooze.expiresAt > now &&
    (need.customerMessageAt ?? 0) <= (snooze.customerMessageAt ?? 0)
  )
}
