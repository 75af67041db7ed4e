import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { timestampSchema } from '@domain/core/values/time'

export const memberCollection = defineCollection({
  name: 'members',
  noun: 'member',
  schema: businessRecordSchema.extend({
    name: z.string(),
    email: z.string(),
    /** Further addresses whose mail and orders reach this member. */
    otherEmails: z.array(z.string()).default([]),
    /** The members that were last merged into this one. A job moves their records. */
    mergedIds: z.array(z.string()).default([]),
    phone: z.string().nullable().default(null),
    tags: z.array(z.string()).default([]),
    notes: z.string().default(''),
    company: z.string().default(''),
    billingAddress: z.string().default(''),
    taxId: z.string().default(''),
    lastActiveAt: timestampSchema,
  }),
  getSearchFields: (member) => [
    member.name,
    member.email,
    ...member.otherEmails,
    member.phone,
    member.company || null,
    ...member.tags,
  ],
})
export type Member = RecordOf<typeof memberCollection>
export function listMemberEmails({ email, otherEmails }: Member): string[] {
  return [email, ...otherEmails]
}

/** What an invoice prints below the member's name. */
export type MemberBilling = Pick<Member, 'company' | 'billingAddress' | 'taxId'>
/** The other fields that staff edit, and that an import sets. */
export type MemberProfile = Pick<Member, 'name' | 'email' | 'phone' | 'tags' | 'notes'>

export const activityCollection = defineCollection({
  name: 'activities',
  noun: 'activity',
  schema: businessRecordSchema.extend({
    /** Null for a guest, such as an order without an email address. */
    memberId: z.string().nullable(),
    customerName: z.string().default(''),
    kind: z.enum(['order', 'ticket', 'chat', 'invoice', 'email']),
    refId: z.string(),
    summary: z.string(),
    at: timestampSchema,
    /** Imported history is on its member's timeline, but is not recent activity. */
    isImported: z.boolean().default(false),
  }),
})
export type Activity = RecordOf<typeof activityCollection>

/** A record's link to its member, with a copy of the details that outlives the member. */
export const customerFields = {
  memberId: z.string().nullable().default(null),
  customerName: z.string().default(''),
  customerEmail: z.string().nullable().default(null),
}
export type CustomerFields = z.infer<z.ZodObject<typeof customerFields>>
