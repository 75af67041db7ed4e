import { getSortFields, type Cursor, type Query } from '../query/query'
import { createSearchTerms } from '../search/searchText'
import type { Collection, StoredRecord } from './collection'

/** Top-level fields with these names are Timestamps in Firestore and milliseconds in records. */
const TIMESTAMP_FIELD = /^(at|start|end|.+At)$/

type DocumentData = Record<string, unknown>

/** The part of a document snapshot that the client SDK and the Admin SDK share. */
interface DocumentSnapshot {
  id: string
  data(): DocumentData | undefined
}

export function encodeField(field: string, value: unknown): unknown {
  return typeof value === 'number' && TIMESTAMP_FIELD.test(field) ? new Date(value) : value
}

export function encodeCursor(query: Query, cursor: Cursor): unknown[] {
  const sortFields = getSortFields(query)
  return cursor.map((value, index) => encodeField(sortFields[index] ?? 'id', value))
}

export function encodeRecord<R extends StoredRecord>(
  collection: Collection<R>,
  record: R,
): DocumentData {
  const data = Object.fromEntries(
    Object.entries(record).map(([field, value]) => [field, encodeField(field, value)]),
  )
  if (collection.getSearchFields === undefined) return data
  return { ...data, searchTerms: createSearchTerms(collection, record) }
}

export function decodeRecord<R extends StoredRecord>(
  collection: Collection<R>,
  snapshot: DocumentSnapshot,
): R {
  const fields = Object.entries(snapshot.data() ?? {}).map(([field, value]) => [
    field,
    isTimestamp(value) ? Math.floor(value.toMillis()) : value,
  ])
  return collection.schema.parse({ ...Object.fromEntries(fields), id: snapshot.id })
}

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value
}
