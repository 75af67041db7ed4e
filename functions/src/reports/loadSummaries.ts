import type { Business } from '@domain/core/tenancy/business'
import { getMonth } from '@domain/core/values/dayRange'
import type { ReportRequest } from '@domain/reports/actions'
import { listMonths, type Period } from '@domain/reports/periods'
import {
  getMonthSummaryId,
  monthSummaryCollection,
  type MonthSummary,
} from '@functions/core/database/monthSummaries'
import type { Transaction } from '@functions/core/database/Transaction'
import { CLAIM_DURATION_MS, queueJob } from '@functions/core/jobs/job'
import { staleOrderTotalsQuery } from './queries'
import { summarizeMonthJob } from './summarizeMonthJob'

export interface LoadedSummaries {
  business: Business
  summariesByMonth: Map<string, MonthSummary>
  pendingMonths: string[]
}

/** After a full page of marks the later months count as stale, which keeps the reads bounded. */
async function listStaleOrderMonths(transaction: Transaction, period: Period): Promise<string[]> {
  const query = staleOrderTotalsQuery({
    businessId: transaction.businessId,
    isSummaryStale: true,
    month: [getMonth(period.firstDay), getMonth(period.lastDay)],
  })
  const markedMonths = (await transaction.loadQuery(query)).map(({ month }) => month)
  const lastReadMonth = markedMonths[query.limit - 1] ?? getMonth(period.lastDay)
  return listMonths(period).filter((month) => markedMonths.includes(month) || month > lastReadMonth)
}

/** Loads the months of both periods, and queues a job for each one that is missing or stale. */
export async function loadSummaries(
  transaction: Transaction,
  { period, comparisonPeriod, openedAt = Infinity }: ReportRequest,
): Promise<LoadedSummaries> {
  const periods = [period, comparisonPeriod]
  const months = [...new Set(periods.flatMap(listMonths))].sort()
  const getId = (month: string): string => getMonthSummaryId(transaction.businessId, month)
  // A run moves a mark from the order totals to the summary, so they are read in that order.
  const [business, staleOrderMonths] = await Promise.all([
    transaction.loadBusiness(),
    Promise.all(periods.map((entry) => listStaleOrderMonths(transaction, entry))),
  ])
  await transaction.loadAll(months.map((month) => [monthSummaryCollection, getId(month)]))

  function isCurrent(month: string, summary: MonthSummary): boolean {
    if (summary.timeZone !== business.timeZone) return false
    if ((summary.summarizedAt ?? 0) >= openedAt) return true
    const isMarked = summary.staleSources.length > 0 || staleOrderMonths.flat().includes(month)
    return !isMarked && summary.run === null
  }

  const summariesByMonth = new Map<string, MonthSummary>()
  const pendingMonths: string[] = []
  for (const month of months) {
    const summary = transaction.find(monthSummaryCollection, getId(month))
    if (summary) summariesByMonth.set(month, summary)
    if (summary && isCurrent(month, summary)) continue
    pendingMonths.push(month)
    if (transaction.now < (summary?.queuedAt ?? 0) + CLAIM_DURATION_MS) continue
    transaction.upsert(monthSummaryCollection, getId(month), { queuedAt: transaction.now })
    queueJob(transaction, summarizeMonthJob, { month })
  }
  return { business, summariesByMonth, pendingMonths }
}
