import { refundSchema, type Order, type Refund } from '@domain/orders/records'
import { parseEventVersion } from '@functions/webhooks/eventVersion'
import { sumAmounts } from './orderEvent'
import type { OrderSyncState, ReportedRefund } from './orderSyncState'

/** The refunds of `order` in its own currency, oldest first. */
export function listOrderRefunds(order: Order, state: OrderSyncState): Refund[] {
  const listedRefunds = state.refunds.map((refund) => convertRefund(refund, order, state))
  // Shopify's sum is only implied by its status, so it yields to a refund of another event.
  const isSumImplied = order.source === 'shopify' && sumAmounts(listedRefunds) > 0
  const refunds = [...listedRefunds, ...(isSumImplied ? [] : splitRefundSums(state.refundSums))]
  return [...refunds, ...listImportedRemainders(state, refunds)]
    .filter(({ amount }) => amount > 0)
    .sort((first, second) => first.refundedAt - second.refundedAt)
}

/** A refund in the customer's currency is converted at the order's own exchange rate. */
function convertRefund(refund: ReportedRefund, order: Order, state: OrderSyncState): Refund {
  const rate = state.presentmentTotal && (state.shopTotal ?? order.total) / state.presentmentTotal
  return refundSchema.parse({
    ...refund,
    ...(refund.currency !== order.currency && { amount: Math.round(refund.amount * rate) }),
    ...(refund.refundedAt === null && { refundedAt: order.placedAt, isDateEstimated: true }),
  })
}

function createUndatedRefund(id: string, amount: number, refundedAt: number): Refund {
  return refundSchema.parse({ id, amount, refundedAt, isDateEstimated: true })
}

/** Each increase of the sum is a refund at its event's time. A decrease undoes the latest ones. */
function splitRefundSums(sums: OrderSyncState['refundSums']): Refund[] {
  const refunds: Refund[] = []
  for (const [index, { eventVersion }] of sums.entries()) {
    const lastingSum = Math.min(...sums.slice(index).map(({ amount }) => amount))
    const amount = lastingSum - sumAmounts(refunds)
    if (amount <= 0) continue
    const { updatedAt } = parseEventVersion(eventVersion)
    refunds.push(createUndatedRefund(`sum-${refunds.length + 1}`, amount, updatedAt))
  }
  return refunds
}

/** The part of each imported sum that no refund from before its import accounts for. */
function listImportedRemainders({ importedRefunds }: OrderSyncState, refunds: Refund[]): Refund[] {
  const remainders: Refund[] = []
  for (const [index, { amount, refundedAt, importedAt }] of importedRefunds.entries()) {
    const earlierRefunds = refunds.filter((refund) => refund.refundedAt < importedAt)
    const remainder = Math.max(0, amount - sumAmounts([...earlierRefunds, ...remainders]))
    remainders.push(createUndatedRefund(`import-${index + 1}`, remainder, refundedAt))
  }
  return remainders
}
