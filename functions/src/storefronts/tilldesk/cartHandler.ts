import { z } from 'zod'
import { customerSchema } from '../../../../domain/members/customer'
import { sumLines } from '../../../../domain/values/lines'
import { currencySchema } from '../../../../domain/values/money'
import { ingestCart } from '../../carts/ingestCart'
import { defineStorefrontEventHandler } from '../../webhooks/storefrontSource'
import { isoTimeSchema, linesSchema, sourceIdSchema, webUrlSchema } from '../eventFields'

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
