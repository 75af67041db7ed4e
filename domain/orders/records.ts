import { z } from 'zod'
import { customerFields } from '../members/records'
import { businessRecordSchema, defineCollection, type RecordOf } from '../records/collection'
import { lineSchema } from '../values/lines'
import { timestampSchema } from '../values/time'

export const paymentStatusSchema = z.enum(['unpaid', 'paid', 'refunded'])
export type PaymentStatus = z.infer<typeof paymentStatusSchema>

export const fulfilmentSchema = z.enum(['new', 'processing', 'shipped', 'cancelled'])
export type Fulfilment = z.infer<typeof fulfilmentSchema>

export const orderCollection = defineCollection({
  name: 'orders',
  noun: 'order',
  schema: businessRecordSchema.extend({
    number: z.int(),
    /** The number as the storefront prints it. */
    reference: z.string(),
    ...customerFields,
    /** When the customer placed the order. */
    placedAt: timestampSchema,
    currency: z.string(),
    lines: z.array(lineSchema),
    shipping: z.int().default(0),
    discount: z.int().default(0),
    tax: z.int().default(0),
    total: z.int(),
    refundedAmount: z.int().default(0),
    /** What the order adds to the business's revenue: 0 if unpaid or in another currency. */
    revenue: z.int().default(0),
    paymentStatus: paymentStatusSchema,
    fulfilment: fulfilmentSchema,
    trackingNumber: z.string().nullable().default(null),
  }),
  getSearchFields: (order) => [order.reference, order.customerName, order.customerEmail],
})
export type Order = RecordOf<typeof orderCollection>

/** One shard of a month's order totals, with an entry for each `YYYY-MM-DD` day. */
export const orderTotalsCollection = defineCollection({
  name: 'orderTotals',
  noun: 'total',
  schema: businessRecordSchema.extend({
    month: z.string(),
    days: z.record(z.string(), z.object({ orderCount: z.int(), revenue: z.int() })),
  }),
})
export type OrderTotals = RecordOf<typeof orderTotalsCollection>
