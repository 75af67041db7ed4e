import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useMemo, useState } from 'react'
import { getCursor, type Cursor, type Query } from '../../../domain/query/query'
import type { StoredRecord } from '../../../domain/records/collection'
import { getQueryScope } from '../records/RecordStore'
import { selectPage, splitIntoPages } from '../records/selectRecords'
import { useCollectionView } from './useCollectionView'
import { useIsOnline, useSession } from './useSession'
import { useStableQuery } from './useStableQuery'

/** `loading` and `offline` mean that the server has never answered the last page. */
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

interface PagingState {
  query: Query
  cursors: Cursor[]
  hasError: boolean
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
  const initialPaging = useMemo(() => ({ query, cursors: [], hasError: false }), [query])
  const [paging, setPaging] = useState<PagingState>(initialPaging)
  const { cursors, hasError } = paging.query === query ? paging : initialPaging
  const pages = useMemo(() => splitIntoPages(query, cursors), [query, cursors])

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined
      const subscriptions = pages.map((page, pageIndex) =>
        session.watchList(
          page.query,
          {
            next(records) {
              // A bounded page that is full may leave a gap, so paging continues from its start.
              if (page.query.endAt === undefined || records.length < page.query.limit) return
              setPaging({ query, cursors: cursors.slice(0, pageIndex), hasError: false })
            },
            error: () => setPaging({ query, cursors, hasError: true }),
          },
          page.listKey,
        ),
      )
      // Deferred until the next listeners are attached: Firestore shares the target of an unchanged
      // page between the two, and does not read it again.
      return () => queueMicrotask(() => subscriptions.forEach((unsubscribe) => unsubscribe()))
    }, [session, query, cursors, pages, isEnabled]),
  )

  const { records, isLoaded, hasMore } = useMemo(() => {
    const selections = pages.map((page) => selectPage(view, page.query, page.listKey))
    const { isLoaded = false, hasMore = false } = selections.at(-1) ?? {}
    return { records: selections.flatMap((selection) => selection.records), isLoaded, hasMore }
  }, [view, pages])

  function loadMore(): void {
    const lastRecord = records.at(-1)
    if (!hasMore || !lastRecord) return
    setPaging({ query, cursors: [...cursors, getCursor(query, lastRecord)], hasError: false })
  }

  async function refresh(): Promise<void> {
    setPaging({ query, cursors: [], hasError: false })
    if (isEnabled) await session.refreshList(query)
  }

  const status = getListStatus({ isLoaded: isLoaded || !isEnabled, hasError, isOnline })
  return { records, status, hasMore, loadMore, refresh }
}

export function getListStatus(
  flags: Record<'isLoaded' | 'hasError' | 'isOnline', boolean>,
): ListStatus {
  if (flags.hasError) return 'error'
  if (flags.isLoaded) return 'ready'
  return flags.isOnline ? 'loading' : 'offline'
}
