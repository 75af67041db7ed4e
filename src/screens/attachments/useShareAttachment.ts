import { downloadFile } from '@/services/attachments/downloadFile'
import { getLocalFile } from '@/services/attachments/localFiles'
import { openShareSheet } from '@/services/shareFile'
import { useSession } from '@/store/hooks/useSession'
import type { ResolvedAttachment } from './useAttachment'
import { useAttachmentUrl } from './useAttachmentUrl'

/** Returns a function that opens the share sheet, from which another app can open the file. */
export function useShareAttachment({
  attachment,
  isLocal,
}: ResolvedAttachment): () => Promise<void> {
  const { userId, backend } = useSession()
  const url = useAttachmentUrl(attachment.id)
  return async () => {
    const file = isLocal
      ? getLocalFile(userId, attachment)
      : await downloadFile(backend, url, attachment)
    await openShareSheet(file, attachment.mime)
  }
}
