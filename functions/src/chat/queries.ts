import { chatMessageCollection } from '@domain/chat/records'
import { defineQuery } from '@domain/core/query/defineQuery'

export const newerMessagesQuery = defineQuery(chatMessageCollection, {
  where: { conversationId: '==', sentAt: '>' },
  orderBy: ['sentAt', 'asc'],
})
