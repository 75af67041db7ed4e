import { getCursor, type Query } from '@domain/core/query/query'
import type { Order } from '@domain/orders/records'
import { readAggregate, readPage } from '@functions/core/database/readRecords'
import { resourceSchema } from '../api/ShopClient'
import { ignoreMissingRoute } from '../api/ShopFailure'
import { listRefundIds } from '../api/shopOrders'
import { refundedOrdersQuery } from './queries'
import { readOrdersById, type StepContext, type SyncStep } from './syncStep'

/**
 * Finds deleted refunds, which leave their order's modification time unchanged. It reads the
 * refunded orders only if the shop has another number of refunds.
 */
export const compareRefundCounts: SyncStep = async (context) => {
  const { client, firestore, sync } = context
  const { businessId, refundCursor, pageSize } = sync
  const query = refundedOrdersQuery({
    businessId,
    source: 'woocommerce',
    refundCount: 0,
    limit: pageSize,
  })
  if (!refundCursor && (await hasEqualRefundCount(context, query))) return { isPhaseComplete: true }

  const orders = await readPage(firestore, { ...query, startAfter: refundCursor ?? undefined })
  const lastOrder = orders.length === pageSize ? orders.at(-1) : undefined
  return {
    isPhaseComplete: !lastOrder,
    cursor: { refundCursor: lastOrder ? getCursor(query, lastOrder) : null },
    orders: await readOrdersById(client, await findChangedOrders(context, orders)),
  }
}

async function hasEqualRefundCount(
  { client, firestore, unreadableOrderIds }: StepContext,
  query: Query<Order>,
): Promise<boolean> {
  const storedCount = (await readAggregate(firestore, query)).sum
  if (storedCount === 0) return true
  const shopCount = await client
    .readCount('refunds', { parent_exclude: unreadableOrderIds })
    .catch(ignoreMissingRoute)
  // The shop also counts the refunds of trashed orders.
  const trashQuery = { status: 'trash', _fields: ['id', 'refunds'] }
  const trashedOrders = await client.readAll('orders', resourceSchema, trashQuery)
  return shopCount === storedCount + trashedOrders.flatMap(listRefundIds).length
}

/** The `sourceId` of each of `orders` that has a refund which the shop does not. */
async function findChangedOrders({ client }: StepContext, orders: Order[]): Promise<string[]> {
  const include = orders.flatMap(({ sourceId }) => sourceId ?? [])
  if (include.length === 0) return []
  const query = { include, _fields: ['id', 'refunds'] }
  const { rows } = await client.readPage('orders', resourceSchema, query)
  const changedRows = rows.filter((row) => {
    const order = orders.find(({ sourceId }) => sourceId === row.id)
    return order?.refunds.some(({ id }) => !listRefundIds(row).includes(id))
  })
  return changedRows.map(({ id }) => id)
}
