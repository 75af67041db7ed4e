import { Refusal } from '@domain/core/refusal'
import type { RowResult } from '@domain/dataTransfer/importRows'
import type { RowSender } from '@/services/dataTransfer/sendImportRows'

export interface ImportFile<Row extends { lineNumber: number } = { lineNumber: number }> {
  rows: Row[]
  /** The rows that are not sent to the server. */
  skippedResults: RowResult[]
  /** Whether the rows also change fields that are not empty. */
  shouldOverwrite?: boolean
}

/** One kind of CSV file that can be imported. */
export interface ImportFormat<File extends ImportFile> extends RowSender<File['rows'][number]> {
  maxMegabytes: number
  /** Rejects with a `Refusal` that says how to correct the file. */
  readFile(bytes: Uint8Array): Promise<File>
}

export interface ImportPlan<File extends ImportFile = ImportFile> {
  fileName: string
  file: File
  stage: 'preview' | 'interrupted' | 'done'
  /** One for each row, by line number: what happened to it, or else what is expected to. */
  results: RowResult[]
  /** The rows that add or update a record, and that the server has not confirmed yet. */
  pendingRows: File['rows'][number][]
}

export function requireRowCount(rowCount: number, maxRowCount: number): void {
  if (rowCount === 0) {
    throw new Refusal('invalid-argument', 'This file has no rows below its column names.')
  }
  if (rowCount > maxRowCount) {
    throw new Refusal(
      'invalid-argument',
      `This file has more than ${maxRowCount.toLocaleString('en')} rows. Split it into smaller files.`,
    )
  }
}

export function createImportPlan<File extends ImportFile>(
  fileName: string,
  file: File,
  previewResults: RowResult[],
): ImportPlan<File> {
  const { rows, skippedResults } = file
  const changedLineNumbers = new Set(
    previewResults
      .filter(({ outcome }) => outcome === 'added' || outcome === 'updated')
      .map(({ lineNumber }) => lineNumber),
  )
  const results = [...previewResults, ...skippedResults]
  return {
    fileName,
    file,
    stage: 'preview',
    results: results.sort((first, second) => first.lineNumber - second.lineNumber),
    pendingRows: rows.filter(({ lineNumber }) => changedLineNumbers.has(lineNumber)),
  }
}

export function applyImportResults<File extends ImportFile>(
  plan: ImportPlan<File>,
  importResults: RowResult[],
): ImportPlan<File> {
  const resultsByLineNumber = new Map(importResults.map((result) => [result.lineNumber, result]))
  const pendingRows = plan.pendingRows.filter((row) => !resultsByLineNumber.has(row.lineNumber))
  return {
    ...plan,
    stage: pendingRows.length === 0 ? 'done' : 'interrupted',
    results: plan.results.map((result) => resultsByLineNumber.get(result.lineNumber) ?? result),
    pendingRows,
  }
}
