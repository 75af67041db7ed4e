import { z } from 'zod'
import { getActionChanges, listRequestedActions } from '@domain/orderActions/orderState'
import { saveAction } from '@domain/orderActions/saveAction'
import { orderCollection } from '@domain/orders/records'
import { readConnectionSettings } from '@functions/connections/connectionSettings'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import { defineJob, JobFailure, queueJob, type Job } from '@functions/core/jobs/job'
import { ingestOrder } from '@functions/orders/ingestOrder'
import { getInterruptedSettlement, settleAction } from '@functions/orders/settleActions'
import { queueAddressMail } from './addressMailJob'
import {
  attemptAction,
  loadRequestedAction,
  type ActionLink,
  type AttemptResult,
  type RequestedAction,
} from './attemptAction'
import type { StorefrontWriterFactory } from './storefrontWriter'

export type ActionJob = Job<ActionLink, AttemptResult | undefined>

/** The job that sends one action to its storefront, and then starts the order's next one. */
export function createActionJob(factories: StorefrontWriterFactory[]): ActionJob {
  const job: ActionJob = defineJob({
    kind: 'sendOrderAction',
    payloadSchema: z.object({ orderId: z.string(), actionId: z.string() }),
    // After a crash, the action's `isSent` decides whether it is sent again.
    isIdempotent: true,

    async run(link, context) {
      const { server, businessId } = context
      const requested = await runTransaction(server.firestore, businessId, (transaction) =>
        loadRequestedAction(transaction, link),
      )
      if (!requested) return undefined
      const { source } = requested.order
      const settings = await readConnectionSettings(server, businessId, source)
      const factory = factories.find(({ kind }) => kind === source)
      const writer = settings && factory?.createWriter(settings, server)
      if (writer) return attemptAction(context, writer, requested)
      throw new JobFailure('The shop is no longer connected.', { isTemporary: false })
    },

    async recordDelay(link, transaction, failureReason) {
      const requested = await loadRequestedAction(transaction, link)
      if (requested) saveAction(transaction, link.orderId, { ...requested.action, failureReason })
    },

    async recordOutcome(link, transaction, failureReason, result) {
      const requested = await loadRequestedAction(transaction, link)
      if (requested) await saveResult(transaction, requested, failureReason, result)
      if (result?.response) {
        const { event, readAt } = result.response
        await ingestOrder(transaction, event, { mode: 'action', readAt })
      }
      startNextAction(transaction, job, link.orderId)
    },
  })
  return job
}

async function saveResult(
  transaction: Transaction,
  { order, action }: RequestedAction,
  failureReason: string | null,
  result: AttemptResult | undefined,
): Promise<void> {
  const settlement = result?.settlement ?? getInterruptedSettlement(action, failureReason ?? '')
  await settleAction(transaction, order.id, action, settlement)
  // A webhook may have reported a later cancellation before the response was stored.
  if (settlement.status !== 'confirmed' || order.storefrontFulfilment === 'cancelled') return
  transaction.update(orderCollection, order.id, getActionChanges(order, action))
  if (action.type === 'updateAddress') await queueAddressMail(transaction, order, action)
}

/** Queues the job of the order's first requested action, so that its actions run in sequence. */
export function startNextAction(transaction: Transaction, job: ActionJob, orderId: string): void {
  const order = transaction.find(orderCollection, orderId)
  const action = order && listRequestedActions(order)[0]
  if (!action || action.isQueued) return
  saveAction(transaction, orderId, { ...action, isQueued: true })
  queueJob(transaction, job, { orderId, actionId: action.id })
}
