import { randomInt } from 'node:crypto'
import { FieldValue } from 'firebase-admin/firestore'
import { getMonth } from '@domain/core/values/dayRange'
import {
  ORDER_TOTALS_SHARD_COUNT,
  orderTotalsCollection,
  type Order,
  type Sales,
} from '@domain/orders/records'
import type { DocumentWrite } from '@functions/core/database/commitWrites'
import type { Transaction } from '@functions/core/database/Transaction'

type SalesByDay = Map<string, Sales>

/** A transaction that stores many orders increments one shard for each month. */
const incrementsByTransaction = new WeakMap<Transaction, SalesByDay>()

/**
 * Replaces the contribution of `previous` to the totals with that of `order`, in the same commit,
 * and marks the summaries of their months as stale.
 */
export function updateOrderTotals(
  transaction: Transaction,
  previous: Order | undefined,
  order: Order | undefined,
): void {
  const increments = getIncrements(transaction)
  addContribution(increments, previous, -1)
  addContribution(increments, order, 1)
}

function addContribution(increments: SalesByDay, order: Order | undefined, sign: 1 | -1): void {
  if (!order?.countedDay) return
  const { orderCount = 0, revenue = 0 } = increments.get(order.countedDay) ?? {}
  increments.set(order.countedDay, {
    orderCount: orderCount + sign,
    revenue: revenue + sign * order.revenue,
  })
}

function getIncrements(transaction: Transaction): SalesByDay {
  const existingIncrements = incrementsByTransaction.get(transaction)
  if (existingIncrements) return existingIncrements
  const increments: SalesByDay = new Map()
  incrementsByTransaction.set(transaction, increments)
  transaction.addWrite(createTotalsWrite(transaction, increments))
  return increments
}

/** It reads `increments` when the transaction commits. */
function createTotalsWrite(
  { firestore, businessId }: Transaction,
  increments: SalesByDay,
): DocumentWrite {
  return (writer) => {
    for (const month of new Set([...increments.keys()].map(getMonth))) {
      const dayEntries = [...increments]
        .filter(([day]) => getMonth(day) === month)
        .map(([day, { orderCount, revenue }]) => [
          day,
          { orderCount: FieldValue.increment(orderCount), revenue: FieldValue.increment(revenue) },
        ])
      const id = `${businessId}_${month}_${randomInt(ORDER_TOTALS_SHARD_COUNT)}`
      const data = {
        id,
        businessId,
        month,
        days: Object.fromEntries(dayEntries),
        isSummaryStale: true,
        // Constant, because concurrent commits could move a real time backwards, and the phone
        // ignores a record whose `updatedAt` is older than that of its cached copy.
        createdAt: new Date(month),
        updatedAt: new Date(month),
      }
      writer.set(firestore.collection(orderTotalsCollection.name).doc(id), data, { merge: true })
    }
  }
}
