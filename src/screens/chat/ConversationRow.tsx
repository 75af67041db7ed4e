import type { ReactElement } from 'react'
import { isGroupChat } from '@domain/chat/access'
import { getConversationTitle } from '@domain/chat/conversationTitle'
import { hasDeliveryFailure } from '@domain/chat/failedMessages'
import type { Conversation } from '@domain/chat/records'
import { getFirstName } from '@domain/core/values/text'
import { formatAge } from '@domain/core/values/timeFormat'
import { Avatar } from '@/components/Avatar'
import type { BadgeProps } from '@/components/Badge'
import { TouchableCard } from '@/components/Card'
import { IconTile } from '@/components/IconTile'
import { QUEUE_CARD_PADDING, QueueRowContent } from '@/components/QueueRowContent'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useHasDraft } from '@/store/hooks/useHasDraft'
import { useNow } from '@/store/hooks/useNow'
import { useSession } from '@/store/hooks/useSession'
import { useHasUnsentMessage } from './useHasUnsentMessage'
import { getMessageDraftKey } from './useMessageDraft'
import { useUnreadMessageCount } from './useUnreadMessageCount'

const MAX_SHOWN_MARK_COUNT = 2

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
  const marks = listMarks(conversation, {
    hasDraft: useHasDraft(getMessageDraftKey(conversation.id)),
    hasUnsentMessage: useHasUnsentMessage(conversation.id),
  })
  const isUnread = unreadCount > 0
  return (
    <TouchableCard
      label={isUnread ? `${title}, ${unreadCount} unread` : title}
      aria-valuetext={[...marks.map(({ label }) => label), preview, age].join(', ')}
      edge={isUnread ? 'blue' : undefined}
      onPress={() => navigation.navigate('Conversation', { id: conversation.id })}
      style={QUEUE_CARD_PADDING}
    >
      <QueueRowContent
        picture={<ConversationPicture conversation={conversation} title={title} />}
        title={title}
        age={age}
        detail={preview}
        marks={marks.slice(0, MAX_SHOWN_MARK_COUNT)}
        unreadCount={unreadCount}
      />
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

/** The most important first. */
function listMarks(
  conversation: Conversation,
  { hasDraft, hasUnsentMessage }: Record<'hasDraft' | 'hasUnsentMessage', boolean>,
): BadgeProps[] {
  const { isUnverified, isOptedOut, firstUnansweredAt, unreadCount } = conversation
  const marks: (BadgeProps | false)[] = [
    hasUnsentMessage && { label: 'Not sent', tone: 'red' },
    hasDeliveryFailure(conversation) && { label: 'Not delivered', tone: 'red' },
    isOptedOut && { label: 'Opted out', tone: 'red' },
    hasDraft && { label: 'Draft', tone: 'purple' },
    firstUnansweredAt !== null && unreadCount === 0 && { label: 'Waiting', tone: 'blue' },
    isUnverified && { label: 'Unverified', tone: 'amber' },
  ]
  return marks.filter((mark) => mark !== false)
}
