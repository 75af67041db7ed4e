import { z } from 'zod'
import type { Collection, StoredRecord } from '../records/collection'
import { createSearchTerms } from './searchText'

/** What a document of a searchable collection stores beside its record. Decoding drops it. */
const searchIndexSchema = z.object({ searchTerms: z.array(z.string()) })

export const SEARCH_TERMS_FIELD = searchIndexSchema.keyof().enum.searchTerms

export function createSearchIndex<R extends StoredRecord>(
  collection: Collection<R>,
  record: R,
): z.infer<typeof searchIndexSchema> {
  return { searchTerms: createSearchTerms(collection, record) }
}
