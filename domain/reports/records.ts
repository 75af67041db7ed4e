import { z } from 'zod'
import { businessRecordSchema, defineCollection } from '@domain/core/records/collection'
import { productTotalSchema } from '@domain/orders/products'
import { figuresSchema } from './figures'
import { invoiceAgeSchema } from './invoiceAges'
import { periodSchema } from './periods'

const chartPointSchema = periodSchema.extend({ revenue: z.number() })
export type ChartPoint = z.infer<typeof chartPointSchema>

const periodReportSchema = z.object({
  period: periodSchema,
  totals: figuresSchema,
  points: z.array(chartPointSchema),
  /** A null `agentId` holds unassigned tickets, and replies that were written outside Tilldesk. */
  agents: z.array(figuresSchema.extend({ agentId: z.string().nullable() })),
})
export type PeriodReport = z.infer<typeof periodReportSchema>

export const reportSchema = z.object({
  generatedAt: z.int(),
  current: periodReportSchema,
  comparison: periodReportSchema,
  /** Like `refundedProducts`, for the whole months that the current period touches. */
  soldProducts: z.array(productTotalSchema),
  refundedProducts: z.array(productTotalSchema),
  /** At `generatedAt`, whatever the period. */
  unpaidInvoices: z.array(z.object({ age: invoiceAgeSchema, count: z.int(), sum: z.number() })),
  /** The `YYYY-MM` months that are being summarised. */
  pendingMonths: z.array(z.string()),
  /** False while a month has never been summarised, so that the figures lack all of it. */
  hasAllMonths: z.boolean(),
})
export type Report = z.infer<typeof reportSchema>

/** Exists only in the phone's cache, which keeps the results of `getReport` as records. */
export const cachedReportCollection = defineCollection({
  name: 'reports',
  noun: 'report',
  schema: businessRecordSchema.extend(reportSchema.shape),
})
