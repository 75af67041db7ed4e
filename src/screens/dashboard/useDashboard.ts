import { useMemo } from 'react'
import type { Aggregate } from '@domain/core/query/query'
import { createDashboardQueries } from '@domain/dashboard/dashboardQueries'
import { createPartialDayQueries, sumEarlierDaysOfLastMonth } from '@domain/dashboard/previousSpans'
import { summarizeSales, type SalesSummary } from '@domain/dashboard/sales'
import { recentActivitiesQuery } from '@domain/members/queries'
import type { Activity } from '@domain/members/records'
import { useAggregate } from '@/store/hooks/useAggregate'
import { useBusiness, useToday } from '@/store/hooks/useBusiness'
import { useNow } from '@/store/hooks/useNow'
import { useRecordList, type ListState } from '@/store/hooks/useRecordList'

const RECENT_ACTIVITY_COUNT = 6

/** A figure is undefined until the server has responded once on this phone. */
export interface Dashboard {
  sales: SalesSummary | undefined
  /** Of yesterday and of the last month, up to the same time. */
  previousRevenue: Record<'today' | 'month', number | undefined>
  unpaidInvoices: Aggregate | undefined
  openTickets: Aggregate | undefined
  overdueTasks: Aggregate | undefined
  activeCarts: Aggregate | undefined
  activities: ListState<Activity>
  hasError: boolean
  refresh: () => Promise<unknown>
}

export function useDashboard(): Dashboard {
  const business = useBusiness()
  const today = useToday()
  const now = useNow()
  const queries = createDashboardQueries(business, now)
  const partialDayQueries = useMemo(
    () => createPartialDayQueries(business.id, business.timeZone, now),
    [business.id, business.timeZone, now],
  )
  const orderTotals = useRecordList(queries.orderTotals)
  const activities = useRecordList(
    recentActivitiesQuery({
      businessId: business.id,
      isImported: false,
      limit: RECENT_ACTIVITY_COUNT,
    }),
  )
  const unpaidInvoices = useAggregate(queries.unpaidInvoices)
  const openTickets = useAggregate(queries.openTickets)
  const overdueTasks = useAggregate(queries.overdueTasks)
  const activeCarts = useAggregate(queries.activeCarts)
  const yesterday = useAggregate(partialDayQueries.yesterday)
  const dayOfLastMonth = useAggregate(partialDayQueries.dayOfLastMonth)

  const shards = orderTotals.records
  const hasTotals = orderTotals.status === 'ready' || shards.length > 0
  const sales = useMemo(
    () => (hasTotals ? summarizeSales(shards, today) : undefined),
    [hasTotals, shards, today],
  )
  const lists = [orderTotals, activities]
  const aggregates = [
    unpaidInvoices,
    openTickets,
    overdueTasks,
    activeCarts,
    yesterday,
    dayOfLastMonth,
  ]
  return {
    sales,
    previousRevenue: {
      today: yesterday.aggregate?.sum,
      month:
        dayOfLastMonth.aggregate &&
        dayOfLastMonth.aggregate.sum + sumEarlierDaysOfLastMonth(shards, today),
    },
    unpaidInvoices: unpaidInvoices.aggregate,
    openTickets: openTickets.aggregate,
    overdueTasks: overdueTasks.aggregate,
    activeCarts: activeCarts.aggregate,
    activities,
    hasError:
      lists.some(({ status }) => status === 'error') || aggregates.some(({ hasError }) => hasError),
    refresh: () => Promise.all([...lists, ...aggregates].map(({ refresh }) => refresh())),
  }
}
