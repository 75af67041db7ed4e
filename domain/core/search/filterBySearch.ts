import type { Collection, StoredRecord } from '../records/collection'
import { getSearchText } from './searchText'

/**
 * The records whose search text contains each of `words`, or `phoneDigits`. Those that start with
 * `words`, as a ticket does with its number, come first, then those that hold them as a phrase of
 * whole words, then those with it at the start of a word, each newest first.
 */
export function filterBySearch<R extends StoredRecord>(
  collection: Collection<R>,
  records: R[],
  words: string[],
  phoneDigits?: string,
): R[] {
  if (words.length === 0) return []
  const prefixPattern = ` ${words.join(' ')}`
  const phrasePattern = `${prefixPattern} `
  const leadingMatches: R[] = []
  const phraseMatches: R[] = []
  const prefixMatches: R[] = []
  const otherMatches: R[] = []
  for (const record of records) {
    const text = getSearchText(collection, record)
    const hasPhone = phoneDigits !== undefined && text.includes(phoneDigits)
    if (!hasPhone && !words.every((word) => text.includes(word))) continue
    const paddedText = ` ${text} `
    if (!paddedText.includes(prefixPattern)) otherMatches.push(record)
    else if (paddedText.startsWith(phrasePattern)) leadingMatches.push(record)
    else if (paddedText.includes(phrasePattern)) phraseMatches.push(record)
    else prefixMatches.push(record)
  }
  return [leadingMatches, phraseMatches, prefixMatches, otherMatches].flatMap((matches) =>
    matches.sort((first, second) => second.createdAt - first.createdAt),
  )
}
