import type { Business } from '../../../domain/businesses/records'
import { ordersQuery } from '../../../domain/orders/queries'
import type { Fulfilment, Order, PaymentStatus } from '../../../domain/orders/records'
import type { Query } from '../../../domain/query/query'
import { getDayRange, getMonth, getMonthBounds } from '../../../domain/values/dayRange'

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

export function getPeriodRange(
  period: OrderPeriod,
  today: string,
  timeZone: string,
): [number, number] {
  if (period === 'today') return getDayRange(today, today, timeZone)
  return getDayRange(...getMonthBounds(getMonth(today)), timeZone)
}

export function createOrdersQuery(
  { id: businessId, timeZone }: Business,
  { period, paymentStatus, fulfilment }: OrderFilter,
  today: string,
): Query<Order> {
  return ordersQuery({
    businessId,
    paymentStatus,
    fulfilment: fulfilment && [fulfilment],
    placedAt: period && getPeriodRange(period, today, timeZone),
  })
}
