import type { Order } from './records'

type Payment = Pick<Order, 'total' | 'paymentStatus' | 'statedPaidAmount'>
type Balance = Payment & Pick<Order, 'refundedAmount'>

/** The money received, before refunds. */
export function getPaidAmount({ total, paymentStatus, statedPaidAmount }: Payment): number {
  return statedPaidAmount ?? (paymentStatus === 'unpaid' ? 0 : total)
}

/** The money received less refunds. */
export function getRefundableAmount(order: Balance): number {
  if (order.paymentStatus === 'refunded') return 0
  return Math.max(0, getPaidAmount(order) - order.refundedAmount)
}

/** What the shop owes the customer: all that it kept of a cancelled order, or an overpayment. */
export function getAmountOwed(order: Balance & Pick<Order, 'fulfilment'>): number {
  const chargedAmount = order.fulfilment === 'cancelled' ? 0 : order.total
  return Math.max(0, getRefundableAmount(order) - chargedAmount)
}

/** The money received less refunds. A cancellation counts only if the storefront states it. */
export function calculateRevenue(
  order: Balance & Pick<Order, 'currency' | 'isTest' | 'storefrontFulfilment'>,
  businessCurrency: string,
): number {
  const isExcluded =
    order.isTest ||
    order.storefrontFulfilment === 'cancelled' ||
    order.currency !== businessCurrency
  return isExcluded ? 0 : getRefundableAmount(order)
}
