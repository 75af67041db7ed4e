import { defineQuery } from '@domain/core/query/defineQuery'
import { orderCollection } from '@domain/orders/records'
import { ticketCollection } from '@domain/tickets/records'
import { snoozeCollection } from './records'

export const waitingTicketsQuery = defineQuery(ticketCollection, {
  where: { status: '==', assigneeId: '==', priority: 'in' },
  orderBy: ['lastCustomerReplyAt', 'asc'],
})

export const waitingOrdersQuery = defineQuery(orderCollection, {
  where: { paymentStatus: '==', fulfilment: 'in' },
  orderBy: ['placedAt', 'asc'],
})

export const snoozesQuery = defineQuery(snoozeCollection, {
  where: { userId: '==' },
  orderBy: ['expiresAt', 'desc'],
})
