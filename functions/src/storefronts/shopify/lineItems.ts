import { z } from 'zod'
import type { OrderLine } from '@domain/orders/records'
import { MAX_LINE_COUNT, normalizeLabel } from '@functions/webhooks/eventFields'
import {
  convertToMinorUnits,
  createListSchema,
  decimalSchema,
  formatVariation,
  joinTexts,
  omitEmptyFields,
  optionalTextSchema,
  quantitySchema,
  sumDecimals,
} from '../platformFields'

export const taxLinesSchema = createListSchema(
  z.object({ price: decimalSchema }).transform(({ price }) => price),
).catch([])

const lineItemSchema = z.object({
  id: optionalTextSchema,
  product_id: optionalTextSchema,
  sku: optionalTextSchema,
  /** Includes the variant. A checkout's lines do not have it. */
  name: optionalTextSchema,
  title: optionalTextSchema,
  variant_title: optionalTextSchema,
  /** What the customer entered, such as an engraving. A checkout has an object here. */
  properties: createListSchema(
    z.object({ name: optionalTextSchema, value: optionalTextSchema.catch('') }),
  ).catch([]),
  quantity: quantitySchema,
  price: decimalSchema,
  discount_allocations: createListSchema(
    z.object({ amount: decimalSchema }).transform(({ amount }) => amount),
  ).catch([]),
  tax_lines: taxLinesSchema,
})
export type LineItem = z.infer<typeof lineItemSchema>

export const lineItemsSchema = z.array(lineItemSchema).max(MAX_LINE_COUNT)

/** `qty` is less than the item's `quantity` after an edit. */
export function convertLineItem(item: LineItem, currency: string, qty = item.quantity): OrderLine {
  const name = item.name || normalizeLabel(joinTexts([item.title, item.variant_title], ' - '))
  const prorateAmounts = (decimals: string[]): number =>
    qty && Math.round((sumDecimals(decimals, currency) * qty) / item.quantity)
  const variant = { name: '', value: name.includes(item.variant_title) ? '' : item.variant_title }
  return {
    name,
    qty,
    unitPrice: convertToMinorUnits(item.price, currency),
    ...omitEmptyFields({
      id: item.id,
      productId: item.product_id,
      sku: item.sku,
      variation: formatVariation([variant, ...item.properties]),
      discount: prorateAmounts(item.discount_allocations),
      tax: prorateAmounts(item.tax_lines),
    }),
  }
}
