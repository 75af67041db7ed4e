import type { Collection, StoredRecord } from '../records/collection'
import { getSearchText } from './searchText'

/** The records whose search text contains each of `words`, newest first. */
export function filterBySearch<R extends StoredRecord>(
  collection: Collection<R>,
  records: R[],
  words: string[],
): R[] {
  if (words.length === 0) return []
  return records
    .filter((record) => words.every((word) => getSearchText(collection, record).includes(word)))
    .sort((first, second) => second.createdAt - first.createdAt)
}
