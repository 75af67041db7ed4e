import { z } from 'zod'
import { businessRecordSchema, defineCollection, type RecordOf } from '../records/collection'
import { timestampSchema } from '../values/time'

export const aiRunCollection = defineCollection({
  name: 'aiRuns',
  noun: 'AI result',
  schema: businessRecordSchema.extend({
    tool: z.string(),
    inputRef: z.string(),
    output: z.string(),
    userId: z.string(),
    at: timestampSchema,
  }),
})
export type AiRun = RecordOf<typeof aiRunCollection>
