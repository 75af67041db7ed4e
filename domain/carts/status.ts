import { DAY_MS, HOUR_MS } from '@domain/core/values/time'
import type { Cart, CartStatus } from './records'

export const CART_INACTIVITY_MS = HOUR_MS
export const CART_LIFETIME_MS = 30 * DAY_MS

export const OPEN_CART_STATUSES: CartStatus[] = ['active', 'contacted']

/** `shopping` is never stored: it is an open cart whose last activity is less than an hour old. */
export type DerivedCartStatus = CartStatus | 'shopping'

export function getLastActivity({ abandonedAt }: Pick<Cart, 'abandonedAt'>): number {
  return abandonedAt - CART_INACTIVITY_MS
}

/** The status at `now`, which is right before the expiry schedule has run. */
export function getCartStatus(
  { status, abandonedAt }: Pick<Cart, 'status' | 'abandonedAt'>,
  now: number,
): DerivedCartStatus {
  if (!OPEN_CART_STATUSES.includes(status)) return status
  if (now < abandonedAt) return 'shopping'
  return now < abandonedAt + CART_LIFETIME_MS ? status : 'expired'
}

/** The status to store for a cart that is neither recovered nor checked out. */
export function getOpenStatus(cart: Cart, now: number): CartStatus {
  if (cart.lines.length === 0 || cart.deletedAt !== null) return 'closed'
  if (now >= cart.abandonedAt + CART_LIFETIME_MS) return 'expired'
  const isContacted = cart.contactedAt !== null || cart.recoveryMail?.deliveryStatus === 'sending'
  return isContacted ? 'contacted' : 'active'
}
