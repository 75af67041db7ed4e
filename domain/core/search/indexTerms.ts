import { getSignificantDigits } from './phoneDigits'

const MAX_TERM_LENGTH = 40
const MAX_PHRASE_WORD_COUNT = 4
const PHONE_SUFFIX_LENGTHS = [4, 6, 7, 8]
/** One Latin letter or digit selects too many records, and no query ends within a space. */
const UNINDEXED_PREFIX = /^\w$| $/

/** Cuts by code point, because Firestore cannot store half of a surrogate pair. */
export function truncateTerm(text: string): string {
  return text.length <= MAX_TERM_LENGTH ? text : [...text].slice(0, MAX_TERM_LENGTH).join('')
}

/**
 * The term of consecutive words. A single word ends with a space, which tells the whole word `1042`
 * from the prefix of `10425`.
 */
export function getPhraseTerm(words: string[]): string {
  return truncateTerm(words.length === 1 ? `${words[0]} ` : words.join(' '))
}

/**
 * The terms of one field: the prefixes of the field and of each word, its phrases, and its first
 * and last word in both orders (`john smith` and `smith john` for John A. Smith).
 */
export function listFieldTerms(words: string[]): string[] {
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1)
  const outerPhrases = words.length > 1 ? [outerWords, [...outerWords].reverse()] : []
  return [
    ...[words.join(' '), ...words].flatMap(listPrefixes),
    ...[...listPhrases(words), ...outerPhrases].map(getPhraseTerm),
  ]
}

/** The terms of an E.164 number: the prefixes of its national number, and its last digits. */
export function listPhoneTerms(phone: string): string[] {
  const suffixes = PHONE_SUFFIX_LENGTHS.map((length) => phone.slice(-length))
  return [phone.slice(1), ...listPrefixes(getSignificantDigits(phone, null)), ...suffixes]
}

function listPhrases(words: string[]): string[][] {
  return words.flatMap((_, startIndex) => {
    const longestPhrase = words.slice(startIndex, startIndex + MAX_PHRASE_WORD_COUNT)
    return longestPhrase.map((_word, index) => longestPhrase.slice(0, index + 1))
  })
}

function listPrefixes(text: string): string[] {
  const prefixes: string[] = []
  for (const character of truncateTerm(text)) prefixes.push((prefixes.at(-1) ?? '') + character)
  return prefixes.filter((prefix) => !UNINDEXED_PREFIX.test(prefix))
}
