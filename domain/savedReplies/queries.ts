import { defineQuery } from '@domain/core/query/defineQuery'
import { savedReplyCollection } from './records'

export const savedRepliesQuery = defineQuery(savedReplyCollection, {
  optional: { channels: 'array-contains' },
  orderBy: ['title', 'asc'],
})
