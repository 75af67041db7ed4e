import { randomUUID } from 'node:crypto'
import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { DAY_MS, MINUTE_MS, SECOND_MS, timestampSchema } from '@domain/core/values/time'
import type { Transaction } from '../database/Transaction'
import type { ServerAdapters } from '../server'

export const JOB_TIMEOUT_SECONDS = 540
export const CLAIM_DURATION_MS = JOB_TIMEOUT_SECONDS * SECOND_MS + MINUTE_MS
const RETENTION_MS = 30 * DAY_MS

export const jobCollection = defineCollection({
  name: 'jobs',
  noun: 'job',
  isPrivate: true,
  schema: businessRecordSchema.extend({
    kind: z.string(),
    payload: z.unknown(),
    status: z.enum(['pending', 'running', 'done', 'failed']),
    attemptCount: z.int(),
    /** When a pending job is due, or when a running job's claim expires. Null once it has ended. */
    dueAt: timestampSchema.nullable(),
    /** Whether its last attempt was slow. */
    isSlow: z.boolean().default(false),
    expiresAt: timestampSchema,
  }),
})
export type JobRecord = RecordOf<typeof jobCollection>

export interface JobContext {
  server: ServerAdapters
  businessId: string
  jobId: string
}

/** Work that follows a commit: a mail, SMS or push delivery, or a cleanup. */
export interface Job<Payload = unknown, Result = unknown> {
  kind: string
  /** Keep the payload small: a trigger event holds at most 512 KB. */
  payloadSchema: z.ZodType<Payload>
  /** Whether it is safe to run again after a crash. A delivery is not, so it fails instead. */
  isIdempotent: boolean
  run(payload: Payload, context: JobContext): Promise<Result>
  /** Runs in the transaction that ends the job. A success has a `result` and no `failureReason`. */
  recordOutcome?(
    payload: Payload,
    transaction: Transaction,
    failureReason: string | null,
    result?: Result,
  ): Promise<void>
  /** Runs in the transaction that schedules another attempt after a temporary failure. */
  recordDelay?(payload: Payload, transaction: Transaction, reason: string): Promise<void>
}

export function defineJob<Payload, Result>(job: Job<Payload, Result>): Job<Payload, Result> {
  return job
}

/** A failure of `Job.run` whose message users may see. Any other error counts as temporary. */
export class JobFailure extends Error {
  readonly isTemporary: boolean

  constructor(message: string, { isTemporary }: { isTemporary: boolean }) {
    super(message)
    this.name = 'JobFailure'
    this.isTemporary = isTemporary
  }

  /** Keeps the error behind this failure, for the log. */
  setCause(cause: unknown): this {
    if (cause !== this) this.cause = cause
    return this
  }
}

/**
 * Stores the job with the transaction's other changes. A trigger runs it after the commit. With
 * `delayMs`, the `retryJobs` schedule runs it within a minute of being due.
 */
export function queueJob<Payload>(
  transaction: Transaction,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  { delayMs = 0 } = {},
): void {
  transaction.create(jobCollection, randomUUID(), {
    kind: job.kind,
    payload,
    status: 'pending',
    attemptCount: 0,
    dueAt: transaction.now + delayMs,
    expiresAt: transaction.now + RETENTION_MS,
  })
}
