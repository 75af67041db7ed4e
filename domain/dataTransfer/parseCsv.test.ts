import Papa from 'papaparse'
import { decodeCsvChunks, parseCsvRows } from './parseCsv'

const LAYOUT = { delimiter: ',', lineNumber: 1, offset: 0 }

afterEach(() => jest.restoreAllMocks())

it('reads the same rows wherever a chunk ends', async () => {
  const text = 'a,"b\n""c"""\n\n"d",e'
  const results = new Set()

  for (let index = 0; index <= text.length; index++) {
    const rows = []
    await parseCsvRows([text.slice(0, index), text.slice(index)], LAYOUT, (row) => rows.push(row))
    results.add(rows.map(({ lineNumber, cells }) => `${lineNumber}:${cells.join('|')}`).join(' '))
  }

  expect([...results]).toEqual(['1:a|b\n"c" 3: 4:d|e'])
})

it('keeps CR LF together at the end of a chunk', () => {
  const chunks = [...decodeCsvChunks(Buffer.from('a\r\n'.repeat(100_000)))]

  expect(chunks.join('')).toBe('a\n'.repeat(100_000))
})

it('parses the text after an unclosed quotation mark at most three times', async () => {
  const parse = jest.spyOn(Papa, 'parse')
  const bytes = Buffer.from(`"${'a,b\n'.repeat(1_000_000)}`)

  await expect(parseCsvRows(decodeCsvChunks(bytes), LAYOUT, () => {})).rejects.toThrow('Line 1 has')

  const parsedLength = parse.mock.calls.reduce((sum, [text]) => sum + text.length, 0)
  expect(parsedLength).toBeLessThan(12_000_000)
})
