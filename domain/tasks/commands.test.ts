import { ChangeSet } from '@domain/core/commands/ChangeSet'
import { updateTask } from './commands'
import { taskCollection } from './records'

const TASK = {
  id: 'task',
  businessId: 'shop',
  createdAt: 1,
  updatedAt: 1,
  title: 'Pack',
  status: 'todo',
}

it.each([
  ['a colleague', { assigneeId: 'bob' }, 5000],
  ['its present assignee', { assigneeId: 'ana' }, null],
  ['the author', { assigneeId: 'author' }, null],
])('sets assignedAt of a task that is given to %s', (_, changes, expectedTime) => {
  const task = taskCollection.schema.parse({ ...TASK, assigneeId: 'ana' })
  const records = new ChangeSet('shop', 5000, (collection) =>
    collection === taskCollection ? task : {},
  )

  updateTask.apply({ taskId: 'task', changes }, { records, userId: 'author' })

  expect(records.get(taskCollection, 'task').assignedAt).toBe(expectedTime)
})
