import isEqual from 'fast-deep-equal'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Cursor, Query } from '@domain/core/query/query'
import type { StoredRecord } from '@domain/core/records/collection'
import { isPageFull, type Unsubscribe } from '../Backend'
import { splitIntoPages, type Page } from '../records/selectRecords'
import type { Session } from './Session'

export interface PagerState<R extends StoredRecord> {
  pages: Page<R>[]
  /** Whether a listener has ended with an error. */
  hasError: boolean
}

export interface Pager<R extends StoredRecord> {
  state: StoreApi<PagerState<R>>
  addPage: (startAfter: Cursor) => void
  /** Returns to the first page, and attaches its listener again. */
  resetPages: () => void
  /** Keeps one listener on each page until the result is called. */
  watchPages: () => Unsubscribe
}

/** The open pages of `query`. Adding a page leaves all but the last page and listener as they are. */
export function createPager<R extends StoredRecord>(
  session: Pick<Session, 'watchList'>,
  query: Query<R>,
): Pager<R> {
  const state = createStore(() => ({ pages: splitIntoPages(query, []), hasError: false }))

  /** Replaces the pages from `pageIndex` on with ones that are split at `cursors`. */
  function replacePages(pageIndex: number, cursors: Cursor[]): void {
    const { pages } = state.getState()
    const startAfter = pages.at(pageIndex)?.query.startAfter
    state.setState({
      pages: [...pages.slice(0, pageIndex), ...splitIntoPages({ ...query, startAfter }, cursors)],
      hasError: false,
    })
  }

  function addPage(startAfter: Cursor): void {
    // A list can report its end twice before it renders again.
    const isOpen = isEqual(state.getState().pages.at(-1)?.query.startAfter, startAfter)
    if (!isOpen) replacePages(-1, [startAfter])
  }

  function watchPage(page: Page<R>, pageIndex: number): Unsubscribe {
    return session.watchList(
      page.query,
      {
        next(result) {
          // A bounded page that is full may leave a gap, so paging continues from its start.
          if (page.query.endAt && isPageFull(page.query, result)) replacePages(pageIndex, [])
        },
        error: () => state.setState({ hasError: true }),
      },
      page.listKey,
    )
  }

  function watchPages(): Unsubscribe {
    let listeners = new Map<Page<R>, Unsubscribe>()

    function setWatchedPages(pages: Page<R>[]): void {
      const previous = listeners
      listeners = new Map(
        pages.map((page, pageIndex) => [page, previous.get(page) ?? watchPage(page, pageIndex)]),
      )
      // Deferred, so that Firestore can share a target with the listener of the next screen.
      for (const [page, unsubscribe] of previous) {
        if (!listeners.has(page)) queueMicrotask(unsubscribe)
      }
    }

    setWatchedPages(state.getState().pages)
    const unsubscribe = state.subscribe(({ pages }) => setWatchedPages(pages))
    return () => {
      unsubscribe()
      setWatchedPages([])
    }
  }

  return { state, addPage, resetPages: () => replacePages(0, []), watchPages }
}
