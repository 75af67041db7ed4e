import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { timestampSchema } from '@domain/core/values/time'

export const inviteCollection = defineCollection({
  name: 'invites',
  noun: 'invite',
  schema: businessRecordSchema.extend({
    email: z.string(),
    businessName: z.string(),
    inviterName: z.string().default(''),
    /** Why the latest invite mail was not delivered. */
    deliveryError: z.string().nullable().default(null),
    expiresAt: timestampSchema,
  }),
  isReadableBy: (_, { role }) => role === 'owner',
})
export type Invite = RecordOf<typeof inviteCollection>
