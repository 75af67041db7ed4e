import { getNewPhone } from '@domain/chat/access'
import type { ChatMessage, Conversation } from '@domain/chat/records'
import { getReplyMailRecipient } from '@domain/chat/replyMail'
import { memberCollection, type Member } from '@domain/members/records'
import { useQueueItem, type QueueItemControls } from '@/screens/needsMe/useQueueItem'
import { useChatOrder } from '@/screens/pinnedOrder/useChatOrder'
import type { PinnedOrder } from '@/screens/pinnedOrder/usePinnedOrder'
import { useRecord, type RecordState } from '@/store/hooks/useRecord'
import type { ListState } from '@/store/hooks/useRecordList'
import { useSession } from '@/store/hooks/useSession'
import { useMessages } from './useMessages'

/** What the conversation screen shows, and so what its commands tell the server they were based on. */
export interface ConversationState {
  conversation: Conversation
  messages: ListState<ChatMessage>
  member: RecordState<Member>
  /** Where replies are, or can be, mailed. */
  recipient: string | undefined
  /** The member's number, if it has replaced this thread's. */
  newPhone: string | undefined
  lastSeenSentAt: number
  queueItem: QueueItemControls
  pinned: PinnedOrder
}

export function useConversationState(conversation: Conversation): ConversationState {
  const { userId } = useSession()
  const messages = useMessages(conversation)
  const member = useRecord(memberCollection, conversation.memberId)
  return {
    conversation,
    messages,
    member,
    recipient: getReplyMailRecipient(conversation, member.record),
    newPhone: getNewPhone(conversation, member.record),
    // Only the user's own messages can be unconfirmed.
    lastSeenSentAt: messages.records.find(({ senderId }) => senderId !== userId)?.sentAt ?? 0,
    pinned: useChatOrder(conversation, messages.records),
    queueItem: useQueueItem({ kind: 'chat', id: conversation.id }),
  }
}
