import isEqual from 'fast-deep-equal'
import { matchesFilters } from '@domain/core/query/evaluateQuery'
import type { Aggregate, Cursor, Filter } from '@domain/core/query/query'
import type { Collection, StoredRecord } from '@domain/core/records/collection'

/** Holds a user's own records and memberships. A business id cannot contain the dot. */
export const ACCOUNT_SCOPE = 'user.account'

/** One page of a query, as the server last returned it. */
export interface CachedList {
  filters: Filter[]
  ids: string[]
  /** Whether the page reached its limit, so that more records may follow. */
  isFull: boolean
  /** Where paging continues if no document of the page could be read. */
  lastSkippedCursor?: Cursor
  /** Later pages and search results are not kept across a restart. */
  isPersistent: boolean
}

/** One scope's part of one collection. Each map is ordered from least to most recently stored. */
export interface CachedCollection {
  records: ReadonlyMap<string, StoredRecord>
  lists: ReadonlyMap<string, CachedList>
  aggregates: ReadonlyMap<string, Aggregate>
}

export const EMPTY_COLLECTION: CachedCollection = {
  records: new Map(),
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

/** Copies `map` with `key` as its most recent entry, and at most `maxSize` entries. */
export function setMostRecent<Value>(
  map: ReadonlyMap<string, Value>,
  key: string,
  value: Value,
  maxSize: number,
): Map<string, Value> {
  const otherEntries = [...map].filter(([otherKey]) => otherKey !== key)
  return new Map([...otherEntries.slice(1 - maxSize), [key, value]])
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

  const records = new Map(cached.records)
  for (const record of changed) {
    records.delete(record.id)
    records.set(record.id, record)
  }
  const lists = new Map(cached.lists)
  for (const [listKey, list] of lists) {
    const addedIds = changed
      .filter((record) => matchesFilters({ collection, filters: list.filters }, record))
      .map((record) => record.id)
    if (addedIds.length === 0) continue
    lists.set(listKey, { ...list, ids: [...new Set([...list.ids, ...addedIds])] })
  }
  return { ...cached, records, lists }
}
