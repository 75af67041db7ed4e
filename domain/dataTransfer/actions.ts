import { z } from 'zod'
import { defineAction } from '@domain/core/commands/action'
import { idSchema } from '@domain/core/values/ids'
import { daySchema, timestampSchema } from '@domain/core/values/time'
import { importRowSchema, MAX_BATCH_ROW_COUNT, rowResultSchema } from './importRows'

/** Adds or updates the members of one batch of rows, atomically. A repeat changes nothing. */
export const importMembers = defineAction({
  type: 'importMembers',
  permission: 'transferData',
  payloadSchema: z.object({
    rows: z.array(importRowSchema).max(MAX_BATCH_ROW_COUNT),
    /** Computes the results without writing anything. */
    isPreview: z.boolean(),
    /** Also changes fields that are not empty. */
    shouldOverwrite: z.boolean().default(false),
  }),
  resultSchema: z.array(rowResultSchema),
})

export const exportKindSchema = z.enum(['members', 'orders', 'invoices'])
export type ExportKind = z.infer<typeof exportKindSchema>

/** Days of the business's time zone, both included. */
export const exportRangeSchema = z
  .object({ firstDay: daySchema, lastDay: daySchema })
  .refine(({ firstDay, lastDay }) => firstDay <= lastDay, {
    path: ['lastDay'],
    error: 'The last day cannot be before the first',
  })
export type ExportRange = z.infer<typeof exportRangeSchema>

const exportCursorSchema = z.tuple([z.union([timestampSchema, daySchema]), idSchema]).nullable()

export const exportPageSchema = z.object({
  /** The pages' texts, concatenated, are the file. */
  csv: z.string(),
  rowCount: z.int(),
  /** The row count of the whole file. Only the first page has it. */
  totalCount: z.int().nullable(),
  /** Requests the next page. Null on the last one. */
  cursor: exportCursorSchema,
})
export type ExportPage = z.infer<typeof exportPageSchema>

const exportRequestSchema = z.object({
  kind: exportKindSchema,
  /** Null for all records. */
  range: exportRangeSchema.nullable().default(null),
  cursor: exportCursorSchema.default(null),
})
export type ExportRequest = z.infer<typeof exportRequestSchema>

export const exportRecords = defineAction({
  type: 'exportRecords',
  permission: 'transferData',
  payloadSchema: exportRequestSchema,
  resultSchema: exportPageSchema,
})
