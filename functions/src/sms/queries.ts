import { chatMessageCollection } from '@domain/chat/records'
import { defineQuery } from '@domain/core/query/defineQuery'
import { memberCollection } from '@domain/members/records'

export const membersByPhoneQuery = defineQuery(memberCollection, {
  where: { phone: '==' },
  orderBy: ['lastActiveAt', 'desc'],
})

export const gatewayMessageQuery = defineQuery(chatMessageCollection, {
  where: { gatewayMessageId: '==' },
  orderBy: ['sentAt', 'desc'],
})
