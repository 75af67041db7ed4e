import fc from 'fast-check'
import Papa from 'papaparse'
import { formatCsvRows, unescapeCell } from './formatCsv'

it.each([
  ['=1+2', `"'=1+2"`],
  ['=1+2\nsecond line', `"'=1+2\nsecond line"`],
  ['+12025550143', `"'+12025550143"`],
  ['-2', `"'-2"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  ['00123', `"'00123"`],
  ['9400111899223197428490', `"'9400111899223197428490"`],
  ['0.50', '0.50'],
  ["'t Hart", "'t Hart"],
])('writes the cell %j as %j', (cell, expectedText) => {
  expect(formatCsvRows([[cell]])).toBe(`${expectedText}\r\n`)
})

it('reads back every cell that it wrote', () => {
  const cellArbitrary = fc.string({ unit: fc.constantFrom(...`'"=+-@,\n 01a`) })

  fc.assert(
    fc.property(cellArbitrary, (cell) => {
      const { data } = Papa.parse(formatCsvRows([[cell]]), { delimiter: ',', newline: '\r\n' })
      expect(unescapeCell(data[0][0])).toBe(cell)
    }),
    { seed: 1, numRuns: 1000 },
  )
})
