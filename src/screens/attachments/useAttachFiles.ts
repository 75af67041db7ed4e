import { Alert, Linking } from 'react-native'
import { ATTACHMENT_COUNT_MESSAGE, MAX_ATTACHMENT_COUNT } from '@domain/attachments/limits'
import type { LocalAttachment } from '@domain/attachments/records'
import { Refusal } from '@domain/core/refusal'
import { storeLocalFile, type PickedFile } from '@/services/attachments/localFiles'
import { pickFiles, type FileSource } from '@/services/attachments/pickFiles'
import { shrinkPhoto } from '@/services/attachments/shrinkPhoto'
import { showError, showWarning } from '@/services/notices'
import { useSession } from '@/store/hooks/useSession'

export interface AttachFilesOptions {
  /** How many attachments the message already has. */
  attachedCount: number
  /** Keep the files in a top-level field of the draft, or they are deleted at the next start. */
  onPick: (attachments: LocalAttachment[]) => void
  /** True while picked files are being shrunk and copied. A message sent then would lack them. */
  onBusyChange?: (isBusy: boolean) => void
}

export function useAttachFiles({
  attachedCount,
  onPick,
  onBusyChange,
}: AttachFilesOptions): (source: FileSource) => Promise<void> {
  const { userId } = useSession()

  async function storeFiles(files: PickedFile[], isPhoto: boolean): Promise<LocalAttachment[]> {
    const attachments: LocalAttachment[] = []
    // One at a time, because a decoded photo takes up to 200 MB of memory.
    for (const file of files) {
      try {
        attachments.push(await storeLocalFile(userId, isPhoto ? await shrinkPhoto(file) : file))
      } catch (error) {
        const fallbackMessage = `“${file.fileName}” could not be attached.`
        showWarning(error instanceof Refusal ? error.message : fallbackMessage)
      }
    }
    return attachments
  }

  async function attachFiles(source: FileSource): Promise<void> {
    const remainingCount = MAX_ATTACHMENT_COUNT - attachedCount
    if (remainingCount <= 0) return showWarning(ATTACHMENT_COUNT_MESSAGE)
    const files = await pickFiles(source, remainingCount)
    if (files === 'unavailable') return offerFilePicker(source, () => attachFiles('files'))
    if (files.length > remainingCount) showWarning(ATTACHMENT_COUNT_MESSAGE)
    onBusyChange?.(true)
    const attachments = await storeFiles(files.slice(0, remainingCount), source !== 'files')
    if (attachments.length > 0) onPick(attachments)
    onBusyChange?.(false)
  }

  return attachFiles
}

function offerFilePicker(source: FileSource, chooseFiles: () => Promise<void>): void {
  const name = source === 'camera' ? 'camera' : 'photos'
  Alert.alert(
    `Tilldesk cannot open your ${name}`,
    'You can allow access in Settings, or attach a file instead.',
    [
      { text: 'Cancel', style: 'cancel' },
      { text: 'Open Settings', onPress: () => void Linking.openSettings() },
      { text: 'Choose files', onPress: () => void chooseFiles().catch(showError) },
    ],
  )
}
