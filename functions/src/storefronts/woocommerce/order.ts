import { z } from 'zod'
import { currencySchema } from '@domain/core/values/money'
import type { Fulfilment, Order, PaymentStatus } from '@domain/orders/records'
import type { OrderEvent } from '@functions/orders/orderEvent'
import { labelSchema, MAX_LINE_COUNT, sourceIdSchema } from '@functions/webhooks/eventFields'
import {
  convertToMinorUnits,
  createCustomer,
  decimalSchema,
  formatLocality,
  getFullName,
  parseOrderNumber,
  quantitySchema,
  sumDecimals,
} from '../platformFields'
import { addressSchema, gmtTimeSchema, htmlTextSchema } from './fields'

/** An order in one of these has not been placed. */
const DRAFT_STATUSES = ['auto-draft', 'draft', 'checkout-draft']

const PAYMENT_STATUSES = new Map<string, PaymentStatus>([
  ['pending', 'unpaid'],
  ['on-hold', 'unpaid'],
  ['failed', 'unpaid'],
  ['cancelled', 'unpaid'],
  ['trash', 'unpaid'],
  ['processing', 'paid'],
  ['completed', 'paid'],
  ['refunded', 'refunded'],
])

const totalsSchema = z
  .array(z.object({ total: decimalSchema }))
  .nullish()
  .transform((entries) => entries?.map(({ total }) => total) ?? [])

const lineItemSchema = z.object({
  name: htmlTextSchema,
  quantity: quantitySchema,
  /** Before discounts. */
  subtotal: decimalSchema.nullish(),
  total: decimalSchema,
})

const orderSchema = z.object({
  id: sourceIdSchema,
  number: labelSchema,
  status: z.string().trim().toLowerCase(),
  currency: currencySchema,
  date_created_gmt: gmtTimeSchema,
  date_modified_gmt: gmtTimeSchema.nullish(),
  date_paid_gmt: z.string().nullish(),
  date_completed_gmt: z.string().nullish(),
  billing: addressSchema.nullish(),
  shipping: addressSchema.nullish(),
  line_items: z.array(lineItemSchema).max(MAX_LINE_COUNT),
  fee_lines: totalsSchema,
  shipping_total: decimalSchema.default('0'),
  discount_total: decimalSchema.default('0'),
  total_tax: decimalSchema.default('0'),
  total: decimalSchema,
  /** Their totals are negative. */
  refunds: totalsSchema,
})
type WooOrder = z.infer<typeof orderSchema>

/** For a status that a plugin adds, such as `delivered`, the payment date decides. */
function getPaymentStatus({ status, date_paid_gmt }: WooOrder): PaymentStatus {
  return PAYMENT_STATUSES.get(status) ?? (date_paid_gmt ? 'paid' : 'unpaid')
}

/** WooCommerce's `processing` only means paid, so such an order is still new to the shop. */
function getFulfilment({ status, date_completed_gmt }: WooOrder): Fulfilment {
  if (status === 'completed' || (status === 'refunded' && date_completed_gmt)) return 'shipped'
  return ['cancelled', 'refunded', 'trash'].includes(status) ? 'cancelled' : 'new'
}

function convertLineItems({ line_items, currency }: WooOrder): Order['lines'] {
  return line_items.map((item) => {
    const total = convertToMinorUnits(item.subtotal ?? item.total, currency)
    const unitPrice = item.quantity === 0 ? 0 : Math.round(total / item.quantity)
    return { name: item.name, qty: item.quantity, unitPrice, total }
  })
}

/** A shop that ships to the billing address leaves the shipping address blank. */
function listAddressLines({ shipping, billing }: WooOrder): string[] {
  const address = shipping?.address_1 ? shipping : billing
  if (!address?.address_1) return []
  const { company, address_1, address_2, city, state, postcode, country } = address
  const locality = formatLocality(city, state, postcode)
  return [getFullName(address), company, address_1, address_2, locality, country].filter(Boolean)
}

export const wooOrderSchema = orderSchema.transform((order): OrderEvent | null => {
  if (DRAFT_STATUSES.includes(order.status)) return null
  const { currency, billing } = order
  return {
    source: 'woocommerce',
    sourceId: order.id,
    updatedAt: order.date_modified_gmt ?? order.date_created_gmt,
    customer: createCustomer(billing?.email, getFullName(billing), billing?.phone),
    guestName: getFullName(billing),
    refundedAmount: Math.abs(sumDecimals(order.refunds, currency)),
    details: {
      number: parseOrderNumber(order.number),
      reference: order.number,
      placedAt: order.date_created_gmt,
      currency,
      lines: convertLineItems(order),
      shipping: convertToMinorUnits(order.shipping_total, currency),
      fees: sumDecimals(order.fee_lines, currency),
      discount: convertToMinorUnits(order.discount_total, currency),
      tax: convertToMinorUnits(order.total_tax, currency),
      // The API's amounts exclude tax, whatever `prices_include_tax` says.
      isTaxIncluded: false,
      total: convertToMinorUnits(order.total, currency),
      paymentStatus: getPaymentStatus(order),
      fulfilment: getFulfilment(order),
      trackingNumber: null,
      shippingAddress: listAddressLines(order),
    },
  }
})
