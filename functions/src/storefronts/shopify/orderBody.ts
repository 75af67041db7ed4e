import { z } from 'zod'
import { currencySchema } from '@domain/core/values/money'
import { isoTimeSchema, labelSchema, sourceIdSchema } from '@functions/webhooks/eventFields'
import {
  createListSchema,
  decimalSchema,
  noteSchema,
  optionalTextSchema,
  optionalUrlSchema,
  quantitySchema,
} from '../platformFields'
import { buyerSchema } from './customer'
import { lineItemsSchema, taxLinesSchema } from './lineItems'
import { refundFieldsSchema } from './refund'

const moneySchema = z.object({ amount: decimalSchema, currency_code: currencySchema })

const fulfillmentSchema = z.object({
  status: optionalTextSchema,
  tracking_company: optionalTextSchema,
  tracking_number: optionalTextSchema,
  tracking_numbers: createListSchema(optionalTextSchema),
  tracking_url: optionalUrlSchema,
  tracking_urls: createListSchema(optionalUrlSchema),
  line_items: createListSchema(
    z.object({ name: optionalTextSchema, quantity: quantitySchema }),
  ).catch([]),
})

export const orderBodySchema = buyerSchema.extend({
  id: sourceIdSchema,
  name: labelSchema,
  order_number: optionalTextSchema,
  order_status_url: optionalUrlSchema,
  checkout_token: optionalTextSchema,
  test: z.boolean().nullish(),
  note: noteSchema,
  created_at: isoTimeSchema,
  updated_at: isoTimeSchema,
  cancelled_at: optionalTextSchema,
  currency: currencySchema,
  financial_status: optionalTextSchema,
  payment_gateway_names: createListSchema(optionalTextSchema),
  fulfillment_status: optionalTextSchema,
  line_items: lineItemsSchema,
  shipping_lines: createListSchema(
    z.object({
      title: optionalTextSchema,
      price: decimalSchema,
      tax_lines: taxLinesSchema,
      is_removed: z.boolean().nullish(),
    }),
  ),
  current_total_price: decimalSchema.nullish(),
  total_discounts: decimalSchema.nullish(),
  total_tax: decimalSchema.nullish(),
  total_tip_received: decimalSchema.nullish(),
  taxes_included: z.boolean().nullish(),
  total_price: decimalSchema,
  total_price_set: z.object({ presentment_money: moneySchema.nullish() }).nullish(),
  /** Negative if the customer has paid more than the order now costs. */
  total_outstanding: decimalSchema.nullish(),
  refunds: createListSchema(refundFieldsSchema),
  fulfillments: createListSchema(fulfillmentSchema),
})
export type ShopifyOrder = z.infer<typeof orderBodySchema>
