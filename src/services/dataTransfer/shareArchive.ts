import { createSharedFile, openShareSheet } from '../shareFile'
import type { ArchiveOutcome } from './ZipWriter'

/** Streams a ZIP file to the cache directory, and opens the share sheet if it is complete. */
export async function shareArchive(
  fileStem: string,
  writeArchive: (appendBytes: (bytes: Uint8Array) => void) => Promise<ArchiveOutcome>,
): Promise<ArchiveOutcome> {
  const file = createSharedFile(`${fileStem}.zip`)
  let outcome: ArchiveOutcome | undefined
  try {
    outcome = await writeArchive((bytes) => file.write(bytes, { append: true }))
  } finally {
    if (outcome !== 'complete') file.delete()
  }
  if (outcome === 'complete') await openShareSheet(file, 'application/zip')
  return outcome
}
