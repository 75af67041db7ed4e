import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef, useState } from 'react'
import { useStore } from 'zustand'
import { activityCollection } from '../../../domain/members/records'
import type { Aggregate, Query } from '../../../domain/query/query'
import { MINUTE_MS } from '../../../domain/values/time'
import { getCacheKey } from '../records/cachedCollection'
import { getQueryScope } from '../records/RecordStore'
import { useIsOnline, useSession } from './useSession'
import { useStableQuery } from './useStableQuery'

const DEBOUNCE_MS = 700

export interface AggregateState {
  /** The last result, or undefined if there has been none. */
  aggregate: Aggregate | undefined
  /** How many results have arrived since the component mounted, equal ones included. */
  resultCount: number
  /** Whether the last attempt failed. */
  hasError: boolean
  /** Never rejects. */
  refresh: () => Promise<void>
}

/**
 * The server's count and sum of `query`, cached under `name`. It runs on focus and reconnect, each
 * minute, and after a change to the cached collection or to recent activity.
 */
export function useAggregate(name: string, requestedQuery: Query): AggregateState {
  const { backend, records } = useSession()
  const isOnline = useIsOnline()
  const query = useStableQuery(requestedQuery)
  const scope = getQueryScope(query)
  const [hasError, setHasError] = useState(false)
  const [resultCount, setResultCount] = useState(0)
  const requestCount = useRef(0)
  const aggregate = useStore(records.state, () =>
    records.getCollection(scope, query.collection).aggregates.get(name),
  )

  const refresh = useCallback(async () => {
    const requestNumber = ++requestCount.current
    const result = await backend.fetchAggregate(query).catch(() => undefined)
    if (requestNumber !== requestCount.current) return
    setHasError(!result)
    if (!result) return
    records.storeAggregate(query, name, result)
    setResultCount((count) => count + 1)
  }, [backend, records, query, name])

  useFocusEffect(
    useCallback(() => {
      if (!isOnline) return undefined
      const keys = [getCacheKey(scope, query.collection), getCacheKey(scope, activityCollection)]
      let timer: ReturnType<typeof setTimeout>
      let isRefreshDue = false

      function runRefresh(): void {
        isRefreshDue = false
        timer = setTimeout(runRefresh, MINUTE_MS)
        void refresh()
      }

      runRefresh()
      const unsubscribe = records.state.subscribe((next, previous) => {
        const hasChanged = keys.some(
          (key) => next.collections.get(key)?.records !== previous.collections.get(key)?.records,
        )
        if (!hasChanged || isRefreshDue) return
        isRefreshDue = true
        clearTimeout(timer)
        timer = setTimeout(runRefresh, DEBOUNCE_MS)
      })
      return () => {
        clearTimeout(timer)
        unsubscribe()
      }
    }, [records, scope, query, isOnline, refresh]),
  )

  return { aggregate, resultCount, hasError, refresh }
}
