import { z } from 'zod'
import { amountSchema, currencySchema } from '@domain/core/values/money'
import { fulfilmentSchema, paymentStatusSchema } from '@domain/orders/records'
import { trackingNumberSchema } from '@domain/orders/tracking'
import { sumAmounts, type OrderEvent } from '@functions/orders/orderEvent'
import {
  createLinesSchema,
  eventLineSchema,
  isoTimeSchema,
  labelSchema,
  sourceIdSchema,
  webUrlSchema,
} from '@functions/webhooks/eventFields'
import {
  createListSchema,
  noteSchema,
  omitEmptyFields,
  optionalTextSchema,
} from '../platformFields'
import { storefrontCustomerSchema } from './customer'

const MAX_ADDRESS_LINE_COUNT = 10

/** Version 1.0 ignored the optional fields, so a value of another type is still no error. */
const lineSchema = eventLineSchema
  .extend({
    id: sourceIdSchema.catch(''),
    productId: sourceIdSchema.catch(''),
    sku: labelSchema.catch(''),
    variation: labelSchema.catch(''),
    discount: amountSchema.catch(0),
    tax: amountSchema.catch(0),
  })
  .transform(({ name, qty, unitPrice, ...details }) => ({
    name,
    qty,
    unitPrice,
    ...omitEmptyFields(details),
  }))

const itemSchema = eventLineSchema.pick({ name: true, qty: true })

const refundSchema = z.object({
  id: sourceIdSchema,
  amount: amountSchema,
  createdAt: isoTimeSchema.nullish(),
  reason: optionalTextSchema,
  lines: createListSchema(
    itemSchema.extend({ id: sourceIdSchema.optional(), amount: amountSchema.optional() }),
  ),
})

const trackingSchema = z.object({
  trackingNumber: trackingNumberSchema.nullable().default(null),
  carrier: labelSchema.nullable().default(null),
  trackingUrl: webUrlSchema.nullable().default(null),
})

export const storefrontOrderSchema = trackingSchema
  .extend({
    id: sourceIdSchema,
    number: z.int().min(0),
    reference: labelSchema.nullish(),
    adminUrl: webUrlSchema.nullable().default(null),
    createdAt: isoTimeSchema,
    updatedAt: isoTimeSchema,
    currency: currencySchema,
    customer: storefrontCustomerSchema.nullable().default(null),
    customerNote: noteSchema,
    lines: createLinesSchema(lineSchema),
    shipping: amountSchema.default(0),
    fees: amountSchema.default(0),
    discount: amountSchema.default(0),
    tax: amountSchema.default(0),
    isTaxIncluded: z.boolean().default(false),
    total: amountSchema,
    paymentStatus: paymentStatusSchema,
    paidAmount: amountSchema.nullable().default(null),
    paidAt: isoTimeSchema.nullish(),
    paymentMethod: optionalTextSchema,
    isCashOnDelivery: z.boolean().default(false),
    isPaymentFailed: z.boolean().default(false),
    refundedAmount: amountSchema.nullish(),
    refunds: createListSchema(refundSchema),
    fulfilment: fulfilmentSchema.default('new'),
    isOnHold: z.boolean().default(false),
    shipments: createListSchema(trackingSchema.extend({ lines: createListSchema(itemSchema) })),
    shippingMethod: optionalTextSchema,
    shippingAddress: z.array(labelSchema).max(MAX_ADDRESS_LINE_COUNT).default([]),
    isTest: z.boolean().default(false),
    isHistory: z.boolean().default(false),
    isRestored: z.boolean().default(false),
  })
  .superRefine(({ refundedAmount, refunds, total, paidAmount }, context) => {
    const input = Math.max(refundedAmount ?? 0, sumAmounts(refunds))
    if (input === 0 || input <= Math.max(total, paidAmount ?? 0)) return
    const message = `Expected at most the total of ${total}`
    context.addIssue({ code: 'custom', path: ['refundedAmount'], input, message })
  })

export function convertStorefrontOrder(order: z.infer<typeof storefrontOrderSchema>): OrderEvent {
  const {
    id,
    createdAt,
    updatedAt,
    customer,
    paidAmount,
    paidAt,
    refundedAmount,
    refunds,
    ...rest
  } = order
  const { trackingNumber, carrier, trackingUrl, shipments, isHistory, isRestored, ...details } =
    rest
  const listedAmount = sumAmounts(refunds)
  const statedAmount = Math.max(refundedAmount ?? 0, listedAmount)
  const isImpliedRefund = statedAmount === 0 && order.paymentStatus === 'refunded'
  const hasTracking = shipments.length === 0 && Boolean(trackingNumber || carrier || trackingUrl)
  return {
    source: 'storefront',
    sourceId: id,
    updatedAt,
    customer,
    payment: paidAmount === null ? undefined : { amount: paidAmount, maxAmount: paidAmount },
    paidAt,
    refunds: refunds.map(({ createdAt: refundedAt, ...refund }) => ({
      ...refund,
      refundedAt,
      currency: order.currency,
      actionId: refund.id,
    })),
    isRefundListComplete: true,
    unlistedRefundAmount: isImpliedRefund
      ? (paidAmount ?? order.total)
      : statedAmount - listedAmount,
    shipments: hasTracking ? [{ trackingNumber, carrier, trackingUrl, lines: [] }] : shipments,
    details: { ...details, placedAt: createdAt, reference: order.reference || `#${order.number}` },
  }
}
