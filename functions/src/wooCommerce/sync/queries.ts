import { defineQuery } from '@domain/core/query/defineQuery'
import { orderCollection } from '@domain/orders/records'

export const sourceOrdersQuery = defineQuery(orderCollection, {
  where: { source: '==', placedAt: 'between' },
  orderBy: ['placedAt', 'desc'],
})

export const refundedOrdersQuery = defineQuery(orderCollection, {
  where: { source: '==', refundCount: '>' },
  orderBy: ['refundCount', 'asc'],
  sum: 'refundCount',
})
