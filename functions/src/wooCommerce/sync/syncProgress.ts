import isEqual from 'fast-deep-equal'
import {
  connectionCollection,
  getConnectionId,
  INITIAL_SYNC_PROGRESS,
  type SyncProgress,
} from '@domain/connections/records'
import type { Transaction } from '@functions/core/database/Transaction'

/** Changes what the owner sees of the sync. The transaction must have loaded the connection. */
export function updateProgress(transaction: Transaction, changes: Partial<SyncProgress>): void {
  const id = getConnectionId(transaction.businessId, 'woocommerce')
  const stored = transaction.get(connectionCollection, id).sync
  const sync = { ...(stored ?? INITIAL_SYNC_PROGRESS), ...changes }
  if (!isEqual(sync, stored)) transaction.update(connectionCollection, id, { sync })
}
