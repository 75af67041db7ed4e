import { businessCollection } from '@domain/core/tenancy/business'
import { orderCollection } from '@domain/orders/records'
import type { Transaction } from '@functions/core/database/Transaction'
import type { WebhookResult } from '@functions/webhooks/webhookSource'
import { calculateOrderAmounts } from './calculateOrderAmounts'
import { orderSyncStateCollection, type Refund } from './orderSyncState'
import { updateOrderTotals } from './updateOrderTotals'

/**
 * Returns `stored` itself if `reported` adds nothing. A refund's amount grows as its payments
 * succeed, so of two reports with one id the larger is the later.
 */
export function mergeRefunds(stored: Refund[], reported: Refund[]): Refund[] {
  return reported.reduce((refunds, refund) => {
    const isKnown = refunds.some(({ id, amount }) => id === refund.id && amount >= refund.amount)
    if (isKnown) return refunds
    const otherRefunds = refunds.filter(({ id }) => id !== refund.id)
    return [...otherRefunds, refund].sort((first, second) => first.id.localeCompare(second.id))
  }, stored)
}

/** Stores the refunds that are new, whether or not their order has been received. */
export async function ingestRefunds(
  transaction: Transaction,
  orderId: string,
  reportedRefunds: Refund[],
): Promise<WebhookResult> {
  await transaction.loadAll([
    [businessCollection, transaction.businessId],
    [orderCollection, orderId],
    [orderSyncStateCollection, orderId],
  ])
  const order = transaction.find(orderCollection, orderId)
  const storedRefunds = transaction.find(orderSyncStateCollection, orderId)?.refunds ?? []
  const refunds = mergeRefunds(storedRefunds, reportedRefunds)

  if (refunds !== storedRefunds) {
    const state = transaction.upsert(orderSyncStateCollection, orderId, { refunds })
    if (order) {
      const amounts = calculateOrderAmounts(order, state, transaction.getBusiness().currency)
      updateOrderTotals(transaction, order, transaction.update(orderCollection, orderId, amounts))
    }
  }
  return { collection: (order ? orderCollection : orderSyncStateCollection).name, id: orderId }
}
