import { File } from 'expo-file-system'
import type { AttachmentMetadata } from '@domain/attachments/records'
import { Refusal } from '@domain/core/refusal'
import { UnreachableError, type Backend } from '@/store/Backend'
import { createSubdirectory, getFile, getSharedFilesDirectory } from './directories'

/** Returns the attachment's file from the cache directory, and downloads it first if necessary. */
export async function downloadFile(
  backend: Backend,
  url: string,
  { id, fileName, sizeBytes }: AttachmentMetadata,
): Promise<File> {
  const file = getFile(createSubdirectory(getSharedFilesDirectory(), id), fileName)
  // On Android, an interrupted download leaves a partial file.
  if (file.exists && file.size === sizeBytes) return file
  const headers = { Authorization: `Bearer ${await backend.getIdToken()}` }
  try {
    return await File.downloadFileAsync(url, file, { headers, idempotent: true })
  } catch (error) {
    // The library reports an HTTP status only in the error's message.
    const status = /status:? (4\d\d)\b/.exec(String(error))?.[1]
    if (status === '403' || status === '404') {
      throw new Refusal('not-found', 'This attachment is no longer available.')
    }
    if (status === '429') {
      throw new Refusal(
        'resource-exhausted',
        'The download limit has been reached. Try again later.',
      )
    }
    throw new UnreachableError()
  }
}
