import { z } from 'zod'
import { reduceStock, updateOrder } from './orders'
import {
  ApiError,
  formatGmtTime,
  sumPrices,
  type Shop,
  type ShopOrder,
  type ShopRefund,
} from './shopState'

/** The only payment method that can move money back. It declines a reason that has `DECLINE`. */
export const TEST_GATEWAY = 'test_gateway'

const refundItemSchema = z.object({
  id: z.int(),
  quantity: z.number().default(0),
  refund_total: z.number(),
  refund_tax: z.array(z.object({ id: z.int(), refund_total: z.number() })).default([]),
})
const requestSchema = z.object({
  amount: z.string().default('0'),
  reason: z.string().default(''),
  api_refund: z.boolean().default(true),
  api_restock: z.boolean().default(true),
  line_items: z.array(refundItemSchema).default([]),
})
type RefundRequest = z.infer<typeof requestSchema>

/** Like WooCommerce, it refunds again for a repeated request, and refuses with status 500. */
export function createRefund(shop: Shop, order: ShopOrder, data: unknown): ShopRefund {
  const request = requestSchema.parse(data)
  const refundedTotal = sumPrices([request.amount, ...order.refunds.map(({ amount }) => amount)])
  const message = findRefusal(order, request, refundedTotal)
  if (message) throw new ApiError(500, 'woocommerce_rest_cannot_create_order_refund', message)

  const refund = {
    id: ++shop.lastId,
    parent_id: order.id,
    date_created_gmt: formatGmtTime(),
    amount: sumPrices([request.amount]),
    reason: request.reason,
    refunded_payment: request.api_refund,
    line_items: listRefundedItems(order.line_items, request),
    shipping_lines: listRefundedItems(order.shipping_lines, request),
  }
  order.refunds.push(refund)
  if (request.api_restock) reduceStock(shop, refund.line_items)
  updateOrder(shop, order, refundedTotal === order.total ? { status: 'refunded' } : {})
  return refund
}

function findRefusal(
  order: ShopOrder,
  request: RefundRequest,
  refundedTotal: string,
): string | undefined {
  if (Number(refundedTotal) > Number(order.total)) return 'Invalid refund amount.'
  if (!request.api_refund) return undefined
  if (order.payment_method !== TEST_GATEWAY) {
    return 'The payment gateway for this order does not support automatic refunds.'
  }
  return request.reason.includes('DECLINE') ? 'The card issuer declined the refund.' : undefined
}

/** Copies of the requested items, with negative quantities and amounts. */
function listRefundedItems<Item extends { id: number }>(
  items: Item[],
  request: RefundRequest,
): Item[] {
  return request.line_items.flatMap(({ id, quantity, refund_total, refund_tax }) => {
    const item = items.find((candidate) => candidate.id === id)
    const taxes = refund_tax.map((tax) => ({ id: tax.id, total: sumPrices([-tax.refund_total]) }))
    const total_tax = sumPrices(taxes.map(({ total }) => total))
    return item
      ? { ...item, quantity: -quantity, total: sumPrices([-refund_total]), total_tax, taxes }
      : []
  })
}
