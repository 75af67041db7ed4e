import { memoize } from '@domain/core/values/memoize'
import { getCurrencyExponent } from '@domain/core/values/money'

/** In major units, for a chart without revenue. */
const EMPTY_AXIS_MAXIMUM = 100
const ROUND_MANTISSAS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8]
const MAGNITUDES = [
  { factor: 1e9, suffix: 'B' },
  { factor: 1e6, suffix: 'M' },
  { factor: 1e3, suffix: 'K' },
]

/** The smallest amount from `maxRevenue` up that is round, and whose half is round too. */
export function getAxisMaximum(maxRevenue: number, currency: string): number {
  const majorUnit = 10 ** getCurrencyExponent(currency)
  if (maxRevenue <= 0) return EMPTY_AXIS_MAXIMUM * majorUnit
  const amount = Math.max(maxRevenue, 10 * majorUnit)
  const power = 10 ** Math.floor(Math.log10(amount))
  const candidates = ROUND_MANTISSAS.map((mantissa) => Math.round(mantissa * power))
  return candidates.find((candidate) => candidate >= amount) ?? 10 * power
}

const getAxisFormat = memoize(
  (currency: string): Intl.NumberFormat =>
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: 0,
      maximumFractionDigits: 1,
    }),
)

/** A short label such as `$1.2K`. Hermes has no compact notation. */
export function formatAxisAmount(amount: number, currency: string): string {
  const majorAmount = amount / 10 ** getCurrencyExponent(currency)
  const magnitude = MAGNITUDES.find(({ factor }) => majorAmount >= factor)
  const text = getAxisFormat(currency).format(majorAmount / (magnitude?.factor ?? 1))
  return text.replace(/\d(?=\D*$)/, `$&${magnitude?.suffix ?? ''}`)
}

const axisDayFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
})

/** Formats a `YYYY-MM-DD` day without its year. */
export function formatAxisDay(day: string): string {
  return axisDayFormat.format(Date.parse(day))
}
