import { activityCollection } from '@domain/members/records'
import { orderCollection } from '@domain/orders/records'
import { defineBackfill } from '@functions/core/jobs/backfill'
import { loadOrders } from './loadOrders'

export const orderBackfill = defineBackfill({
  name: 'orderRefundsAndShipping',
  collection: orderCollection,
  async migrate(order, transaction) {
    // Loading an order upgrades it.
    await loadOrders(transaction, [order.id])
    return undefined
  },
})

export const activityBackfill = defineBackfill({
  name: 'activityIsImported',
  collection: activityCollection,
  migrate: () => ({}),
})
