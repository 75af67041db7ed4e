import { z } from 'zod'
import { getMonth, getMonthBounds } from '@domain/core/values/dayRange'
import { addDays } from '@domain/core/values/time'
import type { ExportRange } from '@domain/dataTransfer/actions'

export const exportPeriodSchema = z.enum([
  'allTime',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
  'custom',
])
export type ExportPeriod = z.infer<typeof exportPeriodSchema>

/** The days of `period` as seen on `today`. Null stands for all time. */
export function getPeriodRange(
  period: ExportPeriod,
  today: string,
  customRange: ExportRange,
): ExportRange | null {
  const month = getMonth(today)
  const year = Number(today.slice(0, 4))
  const rangesByPeriod = {
    allTime: null,
    thisMonth: getMonthRange(month),
    lastMonth: getMonthRange(getMonth(addDays(`${month}-01`, -1))),
    thisYear: getYearRange(year),
    lastYear: getYearRange(year - 1),
    custom: customRange,
  }
  return rangesByPeriod[period]
}

function getMonthRange(month: string): ExportRange {
  const [firstDay, lastDay] = getMonthBounds(month)
  return { firstDay, lastDay }
}

function getYearRange(year: number): ExportRange {
  return { firstDay: `${year}-01-01`, lastDay: `${year}-12-31` }
}
