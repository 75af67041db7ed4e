import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { refundedLineSchema } from '@domain/orders/records'

const refundSchema = z.object({
  id: z.string(),
  amount: z.int(),
  currency: z.string(),
  lines: z.array(refundedLineSchema),
})
export type Refund = z.infer<typeof refundSchema>

/**
 * The ingestion state of an order, under the order's id. Order events and refund events both
 * write it, which serialises them, and it stores a refund that is received before its order.
 */
export const orderSyncStateCollection = defineCollection({
  name: 'orderSyncStates',
  noun: 'order',
  isPrivate: true,
  schema: businessRecordSchema.extend({
    eventVersion: z.string().default(''),
    refundedAmount: z.int().default(0),
    refunds: z.array(refundSchema).default([]),
    presentmentTotal: z.int().default(0),
    isPushQueued: z.boolean().default(false),
  }),
})
export type OrderSyncState = RecordOf<typeof orderSyncStateCollection>
