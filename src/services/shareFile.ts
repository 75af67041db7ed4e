import type { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { sanitizeFileName } from '@domain/attachments/fileMetadata'
import { createSubdirectory, getFile, getSharedFilesDirectory } from './attachments/directories'
import { createId } from './createId'

interface GeneratedFile {
  fileName: string
  mime: string
  content: string
  /** How `content` is encoded. `utf8` by default. */
  encoding?: 'utf8' | 'base64'
}

/** Writes a file to the cache directory and opens the system's share sheet for it. */
export async function shareFile({
  fileName,
  mime,
  content,
  encoding = 'utf8',
}: GeneratedFile): Promise<void> {
  const file = createSharedFile(fileName)
  file.write(content, { encoding })
  await openShareSheet(file, mime)
}

/** Creates an empty file in the cache directory. */
export function createSharedFile(fileName: string): File {
  const directory = createSubdirectory(getSharedFilesDirectory(), createId())
  const file = getFile(directory, sanitizeFileName(fileName))
  file.create()
  return file
}

export function openShareSheet(file: File, mime: string): Promise<void> {
  return shareAsync(file.uri, { mimeType: mime, dialogTitle: file.name })
}
