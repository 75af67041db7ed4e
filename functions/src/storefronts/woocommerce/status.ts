import type { Fulfilment, Order, PaymentStatus } from '@domain/orders/records'
import { findMetaValue } from './fields'
import type { WooOrder } from './orderBody'

/** An order that returns to one of these keeps its completion date, but is open again. */
const OPEN_STATUSES = ['pending', 'processing', 'on-hold', 'failed']
/** Statuses that shipping plugins add. */
const SHIPPED_STATUSES = ['shipped', 'delivered']

function getPaymentStatus({ status, date_paid_gmt, payment_method }: WooOrder): PaymentStatus {
  if (status === 'refunded') return 'refunded'
  // WooCommerce sends null for no payment. Version 1.0 accepted a body without the field as paid.
  if (date_paid_gmt === undefined && status === 'processing' && payment_method !== 'cod')
    return 'paid'
  return date_paid_gmt || status === 'completed' ? 'paid' : 'unpaid'
}

/** WooCommerce's `processing` only means ready to pack, so such an order is still new to the shop. */
function getFulfilment({ status, date_completed_gmt, meta_data }: WooOrder): Fulfilment {
  if (status === 'cancelled') return 'cancelled'
  const fulfillmentStatus = findMetaValue(meta_data, '_fulfillment_status')
  const isCompleted =
    status === 'completed' || (date_completed_gmt && !OPEN_STATUSES.includes(status))
  if (isCompleted || SHIPPED_STATUSES.includes(status) || fulfillmentStatus === 'fulfilled') {
    return 'shipped'
  }
  if (status === 'refunded') return 'cancelled'
  const isPartlyShipped =
    fulfillmentStatus === 'partially_fulfilled' || status === 'partial-shipped'
  return isPartlyShipped ? 'processing' : 'new'
}

export function convertStatus(
  order: WooOrder,
): Pick<
  Order,
  'paymentStatus' | 'isCashOnDelivery' | 'isPaymentFailed' | 'fulfilment' | 'isOnHold'
> {
  const { status } = order
  const paymentStatus = getPaymentStatus(order)
  // A plugin's own method is recognised by an order that is released for packing without payment.
  const isReleasedUnpaid = status === 'processing' && paymentStatus === 'unpaid'
  return {
    paymentStatus,
    isCashOnDelivery: isReleasedUnpaid || (order.payment_method === 'cod' && status !== 'pending'),
    isPaymentFailed: status === 'failed',
    fulfilment: getFulfilment(order),
    isOnHold: status === 'on-hold',
  }
}
