import { testConnection } from '@domain/connections/commands'
import { getConnectionId } from '@domain/connections/records'
import type { ConnectionSettings } from '@domain/connections/settings'
import { InternalError } from '@domain/core/errors/InternalError'
import { Refusal } from '@domain/core/refusal'
import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { HOUR_MS } from '@domain/core/values/time'
import { handleAction, type ActionHandler, type Caller } from '@functions/core/commands/handlers'
import { runTransaction } from '@functions/core/database/runTransaction'
import { JobFailure } from '@functions/core/jobs/job'
import { consumeQuota, type Quota } from '@functions/core/limits/quota'
import type { ServerAdapters } from '@functions/core/server'
import { scheduleConnection } from './connectionSchedule'
import {
  readConnectionSettings,
  type SettingsVersion,
  type StoredSettings,
} from './connectionSettings'
import { recordConnectionStatus } from './recordConnectionStatus'
import { connectionScheduleCollection } from './records'

/** Keeps the Test button from serving to guess passwords on, or to scan, other servers. */
const TEST_QUOTA: Quota = {
  name: 'connectionTests',
  maxCount: 60,
  windowMs: HOUR_MS,
  message: 'Too many connection tests. Try again in an hour.',
}

/** What the Test button of one kind of connection does. */
export interface ConnectionTest<Settings extends ConnectionSettings = ConnectionSettings> {
  kind: ConnectionKind
  /** Whether the outcome becomes the connection's last success or last error. */
  updatesStatus: boolean
  /** Resolves with a sentence for the owner, or throws a `Refusal` or a `JobFailure`. */
  run(
    settings: Settings,
    server: ServerAdapters,
    businessId: string,
    caller: Caller,
  ): Promise<string>
}

export function defineConnectionTest<Kind extends ConnectionKind>(
  kind: Kind,
  run: ConnectionTest<StoredSettings<Kind>>['run'],
): ConnectionTest {
  return { kind, updatesStatus: true, run }
}

export function createTestConnectionHandler(tests: ConnectionTest[]): ActionHandler {
  return handleAction(testConnection, async ({ kind }, { server, businessId, caller }) => {
    const test = tests.find((candidate) => candidate.kind === kind)
    if (!test) throw new InternalError(`No connection test is registered for kind: ${kind}`)
    const settings = await readConnectionSettings(server, businessId, kind)
    if (!settings) throw new Refusal('failed-precondition', 'Save this connection first.')
    await consumeTestQuota(server, businessId)
    try {
      const message = await test.run(settings, server, businessId, caller)
      if (test.updatesStatus) await recordTestSuccess(server, settings)
      return { message }
    } catch (error) {
      if (!(error instanceof Refusal || error instanceof JobFailure)) throw error
      // The owner sees the result, so it is recorded as temporary, which sends no notification.
      const { message } = error
      if (test.updatesStatus) await recordConnectionStatus(server, settings, { message })
      throw new Refusal('failed-precondition', message)
    }
  })
}

/** Counts one request that the owner makes the server send to an address of their choice. */
export function consumeTestQuota(server: ServerAdapters, businessId: string): Promise<void> {
  return runTransaction(server.firestore, businessId, (transaction) =>
    consumeQuota(transaction, TEST_QUOTA, businessId),
  )
}

/** Also ends the backoff of the connection's periodic task. */
async function recordTestSuccess(server: ServerAdapters, settings: SettingsVersion): Promise<void> {
  const { businessId, kind } = settings
  await recordConnectionStatus(server, settings, null)
  await runTransaction(server.firestore, businessId, async (transaction) => {
    const id = getConnectionId(businessId, kind)
    const schedule = await transaction.load(connectionScheduleCollection, id)
    if (schedule?.failureCount) await scheduleConnection(transaction, kind, schedule.host)
  })
}

declare module '@functions/core/area' {
  interface ServerArea {
    connectionTests?: ConnectionTest[]
  }
}
