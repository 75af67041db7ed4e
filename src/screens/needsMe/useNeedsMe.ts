import isEqual from 'fast-deep-equal'
import { useMemo } from 'react'
import { useStore } from 'zustand'
import type { BusinessAccess } from '@/store/hooks/useBusiness'
import { useBusinesses } from '@/store/hooks/useBusinesses'
import { useNow } from '@/store/hooks/useNow'
import { useSession } from '@/store/hooks/useSession'
import { getQueryScope } from '@/store/records/RecordStore'
import { selectPage } from '@/store/records/selectRecords'
import type { Session } from '@/store/session/Session'
import { listQueueItems, type NeedsMeItem } from './listQueueItems'

export interface NeedsMe {
  items: NeedsMeItem[]
  /** False until the server has responded to each query once. */
  isLoaded: boolean
  /** Whether a query reached its limit, so that more items follow as these are dealt with. */
  isPartial: boolean
}

/** A selector that computes once for each state, and keeps the identity of whatever is unchanged. */
function createSelector(
  session: Session,
  accesses: BusinessAccess[],
  now: number,
): (state: object) => NeedsMe {
  const businesses = accesses.map(({ business }) => business)
  let lastState: object | undefined
  let result: NeedsMe = { items: [], isLoaded: false, isPartial: false }

  return (state) => {
    if (state === lastState) return result
    lastState = state
    let isLoaded = true
    let isPartial = false
    const previousItems = new Map(result.items.map((item) => [item.id, item]))
    const items = listQueueItems(businesses, session.userId, now, (query) => {
      const page = selectPage(session.getView(getQueryScope(query), query.collection), query)
      isLoaded &&= page.isLoaded
      isPartial ||= page.hasMore
      return page.records
    }).map((item) => {
      const previous = previousItems.get(item.id)
      return previous && isEqual(previous, item) ? previous : item
    })
    if (!isEqual(result, { items, isLoaded, isPartial })) result = { items, isLoaded, isPartial }
    return result
  }
}

/** The user's queue items across all of their businesses, from the store. */
export function useNeedsMe(): NeedsMe {
  const session = useSession()
  const { businesses } = useBusinesses()
  const now = useNow()
  const selector = useMemo(
    () => createSelector(session, businesses, now),
    [session, businesses, now],
  )
  return useStore(session.pending, selector)
}

export function useAttentionCount(): number {
  return useNeedsMe().items.filter((item) => item.snoozedUntil === null).length
}
