import { useMemo } from 'react'
import { evaluateQuery } from '@domain/core/query/evaluateQuery'
import { getMonth } from '@domain/core/values/dayRange'
import type { CalendarEvent } from '@domain/events/records'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useRecordList, type ListState } from '@/store/hooks/useRecordList'
import { createDayQuery, createMonthQuery } from './calendarQueries'
import { containsDay, getEventDays } from './eventDays'
import { useMarkedDays } from './useMarkedDays'

interface CalendarState {
  markedDays: string[]
  agenda: ListState<CalendarEvent>
}

/** The marks of the month that contains `day`, and the events of `day`. */
export function useCalendar(day: string): CalendarState {
  const { id: businessId, timeZone } = useBusiness()
  const month = getMonth(day)
  // Finding the bounds of a day takes dozens of `Intl` calls, so the queries are memoized.
  const scope = useMemo(() => ({ businessId, timeZone }), [businessId, timeZone])
  const monthQuery = useMemo(() => createMonthQuery(scope, month), [scope, month])
  const dayQuery = useMemo(() => createDayQuery(scope, day), [scope, day])

  // A month that fits into one page holds the agenda of each of its days.
  const monthList = useRecordList(monthQuery)
  const dayList = useRecordList(dayQuery, { isEnabled: monthList.hasMore })
  const sourceList = monthList.hasMore ? dayList : monthList
  const records = evaluateQuery(dayQuery, sourceList.records).filter((event) =>
    containsDay(getEventDays(event, timeZone), day),
  )

  async function refresh(): Promise<void> {
    await Promise.all([monthList.refresh(), dayList.refresh()])
  }

  return {
    markedDays: useMarkedDays(month, monthList),
    agenda: { ...sourceList, records, refresh },
  }
}
