import type { Business } from '@domain/core/tenancy/business'
import type { OrderAction } from '@domain/orders/orderAction'
import { UNFULFILLED_STATUSES, type Order } from '@domain/orders/records'

type Tracking = Pick<Order, 'trackingNumber' | 'carrier'>

/** Whether actions on `order` reach its storefront. */
export function isOrderWritable(order: Order, business: Business): boolean {
  return order.sourceId !== null && business.writableKinds.includes(order.source)
}

export function isUnfulfilled({ fulfilment }: Order): boolean {
  return UNFULFILLED_STATUSES.includes(fulfilment)
}

/** WooCommerce marks an order as paid when it completes it. */
export function isPaidOnCompletion({ source, paymentStatus }: Order): boolean {
  return source === 'woocommerce' && paymentStatus === 'unpaid'
}

/** The storefront's tracking link does not apply to another number or carrier. */
export function getTrackingChanges(
  order: Order,
  { trackingNumber, carrier }: Tracking,
): Partial<Order> {
  const isUnchanged = trackingNumber === order.trackingNumber && carrier === order.carrier
  return isUnchanged ? {} : { trackingNumber, carrier, trackingUrl: null }
}

/** What `action` changes once it is confirmed. Only the storefront's event changes an amount. */
export function getActionChanges(order: Order, action: OrderAction): Partial<Order> {
  switch (action.type) {
    case 'fulfil':
      return {
        fulfilment: 'shipped',
        ...((action.trackingNumber || action.carrier) && getTrackingChanges(order, action)),
      }
    case 'cancel':
      return { fulfilment: 'cancelled' }
    case 'updateAddress':
      return { shippingAddress: action.lines, shippingAddressFields: action.fields }
    default:
      return {}
  }
}

/** The order as it will be if the storefront confirms every requested action. */
export function getIntendedOrder(order: Order): Order {
  return listRequestedActions(order).reduce(
    (intended, action) => ({ ...intended, ...getActionChanges(intended, action) }),
    order,
  )
}

/** Whether the order is neither shipped nor cancelled, and neither has been requested. */
export function isAwaitingShipment(order: Order): boolean {
  return isUnfulfilled(getIntendedOrder(order))
}

export function listRequestedActions({ actions }: Order): OrderAction[] {
  return actions.filter(({ status }) => status === 'requested')
}

/** Whether the action marks its order. A confirmed one does if its mail to the customer failed. */
export function isActionFailed({ status, failureReason, isDismissed }: OrderAction): boolean {
  return status !== 'requested' && failureReason !== null && !isDismissed
}

/** Only the storefront or the owner can end this state. */
export function isUnconfirmedRefund(action: OrderAction): boolean {
  return action.type === 'refund' && action.status === 'unconfirmed'
}

export function findAction({ actions }: Order, actionId: string | null): OrderAction | undefined {
  return actions.find(({ id }) => id === actionId)
}

/** Why the fulfilment status of `order` rules out an action of `type`. */
export function findStatusError(
  { fulfilment, paymentStatus }: Pick<Order, 'fulfilment' | 'paymentStatus'>,
  type: OrderAction['type'],
): string | undefined {
  if (type === 'refund') return undefined
  if (fulfilment === 'cancelled' && type !== 'cancel') return 'This order has been cancelled.'
  if (fulfilment === 'shipped')
    return type === 'fulfil' ? undefined : 'This order has already shipped.'
  return type === 'fulfil' && paymentStatus === 'refunded'
    ? 'This order has been refunded in full.'
    : undefined
}
