import type { AppArea } from '../../navigation/area'

export type EventsRoutes = {
  EventEditor: { id?: string }
}

export const eventsArea: AppArea = {}
