import { defineQuery } from '@domain/core/query/defineQuery'
import { orderCollection, orderTotalsCollection } from '@domain/orders/records'

export const countedOrdersQuery = defineQuery(orderCollection, {
  where: { countedDay: 'between' },
  orderBy: ['countedDay', 'asc'],
})

export const staleOrderTotalsQuery = defineQuery(orderTotalsCollection, {
  where: { isSummaryStale: '==', month: 'between' },
  orderBy: ['month', 'asc'],
})
