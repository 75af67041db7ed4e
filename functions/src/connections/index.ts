import { onRequest } from 'firebase-functions/https'
import { removeConnection, saveConnection } from '@domain/connections/commands'
import { resolveStoredSecrets } from '@domain/connections/storedSecrets'
import type { ServerArea } from '@functions/core/area'
import { handleCommand } from '@functions/core/commands/handlers'
import { hasOutsideServer, requireVerifiedEmail } from './connectionLimits'
import { deleteConnection, readConnectionSettings, storeConnection } from './connectionSettings'
import { createSignInReturnHandler } from './createSignInReturnHandler'
import {
  connectionScheduleCollection,
  connectionSecretCollection,
  signInStateCollection,
} from './records'

export const connectionsArea: ServerArea = {
  collections: [connectionScheduleCollection, connectionSecretCollection, signInStateCollection],
  commandHandlers: [
    handleCommand(saveConnection, async (payload, { transaction, server, caller }) => {
      const stored = await readConnectionSettings(server, transaction.businessId, payload.kind)
      const settings = resolveStoredSecrets(payload, stored)
      if (hasOutsideServer(settings)) requireVerifiedEmail(caller)
      await storeConnection(transaction, server.getMasterKey(), settings)
    }),
    handleCommand(removeConnection, ({ kind }, { transaction }) =>
      deleteConnection(transaction, kind),
    ),
  ],
  createFunctions: (server) => ({ signInReturn: onRequest(createSignInReturnHandler(server)) }),
}
