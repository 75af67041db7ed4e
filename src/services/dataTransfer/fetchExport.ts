import { exportRecords, type ExportPage, type ExportRequest } from '@domain/dataTransfer/actions'
import type { Transfer } from './transfer'

/** Requests each page in turn. Resolves with undefined if the transfer is aborted. */
export async function fetchExport(
  { session, businessId, signal, onProgress }: Transfer,
  selection: Omit<ExportRequest, 'cursor'>,
): Promise<Pick<ExportPage, 'csv' | 'rowCount'> | undefined> {
  const pages: ExportPage[] = []
  let rowCount = 0
  do {
    const cursor = pages.at(-1)?.cursor
    const page = await session.runAction(businessId, exportRecords, { ...selection, cursor })
    if (signal.aborted) return undefined
    pages.push(page)
    rowCount += page.rowCount
    // Records can be added while the export runs.
    const totalCount = Math.max(pages[0]?.totalCount ?? 0, rowCount)
    onProgress({ completedCount: rowCount, totalCount })
  } while (pages.at(-1)?.cursor)
  return { csv: pages.map((page) => page.csv).join(''), rowCount }
}
