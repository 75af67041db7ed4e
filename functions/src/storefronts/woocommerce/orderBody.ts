import { z } from 'zod'
import { currencySchema } from '@domain/core/values/money'
import { labelSchema, MAX_LINE_COUNT, sourceIdSchema } from '@functions/webhooks/eventFields'
import {
  createListSchema,
  decimalSchema,
  noteSchema,
  optionalTextSchema,
  optionalUrlSchema,
  quantitySchema,
} from '../platformFields'
import { addressSchema, gmtTimeSchema, htmlTextSchema, metaDataSchema } from './fields'

const lineItemSchema = z.object({
  id: optionalTextSchema,
  product_id: optionalTextSchema,
  name: htmlTextSchema,
  /** The product's name without the attributes of its variation. */
  parent_name: htmlTextSchema,
  sku: optionalTextSchema,
  quantity: quantitySchema,
  /** Before discounts. */
  subtotal: decimalSchema.nullish(),
  total: decimalSchema,
  total_tax: decimalSchema.catch('0'),
  meta_data: metaDataSchema,
})

/** Amounts and quantities are negative. Only `orders/<id>/refunds` has the date and the items. */
const refundSchema = z.object({
  id: optionalTextSchema,
  total: decimalSchema,
  reason: noteSchema,
  date_created_gmt: gmtTimeSchema.nullish(),
  line_items: createListSchema(
    lineItemSchema.extend({ quantity: decimalSchema.transform(Number) }),
  ),
  total_tax: decimalSchema.nullish().catch(null),
})

export const orderBodySchema = z.object({
  id: sourceIdSchema,
  number: labelSchema,
  status: z.string().trim().toLowerCase(),
  currency: currencySchema,
  date_created_gmt: gmtTimeSchema,
  date_modified_gmt: gmtTimeSchema.nullish(),
  date_paid_gmt: gmtTimeSchema.nullish().catch(null),
  date_completed_gmt: z.string().nullish(),
  payment_method: optionalTextSchema,
  payment_method_title: htmlTextSchema,
  customer_note: noteSchema,
  billing: addressSchema.nullish(),
  shipping: addressSchema.nullish(),
  line_items: z.array(lineItemSchema).max(MAX_LINE_COUNT),
  shipping_lines: createListSchema(z.object({ method_title: htmlTextSchema })),
  fee_lines: createListSchema(z.object({ total: decimalSchema }).transform(({ total }) => total)),
  shipping_total: decimalSchema.default('0'),
  shipping_tax: decimalSchema.catch('0'),
  discount_total: decimalSchema.default('0'),
  total_tax: decimalSchema.default('0'),
  total: decimalSchema,
  /** Newest first. */
  refunds: createListSchema(refundSchema),
  meta_data: metaDataSchema,
  _links: z.object({ self: z.array(z.object({ href: optionalUrlSchema })) }).catch({ self: [] }),
})
export type WooOrder = z.infer<typeof orderBodySchema>
