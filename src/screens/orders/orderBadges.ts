import type { Fulfilment, PaymentStatus } from '@domain/orders/records'
import type { BadgeProps } from '@/components/Badge'

export const PAYMENT_BADGES: Record<PaymentStatus, BadgeProps> = {
  unpaid: { label: 'Unpaid', tone: 'amber' },
  paid: { label: 'Paid', tone: 'green' },
  refunded: { label: 'Refunded', tone: 'neutral' },
}

export const FULFILMENT_BADGES: Record<Fulfilment, BadgeProps> = {
  new: { label: 'New', tone: 'blue' },
  processing: { label: 'Processing', tone: 'purple' },
  shipped: { label: 'Shipped', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'red' },
}
