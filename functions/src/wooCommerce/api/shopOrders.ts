import { z } from 'zod'
import { DAY_MS } from '@domain/core/values/time'
import type { OrderEvent } from '@functions/orders/orderEvent'
import { findMetaValue, metaDataSchema } from '@functions/storefronts/woocommerce/fields'
import { wooOrderSchema } from '@functions/storefronts/woocommerce/order'
import { convertFulfillments, readFulfillments } from './fulfillments'
import { resourceSchema, type ShopClient, type ShopResource } from './ShopClient'
import { ignoreMissingRoute, ShopFailure } from './ShopFailure'

/** Tracking costs a request for each order, and carriers forget a parcel after about this long. */
const TRACKING_PERIOD_MS = 90 * DAY_MS

const refundListSchema = z.array(z.looseObject({})).catch([])

export interface ConvertedOrders {
  events: OrderEvent[]
  unreadableIds: string[]
}

export function getOrderPath(sourceId: string): string {
  return `orders/${encodeURIComponent(sourceId)}`
}

/** Null only if WooCommerce itself says that there is no such order. A trashed order exists. */
export function readOrderBody(client: ShopClient, sourceId: string): Promise<ShopResource | null> {
  return client.read(getOrderPath(sourceId), resourceSchema).catch((error: unknown) => {
    if (error instanceof ShopFailure && error.details.code?.endsWith('_invalid_id')) return null
    throw error
  })
}

export function listRefundIds(body: ShopResource): string[] {
  return refundListSchema.parse(body.refunds).map(({ id }) => String(id))
}

/** Converts order bodies, with the refund dates and the tracking that they lack. Drafts are omitted. */
export async function convertOrders(
  client: ShopClient,
  bodies: ShopResource[],
): Promise<ConvertedOrders> {
  const refundsById = await readRefundDetails(client, bodies)
  const converted: ConvertedOrders = { events: [], unreadableIds: [] }
  for (const body of bodies) {
    const refunds = refundListSchema
      .parse(body.refunds)
      .map((refund) => ({ ...refundsById.get(String(refund.id)), ...refund }))
    const { data: event, success } = wooOrderSchema.safeParse({ ...body, refunds })
    if (!success) converted.unreadableIds.push(body.id)
    if (event) converted.events.push(await addShipments(client, body, event))
  }
  return converted
}

async function readRefundDetails(
  client: ShopClient,
  bodies: ShopResource[],
): Promise<Map<string, ShopResource>> {
  const parent = bodies.filter((body) => listRefundIds(body).length > 0).map(({ id }) => id)
  if (parent.length === 0) return new Map()
  const _fields = ['id', 'date_created_gmt', 'line_items']
  let refunds = await client
    .readAll('refunds', resourceSchema, { parent, _fields })
    .catch(ignoreMissingRoute)
  if (!refunds) {
    // Before WooCommerce 9.0, refunds can only be listed for one order at a time.
    refunds = []
    for (const id of parent) {
      const request = client.readAll(`${getOrderPath(id)}/refunds`, resourceSchema, { _fields })
      refunds.push(...((await request.catch(ignoreMissingRoute)) ?? []))
    }
  }
  return new Map(refunds.map((refund) => [refund.id, refund]))
}

async function addShipments(
  client: ShopClient,
  body: ShopResource,
  event: OrderEvent,
): Promise<OrderEvent> {
  const status = findMetaValue(metaDataSchema.parse(body.meta_data), '_fulfillment_status')
  const hasFulfillments = status === 'fulfilled' || status === 'partially_fulfilled'
  if (!hasFulfillments || event.updatedAt < Date.now() - TRACKING_PERIOD_MS) return event
  const fulfillments = (await readFulfillments(client, getOrderPath(body.id))) ?? []
  const shipments = convertFulfillments(fulfillments, event.details.lines)
  if (shipments.length === 0) return event
  const pluginShipments = (event.shipments ?? []).filter(({ trackingNumber }) =>
    shipments.every((shipment) => shipment.trackingNumber !== trackingNumber),
  )
  return { ...event, shipments: [...shipments, ...pluginShipments] }
}
