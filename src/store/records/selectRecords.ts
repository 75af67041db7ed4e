import { evaluateQuery } from '@domain/core/query/evaluateQuery'
import { getCursor, getQueryKey, type Cursor, type Query } from '@domain/core/query/query'
import type { StoredRecord } from '@domain/core/records/collection'
import type { CachedCollection } from './cachedCollection'

/** The optimistic version of each record that a pending command changes. Undefined if deleted. */
export type PendingRecords = ReadonlyMap<string, StoredRecord | undefined>

/** A cached collection with pending commands applied on top: what screens see. */
export class CollectionView<R extends StoredRecord> {
  readonly cached: CachedCollection
  private readonly pending: PendingRecords

  constructor(cached: CachedCollection, pending: PendingRecords = new Map()) {
    this.cached = cached
    this.pending = pending
  }

  find(id: string): R | undefined {
    const source = this.pending.has(id) ? this.pending : this.cached.records
    // Every record under a collection's name was parsed by that collection's schema.
    return source.get(id) as R | undefined
  }

  /** The records with the given ids, which default to all, and every pending record. */
  list(ids: Iterable<string> = this.cached.records.keys()): R[] {
    return [...new Set([...ids, ...this.pending.keys()])].flatMap((id) => this.find(id) ?? [])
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
  return [undefined, ...cursors].map((startAfter, index) => {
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
  /** Whether the server has ever answered this page. If not, `records` are the cached matches. */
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

export interface ListSelection<R> extends Omit<PageSelection<R>, 'hasMore'> {
  /** Where the next page starts. Undefined at the end of the list. */
  nextCursor: Cursor | undefined
}

/** The records of all `pages`, with the state of the last one. */
export function selectPages<R extends StoredRecord>(
  view: CollectionView<R>,
  pages: Page<R>[],
): ListSelection<R> {
  const list: ListSelection<R> = { records: [], isLoaded: false, nextCursor: undefined }
  for (const { query, listKey } of pages) {
    const { records, isLoaded, hasMore } = selectPage(view, query, listKey)
    const lastRecord = records.at(-1)
    const lastCursor = lastRecord
      ? getCursor(query, lastRecord)
      : view.cached.lists.get(listKey)?.lastSkippedCursor
    list.records.push(...records)
    list.isLoaded = isLoaded
    list.nextCursor = hasMore ? lastCursor : undefined
  }
  return list
}
