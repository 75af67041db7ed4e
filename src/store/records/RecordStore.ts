import isEqual from 'fast-deep-equal'
import { createStore } from 'zustand/vanilla'
import type { CommandOutcome } from '@domain/core/commands/command'
import { getAggregateKey, getQueryKey, type Aggregate, type Query } from '@domain/core/query/query'
import type { Collection, StoredRecord } from '@domain/core/records/collection'
import { findCollection } from '@domain/registry/collections'
import { isPageFull, type QueryResult } from '../Backend'
import {
  ACCOUNT_SCOPE,
  EMPTY_COLLECTION,
  getCacheKey,
  mergeRecords,
  parseCacheKey,
  removeRecord,
  setMostRecent,
  type CachedCollection,
} from './cachedCollection'

const MAX_UNUSED_LIST_COUNT = 200
const MAX_AGGREGATE_COUNT = 50

export interface RecordState {
  /** By `getCacheKey`. */
  collections: ReadonlyMap<string, CachedCollection>
}

export function getQueryScope(query: Query): string {
  return query.businessId ?? ACCOUNT_SCOPE
}

/** What the server has confirmed, by scope, collection and id. Pending commands are not in it. */
export class RecordStore {
  readonly state = createStore<RecordState>(() => ({ collections: new Map() }))
  private readonly listUseCounts = new Map<string, number>()

  getCollection(scope: string, collection: Collection): CachedCollection {
    return this.state.getState().collections.get(getCacheKey(scope, collection)) ?? EMPTY_COLLECTION
  }

  findRecord<R extends StoredRecord>(
    scope: string,
    collection: Collection<R>,
    id: string,
  ): R | undefined {
    // Every record under a collection's name was parsed by that collection's schema.
    return this.getCollection(scope, collection).records.get(id) as R | undefined
  }

  storeRecords(scope: string, collection: Collection, records: StoredRecord[]): void {
    this.update(scope, collection, (cached) => mergeRecords(cached, collection, records))
  }

  /** Replaces the list's ids. A record that left the list is not thereby deleted. */
  storeList(query: Query, result: QueryResult<StoredRecord>, listKey = getQueryKey(query)): void {
    const { records, skippedCursors } = result
    const list = {
      filters: query.filters,
      query,
      ids: new Set(records.map((record) => record.id)),
      isFull: isPageFull(query, result),
      lastSkippedCursor: skippedCursors?.at(-1),
      isPersistent:
        !query.startAfter && query.filters.every(({ operator }) => operator !== 'search'),
    }
    this.update(getQueryScope(query), query.collection, (cached) => {
      const merged = mergeRecords(cached, query.collection, records)
      const isInUse = (key: string): boolean => this.listUseCounts.has(key)
      return {
        ...merged,
        lists: setMostRecent(merged.lists, listKey, list, MAX_UNUSED_LIST_COUNT, isInUse),
      }
    })
  }

  /** Protects a list from eviction until the result is called. */
  retainList(listKey: string): () => void {
    const addUses = (difference: number): void => {
      const useCount = (this.listUseCounts.get(listKey) ?? 0) + difference
      if (useCount > 0) this.listUseCounts.set(listKey, useCount)
      else this.listUseCounts.delete(listKey)
    }
    addUses(1)
    return () => addUses(-1)
  }

  findAggregate(query: Query): Aggregate | undefined {
    const { aggregates } = this.getCollection(getQueryScope(query), query.collection)
    return aggregates.get(getAggregateKey(query))
  }

  storeAggregate(query: Query, aggregate: Aggregate): void {
    const key = getAggregateKey(query)
    this.update(getQueryScope(query), query.collection, (cached) => {
      if (isEqual(cached.aggregates.get(key), aggregate)) return cached
      const aggregates = setMostRecent(cached.aggregates, key, aggregate, MAX_AGGREGATE_COUNT)
      return { ...cached, aggregates }
    })
  }

  deleteRecord(scope: string, collection: Collection, id: string): void {
    this.update(scope, collection, (cached) => removeRecord(cached, id))
  }

  /** Skips what only a newer release can read, because the command succeeded either way. */
  storeOutcome(scope: string, outcome: CommandOutcome): void {
    for (const change of outcome.records) {
      const collection = findCollection(change.collection)
      const record = collection?.schema.safeParse(change.record).data
      if (collection && record) this.storeRecords(scope, collection, [record])
    }
    for (const change of outcome.deleted) {
      const collection = findCollection(change.collection)
      if (collection) this.deleteRecord(scope, collection, change.id)
    }
  }

  /** Removes the records of every business that is not in `businessIds`. */
  retainBusinesses(businessIds: string[]): void {
    const scopes = [ACCOUNT_SCOPE, ...businessIds]
    const { collections } = this.state.getState()
    const retained = [...collections].filter(([key]) => scopes.includes(parseCacheKey(key).scope))
    if (retained.length < collections.size) this.state.setState({ collections: new Map(retained) })
  }

  /** Removes each list that is not in use, and each record outside the other lists and `usedIds`. */
  removeUnused(scope: string, collection: Collection, usedIds: string[]): void {
    this.update(scope, collection, (cached) => {
      if (cached === EMPTY_COLLECTION) return cached
      const lists = new Map([...cached.lists].filter(([key]) => this.listUseCounts.has(key)))
      const ids = new Set([...usedIds, ...[...lists.values()].flatMap((list) => [...list.ids])])
      const records = new Map([...cached.records].filter(([id]) => ids.has(id)))
      return { ...cached, lists, records, revision: cached.revision + 1 }
    })
  }

  /** Adds what was read from storage. Whatever arrived from the server meanwhile takes precedence. */
  restore(scope: string, collection: Collection, stored: CachedCollection): void {
    this.update(scope, collection, (cached) => ({
      records: new Map([...stored.records, ...cached.records]),
      revision: cached.revision + 1,
      lists: new Map([...stored.lists, ...cached.lists]),
      aggregates: new Map([...stored.aggregates, ...cached.aggregates]),
    }))
  }

  private update(
    scope: string,
    collection: Collection,
    transform: (cached: CachedCollection) => CachedCollection,
  ): void {
    const current = this.getCollection(scope, collection)
    const next = transform(current)
    if (next === current) return
    this.state.setState(({ collections }) => ({
      collections: new Map(collections).set(getCacheKey(scope, collection), next),
    }))
  }
}
