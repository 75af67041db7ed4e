import type { RecordLink } from '../../../domain/records/recordLink'
import type { AppArea } from '../../navigation/area'

export type TasksRoutes = {
  TaskEditor: { id?: string; title?: string; link?: RecordLink }
}

export const tasksArea: AppArea = {}
