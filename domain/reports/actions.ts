import { z } from 'zod'
import { defineAction } from '@domain/core/commands/action'
import { timestampSchema } from '@domain/core/values/time'
import { comparisonPeriodSchema, reportPeriodSchema } from './periods'
import { reportSchema } from './records'

const reportRequestSchema = z.object({
  period: reportPeriodSchema,
  comparisonPeriod: comparisonPeriodSchema,
  /**
   * When polling, the `generatedAt` of the first response. A month summarised since then counts as
   * current, so that polling ends even while orders keep arriving.
   */
  openedAt: timestampSchema.optional(),
})
export type ReportRequest = z.infer<typeof reportRequestSchema>

export const getReport = defineAction({
  type: 'getReport',
  permission: 'editRecords',
  payloadSchema: reportRequestSchema,
  resultSchema: reportSchema,
})
