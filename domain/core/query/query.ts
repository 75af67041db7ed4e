import type { Collection, StoredRecord } from '../records/collection'

export const PAGE_SIZE = 30

export type RangeOperator = '<' | '<=' | '>' | '>='
export type Operator = '==' | 'in' | 'array-contains' | RangeOperator
export type Direction = 'asc' | 'desc'

export interface Filter {
  field: string
  /** `search` matches a term of the collection's search index, which no record holds. */
  operator: Operator | 'search'
  value: unknown
}

/** A record's values of the query's sort fields, followed by its id. */
export type Cursor = unknown[]

/** A list written as data. The Firestore query and the local selection both derive from it. */
export interface Query<R extends StoredRecord = StoredRecord> {
  collection: Collection<R>
  /** Null for a query that is not limited to one business. */
  businessId: string | null
  filters: Filter[]
  orderBy: string
  direction: Direction
  limit: number
  /** The field that an aggregation of this query adds up. */
  sumField?: string
  /** The field whose bounds follow the current time. */
  clockField?: string
  startAfter?: Cursor
  endAt?: Cursor
}

export interface Aggregate {
  count: number
  sum: number
}

export function isRangeFilter(filter: Filter): boolean {
  return ['<', '<=', '>', '>='].includes(filter.operator)
}

/** Firestore sorts by `orderBy`, then by every other field with a range filter, then by id. */
export function getSortFields(query: Query): string[] {
  const rangeFields = query.filters.filter(isRangeFilter).map((filter) => filter.field)
  return [...new Set([query.orderBy, ...rangeFields.sort()])]
}

export function getCursor(query: Query, record: { id: string }): Cursor {
  return [...getSortFields(query).map((field): unknown => Reflect.get(record, field)), record.id]
}

/** Equal for two queries that select the same records. */
export function getQueryKey(query: Query): string {
  const { collection, filters, orderBy, direction, limit, startAfter, endAt } = query
  const conditions = filters.map(({ field, operator, value }) => [field, operator, value])
  return JSON.stringify([collection.name, conditions, orderBy, direction, limit, startAfter, endAt])
}

/** Equal for two queries that yield the same figure, even after the clock has moved their bounds. */
export function getAggregateKey({ filters, sumField, clockField }: Query): string {
  const conditions = filters.map(({ field, operator, value }) =>
    field === clockField ? [field, operator] : [field, operator, value],
  )
  return JSON.stringify([conditions, sumField])
}
