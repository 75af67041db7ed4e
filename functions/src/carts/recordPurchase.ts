import isEqual from 'fast-deep-equal'
import { orderCartsQuery } from '@domain/carts/queries'
import { cartCollection } from '@domain/carts/records'
import { listMemberEmails, memberCollection } from '@domain/members/records'
import type { Order } from '@domain/orders/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { assignRecoveredValue, checkOutCart, isPurchaseOfCart, undoCheckout } from './checkout'
import {
  getShopperId,
  listShopperIds,
  loadShopperCarts,
  MAX_SHOPPER_HISTORY_LENGTH,
  registerCart,
  shopperCollection,
  type Purchase,
} from './shoppers'

interface PurchaseContext {
  previous: Order | undefined
  /** The cart that the storefront names as the order's own. */
  cartId: string | null
  /** An imported order checks out no cart, but it updates those that it checked out before. */
  isImported: boolean
}

export function createPurchase(order: Order, cartId: string | null = null): Purchase {
  const isCancelled = order.storefrontFulfilment === 'cancelled'
  const isVoid = order.isTest || order.isPaymentFailed || isCancelled
  return { orderId: order.id, cartId, placedAt: order.placedAt, isVoid }
}

/** Everything of an order on which its carts depend. */
function listCartInputs(order: Order): unknown[] {
  return [createPurchase(order), order.customerEmail, order.total, order.currency]
}

/** Applies an order to the shopper's carts, and stores it for a cart that is received later. */
export async function recordPurchase(
  transaction: Transaction,
  order: Order,
  { previous, cartId, isImported }: PurchaseContext,
): Promise<void> {
  const isSkipped = previous ? isEqual(listCartInputs(previous), listCartInputs(order)) : isImported
  if (isSkipped) return
  const purchase = createPurchase(order, cartId)
  const emails = await loadBuyerEmails(transaction, order)
  await applyPurchase(transaction, purchase, emails, previous !== undefined)
}

/** An order from one of a merged member's addresses also recovers the carts of the others. */
async function loadBuyerEmails(
  transaction: Transaction,
  { memberId, customerEmail }: Order,
): Promise<(string | null)[]> {
  const member = memberId && (await transaction.load(memberCollection, memberId))
  const memberEmails = member && member.otherEmails.length > 0 ? listMemberEmails(member) : []
  return [...new Set([customerEmail, ...memberEmails])]
}

/** Reopens the carts that a deleted order had checked out. */
export async function withdrawPurchase(transaction: Transaction, order: Order): Promise<void> {
  const purchase = { ...createPurchase(order), isVoid: true }
  await applyPurchase(transaction, purchase, await loadBuyerEmails(transaction, order), true)
}

export async function applyPurchase(
  transaction: Transaction,
  purchase: Purchase,
  emails: (string | null)[],
  wasApplied: boolean,
): Promise<void> {
  const cartIds = wasApplied ? await loadOrderCartIds(transaction, purchase) : []
  for (const shopperId of listShopperIds(transaction.businessId, [...emails, purchase.cartId])) {
    cartIds.push(...(await checkOutShopperCarts(transaction, shopperId, purchase)))
  }
  if (!purchase.isVoid) return assignRecoveredValue(transaction, cartIds, purchase)
  for (const cartId of new Set(cartIds)) {
    undoCheckout(transaction, transaction.get(cartCollection, cartId))
    await matchCart(transaction, cartId, purchase)
  }
}

/**
 * Registers an open cart with its shopper, and checks it out if one of the stored purchases fits.
 * `voidPurchase` replaces the shopper's copy of it.
 */
export async function matchCart(
  transaction: Transaction,
  cartId: string,
  voidPurchase?: Purchase,
): Promise<void> {
  const cart = transaction.get(cartCollection, cartId)
  const shopperId = getShopperId(cart.businessId, cart.email ?? cart.id)
  await transaction.load(shopperCollection, shopperId)
  if (voidPurchase) storePurchase(transaction, shopperId, voidPurchase)
  const { purchases, isUnsubscribed } = registerCart(transaction, shopperId, cartId)
  transaction.update(cartCollection, cartId, { isUnsubscribed })

  const purchase = purchases.find((entry) => !entry.isVoid && isPurchaseOfCart(entry, cart))
  if (!purchase) return
  checkOutCart(transaction, cart, purchase)
  const cartIds = [cartId, ...(await loadOrderCartIds(transaction, purchase))]
  await assignRecoveredValue(transaction, cartIds, purchase)
}

/** Returns the ids of the carts that it checks out or, for a void purchase, of its own cart. */
async function checkOutShopperCarts(
  transaction: Transaction,
  shopperId: string,
  purchase: Purchase,
): Promise<string[]> {
  const carts = await loadShopperCarts(transaction, shopperId)
  const openCarts = carts.filter(({ orderId }) => orderId === null)
  storePurchase(transaction, shopperId, purchase)
  if (purchase.isVoid) return openCarts.flatMap(({ id }) => (id === purchase.cartId ? id : []))

  const purchasedCarts = openCarts.filter((cart) => isPurchaseOfCart(purchase, cart))
  for (const cart of purchasedCarts) checkOutCart(transaction, cart, purchase)
  const cartIds = openCarts.filter((cart) => !purchasedCarts.includes(cart)).map(({ id }) => id)
  transaction.update(shopperCollection, shopperId, { cartIds })
  return purchasedCarts.map(({ id }) => id)
}

function storePurchase(transaction: Transaction, shopperId: string, purchase: Purchase): void {
  const storedPurchases = transaction.find(shopperCollection, shopperId)?.purchases ?? []
  const purchases = storedPurchases
    .filter(({ orderId }) => orderId !== purchase.orderId)
    .concat(purchase)
    .sort((first, second) => first.placedAt - second.placedAt)
    .slice(-MAX_SHOPPER_HISTORY_LENGTH)
  transaction.upsert(shopperCollection, shopperId, { purchases })
}

async function loadOrderCartIds(
  transaction: Transaction,
  { orderId }: Purchase,
): Promise<string[]> {
  const { businessId } = transaction
  const limit = 2 * MAX_SHOPPER_HISTORY_LENGTH
  const carts = await transaction.loadQuery(orderCartsQuery({ businessId, orderId, limit }))
  return carts.filter((cart) => cart.orderId === orderId).map(({ id }) => id)
}
