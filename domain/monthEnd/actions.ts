import { z } from 'zod'
import { defineAction } from '@domain/core/commands/action'
import { idSchema } from '@domain/core/values/ids'
import { daySchema, timestampSchema } from '@domain/core/values/time'
import { exportRangeSchema } from '@domain/dataTransfer/actions'

const sortValueSchema = z.union([timestampSchema, daySchema])

const cursorSchema = z.object({
  partIndex: z.int().min(0),
  startAfter: z
    .union([
      z.tuple([sortValueSchema, idSchema]),
      z.tuple([sortValueSchema, sortValueSchema, idSchema]),
    ])
    .nullable(),
})

const monthEndRequestSchema = z.object({
  range: exportRangeSchema,
  cursor: cursorSchema.nullable().default(null),
})
export type MonthEndRequest = z.infer<typeof monthEndRequestSchema>

export const monthEndPageSchema = z.object({
  /** Consecutive chunks with one path, also across pages, make up one file. */
  chunks: z.array(z.object({ path: z.string(), base64: z.string() })),
  /** How many records the page has read, for a progress bar. */
  readCount: z.int(),
  /** The sum of all pages' `readCount`. Only the first page has it. */
  totalCount: z.int().nullable(),
  /** Requests the next page. Null on the last one. */
  cursor: cursorSchema.nullable(),
})
export type MonthEndPage = z.infer<typeof monthEndPageSchema>

export const exportMonthEnd = defineAction({
  type: 'exportMonthEnd',
  permission: 'transferData',
  payloadSchema: monthEndRequestSchema,
  resultSchema: monthEndPageSchema,
})
