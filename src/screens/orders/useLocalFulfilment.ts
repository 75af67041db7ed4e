import { setOrderFulfilment } from '@domain/orderActions/fulfilmentCommand'
import { getIntendedOrder } from '@domain/orderActions/orderState'
import type { Fulfilment, Order } from '@domain/orders/records'
import { createId } from '@/services/createId'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'

/** Returns the function that sets the order's fulfilment status in Tilldesk only. */
export function useLocalFulfilment(order: Order): (fulfilment: Fulfilment) => Promise<void> {
  const queueCommand = useQueueCommand()
  return async (fulfilment) => {
    if (fulfilment === order.fulfilment) return
    const previous = { fulfilment: getIntendedOrder(order).fulfilment }
    await queueCommand(setOrderFulfilment, {
      orderId: order.id,
      actionId: createId(),
      fulfilment,
      previous,
    })
  }
}
