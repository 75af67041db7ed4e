import { code as findCurrency } from 'currency-codes'
import { z } from 'zod'
import { memoize } from './memoize'

/** In minor units. Sums of thousands of such amounts stay below 2^53. */
export const MAX_AMOUNT = 999_999_999_999

export const amountSchema = z
  .int('Enter a whole number of minor units')
  .min(0, 'The amount cannot be negative')
  .max(MAX_AMOUNT, 'The amount is too large')

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((currency) => findCurrency(currency) !== undefined, 'Choose a currency such as USD')

/** The ISO 4217 number of decimals: 0 for JPY, 2 for USD, 3 for KWD. */
export const getCurrencyExponent = memoize(
  (currency: string): number => findCurrency(currency)?.digits ?? 2,
)

const getMoneyFormat = memoize((currency: string): Intl.NumberFormat => {
  const exponent = getCurrencyExponent(currency)
  return new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: exponent,
    maximumFractionDigits: exponent,
  })
})

export function formatMoney(amount: number, currency: string): string {
  return getMoneyFormat(currency).format(amount / 10 ** getCurrencyExponent(currency))
}

/** Formats minor units without symbol or grouping, for an input or a file: 123450 is `1234.50`. */
export function formatDecimalAmount(amount: number, currency: string): string {
  const exponent = getCurrencyExponent(currency)
  return (amount / 10 ** exponent).toFixed(exponent)
}
