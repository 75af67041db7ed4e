import {
  getCursor,
  getSortFields,
  type Cursor,
  type Filter,
  type Operator,
  type Query,
} from './query/query'
import type { Collection, StoredRecord } from './records/collection'
import { createSearchIndex } from './search/searchIndex'
import { replaceLoneSurrogates } from './values/loneSurrogates'

type DocumentData = Record<string, unknown>

/** The part of a document snapshot that the client SDK and the Admin SDK share. */
interface DocumentSnapshot {
  id: string
  data(): DocumentData | undefined
}

export function encodeField(collection: Collection, field: string, value: unknown): unknown {
  const isTime = typeof value === 'number' && collection.timestampFields.has(field)
  return isTime ? new Date(value) : value
}

/** The arguments of Firestore's `where`. */
export function encodeFilter(
  collection: Collection,
  { field, operator, value }: Filter,
): [field: string, operator: Operator, value: unknown] {
  const firestoreOperator = operator === 'search' ? 'array-contains' : operator
  return [field, firestoreOperator, encodeField(collection, field, value)]
}

export function encodeCursor(query: Query, cursor: Cursor): unknown[] {
  const sortFields = getSortFields(query)
  return cursor.map((value, index) =>
    encodeField(query.collection, sortFields[index] ?? 'id', value),
  )
}

export function encodeRecord<R extends StoredRecord>(
  collection: Collection<R>,
  record: R,
): DocumentData {
  // Text also comes from outside servers, whose responses are not parsed as requests are.
  const storableRecord = replaceLoneSurrogates(record)
  const data = Object.fromEntries(
    Object.entries(storableRecord).map(([field, value]) => [
      field,
      encodeField(collection, field, value),
    ]),
  )
  if (collection.getSearchFields === undefined) return data
  return { ...data, ...createSearchIndex(collection, storableRecord) }
}

export function decodeRecord<R extends StoredRecord>(
  collection: Collection<R>,
  snapshot: DocumentSnapshot,
): R {
  return collection.schema.parse(decodeFields(snapshot))
}

/** Also works for a document that does not match its schema. */
export function decodeCursor(query: Query, snapshot: DocumentSnapshot): Cursor {
  return getCursor(query, decodeFields(snapshot))
}

function decodeFields(snapshot: DocumentSnapshot): DocumentData & { id: string } {
  const fields = Object.entries(snapshot.data() ?? {}).map(([field, value]) => [
    field,
    isTimestamp(value) ? Math.floor(value.toMillis()) : value,
  ])
  return { ...Object.fromEntries(fields), id: snapshot.id }
}

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value
}
