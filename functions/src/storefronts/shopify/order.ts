import { z } from 'zod'
import { currencySchema } from '@domain/core/values/money'
import type { Fulfilment, PaymentStatus } from '@domain/orders/records'
import type { OrderEvent } from '@functions/orders/orderEvent'
import { isoTimeSchema, labelSchema, sourceIdSchema } from '@functions/webhooks/eventFields'
import {
  convertToMinorUnits,
  decimalSchema,
  optionalTextSchema,
  parseOrderNumber,
  sumDecimals,
} from '../platformFields'
import { buyerSchema, convertBuyer, getBuyerName, listAddressLines } from './customer'
import { convertLineItems, lineItemsSchema } from './lineItems'
import { convertRefund, refundFieldsSchema } from './refund'

const moneySchema = z.object({ amount: decimalSchema, currency_code: currencySchema })

const orderSchema = buyerSchema.extend({
  id: sourceIdSchema,
  name: labelSchema,
  order_number: optionalTextSchema,
  checkout_token: optionalTextSchema,
  created_at: isoTimeSchema,
  updated_at: isoTimeSchema,
  cancelled_at: optionalTextSchema,
  currency: currencySchema,
  financial_status: optionalTextSchema,
  fulfillment_status: optionalTextSchema,
  line_items: lineItemsSchema,
  shipping_lines: z.array(z.object({ price: decimalSchema })).nullish(),
  total_discounts: decimalSchema.nullish(),
  total_tax: decimalSchema.nullish(),
  total_tip_received: decimalSchema.nullish(),
  taxes_included: z.boolean().nullish(),
  total_price: decimalSchema,
  total_price_set: z.object({ presentment_money: moneySchema.nullish() }).nullish(),
  refunds: z.array(refundFieldsSchema).nullish(),
  fulfillments: z
    .array(z.object({ status: optionalTextSchema, tracking_number: optionalTextSchema }))
    .nullish(),
})
type ShopifyOrder = z.infer<typeof orderSchema>

function getPaymentStatus({ financial_status: status }: ShopifyOrder): PaymentStatus {
  if (status === 'refunded') return 'refunded'
  return status === 'paid' || status === 'partially_refunded' ? 'paid' : 'unpaid'
}

function getFulfilment(order: ShopifyOrder): Fulfilment {
  if (order.cancelled_at) return 'cancelled'
  if (order.fulfillment_status === 'fulfilled') return 'shipped'
  return order.fulfillment_status === 'partial' ? 'processing' : 'new'
}

function findTrackingNumber({ fulfillments }: ShopifyOrder): string | null {
  const shipment = fulfillments?.findLast(
    ({ status, tracking_number }) => status === 'success' && tracking_number !== '',
  )
  return shipment?.tracking_number ?? null
}

export const shopifyOrderSchema = orderSchema.transform((order): OrderEvent => {
  const { currency } = order
  const presentment = order.total_price_set?.presentment_money
  return {
    source: 'shopify',
    sourceId: order.id,
    updatedAt: order.updated_at,
    customer: convertBuyer(order),
    guestName: getBuyerName(order),
    cartSourceId: order.checkout_token,
    refunds: order.refunds?.flatMap((refund) => convertRefund(refund, currency)),
    presentmentTotal: presentment
      ? convertToMinorUnits(presentment.amount, presentment.currency_code)
      : 0,
    details: {
      number: parseOrderNumber(order.order_number || order.name),
      reference: order.name,
      placedAt: order.created_at,
      currency,
      lines: convertLineItems(order.line_items, currency),
      shipping: sumDecimals(order.shipping_lines?.map(({ price }) => price) ?? [], currency),
      fees: convertToMinorUnits(order.total_tip_received ?? '0', currency),
      discount: convertToMinorUnits(order.total_discounts ?? '0', currency),
      tax: convertToMinorUnits(order.total_tax ?? '0', currency),
      isTaxIncluded: order.taxes_included ?? false,
      total: convertToMinorUnits(order.total_price, currency),
      paymentStatus: getPaymentStatus(order),
      fulfilment: getFulfilment(order),
      trackingNumber: findTrackingNumber(order),
      shippingAddress: listAddressLines(order.shipping_address),
    },
  }
})
