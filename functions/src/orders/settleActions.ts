import { truncateText } from '@domain/core/values/text'
import { describeAction } from '@domain/orderActions/describeAction'
import { listRequestedActions } from '@domain/orderActions/orderState'
import { hasRefundWithId, isRefundListed } from '@domain/orderActions/refundAmounts'
import { saveAction } from '@domain/orderActions/saveAction'
import type { OrderAction } from '@domain/orders/orderAction'
import { orderCollection, type Order } from '@domain/orders/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { clearFailure, reportFailure, type FailureSubject } from '@functions/failures/failures'
import { failHeldReply, releaseHeldReply } from '@functions/tickets/heldReplies'

const MAX_REASON_LENGTH = 300
const DELETION_REASON = 'The order was deleted in the shop.'

export type Settlement =
  { status: 'confirmed' } | { status: 'refused' | 'unconfirmed'; reason: string }

/** The settlement of an action that ends without a response. */
export function getInterruptedSettlement({ isSent }: OrderAction, reason: string): Settlement {
  return { status: isSent ? 'unconfirmed' : 'refused', reason }
}

/** Stores the outcome of `action`, with its failure notice and the effect on its held reply. */
export async function settleAction(
  transaction: Transaction,
  orderId: string,
  action: OrderAction,
  settlement: Settlement,
): Promise<void> {
  const { status } = settlement
  const failureReason =
    status === 'confirmed' ? null : truncateText(settlement.reason, MAX_REASON_LENGTH)
  const settled = { ...action, status, failureReason }
  if (settled.type === 'refund' && status === 'confirmed') {
    settled.isUnlisted = !isRefundListed(transaction.get(orderCollection, orderId), settled)
  }
  await announceOutcome(transaction, saveAction(transaction, orderId, settled), settled)
}

/** Brings the failure notices and the held reply of a settled action in line with its status. */
export async function announceOutcome(
  transaction: Transaction,
  order: Order,
  action: OrderAction,
): Promise<void> {
  const { status, failureReason, isDismissed, heldMessageId } = action
  for (const subject of listFailureSubjects(order, action)) {
    const isNeeded = subject.authorId !== null || status === 'unconfirmed'
    if (failureReason && isNeeded && !isDismissed)
      await reportFailure(transaction, subject, failureReason)
    else await clearFailure(transaction, subject)
  }
  if (heldMessageId === null || status === 'unconfirmed') return
  if (status === 'confirmed') return releaseHeldReply(transaction, heldMessageId)
  const name = describeAction(action, order.currency)
  await failHeldReply(transaction, heldMessageId, `${name} failed. ${failureReason}`)
}

/** The owner also gets a notice of an agent's refund, because only the owner can resolve it. */
function listFailureSubjects(order: Order, action: OrderAction): FailureSubject[] {
  const outcome = action.status === 'unconfirmed' ? 'is unconfirmed' : 'failed'
  const subject: FailureSubject = {
    link: { kind: 'order', id: order.id },
    partId: action.id,
    title: `${describeAction(action, order.currency)} for order ${order.reference} ${outcome}`,
    authorId: action.authorId,
  }
  if (action.type !== 'refund' || !action.isLimited) return [subject]
  return [subject, { ...subject, partId: `${action.id}.owner`, authorId: null }]
}

/** Confirms each refund that the storefront now lists, whichever event brought it. */
export async function settleListedRefunds(
  transaction: Transaction,
  orderId: string,
): Promise<void> {
  const order = transaction.find(orderCollection, orderId)
  if (!order) return
  for (const action of order.actions.filter((candidate) => candidate.type === 'refund')) {
    const isNewlyListed =
      action.status === 'confirmed'
        ? action.isUnlisted && isRefundListed(order, action)
        : hasRefundWithId(order, action.id)
    if (isNewlyListed) await settleAction(transaction, orderId, action, { status: 'confirmed' })
  }
}

/** Ends the requested actions and held replies of an order that is about to be deleted. */
export async function abortActions(transaction: Transaction, orderId: string): Promise<void> {
  const order = transaction.find(orderCollection, orderId)
  if (!order) return
  for (const action of listRequestedActions(order)) {
    await settleAction(
      transaction,
      orderId,
      action,
      getInterruptedSettlement(action, DELETION_REASON),
    )
  }
  for (const { heldMessageId } of order.actions) {
    if (heldMessageId) await failHeldReply(transaction, heldMessageId, DELETION_REASON)
  }
}
