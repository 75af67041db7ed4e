import { z } from 'zod'
import type { Collection, StoredRecord } from '@domain/core/records/collection'
import { parseStoredJson } from '../UserStorage'
import type { CachedCollection } from './cachedCollection'

const MAX_RECORD_COUNT = 300
const MAX_RECORD_BYTES = 500_000
const MAX_LIST_COUNT = 40
/** Recently stored records come first, so that a detail screen that was just open is kept. */
const RECENT_RECORD_COUNT = 20
const LEADING_ID_COUNT = 60

const filterSchema = z.object({
  field: z.string(),
  operator: z.enum(['==', 'in', 'array-contains', '<', '<=', '>', '>=']),
  value: z.unknown(),
})
const listSchema = z.object({
  filters: z.array(filterSchema),
  ids: z.array(z.string()).transform((ids) => new Set(ids)),
  isFull: z.boolean(),
  isPersistent: z.boolean(),
})
const entrySchema = z.object({
  savedAt: z.number(),
  records: z.array(z.unknown()),
  lists: z.array(z.tuple([z.string(), listSchema])),
  aggregates: z.array(z.tuple([z.string(), z.object({ count: z.number(), sum: z.number() })])),
})

export function getByteLength(text: string): number {
  return new TextEncoder().encode(text).length
}

/** Serialises the most recently used part of `cached` as one AsyncStorage entry. */
export function serializeCollection(cached: CachedCollection, savedAt: number): string {
  const firstPages = [...cached.lists]
    .filter(([, list]) => list.isPersistent)
    .slice(-MAX_LIST_COUNT)
    .map(
      ([listKey, { filters, ids, isFull, isPersistent }]) =>
        [listKey, { filters, ids: [...ids], isFull, isPersistent }] as const,
    )
  const recentIds = [...cached.records.keys()].reverse()
  const records = takeRecords(cached, [
    ...recentIds.slice(0, RECENT_RECORD_COUNT),
    ...[...firstPages].reverse().flatMap(([, list]) => list.ids.slice(0, LEADING_ID_COUNT)),
    ...recentIds,
  ])
  const lists = firstPages.flatMap(([listKey, list]) => {
    const ids = list.ids.filter((id) => records.has(id))
    const isTruncated = list.ids.some((id) => cached.records.has(id) && !records.has(id))
    // A list whose records were all left out would look empty instead of not loaded.
    if (isTruncated && ids.length === 0) return []
    return [[listKey, { ...list, ids, isFull: list.isFull || isTruncated }]]
  })
  return JSON.stringify({
    savedAt,
    records: [...cached.records.values()].filter((record) => records.has(record.id)),
    lists,
    aggregates: [...cached.aggregates],
  })
}

function takeRecords(cached: CachedCollection, idsByPriority: string[]): Map<string, StoredRecord> {
  const records = new Map<string, StoredRecord>()
  let remainingBytes = MAX_RECORD_BYTES
  for (const id of [...new Set(idsByPriority)].slice(0, MAX_RECORD_COUNT)) {
    const record = cached.records.get(id)
    const byteLength = record ? getByteLength(JSON.stringify(record)) : Infinity
    if (!record || byteLength > remainingBytes) continue
    records.set(id, record)
    remainingBytes -= byteLength
  }
  return records
}

/** Returns undefined if the entry is corrupt, or its records no longer match their schema. */
export function deserializeCollection(
  collection: Collection,
  text: string,
): (CachedCollection & { savedAt: number }) | undefined {
  const entry = parseStoredJson(entrySchema, text)
  const records = z.array(collection.schema).safeParse(entry?.records).data
  if (!entry || !records) return undefined
  return {
    savedAt: entry.savedAt,
    records: new Map(records.map((record) => [record.id, record])),
    revision: 0,
    lists: new Map(entry.lists),
    aggregates: new Map(entry.aggregates),
  }
}
