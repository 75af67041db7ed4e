import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef, useState } from 'react'
import { useStore } from 'zustand'
import type { Aggregate, Query } from '@domain/core/query/query'
import { isSendingChanges, scheduleAggregateRefresh } from '../session/aggregateRefresh'
import { useIsOnline, useSession } from './useSession'
import { useStableQuery } from './useStableQuery'

export interface AggregateState {
  /** The last result, or undefined if there has been none. */
  aggregate: Aggregate | undefined
  /** How many results were stored since the component mounted, equal ones included. */
  resultCount: number
  /** Whether the last attempt failed. */
  hasError: boolean
  /** Never rejects. */
  refresh: () => Promise<void>
}

/** The server's count and sum of `query`, cached, and kept current while the screen is focused. */
export function useAggregate(requestedQuery: Query): AggregateState {
  const session = useSession()
  const isOnline = useIsOnline()
  const query = useStableQuery(requestedQuery)
  const aggregate = useStore(session.records.state, () => session.records.findAggregate(query))
  const [hasError, setHasError] = useState(false)
  const [resultCount, setResultCount] = useState(0)
  const requestCount = useRef(0)

  const refresh = useCallback(async () => {
    const requestNumber = ++requestCount.current
    const wasSending = isSendingChanges(session, query)
    const result = await session.backend.fetchAggregate(query).catch(() => undefined)
    if (requestNumber !== requestCount.current) return
    setHasError(!result)
    // It may or may not count a command in flight, whose response causes another refresh.
    const isAmbiguous = wasSending || isSendingChanges(session, query)
    if (!result || (isAmbiguous && session.records.findAggregate(query))) return
    session.records.storeAggregate(query, result)
    setResultCount((count) => count + 1)
  }, [session, query])

  useFocusEffect(
    useCallback(
      () => (isOnline ? scheduleAggregateRefresh(session, query, refresh) : undefined),
      [session, query, isOnline, refresh],
    ),
  )

  return { aggregate, resultCount, hasError, refresh }
}
