import type { RecordLink } from '@domain/core/records/recordLink'
import { getDay } from '@domain/core/values/time'
import type { AppArea } from '@/navigation/area'
import { TaskEditorScreen } from './TaskEditorScreen'
import { DEFAULT_TASK_FILTER, listTaskQueries } from './taskFilters'
import { TasksSection } from './TasksSection'

export type TasksRoutes = {
  TaskEditor: { id?: string; title?: string; link?: RecordLink }
}

export const tasksArea: AppArea = {
  sections: [{ id: 'tasks', label: 'Tasks', icon: 'checkbox-outline', component: TasksSection }],
  modals: { TaskEditor: TaskEditorScreen },
  listPrefetchQueries: ({ business, membership }, now) =>
    listTaskQueries(DEFAULT_TASK_FILTER, {
      businessId: business.id,
      userId: membership.userId,
      today: getDay(now, business.timeZone),
    }),
}
