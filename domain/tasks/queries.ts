import { defineQuery } from '../query/defineQuery'
import { taskCollection } from './records'

/** Tasks that are due before the given `dueDate`. */
export const tasksDueBeforeQuery = defineQuery(taskCollection, {
  where: { status: 'in', dueDate: '<' },
  optional: { assigneeId: '==' },
  orderBy: ['dueDate', 'asc'],
})
