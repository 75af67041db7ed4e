import { cartCollection, type Cart } from '@domain/carts/records'
import {
  CART_INACTIVITY_MS,
  CART_LIFETIME_MS,
  getLastActivity,
  getOpenStatus,
} from '@domain/carts/status'
import { orderCollection } from '@domain/orders/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { parseEventVersion } from '@functions/webhooks/eventVersion'
import type { Purchase } from './shoppers'

/** An amount in another currency adds nothing to the business's figures. */
export function getCountedValue(
  transaction: Transaction,
  amount: number,
  currency: string,
): number {
  return currency === transaction.getBusiness().currency ? amount : 0
}

/**
 * Whether the purchase was made between the cart's last activity and its expiry. A storefront can
 * update an order's own cart just after it has created the order.
 */
export function isPurchaseOfCart({ placedAt, cartId }: Purchase, cart: Cart): boolean {
  const isAfterActivity = cartId === cart.id || placedAt >= getLastActivity(cart)
  return isAfterActivity && placedAt < cart.abandonedAt + CART_LIFETIME_MS
}

/** Recovers the cart if it had been abandoned before the purchase, and closes it otherwise. */
export function checkOutCart(
  transaction: Transaction,
  cart: Cart,
  { orderId, placedAt }: Pick<Purchase, 'orderId' | 'placedAt'>,
): void {
  const wasAbandoned = cart.status === 'recovered' || placedAt >= cart.abandonedAt
  const abandonedAt = wasAbandoned ? cart.abandonedAt : cart.previouslyAbandonedAt
  // A storefront can delete a cart because it became this order.
  const wasDiscarded = cart.lines.length === 0 || (cart.deletedAt ?? Infinity) < placedAt
  transaction.update(
    cartCollection,
    cart.id,
    abandonedAt === null || wasDiscarded
      ? { status: 'closed', orderId }
      : { status: 'recovered', orderId, abandonedAt, recoveredAt: placedAt },
  )
}

/** Returns the cart to its state before `checkOutCart`. */
export function undoCheckout(transaction: Transaction, cart: Cart): void {
  const countedValue = getCountedValue(transaction, cart.value, cart.currency)
  transaction.update(cartCollection, cart.id, { orderId: null, countedValue })
  if (cart.isMarkedRecovered) return
  const lastEventTime = parseEventVersion(cart.eventVersion).updatedAt
  const abandonedAt = Math.max(cart.abandonedAt, lastEventTime + CART_INACTIVITY_MS)
  const status = getOpenStatus({ ...cart, abandonedAt }, transaction.now)
  transaction.update(cartCollection, cart.id, { status, abandonedAt, recoveredAt: null })
}

/** Counts the order once, at its own total, on the latest of the carts that it recovered. */
export async function assignRecoveredValue(
  transaction: Transaction,
  cartIds: string[],
  { orderId }: Purchase,
): Promise<void> {
  const carts = [...new Set(cartIds)]
    .map((id) => transaction.get(cartCollection, id))
    .filter(({ status }) => status === 'recovered')
    .sort(
      (first, second) =>
        second.abandonedAt - first.abandonedAt || first.id.localeCompare(second.id),
    )
  const order = orderId && carts.length > 0 && (await transaction.load(orderCollection, orderId))
  if (!order) return
  for (const [index, cart] of carts.entries()) {
    const countedValue = index === 0 ? getCountedValue(transaction, order.total, order.currency) : 0
    if (cart.countedValue === countedValue && cart.recoveredAt === order.placedAt) continue
    transaction.update(cartCollection, cart.id, { countedValue, recoveredAt: order.placedAt })
  }
}
