/** Thai, kana and Han, which are written without spaces, and Hangul, whose particles join a word. */
const UNSPACED_RANGES =
  '\u0e01-\u0e3a\u0e40-\u0e4e\u3005\u3041-\u30fa\u30fc-\u30ff\u3400-\u9fff\uac00-\ud7a3\u{20000}-\u{3ffff}'
const UNSPACED_RUNS = new RegExp(`[${UNSPACED_RANGES}]+`, 'gu')
const UNSPACED_START = new RegExp(`^[${UNSPACED_RANGES}]`, 'u')

/** Puts spaces around each run of unspaced script, so that `1042` in `注文1042の返品` is a word. */
export function separateUnspacedRuns(text: string): string {
  return text.replace(UNSPACED_RUNS, ' $& ')
}

export function isUnspacedRun(word: string): boolean {
  return UNSPACED_START.test(word)
}

/** Every substring of `run` that has `length` code points. */
export function listNgrams(run: string, length: number): string[] {
  const characters = [...run]
  return characters
    .slice(length - 1)
    .map((_, index) => characters.slice(index, index + length).join(''))
}
