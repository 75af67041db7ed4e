import {
  collection,
  documentId,
  endAt,
  limit,
  orderBy,
  query as createQuery,
  startAfter,
  where,
  type Firestore,
  type Query as FirestoreQuery,
} from 'firebase/firestore'
import { encodeCursor, encodeFilter } from '@domain/core/document'
import { getSortFields, type Query } from '@domain/core/query/query'

/** Without limit and cursors, for an aggregation. */
export function buildUnlimitedQuery(firestore: Firestore, query: Query): FirestoreQuery {
  return createQuery(
    collection(firestore, query.collection.name),
    ...query.filters.map((filter) => where(...encodeFilter(query.collection, filter))),
    ...getSortFields(query).map((field) => orderBy(field, query.direction)),
  )
}

export function buildPageQuery(firestore: Firestore, query: Query): FirestoreQuery {
  return createQuery(
    buildUnlimitedQuery(firestore, query),
    orderBy(documentId(), query.direction),
    ...(query.startAfter ? [startAfter(...encodeCursor(query, query.startAfter))] : []),
    ...(query.endAt ? [endAt(...encodeCursor(query, query.endAt))] : []),
    limit(query.limit),
  )
}
