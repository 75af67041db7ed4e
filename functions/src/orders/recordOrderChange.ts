import isEqual from 'fast-deep-equal'
import { cartCollection } from '@domain/carts/records'
import { getDay } from '@domain/core/values/time'
import { listRefundedProducts, listSoldProducts } from '@domain/orders/products'
import type { Order } from '@domain/orders/records'
import { omitStaleMark } from '@functions/core/database/monthSummaries'
import type { Transaction } from '@functions/core/database/Transaction'
import { updateOrderTotals } from './updateOrderTotals'

/**
 * Updates everything that summarises orders. Each change of an order's day, lines or amounts passes
 * through it. `previous` is undefined for a new order, and `order` for a deleted one.
 */
export function recordOrderChange(
  transaction: Transaction,
  previous: Order | undefined,
  order: Order | undefined,
): void {
  if (previous && order && isEqual(listSummaryInputs(previous), listSummaryInputs(order))) return
  updateOrderTotals(transaction, previous, order)
  // A mark in the order totals also covers that month's carts, which an order recovers at `placedAt`.
  const { timeZone } = transaction.getBusiness()
  for (const version of [previous, order]) {
    if (version && version.countedDay === getDay(version.placedAt, timeZone)) {
      omitStaleMark(transaction, cartCollection.name, version.placedAt)
    }
  }
}

function listSummaryInputs(order: Order): unknown[] {
  const { countedDay, currency, revenue, refundedAmount } = order
  const products = [listSoldProducts(order), listRefundedProducts(order)]
  return [countedDay, currency, revenue, refundedAmount, products]
}
