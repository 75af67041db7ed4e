import type { OrderEvent } from './orderEvent'
import {
  reportedRefundSchema,
  type OrderSyncState,
  type RefundReport,
  type ReportedRefund,
} from './orderSyncState'

type RefundSums = OrderSyncState['refundSums']
type RefundDate = Pick<ReportedRefund, 'refundedAt' | 'isDateEstimated'>

/** A stated date outranks an estimate, and otherwise the earlier wins, so no later event moves it. */
function selectDate(first: RefundDate, second: RefundDate): RefundDate {
  const getRank = ({ refundedAt, isDateEstimated }: RefundDate): number =>
    refundedAt === null ? 2 : Number(isDateEstimated)
  const difference =
    getRank(first) - getRank(second) || Number(first.refundedAt) - Number(second.refundedAt)
  const { refundedAt, isDateEstimated } = difference <= 0 ? first : second
  return { refundedAt, isDateEstimated }
}

/** A webhook can omit the details that a request to the storefront returned. */
function combineReports(earlier: ReportedRefund, later: ReportedRefund): ReportedRefund {
  return {
    ...later,
    ...selectDate(earlier, later),
    lines: later.lines.length > 0 ? later.lines : earlier.lines,
    tax: later.tax ?? earlier.tax,
  }
}

/** The union of both lists by id, sorted by id. */
export function mergeRefunds(stored: ReportedRefund[], reports: RefundReport[]): ReportedRefund[] {
  const refundsById = new Map(stored.map((refund) => [refund.id, refund]))
  for (const report of reports) {
    const refund = reportedRefundSchema.parse(report)
    const known = refundsById.get(refund.id) ?? refund
    const isOutdated = refund.version < known.version
    refundsById.set(
      refund.id,
      isOutdated ? combineReports(refund, known) : combineReports(known, refund),
    )
  }
  return [...refundsById.values()].sort((first, second) => first.id.localeCompare(second.id))
}

/** The refunds after `event`. An outdated event can still add a refund, or date one earlier. */
export function mergeEventRefunds(
  stored: ReportedRefund[],
  event: OrderEvent,
  isLatest: boolean,
): ReportedRefund[] {
  const reported = event.refunds.map((report) => reportedRefundSchema.parse(report))
  const [earlier, later] = isLatest ? [stored, reported] : [reported, stored]
  const refunds = mergeRefunds(earlier, later)
  if (!event.isRefundListComplete) return refunds
  const existingIds = new Set(later.map(({ id }) => id))
  return refunds.filter(({ id }) => existingIds.has(id))
}

/** Keeps the first and the last of consecutive equal sums, which a late event can fall between. */
export function addRefundSum(
  stored: RefundSums,
  sum: RefundSums[0],
  isLatest: boolean,
): RefundSums {
  const earlier = stored.filter(({ eventVersion }) => eventVersion < sum.eventVersion)
  const later = stored.filter(({ eventVersion }) => !isLatest && eventVersion > sum.eventVersion)
  return [...earlier, sum, ...later].filter(
    ({ amount }, index, sums) =>
      amount !== sums[index - 1]?.amount || amount !== sums[index + 1]?.amount,
  )
}
