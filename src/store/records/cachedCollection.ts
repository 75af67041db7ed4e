import isEqual from 'fast-deep-equal'
import { isWithinCursors, matchesFilters } from '@domain/core/query/evaluateQuery'
import {
  getCursor,
  type Aggregate,
  type Cursor,
  type Filter,
  type Query,
} from '@domain/core/query/query'
import type { Collection, StoredRecord } from '@domain/core/records/collection'

/** Holds a user's own records and memberships. A business id cannot contain the dot. */
export const ACCOUNT_SCOPE = 'user.account'

/** One page of a query, as the server last returned it. */
export interface CachedList {
  filters: Filter[]
  /** The page's position in its list. Undefined for a first page that was read from storage. */
  query?: Query
  ids: Set<string>
  /** Whether the page reached its limit, so that more records may follow. */
  isFull: boolean
  /** Where paging continues if no document of the page could be read. */
  lastSkippedCursor?: Cursor
  /** Later pages and search results are not kept across a restart. */
  isPersistent: boolean
}

/**
 * One scope's part of one collection. Each map is ordered from least to most recently stored.
 * `records` and each list's `ids` change in place, so that a change costs no copy of them. The
 * collection and each affected list are new objects after a change: compare those.
 */
export interface CachedCollection {
  records: Map<string, StoredRecord>
  /** Increases with each change of `records`. */
  revision: number
  lists: ReadonlyMap<string, CachedList>
  aggregates: ReadonlyMap<string, Aggregate>
}

export const EMPTY_COLLECTION: CachedCollection = {
  records: new Map(),
  revision: 0,
  lists: new Map(),
  aggregates: new Map(),
}

/** `scope` is a business id or `ACCOUNT_SCOPE`. */
export function getCacheKey(scope: string, collection: Collection): string {
  return `${scope}/${collection.name}`
}

export function parseCacheKey(cacheKey: string): { scope: string; collectionName: string } {
  const [scope = '', collectionName = ''] = cacheKey.split('/')
  return { scope, collectionName }
}

/** Copies `map` with `key` as its most recent entry, and at most `maxSize` that are not in use. */
export function setMostRecent<Value>(
  map: ReadonlyMap<string, Value>,
  key: string,
  value: Value,
  maxSize: number,
  isInUse: (key: string) => boolean = () => false,
): Map<string, Value> {
  const copy = new Map(map)
  copy.delete(key)
  copy.set(key, value)
  const unusedKeys = [...copy.keys()].filter((candidate) => !isInUse(candidate))
  for (const evictedKey of unusedKeys.slice(0, -maxSize)) copy.delete(evictedKey)
  return copy
}

/**
 * Stores each of `incoming` unless a newer version is stored. An unchanged record keeps its identity,
 * so its row does not render again. A changed one joins the cached lists that it now matches.
 */
export function mergeRecords(
  cached: CachedCollection,
  collection: Collection,
  incoming: StoredRecord[],
): CachedCollection {
  const changed = incoming.filter((record) => {
    const stored = cached.records.get(record.id)
    return !stored || (record.updatedAt >= stored.updatedAt && !isEqual(record, stored))
  })
  if (changed.length === 0) return cached

  // An empty map may be the shared one of `EMPTY_COLLECTION`.
  const records = cached.records.size === 0 ? new Map<string, StoredRecord>() : cached.records
  for (const record of changed) {
    records.delete(record.id)
    records.set(record.id, record)
  }
  const lists = new Map(cached.lists)
  for (const [listKey, list] of lists) {
    const members = changed.filter(
      (record) => list.ids.has(record.id) || belongsToList(list, collection, record),
    )
    for (const { id } of members) list.ids.add(id)
    if (members.length > 0) lists.set(listKey, { ...list })
  }
  return { ...cached, records, revision: cached.revision + 1, lists }
}

export function removeRecord(cached: CachedCollection, id: string): CachedCollection {
  if (!cached.records.delete(id)) return cached
  const lists = new Map(cached.lists)
  for (const [listKey, list] of lists) if (list.ids.has(id)) lists.set(listKey, { ...list })
  return { ...cached, revision: cached.revision + 1, lists }
}

function belongsToList(
  { filters, query }: CachedList,
  collection: Collection,
  record: StoredRecord,
): boolean {
  if (query && !isWithinCursors(query, getCursor(query, record))) return false
  return matchesFilters({ collection, filters }, record)
}
