import { gunzipSync, gzipSync } from 'node:zlib'
import { z } from 'zod'
import { productTotalSchema, type ProductTotal } from '@domain/orders/products'
import { figuresSchema } from '@domain/reports/figures'

/** Leaves room for the other sources in a document of 1 MiB. */
const MAX_ENCODED_LENGTH = 800_000

const dayRowSchema = figuresSchema.extend({ day: z.string(), agentId: z.string().nullable() })
export type DayRow = z.infer<typeof dayRowSchema>

const summaryContentSchema = z.object({
  rows: z.array(dayRowSchema),
  soldProducts: z.array(productTotalSchema),
  refundedProducts: z.array(productTotalSchema),
})
export type SummaryContent = z.infer<typeof summaryContentSchema>

/** Sums products by key. A product has the name under which it was last added. */
export class ProductTotals {
  private readonly totalsByKey = new Map<string, ProductTotal>()

  addProducts(products: ProductTotal[]): void {
    for (const product of products) {
      const { qty = 0, amount = 0 } = this.totalsByKey.get(product.key) ?? {}
      const sums = { qty: qty + product.qty, amount: amount + product.amount }
      this.totalsByKey.set(product.key, { ...product, ...sums })
    }
  }

  listByQuantity(): ProductTotal[] {
    return [...this.totalsByKey.values()].sort(
      (first, second) =>
        second.qty - first.qty || second.amount - first.amount || (first.key < second.key ? -1 : 1),
    )
  }
}

/**
 * One string has no index entry for each product. If it is too long for a document, the products at
 * the end of each list, which have the lowest quantities, are left out.
 */
export function encodeContent(content: SummaryContent): string {
  const text = gzipSync(JSON.stringify(content)).toString('base64')
  const { rows, soldProducts, refundedProducts } = content
  const productCount = Math.max(soldProducts.length, refundedProducts.length)
  if (text.length <= MAX_ENCODED_LENGTH || productCount === 0) return text
  return encodeContent({
    rows,
    soldProducts: soldProducts.slice(0, productCount / 2),
    refundedProducts: refundedProducts.slice(0, productCount / 2),
  })
}

export function decodeContent(text: string): SummaryContent {
  return summaryContentSchema.parse(JSON.parse(gunzipSync(Buffer.from(text, 'base64')).toString()))
}
