import { screen, waitFor } from '@testing-library/react-native'
import { runCommand } from '@dev/client/callables'
import { listStoredRecords } from '@dev/client/database'
import { taskCollection } from '@domain/tasks/records'
import { createTestBusiness } from '../support/builders'
import { fillField, openSection, pressControl } from '../support/interactions'
import { createTestTask } from '../support/tasks'
import { launchIntoBusiness } from '../support/TestPhone'

let business
let taskId
let phone

beforeEach(async () => {
  business = await createTestBusiness()
  taskId = await createTestTask(business, { title: 'Order boxes', dueDate: '2099-05-01' })
  phone = await launchIntoBusiness(business.owner)
  await openSection('Work', 'Tasks')
  await pressControl(/^Order boxes/)
  await phone.goOffline()
  await fillField('Title', 'Order tape')
  await pressControl('Save')
})

async function reconnectAfter(type, payload) {
  await runCommand(business.owner, business.id, type, { taskId, ...payload })
  await phone.goOnline()
  await pressControl('1 change not saved')
}

function listTasks() {
  return listStoredRecords(taskCollection, { businessId: business.id })
}

it('shows a colleague’s change, and applies the edit only after Send anyway', async () => {
  await reconnectAfter('updateTask', { changes: { title: 'Order labels' } })
  expect(await screen.findByText('Order labels')).toBeOnTheScreen()
  expect(await listTasks()).toMatchObject([{ title: 'Order labels' }])

  await pressControl('Send anyway')

  await screen.findByText('Everything is saved')
  expect(await listTasks()).toMatchObject([{ title: 'Order tape' }])
})

it('keeps a colleague’s other fields when a conflict is edited', async () => {
  await reconnectAfter('updateTask', { changes: { title: 'Order labels', dueDate: null } })

  await pressControl('Edit')
  await fillField('Title', 'Order tape and labels')
  await pressControl('Save')

  await screen.findByText('Everything is saved')
  expect(await listTasks()).toMatchObject([{ title: 'Order tape and labels', dueDate: null }])
})

it('saves the whole form of a deleted task as a new task', async () => {
  await reconnectAfter('deleteTask', {})

  await pressControl('Edit')
  await screen.findByText('New task')
  await pressControl('Save')

  await waitFor(async () =>
    expect(await listTasks()).toMatchObject([{ title: 'Order tape', dueDate: '2099-05-01' }]),
  )
})
