import { getMonth } from '@domain/core/values/dayRange'
import { addDays } from '@domain/core/values/time'
import type { ReportRequest } from '@domain/reports/actions'
import {
  expandToMonths,
  getPrecedingPeriod,
  shiftPeriod,
  type Period,
} from '@domain/reports/periods'

export const PERIOD_PRESETS = [
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const
export type PeriodPreset = (typeof PERIOD_PRESETS)[number]

export const PRESET_LABELS: Record<PeriodPreset, { label: string }> = {
  last7Days: { label: 'Last 7 days' },
  last30Days: { label: 'Last 30 days' },
  thisMonth: { label: 'This month' },
  lastMonth: { label: 'Last month' },
  thisYear: { label: 'This year' },
  lastYear: { label: 'Last year' },
}

export interface ReportSelection {
  period: PeriodPreset | Period
  comparison: 'previousPeriod' | 'previousYear'
  hasAllBusinesses: boolean
}

export const DEFAULT_SELECTION: ReportSelection = {
  period: 'last30Days',
  comparison: 'previousPeriod',
  hasAllBusinesses: false,
}

export function resolvePeriod(period: ReportSelection['period'], today: string): Period {
  if (typeof period !== 'string') return period
  const year = today.slice(0, 4)
  const thisMonth = { firstDay: `${getMonth(today)}-01`, lastDay: today }
  const periodsByPreset: Record<PeriodPreset, Period> = {
    last7Days: { firstDay: addDays(today, -6), lastDay: today },
    last30Days: { firstDay: addDays(today, -29), lastDay: today },
    thisMonth,
    lastMonth: expandToMonths(shiftPeriod(thisMonth, -1)),
    thisYear: { firstDay: `${year}-01-01`, lastDay: today },
    lastYear: shiftPeriod({ firstDay: `${year}-01-01`, lastDay: `${year}-12-31` }, -12),
  }
  return periodsByPreset[period]
}

/** A month or a year so far is compared with the same days of the one before. */
export function createReportRequest(selection: ReportSelection, today: string): ReportRequest {
  const period = resolvePeriod(selection.period, today)
  if (selection.comparison === 'previousYear' || selection.period === 'thisYear') {
    return { period, comparisonPeriod: shiftPeriod(period, -12) }
  }
  const comparisonPeriod =
    selection.period === 'thisMonth' ? shiftPeriod(period, -1) : getPrecedingPeriod(period)
  return { period, comparisonPeriod }
}

/** A preset keeps its id from day to day, so that yesterday's result still opens offline. */
export function getReportId({ period, comparison }: ReportSelection): string {
  const periodKey = typeof period === 'string' ? period : `${period.firstDay}_${period.lastDay}`
  return `${periodKey}_${comparison}`
}
