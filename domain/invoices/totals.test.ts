import fc from 'fast-check'
import { MAX_AMOUNT } from '@domain/core/values/money'
import { taxPercentSchema } from './fields'
import { calculateInvoiceTotals, calculateTaxGroups } from './totals'

function createLine(unitPrice, qty = 1) {
  return { name: 'Item', qty, unitPrice }
}

it('adds 20 % to 2 × 10.00 and 1 × 5.00', () => {
  expect(calculateInvoiceTotals([createLine(1000, 2), createLine(500)], 20)).toEqual({
    subtotal: 2500,
    tax: 500,
    total: 3000,
  })
})

it.each([
  [1500, 4.1, 62, 1562],
  [14_000, 9.975, 1397, 15_397],
  [13_866, 19, 2635, 16_501],
  [1, 49.9999, 0, 1],
  [1, 50, 1, 2],
  [999, 0, 0, 999],
  [999, 100, 999, 1998],
])('taxes %d at %d percent with %d, for a total of %d', (subtotal, taxPercent, tax, total) => {
  expect(calculateInvoiceTotals([createLine(subtotal)], taxPercent)).toEqual({
    subtotal,
    tax,
    total,
  })
})

it('rounds the tax once, and not for each line', () => {
  expect(calculateInvoiceTotals([createLine(5), createLine(5)], 10).tax).toBe(1)
})

it('rounds the tax once for each rate', () => {
  const lines = [
    createLine(5),
    { ...createLine(5), taxPercent: 10 },
    { ...createLine(50), taxPercent: 7 },
    { ...createLine(50), taxPercent: 7 },
    { ...createLine(99), taxPercent: 0 },
  ]

  expect(calculateTaxGroups(lines, 10)).toEqual([
    { taxPercent: 0, subtotal: 99, tax: 0 },
    { taxPercent: 7, subtotal: 100, tax: 7 },
    { taxPercent: 10, subtotal: 10, tax: 1 },
  ])
})

it('rounds the tax half up for every subtotal and every rate with four decimals', () => {
  const subtotalArbitrary = fc.oneof(fc.nat(100_000), fc.integer({ min: 0, max: MAX_AMOUNT }))
  fc.assert(
    fc.property(subtotalArbitrary, fc.nat(1_000_000), (subtotal, rateMillionths) => {
      const taxPercent = taxPercentSchema.parse(Number(`${rateMillionths}e-4`))
      const { tax } = calculateInvoiceTotals([createLine(subtotal)], taxPercent)
      const errorMillionths = BigInt(tax) * 1_000_000n - BigInt(subtotal) * BigInt(rateMillionths)
      return errorMillionths > -500_000n && errorMillionths <= 500_000n
    }),
    { seed: 4, numRuns: 20_000 },
  )
})
