import { lockCurrency } from '@domain/businesses/lockCurrency'
import { cartCollection, type Cart, type CartStatus } from '@domain/carts/records'
import { CART_INACTIVITY_MS, getCartStatus } from '@domain/carts/status'
import { businessCollection } from '@domain/core/tenancy/business'
import type { Customer } from '@domain/members/customer'
import type { StorefrontKind } from '@domain/orders/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { getMemberEmailId, memberEmailCollection } from '@functions/members/memberEmails'
import { resolveMember } from '@functions/members/resolveMember'
import { getCustomerName } from '@functions/webhooks/eventFields'
import { createEventVersion } from '@functions/webhooks/eventVersion'
import type { WebhookResult } from '@functions/webhooks/webhookSource'
import { checkOutCart, isPurchaseOfCart } from './recordPurchase'
import { getCartId, getShopperId, MAX_SHOPPER_HISTORY_LENGTH, shopperCollection } from './shoppers'

/** One version of a cart, in the form to which each source's parser converts. */
export interface CartEvent {
  source: StorefrontKind
  sourceId: string
  /** The last activity. */
  updatedAt: number
  customer: Customer | null
  details: Pick<Cart, 'currency' | 'lines' | 'value' | 'recoveryUrl'>
  isCheckedOut: boolean
}

/** Stores a cart and matches it with the orders already received. A recovered cart is final. */
export async function ingestCart(
  transaction: Transaction,
  event: CartEvent,
): Promise<WebhookResult> {
  const { businessId } = transaction
  const { customer, isCheckedOut } = event
  const id = getCartId(businessId, event.source, event.sourceId)
  const shopperId = getShopperId(businessId, customer?.email ?? id)
  await transaction.loadAll([
    [businessCollection, businessId],
    [cartCollection, id],
    [shopperCollection, shopperId],
    [memberEmailCollection, customer && getMemberEmailId(businessId, customer.email)],
  ])

  const result = { collection: cartCollection.name, id }
  const previous = transaction.find(cartCollection, id)
  const eventVersion = createEventVersion(event, [Number(isCheckedOut), Number(customer !== null)])
  if (previous && (eventVersion <= previous.eventVersion || previous.status === 'recovered')) {
    return result
  }

  const cartIds = new Set(transaction.find(shopperCollection, shopperId)?.cartIds).add(id)
  const { purchases, isUnsubscribed } = transaction.upsert(shopperCollection, shopperId, {
    cartIds: [...cartIds].slice(-MAX_SHOPPER_HISTORY_LENGTH),
  })
  const cart = await saveCart(transaction, event, { id, eventVersion, isUnsubscribed })
  const purchase = purchases.find((candidate) => isPurchaseOfCart(candidate, cart))
  if (purchase || isCheckedOut) {
    checkOutCart(transaction, cart, purchase ?? { orderId: null, placedAt: event.updatedAt })
  }
  return result
}

async function saveCart(
  transaction: Transaction,
  { updatedAt, customer, details }: CartEvent,
  { id, ...fields }: Pick<Cart, 'id' | 'eventVersion' | 'isUnsubscribed'>,
): Promise<Cart> {
  const previous = transaction.find(cartCollection, id)
  const member = customer && (await resolveMember(transaction, customer, updatedAt))
  const abandonedAt = updatedAt + CART_INACTIVITY_MS
  const isEmpty = details.lines.length === 0
  lockCurrency(transaction)
  return transaction.upsert(cartCollection, id, {
    ...details,
    ...fields,
    memberId: member?.id ?? null,
    customerName: getCustomerName(customer),
    email: customer?.email ?? null,
    countedValue: details.currency === transaction.getBusiness().currency ? details.value : 0,
    abandonedAt,
    previouslyAbandonedAt: previous ? findAbandonmentBefore(previous, updatedAt) : null,
    status: isEmpty ? 'closed' : getOpenStatus(previous, abandonedAt, transaction.now),
    orderId: null,
  })
}

function findAbandonmentBefore(cart: Cart, time: number): number | null {
  if (cart.status === 'closed') return null
  return cart.abandonedAt <= time ? cart.abandonedAt : cart.previouslyAbandonedAt
}

function getOpenStatus(previous: Cart | undefined, abandonedAt: number, now: number): CartStatus {
  const status = previous?.status === 'contacted' ? 'contacted' : 'active'
  return getCartStatus({ status, abandonedAt }, now) === 'expired' ? 'expired' : status
}
