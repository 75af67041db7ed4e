import type { Aggregate } from '@domain/core/query/query'
import { formatMoney } from '@domain/core/values/money'
import { addDays, getDay } from '@domain/core/values/time'
import { formatDay } from '@domain/core/values/timeFormat'
import { createDashboardQueries } from '@domain/dashboard/dashboardQueries'
import { summarizeSales, sumSales } from '@domain/dashboard/sales'
import type { Sales } from '@domain/orders/records'
import { readAggregate, readPage } from '@functions/core/database/readRecords'
import type { ToolContext, ToolInput } from './toolInput'

/** Runs the dashboard's own queries, so that the digest and the cards cannot disagree. */
export async function readDigestInput({ firestore, business }: ToolContext): Promise<ToolInput> {
  const now = Date.now()
  const today = getDay(now, business.timeZone)
  const queries = createDashboardQueries(business, now)
  const [shards, unpaidInvoices, openTickets, overdueTasks, activeCarts] = await Promise.all([
    readPage(firestore, queries.orderTotals),
    readAggregate(firestore, queries.unpaidInvoices),
    readAggregate(firestore, queries.openTickets),
    readAggregate(firestore, queries.overdueTasks),
    readAggregate(firestore, queries.activeCarts),
  ])
  const sales = summarizeSales(shards, today)
  const yesterdaySales = sumSales(sales.days.filter(({ day }) => day === addDays(today, -1)))

  function describeSales({ orderCount, revenue }: Sales): object {
    return { orderCount, revenue: formatMoney(revenue, business.currency) }
  }

  function describeAggregate({ count, sum }: Aggregate): object {
    return { count, total: formatMoney(sum, business.currency) }
  }

  return {
    inputRef: 'dashboard',
    inputTitle: `Figures for ${formatDay(today)}`,
    data: {
      businessName: business.name,
      today,
      salesToday: describeSales(sales.today),
      salesYesterday: describeSales(yesterdaySales),
      salesThisMonth: describeSales(sales.month),
      unpaidInvoices: describeAggregate(unpaidInvoices),
      abandonedCarts: describeAggregate(activeCarts),
      openTicketCount: openTickets.count,
      overdueTaskCount: overdueTasks.count,
    },
  }
}
