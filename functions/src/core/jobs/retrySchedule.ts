import { readPages } from '../database/readRecords'
import { logError } from '../logError'
import type { Job } from './job'
import { processJob } from './processJob'
import { dueJobsQuery } from './queries'
import type { Schedule } from './schedule'

const CONCURRENT_JOB_COUNT = 8

/** Picks up jobs after a temporary failure, a missed trigger or an expired claim. */
export function createRetrySchedule(jobs: Job[]): Schedule {
  return {
    name: 'retryJobs',
    interval: 'every 1 minutes',
    async run(server) {
      const query = dueJobsQuery({ dueAt: Date.now(), limit: CONCURRENT_JOB_COUNT })
      for await (const records of readPages(server.firestore, query)) {
        const attempts = records.map(({ businessId, id }) =>
          processJob(server, jobs, businessId, id).catch((error: unknown) =>
            logError(`Job ${id} could not be processed`, error),
          ),
        )
        await Promise.all(attempts)
      }
    },
  }
}
