import { getMonth } from '@domain/core/values/dayRange'
import { addDays } from '@domain/core/values/time'
import type { OrderTotals, Sales } from '@domain/orders/records'

export const CHART_DAY_COUNT = 30

export interface DailySales extends Sales {
  day: string
}

export interface SalesSummary {
  today: Sales
  month: Sales
  /** The last `CHART_DAY_COUNT` days, ending with today. */
  days: DailySales[]
}

export function getFirstChartDay(today: string): string {
  return addDays(today, 1 - CHART_DAY_COUNT)
}

export function sumSales(entries: Sales[]): Sales {
  return {
    orderCount: entries.reduce((sum, { orderCount }) => sum + orderCount, 0),
    revenue: entries.reduce((sum, { revenue }) => sum + revenue, 0),
  }
}

/** Adds up the records of the dashboard's `orderTotals` query. */
export function summarizeSales(shards: OrderTotals[], today: string): SalesSummary {
  const sumDay = (day: string): Sales => sumSales(shards.flatMap(({ days }) => days[day] ?? []))
  const monthShards = shards.filter(({ month }) => month === getMonth(today))
  return {
    today: sumDay(today),
    month: sumSales(monthShards.flatMap(({ days }) => Object.values(days))),
    days: Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
      const day = addDays(getFirstChartDay(today), index)
      return { day, ...sumDay(day) }
    }),
  }
}
