import { amountSchema, currencySchema, formatDecimalAmount, formatMoney } from './money'

it.each([
  ['USD', 123_456_789, '$1,234,567.89'],
  ['USD', 999_999_999_999, '$9,999,999,999.99'],
  ['EUR', -5, '-€0.05'],
  ['JPY', 1500, '¥1,500'],
  ['KWD', 1500, 'KWD\u00a01.500'],
])('formats %s %d minor units as %s', (currency, amount, expectedText) => {
  expect(formatMoney(amount, currency)).toBe(expectedText)
})

it.each([
  ['USD', '1234.50'],
  ['JPY', '123450'],
  ['KWD', '123.450'],
])('formats 123450 minor units of %s for an input as %s', (currency, expectedText) => {
  expect(formatDecimalAmount(123_450, currency)).toBe(expectedText)
})

it.each([-1, 0.5, 1_000_000_000_000, NaN, '100'])('refuses the amount %p', (amount) => {
  expect(amountSchema.safeParse(amount).success).toBe(false)
})

it('reads a currency code in any letter case', () => {
  expect(currencySchema.parse(' eur ')).toBe('EUR')
})

it('refuses a currency code outside ISO 4217', () => {
  expect(currencySchema.safeParse('ABC').success).toBe(false)
})
