import { randomUUID } from 'node:crypto'
import { normalizeMime, sanitizeFileName } from '@domain/attachments/fileMetadata'
import { requireAttachmentSize } from '@domain/attachments/limits'
import {
  attachmentCollection,
  type Attachment,
  type AttachmentMetadata,
} from '@domain/attachments/records'
import { Refusal } from '@domain/core/refusal'
import { DAY_MS } from '@domain/core/values/time'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import type { ServerAdapters } from '@functions/core/server'

const CLAIM_TIMEOUT_MS = 3 * DAY_MS

/** `fileName` and `mime` are as the sender gave them. */
export interface IncomingFile {
  id: string
  fileName: string
  mime: string
  content: Buffer
}

export type StoredFile = AttachmentMetadata & Pick<Attachment, 'storagePath'>

/** Writes the content ahead of the transaction that calls `createAttachment`. */
export async function writeAttachmentFile(
  server: ServerAdapters,
  businessId: string,
  { id, fileName, mime, content }: IncomingFile,
  storageKey = id,
): Promise<StoredFile> {
  const storagePath = `${businessId}/attachments/${storageKey}`
  await server.attachmentStore.write(storagePath, content)
  return {
    id,
    fileName: sanitizeFileName(fileName),
    mime: normalizeMime(mime),
    sizeBytes: content.length,
    storagePath,
  }
}

/** Records a file of an inbound message that the same transaction creates. */
export function createAttachment(
  transaction: Transaction,
  { id, ...fields }: StoredFile,
): Attachment {
  return transaction.create(attachmentCollection, id, fields)
}

/**
 * Stores a file that only `uploaderId` can read until `claimAttachments` gives it to a message. A
 * repeat of `file.id` by the same uploader returns the first upload unchanged.
 */
export async function storeUpload(
  server: ServerAdapters,
  businessId: string,
  uploaderId: string,
  file: IncomingFile,
): Promise<Attachment> {
  requireAttachmentSize(sanitizeFileName(file.fileName), file.content.length)
  // The random storage key keeps a request from overwriting the content of an existing id.
  const { id, ...fields } = await writeAttachmentFile(server, businessId, file, randomUUID())
  const attachment = await runTransaction(server.firestore, businessId, async (transaction) => {
    const existing = await transaction.load(attachmentCollection, id)
    if (existing?.uploaderId === uploaderId) return existing
    return transaction.create(attachmentCollection, id, {
      ...fields,
      uploaderId,
      readerIds: [uploaderId],
      claimDueAt: transaction.now + CLAIM_TIMEOUT_MS,
      referenceCount: 0,
    })
  }).catch(async (error: unknown) => {
    // After any other error the commit may have succeeded, so the content has to stay.
    if (error instanceof Refusal) await server.attachmentStore.delete(fields.storagePath)
    throw error
  })
  if (attachment.storagePath !== fields.storagePath) {
    await server.attachmentStore.delete(fields.storagePath)
  }
  return attachment
}
