import type { DerivedCartStatus } from '@domain/carts/status'
import type { BadgeProps } from '@/components/Badge'

export const CART_BADGES: Record<DerivedCartStatus, BadgeProps> = {
  shopping: { label: 'Shopping now', tone: 'purple' },
  active: { label: 'Active', tone: 'amber' },
  contacted: { label: 'Contacted', tone: 'blue' },
  recovered: { label: 'Recovered', tone: 'green' },
  expired: { label: 'Expired', tone: 'neutral' },
  closed: { label: 'No longer abandoned', tone: 'neutral' },
}
