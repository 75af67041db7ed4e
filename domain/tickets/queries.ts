import { defineQuery } from '@domain/core/query/defineQuery'
import { ticketCollection, ticketMessageCollection } from './records'

export const ticketsQuery = defineQuery(ticketCollection, {
  optional: { status: '==', priority: '==', assigneeId: '==' },
  orderBy: ['lastMessageAt', 'desc'],
})

export const memberTicketsQuery = defineQuery(ticketCollection, {
  where: { memberId: '==' },
  orderBy: ['lastMessageAt', 'desc'],
})

export const ticketMessagesQuery = defineQuery(ticketMessageCollection, {
  where: { ticketId: '==' },
  optional: { deliveryStatus: '==' },
  orderBy: ['createdAt', 'desc'],
})
