import { useMemo } from 'react'
import type { Query } from '@domain/core/query/query'
import type { StoredRecord } from '@domain/core/records/collection'
import { getQueryScope } from '../records/RecordStore'
import { selectPages } from '../records/selectRecords'
import { useCollectionView } from './useCollectionView'
import { usePages } from './usePages'
import { useIsOnline, useSession } from './useSession'
import { useStableQuery } from './useStableQuery'

/** `loading` and `offline` mean that the server has never returned the last page. */
export type ListStatus = 'ready' | 'loading' | 'offline' | 'error'

export interface ListState<R> {
  /** What is known so far, in any status. */
  records: R[]
  status: ListStatus
  hasMore: boolean
  loadMore: () => void
  /** Reloads the first page, and attaches the listeners again after an error. */
  refresh: () => Promise<void>
}

/** A list from the store, kept current while the screen is focused and `isEnabled` is true. */
export function useRecordList<R extends StoredRecord>(
  requestedQuery: Query<R>,
  { isEnabled = true } = {},
): ListState<R> {
  const session = useSession()
  const isOnline = useIsOnline()
  const query = useStableQuery(requestedQuery)
  const view = useCollectionView(getQueryScope(query), query.collection)
  const { pages, hasError, addPage, resetPages } = usePages(query, isEnabled)
  const { records, isLoaded, nextCursor } = useMemo(() => selectPages(view, pages), [view, pages])

  function loadMore(): void {
    if (nextCursor) addPage(nextCursor)
  }

  async function refresh(): Promise<void> {
    resetPages()
    if (isEnabled) await session.refreshList(query)
  }

  const status = getListStatus({ isLoaded: isLoaded || !isEnabled, hasError, isOnline })
  return { records, status, hasMore: nextCursor !== undefined, loadMore, refresh }
}

export function getListStatus(
  flags: Record<'isLoaded' | 'hasError' | 'isOnline', boolean>,
): ListStatus {
  if (flags.hasError) return 'error'
  if (flags.isLoaded) return 'ready'
  return flags.isOnline ? 'loading' : 'offline'
}
