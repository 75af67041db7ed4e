import { cartCollection, type Cart } from '@domain/carts/records'
import { CART_LIFETIME_MS, getLastActivity } from '@domain/carts/status'
import type { Transaction } from '@functions/core/database/Transaction'
import {
  loadShopperCarts,
  MAX_SHOPPER_HISTORY_LENGTH,
  shopperCollection,
  type Purchase,
} from './shoppers'

/** Whether the purchase was made between the cart's last activity and its expiry. */
export function isPurchaseOfCart({ placedAt }: Purchase, cart: Cart): boolean {
  return placedAt >= getLastActivity(cart) && placedAt < cart.abandonedAt + CART_LIFETIME_MS
}

/** Recovers the cart if it had been abandoned before the purchase, and closes it otherwise. */
export function checkOutCart(
  transaction: Transaction,
  cart: Cart,
  { orderId, placedAt }: Purchase,
): void {
  const wasAbandoned = cart.status === 'recovered' || placedAt >= cart.abandonedAt
  const abandonedAt = wasAbandoned ? cart.abandonedAt : cart.previouslyAbandonedAt
  transaction.update(
    cartCollection,
    cart.id,
    abandonedAt === null
      ? { status: 'closed', orderId }
      : { status: 'recovered', orderId, abandonedAt },
  )
}

/** Applies an order to the shopper's carts, and stores it for a cart that is received later. */
export async function recordPurchase(
  transaction: Transaction,
  shopperId: string,
  purchase: Purchase,
): Promise<void> {
  const carts = await loadShopperCarts(transaction, shopperId)
  const cartIds: string[] = []
  for (const cart of carts.filter(({ orderId }) => orderId === null)) {
    if (isPurchaseOfCart(purchase, cart)) checkOutCart(transaction, cart, purchase)
    else cartIds.push(cart.id)
  }
  const storedPurchases = transaction.find(shopperCollection, shopperId)?.purchases ?? []
  const purchases = storedPurchases
    .filter(({ orderId }) => orderId !== purchase.orderId)
    .concat(purchase)
    .sort((first, second) => first.placedAt - second.placedAt)
    .slice(-MAX_SHOPPER_HISTORY_LENGTH)
  transaction.upsert(shopperCollection, shopperId, { cartIds, purchases })
}
