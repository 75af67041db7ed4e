import { getSortFields, isRangeFilter, type Query } from '@domain/core/query/query'
import { loadModules } from '../loadModules'

type IndexField =
  | { fieldPath: string; order: 'ASCENDING' | 'DESCENDING' }
  | { fieldPath: string; arrayConfig: 'CONTAINS' }

export interface CompositeIndex {
  collectionGroup: string
  queryScope: 'COLLECTION'
  fields: IndexField[]
}

/** The composite indexes that Firestore needs to list `query` and to aggregate it. */
export function listQueryIndexes(query: Query): CompositeIndex[] {
  const sortFields = getSortFields(query)
  const order = query.direction === 'asc' ? 'ASCENDING' : 'DESCENDING'
  const equalityFields = query.filters
    .filter((filter) => !isRangeFilter(filter) && !sortFields.includes(filter.field))
    .sort((first, second) => (first.field < second.field ? -1 : 1))
    .map(({ field: fieldPath, operator }): IndexField =>
      operator === 'array-contains' || operator === 'search'
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: 'ASCENDING' },
    )
  const listFields = [
    ...equalityFields,
    ...sortFields.map((fieldPath): IndexField => ({ fieldPath, order })),
  ]
  const fieldLists = [listFields]
  if (query.sumField !== undefined && !sortFields.includes(query.sumField)) {
    fieldLists.push([...listFields, { fieldPath: query.sumField, order }])
  }
  return fieldLists
    .filter((fields) => fields.length > 1)
    .map((fields) => ({ collectionGroup: query.collection.name, queryScope: 'COLLECTION', fields }))
}

/** Each variant of every query that is exported from a `queries.ts` file. */
export function listDeclaredQueries(): Query[] {
  type QueryModule = Record<string, { listVariants?: () => Query[] }>
  return loadModules<QueryModule>(['{domain,functions/src}/**/queries.ts'])
    .flatMap((queryModule) => Object.values(queryModule).flat())
    .flatMap((definition) => definition.listVariants?.() ?? [])
}

/** The indexes of every declared query, in a stable order. */
export function listRequiredIndexes(): CompositeIndex[] {
  const indexes = listDeclaredQueries().flatMap(listQueryIndexes)
  const indexesByKey = new Map(indexes.map((index) => [JSON.stringify(index), index]))
  return [...indexesByKey].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, index]) => index)
}
