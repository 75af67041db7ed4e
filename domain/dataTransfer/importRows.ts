import { z } from 'zod'
import { emailSchema } from '@domain/core/values/email'
import { splitIntoBatches } from './splitIntoBatches'

export const MAX_IMPORT_ROW_COUNT = 50_000
export const MAX_IMPORT_MEGABYTES = 25
export const MAX_CELL_LENGTH = 70_000
export const MAX_BATCH_ROW_COUNT = 200
/** Bounds the search terms, and so the index entries, that one commit writes. */
const MAX_BATCH_TEXT_LENGTH = 24_000

const cellSchema = z.string().max(MAX_CELL_LENGTH).default('')

/** The recognised cells of one row, as they are written in the file. */
export const importRowSchema = z.object({
  lineNumber: z.int().min(1),
  email: emailSchema,
  name: cellSchema,
  phone: cellSchema,
  /** A name, or an ISO 3166-1 code. */
  country: cellSchema,
  tags: cellSchema,
  notes: cellSchema,
  company: cellSchema,
  billingAddress: cellSchema,
  taxId: cellSchema,
  /** Whether the row has another number of cells than the header. */
  isRagged: z.boolean().default(false),
})
export type ImportRow = z.infer<typeof importRowSchema>

export const rowResultSchema = z.object({
  lineNumber: z.int(),
  name: z.string(),
  email: z.string(),
  outcome: z.enum(['added', 'updated', 'unchanged', 'skipped']),
  /** Why the row is skipped, or which fields it updates. */
  reason: z.string(),
  /** What to check about a row that is not skipped. */
  warnings: z.array(z.string()),
})
export type RowResult = z.infer<typeof rowResultSchema>
export type RowOutcome = RowResult['outcome']

export function createSkippedResult(
  { lineNumber, name, email }: Pick<ImportRow, 'lineNumber' | 'name' | 'email'>,
  reason: string,
): RowResult {
  return { lineNumber, name, email, outcome: 'skipped', reason, warnings: [] }
}

export function joinRowText({ lineNumber: _, isRagged: __, ...cells }: ImportRow): string {
  return Object.values(cells).join('')
}

export function splitMemberRows(rows: ImportRow[]): ImportRow[][] {
  const limits = { maxRowCount: MAX_BATCH_ROW_COUNT, maxLength: MAX_BATCH_TEXT_LENGTH }
  return splitIntoBatches(rows, (row) => joinRowText(row).length, limits)
}
