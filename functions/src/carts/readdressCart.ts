import { cartCollection, type Cart } from '@domain/carts/records'
import { OPEN_CART_STATUSES } from '@domain/carts/status'
import type { Member } from '@domain/members/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { matchCart } from './recordPurchase'
import { getShopperId, loadShopperCarts, shopperCollection } from './shoppers'

/** Moves an open cart to `email`, whose orders then recover it. An opt-out moves with it. */
export async function readdressCart(
  transaction: Transaction,
  cart: Cart,
  email: string,
): Promise<void> {
  if (cart.email === email || !OPEN_CART_STATUSES.includes(cart.status)) return
  transaction.update(cartCollection, cart.id, {
    email,
    enteredEmail: cart.enteredEmail ?? cart.email,
  })
  if (cart.isUnsubscribed) {
    const shopperId = getShopperId(cart.businessId, email)
    await transaction.load(shopperCollection, shopperId)
    transaction.upsert(shopperCollection, shopperId, { isUnsubscribed: true })
  }
  await matchCart(transaction, cart.id)
}

/** Moves the open carts of `member`, whose address was `previousEmail`, to its new address. */
export async function readdressMemberCarts(
  transaction: Transaction,
  member: Member,
  previousEmail: string,
): Promise<void> {
  if (member.email === previousEmail) return
  const carts = await loadShopperCarts(transaction, getShopperId(member.businessId, previousEmail))
  for (const cart of carts) {
    if (cart.memberId === member.id) await readdressCart(transaction, cart, member.email)
  }
}
