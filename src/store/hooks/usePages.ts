import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useMemo, useState } from 'react'
import type { Cursor, Query } from '@domain/core/query/query'
import type { StoredRecord } from '@domain/core/records/collection'
import { isPageFull, type Unsubscribe } from '../Backend'
import { splitIntoPages, type Page } from '../records/selectRecords'
import { useSession } from './useSession'

const FIRST_PAGE_STATE = { cursors: [], hasError: false }

interface Paging<R extends StoredRecord> {
  pages: Page<R>[]
  /** Whether a listener has ended with an error. */
  hasError: boolean
  addPage: (startAfter: Cursor) => void
  /** Returns to the first page, and attaches its listener again. */
  resetPages: () => void
}

/** The open pages of a stable `query`. Each has a listener while the screen is focused. */
export function usePages<R extends StoredRecord>(query: Query<R>, isEnabled: boolean): Paging<R> {
  const session = useSession()
  const [state, setState] = useState<{ query: Query; cursors: Cursor[]; hasError: boolean }>()
  const { cursors, hasError } = state?.query === query ? state : FIRST_PAGE_STATE
  const pages = useMemo(() => splitIntoPages(query, cursors), [query, cursors])

  useFocusEffect(
    useCallback(() => {
      function watchPage(page: Page<R>, pageIndex: number): Unsubscribe {
        return session.watchList(
          page.query,
          {
            next(result) {
              // A bounded page that is full may leave a gap, so paging continues from its start.
              if (page.query.endAt === undefined || !isPageFull(page.query, result)) return
              setState({ query, cursors: cursors.slice(0, pageIndex), hasError: false })
            },
            error: () => setState({ query, cursors, hasError: true }),
          },
          page.listKey,
        )
      }

      const subscriptions = isEnabled ? pages.map(watchPage) : []
      // Deferred until the next listeners are attached: Firestore shares the target of an unchanged
      // page between the two, and does not read it again.
      return () => queueMicrotask(() => subscriptions.forEach((unsubscribe) => unsubscribe()))
    }, [session, query, cursors, pages, isEnabled]),
  )

  return {
    pages,
    hasError,
    addPage: (startAfter) =>
      setState({ query, cursors: [...cursors, startAfter], hasError: false }),
    resetPages: () => setState({ query, cursors: [], hasError: false }),
  }
}
