import Fuse from 'fuse.js'
import type { Collection, StoredRecord } from '@domain/core/records/collection'
import { getSearchText } from '@domain/core/search/searchText'

/** fuse.js is slow without a JIT, so these two bound its work. */
const MAX_CANDIDATE_COUNT = 500
const MAX_WORD_COUNT = 6
const MAX_RESULT_COUNT = 10

export function createFuzzyIndex<R extends StoredRecord>(
  collection: Collection<R>,
  records: R[],
): Fuse<R> {
  return new Fuse(records, {
    keys: [{ name: 'searchText', getFn: (record) => getSearchText(collection, record) }],
    // Two errors in five letters, which is what swapping two of them counts as.
    threshold: 0.4,
    ignoreLocation: true,
    ignoreFieldNorm: true,
    useTokenSearch: true,
    tokenMatch: 'all',
  })
}

/** The best matches of `words` despite typos, among the last `MAX_CANDIDATE_COUNT` of `records`. */
export function findSimilarRecords<R extends StoredRecord>(
  collection: Collection<R>,
  records: R[],
  words: string[],
): R[] {
  // A number that differs in one digit is another number.
  const hasSpelledWord = words.some((word) => /\D{3}/.test(word))
  if (!hasSpelledWord || words.length > MAX_WORD_COUNT) return []
  const fuse = createFuzzyIndex(collection, records.slice(-MAX_CANDIDATE_COUNT))
  return fuse.search(words.join(' '), { limit: MAX_RESULT_COUNT }).map(({ item }) => item)
}
