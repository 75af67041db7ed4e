import { Refusal } from '@domain/core/refusal'
import { parseFirstRow } from '@domain/dataTransfer/parseCsv'
import { recognizeColumns, type MemberColumn } from './memberColumns'

const DELIMITERS = [',', ';', '\t', '|']
const MAX_SEARCHED_LINE_COUNT = 50
const MAX_SEARCHED_LENGTH = 20_000

export interface Header {
  lineNumber: number
  /** The index in the text at which the header starts. */
  offset: number
  delimiter: string
  headings: string[]
  columns: MemberColumn[]
}

export function hasEmailColumn(columns: MemberColumn[]): boolean {
  return columns.some(({ field }) => field === 'email')
}

/**
 * Finds the line and delimiter that give an email column and the most other known columns.
 * papaparse's own guess of the delimiter is misled by a title and by commas within cells.
 */
export function findHeader(text: string): Header {
  const searchedText = text.slice(0, MAX_SEARCHED_LENGTH)
  let header: Header | undefined
  let offset = 0
  for (const [lineIndex, line] of searchedText.split('\n', MAX_SEARCHED_LINE_COUNT).entries()) {
    if (header && line.includes('@')) break
    for (const delimiter of DELIMITERS) {
      const headings = parseFirstRow(searchedText.slice(offset), delimiter)
      const columns = recognizeColumns(headings)
      // A line such as `Email: me@example.com` in a title block is not a header.
      const isHeader = hasEmailColumn(columns) && !line.includes('@')
      const candidate = { lineNumber: lineIndex + 1, offset, delimiter, headings, columns }
      if (isHeader && (!header || isBetterHeader(candidate, header))) header = candidate
    }
    offset += line.length + 1
  }
  if (header) return header
  throw new Refusal(
    'invalid-argument',
    'No Email column was found. Choose a UTF-8 CSV file with a row of column names, one of which is “Email”.',
  )
}

function isBetterHeader(candidate: Header, current: Header): boolean {
  const columnDifference = candidate.columns.length - current.columns.length
  return (columnDifference || candidate.headings.length - current.headings.length) > 0
}
