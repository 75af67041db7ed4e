import { z } from 'zod'
import { defineAction } from '@domain/core/commands/action'
import { createTextSchema, MAX_NAME_LENGTH } from '@domain/core/values/text'

export const threadCollectionNameSchema = z.enum(['tickets', 'emailThreads', 'conversations'])
export type ThreadCollectionName = z.infer<typeof threadCollectionNameSchema>

const matchPageSchema = z.object({
  /** `excerpt` is null if the match is in a message that is too old to be quoted. */
  matches: z.array(z.object({ thread: z.unknown(), excerpt: z.string().nullable() })),
  /** Null after the last page. */
  nextCursor: z.string().nullable(),
})
export type MatchPage = z.infer<typeof matchPageSchema>

/** One page of the caller's threads whose messages hold every word of `text`, newest first. */
export const searchMessages = defineAction({
  type: 'searchMessages',
  permission: 'editRecords',
  payloadSchema: z.object({
    collectionName: threadCollectionNameSchema,
    text: createTextSchema(MAX_NAME_LENGTH),
    cursor: z
      .string()
      .max(1000)
      .regex(/^[\w-]+\.\w+\.[\w.-]+$/, 'Expected the nextCursor of the previous page')
      .optional(),
  }),
  resultSchema: matchPageSchema,
})
