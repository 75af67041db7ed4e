import {
  connectionCollection,
  INITIAL_SYNC_PROGRESS,
  type SyncProgress,
} from '@domain/connections/records'
import { DAY_MS } from '@domain/core/values/time'
import { orderCollection } from '@domain/orders/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { deleteOrder } from '@functions/orders/deleteOrder'
import { ingestOrders } from '@functions/orders/ingestOrder'
import { ingestMembers } from '@functions/storefronts/ingestMember'
import { shopSyncCollection, syncPhaseSchema, type ShopSync, type ShopSyncFields } from './records'
import { updateProgress } from './syncProgress'
import type { OrderSnapshots, StepResult } from './syncStep'

/** An older order is history, such as one that the owner has migrated from another platform. */
const MAX_NEW_ORDER_AGE_MS = 7 * DAY_MS
/** They are sent in a URL. */
const MAX_UNREADABLE_ORDER_COUNT = 100

/** Stores what a step has read together with its cursor, so a crash repeats at most that step. */
export async function saveStep(
  transaction: Transaction,
  sync: ShopSync,
  result: StepResult,
): Promise<void> {
  const { orders, deletedOrderIds = [], customers = [] } = result
  const isImport = sync.phase === 'history'
  if (orders) await saveOrders(transaction, orders, isImport)
  for (const id of deletedOrderIds) await deleteOrder(transaction, id)
  await ingestMembers(transaction, customers)

  const nextSync = transaction.update(shopSyncCollection, sync.id, {
    ...result.cursor,
    ...(result.isPhaseComplete && { offset: 0, totalCount: 0, ...getNextPhase(sync) }),
  })
  const progress = transaction.get(connectionCollection, sync.id).sync ?? INITIAL_SYNC_PROGRESS
  updateProgress(transaction, {
    hasFailed: false,
    ...describeActivity(nextSync, progress, transaction.now),
    correctedCount: isImport ? 0 : progress.correctedCount + countCorrections(transaction),
    unreadableOrderIds: mergeUnreadableIds(progress.unreadableOrderIds, result),
  })
}

async function saveOrders(
  transaction: Transaction,
  { events, readAt }: OrderSnapshots,
  isImport: boolean,
): Promise<void> {
  const historyEnd = isImport ? Infinity : transaction.now - MAX_NEW_ORDER_AGE_MS
  const oldEvents = events.filter(({ details }) => details.placedAt < historyEnd)
  const newEvents = events.filter(({ details }) => details.placedAt >= historyEnd)
  await ingestOrders(transaction, oldEvents, { mode: 'history', readAt })
  await ingestOrders(transaction, newEvents, { mode: 'reconciliation', readAt })
}

function getNextPhase({ phase, isRepeatRequested }: ShopSync): ShopSyncFields {
  const phases = syncPhaseSchema.options
  const nextPhase = phase && phases[phases.indexOf(phase) + 1]
  if (nextPhase) return { phase: nextPhase }
  return { phase: isRepeatRequested ? 'changes' : null, isRepeatRequested: false }
}

function describeActivity(
  { phase, offset, totalCount }: ShopSync,
  { finishedAt }: SyncProgress,
  now: number,
): Partial<SyncProgress> {
  const counts = { completedCount: offset, totalCount }
  if (phase === 'history') return { activity: 'importingOrders', ...counts }
  if (phase === 'customers' && finishedAt === null)
    return { activity: 'importingCustomers', ...counts }
  return phase ? { activity: 'reconciling' } : { activity: 'idle', finishedAt: now }
}

/** A detail that webhooks lack, such as a refund's date, is not a correction. */
function countCorrections(transaction: Transaction): number {
  const stored = transaction.withoutChanges()
  const fields = ['total', 'refundedAmount', 'paymentStatus', 'storefrontFulfilment'] as const
  return transaction.listChanges().filter(({ collection, id }) => {
    if (collection !== orderCollection) return false
    const [before, after] = [stored, transaction].map((view) => view.find(orderCollection, id))
    return fields.some((field) => before?.[field] !== after?.[field])
  }).length
}

function mergeUnreadableIds(
  storedIds: string[],
  { orders, clearedSourceIds = [] }: StepResult,
): string[] {
  const { events = [], unreadableIds = [] } = orders ?? {}
  const resolvedIds = [...clearedSourceIds, ...events.map(({ sourceId }) => sourceId)]
  const ids = new Set([...storedIds.filter((id) => !resolvedIds.includes(id)), ...unreadableIds])
  return [...ids].slice(0, MAX_UNREADABLE_ORDER_COUNT)
}
