import type { ReactElement } from 'react'
import { ActionSheet } from '@/components/ActionSheet'
import type { SheetProps } from '@/components/Sheet'
import { useAttachFiles, type AttachFilesOptions } from './useAttachFiles'

type AttachmentPickerSheetProps = AttachFilesOptions & Pick<SheetProps, 'isOpen' | 'onClose'>

export function AttachmentPickerSheet({
  isOpen,
  onClose,
  ...options
}: AttachmentPickerSheetProps): ReactElement {
  const attachFiles = useAttachFiles(options)
  return (
    <ActionSheet
      title="Add an attachment"
      isOpen={isOpen}
      onClose={onClose}
      actions={[
        { label: 'Take a photo', icon: 'camera-outline', onPress: () => attachFiles('camera') },
        { label: 'Choose photos', icon: 'images-outline', onPress: () => attachFiles('gallery') },
        {
          label: 'Choose files',
          description: 'Up to 20 MB each',
          icon: 'folder-outline',
          onPress: () => attachFiles('files'),
        },
      ]}
    />
  )
}
