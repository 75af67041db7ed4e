import { z } from 'zod'
import { defineAction } from '@domain/core/commands/action'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { connectionKindSchema } from '@domain/core/tenancy/connectionKind'
import { connectionCollection, getConnectionId } from './records'
import { connectionSettingsSchema } from './settings'

/** Carries a password, so it is awaited and never stored in the outbox or in a draft. */
export const saveConnection = defineCommand({
  type: 'saveConnection',
  permission: 'manageConnections',
  payloadSchema: connectionSettingsSchema,
  describe: () => ({ title: 'Save connection' }),
  listTargets: ({ kind }, businessId) => [
    [connectionCollection, getConnectionId(businessId, kind)],
  ],
})

export const removeConnection = defineCommand({
  type: 'removeConnection',
  permission: 'manageConnections',
  payloadSchema: z.object({ kind: connectionKindSchema }),
  describe: () => ({ title: 'Remove connection' }),
  listTargets: ({ kind }, businessId) => [
    [connectionCollection, getConnectionId(businessId, kind)],
  ],
})

/** Resolves with a sentence for the owner if the connection works, and is refused otherwise. */
export const testConnection = defineAction({
  type: 'testConnection',
  permission: 'manageConnections',
  payloadSchema: z.object({ kind: connectionKindSchema }),
  resultSchema: z.object({ message: z.string() }),
})

export const connectionCommands: Command[] = [saveConnection, removeConnection]
