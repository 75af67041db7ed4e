import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { lineSchema } from '@domain/core/values/lines'
import { timestampSchema } from '@domain/core/values/time'
import { customerFields } from '@domain/members/records'

export const paymentStatusSchema = z.enum(['unpaid', 'paid', 'refunded'])
export type PaymentStatus = z.infer<typeof paymentStatusSchema>

export const fulfilmentSchema = z.enum(['new', 'processing', 'shipped', 'cancelled'])
export type Fulfilment = z.infer<typeof fulfilmentSchema>

export const UNFULFILLED_STATUSES: Fulfilment[] = ['new', 'processing']

export const storefrontKindSchema = z.enum(['storefront', 'shopify', 'woocommerce'])
export type StorefrontKind = z.infer<typeof storefrontKindSchema>

export const refundedLineSchema = lineSchema.pick({ name: true, qty: true })

export const orderCollection = defineCollection({
  name: 'orders',
  noun: 'order',
  schema: businessRecordSchema.extend({
    source: storefrontKindSchema.default('storefront'),
    number: z.int(),
    /** The number as the storefront prints it. */
    reference: z.string(),
    ...customerFields,
    /** When the customer placed the order. */
    placedAt: timestampSchema,
    /** The `YYYY-MM-DD` entry of the order totals that includes the order. */
    countedDay: z.string().nullable().default(null),
    currency: z.string(),
    /** A line has a `total` if the storefront states it and `unitPrice` is rounded from it. */
    lines: z.array(lineSchema.extend({ total: z.int().optional() })),
    shipping: z.int().default(0),
    fees: z.int().default(0),
    discount: z.int().default(0),
    tax: z.int().default(0),
    /** Whether the line prices already include `tax`. */
    isTaxIncluded: z.boolean().default(false),
    total: z.int(),
    refundedAmount: z.int().default(0),
    /** The items that the refunds name, if the storefront says. */
    refundedLines: z.array(refundedLineSchema).default([]),
    /** What the order adds to the business's revenue: 0 if unpaid or in another currency. */
    revenue: z.int().default(0),
    paymentStatus: paymentStatusSchema,
    fulfilment: fulfilmentSchema,
    /** Once true, webhooks change neither `fulfilment` nor `trackingNumber`. */
    isFulfilmentManual: z.boolean().default(false),
    trackingNumber: z.string().nullable().default(null),
    /** The lines of the delivery address. */
    shippingAddress: z.array(z.string()).default([]),
  }),
  getSearchFields: (order) => [order.reference, order.customerName, order.customerEmail],
})
export type Order = RecordOf<typeof orderCollection>

/** The dashboard's 30 days can span three months, whose shards then fill one page of a query. */
export const ORDER_TOTALS_SHARD_COUNT = 10

const salesSchema = z.object({ orderCount: z.int(), revenue: z.int() })
export type Sales = z.infer<typeof salesSchema>

/** One shard of a month's order totals, with an entry for each `YYYY-MM-DD` day. */
export const orderTotalsCollection = defineCollection({
  name: 'orderTotals',
  noun: 'total',
  schema: businessRecordSchema.extend({
    month: z.string(),
    days: z.record(z.string(), salesSchema),
  }),
})
export type OrderTotals = RecordOf<typeof orderTotalsCollection>
