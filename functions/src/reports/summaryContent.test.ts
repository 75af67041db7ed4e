import { createHash } from 'node:crypto'
import { decodeContent, encodeContent } from './summaryContent'

/** A product whose name of 43 characters does not compress. */
function buildProduct(_, index) {
  const name = createHash('sha256').update(String(index)).digest('base64url')
  return { key: `sku:${index}`, name, qty: 1, amount: 1000 }
}

it.each([
  [10_000, 10_000],
  [20_000, 10_000],
])('encodes %d products as the %d that fit a document', (productCount, expectedCount) => {
  const soldProducts = Array.from({ length: productCount }, buildProduct)

  const text = encodeContent({ rows: [], soldProducts, refundedProducts: [] })

  expect(decodeContent(text).soldProducts).toHaveLength(expectedCount)
})
