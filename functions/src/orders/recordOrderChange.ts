import type { Order } from '@domain/orders/records'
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
  updateOrderTotals(transaction, previous, order)
}
