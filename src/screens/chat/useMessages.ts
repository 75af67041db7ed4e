import { chatMessagesQuery } from '@domain/chat/queries'
import { conversationCollection, type ChatMessage, type Conversation } from '@domain/chat/records'
import { useCollectionView } from '@/store/hooks/useCollectionView'
import { useRecordList, type ListState } from '@/store/hooks/useRecordList'

/** The live history of a conversation, newest first, including messages in the outbox. */
export function useMessages({ id, businessId, preview }: Conversation): ListState<ChatMessage> {
  // The rules refuse the listener, which then ends, while the conversation is only in the outbox.
  const isStored = useCollectionView(businessId, conversationCollection).cached.records.has(id)
  const query = chatMessagesQuery({ businessId, conversationId: id })
  const list = useRecordList(query, { isEnabled: isStored })
  const hasMessages = preview !== ''
  return hasMessages ? list : { ...list, records: [], status: 'ready' }
}
