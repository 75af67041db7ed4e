import { strToU8 } from 'fflate'
import type { ExportRange } from '@domain/dataTransfer/actions'
import { exportMonthEnd, type MonthEndPage } from '@domain/monthEnd/actions'
import type { Transfer } from './transfer'
import { ZipWriter, type ArchiveOutcome } from './ZipWriter'

/** Requests each page in turn and passes it on as bytes of a ZIP file, so only one is in memory. */
export async function writeMonthEndArchive(
  { session, businessId, signal, onProgress }: Transfer,
  range: ExportRange,
  appendBytes: (bytes: Uint8Array) => void,
): Promise<ArchiveOutcome> {
  const zip = new ZipWriter(appendBytes)
  let cursor: MonthEndPage['cursor'] = null
  let completedCount = 0
  let totalCount = 0

  do {
    const page: MonthEndPage = await session.runAction(businessId, exportMonthEnd, {
      range,
      cursor,
    })
    if (signal.aborted) return 'aborted'
    if (page.totalCount === 0) return 'empty'
    for (const { path, base64 } of page.chunks) zip.write(path, strToU8(atob(base64), true))
    completedCount += page.readCount
    // Records can be added while the export runs.
    totalCount = Math.max(page.totalCount ?? totalCount, completedCount)
    onProgress({ completedCount, totalCount })
    cursor = page.cursor
  } while (cursor)

  zip.end()
  return 'complete'
}
