import type { Query } from '@domain/core/query/query'
import { getMonth, getMonthBounds } from '@domain/core/values/dayRange'
import { addDays } from '@domain/core/values/time'
import { ordersQuery, periodOrdersQuery } from '@domain/orders/queries'
import type { Fulfilment, Order, PaymentStatus } from '@domain/orders/records'

export const ORDER_PERIODS = ['today', 'month'] as const
export type OrderPeriod = (typeof ORDER_PERIODS)[number]

export const PERIOD_LABELS: Record<OrderPeriod, { label: string }> = {
  today: { label: 'Today' },
  month: { label: 'This month' },
}

export interface OrderFilter {
  period?: OrderPeriod
  paymentStatus?: PaymentStatus
  fulfilment?: Fulfilment
}

interface PeriodConditions {
  countedDay: [string, string]
  placedAt: [number, number]
}

/**
 * `countedDay` selects the orders that the dashboard counts for the period. `placedAt` covers those
 * days in every time zone, and only bounds the index scan.
 */
export function getPeriodConditions(period: OrderPeriod, today: string): PeriodConditions {
  const [firstDay, lastDay] = period === 'today' ? [today, today] : getMonthBounds(getMonth(today))
  return {
    countedDay: [firstDay, lastDay],
    placedAt: [Date.parse(addDays(firstDay, -1)), Date.parse(addDays(lastDay, 2))],
  }
}

export function createOrdersQuery(
  businessId: string,
  { period, paymentStatus, fulfilment }: OrderFilter,
  today: string,
): Query<Order> {
  const conditions = { businessId, paymentStatus, fulfilment: fulfilment && [fulfilment] }
  if (!period) return ordersQuery(conditions)
  return periodOrdersQuery({ ...conditions, ...getPeriodConditions(period, today) })
}
