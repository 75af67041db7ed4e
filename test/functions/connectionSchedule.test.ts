import { DAY_MS, MINUTE_MS } from '@domain/core/values/time'
import { defineConnectionSchedule } from '@functions/connections/connectionSchedule'
import { JobFailure } from '@functions/core/jobs/job'
import { processJob } from '@functions/core/jobs/processJob'
import { createScheduleJob, startSchedule } from '@functions/core/jobs/schedule'
import { createIsolatedShop, setUpLoopbackServer } from '../support/isolatedShop'

/** Never contacted, because the task is a mock. */
const SETTINGS = { kind: 'imap', host: 'imap.example', port: 993 }
const WRONG_PASSWORD = new JobFailure('Wrong password', { isTemporary: false })
const UNREACHABLE = new JobFailure('Unreachable', { isTemporary: true })

const server = setUpLoopbackServer()
const run = jest.fn()
const schedule = defineConnectionSchedule({
  name: 'poll',
  kind: 'imap',
  intervalMs: MINUTE_MS,
  run,
})
let shop

beforeEach(async () => {
  run.mockReset().mockResolvedValue(undefined)
  shop = await createIsolatedShop(server)
  await shop.runCommand('saveConnection', SETTINGS)
})

/** Runs the schedule as if the backoff had passed, and returns how long that was. */
async function runAfterBackoff() {
  const [{ nextRunAt }] = await shop.listRecords('connectionSchedules')
  await shop.setTimes('connectionSchedules', 'nextRunAt', 0)
  await schedule.run(server)
  return nextRunAt.toMillis() - Date.now()
}

async function countPushes() {
  return (await shop.listRecords('jobs')).filter(({ kind }) => /push/i.test(kind)).length
}

it('runs a working connection at every run of the schedule', async () => {
  await schedule.run(server)
  await schedule.run(server)

  expect(run).toHaveBeenCalledTimes(2)
})

it('skips a connection whose last run is in progress', async () => {
  run.mockImplementationOnce(() => schedule.run(server))

  await schedule.run(server)

  expect(run).toHaveBeenCalledTimes(1)
})

it('leaves the run to a job, so that Cloud Scheduler waits for no outside server', async () => {
  await startSchedule(server, schedule)
  expect(run).not.toHaveBeenCalled()

  const { docs } = await server.firestore.collection('jobs').where('payload', '==', null).get()
  await processJob(server, [createScheduleJob(schedule)], docs[0].get('businessId'), docs[0].id)

  expect(run).toHaveBeenCalledTimes(1)
})

it('tries a wrong password at most 16 times in a day, and pushes once', async () => {
  run.mockRejectedValue(WRONG_PASSWORD)

  let elapsedMs = 0
  while (elapsedMs < DAY_MS) elapsedMs += await runAfterBackoff()

  expect(run.mock.calls.length).toBeLessThanOrEqual(16)
  expect(await countPushes()).toBe(1)
})

it('ends the backoff and the failure notice when the settings are saved', async () => {
  run.mockRejectedValueOnce(WRONG_PASSWORD)
  await schedule.run(server)

  await shop.runCommand('saveConnection', SETTINGS)
  expect(await shop.listRecords('failures')).toEqual([])
  await schedule.run(server)

  expect(run).toHaveBeenCalledTimes(2)
})

it('tells the owner of an outage only once it has lasted five minutes', async () => {
  run.mockRejectedValue(UNREACHABLE)
  await schedule.run(server)
  expect(await shop.listRecords('failures')).toEqual([])

  await shop.setTimes('connections', 'firstErrorAt', Date.now() - 5 * MINUTE_MS)
  await runAfterBackoff()

  expect(await shop.listRecords('failures')).toMatchObject([
    { userId: 'owner', refKind: 'connection', refId: 'imap', reason: 'Unreachable' },
  ])
})

it('clears the failure notice when the connection works again', async () => {
  run.mockRejectedValueOnce(WRONG_PASSWORD)
  await schedule.run(server)

  await runAfterBackoff()

  expect(await shop.listRecords('failures')).toEqual([])
})

it('does not repeat a dismissed notice for the same error', async () => {
  run.mockRejectedValue(WRONG_PASSWORD)
  await schedule.run(server)
  const [failure] = await shop.listRecords('failures')
  await shop.runCommand('dismissFailure', { failureId: failure.id })

  await runAfterBackoff()

  expect(await shop.listRecords('failures')).toEqual([])
})

it.each([
  ['success', () => undefined],
  ['failure', () => Promise.reject(WRONG_PASSWORD)],
])('keeps a late %s off the settings that were saved meanwhile', async (_, finishRun) => {
  run.mockImplementationOnce(() => shop.runCommand('saveConnection', SETTINGS).then(finishRun))

  await schedule.run(server)

  expect(await shop.readConnection('imap')).toMatchObject({ lastSuccessAt: null, lastError: null })
  expect(await shop.listRecords('connectionSchedules')).toMatchObject([{ failureCount: 0 }])
})
