import { z } from 'zod'
import { ownRecordSchema } from '@domain/accounts/records'
import { defineCollection, type RecordOf } from '@domain/core/records/collection'
import { itemLinkSchema } from '@domain/core/records/recordLink'
import { timestampSchema } from '@domain/core/values/time'

/** Hides one record from one user's Needs me list. The id is `<refId>_<userId>`. */
export const snoozeCollection = defineCollection({
  name: 'snoozes',
  noun: 'snooze',
  schema: ownRecordSchema.extend({
    businessId: z.string(),
    userId: z.string(),
    refId: z.string(),
    refKind: itemLinkSchema.shape.kind.nullable().default(null),
    expiresAt: timestampSchema,
    /** The time of the customer's last message when the snooze began. A later one ends it. */
    customerMessageAt: timestampSchema.nullable(),
    /** Likewise for the ticket's last assignment. Null in a snooze of an earlier release. */
    assignedAt: timestampSchema.nullable().default(null),
    wasUrgent: z.boolean().default(false),
  }),
})
export type Snooze = RecordOf<typeof snoozeCollection>
