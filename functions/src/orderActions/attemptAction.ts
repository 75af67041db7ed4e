import { findAction } from '@domain/orderActions/orderState'
import { getConfirmedRefundAmount } from '@domain/orderActions/refundAmounts'
import { saveAction } from '@domain/orderActions/saveAction'
import type { OrderAction } from '@domain/orders/orderAction'
import { orderCollection, type Order } from '@domain/orders/records'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import { JobFailure, type JobContext } from '@functions/core/jobs/job'
import { deleteOrder } from '@functions/orders/deleteOrder'
import { ingestOrder } from '@functions/orders/ingestOrder'
import type { OrderEvent } from '@functions/orders/orderEvent'
import { getInterruptedSettlement, type Settlement } from '@functions/orders/settleActions'
import { findActionError } from './findActionError'
import { sendAction } from './sendAction'
import type { StorefrontWriter } from './storefrontWriter'

const INTERRUPTION_REASON = 'The request to the shop was interrupted.'

export interface ActionLink {
  orderId: string
  actionId: string
}

export interface RequestedAction {
  order: Order
  action: OrderAction
}

export interface AttemptResult {
  settlement: Settlement
  /** The order from the storefront's response, and the time before its request. */
  response?: { event: OrderEvent; readAt: number }
}

/** Undefined once the action is settled or its order is deleted. */
export async function loadRequestedAction(
  transaction: Transaction,
  { orderId, actionId }: ActionLink,
): Promise<RequestedAction | undefined> {
  const order = await transaction.load(orderCollection, orderId)
  const action = order && findAction(order, actionId)
  return order && action?.status === 'requested' ? { order, action } : undefined
}

/**
 * Reads the order again, checks the action against it and sends it. It throws a `JobFailure` if the
 * attempt settles nothing, and resolves with undefined if the action is already settled.
 */
export async function attemptAction(
  context: JobContext,
  writer: StorefrontWriter,
  stored: RequestedAction,
): Promise<AttemptResult | undefined> {
  const { server, businessId } = context
  const link = { orderId: stored.order.id, actionId: stored.action.id }
  await refreshOrder(context, writer, stored.order)
  const prepared = await runTransaction(server.firestore, businessId, (transaction) =>
    prepareRequest(transaction, writer, link),
  )
  if (!prepared || 'settlement' in prepared) return prepared

  const { order, action } = prepared
  const readAt = Date.now()
  const outcome = await sendAction(writer, order, action)
  if (outcome.status === 'refused') {
    // The writer may have undone a change within one second, so its webhooks cannot be ordered.
    await refreshOrder(context, writer, order).catch(() => undefined)
    return { settlement: outcome }
  }
  if (outcome.status === 'confirmed') {
    const { status, event } = outcome
    return { settlement: { status }, response: event ? { event, readAt } : undefined }
  }
  if (outcome.status === 'unknown' && !isRepeatable(writer, action)) {
    // If this read fails too, a webhook or the next reconciliation can still find the refund.
    await refreshOrder(context, writer, order).catch(() => undefined)
    return { settlement: { status: 'unconfirmed', reason: outcome.reason } }
  }
  if (outcome.status === 'unsent' && !action.isSent) {
    await runTransaction(server.firestore, businessId, async (transaction) => {
      const current = await loadRequestedAction(transaction, link)
      if (current) saveAction(transaction, order.id, { ...current.action, isSent: false })
    })
  }
  const isPermanent = outcome.status === 'unsent' && outcome.isPermanent === true
  throw new JobFailure(outcome.reason, { isTemporary: !isPermanent })
}

function isRepeatable(writer: StorefrontWriter, action: OrderAction): boolean {
  return action.type !== 'refund' || writer.isRefundIdempotent
}

async function refreshOrder(
  { server, businessId }: JobContext,
  writer: StorefrontWriter,
  order: Order,
): Promise<void> {
  if (!writer.readOrder) return
  const readAt = Date.now()
  const event = await writer.readOrder(order)
  await runTransaction(server.firestore, businessId, (transaction) =>
    event
      ? ingestOrder(transaction, event, { mode: 'reconciliation', readAt })
      : deleteOrder(transaction, order.id),
  )
}

/** Stores `isSent` and returns the action as it was before, or returns why it is not sent. */
async function prepareRequest(
  transaction: Transaction,
  writer: StorefrontWriter,
  link: ActionLink,
): Promise<RequestedAction | AttemptResult | undefined> {
  const requested = await loadRequestedAction(transaction, link)
  if (!requested) return undefined
  const { order, action } = requested
  if (action.type === 'refund' && action.isSent) {
    // The order's amounts may already include this refund, so they are not checked again.
    if (writer.isRefundIdempotent) return requested
    return { settlement: { status: 'unconfirmed', reason: INTERRUPTION_REASON } }
  }
  const errorMessage = findActionError(order, action)
  if (errorMessage) return { settlement: getInterruptedSettlement(action, errorMessage) }
  saveAction(transaction, order.id, {
    ...action,
    isSent: true,
    ...(action.type === 'refund' && { previousRefundedAmount: getConfirmedRefundAmount(order) }),
  })
  return requested
}
