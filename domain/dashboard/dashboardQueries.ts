import type { Business } from '../businesses/records'
import { createCartsQuery } from '../carts/cartFilters'
import { invoicesByDueDateQuery } from '../invoices/queries'
import { UNPAID_STATUSES } from '../invoices/status'
import { orderTotalsQuery } from '../orders/queries'
import { ORDER_TOTALS_SHARD_COUNT, type OrderTotals } from '../orders/records'
import type { Query } from '../query/query'
import { tasksDueBeforeQuery } from '../tasks/queries'
import { OPEN_TASK_STATUSES } from '../tasks/records'
import { ticketsQuery } from '../tickets/queries'
import { getMonth } from '../values/dayRange'
import { getDay } from '../values/time'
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
  return {
    orderTotals: orderTotalsQuery({
      businessId,
      month: [getMonth(getFirstChartDay(today)), getMonth(today)],
      limit: MAX_CHART_MONTH_COUNT * ORDER_TOTALS_SHARD_COUNT,
    }),
    unpaidInvoices: invoicesByDueDateQuery({ businessId, status: UNPAID_STATUSES }),
    openTickets: ticketsQuery({ businessId, status: 'open' }),
    overdueTasks: tasksDueBeforeQuery({ businessId, status: OPEN_TASK_STATUSES, dueDate: today }),
    activeCarts: createCartsQuery(businessId, 'active', now),
  }
}
