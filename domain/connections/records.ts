import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { connectionKindSchema, type ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { timestampSchema } from '@domain/core/values/time'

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
  }),
  isReadableBy: (_, { role }) => role === 'owner',
})
export type Connection = RecordOf<typeof connectionCollection>

export function getConnectionId(businessId: string, kind: ConnectionKind): string {
  return `${businessId}_${kind}`
}
