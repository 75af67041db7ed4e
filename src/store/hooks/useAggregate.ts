import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef, useState } from 'react'
import { useStore } from 'zustand'
import { activityCollection } from '../../../domain/members/records'
import type { Aggregate, Query } from '../../../domain/query/query'
import { MINUTE_MS } from '../../../domain/values/time'
import { resolveCommand } from '../outbox/outboxEntry'
import { selectUnblocked } from '../outbox/selectUnblocked'
import { getCacheKey } from '../records/cachedCollection'
import { getQueryScope } from '../records/RecordStore'
import type { Session } from '../session/Session'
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
  const session = useSession()
  const { backend, records } = session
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
    const wasSending = isSendingChanges(session, query)
    const result = await backend.fetchAggregate(query).catch(() => undefined)
    if (requestNumber !== requestCount.current) return
    setHasError(!result)
    if (!result) return
    // It may or may not count a change that is on its way, whose answer causes another refresh.
    const isAmbiguous = wasSending || isSendingChanges(session, query)
    if (isAmbiguous && records.getCollection(scope, query.collection).aggregates.has(name)) return
    records.storeAggregate(query, name, result)
    setResultCount((count) => count + 1)
  }, [session, backend, records, scope, query, name])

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

      function scheduleRefresh(): void {
        if (isRefreshDue) return
        isRefreshDue = true
        clearTimeout(timer)
        timer = setTimeout(runRefresh, DEBOUNCE_MS)
      }

      runRefresh()
      const stopWatchingOutbox = session.pending.subscribe((next, previous) => {
        if (keys.some((key) => next.changes.get(key) !== previous.changes.get(key)))
          scheduleRefresh()
      })
      const stopWatchingRecords = records.state.subscribe((next, previous) => {
        const hasChanged = keys.some(
          (key) => next.collections.get(key)?.records !== previous.collections.get(key)?.records,
        )
        if (hasChanged) scheduleRefresh()
      })
      return () => {
        clearTimeout(timer)
        stopWatchingOutbox()
        stopWatchingRecords()
      }
    }, [session, records, scope, query, isOnline, refresh]),
  )

  return { aggregate, resultCount, hasError, refresh }
}

function isSendingChanges({ outbox }: Session, { businessId, collection }: Query): boolean {
  return selectUnblocked(outbox.listEntries()).some((entry) => {
    const { command, payload } = resolveCommand(entry) ?? {}
    const targets = command?.listTargets(payload, entry.businessId) ?? []
    return entry.businessId === businessId && targets.some(([target]) => target === collection)
  })
}
