import { z } from 'zod'
import { amountSchema, currencySchema } from '@domain/core/values/money'
import { customerSchema } from '@domain/members/customer'
import { trackingNumberSchema } from '@domain/orders/commands'
import { fulfilmentSchema, paymentStatusSchema } from '@domain/orders/records'
import { ingestOrder } from '@functions/orders/ingestOrder'
import {
  isoTimeSchema,
  labelSchema,
  linesSchema,
  sourceIdSchema,
} from '@functions/webhooks/eventFields'
import { defineStorefrontEventHandler } from '@functions/webhooks/storefrontSource'

const MAX_ADDRESS_LINE_COUNT = 10

const orderEventSchema = z
  .object({
    id: sourceIdSchema,
    number: z.int().min(0),
    reference: labelSchema.nullish(),
    createdAt: isoTimeSchema,
    updatedAt: isoTimeSchema,
    currency: currencySchema,
    customer: customerSchema.nullable().default(null),
    lines: linesSchema,
    shipping: amountSchema.default(0),
    fees: amountSchema.default(0),
    discount: amountSchema.default(0),
    tax: amountSchema.default(0),
    isTaxIncluded: z.boolean().default(false),
    total: amountSchema,
    refundedAmount: amountSchema.nullish(),
    paymentStatus: paymentStatusSchema,
    fulfilment: fulfilmentSchema.default('new'),
    trackingNumber: trackingNumberSchema.nullable().default(null),
    shippingAddress: z.array(labelSchema).max(MAX_ADDRESS_LINE_COUNT).default([]),
  })
  .superRefine(({ refundedAmount, total }, context) => {
    if (!refundedAmount || refundedAmount <= total) return
    const message = `Expected at most the total of ${total}`
    context.addIssue({ code: 'custom', path: ['refundedAmount'], input: refundedAmount, message })
  })

export const orderHandler = defineStorefrontEventHandler({
  type: 'order',
  schema: orderEventSchema,
  ingest(event, transaction) {
    const { id, createdAt, updatedAt, customer, refundedAmount, ...details } = event
    return ingestOrder(transaction, {
      source: 'storefront',
      sourceId: id,
      updatedAt,
      customer,
      refundedAmount: refundedAmount ?? 0,
      details: {
        ...details,
        placedAt: createdAt,
        reference: event.reference || `#${event.number}`,
      },
    })
  },
})
