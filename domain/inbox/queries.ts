import { defineQuery } from '@domain/core/query/defineQuery'
import { emailMessageCollection, emailThreadCollection } from './records'

export const emailThreadsQuery = defineQuery(emailThreadCollection, {
  where: { folder: '==' },
  optional: { unread: '==' },
  orderBy: ['lastMessageAt', 'desc'],
})

export const emailMessagesQuery = defineQuery(emailMessageCollection, {
  where: { threadId: '==' },
  optional: { deliveryStatus: '==' },
  orderBy: ['createdAt', 'desc'],
})
