import { getWebhookAddress } from '@domain/connections/webhookAddress'
import { ShopFailure } from '../api/ShopFailure'
import { registerWebhooks } from '../api/shopWebhooks'
import { shopSyncCollection } from './records'
import { updateProgress } from './syncProgress'
import { updateSync, type SyncRecords, type SyncRun } from './syncRun'

/** A failure does not stop the sync, so read-only keys still bring every order. */
export async function checkWebhooks(
  run: SyncRun,
  { sync, connection }: SyncRecords,
): Promise<SyncRecords | undefined> {
  const { businessId, secret, version } = run.settings
  const hasNewRejection = (connection.lastRejectedAt ?? 0) > (connection.sync?.finishedAt ?? 0)
  const webhookError = await registerWebhooks(run.client, {
    deliveryUrl: getWebhookAddress(run.server.getFunctionsOrigin(), businessId, 'woocommerce'),
    secret,
    shouldResetSecret: sync.webhookVersion !== version || hasNewRejection,
  }).then(
    () => null,
    (error: unknown) => {
      if (error instanceof ShopFailure) return error.message
      throw error
    },
  )
  return updateSync(run, (transaction) => {
    transaction.update(shopSyncCollection, sync.id, {
      webhookVersion: webhookError ? null : version,
    })
    updateProgress(transaction, { webhookError })
  })
}
