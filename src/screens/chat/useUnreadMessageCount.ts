import { useStore } from 'zustand'
import { getReadMarkerId, readMarkerCollection, type Conversation } from '@domain/chat/records'
import { useSession } from '@/store/hooks/useSession'
import { getUnreadCount } from './unread'

/** It reads the cached read marker, and attaches no listener. */
export function useUnreadMessageCount(conversation: Conversation): number {
  const session = useSession()
  // `pending` notifies after every change of the records or of the outbox.
  return useStore(session.pending, () => {
    const markerId = getReadMarkerId(conversation.id, session.userId)
    const marker = session.getView(conversation.businessId, readMarkerCollection).find(markerId)
    return getUnreadCount(conversation, session.userId, marker ? [marker] : [])
  })
}
