import { InternalError } from '../errors/InternalError'
import type { Collection, StoredRecord } from '../records/collection'
import { SEARCH_TERMS_FIELD } from '../search/searchIndex'
import { defineQuery, type QueryDefinition } from './defineQuery'
import type { Filter, Query } from './query'

interface SearchParameters {
  businessId: string
  term: string
  limit?: number
}

/** The query for one term of the search index of `collection`, newest record first. */
export function defineSearchQuery<R extends StoredRecord>(
  collection: Collection<R>,
): QueryDefinition<R, SearchParameters> {
  if (!collection.getSearchFields) {
    throw new InternalError(`Collection ${collection.name} has no getSearchFields`)
  }
  const createListQuery = defineQuery<StoredRecord>(collection, { orderBy: ['createdAt', 'desc'] })
  const scopeFilters = Object.entries(collection.searchScope ?? {}).map(
    ([field, value]): Filter => ({ field, operator: 'in', value }),
  )

  function createQuery({ term, ...parameters }: SearchParameters): Query<R> {
    const query = createListQuery(parameters)
    const termFilter: Filter = { field: SEARCH_TERMS_FIELD, operator: 'search', value: term }
    return { ...query, collection, filters: [...query.filters, ...scopeFilters, termFilter] }
  }

  return Object.assign(createQuery, {
    listVariants: () => [createQuery({ businessId: '', term: '' })],
  })
}
