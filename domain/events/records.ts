import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { timestampSchema } from '@domain/core/values/time'

export const eventCollection = defineCollection({
  name: 'events',
  noun: 'event',
  schema: businessRecordSchema.extend({
    title: z.string(),
    start: timestampSchema,
    end: timestampSchema,
    attendeeIds: z.array(z.string()),
    location: z.string().nullable().default(null),
  }),
})
export type CalendarEvent = RecordOf<typeof eventCollection>
