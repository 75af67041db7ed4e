import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { isImageMime } from '@domain/attachments/fileMetadata'
import { Icon } from '@/components/Icon'
import { colors, sizes } from '@/theme'
import { AttachmentImage } from './AttachmentImage'
import type { ResolvedAttachment } from './useAttachment'

/** A larger image is downloaded only when the user opens it. */
const MAX_THUMBNAIL_BYTES = 5 * 1024 * 1024

export function AttachmentThumbnail({ attachment, isLocal }: ResolvedAttachment): ReactElement {
  const isImage = isImageMime(attachment.mime)
  const hasPreview = isImage && (isLocal || attachment.sizeBytes <= MAX_THUMBNAIL_BYTES)
  const icon = <Icon name={isImage ? 'image-outline' : 'document-outline'} size={sizes.largeIcon} />
  return (
    <View aria-hidden style={styles.thumbnail}>
      {hasPreview ? (
        <AttachmentImage
          attachment={attachment}
          isLocal={isLocal}
          fallback={icon}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        icon
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.largeTile,
    minHeight: sizes.largeTile,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.border,
  },
})
