import { cartCollection } from '@domain/carts/records'
import { defineQuery } from '@domain/core/query/defineQuery'
import { invoiceCollection } from '@domain/invoices/records'
import { orderCollection } from '@domain/orders/records'
import { ticketCollection } from '@domain/tickets/records'

const ORDER_CONDITIONS = { currency: '==', placedAt: 'between', countedDay: 'between' } as const

export const ordersWithRefundQuery = defineQuery(orderCollection, {
  where: { ...ORDER_CONDITIONS, refundedAmount: '>' },
  orderBy: ['placedAt', 'desc'],
})

export const soldProductOrdersQuery = defineQuery(orderCollection, {
  where: { ...ORDER_CONDITIONS, soldProductKeys: 'array-contains' },
  orderBy: ['placedAt', 'desc'],
})

export const refundedProductOrdersQuery = defineQuery(orderCollection, {
  where: { ...ORDER_CONDITIONS, refundedProductKeys: 'array-contains' },
  orderBy: ['placedAt', 'desc'],
})

export const recoveredCartsQuery = defineQuery(cartCollection, {
  where: { recoveredAt: 'between' },
  orderBy: ['recoveredAt', 'desc'],
})

export const newTicketsQuery = defineQuery(ticketCollection, {
  where: { createdAt: 'between' },
  optional: { assigneeId: '==' },
  orderBy: ['createdAt', 'desc'],
})

export const resolvedTicketsQuery = defineQuery(ticketCollection, {
  where: { resolvedAt: 'between' },
  optional: { assigneeId: '==' },
  orderBy: ['resolvedAt', 'desc'],
})

export const repliedTicketsQuery = defineQuery(ticketCollection, {
  where: { firstReplyAt: 'between' },
  optional: { firstReplyAuthorId: '==' },
  orderBy: ['firstReplyAt', 'desc'],
})

export const invoicesDueBetweenQuery = defineQuery(invoiceCollection, {
  where: { status: 'in', dueDate: 'between' },
  orderBy: ['dueDate', 'asc'],
  sum: 'amountDue',
})
