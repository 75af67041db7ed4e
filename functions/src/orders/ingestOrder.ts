import { lockCurrency } from '@domain/businesses/lockCurrency'
import type { RecordReference } from '@domain/core/records/collection'
import { businessCollection } from '@domain/core/tenancy/business'
import { formatMoney } from '@domain/core/values/money'
import { getDay } from '@domain/core/values/time'
import { orderCollection, type Order } from '@domain/orders/records'
import { recordPurchase } from '@functions/carts/recordPurchase'
import { getCartId, getShopperId, shopperCollection } from '@functions/carts/shoppers'
import type { Transaction } from '@functions/core/database/Transaction'
import { getActivityReference, saveActivity } from '@functions/members/activities'
import { getMemberEmailId, memberEmailCollection } from '@functions/members/memberEmails'
import { resolveMember } from '@functions/members/resolveMember'
import { queuePush } from '@functions/push/queuePush'
import { getCustomerName } from '@functions/webhooks/eventFields'
import type { WebhookResult } from '@functions/webhooks/webhookSource'
import { calculateOrderAmounts } from './calculateOrderAmounts'
import { ingestRefunds, mergeRefunds } from './ingestRefunds'
import { getOrderId, getOrderVersion, type OrderEvent } from './orderEvent'
import { orderSyncStateCollection, type OrderSyncState } from './orderSyncState'
import { updateOrderTotals } from './updateOrderTotals'

/** Stores an order with its member, totals, activity, carts and push, unless it is outdated. */
export async function ingestOrder(
  transaction: Transaction,
  event: OrderEvent,
): Promise<WebhookResult> {
  const { businessId } = transaction
  const { customer, refunds = [], refundedAmount = 0, presentmentTotal = 0 } = event
  const id = getOrderId(businessId, event.source, event.sourceId)
  const shopperIds = listShopperIds(businessId, event)
  await transaction.loadAll([
    [businessCollection, businessId],
    [orderCollection, id],
    [orderSyncStateCollection, id],
    [memberEmailCollection, customer && getMemberEmailId(businessId, customer.email)],
    getActivityReference(businessId, { kind: 'order', refId: id }),
    ...shopperIds.map((shopperId): RecordReference => [shopperCollection, shopperId]),
  ])

  const storedState = transaction.find(orderSyncStateCollection, id)
  const eventVersion = getOrderVersion(event)
  if (storedState && eventVersion <= storedState.eventVersion) {
    return ingestRefunds(transaction, id, refunds)
  }

  const state = transaction.upsert(orderSyncStateCollection, id, {
    eventVersion,
    refundedAmount,
    presentmentTotal,
    refunds: mergeRefunds(storedState?.refunds ?? [], refunds),
  })
  const order = await saveOrder(transaction, event, state)
  await saveOrderActivity(transaction, order)
  for (const shopperId of shopperIds) {
    await recordPurchase(transaction, shopperId, { orderId: id, placedAt: order.placedAt })
  }
  if (order.paymentStatus === 'paid' && !state.isPushQueued) queuePaidOrderPush(transaction, order)
  return { collection: orderCollection.name, id }
}

function listShopperIds(businessId: string, event: OrderEvent): string[] {
  const cartId = event.cartSourceId && getCartId(businessId, event.source, event.cartSourceId)
  return [event.customer?.email, cartId].flatMap((key) =>
    key ? getShopperId(businessId, key) : [],
  )
}

async function saveOrder(
  transaction: Transaction,
  { source, customer, guestName = '', details }: OrderEvent,
  state: OrderSyncState,
): Promise<Order> {
  const { currency, timeZone } = transaction.getBusiness()
  const previous = transaction.find(orderCollection, state.id)
  const member = customer && (await resolveMember(transaction, customer, details.placedAt))
  const order = transaction.upsert(orderCollection, state.id, {
    ...details,
    ...calculateOrderAmounts(details, state, currency),
    ...(previous?.isFulfilmentManual && {
      fulfilment: previous.fulfilment,
      trackingNumber: previous.trackingNumber,
    }),
    source,
    memberId: member?.id ?? null,
    customerName: getCustomerName(customer) || guestName,
    customerEmail: customer?.email ?? null,
    // An order stays on its day when the business's time zone changes.
    countedDay:
      previous?.placedAt === details.placedAt
        ? previous.countedDay
        : getDay(details.placedAt, timeZone),
  })
  updateOrderTotals(transaction, previous, order)
  lockCurrency(transaction)
  return order
}

function saveOrderActivity(transaction: Transaction, order: Order): Promise<void> {
  return saveActivity(transaction, {
    kind: 'order',
    refId: order.id,
    memberId: order.memberId,
    customerName: order.customerName,
    summary: `Order ${order.reference} for ${formatMoney(order.total, order.currency)}`,
    at: Math.min(order.placedAt, transaction.now),
  })
}

function queuePaidOrderPush(transaction: Transaction, order: Order): void {
  transaction.update(orderSyncStateCollection, order.id, { isPushQueued: true })
  queuePush(transaction, {
    type: 'paidOrder',
    refId: order.id,
    title: `Order ${order.reference} paid`,
    body: `${formatMoney(order.total, order.currency)} from ${order.customerName || 'a guest'}`,
    recipientIds: null,
    actorId: null,
  })
}
