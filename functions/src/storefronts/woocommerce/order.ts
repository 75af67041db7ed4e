import { decodeHTMLStrict } from 'entities/decode'
import { z } from 'zod'
import type { Order, Shipment } from '@domain/orders/records'
import type { OrderEvent } from '@functions/orders/orderEvent'
import {
  convertToMinorUnits,
  createCustomer,
  createListSchema,
  formatLocality,
  getFullName,
  joinTexts,
  localizePhone,
  omitEmptyFields,
  optionalUrlSchema,
  parseOrderNumber,
  sumDecimals,
} from '../platformFields'
import { findMetaValue, htmlTextSchema } from './fields'
import { convertLineItem } from './lineItems'
import { orderBodySchema, type WooOrder } from './orderBody'
import { convertRefunds } from './refund'
import { convertStatus } from './status'

/** An order in one of these has not been placed. */
const DRAFT_STATUSES = ['auto-draft', 'draft', 'checkout-draft']
const ERASED_EMAIL = 'deleted@site.invalid'

/** What WooCommerce Shipment Tracking, and the plugins that follow it, store on an order. */
const trackingItemsSchema = createListSchema(
  z
    .object({
      tracking_number: htmlTextSchema,
      tracking_provider: htmlTextSchema,
      custom_tracking_provider: htmlTextSchema,
      custom_tracking_link: optionalUrlSchema,
    })
    .transform((item): Shipment => ({
      trackingNumber: item.tracking_number || null,
      carrier: item.custom_tracking_provider || item.tracking_provider || null,
      trackingUrl: item.custom_tracking_link,
      lines: [],
    })),
)

function findShipments({ meta_data }: WooOrder): Shipment[] | undefined {
  const items = findMetaValue(meta_data, '_wc_shipment_tracking_items')
  return items === undefined ? undefined : trackingItemsSchema.safeParse(items).data
}

/** A shop that ships to the billing address leaves the shipping address blank. */
function convertAddress({
  shipping,
  billing,
}: WooOrder): Pick<Order, 'shippingAddress' | 'shippingAddressFields'> {
  const address = shipping?.address_1 ? shipping : billing
  if (!address?.address_1) return { shippingAddress: [], shippingAddressFields: null }
  const { company, address_1: line1, address_2: line2, city, state, postcode, country } = address
  const locality = formatLocality(city, state, postcode)
  const lines = [getFullName(address), company, line1, line2, locality, country]
  return {
    shippingAddress: lines.filter(Boolean),
    shippingAddressFields: {
      firstName: address.first_name,
      lastName: address.last_name,
      company,
      line1,
      line2,
      city,
      region: state,
      postalCode: postcode,
      country,
    },
  }
}

/** WooCommerce redirects this address to its own order editor if orders are not stored as posts. */
function findAdminUrl({ id, _links }: WooOrder): string | undefined {
  const apiUrl = _links.self[0]?.href ?? ''
  const siteUrl = /^(.*?)\/(?:index\.php\/?)?(?:wp-json\/|\?rest_route=)/.exec(apiUrl)?.[1]
  return siteUrl && `${siteUrl}/wp-admin/post.php?post=${encodeURIComponent(id)}&action=edit`
}

export const wooOrderSchema = orderBodySchema.transform((order): OrderEvent | null => {
  if (DRAFT_STATUSES.includes(order.status)) return null
  const { currency, billing } = order
  const phone = localizePhone(billing?.phone, billing?.country || order.shipping?.country)
  const shippingMethods = order.shipping_lines.map((line) => line.method_title)
  return {
    source: 'woocommerce',
    sourceId: order.id,
    updatedAt: order.date_modified_gmt ?? order.date_created_gmt,
    customer: createCustomer(billing?.email, getFullName(billing), phone),
    guestName: getFullName(billing),
    isAnonymous:
      billing?.email === ERASED_EMAIL || findMetaValue(order.meta_data, '_anonymized') === 'yes',
    isDeleted: order.status === 'trash',
    paidAt: order.date_paid_gmt,
    refunds: convertRefunds(order),
    isRefundListComplete: true,
    shipments: findShipments(order),
    details: {
      ...convertStatus(order),
      ...convertAddress(order),
      ...omitEmptyFields({ adminUrl: findAdminUrl(order) }),
      number: parseOrderNumber(order.number),
      reference: order.number,
      customerNote: decodeHTMLStrict(order.customer_note),
      placedAt: order.date_created_gmt,
      currency,
      lines: order.line_items.map((item) => convertLineItem(item, currency)),
      shipping: convertToMinorUnits(order.shipping_total, currency),
      shippingTax: convertToMinorUnits(order.shipping_tax, currency),
      fees: sumDecimals(order.fee_lines, currency),
      discount: convertToMinorUnits(order.discount_total, currency),
      tax: convertToMinorUnits(order.total_tax, currency),
      // The API's amounts exclude tax, whatever `prices_include_tax` says.
      isTaxIncluded: false,
      total: convertToMinorUnits(order.total, currency),
      paymentMethod: order.payment_method_title,
      shippingMethod: joinTexts(shippingMethods, ', '),
    },
  }
})
