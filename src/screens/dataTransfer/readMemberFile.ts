import isEqual from 'fast-deep-equal'
import { Refusal } from '@domain/core/refusal'
import { emailSchema, normalizeEmail } from '@domain/core/values/email'
import {
  createSkippedResult,
  joinRowText,
  MAX_CELL_LENGTH,
  MAX_IMPORT_ROW_COUNT,
  type ImportRow,
  type RowResult,
} from '@domain/dataTransfer/importRows'
import {
  decodeCsvChunks,
  isBlankRow,
  parseCsvRows,
  type CsvRow,
} from '@domain/dataTransfer/parseCsv'
import { findHeader, hasEmailColumn, type Header } from './findHeader'
import { requireRowCount, type ImportFile } from './importPlan'
import {
  getHeadingKey,
  readMemberCells,
  recognizeColumns,
  type MemberColumn,
} from './memberColumns'

/** A control character, or what an earlier conversion left of a letter that it could not decode. */
const UNREADABLE_CHARACTER = /[\0-\x08\x0e-\x1f\ufffd]/

/** Its rows have valid, distinct addresses. The server validates their other cells. */
export interface MemberFile extends ImportFile<ImportRow> {
  header: Header
  /** The file's content, which is read again when a column gets another meaning. */
  bytes: Uint8Array
}

/** Reads a CSV file of members, or rejects with a `Refusal` that says how to correct the file. */
export async function readMemberFile(
  bytes: Uint8Array,
  columns?: MemberColumn[],
): Promise<MemberFile> {
  const [firstChunk = ''] = decodeCsvChunks(bytes)
  const header = { ...findHeader(firstChunk), ...(columns && { columns }) }
  if (!hasEmailColumn(header.columns)) {
    throw new Refusal(
      'invalid-argument',
      'Members need an email address. Choose Email for another column first.',
    )
  }
  const rowsByEmail = new Map<string, ImportRow>()
  const skippedResults: RowResult[] = []
  let rowCount = 0

  await parseCsvRows(decodeCsvChunks(bytes), header, (csvRow) => {
    const { lineNumber, cells } = csvRow
    if (isBlankRow(cells) || isHeaderRow(csvRow, header)) return
    requireRowCount(++rowCount, MAX_IMPORT_ROW_COUNT)
    const values = readMemberCells(header.columns, cells)
    const isRagged = cells.length !== header.headings.length
    const row = { ...values, email: normalizeEmail(values.email), lineNumber, isRagged }
    const skipReason = isBlankRow(cells.slice(header.headings.length))
      ? findSkipReason(row, rowsByEmail.get(row.email))
      : 'More cells than there are column names'
    if (skipReason === undefined) rowsByEmail.set(row.email, row)
    else skippedResults.push(createSkippedResult(row, skipReason))
  })

  requireRowCount(rowCount, MAX_IMPORT_ROW_COUNT)
  return { header, bytes, rows: [...rowsByEmail.values()], skippedResults }
}

/** True for the header and its repeats in concatenated files. Refuses a header of other columns. */
function isHeaderRow({ lineNumber, cells }: CsvRow, header: Header): boolean {
  if (cells.some((cell) => cell.includes('@'))) return false
  if (isEqual(cells.map(getHeadingKey), header.headings.map(getHeadingKey))) return true
  const columns = recognizeColumns(cells)
  if (hasEmailColumn(columns) && isEqual(columns, recognizeColumns(header.headings))) return true
  // One such cell alone is data, for example the tag "email".
  if (columns.length < 2 || !hasEmailColumn(columns)) return false
  throw new Refusal(
    'invalid-argument',
    `Line ${lineNumber} starts a second table with other columns. Save each table as its own file.`,
  )
}

function findSkipReason(row: ImportRow, earlierRow: ImportRow | undefined): string | undefined {
  const text = joinRowText(row)
  if (row.email === '') return 'No email address'
  if (!emailSchema.safeParse(row.email).success) return 'Not a valid email address'
  if (earlierRow) return `Same email address as line ${earlierRow.lineNumber}`
  if (text.length > MAX_CELL_LENGTH) return 'Too much text'
  if (UNREADABLE_CHARACTER.test(text)) return 'Has characters that cannot be read'
  return undefined
}
