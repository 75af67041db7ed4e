import { z } from 'zod'

const textSchema = z.string().default('')
const nullableTimeSchema = z.string().nullable().default(null)

export const addressSchema = z.record(z.string(), z.string())
export const metaDataSchema = z.array(z.object({ key: z.string(), value: z.unknown() }))

const itemSchema = z.object({
  id: z.int(),
  total: z.string(),
  total_tax: z.string().default('0.00'),
  taxes: z.array(z.object({ id: z.int(), total: z.string() })).default([]),
})
const lineItemSchema = itemSchema.extend({
  name: z.string(),
  product_id: z.int(),
  sku: textSchema,
  quantity: z.number(),
  meta_data: metaDataSchema.default([]),
})

const refundSchema = z.object({
  id: z.int(),
  parent_id: z.int(),
  date_created_gmt: z.string(),
  amount: z.string(),
  reason: textSchema,
  refunded_payment: z.boolean(),
  line_items: z.array(lineItemSchema),
  shipping_lines: z.array(itemSchema),
})
export type ShopRefund = z.infer<typeof refundSchema>

export const orderSchema = z.object({
  id: z.int(),
  status: z.string().default('pending'),
  currency: z.string().default('USD'),
  date_created_gmt: z.string(),
  date_modified_gmt: z.string(),
  date_paid_gmt: nullableTimeSchema,
  date_completed_gmt: nullableTimeSchema,
  payment_method: textSchema,
  payment_method_title: textSchema,
  customer_note: textSchema,
  billing: addressSchema.default({}),
  shipping: addressSchema.default({}),
  line_items: z.array(lineItemSchema),
  shipping_lines: z.array(itemSchema.extend({ method_title: textSchema })),
  shipping_total: textSchema,
  shipping_tax: textSchema,
  total_tax: textSchema,
  total: textSchema,
  meta_data: metaDataSchema.default([]),
  /** These three are resources of their own in the API. */
  refunds: z.array(refundSchema).default([]),
  notes: z.array(z.object({ id: z.int(), note: z.string() })).default([]),
  fulfillments: z.array(z.looseObject({ id: z.int() })).default([]),
})
export type ShopOrder = z.infer<typeof orderSchema>

export const productSchema = z.object({
  id: z.int(),
  name: z.string(),
  sku: textSchema,
  regular_price: z.string(),
  stock_quantity: z.number().default(0),
})

export const customerSchema = z.object({
  id: z.int(),
  email: z.string(),
  first_name: textSchema,
  last_name: textSchema,
  role: z.string().default('customer'),
  date_created_gmt: z.string(),
  date_modified_gmt: z.string().optional(),
})

export const webhookSchema = z.object({
  id: z.int(),
  name: textSchema,
  topic: z.string(),
  status: z.string().default('active'),
  delivery_url: z.url(),
  secret: textSchema,
  failureCount: z.int().default(0),
})
export type ShopWebhook = z.infer<typeof webhookSchema>

export const shopSchema = z.object({
  lastId: z.int().default(2000),
  hasFulfillmentsFeature: z.boolean().default(false),
  products: z.array(productSchema).default([]),
  customers: z.array(customerSchema).default([]),
  orders: z.array(orderSchema).default([]),
  webhooks: z.array(webhookSchema).default([]),
})
export type Shop = z.infer<typeof shopSchema>

/** Becomes WooCommerce's error body. */
export class ApiError extends Error {
  readonly status: number
  readonly code: string

  constructor(status: number, code: string, message: string) {
    super(message)
    this.status = status
    this.code = code
  }
}

export function getResource<Resource extends { id: number }>(
  resources: Resource[],
  id: unknown,
  type: string,
): Resource {
  const resource = resources.find((candidate) => candidate.id === Number(id))
  if (!resource) throw new ApiError(404, `woocommerce_rest_${type}_invalid_id`, 'Invalid ID.')
  return resource
}

/** Whole seconds, without a `Z`. */
export function formatGmtTime(timestamp = Date.now()): string {
  return new Date(timestamp).toISOString().slice(0, 19)
}

export function sumPrices(prices: (string | number)[]): string {
  return prices.reduce<number>((sum, price) => sum + Number(price), 0).toFixed(2)
}
