import { z } from 'zod'
import { sumLines } from '@domain/core/values/lines'
import { currencySchema } from '@domain/core/values/money'
import { customerSchema } from '@domain/members/customer'
import { ingestCart } from '@functions/carts/ingestCart'
import {
  isoTimeSchema,
  linesSchema,
  sourceIdSchema,
  webUrlSchema,
} from '@functions/webhooks/eventFields'
import { defineStorefrontEventHandler } from '@functions/webhooks/storefrontSource'

export const cartHandler = defineStorefrontEventHandler({
  type: 'cart',
  schema: z.object({
    id: sourceIdSchema,
    updatedAt: isoTimeSchema,
    currency: currencySchema,
    customer: customerSchema,
    lines: linesSchema,
    recoveryUrl: webUrlSchema.nullable().default(null),
  }),
  ingest: ({ id, updatedAt, customer, ...details }, transaction) =>
    ingestCart(transaction, {
      source: 'storefront',
      sourceId: id,
      updatedAt,
      customer,
      details: { ...details, value: sumLines(details.lines) },
      isCheckedOut: false,
    }),
})
