import type { OrderAction } from './orderAction'
import type { Order } from './records'

/** The changes that remove a customer's personal data from `order`, and keep it from returning. */
export function getAnonymousFields(order: Order): Partial<Order> {
  return {
    isAnonymous: true,
    memberId: null,
    customerName: '',
    customerEmail: null,
    customerNote: '',
    shippingAddress: [],
    shippingAddressFields: null,
    shipments: [],
    trackingNumber: null,
    trackingUrl: null,
    // A variation can hold text that the customer typed, such as an engraving.
    lines: order.lines.map(({ variation: _, ...line }) => line),
    refunds: order.refunds.map((refund) => ({ ...refund, reason: '' })),
    actions: order.actions.map(anonymizeAction),
  }
}

function anonymizeAction(action: OrderAction): OrderAction {
  if (action.type === 'refund') return { ...action, reason: '' }
  if (action.type === 'updateAddress') return { ...action, lines: [], fields: null }
  return action.type === 'cancel' ? action : { ...action, trackingNumber: null }
}
