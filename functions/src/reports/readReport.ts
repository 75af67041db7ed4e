import type { Firestore } from 'firebase-admin/firestore'
import { getDay } from '@domain/core/values/time'
import type { ProductTotal } from '@domain/orders/products'
import type { ReportRequest } from '@domain/reports/actions'
import { sumFigures } from '@domain/reports/figures'
import { createInvoiceAgeQuery, invoiceAgeSchema } from '@domain/reports/invoiceAges'
import { listMonths, selectChartInterval, splitPeriod, type Period } from '@domain/reports/periods'
import type { PeriodReport, Report } from '@domain/reports/records'
import { readAggregate } from '@functions/core/database/readRecords'
import { runTransaction } from '@functions/core/database/runTransaction'
import { loadSummaries } from './loadSummaries'
import { decodeContent, ProductTotals, type DayRow, type SummaryContent } from './summaryContent'

const TOP_PRODUCT_COUNT = 10

export async function readReport(
  firestore: Firestore,
  businessId: string,
  request: ReportRequest,
): Promise<Report> {
  const generatedAt = Date.now()
  const { business, summariesByMonth, pendingMonths } = await runTransaction(
    firestore,
    businessId,
    (transaction) => loadSummaries(transaction, request),
  )
  const today = getDay(generatedAt, business.timeZone)
  const unpaidInvoices = await Promise.all(
    invoiceAgeSchema.options.map(async (age) => ({
      age,
      ...(await readAggregate(firestore, createInvoiceAgeQuery(businessId, age, today))),
    })),
  )

  const listContents = (period: Period): SummaryContent[] =>
    listMonths(period)
      .flatMap((month) => Object.values(summariesByMonth.get(month)?.contents ?? {}))
      .map(decodeContent)
  const { period, comparisonPeriod } = request
  const contents = listContents(period)
  const interval = selectChartInterval(period)
  return {
    generatedAt,
    current: sumPeriod(contents, period, splitPeriod(period, interval)),
    comparison: sumPeriod(
      listContents(comparisonPeriod),
      comparisonPeriod,
      splitPeriod(comparisonPeriod, interval),
    ),
    soldProducts: listTopProducts(contents.flatMap(({ soldProducts }) => soldProducts)),
    refundedProducts: listTopProducts(contents.flatMap(({ refundedProducts }) => refundedProducts)),
    unpaidInvoices,
    pendingMonths,
    hasAllMonths: pendingMonths.every((month) => summariesByMonth.get(month)?.summarizedAt),
  }
}

function selectRows(rows: DayRow[], { firstDay, lastDay }: Period): DayRow[] {
  return rows.filter(({ day }) => day >= firstDay && day <= lastDay)
}

function sumPeriod(contents: SummaryContent[], period: Period, intervals: Period[]): PeriodReport {
  const monthRows = contents.flatMap((content) => content.rows)
  const rows = selectRows(monthRows, period)
  const ticketRows = rows.filter(
    (row) => row.newTicketCount + row.resolvedTicketCount + row.firstReplyCount > 0,
  )
  return {
    period,
    totals: sumFigures(rows),
    points: intervals.map((interval) => ({
      ...interval,
      revenue: sumFigures(selectRows(rows, interval)).revenue,
    })),
    agents: [...new Set(ticketRows.map(({ agentId }) => agentId))].map((agentId) => ({
      ...sumFigures(ticketRows.filter((row) => row.agentId === agentId)),
      agentId,
    })),
  }
}

function listTopProducts(products: ProductTotal[]): ProductTotal[] {
  const totals = new ProductTotals()
  totals.addProducts(products)
  return totals.listByQuantity().slice(0, TOP_PRODUCT_COUNT)
}
