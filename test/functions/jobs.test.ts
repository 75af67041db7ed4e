import { z } from 'zod'
import { runTransaction } from '@functions/core/database/runTransaction'
import { jobCollection, JobFailure } from '@functions/core/jobs/job'
import { processJobSnapshot } from '@functions/core/jobs/processJob'
import { createRetrySchedule } from '@functions/core/jobs/retrySchedule'
import { setUpIsolatedServer } from '../support/isolatedServer'

const server = setUpIsolatedServer()
let job
let triggerSnapshot

beforeEach(() => {
  job = {
    kind: 'test',
    payloadSchema: z.null(),
    isIdempotent: false,
    run: jest.fn(),
    recordOutcome: jest.fn(),
  }
})

function getJobDocument() {
  return server.firestore.doc('jobs/job')
}

async function storeJob(overrides = {}) {
  const fields = {
    kind: 'test',
    payload: null,
    status: 'pending',
    attemptCount: 0,
    dueAt: 0,
    expiresAt: 0,
  }
  await runTransaction(server.firestore, 'shop', (transaction) =>
    transaction.create(jobCollection, 'job', { ...fields, ...overrides }),
  )
  triggerSnapshot = await getJobDocument().get()
}

function deliverTrigger() {
  return processJobSnapshot(server, [job], triggerSnapshot)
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

it('claims and ends a job without `recordOutcome` without reading it', async () => {
  delete job.recordOutcome
  await storeJob()
  const getAll = jest.spyOn(server.firestore, 'getAll')

  await deliverTrigger()

  expect(getAll).not.toHaveBeenCalled()
  expect((await getJobDocument().get()).data()).toMatchObject({
    status: 'done',
    attemptCount: 1,
    dueAt: null,
  })
})

it('runs the stored payload if it changed after the trigger’s snapshot', async () => {
  job.payloadSchema = z.string()
  await storeJob({ payload: 'original' })
  await getJobDocument().update({ payload: 'changed' })

  await deliverTrigger()

  expect(job.run.mock.calls.map(([payload]) => payload)).toEqual(['changed'])
})

it('does not run a job that was deleted after the trigger’s snapshot', async () => {
  await storeJob()
  await getJobDocument().delete()

  await deliverTrigger()

  expect(job.run).not.toHaveBeenCalled()
})

it('does not end a job that another run has claimed', async () => {
  delete job.recordOutcome
  job.run.mockImplementation(() =>
    getJobDocument().update({ attemptCount: 2, updatedAt: new Date('2099-01-01') }),
  )
  await storeJob()

  await deliverTrigger()

  expect((await getJobDocument().get()).get('status')).toBe('running')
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
