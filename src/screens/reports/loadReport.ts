import { SECOND_MS } from '@domain/core/values/time'
import { getReport, type ReportRequest } from '@domain/reports/actions'
import { cachedReportCollection, type Report } from '@domain/reports/records'
import type { Session } from '@/store/session/Session'

const POLL_DELAY_STEP_MS = 500
const MAX_POLL_DELAY_MS = 10 * SECOND_MS

interface ReportTarget {
  businessId: string
  reportId: string
  request: ReportRequest
}

/** Figures that lack a month do not replace cached ones. */
function storeReport(
  { records }: Session,
  { businessId, reportId: id }: ReportTarget,
  report: Report,
): void {
  const { generatedAt, pendingMonths, hasAllMonths } = report
  const cachedReport = hasAllMonths
    ? undefined
    : records.findRecord(businessId, cachedReportCollection, id)
  const record = {
    ...(cachedReport ?? report),
    pendingMonths,
    id,
    businessId,
    createdAt: generatedAt,
    updatedAt: generatedAt,
  }
  records.storeRecords(businessId, cachedReportCollection, [record])
}

/** Caches the report, and polls until no month is being summarised or `signal` aborts. */
export async function loadReport(
  session: Session,
  target: ReportTarget,
  signal: AbortSignal,
): Promise<void> {
  let payload = target.request
  for (let pollCount = 1; !signal.aborted; pollCount++) {
    const report = await session.runAction(target.businessId, getReport, payload)
    if (signal.aborted) return
    storeReport(session, target, report)
    if (report.pendingMonths.length === 0) return
    payload = { openedAt: report.generatedAt, ...payload }
    const delayMs = Math.min(pollCount * POLL_DELAY_STEP_MS, MAX_POLL_DELAY_MS)
    await new Promise<void>((resolve) => setTimeout(resolve, delayMs))
  }
}
