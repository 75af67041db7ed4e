import { z } from 'zod'
import { defineCollection, type RecordOf } from '@domain/core/records/collection'
import { timestampSchema } from '@domain/core/values/time'

/** The base of documents that users write themselves. The rules make both times optional. */
export const ownRecordSchema = z.object({
  id: z.string(),
  createdAt: timestampSchema.default(0),
  updatedAt: timestampSchema.default(0),
})

/** The id is the user id. */
export const userCollection = defineCollection({
  name: 'users',
  noun: 'profile',
  schema: ownRecordSchema.extend({
    email: z.string(),
    displayName: z.string(),
    businessIds: z.array(z.string()).default([]),
  }),
})
export type UserProfile = RecordOf<typeof userCollection>
