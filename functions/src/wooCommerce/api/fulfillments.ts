import { z } from 'zod'
import type { OrderLine, Shipment } from '@domain/orders/records'
import { KNOWN_CARRIERS } from '@domain/orders/tracking'
import { optionalUrlSchema, quantitySchema } from '@functions/storefronts/platformFields'
import { htmlTextSchema, metaDataSchema } from '@functions/storefronts/woocommerce/fields'
import type { ShopClient } from './ShopClient'
import { ignoreMissingRoute } from './ShopFailure'

const metaValuesSchema = z.object({
  _items: z.array(z.object({ item_id: z.string(), qty: quantitySchema })).catch([]),
  _tracking_number: htmlTextSchema.catch(''),
  _tracking_url: optionalUrlSchema,
  /** A slug such as `royal-mail`, or `other` with `_provider_name`. */
  _shipment_provider: htmlTextSchema.catch(''),
  _provider_name: htmlTextSchema.catch(''),
})

const fulfillmentSchema = z
  .object({ is_fulfilled: z.unknown().optional(), meta_data: metaDataSchema })
  .transform(({ is_fulfilled, meta_data }) => ({
    isFulfilled: is_fulfilled === true || is_fulfilled === '1',
    ...metaValuesSchema.parse(Object.fromEntries(meta_data.map(({ key, value }) => [key, value]))),
  }))
export type Fulfillment = z.infer<typeof fulfillmentSchema>

/** Undefined unless the shop has turned on WooCommerce's Fulfillments feature. */
export function readFulfillments(
  client: ShopClient,
  orderPath: string,
): Promise<Fulfillment[] | undefined> {
  return client
    .read(`${orderPath}/fulfillments`, z.array(fulfillmentSchema))
    .catch(ignoreMissingRoute)
}

export function convertFulfillments(fulfillments: Fulfillment[], lines: OrderLine[]): Shipment[] {
  return fulfillments
    .filter(({ isFulfilled }) => isFulfilled)
    .map((fulfillment) => ({
      trackingNumber: fulfillment._tracking_number || null,
      carrier: getCarrierName(fulfillment) || null,
      trackingUrl: fulfillment._tracking_url,
      lines: fulfillment._items.flatMap(({ item_id, qty }) => {
        const line = lines.find(({ id }) => id === item_id)
        return line ? { name: line.name, qty } : []
      }),
    }))
}

function getCarrierName({ _shipment_provider: slug, _provider_name }: Fulfillment): string {
  if (slug === '' || slug === 'other') return _provider_name
  const name = slug.replaceAll('-', ' ')
  const knownName = KNOWN_CARRIERS.find((carrier) => carrier.toLowerCase() === name)
  return knownName ?? name.replace(/\b\w/g, (letter) => letter.toUpperCase())
}
