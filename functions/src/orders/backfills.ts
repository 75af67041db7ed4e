import { cartCollection } from '@domain/carts/records'
import { activityCollection } from '@domain/members/records'
import { orderCollection } from '@domain/orders/records'
import { applyPurchase, createPurchase } from '@functions/carts/recordPurchase'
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

/** Version 1.0 counted each recovered cart at its own value, whatever became of the order. */
export const cartBackfill = defineBackfill({
  name: 'cartRecoveredValue',
  collection: cartCollection,
  async migrate({ orderId, status, recoveredAt, updatedAt }, transaction) {
    if (orderId === null) {
      const isUndated = status === 'recovered' && recoveredAt === null
      return isUndated ? { recoveredAt: updatedAt, isMarkedRecovered: true } : undefined
    }
    await loadOrders(transaction, [orderId])
    const order = transaction.find(orderCollection, orderId)
    if (order) await applyPurchase(transaction, createPurchase(order), [order.customerEmail], true)
    return undefined
  },
})
