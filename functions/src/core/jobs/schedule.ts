import { z } from 'zod'
import { runTransaction } from '../database/runTransaction'
import type { ServerAdapters } from '../server'
import { defineJob, queueJob, type Job } from './job'

/** A business id cannot contain the dot. */
const SCHEDULE_SCOPE = 'server.schedules'

/** A periodic task. It must be safe to run twice, and concurrently with itself. */
export interface Schedule {
  /** The name of the deployed function. */
  name: string
  /** A Cloud Scheduler expression, such as `every 5 minutes`. */
  interval: string
  /**
   * Cloud Scheduler starts no run while the last one is in progress. A schedule that waits for
   * outside servers therefore runs as a job, so that one slow server cannot delay the next run.
   */
  isDetached?: boolean
  run: (server: ServerAdapters) => Promise<void>
}

export function createScheduleJob({ name, run }: Schedule): Job<null, void> {
  return defineJob({
    kind: `schedule.${name}`,
    payloadSchema: z.null(),
    // After a crash, the next run does the work.
    isIdempotent: false,
    run: (_, { server }) => run(server),
  })
}

export function startSchedule(server: ServerAdapters, schedule: Schedule): Promise<void> {
  if (!schedule.isDetached) return schedule.run(server)
  return runTransaction(server.firestore, SCHEDULE_SCOPE, (transaction) =>
    queueJob(transaction, createScheduleJob(schedule), null),
  )
}
