import { removeConnection, saveConnection } from '../../../domain/connections/commands'
import type { ServerArea } from '../area'
import { handleCommand } from '../commands/handlers'
import { deleteConnection, storeConnection } from './connectionSettings'

export const connectionsArea: ServerArea = {
  commandHandlers: [
    handleCommand(saveConnection, (settings, { transaction, server }) =>
      storeConnection(transaction, server.getMasterKey(), settings),
    ),
    handleCommand(removeConnection, ({ kind }, { transaction }) =>
      deleteConnection(transaction, kind),
    ),
  ],
}
