import { addDays } from '@domain/core/values/time'
import { formatDay } from '@domain/core/values/timeFormat'
import { TASK_STATUS_LABELS, taskStatusSchema, type TaskStatus } from '@domain/tasks/records'
import type { BadgeProps } from '@/components/Badge'
import { listOptions } from '@/components/options'
import type { TextColor } from '@/components/Text'
import type { TaskFilter } from './taskFilters'
import type { TaskGroup } from './taskGroups'

export const TASK_STATUS_BADGES: Record<TaskStatus, BadgeProps> = {
  todo: { label: TASK_STATUS_LABELS.todo, tone: 'neutral' },
  doing: { label: TASK_STATUS_LABELS.doing, tone: 'blue' },
  done: { label: TASK_STATUS_LABELS.done, tone: 'green' },
}

export const TASK_STATUS_OPTIONS = listOptions(taskStatusSchema.options, TASK_STATUS_BADGES)

export const TASK_GROUP_LABELS: Record<TaskGroup, { label: string; color: TextColor }> = {
  overdue: { label: 'Overdue', color: 'red' },
  today: { label: 'Today', color: 'amber' },
  upcoming: { label: 'Upcoming', color: 'secondary' },
  undated: { label: 'No date', color: 'secondary' },
  completed: { label: 'Completed', color: 'secondary' },
}

interface FilterLabels {
  label: string
  empty: { title: string; explanation: string }
}

export const TASK_FILTER_LABELS: Record<TaskFilter, FilterLabels> = {
  mine: {
    label: 'Mine',
    empty: {
      title: 'No tasks for you',
      explanation: 'Add one here, or from a ticket, cart, order or deal.',
    },
  },
  all: {
    label: 'All',
    empty: {
      title: 'No open tasks',
      explanation: 'Write down what needs doing, and who will do it.',
    },
  },
  overdue: {
    label: 'Overdue',
    empty: {
      title: 'Nothing is overdue',
      explanation: 'The team’s open tasks show here once their due date has passed.',
    },
  },
  completed: {
    label: 'Completed',
    empty: {
      title: 'No completed tasks',
      explanation: 'Finished tasks stay here, so that you can reopen them.',
    },
  },
}

export function formatDueDate(dueDate: string, today: string): string {
  if (dueDate === today) return 'Due today'
  if (dueDate === addDays(today, 1)) return 'Due tomorrow'
  if (dueDate === addDays(today, -1)) return 'Due yesterday'
  return `Due ${formatDay(dueDate)}`
}
