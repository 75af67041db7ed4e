import type { AttachmentMetadata } from '@domain/attachments/records'
import { truncateText } from '@domain/core/values/text'
import type { Member } from '@domain/members/records'
import { useDependencies } from '@/dependencies'
import { useTransfer, type TransferState } from '@/screens/dataTransfer/useTransfer'
import { downloadFile } from '@/services/attachments/downloadFile'
import { getAttachmentUrl } from '@/services/attachments/urls'
import { shareArchive } from '@/services/dataTransfer/shareArchive'
import type { Transfer } from '@/services/dataTransfer/transfer'
import { writePersonalDataArchive } from '@/services/dataTransfer/writePersonalDataArchive'
import { useSession } from '@/store/hooks/useSession'

const MAX_FILE_PREFIX_LENGTH = 40

interface PersonalDataExport extends TransferState {
  startExport: () => Promise<void>
}

export function usePersonalDataExport({
  id: memberId,
  businessId,
  name,
}: Member): PersonalDataExport {
  const { backend } = useSession()
  const { functionsOrigin } = useDependencies().firebase
  const { startTransfer, ...transferState } = useTransfer()

  async function readAttachment(attachment: AttachmentMetadata): Promise<Uint8Array> {
    const url = getAttachmentUrl(functionsOrigin, businessId, attachment.id)
    return (await downloadFile(backend, url, attachment)).bytes()
  }

  async function shareExport(transfer: Transfer): Promise<void> {
    await shareArchive(
      `${truncateText(name, MAX_FILE_PREFIX_LENGTH)} personal data`,
      (appendBytes) =>
        writePersonalDataArchive(transfer, { memberId, readAttachment }, appendBytes),
    )
  }

  return { ...transferState, startExport: () => startTransfer(shareExport) }
}
