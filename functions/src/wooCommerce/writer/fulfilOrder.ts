import { decodeHTMLStrict } from 'entities/decode'
import { escapeText } from 'entities/escape'
import { z } from 'zod'
import { SECOND_MS } from '@domain/core/values/time'
import type { Order } from '@domain/orders/records'
import type { FulfilRequest } from '@functions/orderActions/storefrontWriter'
import { findMetaValue, metaDataSchema } from '@functions/storefronts/woocommerce/fields'
import { readFulfillments, type Fulfillment } from '../api/fulfillments'
import type { ShopClient, ShopResource } from '../api/ShopClient'
import { getOrderPath } from '../api/shopOrders'

/** The key under which WooCommerce's tracking plugins store parcels on an order. */
const TRACKING_KEY = '_wc_shipment_tracking_items'

const trackingItemsSchema = z.array(z.looseObject({})).catch([])
const notesSchema = z.array(z.object({ note: z.string() }))

/**
 * Each request is skipped if an earlier attempt made it. The status changes last, so an order that
 * shows as completed has its tracking.
 */
export async function fulfilOrder(
  client: ShopClient,
  body: ShopResource,
  order: Order,
  request: FulfilRequest,
): Promise<void> {
  const path = getOrderPath(body.id)
  const hasFulfillment = await createFulfillment(client, path, order, request)
  // Completing the order mails the customer too, so a note is needed only for what that lacks.
  if (!hasFulfillment && (request.trackingNumber || !request.shouldComplete)) {
    await createCustomerNote(client, path, request)
  }
  const trackingItems = hasFulfillment ? undefined : addTrackingItem(body, request)
  if (!request.shouldComplete && !trackingItems) return
  await client.write('PUT', path, {
    ...(request.shouldComplete && { status: 'completed' }),
    ...(trackingItems && { meta_data: [{ key: TRACKING_KEY, value: trackingItems }] }),
  })
}

/** Returns false if the shop has no Fulfillments feature, or no item left to fulfil. */
async function createFulfillment(
  client: ShopClient,
  path: string,
  order: Order,
  { trackingNumber, carrier, trackingUrl }: FulfilRequest,
): Promise<boolean> {
  const fulfillments = await readFulfillments(client, path)
  if (!fulfillments) return false
  const isCreated = fulfillments.some(
    (fulfillment) =>
      fulfillment.isFulfilled && fulfillment._tracking_number === (trackingNumber ?? ''),
  )
  if (isCreated) return true
  const items = listUnfulfilledItems(order, fulfillments)
  if (items.length === 0) return false
  const metaValues = {
    _items: items,
    _tracking_number: trackingNumber ?? '',
    _tracking_url: trackingUrl ?? '',
    _shipment_provider: carrier ? 'other' : '',
    _provider_name: carrier ?? '',
  }
  await client.write('POST', `${path}/fulfillments`, {
    status: 'fulfilled',
    is_fulfilled: true,
    notify_customer: true,
    meta_data: Object.entries(metaValues).map(([key, value]) => ({ key, value })),
  })
  return true
}

function listUnfulfilledItems(
  { lines, refundedLines }: Order,
  fulfillments: Fulfillment[],
): { item_id: number; qty: number }[] {
  const fulfilledLines = fulfillments.flatMap(({ _items }) =>
    _items.map(({ item_id, qty }) => ({ id: item_id, qty })),
  )
  const closedLines = [...refundedLines, ...fulfilledLines]
  return lines.flatMap((line) => {
    const qty = closedLines
      .filter(({ id }) => id === line.id)
      .reduce((remainder, closed) => remainder - closed.qty, line.qty)
    return line.id && qty > 0 ? { item_id: Number(line.id), qty } : []
  })
}

/** WooCommerce mails the note to the customer. */
async function createCustomerNote(
  client: ShopClient,
  path: string,
  { trackingNumber, carrier, trackingUrl }: FulfilRequest,
): Promise<void> {
  const text = [
    carrier ? `Your order has been shipped with ${carrier}.` : 'Your order has been shipped.',
    trackingNumber && `Tracking number: ${trackingNumber}`,
    trackingUrl,
  ]
    .filter(Boolean)
    .join('\n')
  const notes = await client.read(`${path}/notes`, notesSchema, { type: 'customer' })
  if (notes.some(({ note }) => decodeHTMLStrict(note) === text)) return
  await client.write('POST', `${path}/notes`, { note: escapeText(text), customer_note: true })
}

/** The order's parcels with the new one, or undefined if there is nothing to add. */
function addTrackingItem(
  body: ShopResource,
  { id, trackingNumber, carrier, trackingUrl }: FulfilRequest,
): object[] | undefined {
  const storedItems = findMetaValue(metaDataSchema.parse(body.meta_data), TRACKING_KEY)
  const items = trackingItemsSchema.parse(storedItems)
  if (!trackingNumber || items.some((item) => item.tracking_number === trackingNumber)) {
    return undefined
  }
  const item = {
    tracking_id: id,
    tracking_number: trackingNumber,
    tracking_provider: '',
    custom_tracking_provider: carrier ?? '',
    custom_tracking_link: trackingUrl ?? '',
    date_shipped: String(Math.floor(Date.now() / SECOND_MS)),
  }
  return [...items, item]
}
