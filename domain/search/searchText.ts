import type { Collection, StoredRecord } from '../records/collection'

const MAX_TERM_LENGTH = 16
const MAX_INDEXED_WORD_COUNT = 40
const COMBINING_MARKS = /[\u0300-\u036f]/g
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~\u2010-\u2027]+/

/** Splits `text` into words in lower case, without accents or punctuation. */
export function splitSearchWords(text: string): string[] {
  const foldedText = text.normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase()
  return foldedText.split(WORD_SEPARATORS).filter((word) => word !== '')
}

const searchTextByRecord = new WeakMap<StoredRecord, string>()

/** The words of the record's search fields, joined by spaces. */
export function getSearchText<R extends StoredRecord>(
  collection: Collection<R>,
  record: R,
): string {
  let searchText = searchTextByRecord.get(record)
  if (searchText === undefined) {
    searchText = splitSearchWords(collection.getSearchFields?.(record).join(' ') ?? '').join(' ')
    searchTextByRecord.set(record, searchText)
  }
  return searchText
}

/** Every prefix of each word. It is stored as `searchTerms` for the indexed prefix query. */
export function createSearchTerms<R extends StoredRecord>(
  collection: Collection<R>,
  record: R,
): string[] {
  const words = getSearchText(collection, record).split(' ', MAX_INDEXED_WORD_COUNT)
  return [...new Set(words.flatMap(listPrefixes))]
}

/** The `searchTerms` value to query for `words`. The longest word is taken as most selective. */
export function selectSearchTerm(words: string[]): string | undefined {
  const [longestWord = ''] = [...words].sort((first, second) => second.length - first.length)
  return listPrefixes(longestWord).at(-1)
}

function listPrefixes(word: string): string[] {
  const characters = [...word].slice(0, MAX_TERM_LENGTH)
  return characters.map((_, index) => characters.slice(0, index + 1).join(''))
}
