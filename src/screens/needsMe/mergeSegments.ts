import { GROUP_REASONS, QUEUE_GROUPS, type GroupReason, type QueueGroup } from './queueGroups'
import { comparePositions, compareRows, type NeedsMeItem, type QueuePosition } from './queueItem'
import type { QueueSegment } from './selectSegments'

const PREVIEW_TITLE_COUNT = 3

export type QueueRow = NeedsMeItem | QueueGroup

export interface MergedQueue {
  rows: QueueRow[]
  /** The items of `rows`, and the loaded ones of each collapsed group. */
  dueItems: NeedsMeItem[]
  snoozedItems: NeedsMeItem[]
  dueCount: number
  hasMore: boolean
  loadMore: () => void
}

interface MergeOptions {
  expandedReasons: GroupReason[]
  /** If false, no page can be loaded, so `rows` go on past the end of a source's pages. */
  isOnline: boolean
}

/** Merges the segments by urgency, up to where the first of them needs its next page. */
export function mergeSegments(
  segments: QueueSegment[],
  { expandedReasons, isOnline }: MergeOptions,
): MergedQueue {
  const items = segments.flatMap((segment) => segment.items).sort(compareRows)
  const dueItems = items.filter(({ snoozedUntil }) => snoozedUntil === null)
  const groups = GROUP_REASONS.map((reason) => ({
    ...createGroup(reason, segments, dueItems),
    isExpanded: expandedReasons.includes(reason),
  })).filter(({ reason, count }) => count >= QUEUE_GROUPS[reason].minCount)
  const isCollapsed = (reason: string | undefined): boolean =>
    groups.some((group) => group.reason === reason && !group.isExpanded)

  const nextPages = segments.flatMap(({ groupReason, nextPage }) =>
    nextPage && !isCollapsed(groupReason) ? nextPage : [],
  )
  const [firstPage] = nextPages
    .flatMap(({ lastItem, loadMore }) => (lastItem ? { lastItem, loadMore } : []))
    .sort((first, second) => comparePositions(first.lastItem, second.lastItem))
  const isListed = (position: QueuePosition): boolean =>
    !isOnline || !firstPage || comparePositions(position, firstPage.lastItem) <= 0

  return {
    rows: [...groups, ...dueItems.filter(({ reason }) => !isCollapsed(reason))]
      .filter(isListed)
      .sort(compareRows),
    dueItems: dueItems.filter(isListed),
    snoozedItems: items.filter(({ snoozedUntil }) => snoozedUntil !== null),
    dueCount: sumDueCounts(segments),
    hasMore: nextPages.length > 0,
    loadMore: () => firstPage?.loadMore(),
  }
}

function createGroup(
  reason: GroupReason,
  segments: QueueSegment[],
  dueItems: NeedsMeItem[],
): Omit<QueueGroup, 'isExpanded'> {
  const items = dueItems.filter((item) => item.reason === reason)
  return {
    id: `group:${reason}`,
    reason,
    sortKey: Number.MIN_SAFE_INTEGER,
    count: sumDueCounts(segments.filter(({ groupReason }) => groupReason === reason)),
    businessNames: [...new Set(items.map(({ businessName }) => businessName))],
    firstTitles: items.slice(0, PREVIEW_TITLE_COUNT).map(({ title }) => title),
  }
}

function sumDueCounts(segments: QueueSegment[]): number {
  return segments.reduce((sum, { dueCount }) => sum + dueCount, 0)
}
