import type { Business } from '@domain/core/tenancy/business'
import { getRefundableAmount } from '@domain/orders/amounts'
import type { OrderAction } from '@domain/orders/orderAction'
import type { Order } from '@domain/orders/records'

type RefundAction = OrderAction<'refund'>

/** The refunds that have moved money, or still may. */
export function listRefundActions(actions: OrderAction[]): RefundAction[] {
  return actions.flatMap((action) =>
    action.type === 'refund' && action.status !== 'refused' ? action : [],
  )
}

function sumRefunds(actions: OrderAction[], isIncluded: (refund: RefundAction) => boolean): number {
  return listRefundActions(actions)
    .filter(isIncluded)
    .reduce((sum, { amount }) => sum + amount, 0)
}

/** The sum of the refunds that `refundedAmount` does not include yet. */
export function getReservedAmount({ actions }: Order): number {
  return sumRefunds(actions, ({ status, isUnlisted }) => status !== 'confirmed' || isUnlisted)
}

/** The value of a new refund's `expectedRefundedAmount`. */
export function getCommittedRefundAmount(order: Order): number {
  return order.refundedAmount + getReservedAmount(order)
}

export function getConfirmedRefundAmount({ refundedAmount, actions }: Order): number {
  return refundedAmount + sumRefunds(actions, ({ isUnlisted }) => isUnlisted)
}

export function getAvailableRefundAmount(order: Order): number {
  return Math.max(0, getRefundableAmount(order) - getReservedAmount(order))
}

/** What all agents together may still refund. The limit is in the business's currency only. */
export function getAgentAllowance(order: Order, business: Business): number {
  if (order.currency !== business.currency) return 0
  const usedAmount = sumRefunds(order.actions, ({ isLimited }) => isLimited)
  return Math.max(0, business.agentRefundLimit - usedAmount)
}

export function hasRefundWithId({ refunds }: Order, actionId: string): boolean {
  return refunds.some((refund) => refund.actionId === actionId)
}

/** Whether `refundedAmount` includes a confirmed refund. A storefront may state only the sum. */
export function isRefundListed(order: Order, refund: RefundAction): boolean {
  const laterActions = order.actions.slice(
    order.actions.findIndex(({ id }) => id === refund.id) + 1,
  )
  const laterAmount = sumRefunds(laterActions, ({ status }) => status === 'confirmed')
  const minRefundedAmount = refund.previousRefundedAmount + refund.amount + laterAmount
  return hasRefundWithId(order, refund.id) || order.refundedAmount >= minRefundedAmount
}
