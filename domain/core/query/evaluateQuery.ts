import isEqual from 'fast-deep-equal'
import type { StoredRecord } from '../records/collection'
import { hasSearchTerm } from '../search/searchText'
import { getCursor, type Cursor, type Filter, type Query } from './query'

/** The records that match `query`, in Firestore's order. `query.limit` is not applied. */
export function evaluateQuery<R extends StoredRecord>(query: Query<R>, records: R[]): R[] {
  return records
    .filter((record) => matchesFilters(query, record))
    .map((record) => ({ record, cursor: getCursor(query, record) }))
    .filter(({ cursor }) => isWithinCursors(query, cursor))
    .sort((first, second) => compareCursors(query, first.cursor, second.cursor))
    .map(({ record }) => record)
}

export function isWithinCursors(query: Query, cursor: Cursor): boolean {
  const { startAfter, endAt } = query
  if (startAfter && compareCursors(query, cursor, startAfter) <= 0) return false
  return !endAt || compareCursors(query, cursor, endAt) <= 0
}

export function matchesFilters(
  { collection, filters }: Pick<Query, 'collection' | 'filters'>,
  record: StoredRecord,
): boolean {
  return filters.every((filter) =>
    filter.operator === 'search'
      ? hasSearchTerm(collection, record, String(filter.value))
      : matchesFilter(filter, Reflect.get(record, filter.field)),
  )
}

function matchesFilter({ operator, value }: Filter, fieldValue: unknown): boolean {
  if (operator === '==') return isEqual(fieldValue, value)
  if (operator === 'in') return Array.isArray(value) && value.includes(fieldValue)
  if (operator === 'array-contains') return Array.isArray(fieldValue) && fieldValue.includes(value)
  // A range filter matches only values of its own type, so never null.
  if (typeof fieldValue !== typeof value) return false
  const order = compareValues(fieldValue, value)
  if (order === 0) return operator === '<=' || operator === '>='
  return order < 0 ? operator === '<' || operator === '<=' : operator === '>' || operator === '>='
}

function compareCursors(query: Query, first: Cursor, second: Cursor): number {
  const index = first.findIndex((value, valueIndex) => value !== second[valueIndex])
  if (index === -1) return 0
  return compareValues(first[index], second[index]) * (query.direction === 'asc' ? 1 : -1)
}

function compareValues(first: unknown, second: unknown): number {
  if (first === second) return 0
  if (first === null || first === undefined) return -1
  if (second === null || second === undefined) return 1
  return first < second ? -1 : 1
}
