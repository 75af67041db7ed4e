import { orderCollection } from '@domain/orders/records'
import type { Transaction } from '@functions/core/database/Transaction'
import type { WebhookResult } from '@functions/webhooks/webhookSource'
import { loadOrders } from './loadOrders'
import { mergeRefunds } from './mergeRefunds'
import { orderSyncStateCollection, saveSyncState, type RefundReport } from './orderSyncState'
import { recalculateOrder } from './recalculateOrder'

/** Stores the refunds that are new, whether or not their order has been received. */
export async function ingestRefunds(
  transaction: Transaction,
  orderId: string,
  reports: RefundReport[],
): Promise<WebhookResult> {
  await loadOrders(transaction, [orderId])
  const order = transaction.find(orderCollection, orderId)
  const storedRefunds = transaction.find(orderSyncStateCollection, orderId)?.refunds ?? []
  saveSyncState(transaction, orderId, { refunds: mergeRefunds(storedRefunds, reports) })
  if (order) recalculateOrder(transaction, orderId, order)
  return { collection: (order ? orderCollection : orderSyncStateCollection).name, id: orderId }
}
