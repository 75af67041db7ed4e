/** What the PDF's main font covers: Latin, Greek, Cyrillic, punctuation and currency signs. */
const MAIN_FONT_RANGES =
  '\\n -~\\u00a0-\\u017f\\u018f\\u0192\\u01a0\\u01a1\\u01af\\u01b0\\u01f0\\u01fa-\\u01ff' +
  '\\u0218-\\u021b\\u0237\\u0259\\u02bc\\u02c6\\u02c7\\u02c9\\u02d8-\\u02dd\\u0300\\u0301\\u0303' +
  '\\u0309\\u0323\\u0384-\\u038a\\u038c\\u038e-\\u03a1\\u03a3-\\u03ce\\u0400-\\u0486\\u0488-\\u0513' +
  '\\u1e3e\\u1e3f\\u1e80-\\u1e85\\u1e9e\\u1ea0-\\u1ef9\\u2000-\\u200a\\u2010\\u2011\\u2013-\\u2015' +
  '\\u2017-\\u201e\\u2020-\\u2022\\u2025-\\u2027\\u2030\\u2032\\u2033\\u2039\\u203a\\u203c\\u2044' +
  '\\u2070\\u2074-\\u208e\\u20a3\\u20a4\\u20a6-\\u20ac\\u20b1\\u20b9\\u20ba\\u20bc\\u20bd\\u2105' +
  '\\u2113\\u2116\\u2122\\u212e\\u215b-\\u215e\\u2202\\u2206\\u220f\\u2211\\u2212\\u221a\\u221e' +
  '\\u222b\\u2248\\u2260\\u2264\\u2265\\u25a0\\u25ca\\u25cb\\u25cf\\ufb01-\\ufb04'

/** What its other fonts add: Chinese, Japanese, Korean, pinyin and some symbols. */
const FALLBACK_FONT_RANGES =
  '\\u01cd-\\u01dc\\u02bb\\u2012\\u203b\\u2103\\u2109\\u2121\\u2160-\\u216b\\u2170-\\u217b' +
  '\\u2190-\\u2199\\u2460-\\u25ab\\u25b2\\u25b3\\u25b6\\u25bc\\u25bd\\u25c6\\u25c7\\u25ce\\u2605' +
  '\\u2606\\u2660-\\u266f\\u2713\\u3000-\\u303f\\u3041-\\u3096\\u3099-\\u30ff\\u3105-\\u312f' +
  '\\u3131-\\u318e\\u31f0-\\u321e\\u3220-\\u332b\\u332d-\\u4db5\\u4e00-\\u9fef\\uac00-\\ud7a3' +
  '\\uf900-\\ufa6d\\ufe30-\\ufe52\\uff01-\\uff9f\\uffe0-\\uffe6\\u{20b9f}\\u{20bb7}'

const OUTSIDE_MAIN_FONT = new RegExp(`[^${MAIN_FONT_RANGES}]`, 'u')
const OUTSIDE_ALL_FONTS = new RegExp(`[^${MAIN_FONT_RANGES}${FALLBACK_FONT_RANGES}]`, 'gu')
/** Control characters, soft hyphens, joiners, direction marks and variation selectors. */
const INVISIBLE_CHARACTERS =
  /[\0-\t\v-\x1f\x7f-\x9f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff]|[\ufe00-\ufe0f]/g
const SPACES_WITHOUT_GLYPH = /[\t\u2028\u2029\u202f\u205f]/g
const MAX_NAMED_CHARACTER_COUNT = 10

/** `text` as it goes on a PDF. */
export function normalizePrintedText(text: string): string {
  return text.replace(SPACES_WITHOUT_GLYPH, ' ').replace(INVISIBLE_CHARACTERS, '').normalize('NFC')
}

export function isCoveredByMainFont(normalizedText: string): boolean {
  return !OUTSIDE_MAIN_FONT.test(normalizedText)
}

export function listUnprintableCharacters(text: string): string[] {
  return [...new Set(normalizePrintedText(text).match(OUTSIDE_ALL_FONTS))]
}

/** `text` as it goes on a PDF, with a replacement for each character that no font covers. */
export function replaceUnprintableText(
  text: string,
  getReplacement: (character: string) => string,
): string {
  return normalizePrintedText(text).replace(OUTSIDE_ALL_FONTS, (match) => getReplacement(match))
}

/** A message that names the characters of `text` that no font covers, or undefined. */
export function findPrintError(text: string): string | undefined {
  const characters = listUnprintableCharacters(text)
  if (characters.length === 0) return undefined
  const ellipsis = characters.length > MAX_NAMED_CHARACTER_COUNT ? ' …' : ''
  const names = characters.slice(0, MAX_NAMED_CHARACTER_COUNT).join(' ') + ellipsis
  return `The PDF cannot print “${names}”. Use another spelling.`
}
