import { readPages } from '../database/readRecords'
import { logError } from '../logError'
import type { Job } from './job'
import { processJob } from './processJob'
import { dueJobsQuery } from './queries'
import { runFairly } from './runFairly'
import type { Schedule } from './schedule'

const PAGE_SIZE = 500
const MAX_CONCURRENT_JOBS_PER_GROUP = 4

/** Picks up jobs after a delay, a temporary failure, a missed trigger or an expired claim. */
export function createRetrySchedule(jobs: Job[]): Schedule {
  return {
    name: 'retryJobs',
    interval: 'every 1 minutes',
    isDetached: true,
    run: (server) =>
      runFairly(
        readPages(server.firestore, dueJobsQuery({ dueAt: Date.now(), limit: PAGE_SIZE })),
        {
          getGroup: ({ businessId, kind }) => `${businessId} ${kind}`,
          maxGroupConcurrency: MAX_CONCURRENT_JOBS_PER_GROUP,
          run: ({ businessId, id }) =>
            processJob(server, jobs, businessId, id).catch((error: unknown) =>
              logError(`Job ${id} could not be processed`, error),
            ),
        },
      ),
  }
}
