import { listMessageTerms } from '@domain/core/search/messageTerms'
import { createPreview } from '@domain/core/values/text'

const SENTENCE_BOUNDARIES = /\n|(?<=[.!?]) |(?<=[。！？])/
const LEADING_WORD_COUNT = 4

/** The sentence of `text` that holds the most of `terms`, from shortly before the first one. */
export function createExcerpt(text: string, terms: string[]): string | null {
  function countTerms(passage: string): number {
    return listMessageTerms(passage).filter((term) => terms.includes(term)).length
  }

  let best = { sentence: '', termCount: 0 }
  for (const sentence of text.split(SENTENCE_BOUNDARIES)) {
    const termCount = countTerms(sentence)
    if (termCount > best.termCount) best = { sentence, termCount }
    if (termCount === terms.length) break
  }
  if (best.termCount === 0) return null
  const words = best.sentence.split(' ')
  const startIndex = words.findIndex((word) => countTerms(word) > 0) - LEADING_WORD_COUNT
  return createPreview(startIndex > 0 ? `…${words.slice(startIndex).join(' ')}` : best.sentence)
}
