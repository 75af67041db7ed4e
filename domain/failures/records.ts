import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { itemLinkSchema } from '@domain/core/records/recordLink'

/** A mail, text, order action or connection that failed, until it works again or is dismissed. */
export const failureCollection = defineCollection({
  name: 'failures',
  noun: 'failure notice',
  schema: businessRecordSchema.extend({
    /** The one person who is told: the author, or else the owner. */
    userId: z.string(),
    refKind: itemLinkSchema.shape.kind,
    refId: z.string(),
    title: z.string(),
    reason: z.string(),
  }),
  isReadableBy: (failure, { userId }) => failure.userId === userId,
})
export type Failure = RecordOf<typeof failureCollection>
