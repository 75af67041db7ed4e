import { getSignificantDigits } from './phoneDigits'
import { isUnspacedRun, listNgrams } from './unspacedText'

const MAX_TERM_LENGTH = 40
const MAX_PHRASE_WORD_COUNT = 4
const MAX_NGRAM_LENGTH = 3
const MAX_FIELD_NGRAM_COUNT = 300
const PHONE_SUFFIX_LENGTHS = [4, 6, 7, 8]
/** One Latin letter or digit selects too many records, and no query ends within a space. */
const UNINDEXED_PREFIX = /^\w$| $/

/** Cuts by code point, because Firestore cannot store half of a surrogate pair. */
function truncateTerm(text: string): string {
  return text.length <= MAX_TERM_LENGTH ? text : [...text].slice(0, MAX_TERM_LENGTH).join('')
}

/** The term that finds `word` at the start of a word, or anywhere in unspaced script. */
export function getWordTerm(word: string): string {
  return isUnspacedRun(word) ? [...word].slice(0, MAX_NGRAM_LENGTH).join('') : truncateTerm(word)
}

/** The term of `word` followed by the first `length` characters of `nextWord`. */
export function getPartialPhraseTerm(word: string, nextWord: string, length: number): string {
  return truncateTerm(`${word} ${[...nextWord].slice(0, length).join('')}`)
}

/**
 * The term of consecutive words. A single word ends with a space, which tells the whole word `1042`
 * from the prefix of `10425`.
 */
export function getPhraseTerm(words: string[]): string {
  return truncateTerm(words.length === 1 ? `${words[0]} ` : words.join(' '))
}

/**
 * The terms of one field: the prefixes of the field and of each word, its phrases, the n-grams of
 * unspaced script, and its first and last word in both orders (`john smith`, `john s`, `smith john`
 * and `smith j` for John A. Smith).
 */
export function listFieldTerms(words: string[]): string[] {
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1)
  const outerPhrases = words.length > 1 ? [outerWords, [...outerWords].reverse()] : []
  return [
    ...[words.join(' '), ...words].flatMap(listPrefixes),
    ...[...listPhrases(words), ...outerPhrases].map(getPhraseTerm),
    ...outerPhrases.map(([word = '', nextWord = '']) => getPartialPhraseTerm(word, nextWord, 1)),
    ...words.filter(isUnspacedRun).flatMap(listRunTerms).slice(0, MAX_FIELD_NGRAM_COUNT),
  ]
}

function listRunTerms(run: string): string[] {
  return Array.from({ length: MAX_NGRAM_LENGTH }, (_, index) => listNgrams(run, index + 1)).flat()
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
