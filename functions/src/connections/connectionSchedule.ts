import { getConnectionId } from '@domain/connections/records'
import { Refusal } from '@domain/core/refusal'
import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { calculateBackoff } from '@domain/core/values/backoff'
import { HOUR_MS, MINUTE_MS } from '@domain/core/values/time'
import { readPages } from '@functions/core/database/readRecords'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import { CLAIM_DURATION_MS, JobFailure } from '@functions/core/jobs/job'
import { runFairly, SLOW_RUN_MS } from '@functions/core/jobs/runFairly'
import type { Schedule } from '@functions/core/jobs/schedule'
import { logError, logWarning } from '@functions/core/logError'
import type { ServerAdapters } from '@functions/core/server'
import { readConnectionSettings, type StoredSettings } from './connectionSettings'
import { dueSchedulesQuery } from './queries'
import { recordConnectionStatus, type ConnectionError } from './recordConnectionStatus'
import { connectionScheduleCollection, type ConnectionSchedule } from './records'

const PAGE_SIZE = 500
const MAX_CONCURRENT_RUNS_PER_HOST = 200
const TEMPORARY_BACKOFF = { baseMs: MINUTE_MS, maxMs: 15 * MINUTE_MS }
/** Servers lock an account whose wrong password is tried often. */
const PERMANENT_BACKOFF = { baseMs: 5 * MINUTE_MS, maxMs: 6 * HOUR_MS }

/** Work that each connection of one kind needs periodically. */
export interface ConnectionTask<Kind extends ConnectionKind = ConnectionKind> {
  /** The name of the deployed function. */
  name: string
  kind: Kind
  /** A whole number of minutes. */
  intervalMs: number
  /**
   * Its outcome becomes the connection's status, with the message of a `JobFailure` or `Refusal`.
   * With `hasMore`, it runs again within a minute.
   */
  run(settings: StoredSettings<Kind>, server: ServerAdapters): Promise<{ hasMore: boolean } | void>
}

interface TaskOutcome {
  error?: ConnectionError
  hasMore?: boolean
}

export function defineConnectionSchedule<Kind extends ConnectionKind>(
  task: ConnectionTask<Kind>,
): Schedule {
  return {
    name: task.name,
    interval: 'every 1 minutes',
    isDetached: true,
    run(server) {
      const query = dueSchedulesQuery({ kind: task.kind, nextRunAt: Date.now(), limit: PAGE_SIZE })
      return runFairly(readPages(server.firestore, query), {
        getGroup: ({ host }) => host,
        maxGroupConcurrency: MAX_CONCURRENT_RUNS_PER_HOST,
        run: ({ businessId, id }) =>
          runConnectionTask(server, task, businessId).catch((error: unknown) =>
            logError(`The schedule of connection ${id} could not be updated`, error),
          ),
      })
    },
  }
}

/** Starts the connection's periodic task, or makes it due and ends its backoff. */
export async function scheduleConnection(
  transaction: Transaction,
  kind: ConnectionKind,
  host: string,
): Promise<void> {
  const id = getConnectionId(transaction.businessId, kind)
  await transaction.load(connectionScheduleCollection, id)
  const fields = { kind, host, nextRunAt: transaction.now, failureCount: 0, isSlow: false }
  transaction.upsert(connectionScheduleCollection, id, fields)
}

/** Runs the task for one business, unless it is not due or is already running. */
export async function runConnectionTask<Kind extends ConnectionKind>(
  server: ServerAdapters,
  task: ConnectionTask<Kind>,
  businessId: string,
): Promise<void> {
  const id = getConnectionId(businessId, task.kind)
  const startedAt = Date.now()
  const claim = await runTransaction(server.firestore, businessId, (transaction) =>
    claimSchedule(transaction, id),
  )
  if (!claim) return

  const outcome = await runTask(server, task, businessId)
  await runTransaction(server.firestore, businessId, async (transaction) => {
    const schedule = await transaction.load(connectionScheduleCollection, id)
    if (!schedule || schedule.claimExpiresAt !== claim.claimExpiresAt) return
    transaction.update(connectionScheduleCollection, id, { claimExpiresAt: null })
    // `scheduleConnection` was called during the run, so the task stays due.
    if (schedule.updatedAt !== claim.updatedAt) return
    const failureCount = outcome.error ? schedule.failureCount + 1 : 0
    transaction.update(connectionScheduleCollection, id, {
      failureCount,
      nextRunAt: calculateNextRunAt(task.intervalMs, startedAt, outcome, failureCount),
      isSlow: failureCount > 0 || transaction.now - startedAt >= SLOW_RUN_MS,
    })
  })
}

async function claimSchedule(
  transaction: Transaction,
  id: string,
): Promise<ConnectionSchedule | undefined> {
  const schedule = await transaction.load(connectionScheduleCollection, id)
  if (!schedule || Math.max(schedule.nextRunAt, schedule.claimExpiresAt ?? 0) > transaction.now) {
    return undefined
  }
  const claimExpiresAt = transaction.now + CLAIM_DURATION_MS
  return transaction.update(connectionScheduleCollection, id, {
    claimExpiresAt,
    nextRunAt: claimExpiresAt,
  })
}

async function runTask<Kind extends ConnectionKind>(
  server: ServerAdapters,
  task: ConnectionTask<Kind>,
  businessId: string,
): Promise<TaskOutcome> {
  const settings = await readConnectionSettings(server, businessId, task.kind)
  if (!settings) return {}
  const outcome = await task.run(settings, server).then<TaskOutcome, TaskOutcome>(
    (result) => result ?? {},
    (error: unknown) => {
      const description = `${task.name} failed for business ${businessId}`
      if (error instanceof JobFailure || error instanceof Refusal) {
        logWarning(description, error)
        return { error }
      }
      logError(description, error)
      return { error: { message: 'Syncing was interrupted. It is tried again.' } }
    },
  )
  await recordConnectionStatus(server, settings, outcome.error ?? null)
  return outcome
}

function calculateNextRunAt(
  intervalMs: number,
  startedAt: number,
  { error, hasMore }: TaskOutcome,
  failureCount: number,
): number {
  // The schedule's first run after this time starts `intervalMs` after the current one.
  if (!error) return hasMore ? startedAt : startedAt + intervalMs - MINUTE_MS
  const { baseMs, maxMs } = error.isTemporary === false ? PERMANENT_BACKOFF : TEMPORARY_BACKOFF
  return Date.now() + calculateBackoff(failureCount, baseMs, maxMs)
}
