import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordFields,
  type RecordOf,
} from '@domain/core/records/collection'
import { MAX_PAGE_SIZE } from '../api/ShopClient'

/** In the order in which they run. Only the first sync has `history`. */
export const syncPhaseSchema = z.enum([
  'history',
  'changes',
  'customers',
  'customerChanges',
  'unreadableOrders',
  'orderCount',
  'refundCount',
])
export type SyncPhase = z.infer<typeof syncPhaseSchema>

/** The orders placed from `from` until before `to`. Both are whole seconds, in milliseconds. */
const timeRangeSchema = z.object({
  from: z.int(),
  to: z.int(),
  /** The number of stored orders before the last repair of this range. */
  storedCount: z.int().optional(),
})
export type TimeRange = z.infer<typeof timeRangeSchema>

/** The cursor of a shop's sync, under the connection's id. It commits with each page. */
export const shopSyncCollection = defineCollection({
  name: 'shopSyncs',
  noun: 'connection',
  isPrivate: true,
  schema: businessRecordSchema.extend({
    /** The version of the settings whose secret the webhooks have. */
    webhookVersion: z.int().nullable().default(null),
    /** Null between two syncs. */
    phase: syncPhaseSchema.nullable().default('history'),
    /** Whether the owner asked for a sync that must not rely on what the current one has read. */
    isRepeatRequested: z.boolean().default(false),
    pageSize: z.int().default(MAX_PAGE_SIZE),
    /** The index in the shop's list that the phase reads, and that list's last known length. */
    offset: z.int().default(0),
    totalCount: z.int().default(0),
    /** Every order that was modified before this time, by the shop's clock, has been read. */
    modifiedAfter: z.int().nullable().default(null),
    nextModifiedAfter: z.int().nullable().default(null),
    /** Every customer up to this id has been read. */
    lastCustomerId: z.int().default(0),
    nextLastCustomerId: z.int().default(0),
    /** The index in the list of customers at which the next sync reads them again. */
    customerOffset: z.int().default(0),
    /** The ranges whose counts are still to be compared. */
    ranges: z.array(timeRangeSchema).default([]),
    refundCursor: z.array(z.unknown()).nullable().default(null),
  }),
})
export type ShopSync = RecordOf<typeof shopSyncCollection>
export type ShopSyncFields = Partial<RecordFields<ShopSync>>
