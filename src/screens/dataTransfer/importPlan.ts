import type { ImportRow, RowResult } from '@domain/dataTransfer/importRows'
import type { Header } from './findHeader'
import type { MemberFile } from './readMemberFile'

export interface ImportPlan {
  fileName: string
  header: Header
  stage: 'preview' | 'interrupted' | 'done'
  /** One for each row, by line number: what happened to it, or else what is expected to. */
  results: RowResult[]
  /** The rows that add or update a member, and that the server has not confirmed yet. */
  pendingRows: ImportRow[]
}

export function createImportPlan(
  fileName: string,
  { header, rows, skippedResults }: MemberFile,
  previewResults: RowResult[],
): ImportPlan {
  const changedLineNumbers = new Set(
    previewResults
      .filter(({ outcome }) => outcome === 'added' || outcome === 'updated')
      .map(({ lineNumber }) => lineNumber),
  )
  const results = [...previewResults, ...skippedResults]
  return {
    fileName,
    header,
    stage: 'preview',
    results: results.sort((first, second) => first.lineNumber - second.lineNumber),
    pendingRows: rows.filter(({ lineNumber }) => changedLineNumbers.has(lineNumber)),
  }
}

export function applyImportResults(plan: ImportPlan, importResults: RowResult[]): ImportPlan {
  const resultsByLineNumber = new Map(importResults.map((result) => [result.lineNumber, result]))
  const pendingRows = plan.pendingRows.filter((row) => !resultsByLineNumber.has(row.lineNumber))
  return {
    ...plan,
    stage: pendingRows.length === 0 ? 'done' : 'interrupted',
    results: plan.results.map((result) => resultsByLineNumber.get(result.lineNumber) ?? result),
    pendingRows,
  }
}
