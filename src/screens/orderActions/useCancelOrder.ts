import { formatMoney } from '@domain/core/values/money'
import { setOrderFulfilment } from '@domain/orderActions/fulfilmentCommand'
import { isOrderWritable } from '@domain/orderActions/orderState'
import { getAvailableRefundAmount } from '@domain/orderActions/refundAmounts'
import type { Order } from '@domain/orders/records'
import { createId } from '@/services/createId'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { askChoice } from './askChoice'
import { createRefund } from './createRefund'
import { describeLocalChange, describeRefundPayment, getShopName } from './storefronts'
import { useRefundLimit } from './useRefundLimit'

/** Returns the function that asks, offers the refund of a paid order, and cancels. */
export function useCancelOrder(order: Order): () => Promise<void> {
  const queueCommand = useQueueCommand()
  const isWritable = isOrderWritable(order, useBusiness())
  const refundLimit = useRefundLimit(order)
  const amount = getAvailableRefundAmount(order)
  const formattedAmount = formatMoney(amount, order.currency)

  /** Resolves with whether to refund, or with undefined to keep the order. */
  function askCancellation(): Promise<boolean | undefined> {
    if (!isWritable) {
      return askChoice(
        'Mark this order as cancelled?',
        `${describeLocalChange(order)} Nothing is refunded.`,
        [{ text: 'Mark cancelled', style: 'destructive', value: false }],
      )
    }
    const title = `Cancel order ${order.reference} in ${getShopName(order)}?`
    if (amount > 0 && amount <= refundLimit) {
      const payment = describeRefundPayment(order, formattedAmount, order.isCashOnDelivery)
      return askChoice(title, `It was paid. With a refund: ${payment}`, [
        { text: 'Cancel without refund', value: false },
        { text: `Cancel and refund ${formattedAmount}`, style: 'destructive', value: true },
      ])
    }
    const message =
      amount > 0
        ? `No money moves. The owner has to refund the ${formattedAmount} that was paid.`
        : 'There is nothing to refund.'
    return askChoice(title, message, [{ text: 'Cancel order', style: 'destructive', value: false }])
  }

  return async () => {
    const shouldRefund = await askCancellation()
    if (shouldRefund === undefined) return
    await queueCommand(setOrderFulfilment, {
      orderId: order.id,
      actionId: createId(),
      fulfilment: 'cancelled',
      shouldUpdateStorefront: isWritable,
      previous: { fulfilment: order.fulfilment },
      refund: shouldRefund ? createRefund(order, amount) : undefined,
    })
  }
}
