import { getPartialPhraseTerm, getPhraseTerm } from './indexTerms'

const MAX_NAME_WORD_COUNT = 4
const MIN_PREFIX_LENGTH = 3
const SINGLE_WORD_PREFIX_LENGTHS = [MIN_PREFIX_LENGTH, 4, 5, 7]

/** The terms that find a misspelt name, provided that its start or its other word is right. */
export function listSimilarNameTerms(words: string[]): string[] {
  const [firstWord, ...otherWords] = words
  const isName = words.length <= MAX_NAME_WORD_COUNT && !words.some((word) => /\d/.test(word))
  if (firstWord === undefined || !isName) return []
  const lastWord = otherWords.at(-1)
  if (lastWord === undefined) {
    const prefixes = SINGLE_WORD_PREFIX_LENGTHS.map((length) => getPrefix(firstWord, length))
    return prefixes.filter((prefix) => prefix !== firstWord)
  }
  const terms = [
    getPartialPhraseTerm(firstWord, lastWord, MIN_PREFIX_LENGTH),
    getPartialPhraseTerm(firstWord, lastWord, 1),
    getPartialPhraseTerm(lastWord, firstWord, 1),
    ...[firstWord, lastWord].flatMap((word) => [
      getPhraseTerm([word]),
      getPrefix(word, MIN_PREFIX_LENGTH),
    ]),
  ]
  return [...new Set(terms)]
}

function getPrefix(word: string, length: number): string {
  return [...word].slice(0, length).join('')
}
