import type { Fulfilment, Order, PaymentStatus } from '@domain/orders/records'

/** A shop names its manual payment methods itself, in its own language. */
const CASH_ON_DELIVERY =
  /cash.on.delivery|\bcod\b|nachnahme|contra.?(reembolso|entrega)|à la livraison|contrassegno|rembours/i

interface ShopifyStatus {
  financialStatus: string
  fulfillmentStatus: string
  isCancelled: boolean
  paymentMethod: string
}

function getPaymentStatus(financialStatus: string): PaymentStatus {
  if (financialStatus === 'refunded') return 'refunded'
  return financialStatus === 'paid' || financialStatus === 'partially_refunded' ? 'paid' : 'unpaid'
}

function getFulfilment({ fulfillmentStatus, isCancelled }: ShopifyStatus): Fulfilment {
  if (isCancelled) return 'cancelled'
  if (fulfillmentStatus === 'fulfilled') return 'shipped'
  return fulfillmentStatus === 'partial' ? 'processing' : 'new'
}

/** Webhooks and the orders CSV use the same status names. */
export function convertStatus(
  status: ShopifyStatus,
): Pick<
  Order,
  'paymentStatus' | 'paymentMethod' | 'isCashOnDelivery' | 'isPaymentFailed' | 'fulfilment'
> {
  const { financialStatus, paymentMethod } = status
  return {
    paymentStatus: getPaymentStatus(financialStatus),
    paymentMethod,
    isCashOnDelivery: CASH_ON_DELIVERY.test(paymentMethod),
    isPaymentFailed: financialStatus === 'voided' || financialStatus === 'expired',
    fulfilment: getFulfilment(status),
  }
}

/** The money received for an order of `total`. Undefined if the status says that there is none. */
export function calculatePaidAmount(
  financialStatus: string,
  total: number,
  outstandingAmount: number | undefined,
): number | undefined {
  if (financialStatus === 'partially_paid') return Math.max(0, total - (outstandingAmount ?? total))
  if (getPaymentStatus(financialStatus) === 'unpaid') return undefined
  return Math.max(
    financialStatus === 'partially_refunded' ? 0 : total,
    total - (outstandingAmount ?? 0),
  )
}
