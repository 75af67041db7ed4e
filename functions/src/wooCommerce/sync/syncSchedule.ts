import { setTimeout as sleep } from 'node:timers/promises'
import { z } from 'zod'
import { connectionCollection, getConnectionId } from '@domain/connections/records'
import { Refusal } from '@domain/core/refusal'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/core/values/time'
import { syncWooCommerce } from '@domain/wooCommerce/actions'
import {
  defineConnectionSchedule,
  runConnectionTask,
  scheduleConnection,
  type ConnectionTask,
} from '@functions/connections/connectionSchedule'
import { connectionScheduleCollection } from '@functions/connections/records'
import { handleAction } from '@functions/core/commands/handlers'
import { readRecord } from '@functions/core/database/readRecords'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import { defineJob, queueJob, type JobContext } from '@functions/core/jobs/job'
import { consumeQuota, type Quota } from '@functions/core/limits/quota'
import { shopSyncCollection } from './records'
import { updateProgress } from './syncProgress'
import { startReconciliation, syncShop } from './syncShop'

const MAX_CLAIM_CHECK_COUNT = 10

const SYNC_QUOTA: Quota = {
  name: 'shopSyncs',
  maxCount: 60,
  windowMs: HOUR_MS,
  message: 'Too many syncs. Tilldesk still checks your shop every 15 minutes.',
}

export const SYNC_TASK: ConnectionTask<'woocommerce'> = {
  name: 'syncShops',
  kind: 'woocommerce',
  intervalMs: 15 * MINUTE_MS,
  run: syncShop,
}

export const syncSchedule = defineConnectionSchedule(SYNC_TASK)

/** Saves the wait for the schedule's next run. */
export const syncJob = defineJob({
  kind: 'syncShop',
  payloadSchema: z.object({}),
  isIdempotent: true,
  async run(_, context) {
    await waitForEndingRun(context)
    await runConnectionTask(context.server, SYNC_TASK, context.businessId)
  },
})

/** A run holds its claim briefly after it has finished, or after its settings were replaced. */
async function waitForEndingRun({ server, businessId }: JobContext): Promise<void> {
  const id = getConnectionId(businessId, 'woocommerce')
  for (let checkCount = 0; checkCount < MAX_CLAIM_CHECK_COUNT; checkCount++) {
    const schedule = await readRecord(
      server.firestore,
      businessId,
      connectionScheduleCollection,
      id,
    )
    if (!schedule?.claimExpiresAt) return
    await sleep(SECOND_MS)
  }
}

/** The transaction must have loaded the connection. */
export async function queueSync(transaction: Transaction, baseUrl: string): Promise<void> {
  await scheduleConnection(transaction, 'woocommerce', new URL(baseUrl).host)
  updateProgress(transaction, { hasFailed: false })
  queueJob(transaction, syncJob, {})
}

export const syncNowHandler = handleAction(syncWooCommerce, (_, { server, businessId }) =>
  runTransaction(server.firestore, businessId, async (transaction) => {
    const id = getConnectionId(businessId, 'woocommerce')
    const connection = await transaction.load(connectionCollection, id)
    const sync = await transaction.load(shopSyncCollection, id)
    if (!connection || !sync) throw new Refusal('failed-precondition', 'Connect your shop first.')
    await consumeQuota(transaction, SYNC_QUOTA, businessId)
    const isRunning = sync.phase !== null && !connection.sync?.hasFailed
    transaction.update(shopSyncCollection, id, { isRepeatRequested: isRunning })
    startReconciliation(transaction, sync)
    await queueSync(transaction, String(connection.publicSettings.baseUrl))
    return {}
  }),
)
