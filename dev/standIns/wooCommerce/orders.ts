import { z } from 'zod'
import {
  addressSchema,
  formatGmtTime,
  getResource,
  metaDataSchema,
  orderSchema,
  sumPrices,
  type Shop,
  type ShopOrder,
} from './shopState'

const TAX_RATES: Record<string, number> = { DE: 0.19 }

const changesSchema = z.object({
  status: z.string().optional(),
  set_paid: z.boolean().optional(),
  shipping: addressSchema.optional(),
  meta_data: metaDataSchema.default([]),
})

const newOrderSchema = z.looseObject({
  line_items: z.array(z.object({ product_id: z.int(), quantity: z.number() })),
  shipping_lines: z.array(z.looseObject({ total: z.string() })).default([]),
})

export function createOrder(shop: Shop, data: unknown): ShopOrder {
  const { line_items, shipping_lines, ...fields } = newOrderSchema.parse(data)
  const order = orderSchema.parse({
    // Unlike WooCommerce, the stand-in accepts a past date, so that a sample shop has a history.
    date_created_gmt: formatGmtTime(),
    ...fields,
    id: ++shop.lastId,
    status: 'pending',
    date_modified_gmt: '',
    shipping_lines: shipping_lines.map((line, index) => ({ ...line, id: 100 + index })),
    line_items: line_items.map((line, index) => {
      const { name, sku, regular_price } = getResource(shop.products, line.product_id, 'product')
      const total = sumPrices([Number(regular_price) * line.quantity])
      return { ...line, id: 1 + index, name, sku, total }
    }),
  })
  calculateTotals(order)
  updateOrder(shop, order, data, order.date_created_gmt)
  shop.orders.push(order)
  return order
}

export function updateOrder(
  shop: Shop,
  order: ShopOrder,
  data: unknown,
  time = formatGmtTime(),
): void {
  const { status, set_paid, shipping, meta_data } = changesSchema.parse(data)
  if (shipping) {
    Object.assign(order.shipping, shipping)
    calculateTotals(order)
  }
  const keptEntries = order.meta_data.filter(({ key }) =>
    meta_data.every((entry) => entry.key !== key),
  )
  order.meta_data = [...keptEntries, ...meta_data]

  const wasPending = order.status === 'pending'
  order.status = status ?? (set_paid && wasPending ? 'processing' : order.status)
  if (wasPending && ['processing', 'on-hold', 'completed'].includes(order.status)) {
    reduceStock(shop, order.line_items)
  }
  const isPaidByStatus = order.status === 'processing' && order.payment_method !== 'cod'
  if (set_paid || isPaidByStatus || order.status === 'completed') order.date_paid_gmt ??= time
  if (status === 'completed') order.date_completed_gmt = time
  order.date_modified_gmt = time
}

export function reduceStock(shop: Shop, items: ShopOrder['line_items']): void {
  for (const { product_id, quantity } of items) {
    getResource(shop.products, product_id, 'product').stock_quantity -= quantity
  }
}

function calculateTotals(order: ShopOrder): void {
  const rate = TAX_RATES[order.shipping.country ?? ''] ?? 0
  const items = [...order.line_items, ...order.shipping_lines]
  for (const item of items) {
    item.total_tax = sumPrices([Number(item.total) * rate])
    item.taxes = rate > 0 ? [{ id: 1, total: item.total_tax }] : []
  }
  order.shipping_total = sumPrices(order.shipping_lines.map((item) => item.total))
  order.shipping_tax = sumPrices(order.shipping_lines.map((item) => item.total_tax))
  order.total_tax = sumPrices(items.map((item) => item.total_tax))
  order.total = sumPrices([order.total_tax, ...items.map((item) => item.total)])
}

/** The order as the API and the webhooks send it. */
export function formatOrder({ notes, fulfillments, ...order }: ShopOrder): object {
  const refunds = order.refunds.map(({ id, reason, amount }) => ({
    id,
    reason,
    total: `-${amount}`,
  }))
  return { ...order, number: String(order.id), refunds: refunds.reverse() }
}
