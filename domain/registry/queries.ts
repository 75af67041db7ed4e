import { defineSearchQuery } from '@domain/core/query/defineSearchQuery'
import { CLIENT_COLLECTIONS } from './collections'

/** Exported so that each searchable collection gets its index. */
export const searchQueries = CLIENT_COLLECTIONS.filter(
  (collection) => collection.getSearchFields !== undefined,
).map((collection) => defineSearchQuery(collection))
