import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef } from 'react'
import { AppState } from 'react-native'
import { markConversationRead } from '@domain/chat/conversationCommands'
import {
  getReadMarkerId,
  readMarkerCollection,
  type ChatMessage,
  type Conversation,
} from '@domain/chat/records'
import { showError } from '@/services/notices'
import type { ListState } from '@/store/hooks/useRecordList'
import { useSession } from '@/store/hooks/useSession'
import type { Session } from '@/store/session/Session'
import { countReceivedMessages } from './unread'
import { useUnreadMessageCount } from './useUnreadMessageCount'

function saveReadCount(
  session: Session,
  { id: conversationId, businessId, kind }: Conversation,
  readCount: number,
): Promise<unknown> {
  const { userId, outbox } = session
  if (kind !== 'team') {
    return outbox.enqueue(businessId, markConversationRead, { conversationId, readCount })
  }
  const markerId = getReadMarkerId(conversationId, userId)
  const fields = { userId, conversationId, readCount }
  return session.saveOwnDocument(businessId, readMarkerCollection, markerId, fields)
}

/** Marks the conversation as read while its newest message is on screen and the app is open. */
export function useMarkAsRead(conversation: Conversation, messages: ListState<ChatMessage>): void {
  const session = useSession()
  const isUnread = useUnreadMessageCount(conversation) > 0
  const newestSentAt = messages.records[0]?.sentAt ?? Infinity
  const isUpToDate = messages.status === 'ready' && newestSentAt >= conversation.lastMessageAt
  // Each count is queued once, so a refusal cannot start a loop.
  const queuedCount = useRef<number>(undefined)

  useFocusEffect(
    useCallback(() => {
      if (!isUnread || !isUpToDate) return undefined
      const readCount = countReceivedMessages(conversation, session.userId)
      function markAsRead(): void {
        if (AppState.currentState === 'background' || queuedCount.current === readCount) return
        queuedCount.current = readCount
        saveReadCount(session, conversation, readCount).catch(showError)
      }
      markAsRead()
      const subscription = AppState.addEventListener('change', markAsRead)
      return () => subscription.remove()
    }, [session, conversation, isUnread, isUpToDate]),
  )
}
