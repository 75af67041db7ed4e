import { readPage } from '@functions/core/database/readRecords'
import { gmtTimeSchema } from '@functions/storefronts/woocommerce/fields'
import { MAX_PAGE_SIZE, resourceSchema } from '../api/ShopClient'
import { ShopFailure } from '../api/ShopFailure'
import { sourceOrdersQuery } from './queries'
import type { SyncRun } from './syncRun'

const datedOrderSchema = resourceSchema.extend({ date_created_gmt: gmtTimeSchema })

/**
 * Rejects if the latest stored orders came from another address and the shop has none of them, since
 * its sync would overwrite and delete them. A shop that has moved to a new address passes.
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
  const otherAdminUrl = latestOrders.find(
    ({ adminUrl }) => adminUrl !== null && !adminUrl.startsWith(`${baseUrl}/wp-admin/`),
  )?.adminUrl
  if (!otherAdminUrl) return

  const timesBySourceId = new Map(latestOrders.map((order) => [order.sourceId, order.placedAt]))
  const { rows } = await client.readPage('orders', datedOrderSchema, {
    include: latestOrders.flatMap(({ sourceId }) => sourceId ?? []),
    _fields: ['id', 'date_created_gmt'],
  })
  if (rows.some((row) => timesBySourceId.get(row.id) === row.date_created_gmt)) return
  throw new ShopFailure(
    `This business has the orders of ${new URL(otherAdminUrl).host}, and this is a different shop. Connect that shop again, and add another business for this one.`,
    { isTemporary: false },
  )
}
