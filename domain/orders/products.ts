import { z } from 'zod'
import { getPaidAmount } from './amounts'
import type { Order, OrderLine } from './records'

export const productTotalSchema = z.object({
  /** Identifies a product by its SKU, or by its name if it has none. */
  key: z.string(),
  name: z.string(),
  qty: z.number(),
  amount: z.number(),
})
export type ProductTotal = z.infer<typeof productTotalSchema>

function convertLine(line: OrderLine): ProductTotal {
  const { sku, name, qty, unitPrice, total = Math.round(qty * unitPrice), discount = 0 } = line
  return { key: sku ? `sku:${sku}` : `name:${name}`, name, qty, amount: total - discount }
}

/** The lines, before refunds, of an order that was paid and that the storefront did not cancel. */
export function listSoldProducts(order: Order): ProductTotal[] {
  const isSold = getPaidAmount(order) > 0 && order.storefrontFulfilment !== 'cancelled'
  return isSold ? order.lines.map(convertLine) : []
}

/** Every line of a fully refunded order, or else the items that its refunds name. */
export function listRefundedProducts(order: Order): ProductTotal[] {
  const { lines, refundedLines, refundedAmount, total } = order
  if (refundedAmount > 0 && refundedAmount >= total) return lines.map(convertLine)
  return refundedLines.map(({ id, name, qty, amount }) => {
    const line =
      lines.find((candidate) => Boolean(id) && candidate.id === id) ??
      lines.find((candidate) => candidate.name === name)
    const product = convertLine(line ?? { name, qty, unitPrice: 0 })
    const proratedAmount = product.qty > 0 ? Math.round((product.amount * qty) / product.qty) : 0
    return { ...product, qty, amount: amount ?? proratedAmount }
  })
}

export function listProductKeys(products: ProductTotal[]): string[] {
  return [...new Set(products.map(({ key }) => key))]
}
