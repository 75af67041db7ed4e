import type { Shipment } from '@domain/orders/records'
import { sumAmounts, type OrderEvent } from '@functions/orders/orderEvent'
import type { RefundReport } from '@functions/orders/orderSyncState'
import {
  convertToMinorUnits,
  joinTexts,
  omitEmptyFields,
  parseOrderNumber,
  sumDecimals,
} from '../platformFields'
import { applyEdits } from './applyEdits'
import { convertBuyer, getBuyerName, listAddressLines } from './customer'
import { orderBodySchema, type ShopifyOrder } from './orderBody'
import { convertRefund } from './refund'
import { calculatePaidAmount, convertStatus } from './status'

/** A fulfilment of several parcels has a tracking number for each, and its items on the first. */
function listShipments({ fulfillments }: ShopifyOrder): Shipment[] {
  return fulfillments
    .filter(({ status }) => status === 'success')
    .flatMap((fulfillment) => {
      const { tracking_numbers: numbers, tracking_urls: urls, line_items: items } = fulfillment
      return (numbers.length > 0 ? numbers : [fulfillment.tracking_number]).map(
        (number, index) => ({
          trackingNumber: number || null,
          carrier: fulfillment.tracking_company || null,
          trackingUrl: urls[index] ?? (index === 0 ? fulfillment.tracking_url : null),
          lines: index === 0 ? items.map(({ name, quantity }) => ({ name, qty: quantity })) : [],
        }),
      )
    })
}

/** The body has no payments, so the money received is derived from the balance. */
function findPayment(
  order: ShopifyOrder,
  total: number,
  refunds: RefundReport[],
): OrderEvent['payment'] {
  const { currency, total_outstanding: outstanding } = order
  const outstandingAmount = outstanding ? convertToMinorUnits(outstanding, currency) : undefined
  const amount = calculatePaidAmount(order.financial_status, total, outstandingAmount)
  if (amount === undefined) return undefined
  const maxAmount = convertToMinorUnits(order.total_price, currency)
  // A refund without items for exactly what an edit removed shows that the removed items were paid.
  const isRemovalRefunded =
    order.financial_status !== 'refunded' &&
    maxAmount > total &&
    refunds.some((refund) => !refund.lines?.length && refund.amount === maxAmount - total)
  const removedAmount = isRemovalRefunded ? maxAmount - total : 0
  return { amount: Math.min(amount + removedAmount, maxAmount), maxAmount }
}

function findExchange(order: ShopifyOrder): OrderEvent['exchange'] {
  const presentment = order.total_price_set?.presentment_money
  if (!presentment) return undefined
  return {
    presentmentTotal: convertToMinorUnits(presentment.amount, presentment.currency_code),
    shopTotal: convertToMinorUnits(order.total_price, order.currency),
  }
}

/** Each of a shop's domains redirects `/admin` to its admin. */
function findAdminUrl({ id, order_status_url: statusUrl }: ShopifyOrder): string | null {
  return statusUrl && new URL(`/admin/orders/${encodeURIComponent(id)}`, statusUrl).href
}

/** A gateway is named by its handle, such as `shopify_payments`, or by its title. */
function formatGatewayName(name: string): string {
  if (!/^[a-z_]+$/.test(name)) return name
  return name.replaceAll('_', ' ').replace(/\b[a-z]/g, (letter) => letter.toUpperCase())
}

export const shopifyOrderSchema = orderBodySchema.transform((order): OrderEvent => {
  const { currency } = order
  const amounts = applyEdits(order)
  const refunds = order.refunds.flatMap((refund) =>
    convertRefund(refund, currency, order.updated_at),
  )
  const isImpliedRefund = order.financial_status === 'refunded' && sumAmounts(refunds) === 0
  const shippingLines = order.shipping_lines.filter((line) => !line.is_removed)
  return {
    source: 'shopify',
    sourceId: order.id,
    updatedAt: order.updated_at,
    customer: convertBuyer(order),
    guestName: getBuyerName(order),
    cartSourceId: order.checkout_token,
    payment: findPayment(order, amounts.total, refunds),
    refunds,
    isRefundListComplete: false,
    unlistedRefundAmount: isImpliedRefund ? amounts.total : 0,
    exchange: findExchange(order),
    shipments: listShipments(order),
    details: {
      ...amounts,
      ...omitEmptyFields({ adminUrl: findAdminUrl(order) }),
      ...convertStatus({
        financialStatus: order.financial_status,
        fulfillmentStatus: order.fulfillment_status,
        isCancelled: order.cancelled_at !== '',
        paymentMethod: joinTexts(order.payment_gateway_names.map(formatGatewayName), ' + '),
      }),
      number: parseOrderNumber(order.order_number || order.name),
      reference: order.name,
      isTest: order.test ?? false,
      customerNote: order.note,
      placedAt: order.created_at,
      currency,
      shipping: sumDecimals(
        shippingLines.map(({ price }) => price),
        currency,
      ),
      shippingTax: sumDecimals(
        shippingLines.flatMap((line) => line.tax_lines),
        currency,
      ),
      fees: convertToMinorUnits(order.total_tip_received ?? '0', currency),
      isTaxIncluded: order.taxes_included ?? false,
      shippingMethod: joinTexts(
        shippingLines.map(({ title }) => title),
        ', ',
      ),
      shippingAddress: listAddressLines(order.shipping_address),
    },
  }
})
