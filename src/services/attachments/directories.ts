import { Directory, File, Paths } from 'expo-file-system'

/** The absolute path changes when iOS updates the app, so it is never stored. */
export function getLocalAttachmentsDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'attachments', userId)
}

/** Holds downloads and generated files. The system may clear it. */
export function getSharedFilesDirectory(): Directory {
  return new Directory(Paths.cache, 'sharedFiles')
}

/** Each file has a directory of its own, so that it keeps its name in the share sheet. */
export function createSubdirectory(parent: Directory, name: string): Directory {
  const directory = new Directory(parent, name)
  directory.create({ intermediates: true, idempotent: true })
  return directory
}

/** Encodes the characters that `Paths.join` leaves and Android's `java.net.URI` rejects. */
export function getFile(directory: Directory, ...pathSegments: string[]): File {
  return new File(Paths.join(directory, ...pathSegments).replace(/[[\]^|]/g, encodeURIComponent))
}

export function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete()
}
