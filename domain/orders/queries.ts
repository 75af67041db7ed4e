import { defineQuery } from '../query/defineQuery'
import { orderCollection, orderTotalsCollection } from './records'

export const ordersQuery = defineQuery(orderCollection, {
  optional: { paymentStatus: '==', fulfilment: 'in', placedAt: 'between' },
  orderBy: ['placedAt', 'desc'],
})

export const periodRevenueQuery = defineQuery(orderCollection, {
  where: { placedAt: 'between' },
  orderBy: ['placedAt', 'desc'],
  sum: 'revenue',
})

export const memberOrdersQuery = defineQuery(orderCollection, {
  where: { memberId: '==' },
  orderBy: ['placedAt', 'desc'],
  sum: 'revenue',
})

export const orderTotalsQuery = defineQuery(orderTotalsCollection, {
  where: { month: 'between' },
  orderBy: ['month', 'asc'],
})
