import { listAttachmentReferences } from '@domain/attachments/limits'
import { attachmentCollection, type Attachment } from '@domain/attachments/records'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { ServerAdapters } from '@functions/core/server'

interface AttachmentSelection {
  loaded: (Attachment & { content: Buffer })[]
  /** The attachments that exceeded the size limit. */
  omitted: Attachment[]
}

/** Reads the attachments, in order, with the content of each one that still fits `maxTotalBytes`. */
export async function readAttachments(
  server: ServerAdapters,
  businessId: string,
  attachmentIds: string[],
  maxTotalBytes: number,
): Promise<AttachmentSelection> {
  const attachments = await runTransaction(server.firestore, businessId, async (transaction) => {
    await transaction.loadAll(listAttachmentReferences(attachmentIds))
    return attachmentIds.map((id) => transaction.get(attachmentCollection, id))
  })
  const selection: AttachmentSelection = { loaded: [], omitted: [] }
  let remainingBytes = maxTotalBytes
  for (const attachment of attachments) {
    if (attachment.sizeBytes > remainingBytes) {
      selection.omitted.push(attachment)
      continue
    }
    remainingBytes -= attachment.sizeBytes
    const content = await server.attachmentStore.read(attachment.storagePath)
    selection.loaded.push({ ...attachment, content })
  }
  return selection
}
