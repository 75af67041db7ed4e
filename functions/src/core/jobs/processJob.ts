import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore'
import { decodeRecord } from '@domain/core/document'
import { calculateBackoff } from '@domain/core/values/backoff'
import { HOUR_MS, MINUTE_MS } from '@domain/core/values/time'
import { runTransaction } from '../database/runTransaction'
import { logError, logWarning } from '../logError'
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
import { tryUpdateJob } from './tryUpdateJob'

const MAX_ATTEMPT_COUNT = 6
const INTERRUPTED_REASON = 'Sending was interrupted, so the message may not have arrived.'

interface JobOutcome {
  failure?: JobFailure
  result?: unknown
}

/** Claims the job, runs it and stores the outcome. Of concurrent calls, one gets the claim. */
export async function processJob(
  server: ServerAdapters,
  jobs: Job[],
  businessId: string,
  jobId: string,
): Promise<void> {
  const { firestore } = server
  const [snapshot] = await firestore.getAll(firestore.collection(jobCollection.name).doc(jobId))
  if (snapshot?.get('businessId') === businessId) await processJobSnapshot(server, jobs, snapshot)
}

/** Like `processJob`, but it reads the job only if `snapshot` turns out to be outdated. */
export async function processJobSnapshot(
  server: ServerAdapters,
  jobs: Job[],
  snapshot: DocumentSnapshot | undefined,
): Promise<void> {
  if (!snapshot?.updateTime) return
  const { firestore } = server
  const record = decodeRecord(jobCollection, snapshot)
  if (!isDue(record, Date.now())) return

  const { id: jobId, businessId, attemptCount } = record
  const job = getJob(jobs, record)
  const isRepeatable = job.isIdempotent && attemptCount < MAX_ATTEMPT_COUNT
  if (record.status === 'running' && !isRepeatable) {
    const failure = new JobFailure(INTERRUPTED_REASON, { isTemporary: false })
    return storeOutcome(firestore, job, record, { failure })
  }

  const claim = await tryUpdateJob(
    firestore,
    { record, updateTime: snapshot.updateTime },
    { status: 'running', attemptCount: attemptCount + 1, dueAt: Date.now() + CLAIM_DURATION_MS },
  )
  if (!claim) return processJob(server, jobs, businessId, jobId)

  const outcome = await runJob(job, claim.record, { server, businessId, jobId })
  const needsTransaction = outcome.failure !== undefined || job.recordOutcome !== undefined
  const endedJob =
    !needsTransaction && (await tryUpdateJob(firestore, claim, { status: 'done', dueAt: null }))
  if (!endedJob) await storeOutcome(firestore, job, claim.record, outcome)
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

async function runJob(job: Job, record: JobRecord, context: JobContext): Promise<JobOutcome> {
  try {
    return { result: await job.run(job.payloadSchema.parse(record.payload), context) }
  } catch (error) {
    const description = `Job ${record.id} of kind ${job.kind} failed for business ${record.businessId}`
    if (error instanceof JobFailure) {
      logWarning(description, error)
      return { failure: error }
    }
    logError(description, error)
    return { failure: new JobFailure('Something went wrong on the server.', { isTemporary: true }) }
  }
}

/** Ends the job or schedules its next attempt, unless another run has replaced `claim`. */
function storeOutcome(
  firestore: Firestore,
  job: Job,
  claim: JobRecord,
  { failure, result }: JobOutcome,
): Promise<void> {
  return runTransaction(firestore, claim.businessId, async (transaction) => {
    const record = await transaction.load(jobCollection, claim.id)
    if (record?.updatedAt !== claim.updatedAt) return
    const parsePayload = (): unknown => job.payloadSchema.parse(record.payload)
    if (failure?.isTemporary && record.attemptCount < MAX_ATTEMPT_COUNT) {
      const dueAt = transaction.now + calculateBackoff(record.attemptCount, MINUTE_MS, HOUR_MS)
      const isSlow = transaction.now - claim.updatedAt >= SLOW_RUN_MS
      transaction.update(jobCollection, record.id, { status: 'pending', dueAt, isSlow })
      await job.recordDelay?.(parsePayload(), transaction, failure.message)
    } else {
      const status = failure ? 'failed' : 'done'
      transaction.update(jobCollection, record.id, { status, dueAt: null })
      await job.recordOutcome?.(parsePayload(), transaction, failure?.message ?? null, result)
    }
  })
}
