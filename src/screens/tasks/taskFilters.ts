import { z } from 'zod'
import type { Query } from '@domain/core/query/query'
import {
  tasksByStatusQuery,
  tasksDueAfterQuery,
  tasksDueBeforeQuery,
  tasksDueOnQuery,
} from '@domain/tasks/queries'
import { OPEN_TASK_STATUSES, type Task } from '@domain/tasks/records'

export const taskFilterSchema = z.enum(['mine', 'all', 'overdue', 'completed'])
export type TaskFilter = z.infer<typeof taskFilterSchema>

export const DEFAULT_TASK_FILTER: TaskFilter = 'mine'

interface TaskQueryContext {
  businessId: string
  userId: string
  today: string
}

/**
 * The queries whose results a filter shows, one after the other. Tasks without a date need their own
 * query, because Firestore sorts null before every date.
 */
export function listTaskQueries(
  filter: TaskFilter,
  { businessId, userId, today }: TaskQueryContext,
): [Query<Task>] | [Query<Task>, Query<Task>] {
  if (filter === 'completed') return [tasksByStatusQuery({ businessId, status: 'done' })]
  const conditions = {
    businessId,
    status: OPEN_TASK_STATUSES,
    assigneeId: filter === 'mine' ? userId : undefined,
  }
  if (filter === 'overdue') return [tasksDueBeforeQuery({ ...conditions, dueDate: today })]
  return [
    tasksDueAfterQuery({ ...conditions, dueDate: '' }),
    tasksDueOnQuery({ ...conditions, dueDate: null }),
  ]
}
