import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { lineSchema } from '@domain/core/values/lines'
import { timestampSchema } from '@domain/core/values/time'
import { customerFields } from '@domain/members/records'
import { orderActionSchema } from './orderAction'
import { postalAddressSchema } from './postalAddress'

export const paymentStatusSchema = z.enum(['unpaid', 'paid', 'refunded'])
export type PaymentStatus = z.infer<typeof paymentStatusSchema>

export const fulfilmentSchema = z.enum(['new', 'processing', 'shipped', 'cancelled'])
export type Fulfilment = z.infer<typeof fulfilmentSchema>

export const UNFULFILLED_STATUSES: Fulfilment[] = ['new', 'processing']

export const storefrontKindSchema = z.enum(['storefront', 'shopify', 'woocommerce'])
export type StorefrontKind = z.infer<typeof storefrontKindSchema>

/** Each optional field is absent unless the storefront states it. */
const orderLineSchema = lineSchema.extend({
  /** The storefront's own id of the line. */
  id: z.string().optional(),
  productId: z.string().optional(),
  sku: z.string().optional(),
  /** The options that `name` does not include, such as `Colour: Red, Fit: Slim`. */
  variation: z.string().optional(),
  /** Before `discount`. If it is present, `unitPrice` is rounded from it. */
  total: z.int().optional(),
  /** Like `tax`, for the whole quantity. */
  discount: z.int().optional(),
  tax: z.int().optional(),
})
export type OrderLine = z.infer<typeof orderLineSchema>

const refundedLineSchema = orderLineSchema
  .pick({ id: true, name: true, qty: true })
  .extend({ amount: z.int().optional() })

export const refundSchema = z.object({
  id: z.string(),
  amount: z.int(),
  /** The part of `amount` that is tax. Null if the storefront does not state it. */
  tax: z.int().nullable().default(null),
  refundedAt: z.int(),
  /** True if the storefront states no date. `refundedAt` is then that of the first event with it. */
  isDateEstimated: z.boolean().default(false),
  reason: z.string().default(''),
  /** Whether the payment provider is still settling it. It already counts as refunded. */
  isPending: z.boolean().default(false),
  /** The `refundId` with which staff requested it in Tilldesk. */
  actionId: z.string().nullable().default(null),
  lines: z.array(refundedLineSchema).default([]),
})
export type Refund = z.infer<typeof refundSchema>

const trackingSchema = z.object({
  trackingNumber: z.string().nullable().default(null),
  carrier: z.string().nullable().default(null),
  /** Always an http or https URL. */
  trackingUrl: z.string().nullable().default(null),
})

const shipmentSchema = trackingSchema.extend({
  lines: z.array(lineSchema.pick({ name: true, qty: true })).default([]),
})
export type Shipment = z.infer<typeof shipmentSchema>

export const orderCollection = defineCollection({
  name: 'orders',
  noun: 'order',
  schema: businessRecordSchema.extend({
    source: storefrontKindSchema.default('storefront'),
    /** The storefront's own id. An order of version 1.0 can lack it until its next event. */
    sourceId: z.string().nullable().default(null),
    /** The order's page in the storefront's admin. Always an http or https URL. */
    adminUrl: z.string().nullable().default(null),
    number: z.int(),
    /** The number as the storefront prints it. */
    reference: z.string(),
    isTest: z.boolean().default(false),
    ...customerFields,
    /** Whether `customerName` has followed a rename of the member, which no event then reverts. */
    isNameFromMember: z.boolean().default(false),
    /** Once true, no event stores personal data on the order or links it to a member. */
    isAnonymous: z.boolean().default(false),
    customerNote: z.string().default(''),
    /** When the customer placed the order. */
    placedAt: timestampSchema,
    /** The `YYYY-MM-DD` entry of the order totals that includes the order. Null for a test order. */
    countedDay: z.string().nullable().default(null),
    currency: z.string(),
    /** Without what an edit removed, and with what was refunded. */
    lines: z.array(orderLineSchema),
    shipping: z.int().default(0),
    /** The part of `tax` that is due on `shipping`. */
    shippingTax: z.int().default(0),
    fees: z.int().default(0),
    discount: z.int().default(0),
    tax: z.int().default(0),
    /** Whether the line prices already include `tax`. */
    isTaxIncluded: z.boolean().default(false),
    /** After edits and before refunds. */
    total: z.int(),
    paymentStatus: paymentStatusSchema,
    /** Null unless the money received differs from what `paymentStatus` implies. See `getPaidAmount`. */
    statedPaidAmount: z.int().nullable().default(null),
    /** When money was first received. Null until then. */
    paidAt: timestampSchema.nullable().default(null),
    paymentMethod: z.string().default(''),
    isCashOnDelivery: z.boolean().default(false),
    isPaymentFailed: z.boolean().default(false),
    /** Oldest first. Their amounts add up to `refundedAmount`. */
    refunds: z.array(refundSchema).default([]),
    refundedAmount: z.int().default(0),
    /** How many refunds the storefront lists, including those without an amount. */
    refundCount: z.int().default(0),
    /** The items that the refunds name, if the storefront says. */
    refundedLines: z.array(refundedLineSchema).default([]),
    lastRefundedAt: timestampSchema.nullable().default(null),
    /** What the order adds to the business's revenue. See `calculateRevenue`. */
    revenue: z.int().default(0),
    /** Like `refundedProductKeys`, lets a report list the orders of a product. */
    soldProductKeys: z.array(z.string()).default([]),
    refundedProductKeys: z.array(z.string()).default([]),
    fulfilment: fulfilmentSchema,
    /** What the storefront last stated. `fulfilment` differs from it after a change by staff. */
    storefrontFulfilment: fulfilmentSchema.nullable().default(null),
    isOnHold: z.boolean().default(false),
    /** Whether its payment allows shipping, whatever its `fulfilment`. */
    isShippable: z.boolean().default(false),
    /** The parcels that the storefront has reported, oldest first. */
    shipments: z.array(shipmentSchema).default([]),
    /** Of the latest parcel, or as staff entered it. */
    ...trackingSchema.shape,
    shippingMethod: z.string().default(''),
    /** The lines of the delivery address. */
    shippingAddress: z.array(z.string()).default([]),
    /** The same address, from a storefront that takes a new one only in parts. */
    shippingAddressFields: postalAddressSchema.nullable().default(null),
    /** What staff did to the order, oldest first. */
    actions: z.array(orderActionSchema).default([]),
  }),
  getSearchFields: (order) => [
    order.reference,
    order.customerName,
    order.customerEmail,
    ...[order, ...order.shipments].map(
      ({ trackingNumber }) => trackingNumber && trackingNumber.replace(/\s/g, ''),
    ),
    order.trackingNumber,
  ],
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
    /** Whether the month's orders have changed since reports last summarised them. */
    isSummaryStale: z.boolean().default(false),
  }),
})
export type OrderTotals = RecordOf<typeof orderTotalsCollection>
