import { z } from 'zod'
import { businessRecordSchema, defineCollection } from '@domain/core/records/collection'

/**
 * All that remains of a deleted business, under its id. It reserves the id, so that nobody inherits
 * the business's webhook addresses, its chat page or records that are not purged yet.
 */
export const tombstoneCollection = defineCollection({
  name: 'deletedBusinesses',
  noun: 'business',
  isPrivate: true,
  schema: businessRecordSchema.extend({ isPurged: z.boolean() }),
})
