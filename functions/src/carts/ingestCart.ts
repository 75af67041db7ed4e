import { lockCurrency } from '@domain/businesses/lockCurrency'
import { cartCollection, type Cart } from '@domain/carts/records'
import { CART_INACTIVITY_MS, getOpenStatus } from '@domain/carts/status'
import { businessCollection } from '@domain/core/tenancy/business'
import type { Customer } from '@domain/members/customer'
import type { StorefrontKind } from '@domain/orders/records'
import type { Transaction } from '@functions/core/database/Transaction'
import {
  getMemberEmailId,
  isErasedSince,
  memberEmailCollection,
} from '@functions/members/memberEmails'
import { resolveMember } from '@functions/members/resolveMember'
import { getCustomerName } from '@functions/webhooks/eventFields'
import { createEventVersion } from '@functions/webhooks/eventVersion'
import type { WebhookResult } from '@functions/webhooks/webhookSource'
import { checkOutCart, getCountedValue } from './checkout'
import { isDeletedSince, listDeletionReferences } from './deleteCart'
import { matchCart } from './recordPurchase'
import { getCartId, getShopperId, shopperCollection } from './shoppers'

/** One version of a cart, in the form to which each source's parser converts. */
export interface CartEvent {
  source: StorefrontKind
  sourceId: string
  /** The last activity. */
  updatedAt: number
  customer: Customer | null
  details: Pick<
    Cart,
    'currency' | 'lines' | 'value' | 'recoveryUrl' | 'hasMarketingConsent' | 'sourceAliases'
  >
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
    ...listDeletionReferences(businessId, event),
  ])

  const result = { collection: cartCollection.name, id }
  const previous = transaction.find(cartCollection, id)
  const eventVersion = createEventVersion(event, [Number(isCheckedOut), Number(customer !== null)])
  const isOutdated = previous && eventVersion <= previous.eventVersion
  if (isOutdated || previous?.status === 'recovered' || isDeletedSince(transaction, event)) {
    return result
  }

  if (await isErasedSince(transaction, customer?.email, event.updatedAt)) return result
  await saveCart(transaction, event, { id, eventVersion })
  await matchCart(transaction, id)
  const cart = transaction.get(cartCollection, id)
  const { purchases } = transaction.get(
    shopperCollection,
    getShopperId(businessId, cart.email ?? id),
  )
  const hasVoidOrder = purchases.some(({ cartId, isVoid }) => isVoid && cartId === id)
  if (isCheckedOut && cart.orderId === null && !hasVoidOrder) {
    checkOutCart(transaction, cart, { orderId: null, placedAt: event.updatedAt })
  }
  return result
}

async function saveCart(
  transaction: Transaction,
  event: CartEvent,
  { id, eventVersion }: Pick<Cart, 'id' | 'eventVersion'>,
): Promise<void> {
  const { updatedAt, details } = event
  const previous = transaction.find(cartCollection, id)
  lockCurrency(transaction)
  const cart = transaction.upsert(cartCollection, id, {
    ...details,
    eventVersion,
    ...(await resolveCustomer(transaction, event, previous)),

    countedValue: getCountedValue(transaction, details.value, details.currency),
    abandonedAt: updatedAt + CART_INACTIVITY_MS,
    previouslyAbandonedAt: previous ? findAbandonmentBefore(previous, updatedAt) : null,
    status: 'active',
    deletedAt: null,
    orderId: null,
  })
  transaction.update(cartCollection, id, { status: getOpenStatus(cart, transaction.now) })
}

/** A cart keeps its member, even a deleted one, until the customer enters another address. */
async function resolveCustomer(
  transaction: Transaction,
  { customer, updatedAt }: CartEvent,
  previous: Cart | undefined,
): Promise<
  Pick<Cart, 'memberId' | 'email' | 'enteredEmail' | 'customerName' | 'isNameFromMember'>
> {
  const enteredName = getCustomerName(customer)
  if (previous && (previous.enteredEmail ?? previous.email) === customer?.email) {
    const { memberId, email, enteredEmail, isNameFromMember } = previous
    const customerName = isNameFromMember ? previous.customerName : enteredName
    return { memberId, email, enteredEmail, customerName, isNameFromMember }
  }
  const member = customer && (await resolveMember(transaction, customer, updatedAt))
  return {
    memberId: member?.id ?? null,
    email: customer?.email ?? null,
    enteredEmail: null,
    customerName: enteredName,
    isNameFromMember: false,
  }
}

function findAbandonmentBefore(cart: Cart, time: number): number | null {
  if (cart.status === 'closed') return null
  return cart.abandonedAt <= time ? cart.abandonedAt : cart.previouslyAbandonedAt
}
