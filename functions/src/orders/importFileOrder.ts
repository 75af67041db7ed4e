import { getPaidAmount } from '@domain/orders/amounts'
import {
  fulfilmentSchema,
  orderCollection,
  paymentStatusSchema,
  type Order,
} from '@domain/orders/records'
import { recordPurchase } from '@functions/carts/recordPurchase'
import type { Transaction } from '@functions/core/database/Transaction'
import { parseEventVersion } from '@functions/webhooks/eventVersion'
import { mergePaymentTime, mergeSyncState } from './mergeSyncState'
import { getOrderId, getOrderVersion, type OrderEvent } from './orderEvent'
import { orderSyncStateCollection, saveSyncState, type OrderSyncState } from './orderSyncState'
import { recalculateOrder } from './recalculateOrder'
import { saveOrder } from './saveOrder'

/**
 * An order of an exported file, which does not say when the order last changed. `updatedAt` is the
 * latest time in its row, so only the order's progress shows whether the file is newer than a webhook.
 */
export interface FileOrder extends OrderEvent {
  /** The sum of all refunds. */
  refundedAmount: number
  /** When the order was fulfilled or cancelled. */
  fulfilmentChangedAt: number | null
}

/** Each value is positive where the file is ahead of the stored order, and negative where behind. */
interface Progress {
  payment: number
  refunds: number
  fulfilment: number
}

function compareProgress(fileOrder: FileOrder, order: Order, state: OrderSyncState): Progress {
  const { details, payment, refundedAmount, fulfilmentChangedAt } = fileOrder
  const { options: payments } = paymentStatusSchema
  const { options: fulfilments } = fulfilmentSchema
  const fulfilment =
    fulfilments.indexOf(details.fulfilment) -
    fulfilments.indexOf(order.storefrontFulfilment ?? 'new')
  // A later event has seen that fulfilment, and has undone it.
  const isUndone =
    (fulfilmentChangedAt ?? Infinity) < parseEventVersion(state.eventVersion).updatedAt
  return {
    payment:
      payments.indexOf(details.paymentStatus) - payments.indexOf(order.paymentStatus) ||
      Number(details.isPaymentFailed) - Number(order.isPaymentFailed) ||
      (order.paymentStatus === 'unpaid' ? (payment?.amount ?? 0) - getPaidAmount(order) : 0),
    refunds: refundedAmount - order.refundedAmount,
    fulfilment: fulfilment > 0 && isUndone ? -1 : fulfilment,
  }
}

/** What `importFileOrder` would do. `loadOrders` must have loaded the order. */
export function planFileOrder(
  transaction: Transaction,
  fileOrder: FileOrder,
): 'add' | 'replace' | 'advance' | 'none' | 'deleted' {
  const id = getOrderId(transaction.businessId, fileOrder.source, fileOrder.sourceId)
  const order = transaction.find(orderCollection, id)
  const state = transaction.find(orderSyncStateCollection, id)
  if (state?.deletion) return 'deleted'
  if (!order || !state) return 'add'
  const differences: number[] = Object.values(compareProgress(fileOrder, order, state))
  if (state.isFromFile && differences.every((difference) => difference >= 0)) {
    return state.eventVersion === getOrderVersion(fileOrder) ? 'none' : 'replace'
  }
  return differences.some((difference) => difference > 0) ? 'advance' : 'none'
}

/** Stores the order as history. One that a webhook has stored takes only the file's progress. */
export async function importFileOrder(
  transaction: Transaction,
  fileOrder: FileOrder,
): Promise<void> {
  const plan = planFileOrder(transaction, fileOrder)
  if (plan === 'none' || plan === 'deleted') return
  const id = getOrderId(transaction.businessId, fileOrder.source, fileOrder.sourceId)
  const previous = transaction.find(orderCollection, id)
  const state = transaction.find(orderSyncStateCollection, id)
  saveSyncState(transaction, id, {
    ...(plan !== 'advance' && mergeSyncState(state, fileOrder, getOrderVersion(fileOrder), true)),
    isFromFile: plan !== 'advance',
    importedRefunds: listImportedRefunds(transaction.now, fileOrder, previous, state),
    isPushQueued: Boolean(state?.isPushQueued) || fileOrder.details.paymentStatus !== 'unpaid',
  })
  const order =
    previous && plan === 'advance'
      ? advanceOrder(transaction, fileOrder, previous)
      : await saveOrder(transaction, fileOrder, { id, known: previous, isImported: true })
  await recordPurchase(transaction, order, { previous, cartId: null, isImported: true })
}

/** A refund that is new on a stored order is dated `now`, so that it changes no earlier period. */
function listImportedRefunds(
  now: number,
  { refundedAmount: amount, updatedAt }: FileOrder,
  previous: Order | undefined,
  state: OrderSyncState | undefined,
): OrderSyncState['importedRefunds'] {
  const storedRefunds = state?.importedRefunds ?? []
  if (amount <= (previous?.refundedAmount ?? 0)) return storedRefunds
  return [...storedRefunds, { amount, refundedAt: previous ? now : updatedAt, importedAt: now }]
}

function advanceOrder(transaction: Transaction, fileOrder: FileOrder, order: Order): Order {
  const state = transaction.get(orderSyncStateCollection, order.id)
  const progress = compareProgress(fileOrder, order, state)
  const { paymentStatus, isPaymentFailed, fulfilment } = fileOrder.details
  if (progress.payment > 0) {
    const paidAmount = Math.min(order.total, fileOrder.payment?.amount ?? 0)
    transaction.update(orderCollection, order.id, { paymentStatus, isPaymentFailed })
    saveSyncState(transaction, order.id, {
      paidAmount: Math.max(state.paidAmount, paidAmount),
      maxPaidAmount: state.maxPaidAmount ?? order.total,
      ...mergePaymentTime(state, fileOrder),
    })
  }
  if (progress.fulfilment > 0) {
    transaction.update(orderCollection, order.id, { fulfilment, storefrontFulfilment: fulfilment })
  }
  // A late delivery of a webhook from before this progress is then outdated.
  const eventVersion = getOrderVersion(fileOrder)
  if (eventVersion > state.eventVersion) saveSyncState(transaction, order.id, { eventVersion })
  return recalculateOrder(transaction, order.id, order)
}
