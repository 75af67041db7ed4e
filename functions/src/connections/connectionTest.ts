import { testConnection } from '../../../domain/connections/commands'
import type { ConnectionKind } from '../../../domain/connections/records'
import type { ConnectionSettings } from '../../../domain/connections/settings'
import { Refusal } from '../../../domain/refusal'
import { handleAction, type ActionHandler } from '../commands/handlers'
import { JobFailure } from '../jobs/job'
import type { ServerAdapters } from '../server'
import { readConnectionSettings } from './connectionSettings'
import { recordConnectionStatus } from './recordConnectionStatus'

/** What the Test button of one kind of connection does. */
export interface ConnectionTest<Settings extends ConnectionSettings = ConnectionSettings> {
  kind: ConnectionKind
  /** Resolves with a sentence for the owner, or throws a `Refusal` or a `JobFailure`. */
  run(settings: Settings, server: ServerAdapters, businessId: string): Promise<string>
}

export function defineConnectionTest<Kind extends ConnectionKind>(
  kind: Kind,
  run: ConnectionTest<ConnectionSettings<Kind>>['run'],
): ConnectionTest {
  return { kind, run }
}

export function createTestConnectionHandler(tests: ConnectionTest[]): ActionHandler {
  return handleAction(testConnection, async ({ kind }, { server, businessId }) => {
    const test = tests.find((candidate) => candidate.kind === kind)
    if (!test) throw new Error(`No connection test is registered for kind: ${kind}`)
    const settings = await readConnectionSettings(server, businessId, kind)
    if (!settings) throw new Refusal('failed-precondition', 'Save this connection first.')
    try {
      const message = await test.run(settings, server, businessId)
      await recordConnectionStatus(server, businessId, kind, null)
      return { message }
    } catch (error) {
      if (!(error instanceof Refusal || error instanceof JobFailure)) throw error
      await recordConnectionStatus(server, businessId, kind, error.message)
      throw new Refusal('failed-precondition', error.message)
    }
  })
}
