import { fulfilmentSchema, orderCollection, type Order } from '@domain/orders/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { createEventVersion, parseEventVersion } from '@functions/webhooks/eventVersion'
import { getOrderId } from './orderEvent'
import { orderSyncStateCollection, saveSyncState } from './orderSyncState'
import { recalculateOrder } from './recalculateOrder'

const FULFILMENT_RANK_INDEX = 2

/** Gives an order that version 1.0 stored the fields of the current version. */
export function upgradeOrder(transaction: Transaction, orderId: string): void {
  const order = transaction.find(orderCollection, orderId)
  if (!order || order.storefrontFulfilment !== null) return

  const state = transaction.find(orderSyncStateCollection, orderId)
  const eventVersion = state?.eventVersion || createEventVersion({ updatedAt: order.placedAt })
  const unlistedAmount = state?.refunds.length ? 0 : order.refundedAmount
  saveSyncState(transaction, orderId, {
    eventVersion,
    refundSums: [{ eventVersion, amount: unlistedAmount }],
    firstUnpaidAt: order.placedAt,
    wasPaid: order.paymentStatus !== 'unpaid',
  })

  // After a change by staff, only the event version still holds the storefront's fulfilment.
  const fulfilmentRank = parseEventVersion(eventVersion).ranks[FULFILMENT_RANK_INDEX] ?? -1
  const storefrontFulfilment = fulfilmentSchema.options[fulfilmentRank] ?? order.fulfilment
  const isFinished = storefrontFulfilment === 'cancelled' || storefrontFulfilment === 'shipped'
  transaction.update(orderCollection, orderId, {
    sourceId: order.sourceId ?? findSourceId(order),
    storefrontFulfilment,
    fulfilment: isFinished ? storefrontFulfilment : order.fulfilment,
  })
  recalculateOrder(transaction, orderId, order)
}

/** The document id is a hash of the storefront's id, which is often the order's number. */
function findSourceId({ id, businessId, source, number, reference }: Order): string | null {
  const candidates = [String(number), reference]
  return candidates.find((sourceId) => getOrderId(businessId, source, sourceId) === id) ?? null
}
