import type { Query } from '@domain/core/query/query'
import { MINUTE_MS } from '@domain/core/values/time'
import { activityCollection } from '@domain/members/records'
import type { Unsubscribe } from '../Backend'
import { getCacheKey } from '../records/cachedCollection'
import { getQueryScope } from '../records/RecordStore'
import type { Session } from './Session'

const DEBOUNCE_MS = 700

/**
 * Calls `refresh` at once, each minute, and shortly after a change to the cached collection of
 * `query` or to recent activity.
 */
export function scheduleAggregateRefresh(
  { pending, records }: Session,
  query: Query,
  refresh: () => void,
): Unsubscribe {
  const cacheKeys = [query.collection, activityCollection].map((collection) =>
    getCacheKey(getQueryScope(query), collection),
  )
  let timer: ReturnType<typeof setTimeout>
  let isDebouncing = false

  function runRefresh(): void {
    isDebouncing = false
    timer = setTimeout(runRefresh, MINUTE_MS)
    refresh()
  }

  function refreshIfChanged(hasChanged: (cacheKey: string) => boolean): void {
    if (isDebouncing || !cacheKeys.some(hasChanged)) return
    isDebouncing = true
    clearTimeout(timer)
    timer = setTimeout(runRefresh, DEBOUNCE_MS)
  }

  runRefresh()
  const subscriptions = [
    pending.subscribe((next, previous) =>
      refreshIfChanged((key) => next.changes.get(key) !== previous.changes.get(key)),
    ),
    records.state.subscribe((next, previous) =>
      refreshIfChanged(
        (key) => next.collections.get(key)?.revision !== previous.collections.get(key)?.revision,
      ),
    ),
  ]
  return () => {
    clearTimeout(timer)
    for (const unsubscribe of subscriptions) unsubscribe()
  }
}

/** Whether a command that writes the collection of `query` may be in flight. */
export function isSendingChanges({ outbox }: Session, query: Query): boolean {
  return [...outbox.listUnblocked()].some(
    (entry) =>
      entry.businessId === query.businessId &&
      outbox.listTargets(entry).some(([collection]) => collection === query.collection),
  )
}
