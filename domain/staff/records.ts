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
    expiresAt: timestampSchema,
  }),
})
export type Invite = RecordOf<typeof inviteCollection>
