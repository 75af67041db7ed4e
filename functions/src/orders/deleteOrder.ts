import { getAnonymousFields } from '@domain/orders/anonymousFields'
import { orderCollection, type Order } from '@domain/orders/records'
import { withdrawPurchase } from '@functions/carts/recordPurchase'
import type { Transaction } from '@functions/core/database/Transaction'
import { deleteActivity } from '@functions/members/activities'
import type { WebhookResult } from '@functions/webhooks/webhookSource'
import { loadOrders } from './loadOrders'
import { orderSyncStateCollection, saveSyncState } from './orderSyncState'
import { recordOrderChange } from './recordOrderChange'
import { abortActions } from './settleActions'

/**
 * Removes an order that the storefront has deleted or trashed, with its share of the totals, its
 * activity and its effect on carts. The order need not have been received.
 */
export async function deleteOrder(
  transaction: Transaction,
  orderId: string,
  { deletedAt = transaction.now, isPermanent = false } = {},
): Promise<WebhookResult> {
  await loadOrders(transaction, [orderId])
  await abortActions(transaction, orderId)
  const order = transaction.find(orderCollection, orderId)
  if (!transaction.find(orderSyncStateCollection, orderId)?.deletion) {
    const deletion = { deletedAt, isPermanent, order: order ? createRestorableCopy(order) : null }
    saveSyncState(transaction, orderId, { deletion })
  }
  if (order) {
    transaction.delete(orderCollection, orderId)
    recordOrderChange(transaction, order, undefined)
    await deleteActivity(transaction, { kind: 'order', refId: orderId })
    await withdrawPurchase(transaction, order)
  }
  return { collection: orderCollection.name, id: orderId }
}

function createRestorableCopy(order: Order): Order {
  const { isAnonymous, memberId, trackingNumber } = order
  return { ...order, ...getAnonymousFields(order), isAnonymous, memberId, trackingNumber }
}
