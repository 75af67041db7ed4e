import { SECOND_MS } from '@domain/core/values/time'
import type { Order } from '@domain/orders/records'
import { convertToMinorUnits, sumDecimals } from '../platformFields'
import { convertLineItem } from './lineItems'
import type { ShopifyOrder } from './orderBody'
import type { ShopifyRefund } from './refund'

/** How long before `cancelled_at` a cancellation can have created its refund. */
const CANCELLATION_MS = 5 * SECOND_MS

/** Cancelling also lists the items as a refund without payment, but they stay on the order. */
function isRemoval(refund: ShopifyRefund, { cancelled_at }: ShopifyOrder): boolean {
  if (refund.transactions.length > 0) return false
  return (
    !cancelled_at || (refund.created_at ?? Infinity) < Date.parse(cancelled_at) - CANCELLATION_MS
  )
}

/**
 * The lines and amounts without what edits removed. Shopify's `current_` fields cannot be used, since
 * they also leave out what was refunded.
 */
export function applyEdits(
  order: ShopifyOrder,
): Pick<Order, 'lines' | 'discount' | 'tax' | 'total'> {
  const convertAmount = (decimal?: string | null): number =>
    convertToMinorUnits(decimal ?? '0', order.currency)
  const entries = order.line_items.map((item) => ({ item, qty: item.quantity }))
  const entriesById = new Map(entries.map((entry) => [entry.item.id, entry]))
  let discount = convertAmount(order.total_discounts)
  let tax = convertAmount(order.total_tax)
  let total = convertAmount(order.total_price)

  const removals = order.refunds.filter((refund) => isRemoval(refund, order))
  for (const removed of removals.flatMap((refund) => refund.refund_line_items)) {
    const lineId = removed.line_item_id || removed.line_item?.id
    const entry = lineId && entriesById.get(lineId)
    if (!entry) continue
    const price = Math.round(convertAmount(entry.item.price) * removed.quantity)
    const subtotal = removed.subtotal ? convertAmount(removed.subtotal) : price
    const removedTax = convertAmount(removed.total_tax)
    entry.qty -= removed.quantity
    discount -= price - subtotal
    tax -= removedTax
    total -= subtotal + (order.taxes_included ? 0 : removedTax)
  }
  for (const { price, tax_lines } of order.shipping_lines.filter((line) => line.is_removed)) {
    const removedTax = sumDecimals(tax_lines, order.currency)
    const removedAmount = convertAmount(price) + (order.taxes_included ? 0 : removedTax)
    // A discount may have covered the line, and no edit leaves less than the current total.
    const remainingTotal = Math.max(total - removedAmount, convertAmount(order.current_total_price))
    if (remainingTotal >= total) continue
    tax -= removedTax
    total = remainingTotal
  }

  return {
    lines: entries
      .filter(({ qty }) => qty > 0)
      .map(({ item, qty }) => convertLineItem(item, order.currency, qty)),
    discount: Math.max(0, discount),
    tax: Math.max(0, tax),
    total: Math.max(0, total),
  }
}
