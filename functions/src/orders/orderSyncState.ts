import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordFields,
  type RecordOf,
} from '@domain/core/records/collection'
import { pickChanges } from '@domain/core/records/pickChanges'
import { orderCollection, refundSchema } from '@domain/orders/records'
import type { Transaction } from '@functions/core/database/Transaction'

/** A refund as the storefront reports it. One that failed has the amount 0. */
export const reportedRefundSchema = refundSchema.extend({
  currency: z.string(),
  refundedAt: z.int().nullable().default(null),
  /** Of two reports of one refund, that with the greater version is the later. */
  version: z.string().default(''),
})
export type RefundReport = z.input<typeof reportedRefundSchema>
export type ReportedRefund = z.output<typeof reportedRefundSchema>

/**
 * The ingestion state of an order, under the order's id. Every event of the order writes it, which
 * serialises them. It also holds a refund that is received before its order, and a deletion.
 */
export const orderSyncStateCollection = defineCollection({
  name: 'orderSyncStates',
  noun: 'order',
  isPrivate: true,
  schema: businessRecordSchema.extend({
    eventVersion: z.string().default(''),
    refunds: z.array(reportedRefundSchema).default([]),
    /** The events' `unlistedRefundAmount`, oldest first, from which those refunds are dated. */
    refundSums: z.array(z.object({ eventVersion: z.string(), amount: z.int() })).default([]),
    /** Each higher sum of all refunds that an imported file stated, oldest first. */
    importedRefunds: z
      .array(z.object({ amount: z.int(), refundedAt: z.int(), importedAt: z.int() }))
      .default([]),
    /** Whether a file is the only source of the order so far. */
    isFromFile: z.boolean().default(false),
    presentmentTotal: z.int().default(0),
    /** `presentmentTotal` in the order's currency. Null if that is the order's total. */
    shopTotal: z.int().nullable().default(null),
    /** The largest `payment.amount` of any event, since money received never decreases. */
    paidAmount: z.int().default(0),
    /** The `payment.maxAmount` of the latest event. */
    maxPaidAmount: z.int().nullable().default(null),
    /** The time of the first event without money received. */
    firstUnpaidAt: z.int().nullable().default(null),
    /** Set once. Null while the order is unpaid, and if it was paid when it was placed. */
    paidAt: z.int().nullable().default(null),
    wasPaid: z.boolean().default(false),
    isPushQueued: z.boolean().default(false),
    deletion: z
      .object({
        deletedAt: z.int(),
        /** Whether the storefront cannot restore an order. */
        isPermanent: z.boolean(),
        /** The order without personal data, so that a restore keeps its member and staff's changes. */
        order: orderCollection.schema.nullable(),
      })
      .nullable()
      .default(null),
  }),
})
export type OrderSyncState = RecordOf<typeof orderSyncStateCollection>
export type OrderSyncFields = Partial<RecordFields<OrderSyncState>>

/** Writes nothing if the stored state already has `fields`. */
export function saveSyncState(
  transaction: Transaction,
  orderId: string,
  fields: OrderSyncFields,
): OrderSyncState {
  const state = transaction.find(orderSyncStateCollection, orderId)
  if (state && Object.keys(pickChanges(state, fields)).length === 0) return state
  return transaction.upsert(orderSyncStateCollection, orderId, fields)
}
