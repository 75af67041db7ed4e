import { z } from 'zod'
import { cartCollection, type Cart } from '@domain/carts/records'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { timestampSchema } from '@domain/core/values/time'
import type { StorefrontKind } from '@domain/orders/records'
import { deriveId } from '@functions/core/database/deriveId'
import type { Transaction } from '@functions/core/database/Transaction'

/** How many of its latest carts, and of its latest purchases, a shopper record holds. */
export const MAX_SHOPPER_HISTORY_LENGTH = 50

const purchaseSchema = z.object({
  orderId: z.string().nullable(),
  /** The cart that the storefront names as the order's own. */
  cartId: z.string().nullable().default(null),
  placedAt: timestampSchema,
  /** A failed, cancelled, deleted or test order, which checks out no cart. */
  isVoid: z.boolean().default(false),
})
export type Purchase = z.infer<typeof purchaseSchema>

/**
 * Joins the carts and orders of one person. Cart events and order events both write it, so of two
 * concurrent transactions, one is retried and reads the other's write.
 */
export const shopperCollection = defineCollection({
  name: 'shoppers',
  noun: 'customer',
  isPrivate: true,
  schema: businessRecordSchema.extend({
    cartIds: z.array(z.string()).default([]),
    /** Oldest first. */
    purchases: z.array(purchaseSchema).default([]),
    isUnsubscribed: z.boolean().default(false),
  }),
})

export function getCartId(businessId: string, source: StorefrontKind, sourceId: string): string {
  return deriveId(businessId, 'cart', source, sourceId)
}

/** `key` is an email address or, for a cart without one, the cart's id. */
export function getShopperId(businessId: string, key: string): string {
  return deriveId(businessId, 'shopper', key)
}

export function listShopperIds(businessId: string, keys: (string | null | undefined)[]): string[] {
  return keys.flatMap((key) => (key ? getShopperId(businessId, key) : []))
}

export function registerCart(
  transaction: Transaction,
  shopperId: string,
  cartId: string,
): RecordOf<typeof shopperCollection> {
  const cartIds = new Set(transaction.find(shopperCollection, shopperId)?.cartIds).add(cartId)
  return transaction.upsert(shopperCollection, shopperId, {
    cartIds: [...cartIds].slice(-MAX_SHOPPER_HISTORY_LENGTH),
  })
}

/** Leaves out a cart whose email address has since changed. */
export async function loadShopperCarts(
  transaction: Transaction,
  shopperId: string,
): Promise<Cart[]> {
  const cartIds = (await transaction.load(shopperCollection, shopperId))?.cartIds ?? []
  await transaction.loadAll(cartIds.map((id) => [cartCollection, id]))
  return cartIds
    .flatMap((id) => transaction.find(cartCollection, id) ?? [])
    .filter((cart) => getShopperId(cart.businessId, cart.email ?? cart.id) === shopperId)
}

export async function unsubscribeShopper(
  transaction: Transaction,
  shopperId: string,
): Promise<void> {
  for (const cart of await loadShopperCarts(transaction, shopperId)) {
    transaction.update(cartCollection, cart.id, { isUnsubscribed: true })
  }
  transaction.upsert(shopperCollection, shopperId, { isUnsubscribed: true })
}
