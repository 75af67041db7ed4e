import { chatMessageCollection } from '@domain/chat/records'
import { defineQuery } from '@domain/core/query/defineQuery'

export const newerMessagesQuery = defineQuery(chatMessageCollection, {
  where: { conversationId: '==', sentAt: '>' },
  orderBy: ['sentAt', 'asc'],
})

export const messagesByStatusQuery = defineQuery(chatMessageCollection, {
  where: { conversationId: '==', status: '==' },
  optional: { sentAt: '<' },
  orderBy: ['sentAt', 'asc'],
})
