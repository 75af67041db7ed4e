import { z } from 'zod'
import type { Line } from '@domain/core/values/lines'
import { MAX_LINE_COUNT, normalizeLabel } from '@functions/webhooks/eventFields'
import {
  convertToMinorUnits,
  decimalSchema,
  joinTexts,
  optionalTextSchema,
  quantitySchema,
} from '../platformFields'

export const lineItemsSchema = z
  .array(
    z.object({
      /** Includes the variant. A checkout's lines do not have it. */
      name: optionalTextSchema,
      title: optionalTextSchema,
      variant_title: optionalTextSchema,
      quantity: quantitySchema,
      price: decimalSchema,
    }),
  )
  .max(MAX_LINE_COUNT)

export function convertLineItems(items: z.infer<typeof lineItemsSchema>, currency: string): Line[] {
  return items.map((item) => ({
    name: item.name || normalizeLabel(joinTexts([item.title, item.variant_title], ' - ')),
    qty: item.quantity,
    unitPrice: convertToMinorUnits(item.price, currency),
  }))
}
