import { onDocumentCreated } from 'firebase-functions/firestore'
import { onRequest } from 'firebase-functions/https'
import { onSchedule } from 'firebase-functions/scheduler'
import { ACTION_TIMEOUT_SECONDS } from '@domain/core/commands/action'
import { CLIENT_COLLECTIONS } from '@domain/registry/collections'
import { COMMANDS } from '@domain/registry/commands'
import { AREAS } from './areas'
import { createTestConnectionHandler } from './connections/connectionTest'
import { createCallable } from './core/commands/createCallable'
import { runAction } from './core/commands/runAction'
import { runCommand } from './core/commands/runCommand'
import { createBackfillSchedule } from './core/jobs/backfill'
import { JOB_TIMEOUT_SECONDS, jobCollection } from './core/jobs/job'
import { processJobSnapshot } from './core/jobs/processJob'
import { createRetrySchedule } from './core/jobs/retrySchedule'
import { createScheduleJob, startSchedule, type Schedule } from './core/jobs/schedule'
import type { ServerAdapters } from './core/server'
import { createWebhookHandler } from './webhooks/createWebhookHandler'
import { createStorefrontSource } from './webhooks/storefrontSource'

const commandRegistry = {
  commands: COMMANDS,
  collections: CLIENT_COLLECTIONS,
  handlers: AREAS.flatMap((area) => area.commandHandlers ?? []),
}
const actionHandlers = [
  createTestConnectionHandler(AREAS.flatMap((area) => area.connectionTests ?? [])),
  ...AREAS.flatMap((area) => area.actionHandlers ?? []),
]
const webhookSources = [
  createStorefrontSource(AREAS.flatMap((area) => area.storefrontEventHandlers ?? [])),
  ...AREAS.flatMap((area) => area.webhookSources ?? []),
]
const jobs = AREAS.flatMap((area) => area.jobs ?? [])

export const SCHEDULES: Schedule[] = [
  createRetrySchedule(jobs),
  createBackfillSchedule(AREAS.flatMap((area) => area.backfills ?? [])),
  ...AREAS.flatMap((area) => area.schedules ?? []),
]
jobs.push(...SCHEDULES.filter(({ isDetached }) => isDetached).map(createScheduleJob))

/** Builds every Cloud Function, by deployed name. */
export function createFunctions(server: ServerAdapters): Record<string, unknown> {
  const backgroundOptions = { memory: '2GiB', timeoutSeconds: JOB_TIMEOUT_SECONDS } as const
  const scheduledFunctions = SCHEDULES.map((schedule) => [
    schedule.name,
    onSchedule({ ...backgroundOptions, schedule: schedule.interval }, () =>
      startSchedule(server, schedule),
    ),
  ])
  const areaFunctions = AREAS.flatMap((area) =>
    Object.entries(area.createFunctions?.(server) ?? {}),
  )
  return {
    runCommand: createCallable(server.firestore, { memory: '512MiB' }, (caller, data) =>
      runCommand(server, commandRegistry, caller, data),
    ),
    runAction: createCallable(
      server.firestore,
      { memory: '512MiB', timeoutSeconds: ACTION_TIMEOUT_SECONDS },
      (caller, data) => runAction(server, actionHandlers, caller, data),
    ),
    webhooks: onRequest(
      // Each request may parse a mail of the largest size.
      { memory: '2GiB', concurrency: 6 },
      createWebhookHandler(server, webhookSources),
    ),
    processJob: onDocumentCreated(
      { ...backgroundOptions, concurrency: 8, document: `${jobCollection.name}/{jobId}` },
      (event) => processJobSnapshot(server, jobs, event.data),
    ),
    ...Object.fromEntries([...scheduledFunctions, ...areaFunctions]),
  }
}
