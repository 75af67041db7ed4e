import { defineQuery } from '../query/defineQuery'
import { chatMessageCollection, conversationCollection } from './records'

/** The rules require `participantIds` when `kind` is `team`. */
export const conversationsQuery = defineQuery(conversationCollection, {
  where: { kind: '==' },
  optional: { participantIds: 'array-contains' },
  orderBy: ['lastMessageAt', 'desc'],
})

export const chatMessagesQuery = defineQuery(chatMessageCollection, {
  where: { conversationId: '==' },
  orderBy: ['sentAt', 'desc'],
})
