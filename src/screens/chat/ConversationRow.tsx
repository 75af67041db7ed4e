import type { ReactElement } from 'react'
import { isGroupChat } from '@domain/chat/access'
import { getConversationTitle } from '@domain/chat/conversationTitle'
import type { Conversation } from '@domain/chat/records'
import { getFirstName } from '@domain/core/values/text'
import { formatAge } from '@domain/core/values/timeFormat'
import { Avatar } from '@/components/Avatar'
import { Badge, type BadgeProps } from '@/components/Badge'
import { TouchableCard } from '@/components/Card'
import { CountBadge } from '@/components/CountBadge'
import { IconTile } from '@/components/IconTile'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useHasDraft } from '@/store/hooks/useHasDraft'
import { useNow } from '@/store/hooks/useNow'
import { useSession } from '@/store/hooks/useSession'
import { getMessageDraftKey } from './useMessageDraft'
import { useUnreadMessageCount } from './useUnreadMessageCount'

interface ConversationRowProps {
  conversation: Conversation
}

export function ConversationRow({ conversation }: ConversationRowProps): ReactElement {
  const navigation = useAppNavigation()
  const { userId } = useSession()
  const unreadCount = useUnreadMessageCount(conversation)
  const age = formatAge(conversation.lastMessageAt, useNow())
  const title = getConversationTitle(conversation, userId)
  const preview = formatPreview(conversation, userId)
  const badges = listBadges(conversation, useHasDraft(getMessageDraftKey(conversation.id)))
  const isUnread = unreadCount > 0
  return (
    <TouchableCard
      label={isUnread ? `${title}, ${unreadCount} unread` : title}
      aria-valuetext={[...badges.map(({ label }) => label), preview, age].join(', ')}
      edge={isUnread ? 'blue' : undefined}
      onPress={() => navigation.navigate('Conversation', { id: conversation.id })}
    >
      <Row gap="md">
        <ConversationPicture conversation={conversation} title={title} />
        <Stack gap="xs" isFlexible>
          <Row>
            <Text variant="subheading" numberOfLines={1} isFlexible>
              {title}
            </Text>
            <Text variant="caption" color="secondary">
              {age}
            </Text>
          </Row>
          <Row>
            <Text color={isUnread ? 'primary' : 'secondary'} numberOfLines={2} isFlexible>
              {preview}
            </Text>
            <CountBadge count={unreadCount} />
          </Row>
          {badges.length > 0 && (
            <Row isWrapping>
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </Row>
          )}
        </Stack>
      </Row>
    </TouchableCard>
  )
}

function ConversationPicture({
  conversation,
  title,
}: ConversationRowProps & { title: string }): ReactElement {
  if (isGroupChat(conversation)) return <IconTile icon="people" tone="purple" />
  const isBareNumber = conversation.kind === 'sms' && conversation.memberId === null
  return isBareNumber ? <IconTile icon="call" tone="neutral" /> : <Avatar name={title} />
}

function formatPreview(conversation: Conversation, userId: string): string {
  const { kind, preview, lastSenderId, participantNames } = conversation
  if (lastSenderId === null) return preview || 'No messages yet'
  if (lastSenderId === userId) return `You: ${preview}`
  if (kind !== 'team') return `Team: ${preview}`
  const senderName = getFirstName(participantNames[lastSenderId] ?? '')
  return isGroupChat(conversation) ? `${senderName}: ${preview}` : preview
}

function listBadges(
  { isUnverified, isOptedOut, hasFailedMessage }: Conversation,
  hasDraft: boolean,
): BadgeProps[] {
  const badges: (BadgeProps | false)[] = [
    isUnverified && { label: 'Unverified visitor', tone: 'amber' },
    isOptedOut && { label: 'Opted out', tone: 'red' },
    hasFailedMessage && { label: 'Not delivered', tone: 'red' },
    hasDraft && { label: 'Draft', tone: 'purple' },
  ]
  return badges.filter((badge) => badge !== false)
}
