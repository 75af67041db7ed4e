import { convertToMinorUnits } from './platformFields'

it.each([
  ['19.99', 'USD', 1999],
  ['1.005', 'USD', 101],
  ['1.004', 'USD', 100],
  ['-10.00', 'USD', -1000],
  ['-0.00', 'USD', 0],
  ['9', 'USD', 900],
  ['1500.00', 'JPY', 1500],
  ['88950', 'CLP', 88950],
  ['1.25', 'KWD', 1250],
])('converts %s %s to %d minor units', (decimal, currency, expectedAmount) => {
  expect(convertToMinorUnits(decimal, currency)).toBe(expectedAmount)
})
