import { CLIENT_COLLECTIONS } from '../collections'
import { defineQuery, type QueryDefinition } from '../query/defineQuery'
import type { Collection, StoredRecord } from '../records/collection'

type SearchQuery<R extends StoredRecord> = QueryDefinition<
  R,
  { businessId: string; searchTerms: string }
>

/** The indexed prefix query of a collection that has `getSearchFields`. */
export function defineSearchQuery<R extends StoredRecord>(collection: Collection<R>): SearchQuery<R>
export function defineSearchQuery(collection: Collection): SearchQuery<StoredRecord> {
  return defineQuery(collection, {
    where: { searchTerms: 'array-contains' },
    orderBy: ['createdAt', 'desc'],
  })
}

/** Exported so that each searchable collection gets its index. */
export const searchQueries = CLIENT_COLLECTIONS.filter(
  (collection) => collection.getSearchFields !== undefined,
).map((collection) => defineSearchQuery(collection))
