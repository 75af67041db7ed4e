import type { Task } from '@domain/tasks/records'

export const TASK_GROUPS = ['overdue', 'today', 'upcoming', 'undated', 'completed'] as const
export type TaskGroup = (typeof TASK_GROUPS)[number]

/** `today` is the `YYYY-MM-DD` day in the business's time zone. */
export function getTaskGroup(task: Pick<Task, 'status' | 'dueDate'>, today: string): TaskGroup {
  if (task.status === 'done') return 'completed'
  if (task.dueDate === null) return 'undated'
  if (task.dueDate === today) return 'today'
  return task.dueDate < today ? 'overdue' : 'upcoming'
}
