import { evaluateQuery } from '@domain/core/query/evaluateQuery'
import { getCursor, getQueryKey, type Cursor, type Query } from '@domain/core/query/query'
import type { StoredRecord } from '@domain/core/records/collection'
import type { CachedCollection, CachedList } from './cachedCollection'

/** A new object after each change, although `records` may be the same map. */
export interface PendingRecords {
  /** The optimistic version of each record that a pending command changes. Undefined if deleted. */
  records: Map<string, StoredRecord | undefined>
}

const NO_PENDING_RECORDS: PendingRecords = { records: new Map() }

/** A cached collection with pending commands applied on top: what screens see. */
export class CollectionView<R extends StoredRecord> {
  readonly cached: CachedCollection
  readonly pending: PendingRecords

  constructor(cached: CachedCollection, pending: PendingRecords = NO_PENDING_RECORDS) {
    this.cached = cached
    this.pending = pending
  }

  find(id: string): R | undefined {
    const source = this.pending.records.has(id) ? this.pending.records : this.cached.records
    // Every record under a collection's name was parsed by that collection's schema.
    return source.get(id) as R | undefined
  }

  /** The records with the given ids, which default to all, and every pending record. */
  list(ids: Iterable<string> = this.cached.records.keys()): R[] {
    return [...new Set([...ids, ...this.pending.records.keys()])].flatMap(
      (id) => this.find(id) ?? [],
    )
  }
}

export interface Page<R extends StoredRecord> {
  query: Query<R>
  listKey: string
}

/**
 * Splits `query` into pages at `cursors`. A page that has a successor ends at its cursor and has
 * room to grow, so a record that arrives at the top pushes nothing into a gap between two pages.
 */
export function splitIntoPages<R extends StoredRecord>(
  query: Query<R>,
  cursors: Cursor[],
): Page<R>[] {
  return [query.startAfter, ...cursors].map((startAfter, index) => {
    const openQuery = { ...query, startAfter }
    const endAt = cursors[index]
    return {
      listKey: getQueryKey(openQuery),
      query: endAt ? { ...openQuery, endAt, limit: query.limit * 2 } : openQuery,
    }
  })
}

export interface PageSelection<R> {
  records: R[]
  /** Whether the server has ever returned this page. If not, `records` are the cached matches. */
  isLoaded: boolean
  hasMore: boolean
}

export function selectPage<R extends StoredRecord>(
  view: CollectionView<R>,
  query: Query<R>,
  listKey = getQueryKey(query),
): PageSelection<R> {
  const list = view.cached.lists.get(listKey)
  const matches = evaluateQuery(query, view.list(list?.ids))
  return {
    records: matches.slice(0, query.limit),
    isLoaded: list !== undefined,
    hasMore: list?.isFull === true || matches.length > query.limit,
  }
}

const selectionsByPage = new WeakMap<
  Page<StoredRecord>,
  { list: CachedList; pending: PendingRecords; selection: PageSelection<StoredRecord> }
>()

/** Selects a page again only if its list or the pending records have changed. */
function selectMemoizedPage<R extends StoredRecord>(
  view: CollectionView<R>,
  page: Page<R>,
): PageSelection<R> {
  const list = view.cached.lists.get(page.listKey)
  const previous = selectionsByPage.get(page)
  if (previous && previous.list === list && previous.pending === view.pending) {
    // It was stored under this page, so it holds records of its type.
    return previous.selection as PageSelection<R>
  }
  const selection = selectPage(view, page.query, page.listKey)
  if (list) selectionsByPage.set(page, { list, pending: view.pending, selection })
  return selection
}

export interface ListSelection<R> extends Omit<PageSelection<R>, 'hasMore'> {
  /** Where the next page starts. Undefined at the end of the list. */
  nextCursor: Cursor | undefined
}

/** The records of all `pages`, with the state of the last one. */
export function selectPages<R extends StoredRecord>(
  view: CollectionView<R>,
  pages: Page<R>[],
): ListSelection<R> {
  const selections = pages.map((page) => selectMemoizedPage(view, page))
  const records = new Array<R>().concat(...selections.map((selection) => selection.records))
  const lastPage = pages.at(-1)
  const { isLoaded = false, hasMore = false, records: lastRecords = [] } = selections.at(-1) ?? {}
  if (!lastPage || !hasMore) return { records, isLoaded, nextCursor: undefined }
  const lastRecord = lastRecords.at(-1)
  const nextCursor = lastRecord
    ? getCursor(lastPage.query, lastRecord)
    : view.cached.lists.get(lastPage.listKey)?.lastSkippedCursor
  return { records, isLoaded, nextCursor }
}
