import { z } from 'zod'
import { businessRecordSchema, defineCollection, type RecordOf } from '../records/collection'
import { roleSchema } from './permissions'

export const membershipCollection = defineCollection({
  name: 'memberships',
  noun: 'staff member',
  schema: businessRecordSchema.extend({
    userId: z.string(),
    role: roleSchema,
    displayName: z.string(),
    email: z.string().default(''),
  }),
})
export type Membership = RecordOf<typeof membershipCollection>

export function getMembershipId(businessId: string, userId: string): string {
  return `${businessId}_${userId}`
}
