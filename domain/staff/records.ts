import { z } from 'zod'
import { roleSchema } from '../permissions'
import { businessRecordSchema, defineCollection, type RecordOf } from '../records/collection'
import { timestampSchema } from '../values/time'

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
