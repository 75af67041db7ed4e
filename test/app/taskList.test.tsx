import { randomUUID } from 'node:crypto'
import { screen, waitFor } from '@testing-library/react-native'
import { FlatList } from 'react-native'
import { insertStoredRecords } from '@dev/client/database'
import { taskCollection } from '@domain/tasks/records'
import { createTestBusiness } from '../support/builders'
import { fillField, openSection, pressControl } from '../support/interactions'
import { createTestTask, getRelativeDay } from '../support/tasks'
import { launchIntoBusiness } from '../support/TestPhone'
import { extendUndoWindow } from '../support/undo'

let business

async function openTasks() {
  await launchIntoBusiness(business.owner)
  await openSection('Work', 'Tasks')
}

/** Read from the list's data, because a virtualised list renders only its first rows. */
function listItems() {
  const { data } = screen.UNSAFE_getAllByType(FlatList).at(-1).props
  return data.map((item) => item.title ?? `[${item.group}]`)
}

function createTaskDueIn(title, dayOffset, overrides) {
  const dueDate = getRelativeDay(business, dayOffset)
  return createTestTask(business, { title, dueDate, ...overrides })
}

beforeEach(async () => {
  business = await createTestBusiness()
})

it('groups the user’s open tasks by due date', async () => {
  await createTestTask(business, { title: 'Tidy' })
  await createTaskDueIn('Plan', 3)
  await createTaskDueIn('Pack', 0)
  await createTaskDueIn('Pay', -1)
  await createTaskDueIn('Not mine', 0, { assigneeId: null })
  await openTasks()

  await waitFor(() =>
    expect(listItems().join(' ')).toBe('[overdue] Pay [today] Pack [upcoming] Plan [undated] Tidy'),
  )
})

it('shows everyone’s open overdue tasks from the dashboard card', async () => {
  await createTaskDueIn('Pay', -1)
  await createTaskDueIn('Not mine', -2, { assigneeId: null, status: 'doing' })
  await createTaskDueIn('Finished', -2, { status: 'done' })
  await createTaskDueIn('Pack', 0)
  await launchIntoBusiness(business.owner)

  await pressControl(/^Overdue tasks/)

  await waitFor(() => expect(listItems()).toEqual(['[overdue]', 'Not mine', 'Pay']))
})

it('pages through the tasks with a date before those without', async () => {
  const fields = { businessId: business.id, assigneeId: business.owner.id, status: 'todo' }
  const createTasks = (title, dueDate) =>
    Array.from({ length: 31 }, () => ({ id: randomUUID(), ...fields, title, dueDate }))
  const tasks = [...createTasks('Tidy', null), ...createTasks('Pay', '2020-01-01')]
  await insertStoredRecords(taskCollection, tasks)
  const countItems = (title) => listItems().filter((item) => item === title).length
  const expectCounts = (expectedCounts) =>
    waitFor(() => expect([countItems('Pay'), countItems('Tidy')]).toEqual(expectedCounts))
  await openTasks()

  await expectCounts([30, 0])
  await pressControl('Load more')
  await expectCounts([31, 30])
  await pressControl('Load more')
  await expectCounts([31, 31])
})

it('restores the earlier status when a completion is undone', async () => {
  extendUndoWindow()
  await createTestTask(business, { status: 'doing' })
  await openTasks()

  await pressControl('Complete Order boxes', 'checkbox')
  await screen.findByText('No tasks for you')
  await pressControl('Undo')

  expect(await screen.findByText('In progress')).toBeOnTheScreen()
})

it('reopens a completed task', async () => {
  await createTestTask(business, { status: 'done' })
  await openTasks()

  await pressControl('Completed', 'radio')
  await pressControl('Complete Order boxes', 'checkbox')
  await pressControl('All', 'radio')

  await waitFor(() => expect(listItems()).toEqual(['[undated]', 'Order boxes']))
})

it('narrows the list to the matches of a search', async () => {
  await createTestTask(business, { title: 'Order boxes' })
  await createTaskDueIn('Pay the rent', 1)
  await openTasks()

  await fillField('Search tasks', 'box')

  await waitFor(() => expect(listItems()).toEqual(['[undated]', 'Order boxes']))
})
