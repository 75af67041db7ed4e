import { removeConnection, saveConnection } from '@domain/connections/commands'
import { resolveStoredSecrets } from '@domain/connections/storedSecrets'
import type { ServerArea } from '@functions/core/area'
import { handleCommand } from '@functions/core/commands/handlers'
import {
  deleteConnection,
  readConnectionSettings,
  storeConnection,
  connectionSecretCollection,
} from './connectionSettings'

export const connectionsArea: ServerArea = {
  collections: [connectionSecretCollection],
  commandHandlers: [
    handleCommand(saveConnection, async (payload, { transaction, server }) => {
      const stored = await readConnectionSettings(server, transaction.businessId, payload.kind)
      const settings = resolveStoredSecrets(payload, stored)
      await storeConnection(transaction, server.getMasterKey(), settings)
    }),
    handleCommand(removeConnection, ({ kind }, { transaction }) =>
      deleteConnection(transaction, kind),
    ),
  ],
}
