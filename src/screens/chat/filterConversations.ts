import { getConversationTitle } from '@domain/chat/conversationTitle'
import type { Conversation } from '@domain/chat/records'
import { splitSearchWords } from '@domain/core/search/searchText'

/** The conversations whose title, address, number or last message has every word of `searchText`. */
export function filterConversations(
  conversations: Conversation[],
  searchText: string,
  userId: string,
): Conversation[] {
  const words = splitSearchWords(searchText)
  if (words.length === 0) return conversations
  return conversations.filter((conversation) => {
    const { customerEmail, phone, preview } = conversation
    const fields = [getConversationTitle(conversation, userId), customerEmail, phone, preview]
    const text = splitSearchWords(fields.join(' ')).join(' ')
    return words.every((word) => text.includes(word))
  })
}
