import { z } from 'zod'
import { businessRecordSchema, defineCollection, type RecordOf } from '../records/collection'
import { lineSchema } from '../values/lines'
import { timestampSchema } from '../values/time'

export const cartCollection = defineCollection({
  name: 'carts',
  noun: 'cart',
  schema: businessRecordSchema.extend({
    memberId: z.string().nullable().default(null),
    email: z.string(),
    lines: z.array(lineSchema),
    currency: z.string(),
    value: z.int(),
    abandonedAt: timestampSchema,
    status: z.enum(['active', 'contacted', 'recovered', 'expired']),
  }),
})
export type Cart = RecordOf<typeof cartCollection>
