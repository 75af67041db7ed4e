import type { z } from 'zod'
import type { Customer } from '@domain/members/customer'
import {
  fulfilmentSchema,
  paymentStatusSchema,
  type orderCollection,
  type Shipment,
  type StorefrontKind,
} from '@domain/orders/records'
import { deriveId } from '@functions/core/database/deriveId'
import { createEventVersion } from '@functions/webhooks/eventVersion'
import type { RefundReport } from './orderSyncState'

/** The fields of an order that the storefront states. One that is absent keeps its stored value. */
type OrderDetails = Pick<
  z.input<typeof orderCollection.schema>,
  | 'number'
  | 'reference'
  | 'adminUrl'
  | 'isTest'
  | 'customerNote'
  | 'placedAt'
  | 'currency'
  | 'lines'
  | 'shipping'
  | 'shippingTax'
  | 'fees'
  | 'discount'
  | 'tax'
  | 'isTaxIncluded'
  | 'total'
  | 'paymentStatus'
  | 'paymentMethod'
  | 'isCashOnDelivery'
  | 'isPaymentFailed'
  | 'fulfilment'
  | 'isOnHold'
  | 'shippingMethod'
  | 'shippingAddress'
  | 'shippingAddressFields'
>

/** One version of an order, in the form to which each source's parser converts. */
export interface OrderEvent {
  source: StorefrontKind
  sourceId: string
  updatedAt: number
  customer: Customer | null
  /** The name to show if there is no `customer`, which needs an email address. */
  guestName?: string
  /** Whether the storefront has erased the customer's personal data. */
  isAnonymous?: boolean
  /** Whether the order is in the storefront's trash. */
  isDeleted?: boolean
  details: OrderDetails
  /** Absent if the event does not say. */
  shipments?: Shipment[]
  /** The storefront's id of the cart from which the order was placed. */
  cartSourceId?: string
  /** The money received before refunds, and the most that it can be, if it need not be the total. */
  payment?: { amount: number; maxAmount: number }
  /** When the order was paid, if the storefront states it. */
  paidAt?: number | null
  /** Oldest first. */
  refunds: RefundReport[]
  /** Whether a stored refund that `refunds` omits was deleted. If not, it is kept. */
  isRefundListComplete: boolean
  /** What was refunded beyond `refunds`, from a source that states only a sum. */
  unlistedRefundAmount?: number
  /** The total in the currency in which the customer paid, and the same in the order's currency. */
  exchange?: { presentmentTotal: number; shopTotal: number }
}

export function getOrderId(businessId: string, source: StorefrontKind, sourceId: string): string {
  return deriveId(businessId, 'order', source, sourceId)
}

export function sumAmounts(entries: { amount: number }[]): number {
  return entries.reduce((sum, { amount }) => sum + amount, 0)
}

/** On equal times, the event that is further along in payment, refunds and fulfilment wins. */
export function getOrderVersion(event: OrderEvent): string {
  return createEventVersion(event, [
    paymentStatusSchema.options.indexOf(event.details.paymentStatus),
    Math.max(0, sumAmounts(event.refunds) + (event.unlistedRefundAmount ?? 0)),
    fulfilmentSchema.options.indexOf(event.details.fulfilment),
    // Checkout passes through an unconfirmed status within the same second.
    Number(event.details.isCashOnDelivery || event.details.isPaymentFailed || false),
    event.shipments?.length ?? 0,
  ])
}
