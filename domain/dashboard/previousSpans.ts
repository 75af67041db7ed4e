import type { Query } from '@domain/core/query/query'
import { getDayStart, getMonth } from '@domain/core/values/dayRange'
import { addDays, DAY_MS, getDay } from '@domain/core/values/time'
import { periodRevenueQuery } from '@domain/orders/queries'
import type { OrderTotals } from '@domain/orders/records'
import { addMonths } from '@domain/reports/periods'
import { sumSales } from './sales'

/** The orders of a day that were placed by the present time of day. */
interface PartialDayQueries {
  yesterday: Query
  /** Today's date in the last month. If that month is shorter, all of its last day. */
  dayOfLastMonth: Query
}

export function createPartialDayQueries(
  businessId: string,
  timeZone: string,
  now: number,
): PartialDayQueries {
  const today = getDay(now, timeZone)
  const elapsedMs = now - getDayStart(today, timeZone)

  function createQuery(day: string, durationMs: number): Query {
    const dayStart = getDayStart(day, timeZone)
    // The lower bound also covers an order that was counted in a former time zone.
    const placedAt = [dayStart - 2 * DAY_MS, dayStart + durationMs] as const
    const query = periodRevenueQuery({ businessId, countedDay: [day, day], placedAt })
    return { ...query, clockField: 'placedAt' }
  }

  const dayOfLastMonth = addMonths(today, -1)
  const isSameDate = addMonths(dayOfLastMonth, 1) === today
  return {
    yesterday: createQuery(addDays(today, -1), elapsedMs),
    dayOfLastMonth: createQuery(dayOfLastMonth, isSameDate ? elapsedMs : 3 * DAY_MS),
  }
}

/** The last month's revenue on the days before that of `dayOfLastMonth`. */
export function sumEarlierDaysOfLastMonth(shards: OrderTotals[], today: string): number {
  const endDay = addMonths(today, -1)
  const entries = shards
    .filter(({ month }) => month === getMonth(endDay))
    .flatMap(({ days }) => Object.entries(days))
  return sumSales(entries.flatMap(([day, sales]) => (day < endDay ? sales : []))).revenue
}
