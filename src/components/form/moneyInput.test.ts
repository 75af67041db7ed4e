import fc from 'fast-check'
import { formatDecimalAmount, getCurrencyExponent, MAX_AMOUNT } from '@domain/core/values/money'
import { createMoneyInputSchema } from './moneyInput'

const PROPERTY_OPTIONS = { seed: 4, numRuns: 2000 }
const amountArbitrary = fc.oneof(fc.nat(10_000_000), fc.integer({ min: 0, max: MAX_AMOUNT }))
const currencyArbitrary = fc.constantFrom('USD', 'JPY', 'KWD')

it.each([
  ['12.50', 'USD', 1250],
  ['12,50', 'USD', 1250],
  ['12,5', 'USD', 1250],
  ['12', 'USD', 1200],
  ['12.', 'USD', 1200],
  [',5', 'USD', 50],
  ['0', 'USD', 0],
  ['19.99', 'USD', 1999],
  ['1,234.50', 'USD', 123_450],
  ['1.234,50', 'USD', 123_450],
  ['1.234.567', 'EUR', 123_456_700],
  ['1 234,50 €', 'EUR', 123_450],
  ['CHF 1’234.50', 'CHF', 123_450],
  ['₹1,23,456.50', 'INR', 12_345_650],
  ['9999999999.99', 'USD', 999_999_999_999],
  ['1,500', 'JPY', 1500],
  ['1.500', 'JPY', 1500],
  ['１５００', 'JPY', 1500],
  ['1.500', 'KWD', 1500],
  ['1,234.567', 'KWD', 1_234_567],
  ['١٢٫٥', 'KWD', 12_500],
])('reads %s in %s as %d minor units', (text, currency, expectedAmount) => {
  expect(createMoneyInputSchema(currency).parse(text)).toBe(expectedAmount)
})

it.each([
  ['', 'USD', 'Enter an amount'],
  ['free', 'USD', 'Enter an amount'],
  ['-5', 'USD', 'The amount cannot be negative'],
  ['$-5', 'USD', 'The amount cannot be negative'],
  ['1e3', 'USD', 'Enter an amount such as 12.50'],
  ['12 50', 'USD', 'Enter an amount such as 12.50'],
  ['12€50', 'EUR', 'Enter an amount such as 12.50'],
  ['1,2,3', 'USD', 'Enter an amount such as 12.50'],
  ['1.234', 'USD', '1.234 can be read two ways. Type 1234, or use two decimals'],
  ['0.125', 'USD', 'USD amounts have 2 decimals'],
  ['12.5', 'JPY', 'JPY amounts have no decimals'],
  ['1.2345', 'KWD', 'KWD amounts have 3 decimals'],
  ['10000000000', 'USD', 'The amount is too large'],
  ['9'.repeat(30), 'USD', 'The amount is too large'],
])('refuses %p in %s with "%s"', (text, currency, expectedMessage) => {
  const { error } = createMoneyInputSchema(currency).safeParse(text)
  expect(error.issues[0].message).toBe(expectedMessage)
})

it('reads back every amount that it puts into an input', () => {
  fc.assert(
    fc.property(amountArbitrary, currencyArbitrary, (amount, currency) => {
      const text = formatDecimalAmount(amount, currency)
      expect(createMoneyInputSchema(currency).parse(text)).toBe(amount)
    }),
    PROPERTY_OPTIONS,
  )
})

it('reads every amount in the notation of each locale', () => {
  const localeArbitrary = fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR')
  fc.assert(
    fc.property(amountArbitrary, currencyArbitrary, localeArbitrary, (amount, currency, locale) => {
      const exponent = getCurrencyExponent(currency)
      const text = (amount / 10 ** exponent).toLocaleString(locale, {
        minimumFractionDigits: exponent,
      })
      expect(createMoneyInputSchema(currency).parse(text)).toBe(amount)
    }),
    PROPERTY_OPTIONS,
  )
})
