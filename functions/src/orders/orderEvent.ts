import type { Customer } from '@domain/members/customer'
import {
  fulfilmentSchema,
  paymentStatusSchema,
  type Order,
  type StorefrontKind,
} from '@domain/orders/records'
import { deriveId } from '@functions/core/database/deriveId'
import { createEventVersion } from '@functions/webhooks/eventVersion'
import type { Refund } from './orderSyncState'

/** The fields of an order that are stored as the storefront states them. */
type OrderDetails = Pick<
  Order,
  | 'number'
  | 'reference'
  | 'placedAt'
  | 'currency'
  | 'lines'
  | 'shipping'
  | 'fees'
  | 'discount'
  | 'tax'
  | 'isTaxIncluded'
  | 'total'
  | 'paymentStatus'
  | 'fulfilment'
  | 'trackingNumber'
  | 'shippingAddress'
>

/** One version of an order, in the form to which each source's parser converts. */
export interface OrderEvent {
  source: StorefrontKind
  sourceId: string
  updatedAt: number
  customer: Customer | null
  /** The name to show if there is no `customer`, which needs an email address. */
  guestName?: string
  details: OrderDetails
  /** The storefront's id of the cart from which the order was placed. */
  cartSourceId?: string
  /** The sum of all refunds, from a source that has no refund events. */
  refundedAmount?: number
  /** From a source that also sends each refund as an event of its own. */
  refunds?: Refund[]
  /** The total in the currency in which the customer paid, if the source converts it. */
  presentmentTotal?: number
}

export function getOrderId(businessId: string, source: StorefrontKind, sourceId: string): string {
  return deriveId(businessId, 'order', source, sourceId)
}

/** On equal times, the event that is further along in payment, refunds and fulfilment wins. */
export function getOrderVersion(event: OrderEvent): string {
  return createEventVersion(event, [
    paymentStatusSchema.options.indexOf(event.details.paymentStatus),
    event.refundedAmount ?? 0,
    fulfilmentSchema.options.indexOf(event.details.fulfilment),
  ])
}
