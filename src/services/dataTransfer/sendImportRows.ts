import type { Action } from '@domain/core/commands/action'
import type { RowResult } from '@domain/dataTransfer/importRows'
import type { Transfer } from './transfer'

const CONCURRENT_REQUEST_COUNT = 3

export interface RowSender<Row> {
  /** Takes `{ rows, isPreview }`. */
  action: Action<unknown, unknown, RowResult[]>
  splitRows(rows: Row[]): Row[][]
}

interface SendOutcome {
  /** In no fixed order. After an error or an abort, some rows have none. */
  results: RowResult[]
  error?: unknown
}

/** Sends `rows` in batches, and stops at the first failure. It never rejects. */
export async function sendImportRows<Row>(
  { session, businessId, signal, onProgress }: Transfer,
  { action, splitRows }: RowSender<Row>,
  rows: Row[],
  options: { isPreview: boolean; shouldOverwrite?: boolean },
): Promise<SendOutcome> {
  const batches = splitRows(rows)
  const outcome: SendOutcome = { results: [] }

  function reportProgress(): void {
    onProgress({ completedCount: outcome.results.length, totalCount: rows.length })
  }

  async function sendBatches(): Promise<void> {
    while (!signal.aborted && outcome.error === undefined) {
      const batch = batches.shift()
      if (!batch) return
      try {
        const payload = { ...options, rows: batch }
        outcome.results.push(...(await session.runAction(businessId, action, payload)))
        reportProgress()
      } catch (error) {
        outcome.error = error
      }
    }
  }

  reportProgress()
  await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, sendBatches))
  return outcome
}
