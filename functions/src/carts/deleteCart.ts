import { z } from 'zod'
import { cartsByAliasQuery } from '@domain/carts/queries'
import { cartCollection, type Cart } from '@domain/carts/records'
import {
  businessRecordSchema,
  defineCollection,
  type RecordReference,
} from '@domain/core/records/collection'
import type { StorefrontKind } from '@domain/orders/records'
import type { Transaction } from '@functions/core/database/Transaction'
import type { WebhookResult } from '@functions/webhooks/webhookSource'
import { getCartId } from './shoppers'

/** Marks a cart's id or alias as deleted at `updatedAt`, whether or not the cart has been received. */
export const cartDeletionCollection = defineCollection({
  name: 'cartDeletions',
  noun: 'cart',
  isPrivate: true,
  schema: businessRecordSchema.extend({
    /** Whether its customer was erased, after which no event reopens it. */
    isErased: z.boolean().default(false),
  }),
})

interface CartVersion {
  source: StorefrontKind
  sourceId: string
  updatedAt: number
  details: Pick<Cart, 'sourceAliases'>
}

export function listDeletionReferences(
  businessId: string,
  { source, sourceId, details }: CartVersion,
): (RecordReference & { 1: string })[] {
  return [sourceId, ...details.sourceAliases].map((key) => [
    cartDeletionCollection,
    getCartId(businessId, source, key),
  ])
}

/** Whether the cart was deleted after `version`. Later activity under the same id reopens it. */
export function isDeletedSince(transaction: Transaction, version: CartVersion): boolean {
  return listDeletionReferences(transaction.businessId, version).some(([, id]) => {
    const deletion = transaction.find(cartDeletionCollection, id)
    return deletion !== undefined && (deletion.isErased || deletion.updatedAt >= version.updatedAt)
  })
}

/** Closes the cart whose own id or alias is `key`. A recovered cart is final. */
export async function deleteCart(
  transaction: Transaction,
  source: StorefrontKind,
  key: string,
): Promise<WebhookResult> {
  const { businessId } = transaction
  const id = getCartId(businessId, source, key)
  await transaction.loadAll([
    [cartCollection, id],
    [cartDeletionCollection, id],
  ])
  transaction.upsert(cartDeletionCollection, id, {})
  const aliasQuery = cartsByAliasQuery({ businessId, sourceAliases: key, limit: 1 })
  const cart = transaction.find(cartCollection, id) ?? (await transaction.loadQuery(aliasQuery))[0]
  if (!cart) return { collection: cartDeletionCollection.name, id }
  const status = cart.status === 'recovered' ? cart.status : 'closed'
  transaction.update(cartCollection, cart.id, { status, deletedAt: transaction.now })
  return { collection: cartCollection.name, id: cart.id }
}
