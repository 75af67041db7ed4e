import { defineQuery } from '@domain/core/query/defineQuery'
import { taskCollection } from './records'

/** Tasks that are due before the given `dueDate`. */
export const tasksDueBeforeQuery = defineQuery(taskCollection, {
  where: { status: 'in', dueDate: '<' },
  optional: { assigneeId: '==' },
  orderBy: ['dueDate', 'asc'],
  clockField: 'dueDate',
})

/** Tasks that are due after the given `dueDate`. An empty string matches every task with a date. */
export const tasksDueAfterQuery = defineQuery(taskCollection, {
  where: { status: 'in', dueDate: '>' },
  optional: { assigneeId: '==' },
  orderBy: ['dueDate', 'asc'],
})

/** Tasks with exactly the given `dueDate`, which may be null. */
export const tasksDueOnQuery = defineQuery(taskCollection, {
  where: { status: 'in', dueDate: '==' },
  optional: { assigneeId: '==' },
  orderBy: ['createdAt', 'desc'],
})

export const tasksByStatusQuery = defineQuery(taskCollection, {
  where: { status: '==' },
  orderBy: ['updatedAt', 'desc'],
})

export const linkedTasksQuery = defineQuery(taskCollection, {
  where: { link: '==' },
  orderBy: ['createdAt', 'desc'],
})
