import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { formatFileSize, isImageMime } from '@domain/attachments/fileMetadata'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { useAsyncPress } from '@/components/useAsyncPress'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { uploadProgress } from '@/store/attachments/AttachmentUploader'
import { sizes, spacing, tones } from '@/theme'
import { AttachmentThumbnail } from './AttachmentThumbnail'
import type { ResolvedAttachment } from './useAttachment'
import { useShareAttachment } from './useShareAttachment'

/** Opens an image in the viewer, and any other file in the share sheet. */
export function AttachmentButton(props: ResolvedAttachment): ReactElement {
  const { attachment, isLocal } = props
  const { id, fileName } = attachment
  const navigation = useAppNavigation()
  const share = useAsyncPress(useShareAttachment(props))
  const uploadPercent = useStore(uploadProgress, (percents) => percents[id])
  const idleText = share.isBusy ? 'Opening…' : formatFileSize(attachment.sizeBytes)
  const statusText = uploadPercent === undefined ? idleText : `Uploading ${uploadPercent}%`

  function openViewer(): void {
    navigation.navigate('AttachmentViewer', {
      id,
      localAttachment: isLocal ? attachment : undefined,
    })
  }

  return (
    <Touchable
      label={`Open ${fileName}`}
      aria-valuetext={statusText}
      aria-busy={share.isBusy}
      onPress={isImageMime(attachment.mime) ? openViewer : share.handlePress}
      style={styles.button}
    >
      <Row gap="md" style={styles.content}>
        <AttachmentThumbnail {...props} />
        <Stack gap="none" isFlexible>
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
          <Text variant="caption" color="secondary">
            {statusText}
          </Text>
        </Stack>
      </Row>
      {uploadPercent !== undefined && (
        <View style={[styles.progress, { width: `${uploadPercent}%` }]} />
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  content: { paddingRight: spacing.sm },
  progress: {
    position: 'absolute',
    bottom: 0,
    height: sizes.accentEdge,
    backgroundColor: tones.blue.accent,
  },
})
