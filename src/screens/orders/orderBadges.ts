import { FULFILMENT_LABELS } from '@domain/orderActions/describeAction'
import { isUnfulfilled } from '@domain/orderActions/orderState'
import { getPaidAmount } from '@domain/orders/amounts'
import type { Fulfilment, Order, PaymentStatus } from '@domain/orders/records'
import type { BadgeProps } from '@/components/Badge'

export const PAYMENT_BADGES: Record<PaymentStatus, BadgeProps> = {
  unpaid: { label: 'Unpaid', tone: 'amber' },
  paid: { label: 'Paid', tone: 'green' },
  refunded: { label: 'Refunded', tone: 'neutral' },
}

export const FULFILMENT_BADGES: Record<Fulfilment, BadgeProps> = {
  new: { label: FULFILMENT_LABELS.new, tone: 'blue' },
  processing: { label: FULFILMENT_LABELS.processing, tone: 'purple' },
  shipped: { label: FULFILMENT_LABELS.shipped, tone: 'neutral' },
  cancelled: { label: FULFILMENT_LABELS.cancelled, tone: 'red' },
}

function getPaymentBadge(order: Order): BadgeProps {
  const { paymentStatus, total } = order
  const paidAmount = getPaidAmount(order)
  if (paymentStatus !== 'refunded' && paidAmount > 0 && paidAmount < total) {
    return { label: 'Part paid', tone: 'amber' }
  }
  if (paymentStatus !== 'unpaid') return PAYMENT_BADGES[paymentStatus]
  if (order.isPaymentFailed) return { label: 'Payment failed', tone: 'red' }
  return order.isCashOnDelivery
    ? { label: 'Cash on delivery', tone: 'amber' }
    : PAYMENT_BADGES.unpaid
}

export function listOrderBadges(order: Order): BadgeProps[] {
  const badges = [getPaymentBadge(order), FULFILMENT_BADGES[order.fulfilment]]
  if (order.isOnHold && isUnfulfilled(order)) badges.push({ label: 'On hold', tone: 'amber' })
  return order.isTest ? [{ label: 'Test', tone: 'purple' }, ...badges] : badges
}
