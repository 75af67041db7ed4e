import { runCommand } from '@dev/client/callables'
import { readStoredRecord } from '@dev/client/database'
import { taskCollection } from '@domain/tasks/records'
import { createTestAgent, createTestBusiness } from '../support/builders'
import { createTestDeal } from '../support/deals'
import { listPushesAfterJobs, registerTestDevice, waitForPush } from '../support/push'
import { createTestTask } from '../support/tasks'

let business

function updateTask(taskId, changes, user = business.owner) {
  return runCommand(user, business.id, 'updateTask', { taskId, changes })
}

beforeEach(async () => {
  business = await createTestBusiness()
})

it('creates a task from a title and a status alone', async () => {
  const taskId = await createTestTask(business, { assigneeId: undefined })

  expect(await readStoredRecord(taskCollection, taskId)).toMatchObject({
    title: 'Order boxes',
    assigneeId: null,
    dueDate: null,
    status: 'todo',
  })
})

it('clears the due date and keeps the other fields', async () => {
  const taskId = await createTestTask(business, { dueDate: '2027-03-01' })

  await updateTask(taskId, { dueDate: null })

  expect(await readStoredRecord(taskCollection, taskId)).toMatchObject({
    dueDate: null,
    assigneeId: business.owner.id,
  })
})

it.each([
  ['a blank title', { title: '  ' }, 'invalid-argument'],
  ['a date that does not exist', { dueDate: '2027-02-30' }, 'invalid-argument'],
  ['an unknown status', { status: 'blocked' }, 'invalid-argument'],
  ['an assignee who is not staff', { assigneeId: 'unknown-user' }, 'failed-precondition'],
])('refuses %s', async (_, overrides, code) => {
  await expect(createTestTask(business, overrides)).rejects.toMatchObject({ code })
})

it('refuses a link to another business’s record', async () => {
  const link = { kind: 'deal', id: await createTestDeal(await createTestBusiness()) }

  await expect(createTestTask(business, { link })).rejects.toMatchObject({
    code: 'permission-denied',
  })
})

describe('the taskAssigned push', () => {
  let agent
  let token

  beforeEach(async () => {
    agent = await createTestAgent(business)
    token = await registerTestDevice(agent)
  })

  it('reaches the new assignee', async () => {
    const taskId = await createTestTask(business)

    await updateTask(taskId, { assigneeId: agent.id })

    expect(await waitForPush(token, 'taskAssigned')).toMatchObject({
      body: 'Order boxes',
      payload: { type: 'taskAssigned', businessId: business.id, refId: taskId },
    })
  })

  it('is not repeated by an update that names the same assignee', async () => {
    const taskId = await createTestTask(business, { assigneeId: agent.id })

    await updateTask(taskId, { assigneeId: agent.id, status: 'doing' })

    expect(await listPushesAfterJobs(business.id, token)).toHaveLength(1)
  })

  it('is not sent to someone who takes a task themselves', async () => {
    await updateTask(await createTestTask(business), { assigneeId: agent.id }, agent)

    expect(await listPushesAfterJobs(business.id, token)).toEqual([])
  })
})
