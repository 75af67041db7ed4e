import { randomInt } from 'node:crypto'
import { FieldValue } from 'firebase-admin/firestore'
import { getMonth } from '@domain/core/values/dayRange'
import {
  ORDER_TOTALS_SHARD_COUNT,
  orderTotalsCollection,
  type Order,
  type Sales,
} from '@domain/orders/records'
import type { Transaction } from '@functions/core/database/Transaction'

/** Replaces the contribution of `previous` to the totals with that of `order`, in the same commit. */
export function updateOrderTotals(
  transaction: Transaction,
  previous: Order | undefined,
  order: Order,
): void {
  for (const day of new Set([previous?.countedDay, order.countedDay])) {
    if (!day) continue
    const removed = getContribution(previous, day)
    const added = getContribution(order, day)
    incrementTotals(transaction, day, {
      orderCount: added.orderCount - removed.orderCount,
      revenue: added.revenue - removed.revenue,
    })
  }
}

function getContribution(order: Order | undefined, day: string): Sales {
  if (order?.countedDay !== day) return { orderCount: 0, revenue: 0 }
  return { orderCount: 1, revenue: order.revenue }
}

function incrementTotals(
  transaction: Transaction,
  day: string,
  { orderCount, revenue }: Sales,
): void {
  if (orderCount === 0 && revenue === 0) return
  const { firestore, businessId } = transaction
  const month = getMonth(day)
  const id = `${businessId}_${month}_${randomInt(ORDER_TOTALS_SHARD_COUNT)}`
  const increments = {
    orderCount: FieldValue.increment(orderCount),
    revenue: FieldValue.increment(revenue),
  }
  const document = firestore.collection(orderTotalsCollection.name).doc(id)
  const data = {
    id,
    businessId,
    month,
    days: { [day]: increments },
    // Constant, because concurrent commits could move a real time backwards, and the phone
    // ignores a record whose `updatedAt` is older than that of its cached copy.
    createdAt: new Date(month),
    updatedAt: new Date(month),
  }
  transaction.addWrite((writer) => writer.set(document, data, { merge: true }))
}
