import { onDocumentCreated } from 'firebase-functions/firestore'
import { onRequest } from 'firebase-functions/https'
import { onSchedule } from 'firebase-functions/scheduler'
import { ACTION_TIMEOUT_SECONDS } from '../../domain/commands/action'
import { AREAS } from './areas'
import { createCallable } from './commands/createCallable'
import { runAction } from './commands/runAction'
import { runCommand } from './commands/runCommand'
import { createTestConnectionHandler } from './connections/connectionTest'
import { JOB_TIMEOUT_SECONDS, jobCollection } from './jobs/job'
import { processJob } from './jobs/processJob'
import { createRetrySchedule } from './jobs/retrySchedule'
import type { Schedule } from './jobs/schedule'
import type { ServerAdapters } from './server'
import { createWebhookHandler } from './webhooks/createWebhookHandler'
import { createStorefrontSource } from './webhooks/storefrontSource'

const commandHandlers = AREAS.flatMap((area) => area.commandHandlers ?? [])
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
  ...AREAS.flatMap((area) => area.schedules ?? []),
]

/** Builds every Cloud Function, by deployed name. */
export function createFunctions(server: ServerAdapters): Record<string, unknown> {
  const backgroundOptions = { memory: '2GiB', timeoutSeconds: JOB_TIMEOUT_SECONDS } as const
  const scheduledFunctions = SCHEDULES.map(({ name, interval, run }) => [
    name,
    onSchedule({ ...backgroundOptions, schedule: interval }, () => run(server)),
  ])
  const areaFunctions = AREAS.flatMap((area) =>
    Object.entries(area.createFunctions?.(server) ?? {}),
  )
  return {
    runCommand: createCallable({ memory: '512MiB' }, (caller, data) =>
      runCommand(server, commandHandlers, caller, data),
    ),
    runAction: createCallable(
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
      (event) => processJob(server, jobs, event.data?.get('businessId'), event.params.jobId),
    ),
    ...Object.fromEntries([...scheduledFunctions, ...areaFunctions]),
  }
}
