import { formatMoney } from '@domain/core/values/money'
import { findAction, findStatusError } from '@domain/orderActions/orderState'
import { findAmountError } from '@domain/orderActions/refundCommand'
import type { OrderAction } from '@domain/orders/orderAction'
import type { Order } from '@domain/orders/records'

/** Why `action` must not be sent, given the order as the storefront now has it. */
export function findActionError(order: Order, action: OrderAction): string | undefined {
  const { refundedAmount, currency, storefrontFulfilment } = order
  if (action.prerequisiteId && findAction(order, action.prerequisiteId)?.status !== 'confirmed') {
    return 'The shop did not confirm the cancellation.'
  }
  if (action.type === 'updateAddress' && order.isAnonymous) {
    return 'The customer’s personal data has been erased.'
  }
  if (action.type !== 'refund') {
    const fulfilment = storefrontFulfilment ?? order.fulfilment
    return findStatusError({ ...order, fulfilment }, action.type)
  }
  if (refundedAmount > (action.expectedRefundedAmount ?? Infinity)) {
    return `The shop has refunded ${formatMoney(refundedAmount, currency)} of this order in the meantime.`
  }
  const settledActions = order.actions.filter(({ status }) => status !== 'requested')
  return findAmountError({ ...order, actions: settledActions }, action.amount)
}
