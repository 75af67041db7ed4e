import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useDependencies } from '@/dependencies'
import { reportError } from '@/services/reportError'
import { useIsOnline, useSession } from '@/store/hooks/useSession'
import { refreshCalendarCopies } from './calendarCopies'

/** Refreshes the phone's calendar at start, on reconnect, and when the app returns to the foreground. */
export function useCalendarRefresh(): void {
  const { deviceCalendar } = useDependencies()
  const session = useSession()
  const isOnline = useIsOnline()

  useEffect(() => {
    if (!isOnline) return undefined
    function refreshCalendar(): void {
      refreshCalendarCopies(session, deviceCalendar).catch((error: unknown) =>
        reportError('The calendar entries could not be read', error),
      )
    }
    refreshCalendar()
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshCalendar()
    })
    return () => subscription.remove()
  }, [session, deviceCalendar, isOnline])
}
