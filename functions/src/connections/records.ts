import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { connectionKindSchema } from '@domain/core/tenancy/connectionKind'
import { timestampSchema } from '@domain/core/values/time'

/** A connection's encrypted settings. It has the id of its connection. */
export const connectionSecretCollection = defineCollection({
  name: 'connectionSecrets',
  noun: 'connection',
  isPrivate: true,
  schema: businessRecordSchema.extend({ ciphertext: z.string() }),
})

/** When a connection's periodic task runs next. It has the id of its connection. */
export const connectionScheduleCollection = defineCollection({
  name: 'connectionSchedules',
  noun: 'connection',
  isPrivate: true,
  schema: businessRecordSchema.extend({
    kind: connectionKindSchema,
    /** Connections to one host take turns with those to other hosts. */
    host: z.string(),
    nextRunAt: timestampSchema,
    /** Set while a run is in progress. */
    claimExpiresAt: timestampSchema.nullable().default(null),
    /** Consecutive failed runs. */
    failureCount: z.int(),
    isSlow: z.boolean(),
  }),
})
export type ConnectionSchedule = RecordOf<typeof connectionScheduleCollection>

/** A sign-in that has been started in the browser, until it is completed or expires. */
export const signInStateCollection = defineCollection({
  name: 'signInStates',
  noun: 'sign-in',
  isPrivate: true,
  schema: businessRecordSchema.extend({
    kind: connectionKindSchema,
    userId: z.string(),
    ciphertext: z.string(),
    expiresAt: timestampSchema,
  }),
})
