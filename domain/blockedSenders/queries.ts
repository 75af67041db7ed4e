import { defineQuery } from '@domain/core/query/defineQuery'
import { blockedSenderCollection } from './records'

export const blockedSendersQuery = defineQuery(blockedSenderCollection, {
  optional: { email: '==' },
  orderBy: ['createdAt', 'desc'],
})

export const blockedSendersByEmailsQuery = defineQuery(blockedSenderCollection, {
  where: { email: 'in' },
  orderBy: ['createdAt', 'desc'],
})
