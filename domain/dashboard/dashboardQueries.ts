import { createCartsQuery } from '@domain/carts/cartFilters'
import type { Query } from '@domain/core/query/query'
import type { Business } from '@domain/core/tenancy/business'
import { getMonth } from '@domain/core/values/dayRange'
import { getDay } from '@domain/core/values/time'
import { invoicesByDueDateQuery } from '@domain/invoices/queries'
import { UNPAID_STATUSES } from '@domain/invoices/status'
import { orderTotalsQuery } from '@domain/orders/queries'
import { ORDER_TOTALS_SHARD_COUNT, type OrderTotals } from '@domain/orders/records'
import { addMonths } from '@domain/reports/periods'
import { tasksDueBeforeQuery } from '@domain/tasks/queries'
import { OPEN_TASK_STATUSES } from '@domain/tasks/records'
import { ticketsQuery } from '@domain/tickets/queries'
import { getFirstChartDay } from './sales'

/** From 31 January to 1 March. */
const MAX_CHART_MONTH_COUNT = 3

/** `summarizeSales` takes the records of `orderTotals`. The other queries are aggregated. */
export interface DashboardQueries {
  orderTotals: Query<OrderTotals>
  unpaidInvoices: Query
  openTickets: Query
  overdueTasks: Query
  activeCarts: Query
}

export function createDashboardQueries(
  { id: businessId, timeZone }: Pick<Business, 'id' | 'timeZone'>,
  now: number,
): DashboardQueries {
  const today = getDay(now, timeZone)
  const firstChartMonth = getMonth(getFirstChartDay(today))
  const lastMonth = getMonth(addMonths(today, -1))
  return {
    orderTotals: orderTotalsQuery({
      businessId,
      month: [firstChartMonth < lastMonth ? firstChartMonth : lastMonth, getMonth(today)],
      limit: MAX_CHART_MONTH_COUNT * ORDER_TOTALS_SHARD_COUNT,
    }),
    unpaidInvoices: invoicesByDueDateQuery({ businessId, status: UNPAID_STATUSES }),
    openTickets: ticketsQuery({ businessId, status: 'open' }),
    overdueTasks: tasksDueBeforeQuery({ businessId, status: OPEN_TASK_STATUSES, dueDate: today }),
    activeCarts: createCartsQuery(businessId, 'active', now),
  }
}
