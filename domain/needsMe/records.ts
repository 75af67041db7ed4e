import { z } from 'zod'
import { ownRecordSchema } from '@domain/accounts/records'
import { defineCollection, type RecordOf } from '@domain/core/records/collection'
import { timestampSchema } from '@domain/core/values/time'

/** Hides one record from one user's Needs me list. The id is `<refId>_<userId>`. */
export const snoozeCollection = defineCollection({
  name: 'snoozes',
  noun: 'snooze',
  schema: ownRecordSchema.extend({
    businessId: z.string(),
    userId: z.string(),
    refId: z.string(),
    expiresAt: timestampSchema,
    /** The time of the customer's last message when the snooze began. A later one ends it. */
    customerMessageAt: timestampSchema.nullable(),
  }),
})
export type Snooze = RecordOf<typeof snoozeCollection>
