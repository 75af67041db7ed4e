import { taskCollection } from '@domain/tasks/records'
import { receiptBackfill, receiptCollection } from '@functions/core/commands/receipts'
import { readRecord } from '@functions/core/database/readRecords'
import { runTransaction } from '@functions/core/database/runTransaction'
import { createBackfillSchedule } from '@functions/core/jobs/backfill'
import { setUpIsolatedServer } from '../support/isolatedServer'

jest.spyOn(require('firebase-functions/logger'), 'error').mockImplementation()

const server = setUpIsolatedServer()

function createTasks(businessId, taskCount) {
  return runTransaction(server.firestore, businessId, (transaction) => {
    for (let index = 0; index < taskCount; index++) {
      transaction.create(taskCollection, `${businessId}-${index}`, { title: 'Old', status: 'todo' })
    }
  })
}

function runTaskBackfill(migrate = () => ({ title: 'New' })) {
  return createBackfillSchedule([{ name: 'titles', collection: taskCollection, migrate }]).run(
    server,
  )
}

async function countMigratedTasks() {
  return (await server.firestore.collection('tasks').where('title', '==', 'New').get()).size
}

it('migrates every document of every business, over more than one page', async () => {
  await createTasks('a', 40)
  await createTasks('b', 30)

  await runTaskBackfill()

  expect(await countMigratedTasks()).toBe(70)
})

it('visits no document once it has finished', async () => {
  await createTasks('a', 1)
  await runTaskBackfill()
  const migrate = jest.fn()

  await runTaskBackfill(migrate)

  expect(migrate).not.toHaveBeenCalled()
})

it('repeats a page on which a migration failed', async () => {
  await createTasks('a', 2)
  await runTaskBackfill(() => Promise.reject(new Error('Unavailable')))

  await runTaskBackfill()

  expect(await countMigratedTasks()).toBe(2)
})

it('continues past a malformed document', async () => {
  await createTasks('a', 2)
  await server.firestore.doc('tasks/a-0').update({ status: 7 })

  await runTaskBackfill()

  expect(await countMigratedTasks()).toBe(1)
})

it('replaces the records in a version 1 receipt with their keys', async () => {
  const records = [{ collection: 'members', record: { id: 'm1', notes: 'Private' } }]
  await runTransaction(server.firestore, 'a', (transaction) =>
    transaction.create(receiptCollection, 'r1', {
      outcomeJson: JSON.stringify({ records, deleted: [] }),
      expiresAt: Date.now(),
    }),
  )

  await createBackfillSchedule([receiptBackfill]).run(server)

  expect(await readRecord(server.firestore, 'a', receiptCollection, 'r1')).toMatchObject({
    outcomeJson: '',
    written: [{ collection: 'members', id: 'm1' }],
  })
})
