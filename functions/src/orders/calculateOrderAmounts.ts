import type { Order } from '@domain/orders/records'
import type { OrderSyncState, Refund } from './orderSyncState'

/** Revenue is the total of a paid order in the business's currency, less its refunds. */
export function calculateOrderAmounts(
  { currency, total, paymentStatus }: Pick<Order, 'currency' | 'total' | 'paymentStatus'>,
  state: Pick<OrderSyncState, 'refundedAmount' | 'refunds' | 'presentmentTotal'>,
  businessCurrency: string,
): Pick<Order, 'refundedAmount' | 'refundedLines' | 'revenue'> {
  /** A refund in the customer's currency is converted at the order's own exchange rate. */
  function convertRefund(refund: Refund): number {
    if (refund.currency === currency) return refund.amount
    if (state.presentmentTotal === 0) return 0
    return Math.round((refund.amount / state.presentmentTotal) * total)
  }

  const statedAmount = state.refunds.reduce(
    (sum, refund) => sum + convertRefund(refund),
    state.refundedAmount,
  )
  const refundedAmount = paymentStatus === 'refunded' && statedAmount === 0 ? total : statedAmount
  const isRevenue = paymentStatus === 'paid' && currency === businessCurrency
  return {
    refundedAmount,
    refundedLines: state.refunds.flatMap(({ lines }) => lines),
    revenue: isRevenue ? Math.max(0, total - refundedAmount) : 0,
  }
}
