import { buildCsvItem, buildCsvOrder, formatOrderCsv } from '@test/support/orderCsv'
import { readOrderFile } from './readOrderFile'

const ROWS = [buildCsvOrder(), buildCsvItem()]
const CSV = formatOrderCsv(ROWS)

it.each([
  ['as Shopify writes it', CSV],
  ['with semicolons and a title', `Orders, 2026\n\n${formatOrderCsv(ROWS, { delimiter: ';' })}`],
  ['whose rows were sorted', formatOrderCsv([...ROWS].reverse())],
  ['that repeats the order’s columns', formatOrderCsv([ROWS[0], buildCsvOrder(ROWS[1])])],
  ['that was joined with itself', `${CSV}\n${CSV}`],
])('reads one order of two items from a file %s', async (_, csv) => {
  const { rows } = await readOrderFile(Buffer.from(csv))

  expect(rows.map(({ items }) => items.map(({ name }) => name).sort())).toEqual([
    ['Mug - Blue', 'Tea towel'],
  ])
})

it('skips items whose order is not in the file', async () => {
  const { skippedResults } = await readOrderFile(Buffer.from(formatOrderCsv([buildCsvItem()])))

  expect(skippedResults).toMatchObject([
    { lineNumber: 2, reason: 'No row of this order has an Id' },
  ])
})

it.each([
  ['shortened the Id on line 2 to 5.1E+12', formatOrderCsv([buildCsvOrder({ Id: '5.1E+12' })])],
  ['lines 2 and 3 have the same Id', formatOrderCsv([ROWS[0], buildCsvOrder({ Name: '#7' })])],
  ['no column named “Id”', CSV.replace(',Id', ',Key')],
  ['not Shopify’s orders file', 'Name,Email\nAnn,ann@example.com'],
  ['no rows below', CSV.split('\n')[0]],
  ['more than 100,000 rows', CSV + '\n#1042'.repeat(99_999)],
])('refuses a file with the message “%s”', async (expectedMessage, csv) => {
  await expect(readOrderFile(Buffer.from(csv))).rejects.toThrow(expectedMessage)
})
