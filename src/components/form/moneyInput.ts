import { z } from 'zod'
import { amountSchema, getCurrencyExponent } from '@domain/core/values/money'

const NOTATIONS = [
  /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/, // 1,234.50 and 1,23,456.50
  /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.234,50
]
const SURROUNDING_SYMBOLS = /^[\s$€£¥₹]+|[\s$€£¥₹]+$/g
/** Only before a group of three digits, so that `12 50` is refused and not read as 1250. */
const GROUPING_MARKS = /[\s'’](?=\d{3}(?!\d))/g
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g
const ARABIC_DECIMAL_MARK = '\u066b'
const MAX_INPUT_LENGTH = 40

/** Converts an amount as a person types it, in either decimal notation, to minor units. */
export function createMoneyInputSchema(currency: string): z.ZodType<number, string> {
  return z
    .string()
    .max(MAX_INPUT_LENGTH, 'The amount is too large')
    .transform((text, context) => {
      const result = parseAmount(text, currency)
      if ('amount' in result) return Math.min(result.amount, Number.MAX_SAFE_INTEGER)
      context.addIssue(result.error)
      return z.NEVER
    })
    .pipe(amountSchema)
}

/** Converts the full-width, Arabic and Persian digits of a phone's number pad to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(ARABIC_DECIMAL_MARK, '.')
}

function parseAmount(text: string, currency: string): { amount: number } | { error: string } {
  const exponent = getCurrencyExponent(currency)
  const numberText = normalizeDigits(text)
    .toUpperCase()
    .replace(currency, ' ')
    .replace(SURROUNDING_SYMBOLS, '')
    .replace(GROUPING_MARKS, '')
  if (/^[-−]/.test(numberText)) return { error: 'The amount cannot be negative' }
  if (!/\d/.test(numberText)) return { error: 'Enter an amount' }

  const candidates = NOTATIONS.flatMap((notation) => {
    const [, whole, fraction = ''] = notation.exec(numberText) ?? []
    return whole === undefined ? [] : [{ whole: whole.replace(/\D/g, ''), fraction }]
  })
  // One separator before three digits (1.234) is a decimal mark in one notation and a thousands
  // separator in the other. The exponent decides, except for currencies with two decimals.
  const isAmbiguous = new Set(candidates.map(({ whole }) => whole)).size > 1
  if (isAmbiguous && exponent === 2) {
    const digits = numberText.replace(/\D/g, '')
    return { error: `${numberText} can be read two ways. Type ${digits}, or use two decimals` }
  }
  const [candidate] = candidates
    .filter(({ fraction }) =>
      isAmbiguous ? fraction.length <= exponent : /^0*$/.test(fraction.slice(exponent)),
    )
    .sort((first, second) => second.fraction.length - first.fraction.length)
  if (candidate !== undefined) {
    const fraction = candidate.fraction.slice(0, exponent).padEnd(exponent, '0')
    return { amount: Number(candidate.whole + fraction) }
  }
  if (candidates.length === 0) return { error: 'Enter an amount such as 12.50' }
  return { error: `${currency} amounts have ${exponent === 0 ? 'no' : exponent} decimals` }
}
