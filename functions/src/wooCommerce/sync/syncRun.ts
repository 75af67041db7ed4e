import { connectionCollection, getConnectionId, type Connection } from '@domain/connections/records'
import type { StoredSettings } from '@functions/connections/connectionSettings'
import { connectionSecretCollection } from '@functions/connections/records'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import type { ServerAdapters } from '@functions/core/server'
import type { ShopClient } from '../api/ShopClient'
import { shopSyncCollection, type ShopSync } from './records'

export interface SyncRun {
  server: ServerAdapters
  settings: StoredSettings<'woocommerce'>
  client: ShopClient
}

export interface SyncRecords {
  sync: ShopSync
  connection: Connection
}

/** Resolves with undefined, and writes nothing, once the run's settings have been replaced. */
export function updateSync(
  { server, settings }: SyncRun,
  update: (transaction: Transaction, sync: ShopSync) => Promise<void> | void,
): Promise<SyncRecords | undefined> {
  const id = getConnectionId(settings.businessId, 'woocommerce')
  return runTransaction(server.firestore, settings.businessId, async (transaction) => {
    await transaction.loadAll([
      [shopSyncCollection, id],
      [connectionCollection, id],
      [connectionSecretCollection, id],
    ])
    const sync = transaction.find(shopSyncCollection, id)
    const version = transaction.find(connectionSecretCollection, id)?.updatedAt
    if (!sync || version !== settings.version) return undefined
    await update(transaction, sync)
    return {
      sync: transaction.get(shopSyncCollection, id),
      connection: transaction.get(connectionCollection, id),
    }
  })
}
