import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { connectionKindSchema, type ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { DAY_MS, timestampSchema } from '@domain/core/values/time'

const syncProgressSchema = z.object({
  activity: z.enum(['importingOrders', 'importingCustomers', 'reconciling', 'idle']),
  /** Whether `activity` is interrupted by the connection's last error. */
  hasFailed: z.boolean().default(false),
  completedCount: z.int().default(0),
  totalCount: z.int().default(0),
  /** When the last reconciliation ended, and how many orders it added, changed or deleted. */
  finishedAt: z.int().nullable().default(null),
  correctedCount: z.int().default(0),
  /** The storefront's ids of orders that do not match its documented format. */
  unreadableOrderIds: z.array(z.string()).default([]),
  /** Why the webhooks could not be registered. */
  webhookError: z.string().nullable().default(null),
})
export type SyncProgress = z.infer<typeof syncProgressSchema>

export const INITIAL_SYNC_PROGRESS = syncProgressSchema.parse({ activity: 'importingOrders' })

/** What the owner may see of a connection. Its secrets are in a server-only collection. */
export const connectionCollection = defineCollection({
  name: 'connections',
  noun: 'connection',
  schema: businessRecordSchema.extend({
    kind: connectionKindSchema,
    publicSettings: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])),
    lastSuccessAt: timestampSchema.nullable().default(null),
    lastErrorAt: timestampSchema.nullable().default(null),
    lastError: z.string().nullable().default(null),
    /** The time of the first error since the last success. */
    firstErrorAt: timestampSchema.nullable().default(null),
    /** Whether the owner has been told that it does not work. */
    isBroken: z.boolean().default(false),
    /** When a webhook request last had a wrong signature. */
    lastRejectedAt: timestampSchema.nullable().default(null),
    /** The longest recent interval between two successes. See `calculateUsualGap`. */
    usualGapMs: z.int().default(2 * DAY_MS),
    /** Null unless Tilldesk reads the storefront's API. */
    sync: syncProgressSchema.nullable().default(null),
  }),
  isReadableBy: (_, { role }) => role === 'owner',
})
export type Connection = RecordOf<typeof connectionCollection>

export function getConnectionId(businessId: string, kind: ConnectionKind): string {
  return `${businessId}_${kind}`
}
