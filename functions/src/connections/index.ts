import { removeConnection, saveConnection } from '../../../domain/connections/commands'
import { resolveStoredSecrets } from '../../../domain/connections/storedSecrets'
import type { ServerArea } from '../area'
import { handleCommand } from '../commands/handlers'
import { WEBHOOK_TESTS } from '../webhooks/testRequest'
import { deleteConnection, readConnectionSettings, storeConnection } from './connectionSettings'

export const connectionsArea: ServerArea = {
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
  connectionTests: WEBHOOK_TESTS,
}
