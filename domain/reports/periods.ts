import { z } from 'zod'
import { getMonth, getMonthBounds } from '@domain/core/values/dayRange'
import { addDays, DAY_MS, daySchema } from '@domain/core/values/time'

/** Three years with a leap day. */
const MAX_DAY_COUNT = 1096
const MAX_DAILY_CHART_DAY_COUNT = 45
const MAX_WEEKLY_CHART_DAY_COUNT = 180

export const periodSchema = z.object({ firstDay: daySchema, lastDay: daySchema })
export type Period = z.infer<typeof periodSchema>

function createPeriodSchema(firstYear: number, maxDayCount: number): typeof periodSchema {
  return periodSchema
    .refine(({ firstDay, lastDay }) => firstDay <= lastDay, 'The last day is before the first.')
    .refine(
      ({ firstDay, lastDay }) => firstDay >= String(firstYear) && lastDay < '2100',
      `Choose dates from ${firstYear} to 2099.`,
    )
    .refine((period) => countDays(period) <= maxDayCount, 'Choose at most three years.')
}

export const reportPeriodSchema = createPeriodSchema(2000, MAX_DAY_COUNT)
/** Accepts the comparison of any valid period, which can gain a leap day. */
export const comparisonPeriodSchema = createPeriodSchema(1996, MAX_DAY_COUNT + 1)

export function countDays({ firstDay, lastDay }: Period): number {
  return (Date.parse(lastDay) - Date.parse(firstDay)) / DAY_MS + 1
}

/** The same day of another month, or that month's last day if it is shorter. */
export function addMonths(day: string, monthCount: number): string {
  const date = new Date(getMonth(day))
  date.setUTCMonth(date.getUTCMonth() + monthCount)
  const month = getMonth(date.toISOString())
  const [, lastDay] = getMonthBounds(month)
  const sameDay = `${month}${day.slice(month.length)}`
  return sameDay < lastDay ? sameDay : lastDay
}

export function expandToMonths({ firstDay, lastDay }: Period): Period {
  return { firstDay: `${getMonth(firstDay)}-01`, lastDay: getMonthBounds(getMonth(lastDay))[1] }
}

function isWholeMonths(period: Period): boolean {
  return countDays(period) === countDays(expandToMonths(period))
}

/** The `YYYY-MM` months that `period` touches, in order. */
export function listMonths(period: Period): string[] {
  const months: string[] = []
  for (let day = expandToMonths(period).firstDay; day <= period.lastDay; day = addMonths(day, 1)) {
    months.push(getMonth(day))
  }
  return months
}

/** Moves `period` by `monthCount` months. Whole months stay whole. */
export function shiftPeriod(period: Period, monthCount: number): Period {
  const shiftedPeriod = {
    firstDay: addMonths(period.firstDay, monthCount),
    lastDay: addMonths(period.lastDay, monthCount),
  }
  return isWholeMonths(period) ? expandToMonths(shiftedPeriod) : shiftedPeriod
}

/** As many whole months, or else as many days, ending on the day before `period`. */
export function getPrecedingPeriod(period: Period): Period {
  if (isWholeMonths(period)) return shiftPeriod(period, -listMonths(period).length)
  const { firstDay } = period
  return { firstDay: addDays(firstDay, -countDays(period)), lastDay: addDays(firstDay, -1) }
}

type ChartInterval = 'day' | 'week' | 'month'

export function selectChartInterval(period: Period): ChartInterval {
  if (countDays(period) <= MAX_DAILY_CHART_DAY_COUNT) return 'day'
  return countDays(period) <= MAX_WEEKLY_CHART_DAY_COUNT ? 'week' : 'month'
}

/** Splits `period` into intervals counted from its first day. The last one may be shorter. */
export function splitPeriod({ firstDay, lastDay }: Period, interval: ChartInterval): Period[] {
  const getStartDay = (index: number): string =>
    interval === 'month'
      ? addMonths(firstDay, index)
      : addDays(firstDay, interval === 'week' ? 7 * index : index)
  const intervals: Period[] = []
  for (let index = 0; getStartDay(index) <= lastDay; index++) {
    const endDay = addDays(getStartDay(index + 1), -1)
    intervals.push({ firstDay: getStartDay(index), lastDay: endDay < lastDay ? endDay : lastDay })
  }
  return intervals
}
