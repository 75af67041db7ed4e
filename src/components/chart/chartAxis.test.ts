import { formatAxisAmount, getAxisMaximum } from './chartAxis'

it.each([
  [0, 'USD', '$100'],
  [1, 'USD', '$10'],
  [47_310, 'USD', '$500'],
  [100_000, 'USD', '$1K'],
  [100_001, 'USD', '$1.2K'],
  [950_000, 'USD', '$10K'],
  [123_456_789, 'USD', '$1.6M'],
  [25_000, 'JPY', '¥30K'],
])('ends the axis for %d minor units of %s at %s', (maxRevenue, currency, expectedLabel) => {
  expect(formatAxisAmount(getAxisMaximum(maxRevenue, currency), currency)).toBe(expectedLabel)
})
