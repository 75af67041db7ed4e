import { strToU8 } from 'fflate'
import type { AttachmentMetadata } from '@domain/attachments/records'
import { exportPersonalData, type PersonalDataPage } from '@domain/members/actions'
import type { Transfer } from './transfer'
import { ZipWriter, type ArchiveOutcome } from './ZipWriter'

interface PersonalDataSource {
  memberId: string
  readAttachment: (attachment: AttachmentMetadata) => Promise<Uint8Array>
}

/** Writes a member's records and attachments, with one page or one attachment in memory at a time. */
export async function writePersonalDataArchive(
  { session, businessId, signal }: Transfer,
  { memberId, readAttachment }: PersonalDataSource,
  appendBytes: (bytes: Uint8Array) => void,
): Promise<ArchiveOutcome> {
  const zip = new ZipWriter(appendBytes)
  // Several messages can list one attachment.
  const writtenIds = new Set<string>()
  let cursor: PersonalDataPage['cursor'] = null
  do {
    const page: PersonalDataPage = await session.runAction(businessId, exportPersonalData, {
      memberId,
      cursor,
    })
    for (const { path, text } of page.files) zip.write(path, strToU8(text))
    for (const attachment of page.attachments) {
      if (signal.aborted || writtenIds.has(attachment.id)) continue
      writtenIds.add(attachment.id)
      zip.write(
        `attachments/${attachment.id}/${attachment.fileName}`,
        await readAttachment(attachment),
      )
    }
    if (signal.aborted) return 'aborted'
    cursor = page.cursor
  } while (cursor)
  zip.end()
  return 'complete'
}
