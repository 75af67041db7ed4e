import { getMonth } from '@domain/core/values/dayRange'
import { getDay } from '@domain/core/values/time'
import type { AppArea } from '@/navigation/area'
import { createDayQuery, createMonthQuery } from './calendarQueries'
import { EventEditorScreen } from './EventEditorScreen'
import { EventsSection } from './EventsSection'

export type EventsRoutes = {
  /** `day` is the `YYYY-MM-DD` day of a new event. */
  EventEditor: { id?: string; day?: string }
}

export const eventsArea: AppArea = {
  sections: [{ id: 'events', label: 'Events', icon: 'calendar-outline', component: EventsSection }],
  modals: { EventEditor: EventEditorScreen },
  listPrefetchQueries({ business: { id: businessId, timeZone } }, now) {
    const scope = { businessId, timeZone }
    const today = getDay(now, timeZone)
    return [createMonthQuery(scope, getMonth(today)), createDayQuery(scope, today)]
  },
}
