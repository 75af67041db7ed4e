import { InternalError } from '@domain/core/errors/InternalError'
import { isPaidOnCompletion } from '@domain/orderActions/orderState'
import type { OrderAction } from '@domain/orders/orderAction'
import type { Order } from '@domain/orders/records'
import { getTrackingUrl } from '@domain/orders/tracking'
import type { ActionOutcome, StorefrontWriter } from './storefrontWriter'

export function sendAction(
  writer: StorefrontWriter,
  order: Order,
  action: OrderAction,
): Promise<ActionOutcome> {
  switch (action.type) {
    case 'fulfil':
      return writer.fulfilOrder(order, {
        ...action,
        trackingUrl: getTrackingUrl(action),
        shouldComplete: action.shouldMarkPaid || !isPaidOnCompletion(order),
      })
    case 'cancel':
      return writer.cancelOrder(order, action)
    case 'refund':
      return writer.refundOrder(order, action)
    case 'updateAddress':
      return writer.updateOrderAddress(order, action)
    case 'localChange':
      throw new InternalError(`Action ${action.id} of type localChange cannot be sent`)
  }
}
