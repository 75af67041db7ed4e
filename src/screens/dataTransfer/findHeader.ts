import { Refusal } from '@domain/core/refusal'
import { emailSchema } from '@domain/core/values/email'
import { unescapeCell } from '@domain/dataTransfer/formatCsv'
import {
  listHeaderCandidates,
  parseSampleRows,
  type HeaderCandidate,
} from '@domain/dataTransfer/parseCsv'
import { assignColumn, recognizeColumns, type MemberColumn } from './memberColumns'

export interface Header extends HeaderCandidate {
  columns: MemberColumn[]
  /** False if the table starts with data. `headings` then only number the columns. */
  hasHeadings: boolean
  /** The first value of each column. */
  samples: string[]
}

export function hasEmailColumn(columns: MemberColumn[]): boolean {
  return columns.some(({ field }) => field === 'email')
}

/** Finds the table's first line and delimiter, and what each of its columns holds. */
export function findHeader(text: string): Header {
  const lines = [...listHeaderCandidates(text)]
  const start = findKnownHeadings(lines) ?? findTableStart(lines)
  if (!start) {
    throw new Refusal(
      'invalid-argument',
      'No Email column was found. Choose a UTF-8 CSV file in which one column holds email addresses.',
    )
  }
  const hasHeadings = !start.headings.some(isEmailAddress)
  const rows = parseSampleRows(text, start).slice(hasHeadings ? 1 : 0)
  const cellsByColumn = start.headings.map((_, index) =>
    rows.map((cells) => unescapeCell(cells[index]?.trim() ?? '')).filter(Boolean),
  )
  const headings = hasHeadings
    ? start.headings
    : start.headings.map((_, index) => `Column ${index + 1}`)
  return {
    ...start,
    headings,
    hasHeadings,
    columns: addEmailColumn(recognizeColumns(headings), cellsByColumn),
    samples: cellsByColumn.map(([cell = '']) => cell),
  }
}

function isEmailAddress(cell: string): boolean {
  return cell.includes('@') && emailSchema.safeParse(cell).success
}

/** The line and delimiter that give an email heading and the most other known headings. */
function findKnownHeadings(lines: HeaderCandidate[]): HeaderCandidate | undefined {
  const candidates: HeaderCandidate[] = []
  for (const row of lines) {
    // A line such as `Email: me@example.com` in a title block is not a header.
    const isData = row.line.includes('@')
    if (isData && candidates.length > 0) break
    if (!isData && hasEmailColumn(recognizeColumns(row.headings))) candidates.push(row)
  }
  return selectBestHeadings(candidates)
}

/** The headings above the widest row with an address, or the first such row if it has none. */
function findTableStart(lines: HeaderCandidate[]): HeaderCandidate | undefined {
  const addressRows = lines.filter(({ headings }) => headings.some(isEmailAddress))
  const fullestRow = selectFirstMaximum(addressRows, countFilledCells)
  if (!fullestRow) return undefined
  const isSameLayout = ({ delimiter, headings }: HeaderCandidate): boolean =>
    delimiter === fullestRow.delimiter && headings.length >= countFilledCells(fullestRow)
  const candidates = lines.filter(
    (row) =>
      row.offset < fullestRow.offset &&
      isSameLayout(row) &&
      !row.line.includes('@') &&
      countFilledCells(row) > countFilledCells(fullestRow) / 2,
  )
  return selectBestHeadings(candidates) ?? addressRows.find(isSameLayout)
}

function countFilledCells({ headings }: HeaderCandidate): number {
  return headings.filter((cell) => cell.trim() !== '').length
}

/** Prefers the most known headings, and then the most filled cells. */
function selectBestHeadings(candidates: HeaderCandidate[]): HeaderCandidate | undefined {
  const countKnown = ({ headings }: HeaderCandidate): number => recognizeColumns(headings).length
  const maxKnownCount = Math.max(...candidates.map(countKnown))
  const bestKnown = candidates.filter((row) => countKnown(row) === maxKnownCount)
  return selectFirstMaximum(bestKnown, countFilledCells)
}

function selectFirstMaximum<Item>(
  items: Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore)
  return items[scores.indexOf(Math.max(...scores))]
}

/** Unless a column with an email heading holds addresses, uses the one that holds the most. */
function addEmailColumn(columns: MemberColumn[], cellsByColumn: string[][]): MemberColumn[] {
  const addressCounts = cellsByColumn.map((cells) => cells.filter(isEmailAddress).length)
  const maxCount = Math.max(...addressCounts)
  const isKnown = columns.some(({ field, index }) => field === 'email' && addressCounts[index])
  if (isKnown || maxCount === 0) return columns
  return assignColumn(columns, addressCounts.indexOf(maxCount), 'email')
}
