import { defineQuery } from '@domain/core/query/defineQuery'
import { chatMessageCollection, conversationCollection, readMarkerCollection } from './records'

/** The rules require `participantIds` when `kind` is `team`. */
export const conversationsQuery = defineQuery(conversationCollection, {
  where: { kind: '==' },
  optional: { participantIds: 'array-contains' },
  orderBy: ['lastMessageAt', 'desc'],
})

export const unreadConversationsQuery = defineQuery(conversationCollection, {
  where: { kind: 'in', unreadCount: '>' },
  orderBy: ['unreadCount', 'desc'],
})

/** With a `firstUnansweredAt` of 0, the chats in which a customer waits, longest first. */
export const waitingConversationsQuery = defineQuery(conversationCollection, {
  where: { kind: 'in', firstUnansweredAt: '>' },
  orderBy: ['firstUnansweredAt', 'asc'],
})

export const chatMessagesQuery = defineQuery(chatMessageCollection, {
  where: { conversationId: '==' },
  optional: { sentAt: '<=' },
  orderBy: ['sentAt', 'desc'],
})

export const readMarkersQuery = defineQuery(readMarkerCollection, {
  where: { userId: '==' },
  orderBy: ['updatedAt', 'desc'],
})
