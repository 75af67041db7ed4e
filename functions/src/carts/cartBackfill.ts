import { cartCollection } from '@domain/carts/records'
import { orderCollection } from '@domain/orders/records'
import { defineBackfill } from '@functions/core/jobs/backfill'
import { applyPurchase, createPurchase } from './recordPurchase'

/** Version 1.0 counted each recovered cart at its own value, whatever became of the order. */
export const cartBackfill = defineBackfill({
  name: 'cartRecoveredValue',
  collection: cartCollection,
  async migrate(cart, transaction) {
    const order = cart.orderId && (await transaction.load(orderCollection, cart.orderId))
    if (order) {
      await transaction.loadBusiness()
      await applyPurchase(transaction, createPurchase(order), order.customerEmail, true)
      return undefined
    }
    const isUndated = cart.status === 'recovered' && cart.recoveredAt === null
    return isUndated ? { recoveredAt: cart.updatedAt, isMarkedRecovered: true } : undefined
  },
})
