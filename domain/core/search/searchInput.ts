import { getPhraseTerm, getWordTerm } from './indexTerms'
import { getSignificantDigits } from './phoneDigits'
import { decomposeText, selectSearchTerm, splitSearchWords } from './searchText'

/** At least three digits after any leading zeros. */
const PHONE_DIGITS_PATTERN = /^0*[1-9]\d{2,19}$/
/** Such as a tracking number, which carriers print in groups. */
const LONG_CODE_PATTERN = /^(?:[a-z]{0,4}\d){8,}[a-z]{0,4}$/
/** A word, perhaps with "no." after it, in front of a reference that holds a digit. */
const LABEL_PATTERN = /^\s*([a-z]+)(?:\s+(?:no|nr|number)\b\.?)?(?=[\s:#]+[^\s\d]*\d)/i

/** What the user typed, as the cache and the indexed query need it. */
export interface SearchInput {
  words: string[]
  /** Set if the text may be a phone number that `words` alone would not match. */
  phoneDigits?: string
  /** Finds a record by the whole text, however common each of its words is. */
  phraseTerm?: string
  /** Finds the records that hold one word of the text, for words in any order or field. */
  wordTerm?: string
  /** Set if `words` may be the groups of one long code. */
  codeTerm?: string
}

/** `country` is the one in which a phone number in national form is read. */
export function parseSearchInput(text: string, country: string | null): SearchInput {
  const words = splitSearchWords(text)
  if (words.length === 0) return { words }
  const phoneDigits = readPhoneDigits(text, words, country)
  // Many addresses share a domain, so the local part is the selective one.
  const [localPart = ''] = text.split('@')
  const wordTerm =
    phoneDigits ?? selectSearchTerm(splitSearchWords(localPart)) ?? selectSearchTerm(words)
  const code = getWordTerm(words.join(''))
  const isGroupedCode = words.length > 1 && code !== wordTerm && LONG_CODE_PATTERN.test(code)
  const codeTerm = isGroupedCode ? code : undefined
  return { words, phoneDigits, phraseTerm: getPhraseTerm(words), wordTerm, codeTerm }
}

/** Reduces a title such as "Order #1042" to its reference, if it starts with `noun`. */
export function removeRecordLabel(text: string, noun: string): string {
  const [label = '', firstWord] = LABEL_PATTERN.exec(text) ?? []
  return firstWord?.toLowerCase() === noun ? text.slice(label.length) : text
}

function readPhoneDigits(
  text: string,
  words: string[],
  country: string | null,
): string | undefined {
  if (/[#@]/.test(text) || !PHONE_DIGITS_PATTERN.test(words.join(''))) return undefined
  const digits = getSignificantDigits(decomposeText(text), country)
  return digits === '' || digits === words.join(' ') ? undefined : digits
}
