import { defineQuery } from '@domain/core/query/defineQuery'
import { orderCollection, orderTotalsCollection } from './records'

export const ordersQuery = defineQuery(orderCollection, {
  optional: { paymentStatus: '==', fulfilment: 'in' },
  orderBy: ['placedAt', 'desc'],
})

export const periodOrdersQuery = defineQuery(orderCollection, {
  where: { placedAt: 'between', countedDay: 'between' },
  optional: { paymentStatus: '==', fulfilment: 'in' },
  orderBy: ['placedAt', 'desc'],
})

export const periodRevenueQuery = defineQuery(orderCollection, {
  where: { placedAt: 'between', countedDay: 'between' },
  orderBy: ['placedAt', 'desc'],
  sum: 'revenue',
})

export const memberOrdersQuery = defineQuery(orderCollection, {
  where: { memberId: '==' },
  orderBy: ['placedAt', 'desc'],
  sum: 'revenue',
})

export const ordersToShipQuery = defineQuery(orderCollection, {
  where: { isShippable: '==', fulfilment: 'in' },
  orderBy: ['placedAt', 'asc'],
})

export const orderTotalsQuery = defineQuery(orderTotalsCollection, {
  where: { month: 'between' },
  orderBy: ['month', 'asc'],
})
