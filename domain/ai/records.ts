import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { recordLinkSchema } from '@domain/core/records/recordLink'
import { timestampSchema } from '@domain/core/values/time'
import { ticketPrioritySchema } from '@domain/tickets/records'

export const aiToolSchema = z.enum(['draftReply', 'summarize', 'suggestPriority', 'dailyDigest'])
export type AiTool = z.infer<typeof aiToolSchema>

export const aiRunCollection = defineCollection({
  name: 'aiRuns',
  noun: 'AI result',
  schema: businessRecordSchema.extend({
    tool: aiToolSchema,
    /** The path of the record that the tool read, such as `tickets/<id>`, or `dashboard`. */
    inputRef: z.string(),
    /** Null for the daily digest. */
    link: recordLinkSchema.nullable().default(null),
    /** What the input was called at the time of the run. */
    inputTitle: z.string().default(''),
    output: z.string(),
    /** Set by `suggestPriority`, whose `output` is the reason. */
    suggestedPriority: ticketPrioritySchema.nullable().default(null),
    userId: z.string(),
    at: timestampSchema,
  }),
  isReadableBy: (run, { userId }) => run.userId === userId,
})
export type AiRun = RecordOf<typeof aiRunCollection>
