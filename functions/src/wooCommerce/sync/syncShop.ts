import { setTimeout as sleep } from 'node:timers/promises'
import { MINUTE_MS, SECOND_MS } from '@domain/core/values/time'
import type { StoredSettings } from '@functions/connections/connectionSettings'
import type { Transaction } from '@functions/core/database/Transaction'
import type { ServerAdapters } from '@functions/core/server'
import { MAX_PAGE_SIZE, ShopClient } from '../api/ShopClient'
import { ShopFailure } from '../api/ShopFailure'
import { checkWebhooks } from './checkWebhooks'
import { compareOrderCounts } from './compareOrderCounts'
import { compareRefundCounts } from './compareRefundCounts'
import {
  readChanges,
  readCustomers,
  readHistory,
  rereadCustomers,
  rereadUnreadableOrders,
} from './listSteps'
import { shopSyncCollection, type ShopSync, type SyncPhase } from './records'
import { removeUnusedWebhooks } from './removeWebhooksJob'
import { requireSameShop } from './requireSameShop'
import { saveStep } from './saveStep'
import { updateProgress } from './syncProgress'
import { updateSync, type SyncRecords, type SyncRun } from './syncRun'
import type { SyncStep } from './syncStep'

/** No step starts after the first duration, and no request outlasts the second. */
const RUN_DURATION_MS = 3 * MINUTE_MS
const RUN_TIMEOUT_MS = 5 * MINUTE_MS
const MAX_RETRY_COUNT = 2
const MAX_RETRY_DELAY_MS = MINUTE_MS
/** A reduced page size doubles after this many consecutive steps have succeeded. */
const RECOVERY_STEP_COUNT = 5

const STEPS: Record<SyncPhase, SyncStep> = {
  history: readHistory,
  changes: readChanges,
  customers: readCustomers,
  customerChanges: rereadCustomers,
  unreadableOrders: rereadUnreadableOrders,
  orderCount: compareOrderCounts,
  refundCount: compareRefundCounts,
}

/** Continues the shop's sync, or starts a reconciliation. It sends one request at a time. */
export async function syncShop(
  settings: StoredSettings<'woocommerce'>,
  server: ServerAdapters,
): Promise<{ hasMore: boolean }> {
  const options = { isPaced: true, signal: AbortSignal.timeout(RUN_TIMEOUT_MS) }
  const run = { server, settings, client: new ShopClient(server.hostPolicy, settings, options) }
  const records = await runSteps(run).catch(async (error: unknown) => {
    await updateSync(run, (transaction, { phase }) => {
      if (phase) updateProgress(transaction, { hasFailed: true })
    })
    throw error
  })
  // A disconnection during the run can have overtaken the registration of a webhook.
  if (!records) await removeUnusedWebhooks(server, settings.businessId, settings)
  return { hasMore: Boolean(records?.sync.phase) }
}

async function runSteps(run: SyncRun): Promise<SyncRecords | undefined> {
  const deadline = Date.now() + RUN_DURATION_MS
  let records = await updateSync(run, startReconciliation)
  if (records?.sync.modifiedAfter === null) await requireSameShop(run)
  records &&= await checkWebhooks(run, records)

  let successCount = 0
  let failureCount = 0
  while (records?.sync.phase && Date.now() < deadline) {
    try {
      const shouldGrowPage = ++successCount % RECOVERY_STEP_COUNT === 0
      const phase: SyncPhase = records.sync.phase
      records = await runStep(run, STEPS[phase], records, shouldGrowPage)
      failureCount = 0
      // A requested repeat has made the task due again, and is left to that run.
      if (phase === 'refundCount' && records?.sync.phase === 'changes') break
    } catch (error) {
      successCount = 0
      records = await prepareRetry(run, error, ++failureCount)
    }
  }
  return records
}

/** Does nothing while a sync is under way. The transaction must have loaded the connection. */
export function startReconciliation(transaction: Transaction, sync: ShopSync): void {
  if (sync.phase) return
  transaction.update(shopSyncCollection, sync.id, { phase: 'changes' })
  updateProgress(transaction, { activity: 'reconciling', correctedCount: 0 })
}

async function runStep(
  run: SyncRun,
  step: SyncStep,
  { sync, connection }: SyncRecords,
  shouldGrowPage: boolean,
): Promise<SyncRecords | undefined> {
  const { client, server } = run
  const unreadableOrderIds = connection.sync?.unreadableOrderIds ?? []
  const result = await step({ client, firestore: server.firestore, sync, unreadableOrderIds })
  const pageSize = Math.min(MAX_PAGE_SIZE, sync.pageSize * (shouldGrowPage ? 2 : 1))
  const cursor = { ...result.cursor, pageSize }
  return updateSync(run, async (transaction, current) => {
    // A run that has outlived its claim must not advance a phase for which it read nothing.
    if (current.phase === sync.phase) await saveStep(transaction, current, { ...result, cursor })
  })
}

/** Halves the page size if the shop may have run out of time or memory. Rethrows if it cannot retry. */
async function prepareRetry(
  run: SyncRun,
  error: unknown,
  failureCount: number,
): Promise<SyncRecords | undefined> {
  const details = error instanceof ShopFailure ? error.details : undefined
  if (details?.isTemporary === false) throw error
  const records = await updateSync(run, (transaction, { id, pageSize }) => {
    // Any other error can be a commit that is too large.
    if (details && !details.isOutcomeUnknown) return
    transaction.update(shopSyncCollection, id, { pageSize: Math.ceil(pageSize / 2) })
  })
  const delayMs = details?.retryAfterMs ?? failureCount * SECOND_MS
  if (failureCount > MAX_RETRY_COUNT || delayMs > MAX_RETRY_DELAY_MS) throw error
  await sleep(delayMs)
  return records
}
