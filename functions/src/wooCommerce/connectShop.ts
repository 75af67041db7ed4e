import { randomBytes } from 'node:crypto'
import { deleteBusiness } from '@domain/businesses/commands'
import { removeConnection, saveConnection } from '@domain/connections/commands'
import { connectionCollection, getConnectionId } from '@domain/connections/records'
import type { ConnectionSettings } from '@domain/connections/settings'
import { resolveStoredSecrets } from '@domain/connections/storedSecrets'
import { readConnectionSettings, storeConnection } from '@functions/connections/connectionSettings'
import { connectionScheduleCollection } from '@functions/connections/records'
import { handleCommand, type CommandHandler } from '@functions/core/commands/handlers'
import type { Transaction } from '@functions/core/database/Transaction'
import { requireAllowedScheme } from '@functions/core/network/hostPolicy'
import type { ServerAdapters } from '@functions/core/server'
import { shopSyncCollection } from './sync/records'
import { queueWebhookRemoval } from './sync/removeWebhooksJob'
import { queueSync } from './sync/syncSchedule'

const SECRET_BYTES = 32

/** Stores settings that have API keys, and starts the import unless this shop has had one. */
export async function connectShop(
  transaction: Transaction,
  server: ServerAdapters,
  settings: ConnectionSettings<'woocommerce'>,
): Promise<void> {
  requireAllowedScheme(server.hostPolicy, settings.baseUrl)
  const id = getConnectionId(transaction.businessId, 'woocommerce')
  const previous = await readConnectionSettings(server, transaction.businessId, 'woocommerce')
  if (previous?.baseUrl !== settings.baseUrl) await releaseShop(transaction, server)

  // Webhooks that were made by hand keep working, and those of another shop stop.
  const isOtherShop = Boolean(previous?.baseUrl) && previous?.baseUrl !== settings.baseUrl
  const keptSecret = isOtherShop ? undefined : previous?.secret
  const secret = settings.secret || keptSecret || randomBytes(SECRET_BYTES).toString('hex')
  await storeConnection(transaction, server.getMasterKey(), { ...settings, secret })

  if (!(await transaction.load(shopSyncCollection, id))) {
    transaction.create(shopSyncCollection, id, {})
  }
  await queueSync(transaction, settings.baseUrl)
}

/** Ends the sync of the shop whose keys are stored, and removes Tilldesk's webhooks from it. */
async function releaseShop(transaction: Transaction, server: ServerAdapters): Promise<void> {
  const previous = await readConnectionSettings(server, transaction.businessId, 'woocommerce')
  if (!previous?.baseUrl) return
  queueWebhookRemoval(transaction, server, previous)
  const id = getConnectionId(transaction.businessId, 'woocommerce')
  await transaction.loadAll([
    [shopSyncCollection, id],
    [connectionScheduleCollection, id],
    [connectionCollection, id],
  ])
  transaction.delete(shopSyncCollection, id)
  transaction.delete(connectionScheduleCollection, id)
  if (transaction.find(connectionCollection, id)) {
    transaction.update(connectionCollection, id, { sync: null })
  }
}

export const CONNECTION_HANDLERS: CommandHandler[] = [
  handleCommand(saveConnection, async (payload, { transaction, server }) => {
    if (payload.kind !== 'woocommerce') return
    if (!payload.baseUrl) return releaseShop(transaction, server)
    const stored = await readConnectionSettings(server, transaction.businessId, payload.kind)
    const settings = resolveStoredSecrets(payload, stored)
    if (settings.kind === 'woocommerce') await connectShop(transaction, server, settings)
  }),
  handleCommand(removeConnection, async ({ kind }, { transaction, server }) => {
    if (kind === 'woocommerce') await releaseShop(transaction, server)
  }),
  handleCommand(deleteBusiness, (_, { transaction, server }) => releaseShop(transaction, server)),
]
