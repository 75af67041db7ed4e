import { formatMoney } from '@domain/core/values/money'
import { formatItems } from '@domain/orderActions/describeAction'
import { isAwaitingShipment } from '@domain/orderActions/orderState'
import { listRefundableLines } from '@domain/orderActions/refundableItems'
import { getAvailableRefundAmount } from '@domain/orderActions/refundAmounts'
import type { RefundInput } from '@domain/orderActions/refundCommand'
import type { ReplyActionInput } from '@domain/orderActions/replyAction'
import type { Order } from '@domain/orders/records'
import { createRefund } from '@/screens/orderActions/createRefund'
import { calculateItemRefund, selectAllItems } from '@/screens/orderActions/refundForm'
import { createId } from '@/services/createId'

export interface ReplyActionChoice {
  label: string
  action: ReplyActionInput
}

export function findRefund(action: ReplyActionInput): RefundInput | undefined {
  if (action.type === 'refundOrder') return action.payload
  return action.type === 'setOrderFulfilment' ? action.payload.refund : undefined
}

/** What a reply can carry: the refund of an item, the shipping or everything, or a cancellation. */
export function listReplyActions(order: Order, refundLimit: number): ReplyActionChoice[] {
  const orderId = order.id
  const availableAmount = getAvailableRefundAmount(order)
  const lines = listRefundableLines(order)
  const refunds = [
    ...lines.flatMap(({ label, remainingQty }, lineIndex) =>
      [...new Set([Math.min(1, remainingQty), remainingQty])].map((qty) => {
        const quantities = lines.map((_, index) => (index === lineIndex ? qty : 0))
        return {
          name: `${qty} × ${label}`,
          ...calculateItemRefund(order, { quantities, hasShipping: false }),
        }
      }),
    ),
    { name: 'shipping', ...calculateItemRefund(order, { quantities: [], hasShipping: true }) },
    {
      name: 'everything',
      ...calculateItemRefund(order, selectAllItems(order)),
      amount: availableAmount,
    },
  ]
  const choices = refunds
    .filter(({ amount }) => amount > 0 && amount <= refundLimit)
    .map(({ name, ...items }): ReplyActionChoice => ({
      label: `Refund ${name}`,
      action: {
        type: 'refundOrder',
        payload: { ...createRefund(order, items.amount), ...items, orderId },
      },
    }))
  if (!isAwaitingShipment(order) || availableAmount > refundLimit) return choices

  const refund = availableAmount > 0 ? createRefund(order, availableAmount) : undefined
  const action: ReplyActionInput = {
    type: 'setOrderFulfilment',
    payload: {
      orderId,
      actionId: createId(),
      fulfilment: 'cancelled',
      shouldUpdateStorefront: true,
      refund,
    },
  }
  return [...choices, { label: refund ? 'Cancel and refund' : 'Cancel order', action }]
}

export function describeReplyAction(
  action: ReplyActionInput,
  { reference, currency }: Order,
): string {
  const refund = findRefund(action)
  if (!refund) return `Cancel order ${reference}`
  const amount = formatMoney(refund.amount, currency)
  if (action.type !== 'refundOrder') return `Cancel order ${reference} and refund ${amount}`
  const isOneItem = refund.lines?.length === 1 && !refund.shippingAmount
  return `Refund ${amount} for ${isOneItem ? formatItems(refund.lines ?? []) : `order ${reference}`}`
}
