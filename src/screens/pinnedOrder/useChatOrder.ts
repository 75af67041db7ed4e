import { useMemo } from 'react'
import type { ChatMessage, Conversation } from '@domain/chat/records'
import { usePinnedOrder, type PinnedOrder } from './usePinnedOrder'

export function useChatOrder(conversation: Conversation, messages: ChatMessage[]): PinnedOrder {
  const texts = useMemo(
    () => messages.filter(({ isFromCustomer }) => isFromCustomer).map(({ text }) => text),
    [messages],
  )
  return usePinnedOrder(conversation, texts)
}
