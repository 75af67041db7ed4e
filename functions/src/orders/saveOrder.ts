import isEqual from 'fast-deep-equal'
import { lockCurrency } from '@domain/businesses/lockCurrency'
import { pickChanges } from '@domain/core/records/pickChanges'
import { formatMoney } from '@domain/core/values/money'
import { getDay } from '@domain/core/values/time'
import { activityCollection, memberCollection } from '@domain/members/records'
import { orderCollection, type Order, type Shipment } from '@domain/orders/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { getActivityId } from '@functions/members/activities'
import { isErasedSince } from '@functions/members/memberEmails'
import { resolveMember } from '@functions/members/resolveMember'
import { getCustomerName } from '@functions/webhooks/eventFields'
import type { OrderEvent } from './orderEvent'
import { recalculateOrder } from './recalculateOrder'

interface OrderTarget {
  id: string
  /** The stored order, or the copy that its deletion kept. */
  known: Order | undefined
  isImported: boolean
}

/** Stores `event` as the order's latest version, with its member and its activity. */
export async function saveOrder(
  transaction: Transaction,
  event: OrderEvent,
  { id, known, isImported }: OrderTarget,
): Promise<Order> {
  const { source, sourceId, customer, guestName = '', details } = event
  const previous = transaction.find(orderCollection, id)
  const isAnonymous =
    Boolean(known?.isAnonymous || event.isAnonymous) ||
    (!previous?.memberId && (await isErasedSince(transaction, customer?.email, details.placedAt)))
  const hasMember = !isAnonymous && !(details.isTest ?? known?.isTest)
  const fields = {
    ...known,
    ...details,
    ...mergeTracking(known, event.shipments),
    source,
    sourceId,
    isAnonymous,
    memberId: hasMember ? (known?.memberId ?? (await resolveMemberId(transaction, event))) : null,
    customerName:
      (known?.isNameFromMember && known.customerName) || getCustomerName(customer) || guestName,
    customerEmail: customer?.email ?? null,
    countedDay: getCountedDay(transaction, event, known),
    // What staff set stays until the storefront changes its own status.
    fulfilment:
      known?.storefrontFulfilment === details.fulfilment ? known.fulfilment : details.fulfilment,
    storefrontFulfilment: details.fulfilment,
  }
  // Search results are sorted by `createdAt`, and an import stores the newest orders first.
  const createdAt = isImported ? details.placedAt : transaction.now
  if (!previous) transaction.create(orderCollection, id, fields, createdAt)
  else if (!isEqual(fields, previous)) transaction.upsert(orderCollection, id, fields)
  const order = recalculateOrder(transaction, id, previous)
  if (!order.isTest) lockCurrency(transaction)
  await saveOrderActivity(transaction, order, isImported)
  return order
}

async function resolveMemberId(
  transaction: Transaction,
  { customer, details }: OrderEvent,
): Promise<string | null> {
  return customer && (await resolveMember(transaction, customer, details.placedAt)).id
}

/** An order stays on its day when the business's time zone changes. */
function getCountedDay(
  transaction: Transaction,
  { details }: OrderEvent,
  known: Order | undefined,
): string | null {
  if (details.isTest ?? known?.isTest) return null
  if (known?.countedDay && known.placedAt === details.placedAt) return known.countedDay
  return getDay(details.placedAt, transaction.getBusiness().timeZone)
}

function findLatestTracking(shipments: Shipment[]): Omit<Shipment, 'lines'> {
  const shipment = shipments.findLast((entry) => entry.trackingNumber) ?? shipments.at(-1)
  const { trackingNumber = null, carrier = null, trackingUrl = null } = shipment ?? {}
  return { trackingNumber, carrier, trackingUrl }
}

/** What staff entered stays until the storefront reports other tracking. */
function mergeTracking(known: Order | undefined, shipments?: Shipment[]): Partial<Order> {
  if (!shipments) return {}
  const tracking = findLatestTracking(shipments)
  const previousTracking = findLatestTracking(known?.shipments ?? [])
  const isEnteredByStaff = known && known.trackingNumber !== previousTracking.trackingNumber
  const shouldKeep =
    isEqual(tracking, previousTracking) || (isEnteredByStaff && tracking.trackingNumber === null)
  return shouldKeep ? { shipments } : { shipments, ...tracking }
}

async function saveOrderActivity(
  transaction: Transaction,
  order: Order,
  isImported: boolean,
): Promise<void> {
  const key = { kind: 'order', refId: order.id } as const
  const id = getActivityId(transaction.businessId, key)
  const activity = transaction.find(activityCollection, id)
  const fields = {
    memberId: order.memberId,
    customerName: order.customerName,
    summary: `Order ${order.reference} for ${formatMoney(order.total, order.currency)}`,
    at: Math.min(order.placedAt, transaction.now),
  }
  if (order.isTest) {
    transaction.delete(activityCollection, id)
  } else if (activity) {
    const changes = pickChanges(activity, fields)
    if (Object.keys(changes).length > 0) transaction.update(activityCollection, id, changes)
  } else if (
    order.memberId ? await transaction.load(memberCollection, order.memberId) : !order.isAnonymous
  ) {
    // The timeline of a deleted or erased member stays deleted.
    transaction.create(activityCollection, id, { ...key, ...fields, isImported })
  }
}
