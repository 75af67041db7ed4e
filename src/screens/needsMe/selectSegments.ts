import { matchesFilters } from '@domain/core/query/evaluateQuery'
import { memberCollection } from '@domain/members/records'
import { snoozesQuery } from '@domain/needsMe/queries'
import type { Snooze } from '@domain/needsMe/records'
import { createUnreadQueries, getUnreadCount } from '@/screens/chat/unread'
import { describeConversation } from './describeRecords'
import type { GroupReason } from './queueGroups'
import type { NeedsMeItem, QueueItem } from './queueItem'
import { hasOwnMessages, isSnoozeInterrupted } from './snoozes'
import { listQueueSources, type QueueContext, type QueueSource } from './sources'

/** What one source of one business adds to Needs me. */
export interface QueueSegment {
  /** The loaded items and every snoozed one. */
  items: NeedsMeItem[]
  /** Includes the items that are not loaded. */
  dueCount: number
  groupReason?: GroupReason
  /** Set if the source has further items, which all follow `lastItem`. */
  nextPage?: { lastItem: QueueItem | undefined; loadMore: () => void }
}

/** `localItems` come from the phone rather than from a query. */
export function selectSegments(context: QueueContext, localItems: QueueItem[]): QueueSegment[] {
  const { loader, business } = context
  const snoozes = selectActiveSnoozes(context)
  const lists = listQueueSources(context).map((source) => {
    const list = loader.selectList(source.query)
    return { ...list, source, pageItems: list.records.map(source.describe) }
  })
  const loadedItems = lists.flatMap(({ pageItems }) => pageItems)
  const loadedIds = new Set(loadedItems.map(({ id }) => id))
  const unloadedSnoozes = [...snoozes.values()].filter(({ refId }) => !loadedIds.has(refId))

  function completeItem(described: QueueItem): NeedsMeItem {
    const snooze = snoozes.get(described.id)
    const item = snooze ? addMemberActivity(context, described, loadedItems) : described
    const snoozedUntil = snooze && !isSnoozeInterrupted(snooze, item) ? snooze.expiresAt : null
    return { ...item, businessId: business.id, businessName: business.name, snoozedUntil }
  }

  const segments = lists.map(({ source, pageItems, hasMore, loadMore }): QueueSegment => {
    const laterItems = hasMore ? selectSnoozedItems(context, source, unloadedSnoozes) : []
    const items = [...pageItems, ...laterItems].map(completeItem)
    const totalCount = Math.max(items.length, hasMore ? loader.selectCount(source.query) : 0)
    return {
      ...createSegment(items, totalCount),
      groupReason: source.groupReason,
      nextPage: hasMore ? { lastItem: pageItems.at(-1), loadMore } : undefined,
    }
  })
  const otherItems = [...localItems, ...selectTeamChats(context)].map(completeItem)
  return [...segments, createSegment(otherItems, otherItems.length)]
}

function createSegment(items: NeedsMeItem[], totalCount: number): QueueSegment {
  const snoozedCount = items.filter(({ snoozedUntil }) => snoozedUntil !== null).length
  return { items, dueCount: totalCount - snoozedCount }
}

/** By the id of their record. */
function selectActiveSnoozes({ loader, business, userId, now }: QueueContext): Map<string, Snooze> {
  const { records, loadMore } = loader.selectList(snoozesQuery({ businessId: business.id, userId }))
  const snoozes = records.filter(({ expiresAt }) => expiresAt > now)
  if (snoozes.length === records.length) loadMore()
  return new Map(snoozes.map((snooze) => [snooze.refId, snooze]))
}

/** Loads the records of `snoozes` one by one, to subtract those that match from the source's count. */
function selectSnoozedItems(
  { loader, business }: QueueContext,
  { kind, query, describe }: QueueSource,
  snoozes: Snooze[],
): QueueItem[] {
  return snoozes
    .filter(({ refKind }) => refKind !== null && refKind === kind)
    .flatMap(({ refId }) => loader.selectRecord(business.id, query.collection, refId) ?? [])
    .filter((record) => matchesFilters(query, record))
    .map(describe)
}

/** For an order or an invoice, its customer's message in any thread counts. */
function addMemberActivity(
  { loader, business }: QueueContext,
  item: QueueItem,
  loadedItems: QueueItem[],
): QueueItem {
  const { memberId } = item
  if (hasOwnMessages(item) || !memberId) return item
  // `lastActiveAt` also covers colleagues' tickets, but advances only in steps.
  const member = loader.selectRecord(business.id, memberCollection, memberId)
  const messageTimes = loadedItems
    .filter((other) => other.memberId === memberId)
    .map(({ customerMessageAt }) => customerMessageAt ?? 0)
  return { ...item, customerMessageAt: Math.max(member?.lastActiveAt ?? 0, ...messageTimes) }
}

function selectTeamChats({ loader, business, userId }: QueueContext): QueueItem[] {
  const queries = createUnreadQueries(business.id, userId)
  const readMarkers = loader.selectAll(queries.readMarkers)
  return loader
    .selectAll(queries.teamChats)
    .filter((conversation) => getUnreadCount(conversation, userId, readMarkers) > 0)
    .map((conversation) => describeConversation(conversation, userId))
}
