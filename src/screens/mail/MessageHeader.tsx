import type { ReactElement, ReactNode } from 'react'
import { formatDateTime } from '@domain/core/values/timeFormat'
import type { MailMessage } from '@domain/mail/records'
import { Avatar } from '@/components/Avatar'
import { Badge, type BadgeProps } from '@/components/Badge'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useStaffNames } from '@/components/useStaffNames'
import { KIND_BADGES } from './kindBadges'
import { MessageAddresses } from './MessageAddresses'

const NOTE_BADGE: BadgeProps = { label: 'Internal note', tone: 'amber' }

interface MessageHeaderProps {
  message: MailMessage
  action?: ReactNode
}

export function MessageHeader({ message, action }: MessageHeaderProps): ReactElement {
  const getStaffName = useStaffNames()
  const senderName =
    message.authorId === null
      ? message.fromName || message.from || 'Unknown sender'
      : getStaffName(message.authorId)
  const badge = message.direction === 'note' ? NOTE_BADGE : KIND_BADGES[message.kind]
  return (
    <Stack gap="sm">
      <Row gap="md">
        <Avatar name={senderName} />
        <Stack gap="none" isFlexible>
          <Text variant="label" numberOfLines={1}>
            {senderName}
          </Text>
          <Text variant="caption" color="secondary">
            {formatDateTime(message.createdAt)}
          </Text>
        </Stack>
        {action}
      </Row>
      {message.direction !== 'note' && <MessageAddresses message={message} />}
      {badge && (
        <Row>
          <Badge {...badge} />
        </Row>
      )}
    </Stack>
  )
}
