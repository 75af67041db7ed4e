import { calculateBackoff } from '@domain/core/values/backoff'
import { HOUR_MS, MINUTE_MS } from '@domain/core/values/time'
import { runTransaction } from '../database/runTransaction'
import type { Transaction } from '../database/Transaction'
import { logError } from '../logError'
import type { ServerAdapters } from '../server'
import {
  CLAIM_DURATION_MS,
  jobCollection,
  JobFailure,
  type Job,
  type JobContext,
  type JobRecord,
} from './job'
import { SLOW_RUN_MS } from './runFairly'

const MAX_ATTEMPT_COUNT = 6
const INTERRUPTED_REASON = 'Sending was interrupted, so the message may not have arrived.'

/** Claims the job, runs it and stores the outcome. Of concurrent calls, one gets the claim. */
export async function processJob(
  server: ServerAdapters,
  jobs: Job[],
  businessId: string,
  jobId: string,
): Promise<void> {
  const claim = await runTransaction(server.firestore, businessId, async (transaction) => {
    const record = await transaction.load(jobCollection, jobId)
    return record && isDue(record, transaction.now)
      ? claimJob(transaction, getJob(jobs, record), record)
      : undefined
  })
  if (!claim) return

  const job = getJob(jobs, claim)
  const { failure, result } = await runJob(job, claim, { server, businessId, jobId })
  await runTransaction(server.firestore, businessId, async (transaction) => {
    const record = await transaction.load(jobCollection, jobId)
    if (record?.updatedAt !== claim.updatedAt) return
    if (failure?.isTemporary && record.attemptCount < MAX_ATTEMPT_COUNT) {
      const dueAt = transaction.now + calculateBackoff(record.attemptCount, MINUTE_MS, HOUR_MS)
      const isSlow = transaction.now - claim.updatedAt >= SLOW_RUN_MS
      transaction.update(jobCollection, jobId, { status: 'pending', dueAt, isSlow })
      await job.recordDelay?.(job.payloadSchema.parse(record.payload), transaction, failure.message)
    } else {
      await endJob(transaction, job, record, failure?.message ?? null, result)
    }
  })
}

function isDue({ createdAt, dueAt }: JobRecord, now: number): boolean {
  // A job without a delay is due at once, even if the queueing instance's clock is ahead.
  return dueAt !== null && (dueAt === createdAt || dueAt <= now)
}

function getJob(jobs: Job[], record: JobRecord): Job {
  const job = jobs.find(({ kind }) => kind === record.kind)
  if (!job) throw new Error(`Unknown job kind: ${record.kind}`)
  return job
}

async function claimJob(
  transaction: Transaction,
  job: Job,
  record: JobRecord,
): Promise<JobRecord | undefined> {
  const isRepeatable = job.isIdempotent && record.attemptCount < MAX_ATTEMPT_COUNT
  if (record.status === 'running' && !isRepeatable) {
    await endJob(transaction, job, record, INTERRUPTED_REASON)
    return undefined
  }
  return transaction.update(jobCollection, record.id, {
    status: 'running',
    attemptCount: record.attemptCount + 1,
    dueAt: transaction.now + CLAIM_DURATION_MS,
  })
}

async function runJob(
  job: Job,
  record: JobRecord,
  context: JobContext,
): Promise<{ failure?: JobFailure; result?: unknown }> {
  try {
    return { result: await job.run(job.payloadSchema.parse(record.payload), context) }
  } catch (error) {
    if (error instanceof JobFailure) return { failure: error }
    logError(`Job ${record.id} of kind ${job.kind} failed`, error)
    return { failure: new JobFailure('Something went wrong on the server.', { isTemporary: true }) }
  }
}

async function endJob(
  transaction: Transaction,
  job: Job,
  record: JobRecord,
  failureReason: string | null,
  result?: unknown,
): Promise<void> {
  const status = failureReason === null ? 'done' : 'failed'
  transaction.update(jobCollection, record.id, { status, dueAt: null })
  await job.recordOutcome?.(
    job.payloadSchema.parse(record.payload),
    transaction,
    failureReason,
    result,
  )
}
