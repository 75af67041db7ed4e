import { HOUR_MS } from '@domain/core/values/time'
import { parseEventVersion } from '@functions/webhooks/eventVersion'
import { addRefundSum, mergeEventRefunds } from './mergeRefunds'
import { sumAmounts, type OrderEvent } from './orderEvent'
import type { OrderSyncFields, OrderSyncState, RefundReport } from './orderSyncState'

/** The events of one checkout are delivered in any order, which must not change its payment time. */
const MAX_CHECKOUT_DURATION_MS = HOUR_MS

/** The state after `event`. An outdated event also counts, so the order of delivery has no effect. */
export function mergeSyncState(
  state: OrderSyncState | undefined,
  event: OrderEvent,
  eventVersion: string,
  isLatest: boolean,
): OrderSyncFields {
  const { refunds = [], refundSums = [], paidAmount = 0, importedRefunds = [] } = state ?? {}
  const refundSum = { eventVersion, amount: event.unlistedRefundAmount ?? 0 }
  const datedEvent = {
    ...event,
    refunds: estimateRefundDates(event, event.isRefundListComplete ? refundSums : []),
  }
  const history = {
    refunds: mergeEventRefunds(refunds, datedEvent, isLatest),
    refundSums: addRefundSum(refundSums, refundSum, isLatest),
    paidAmount: Math.max(paidAmount, event.payment?.amount ?? 0),
  }
  if (!isLatest) return history
  return {
    ...history,
    ...event.exchange,
    eventVersion,
    ...mergePaymentTime(state, event),
    maxPaidAmount: event.payment?.maxAmount ?? null,
    // An event from after the import lists every refund that the file included.
    importedRefunds: importedRefunds.filter(({ importedAt }) => event.updatedAt < importedAt),
    isFromFile: false,
    deletion: null,
  }
}

/** Without a stated time, only an order that stayed unpaid beyond checkout was paid later. */
export function mergePaymentTime(
  state: OrderSyncState | undefined,
  { details, payment, paidAt, updatedAt }: OrderEvent,
): OrderSyncFields {
  if (state?.wasPaid) return {}
  const firstUnpaidAt = state?.firstUnpaidAt ?? updatedAt
  if (details.paymentStatus === 'unpaid' && !payment?.amount) return { firstUnpaidAt }
  const isPaidLater = updatedAt - firstUnpaidAt > MAX_CHECKOUT_DURATION_MS
  return { wasPaid: true, paidAt: paidAt ?? (isPaidLater ? updatedAt : null) }
}

/** An undated refund gets the time of the first sum that included it, or else that of `event`. */
function estimateRefundDates(
  { refunds, updatedAt }: OrderEvent,
  refundSums: OrderSyncState['refundSums'],
): RefundReport[] {
  return refunds.map((refund, index) => {
    if (refund.refundedAt) return refund
    const runningSum = sumAmounts(refunds.slice(0, index + 1))
    const firstSum = refundSums.find(({ amount }) => amount > 0 && amount >= runningSum)
    const firstTime = firstSum ? parseEventVersion(firstSum.eventVersion).updatedAt : updatedAt
    return { ...refund, refundedAt: Math.min(firstTime, updatedAt), isDateEstimated: true }
  })
}
