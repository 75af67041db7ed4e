import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { ChatMessage, ConversationKind } from '@domain/chat/records'
import { formatTime } from '@domain/core/values/timeFormat'
import { Button } from '@/components/Button'
import { Icon, type IconName } from '@/components/Icon'
import { Row, Stack } from '@/components/Stack'
import { Text, type TextColor } from '@/components/Text'
import { AttachmentList } from '@/screens/attachments/AttachmentList'
import { useSession } from '@/store/hooks/useSession'
import { colors, radii, sizes, spacing, tones } from '@/theme'
import { FailedSmsActions } from './FailedSmsActions'
import { useDelivery, type DeliveryStatus } from './useDelivery'

const STATUS_DETAILS: Record<DeliveryStatus, { label: string; icon: IconName; color: TextColor }> =
  {
    sending: { label: 'Sending', icon: 'time-outline', color: 'secondary' },
    sent: { label: 'Sent', icon: 'checkmark', color: 'secondary' },
    delivered: { label: 'Delivered', icon: 'checkmark-done', color: 'secondary' },
    read: { label: 'Read', icon: 'checkmark-done', color: 'secondary' },
    failed: { label: 'Failed', icon: 'alert-circle', color: 'red' },
  }

interface MessageBubbleProps {
  message: ChatMessage
  kind: ConversationKind
  /** Whether the chat page has shown the message to the customer. */
  isRead: boolean
}

export function MessageBubble({ message, kind, isRead }: MessageBubbleProps): ReactElement {
  const { userId } = useSession()
  const { status, explanation, actions = [] } = useDelivery(message, isRead)
  const { label, icon, color } = STATUS_DETAILS[status]
  const { text, notice, isFromCustomer } = message
  const senderName = message.isAutomatic ? 'Automatic reply' : message.senderName
  const isOwn = !isFromCustomer && message.senderId === userId
  // In a customer conversation, all staff messages have the same alignment.
  const isOutgoing = kind === 'team' ? isOwn : !isFromCustomer
  const time = formatTime(message.sentAt)

  return (
    <Stack gap="xs" style={isOutgoing ? styles.outgoing : styles.incoming}>
      {text !== '' && (
        <Stack
          style={[
            styles.bubble,
            isOutgoing ? styles.outgoingBubble : styles.incomingBubble,
            status === 'failed' && styles.failedBubble,
          ]}
        >
          <Text
            selectable
            variant="paragraph"
            aria-label={`${isOwn ? 'You' : senderName}: ${text}`}
          >
            {text}
          </Text>
        </Stack>
      )}
      <AttachmentList attachmentIds={message.attachmentIds} />
      {notice !== null && (
        <Row style={[styles.bubble, styles.noticeBubble]}>
          <Icon name="image-outline" color="amber" />
          <Text color="amber">{notice}</Text>
        </Row>
      )}
      <Row gap="xs">
        <Text variant="caption" color="secondary">
          {isOwn || isFromCustomer ? time : `${senderName} · ${time}`}
        </Text>
        {isOutgoing && (
          <Row gap="xs">
            <Icon name={icon} size={sizes.smallIcon} color={color} />
            <Text variant="caption" color={color} aria-live="polite">
              {label}
            </Text>
          </Row>
        )}
      </Row>
      {Boolean(explanation) && (
        <Text variant="caption" color={color} style={styles.explanation}>
          {explanation}
        </Text>
      )}
      {actions.length > 0 && (
        <Row isWrapping>
          {actions.map((action) => (
            <Button key={action.label} variant="secondary" {...action} />
          ))}
        </Row>
      )}
      {message.status === 'failed' && message.resentToPhone === null && (
        <FailedSmsActions message={message} />
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  incoming: { alignItems: 'flex-start', paddingRight: sizes.touchTarget },
  outgoing: { alignItems: 'flex-end', paddingLeft: sizes.touchTarget },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
  },
  incomingBubble: { borderBottomLeftRadius: radii.sm, backgroundColor: colors.border },
  outgoingBubble: { borderBottomRightRadius: radii.sm, backgroundColor: colors.filledButton },
  failedBubble: { borderWidth: 1, borderColor: tones.red.accent, backgroundColor: tones.red.tint },
  noticeBubble: { backgroundColor: tones.amber.tint },
  explanation: { textAlign: 'right' },
})
