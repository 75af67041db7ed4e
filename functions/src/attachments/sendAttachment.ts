import type { Response } from 'express'
import { BINARY_MIME, isImageMime } from '@domain/attachments/fileMetadata'
import type { Attachment } from '@domain/attachments/records'
import { consumeTransferQuota, type TransferKind } from '@functions/core/limits/transferQuota'
import type { ServerAdapters } from '@functions/core/server'

/** Responds with the file as a non-executable download. The caller has checked access. */
export async function sendAttachment(
  server: ServerAdapters,
  response: Response,
  { businessId, fileName, mime, sizeBytes, storagePath }: Attachment,
  transferKind: TransferKind,
): Promise<void> {
  await consumeTransferQuota(server.firestore, businessId, transferKind, sizeBytes)
  const content = await server.attachmentStore.read(storagePath)
  response.attachment(fileName).set({
    'Content-Type': isImageMime(mime) ? mime : BINARY_MIME,
    // Without a length the response would be streamed, which Cloud Functions limits to 10 MB.
    'Content-Length': content.length,
    'Content-Security-Policy': "sandbox; default-src 'none'",
    'X-Content-Type-Options': 'nosniff',
    'Cache-Control': 'private, no-store',
  })
  response.end(content)
}
