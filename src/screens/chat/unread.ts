import {
  conversationsQuery,
  readMarkersQuery,
  unreadConversationsQuery,
} from '@domain/chat/queries'
import type { Conversation, ConversationKind, ReadMarker } from '@domain/chat/records'
import { PAGE_SIZE, type Query } from '@domain/core/query/query'

export interface UnreadQueries {
  /** The unread member chats and SMS threads. */
  customerConversations: Query<Conversation>
  /** The user's team chats, read or not. Load every page of these and of `readMarkers`. */
  teamChats: Query<Conversation>
  readMarkers: Query<ReadMarker>
}

/** The conversations of one kind that `userId` may read, most recent first. */
export function createConversationsQuery(
  businessId: string,
  kind: ConversationKind,
  userId: string,
): Query<Conversation> {
  return conversationsQuery({
    businessId,
    kind,
    participantIds: kind === 'team' ? userId : undefined,
  })
}

/** The queries whose records `getUnreadCount` needs to find a user's unread conversations. */
export function createUnreadQueries(businessId: string, userId: string): UnreadQueries {
  return {
    customerConversations: unreadConversationsQuery({
      businessId,
      kind: ['member', 'sms'],
      unreadCount: 0,
    }),
    teamChats: createConversationsQuery(businessId, 'team', userId),
    readMarkers: readMarkersQuery({ businessId, userId, limit: 2 * PAGE_SIZE }),
  }
}

/** How many messages the customer has written or, in a team chat, everyone but `userId`. */
export function countReceivedMessages(conversation: Conversation, userId: string): number {
  if (conversation.kind !== 'team') return conversation.customerMessageCount
  return Object.entries(conversation.sentCounts)
    .filter(([senderId]) => senderId !== userId)
    .reduce((total, [, sentCount]) => total + sentCount, 0)
}

/** Staff share the count of a customer conversation. In a team chat, each user has their own. */
export function getUnreadCount(
  conversation: Conversation,
  userId: string,
  readMarkers: ReadMarker[],
): number {
  if (conversation.kind !== 'team') return conversation.unreadCount
  const marker = readMarkers.find(({ conversationId }) => conversationId === conversation.id)
  return Math.max(0, countReceivedMessages(conversation, userId) - (marker?.readCount ?? 0))
}
