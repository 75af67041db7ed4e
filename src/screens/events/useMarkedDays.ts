import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useMemo } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { eventCollection, type CalendarEvent } from '@domain/events/records'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useCollectionView } from '@/store/hooks/useCollectionView'
import type { ListState } from '@/store/hooks/useRecordList'
import { useSession } from '@/store/hooks/useSession'
import { selectPage } from '@/store/records/selectRecords'
import { createDayMarkQuery } from './calendarQueries'
import { filterDaysWithEvents, listMonthDays } from './eventDays'

/** Returns the previous array for as long as `items` has the same elements. */
function useStableArray<Item>(items: Item[]): Item[] {
  return useShallow((current: Item[]) => current)(items)
}

/**
 * The days of the `YYYY-MM` month that have events. If `monthList` does not hold the whole month,
 * each day that it leaves unmarked is checked with a query for one document.
 */
export function useMarkedDays(month: string, monthList: ListState<CalendarEvent>): string[] {
  const session = useSession()
  const { id: businessId, timeZone } = useBusiness()
  const view = useCollectionView(businessId, eventCollection)

  const listedEvents = useStableArray(monthList.records)
  const listedDays = useMemo(
    () => filterDaysWithEvents(listMonthDays(month), listedEvents, timeZone),
    [month, listedEvents, timeZone],
  )

  const unlistedDays = useStableArray(
    monthList.hasMore ? listMonthDays(month).filter((day) => !listedDays.includes(day)) : [],
  )
  const markQueries = useMemo(
    () => unlistedDays.map((day) => createDayMarkQuery({ businessId, timeZone }, day)),
    [unlistedDays, businessId, timeZone],
  )
  useFocusEffect(
    useCallback(() => {
      const subscriptions = markQueries.map((query) => session.watchList(query))
      return () => subscriptions.forEach((unsubscribe) => unsubscribe())
    }, [session, markQueries]),
  )

  const queriedEvents = useStableArray(
    markQueries.flatMap((query) => selectPage(view, query).records),
  )
  return useMemo(
    () => [...listedDays, ...filterDaysWithEvents(unlistedDays, queriedEvents, timeZone)],
    [listedDays, unlistedDays, queriedEvents, timeZone],
  )
}
