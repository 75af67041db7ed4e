import { Image } from 'expo-image'
import { watchUnusedAttachments } from '@/store/attachments/watchUnusedAttachments'
import type { Unsubscribe } from '@/store/Backend'
import type { Session } from '@/store/session/Session'
import {
  deleteDirectory,
  getLocalAttachmentsDirectory,
  getSharedFilesDirectory,
} from './directories'

/** Deletes each of the user's local files once neither a draft nor an outbox entry names it. */
export function startFileCleanup(session: Session): Unsubscribe {
  return watchUnusedAttachments(session, (isUnused) => {
    try {
      const directory = getLocalAttachmentsDirectory(session.userId)
      for (const entry of directory.exists ? directory.list() : []) {
        if (isUnused(entry.name)) entry.delete()
      }
    } catch {
      // The cleanup at the next start tries again.
    }
  })
}

/** Deletes downloads and cached images. It never rejects. */
export function eraseDownloads(): Promise<void> {
  return runDeletions([
    () => deleteDirectory(getSharedFilesDirectory()),
    () => Image.clearDiskCache(),
    () => Image.clearMemoryCache(),
  ])
}

/** Deletes the files of the user's drafts and unsent changes. It never rejects. */
export function eraseLocalFiles(userId: string): Promise<void> {
  return runDeletions([() => deleteDirectory(getLocalAttachmentsDirectory(userId))])
}

async function runDeletions(deletions: (() => unknown)[]): Promise<void> {
  await Promise.allSettled(deletions.map(async (runDeletion) => runDeletion()))
}
