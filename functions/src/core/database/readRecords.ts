import {
  AggregateField,
  FieldPath,
  type Firestore,
  type Query as FirestoreQuery,
} from 'firebase-admin/firestore'
import { decodeRecord, encodeCursor, encodeFilter } from '@domain/core/document'
import { getCursor, getSortFields, type Aggregate, type Query } from '@domain/core/query/query'
import type { Collection, StoredRecord } from '@domain/core/records/collection'

function buildUnlimitedQuery(firestore: Firestore, query: Query): FirestoreQuery {
  let result: FirestoreQuery = firestore.collection(query.collection.name)
  for (const filter of query.filters) {
    result = result.where(...encodeFilter(query.collection, filter))
  }
  for (const field of getSortFields(query)) {
    result = result.orderBy(field, query.direction)
  }
  return result
}

export function buildFirestoreQuery(firestore: Firestore, query: Query): FirestoreQuery {
  const result = buildUnlimitedQuery(firestore, query)
    .orderBy(FieldPath.documentId(), query.direction)
    .limit(query.limit)
  return query.startAfter ? result.startAfter(...encodeCursor(query, query.startAfter)) : result
}

/** Reads a record outside a transaction. Another business's record counts as missing. */
export async function readRecord<R extends StoredRecord & { businessId: string }>(
  firestore: Firestore,
  businessId: string,
  collection: Collection<R>,
  id: string,
): Promise<R | undefined> {
  const snapshot = await firestore.collection(collection.name).doc(id).get()
  return snapshot.get('businessId') === businessId ? decodeRecord(collection, snapshot) : undefined
}

export async function readPage<R extends StoredRecord>(
  firestore: Firestore,
  query: Query<R>,
): Promise<R[]> {
  const { docs } = await buildFirestoreQuery(firestore, query).get()
  return docs.map((snapshot) => decodeRecord(query.collection, snapshot))
}

/** Yields every match of `query` in pages of `query.limit` records. */
export async function* readPages<R extends StoredRecord>(
  firestore: Firestore,
  query: Query<R>,
): AsyncGenerator<R[]> {
  let pageQuery = query
  for (;;) {
    const records = await readPage(firestore, pageQuery)
    const lastRecord = records.at(-1)
    if (!lastRecord) return
    yield records
    if (records.length < query.limit) return
    pageQuery = { ...query, startAfter: getCursor(query, lastRecord) }
  }
}

export async function readAggregate(firestore: Firestore, query: Query): Promise<Aggregate> {
  const snapshot = await buildUnlimitedQuery(firestore, query)
    .aggregate({
      count: AggregateField.count(),
      ...(query.sumField && { sum: AggregateField.sum(query.sumField) }),
    })
    .get()
  const { count, sum } = snapshot.data()
  return { count, sum: Number(sum ?? 0) }
}
