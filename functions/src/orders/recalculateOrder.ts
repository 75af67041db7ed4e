import { pickChanges } from '@domain/core/records/pickChanges'
import { calculateRevenue } from '@domain/orders/amounts'
import { getAnonymousFields } from '@domain/orders/anonymousFields'
import { listProductKeys, listRefundedProducts, listSoldProducts } from '@domain/orders/products'
import { orderCollection, type Order } from '@domain/orders/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { listOrderRefunds } from './listOrderRefunds'
import { sumAmounts } from './orderEvent'
import { orderSyncStateCollection, saveSyncState, type OrderSyncState } from './orderSyncState'
import { recordOrderChange } from './recordOrderChange'

/**
 * Completes a change of an order or of its sync state: it stores the derived fields, and records the
 * change from `previous`.
 */
export function recalculateOrder(
  transaction: Transaction,
  orderId: string,
  previous: Order | undefined,
): Order {
  const state = transaction.get(orderSyncStateCollection, orderId)
  const stored = transaction.get(orderCollection, orderId)
  const changes = pickChanges(
    stored,
    deriveOrder(stored, state, transaction.getBusiness().currency),
  )
  const hasChanges = Object.keys(changes).length > 0
  const order = hasChanges ? transaction.update(orderCollection, orderId, changes) : stored
  if (order.isAnonymous) {
    const refunds = state.refunds.map((refund) => ({ ...refund, reason: '' }))
    saveSyncState(transaction, orderId, { refunds })
  }
  if (order !== previous) recordOrderChange(transaction, previous, order)
  return order
}

function deriveOrder(stored: Order, state: OrderSyncState, businessCurrency: string): Order {
  const refunds = listOrderRefunds(stored, state)
  const { paidAmount, maxPaidAmount } = state
  const order: Order = {
    ...stored,
    refunds,
    refundedAmount: sumAmounts(refunds),
    refundCount: state.refunds.length,
    refundedLines: refunds.flatMap(({ lines }) => lines),
    lastRefundedAt: refunds.at(-1)?.refundedAt ?? null,
    statedPaidAmount: maxPaidAmount === null ? null : Math.min(paidAmount, maxPaidAmount),
    isShippable: isShippable(stored),
  }
  return {
    ...order,
    ...(order.isAnonymous && getAnonymousFields(order)),
    paidAt:
      order.paymentStatus === 'unpaid' && !order.statedPaidAmount
        ? null
        : (state.paidAt ?? order.placedAt),
    revenue: calculateRevenue(order, businessCurrency),
    soldProductKeys: listProductKeys(listSoldProducts(order)),
    refundedProductKeys: listProductKeys(listRefundedProducts(order)),
  }
}

function isShippable(order: Order): boolean {
  if (order.isTest || order.isOnHold || order.isPaymentFailed) return false
  return order.paymentStatus === 'unpaid' ? order.isCashOnDelivery : order.paymentStatus === 'paid'
}
