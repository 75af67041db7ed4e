import { Refusal } from '@domain/core/refusal'
import { listHeaderCandidates, type HeaderCandidate } from '@domain/dataTransfer/parseCsv'
import { recognizeColumns, type MemberColumn } from './memberColumns'

export interface Header extends HeaderCandidate {
  columns: MemberColumn[]
}

export function hasEmailColumn(columns: MemberColumn[]): boolean {
  return columns.some(({ field }) => field === 'email')
}

/** Finds the line and delimiter that give an email column and the most other known columns. */
export function findHeader(text: string): Header {
  let header: Header | undefined
  for (const row of listHeaderCandidates(text)) {
    // A line such as `Email: me@example.com` in a title block is not a header.
    const isData = row.line.includes('@')
    if (header && isData) break
    const candidate = { ...row, columns: recognizeColumns(row.headings) }
    const isHeader = hasEmailColumn(candidate.columns) && !isData
    if (isHeader && (!header || isBetterHeader(candidate, header))) header = candidate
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
