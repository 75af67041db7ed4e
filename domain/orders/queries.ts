import { defineQuery } from '../query/defineQuery'
import { orderCollection } from './records'

export const ordersQuery = defineQuery(orderCollection, {
  optional: { paymentStatus: '==', fulfilment: 'in', placedAt: 'between' },
  orderBy: ['placedAt', 'desc'],
})

export const memberOrdersQuery = defineQuery(orderCollection, {
  where: { memberId: '==' },
  orderBy: ['placedAt', 'desc'],
  sum: 'revenue',
})
