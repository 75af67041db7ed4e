import type { RecordReference } from '@domain/core/records/collection'
import { formatMoney } from '@domain/core/values/money'
import { orderCollection, type Order } from '@domain/orders/records'
import { recordPurchase } from '@functions/carts/recordPurchase'
import { getCartId, listShopperIds, shopperCollection } from '@functions/carts/shoppers'
import type { Transaction } from '@functions/core/database/Transaction'
import {
  getMemberEmailId,
  memberEmailCollection,
  preloadMembersByEmail,
} from '@functions/members/memberEmails'
import { queuePush } from '@functions/push/queuePush'
import type { WebhookResult } from '@functions/webhooks/webhookSource'
import { classifyOrderEvent, type IngestionOptions } from './classifyOrderEvent'
import { deleteOrder } from './deleteOrder'
import { loadOrders } from './loadOrders'
import { mergeSyncState } from './mergeSyncState'
import { getOrderId, getOrderVersion, type OrderEvent } from './orderEvent'
import { orderSyncStateCollection, saveSyncState } from './orderSyncState'
import { recalculateOrder } from './recalculateOrder'
import { saveOrder } from './saveOrder'
import { settleListedRefunds } from './settleActions'

/** Stores an order with its member, totals, activity, carts and push, unless it is outdated. */
export async function ingestOrder(
  transaction: Transaction,
  event: OrderEvent,
  options: IngestionOptions = {},
): Promise<WebhookResult> {
  const { businessId } = transaction
  const id = getOrderId(businessId, event.source, event.sourceId)
  await loadOrders(transaction, [id], listCustomerReferences(businessId, event, options))

  const previous = transaction.find(orderCollection, id)
  const storedState = transaction.find(orderSyncStateCollection, id)
  const eventVersion = getOrderVersion(event)
  const kind = classifyOrderEvent(event, eventVersion, storedState, options)
  if (kind === 'deletion') return deleteOrder(transaction, id, { deletedAt: event.updatedAt })

  const isLatest = kind === 'latest'
  saveSyncState(transaction, id, mergeSyncState(storedState, event, eventVersion, isLatest))
  if (isLatest) {
    const isImported = options.mode === 'history'
    const known = previous ?? storedState?.deletion?.order ?? undefined
    const order = await saveOrder(transaction, event, { id, known, isImported })
    const cartId = findCartId(businessId, event)
    await recordPurchase(transaction, order, { previous, cartId, isImported })
    queuePaidOrderPush(transaction, order, options)
  } else if (previous) {
    recalculateOrder(transaction, id, previous)
  }
  await settleListedRefunds(transaction, id)
  return { collection: orderCollection.name, id }
}

/** Loads in two round trips what `ingestOrder` reads for each of `events`. */
export async function preloadOrders(
  transaction: Transaction,
  events: OrderEvent[],
  options: IngestionOptions,
): Promise<void> {
  const { businessId } = transaction
  await loadOrders(
    transaction,
    events.map(({ source, sourceId }) => getOrderId(businessId, source, sourceId)),
    events.flatMap((event) => listCustomerReferences(businessId, event, options)),
  )
  const emails = events.flatMap(({ customer }) => customer?.email ?? [])
  await preloadMembersByEmail(transaction, emails)
}

/**
 * Ingests a page of at most 100 orders, whose documents and index entries fit one commit. Returns how
 * many of them it created, changed or deleted.
 */
export async function ingestOrders(
  transaction: Transaction,
  events: OrderEvent[],
  options: IngestionOptions,
): Promise<number> {
  await preloadOrders(transaction, events, options)
  for (const event of events) await ingestOrder(transaction, event, options)
  return transaction.listChanges().filter(({ collection }) => collection === orderCollection).length
}

function findCartId(businessId: string, { source, cartSourceId }: OrderEvent): string | null {
  return cartSourceId ? getCartId(businessId, source, cartSourceId) : null
}

function listCustomerReferences(
  businessId: string,
  event: OrderEvent,
  { mode }: IngestionOptions,
): RecordReference[] {
  const email = event.customer?.email
  const emailReference: RecordReference = [
    memberEmailCollection,
    email && getMemberEmailId(businessId, email),
  ]
  if (mode === 'history') return [emailReference]
  const shopperIds = listShopperIds(businessId, [email, findCartId(businessId, event)])
  return [emailReference, ...shopperIds.map((id): RecordReference => [shopperCollection, id])]
}

/** Staff are notified at most once, and not of a payment that is history or that they confirmed. */
function queuePaidOrderPush(
  transaction: Transaction,
  order: Order,
  { mode }: IngestionOptions,
): void {
  const { isPushQueued } = transaction.get(orderSyncStateCollection, order.id)
  if (isPushQueued || order.paymentStatus !== 'paid') return
  if (order.isTest || order.storefrontFulfilment === 'cancelled') return
  saveSyncState(transaction, order.id, { isPushQueued: true })
  if (mode === 'history' || mode === 'action') return
  queuePush(transaction, {
    type: 'paidOrder',
    refId: order.id,
    title: `Order ${order.reference} paid`,
    body: `${formatMoney(order.total, order.currency)} from ${order.customerName || 'a guest'}`,
    recipientIds: null,
    actorId: null,
  })
}
