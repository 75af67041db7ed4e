import { File } from 'expo-file-system'
import { normalizeMime, sanitizeFileName } from '@domain/attachments/fileMetadata'
import { requireAttachmentSize } from '@domain/attachments/limits'
import type { LocalAttachment } from '@domain/attachments/records'
import { createId } from '../createId'
import { createSubdirectory, getFile, getLocalAttachmentsDirectory } from './directories'

/** A file as a picker returns it, in a cache directory that the system may clear. */
export interface PickedFile {
  uri: string
  fileName: string
  mime: string
}

export function getLocalFile(userId: string, { id, fileName }: LocalAttachment): File {
  return getFile(getLocalAttachmentsDirectory(userId), id, fileName)
}

/** Copies the file to the document directory, or refuses if it is too large. */
export async function storeLocalFile(userId: string, picked: PickedFile): Promise<LocalAttachment> {
  const source = new File(picked.uri)
  const attachment: LocalAttachment = {
    id: createId(),
    fileName: sanitizeFileName(picked.fileName),
    mime: normalizeMime(picked.mime),
    sizeBytes: source.size,
  }
  requireAttachmentSize(attachment.fileName, attachment.sizeBytes)
  createSubdirectory(getLocalAttachmentsDirectory(userId), attachment.id)
  await source.copy(getLocalFile(userId, attachment))
  return attachment
}
