import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'

/** An address whose mail goes to Trash. */
export const blockedSenderCollection = defineCollection({
  name: 'blockedSenders',
  noun: 'blocked sender',
  schema: businessRecordSchema.extend({ email: z.string() }),
  getSearchFields: (sender) => [sender.email],
})
export type BlockedSender = RecordOf<typeof blockedSenderCollection>
