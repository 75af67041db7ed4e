import { SECOND_MS } from '@domain/core/values/time'
import type { Order } from '@domain/orders/records'
import { readPage } from '@functions/core/database/readRecords'
import { getOrderId } from '@functions/orders/orderEvent'
import { gmtTimeSchema } from '@functions/storefronts/woocommerce/fields'
import { createTimeQuery, MAX_PAGE_SIZE, resourceSchema } from '../api/ShopClient'
import { ShopFailure } from '../api/ShopFailure'
import { sourceOrdersQuery } from './queries'
import type { SyncRun } from './syncRun'

const datedOrderSchema = resourceSchema.extend({ date_created_gmt: gmtTimeSchema })

/**
 * Rejects if the latest stored orders came from another or an unknown address and the shop has none
 * of them, since its sync would overwrite and delete them. A shop that has moved passes.
 */
export async function requireSameShop({ server, settings, client }: SyncRun): Promise<void> {
  const { businessId, baseUrl } = settings
  const latestOrders = await readPage(
    server.firestore,
    sourceOrdersQuery({
      businessId,
      source: 'woocommerce',
      placedAt: [0, Date.now()],
      limit: MAX_PAGE_SIZE,
    }),
  )
  const otherOrders = latestOrders.filter(
    ({ adminUrl }) => !adminUrl?.startsWith(`${baseUrl}/wp-admin/`),
  )
  if (otherOrders.length === 0) return

  // The shop is queried by time, because an order of version 1.0 may have no `sourceId`.
  const timesById = new Map(latestOrders.map(({ id, placedAt }) => [id, placedAt]))
  const { rows } = await client.readPage('orders', datedOrderSchema, {
    ...createTimeQuery({ before: Math.max(...timesById.values()) + SECOND_MS }),
    orderby: 'date',
    order: 'desc',
    _fields: ['id', 'date_created_gmt'],
  })
  const hasStoredOrder = rows.some(
    (row) => timesById.get(getOrderId(businessId, 'woocommerce', row.id)) === row.date_created_gmt,
  )
  if (!hasStoredOrder) throw new ShopFailure(describeOtherShop(otherOrders), { isTemporary: false })
}

function describeOtherShop(orders: Order[]): string {
  const adminUrl = orders.find((order) => order.adminUrl !== null)?.adminUrl
  return adminUrl
    ? `This business has the orders of ${new URL(adminUrl).host}, and this is a different shop. Connect that shop again, and add another business for this one.`
    : 'This shop has none of this business’s WooCommerce orders. Add another business for it. If it is the same shop, connect it again after its next order.'
}
