import { z } from 'zod'
import type { Query } from '@domain/core/query/query'
import { getMonth, getMonthBounds } from '@domain/core/values/dayRange'
import { addDays, daySchema } from '@domain/core/values/time'
import { formatDay } from '@domain/core/values/timeFormat'
import { ordersQuery, periodOrdersQuery } from '@domain/orders/queries'
import type { Fulfilment, Order, PaymentStatus } from '@domain/orders/records'

export const ORDER_PERIODS = ['today', 'month'] as const
export type OrderPeriod = (typeof ORDER_PERIODS)[number]

export const PERIOD_LABELS: Record<OrderPeriod, { label: string }> = {
  today: { label: 'Today' },
  month: { label: 'This month' },
}

export type DayRange = [firstDay: string, lastDay: string]

const dayRangeSchema = z.tuple([daySchema, daySchema]).refine(([first, last]) => first <= last)

export interface OrderFilter {
  period?: OrderPeriod | DayRange
  paymentStatus?: PaymentStatus
  fulfilment?: Fulfilment
}

/** Reads the filter of a link to the list: `today`, `month` or `2026-12-01/2026-12-31`. */
export function parsePeriod(linkFilter: string | undefined): OrderFilter['period'] {
  const period = ORDER_PERIODS.find((candidate) => candidate === linkFilter)
  return period ?? dayRangeSchema.safeParse(linkFilter?.split('/')).data
}

export function getPeriodDays(period: OrderPeriod | DayRange, today: string): DayRange {
  if (period === 'today') return [today, today]
  return period === 'month' ? getMonthBounds(getMonth(today)) : period
}

export function formatPeriod(period: OrderPeriod | DayRange): string {
  if (typeof period === 'string') return PERIOD_LABELS[period].label
  return [...new Set(period)].map(formatDay).join(' – ')
}

interface PeriodConditions {
  countedDay: [string, string]
  placedAt: [number, number]
}

/**
 * `countedDay` selects the orders that the dashboard counts for the period. `placedAt` covers those
 * days in every time zone, and only bounds the index scan.
 */
export function getPeriodConditions(
  period: OrderPeriod | DayRange,
  today: string,
): PeriodConditions {
  const [firstDay, lastDay] = getPeriodDays(period, today)
  return {
    countedDay: [firstDay, lastDay],
    placedAt: [Date.parse(addDays(firstDay, -1)), Date.parse(addDays(lastDay, 2))],
  }
}

export function createOrdersQuery(
  businessId: string,
  { period, paymentStatus, fulfilment }: OrderFilter,
  today: string,
  defaultStatuses?: Fulfilment[],
): Query<Order> {
  const conditions = {
    businessId,
    paymentStatus,
    fulfilment: fulfilment ? [fulfilment] : defaultStatuses,
  }
  if (!period) return ordersQuery(conditions)
  return periodOrdersQuery({ ...conditions, ...getPeriodConditions(period, today) })
}
