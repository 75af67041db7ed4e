import { z } from 'zod'
import { sumLines } from '@domain/core/values/lines'
import { currencySchema } from '@domain/core/values/money'
import { deleteCart } from '@functions/carts/deleteCart'
import { ingestCart } from '@functions/carts/ingestCart'
import {
  createLinesSchema,
  eventLineSchema,
  isoTimeSchema,
  sourceIdSchema,
  webUrlSchema,
} from '@functions/webhooks/eventFields'
import { defineStorefrontEventHandler } from '@functions/webhooks/storefrontSource'
import { storefrontCustomerSchema } from './customer'

export const cartHandler = defineStorefrontEventHandler({
  type: 'cart',
  schema: z.object({
    id: sourceIdSchema,
    updatedAt: isoTimeSchema,
    currency: currencySchema,
    customer: storefrontCustomerSchema,
    lines: createLinesSchema(eventLineSchema),
    recoveryUrl: webUrlSchema.nullable().default(null),
    hasMarketingConsent: z.boolean().nullable().default(null),
  }),
  ingest: ({ id, updatedAt, customer, ...details }, transaction) =>
    ingestCart(transaction, {
      source: 'storefront',
      sourceId: id,
      updatedAt,
      customer,
      details: { ...details, value: sumLines(details.lines), sourceAliases: [] },
      isCheckedOut: false,
    }),
})

export const cartDeletionHandler = defineStorefrontEventHandler({
  type: 'cartDeleted',
  schema: z.object({ id: sourceIdSchema }),
  ingest: ({ id }, transaction) => deleteCart(transaction, 'storefront', id),
})
