import { chatMessageCollection } from '../../../domain/chat/records'
import { memberCollection } from '../../../domain/members/records'
import { defineQuery } from '../../../domain/query/defineQuery'

export const membersByPhoneQuery = defineQuery(memberCollection, {
  where: { phone: '==' },
  orderBy: ['lastActiveAt', 'desc'],
})

export const gatewayMessageQuery = defineQuery(chatMessageCollection, {
  where: { gatewayMessageId: '==' },
  orderBy: ['sentAt', 'desc'],
})

export const messagesByStatusQuery = defineQuery(chatMessageCollection, {
  where: { conversationId: '==', status: '==', sentAt: '<' },
  orderBy: ['sentAt', 'asc'],
})
