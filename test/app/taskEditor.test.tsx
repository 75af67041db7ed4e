import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { runCommand } from '@dev/client/callables'
import { listStoredRecords, readStoredRecord } from '@dev/client/database'
import { taskCollection } from '@domain/tasks/records'
import { createTestAgent, createTestBusiness } from '../support/builders'
import { createTestDeal } from '../support/deals'
import { pressAlertButton, fillField, openSection, pressControl } from '../support/interactions'
import { createTestTask, getRelativeDay } from '../support/tasks'
import { launchIntoBusiness } from '../support/TestPhone'

let business

async function openTasks() {
  const phone = await launchIntoBusiness(business.owner)
  await openSection('Work', 'Tasks')
  return phone
}

async function openDeal() {
  await openSection('Sales', 'Pipeline')
  await pressControl('Hotel order')
}

function expectStoredTask(expectedFields) {
  return waitFor(async () => {
    const tasks = await listStoredRecords(taskCollection, { businessId: business.id })
    expect(tasks).toMatchObject([expectedFields])
  })
}

beforeEach(async () => {
  business = await createTestBusiness()
})

it.each([
  ['untouched', '', 0],
  ['only a space', ' ', 1],
])('on leaving a title that is %s (%j), shows %d errors', async (_, title, expectedCount) => {
  await openTasks()
  await pressControl('Add a task')
  await fillField('Title', title)

  await act(async () => fireEvent(screen.getByLabelText('Title'), 'blur'))

  expect(screen.queryAllByText('Enter a title')).toHaveLength(expectedCount)
})

it('creates a task with an assignee, a due date and a status', async () => {
  const agent = await createTestAgent(business)
  await openTasks()

  await pressControl('Add a task')
  await fillField('Title', 'Count the stock')
  await pressControl('Assignee')
  await pressControl('Adam Agent', 'radio')
  await pressControl('Tomorrow')
  await pressControl('In progress', 'radio')
  await pressControl('Save')

  await expectStoredTask({
    title: 'Count the stock',
    assigneeId: agent.id,
    dueDate: getRelativeDay(business, 1),
    status: 'doing',
  })
})

it('keeps both changes when two users edit different fields, one of them offline', async () => {
  const agent = await createTestAgent(business)
  const taskId = await createTestTask(business)
  const phone = await openTasks()
  await pressControl('Order boxes')

  await phone.goOffline()
  await fillField('Title', 'Order large boxes')
  await pressControl('Save')
  await runCommand(agent, business.id, 'updateTask', { taskId, changes: { dueDate: '2030-05-01' } })
  await phone.goOnline()

  await expectStoredTask({ title: 'Order large boxes', dueDate: '2030-05-01' })
})

it('links a task back to the deal from which it was made', async () => {
  await createTestDeal(business)
  await launchIntoBusiness(business.owner)
  await openDeal()
  await pressControl('Add a task')
  await pressControl('Save')
  await screen.findByText('Edit deal')
  await pressControl('Cancel')

  await openSection('Work', 'Tasks')
  await pressControl('Follow up: Hotel order')
  await pressControl('Hotel order')

  expect(await screen.findByText('Edit deal')).toBeOnTheScreen()
})

it('keeps the draft of a new task out of a task that is made from a record', async () => {
  await createTestDeal(business)
  await openTasks()
  await pressControl('New task')
  await fillField('Title', 'Unrelated')
  await pressControl('Cancel')
  await pressAlertButton('Keep draft')

  await openDeal()
  await pressControl('Add a task')

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Follow up: Hotel order')
})

it('deletes a task after a confirmation', async () => {
  const taskId = await createTestTask(business)
  await openTasks()

  await pressControl('Order boxes')
  await pressControl('Delete task')
  await pressAlertButton('Delete')

  expect(await screen.findByText('No tasks for you')).toBeOnTheScreen()
  await waitFor(async () => expect(await readStoredRecord(taskCollection, taskId)).toBeUndefined())
})
