import { z } from 'zod'
import { runTransaction } from '@functions/core/database/runTransaction'
import { jobCollection, JobFailure } from '@functions/core/jobs/job'
import { processJob } from '@functions/core/jobs/processJob'
import { createRetrySchedule } from '@functions/core/jobs/retrySchedule'
import { setUpIsolatedServer } from '../support/isolatedServer'

const server = setUpIsolatedServer()
let job

beforeEach(() => {
  job = {
    kind: 'test',
    payloadSchema: z.null(),
    isIdempotent: false,
    run: jest.fn(),
    recordOutcome: jest.fn(),
  }
})

function storeJob(overrides = {}) {
  const fields = {
    kind: 'test',
    payload: null,
    status: 'pending',
    attemptCount: 0,
    dueAt: 0,
    expiresAt: 0,
  }
  return runTransaction(server.firestore, 'shop', (transaction) =>
    transaction.create(jobCollection, 'job', { ...fields, ...overrides }),
  )
}

function deliverTrigger() {
  return processJob(server, [job], 'shop', 'job')
}

function listFailureReasons() {
  return job.recordOutcome.mock.calls.map(([, , failureReason]) => failureReason)
}

it('runs a job once when its trigger is delivered several times', async () => {
  await storeJob()

  await Promise.all([deliverTrigger(), deliverTrigger(), deliverTrigger()])
  await deliverTrigger()

  expect(job.run).toHaveBeenCalledTimes(1)
  expect(listFailureReasons()).toEqual([null])
})

it('fails a delivery without sending after a crash between claiming and sending', async () => {
  await storeJob({ status: 'running', attemptCount: 1 })

  await createRetrySchedule([job]).run(server)

  expect(job.run).not.toHaveBeenCalled()
  expect(listFailureReasons()).toEqual([
    'Sending was interrupted, so the message may not have arrived.',
  ])
})

it('runs an idempotent job again after a crash', async () => {
  await storeJob({ status: 'running', attemptCount: 1 })

  await createRetrySchedule([{ ...job, isIdempotent: true }]).run(server)

  expect(job.run).toHaveBeenCalledTimes(1)
})

it('waits for the backoff after a temporary failure', async () => {
  job.run.mockRejectedValue(new JobFailure('Busy', { isTemporary: true }))
  await storeJob()

  await deliverTrigger()
  await createRetrySchedule([job]).run(server)

  expect(job.run).toHaveBeenCalledTimes(1)
  expect(listFailureReasons()).toEqual([])
})

it('stops retrying after the sixth temporary failure', async () => {
  job.run.mockRejectedValue(new JobFailure('Busy', { isTemporary: true }))
  await storeJob({ attemptCount: 5 })

  await createRetrySchedule([job]).run(server)

  expect(listFailureReasons()).toEqual(['Busy'])
})
