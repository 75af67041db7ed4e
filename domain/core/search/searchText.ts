import type { Collection, StoredRecord } from '../records/collection'
import { getWordTerm, listFieldTerms, listPhoneTerms } from './indexTerms'
import { separateUnspacedRuns } from './unspacedText'

const MAX_INDEXED_WORD_COUNT = 60
const E164_PATTERN = /^\+\d{5,17}$/
/** Combining marks, apostrophes, and the invisible formatting characters of pasted text. */
const IGNORED_CHARACTERS = /[\u0300-\u036f'\u2019\u00ad\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g
/** Bounded, because normalisation sorts a run of combining marks in quadratic time. */
const NORMALIZED_RUNS = /[^ -~]{1,128}/gu
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~¡«»¿\u2010-\u2027\u3001-\u3003\u3008-\u301f\u30fb]+/

/** Lower-case letters that NFKD does not decompose. */
const LETTER_FOLDINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ŧ: 't',
  ŋ: 'n',
  ı: 'i',
  ς: 'σ',
}
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDINGS).join('')}]`, 'g')

export function decomposeText(text: string): string {
  return text.replace(NORMALIZED_RUNS, (run) => run.normalize('NFKD'))
}

/** Splits `text` into words in lower case, without accents or punctuation. */
export function splitSearchWords(text: string): string[] {
  return separateUnspacedRuns(decomposeText(text).replace(IGNORED_CHARACTERS, ''))
    .toLowerCase()
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDINGS[letter] ?? letter)
    .split(WORD_SEPARATORS)
    .filter((word) => word !== '')
}

const searchTextByRecord = new WeakMap<StoredRecord, string>()

/** The words of the record's search fields and preview, joined by spaces. */
export function getSearchText<R extends StoredRecord>(
  collection: Collection<R>,
  record: R,
): string {
  let searchText = searchTextByRecord.get(record)
  if (searchText === undefined) {
    const fields = collection.getSearchFields?.(record) ?? []
    const preview = collection.getPreview?.(record)
    searchText = splitSearchWords([...fields, preview].join(' ')).join(' ')
    searchTextByRecord.set(record, searchText)
  }
  return searchText
}

/** The values that a document stores as `searchTerms`, by which the indexed query finds it. */
export function createSearchTerms<R extends StoredRecord>(
  collection: Collection<R>,
  record: R,
): string[] {
  const terms: string[] = []
  let remainingWordCount = MAX_INDEXED_WORD_COUNT
  for (const field of collection.getSearchFields?.(record) ?? []) {
    if (!field || remainingWordCount === 0) continue
    const words = splitSearchWords(field).slice(0, remainingWordCount)
    remainingWordCount -= words.length
    terms.push(...(E164_PATTERN.test(field) ? listPhoneTerms(field) : listFieldTerms(words)))
  }
  return [...new Set(terms)]
}

const searchTermsByRecord = new WeakMap<StoredRecord, Set<string>>()

/** Whether the indexed query for `term` returns `record`. */
export function hasSearchTerm(collection: Collection, record: StoredRecord, term: string): boolean {
  if (term === '') return false
  const searchText = getSearchText(collection, record)
  // This excludes most records without creating their terms.
  if (!term.split(' ').every((word) => searchText.includes(word))) return false
  const terms = searchTermsByRecord.get(record) ?? new Set(createSearchTerms(collection, record))
  searchTermsByRecord.set(record, terms)
  return terms.has(term)
}

/** The term of the most selective of `words`: one that holds a number, or else the longest. */
export function selectSearchTerm(words: string[]): string | undefined {
  const numberedWords = words.filter((word) => /\d{3}/.test(word))
  const candidates = numberedWords.length > 0 ? numberedWords : [...words]
  const [longestWord] = candidates.sort((first, second) => second.length - first.length)
  return longestWord && getWordTerm(longestWord)
}
