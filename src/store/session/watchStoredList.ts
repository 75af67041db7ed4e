import type { StoredRecord } from '@domain/core/records/collection'
import { SECOND_MS } from '@domain/core/values/time'
import type { Backend, Observer, QueryResult, Unsubscribe } from '../Backend'
import type { CachedCollection } from '../records/cachedCollection'
import { getQueryScope, type RecordStore } from '../records/RecordStore'
import { CollectionView, selectPage, type Page } from '../records/selectRecords'
import { watchStoredRecord } from './watchStoredRecord'

export const CONFIRMATION_TIMEOUT_MS = 3 * SECOND_MS

/**
 * Applies each snapshot of one page to `records`. A command's outcome can add a record to the page
 * after the snapshot that removed it, and then no snapshot follows. So a record that no snapshot
 * confirms within `CONFIRMATION_TIMEOUT_MS` gets a listener of its own.
 */
export function watchStoredList<R extends StoredRecord>(
  session: { backend: Backend; records: RecordStore },
  { query, listKey }: Page<R>,
  observer?: Partial<Observer<QueryResult<R>>>,
): Unsubscribe {
  const { backend, records } = session
  const { collection } = query
  const scope = getQueryScope(query)
  const getCached = (): CachedCollection => records.getCollection(scope, collection)
  const recordListenersById = new Map<string, Unsubscribe>()
  let confirmedIds: Set<string> | undefined
  let timer: ReturnType<typeof setTimeout> | undefined

  function watchUnconfirmedRecords(): void {
    timer = undefined
    for (const { id } of selectPage(new CollectionView<R>(getCached()), query, listKey).records) {
      if (confirmedIds?.has(id) || recordListenersById.has(id)) continue
      recordListenersById.set(id, watchStoredRecord(session, { scope, collection, id }))
    }
  }

  function stopWatchingRecords(): void {
    clearTimeout(timer)
    timer = undefined
    for (const unsubscribe of recordListenersById.values()) unsubscribe()
    recordListenersById.clear()
  }

  const stopWatchingStore = records.state.subscribe(() => {
    const idCount = getCached().lists.get(listKey)?.ids.size ?? 0
    if (confirmedIds && idCount > confirmedIds.size)
      timer ??= setTimeout(watchUnconfirmedRecords, CONFIRMATION_TIMEOUT_MS)
  })
  const stopWatchingQuery = backend.watchQuery(query, {
    next(result) {
      stopWatchingRecords()
      confirmedIds = new Set(result.records.map(({ id }) => id))
      records.storeList(query, result, listKey)
      observer?.next?.(result)
    },
    error: (error) => observer?.error?.(error),
  })
  return () => {
    stopWatchingQuery()
    stopWatchingStore()
    stopWatchingRecords()
  }
}
