import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { LocalAttachment } from '@domain/attachments/records'
import { IconButton } from '@/components/IconButton'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { colors, radii, sizes, spacing } from '@/theme'
import { AttachmentButton } from './AttachmentButton'
import { useAttachment, type AttachmentUnavailableStatus } from './useAttachment'

const UNAVAILABLE_TEXTS: Record<AttachmentUnavailableStatus, string> = {
  loading: 'Loading attachment…',
  offline: 'Attachment not available offline',
  missing: 'Attachment no longer available',
}

interface AttachmentItemProps {
  id: string
  localAttachment?: LocalAttachment
  onRemove?: (id: string) => void
}

export function AttachmentItem({
  id,
  localAttachment,
  onRemove,
}: AttachmentItemProps): ReactElement {
  const result = useAttachment(id, localAttachment)
  const isUnavailable = typeof result === 'string'
  return (
    <Row gap="none" style={styles.item}>
      {isUnavailable ? (
        <Text color="secondary" isFlexible style={styles.unavailableText}>
          {UNAVAILABLE_TEXTS[result]}
        </Text>
      ) : (
        <AttachmentButton {...result} />
      )}
      {onRemove && (
        <IconButton
          label={`Remove ${isUnavailable ? 'attachment' : result.attachment.fileName}`}
          icon="close"
          color="secondary"
          onPress={() => onRemove(id)}
        />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  item: {
    // A chat bubble takes its width from its content.
    minWidth: 3.5 * sizes.largeTile,
    minHeight: sizes.largeTile,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  unavailableText: { paddingHorizontal: spacing.md },
})
