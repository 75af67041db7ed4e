import { z } from 'zod'
import { currencySchema } from '@domain/core/values/money'
import type { CartEvent } from '@functions/carts/ingestCart'
import { isoTimeSchema, sourceIdSchema, webUrlSchema } from '@functions/webhooks/eventFields'
import { convertToMinorUnits, decimalSchema } from '../platformFields'
import { buyerSchema, convertBuyer } from './customer'
import { convertLineItems, lineItemsSchema } from './lineItems'

export const shopifyCheckoutSchema = buyerSchema
  .extend({
    token: sourceIdSchema,
    updated_at: isoTimeSchema,
    completed_at: z.string().nullish(),
    currency: currencySchema,
    total_price: decimalSchema,
    line_items: lineItemsSchema,
    abandoned_checkout_url: webUrlSchema.nullable().default(null).catch(null),
  })
  .transform((checkout): CartEvent => ({
    source: 'shopify',
    sourceId: checkout.token,
    updatedAt: checkout.updated_at,
    customer: convertBuyer(checkout),
    isCheckedOut: Boolean(checkout.completed_at),
    details: {
      currency: checkout.currency,
      lines: convertLineItems(checkout.line_items, checkout.currency),
      value: convertToMinorUnits(checkout.total_price, checkout.currency),
      recoveryUrl: checkout.abandoned_checkout_url,
    },
  }))
