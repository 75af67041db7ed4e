import { strToU8, Zip, ZipDeflate } from 'fflate'
import type { ExportRange } from '@domain/dataTransfer/actions'
import { exportMonthEnd, type MonthEndPage } from '@domain/monthEnd/actions'
import type { Transfer } from './transfer'

export type ArchiveOutcome = 'complete' | 'empty' | 'aborted'

/** Requests each page in turn and passes it on as bytes of a ZIP file, so only one is in memory. */
export async function writeMonthEndArchive(
  { session, businessId, signal, onProgress }: Transfer,
  range: ExportRange,
  appendBytes: (bytes: Uint8Array) => void,
): Promise<ArchiveOutcome> {
  const zip = new Zip((error, bytes) => {
    if (error) throw error
    appendBytes(bytes)
  })
  let openFile: ZipDeflate | undefined
  const closeFile = (): void => openFile?.push(new Uint8Array(), true)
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
    for (const { path, base64 } of page.chunks) {
      if (openFile?.filename !== path) {
        closeFile()
        // PDFs are compressed already. Some unzip tools accept a streamed file only as DEFLATE.
        openFile = new ZipDeflate(path, { level: 0 })
        zip.add(openFile)
      }
      openFile.push(strToU8(atob(base64), true))
    }
    completedCount += page.readCount
    // Records can be added while the export runs.
    totalCount = Math.max(page.totalCount ?? totalCount, completedCount)
    onProgress({ completedCount, totalCount })
    cursor = page.cursor
  } while (cursor)

  closeFile()
  zip.end()
  return 'complete'
}
