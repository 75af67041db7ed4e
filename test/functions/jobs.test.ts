import { randomUUID } from 'node:crypto'
import { deleteApp, initializeApp } from 'firebase-admin/app'
import { getFirestore } from 'firebase-admin/firestore'
import { z } from 'zod'
import { BACKEND_PORTS, LOOPBACK_HOST } from '../../dev/addresses'
import { runTransaction } from '../../functions/src/database/runTransaction'
import { jobCollection, JobFailure } from '../../functions/src/jobs/job'
import { processJob } from '../../functions/src/jobs/processJob'
import { createRetrySchedule } from '../../functions/src/jobs/retrySchedule'

process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${BACKEND_PORTS.firestore}`

let app
let server
let job

// Each test has a project of its own, in which no trigger competes for the job.
beforeEach(() => {
  app = initializeApp({ projectId: `demo-jobs-${randomUUID().slice(0, 8)}` })
  server = { firestore: getFirestore(app) }
  job = {
    kind: 'test',
    payloadSchema: z.null(),
    isIdempotent: false,
    run: jest.fn(),
    settle: jest.fn(),
  }
})

afterEach(() => deleteApp(app))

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
  return job.settle.mock.calls.map(([, , failureReason]) => failureReason)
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

it('gives up after the sixth temporary failure', async () => {
  job.run.mockRejectedValue(new JobFailure('Busy', { isTemporary: true }))
  await storeJob({ attemptCount: 5 })

  await createRetrySchedule([job]).run(server)

  expect(listFailureReasons()).toEqual(['Busy'])
})
