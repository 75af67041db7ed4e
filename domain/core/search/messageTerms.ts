import { splitSearchWords } from './searchText'
import { isUnspacedRun, listNgrams, separateUnspacedRuns } from './unspacedText'

/** A longer word is a token of a link, or encoded data. */
const MAX_WORD_LENGTH = 40
/** Letters and digits are separate terms, so that `SN48213` and `SN-48213` are equal. */
const WORD_PARTS = /\p{N}+|\p{L}[\p{L}\p{M}]*/gu
/** Folding decomposes Hangul syllables into these letters. */
const HANGUL_LETTER_RUNS = /[\u1100-\u11ff]+/g

function listTerms(text: string, listRunTerms: (run: string) => string[]): string[] {
  const foldedText = splitSearchWords(text)
    .join(' ')
    .replace(HANGUL_LETTER_RUNS, (run) => run.normalize('NFC'))
  const terms = separateUnspacedRuns(foldedText)
    .split(' ')
    .flatMap((word) => {
      if (isUnspacedRun(word)) return listRunTerms(word)
      return word.length > MAX_WORD_LENGTH ? [] : (word.match(WORD_PARTS) ?? [])
    })
  return [...new Set(terms)]
}

/** The distinct terms under which the message index stores `text`, in order of appearance. */
export function listMessageTerms(text: string): string[] {
  return listTerms(text, (run) => [...listNgrams(run, 2), ...listNgrams(run, 1)])
}

/** The terms that a message index must all hold to match `searchText`. */
export function listQueryTerms(searchText: string): string[] {
  return listTerms(searchText, (run) => listNgrams(run, Math.min(2, [...run].length)))
}
