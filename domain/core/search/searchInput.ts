import { getPhraseTerm } from './indexTerms'
import { getSignificantDigits } from './phoneDigits'
import { decomposeText, selectSearchTerm, splitSearchWords } from './searchText'

/** At least three digits after any leading zeros. */
const PHONE_DIGITS_PATTERN = /^0*[1-9]\d{2,19}$/

/** What the user typed, as the cache and the indexed query need it. */
export interface SearchInput {
  words: string[]
  /** Set if the text may be a phone number that `words` alone would not match. */
  phoneDigits?: string
  /** Finds a record by the whole text, however common each of its words is. */
  phraseTerm?: string
  /** Finds the records that hold one word of the text, for words in any order or field. */
  wordTerm?: string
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
  return { words, phoneDigits, phraseTerm: getPhraseTerm(words), wordTerm }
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
