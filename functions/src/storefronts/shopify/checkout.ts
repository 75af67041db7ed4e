import { z } from 'zod'
import { currencySchema } from '@domain/core/values/money'
import type { CartEvent } from '@functions/carts/ingestCart'
import { isoTimeSchema, sourceIdSchema } from '@functions/webhooks/eventFields'
import {
  convertToMinorUnits,
  decimalSchema,
  optionalTextSchema,
  optionalUrlSchema,
} from '../platformFields'
import { buyerSchema, convertBuyer } from './customer'
import { convertLineItem, lineItemsSchema } from './lineItems'

const aliasesSchema = z.object({ id: optionalTextSchema, cart_token: optionalTextSchema })

function listAliases({ id, cart_token }: z.infer<typeof aliasesSchema>): string[] {
  return [id && `id:${id}`, cart_token && `cart:${cart_token}`].filter(Boolean)
}

export const shopifyCheckoutSchema = buyerSchema
  .extend({
    ...aliasesSchema.shape,
    token: sourceIdSchema,
    updated_at: isoTimeSchema,
    completed_at: z.string().nullish(),
    currency: currencySchema,
    presentment_currency: currencySchema.nullish(),
    total_price: decimalSchema,
    line_items: lineItemsSchema,
    abandoned_checkout_url: optionalUrlSchema,
    buyer_accepts_marketing: z.boolean().nullable().default(null),
  })
  .transform((checkout): CartEvent => {
    // Unlike an order's, a checkout's prices are in the customer's currency.
    const currency = checkout.presentment_currency ?? checkout.currency
    return {
      source: 'shopify',
      sourceId: checkout.token,
      updatedAt: checkout.updated_at,
      customer: convertBuyer(checkout),
      isCheckedOut: Boolean(checkout.completed_at),
      details: {
        currency,
        lines: checkout.line_items.map((item) => convertLineItem(item, currency)),
        value: convertToMinorUnits(checkout.total_price, currency),
        recoveryUrl: checkout.abandoned_checkout_url,
        hasMarketingConsent: checkout.buyer_accepts_marketing,
        sourceAliases: listAliases(checkout),
      },
    }
  })

/** The most specific key of a deleted checkout, whose body can lack `token`. */
export const deletedCheckoutSchema = aliasesSchema
  .extend({ token: sourceIdSchema.nullish() })
  .transform((checkout) => checkout.token ?? listAliases(checkout)[0] ?? null)
