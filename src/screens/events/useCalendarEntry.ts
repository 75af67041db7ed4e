import { useEffect, useState } from 'react'
import { useDependencies } from '@/dependencies'
import type { CalendarEntry } from '@/services/DeviceCalendar'
import { showWarning } from '@/services/notices'
import { useSession } from '@/store/hooks/useSession'
import { readCalendarCopy, writeCalendarCopy } from './calendarCopies'

export interface CalendarEntryControls {
  /** Whether saving the event also saves its entry. True at first if it already has one. */
  isEnabled: boolean
  isPermissionDenied: boolean
  /** Asks for permission before it enables. */
  setEnabled: (isEnabled: boolean) => Promise<void>
  /** Saves `entry` if enabled. Otherwise, or for null, it deletes the entry. Never rejects. */
  syncEntry: (entry: CalendarEntry | null) => Promise<void>
}

/** The copy of one event in the phone's calendar. Its reference is stored on this phone only. */
export function useCalendarEntry(eventId: string): CalendarEntryControls {
  const { deviceCalendar } = useDependencies()
  const session = useSession()
  const [hasCopy, setHasCopy] = useState(false)
  const [isChosen, setIsChosen] = useState<boolean>()
  const [isPermissionDenied, setIsPermissionDenied] = useState(false)
  const isEnabled = isChosen ?? hasCopy

  useEffect(() => {
    readCalendarCopy(session, eventId)
      .then((copy) => setHasCopy(copy !== undefined))
      .catch(() => setHasCopy(false))
  }, [session, eventId])

  async function setEnabled(shouldEnable: boolean): Promise<void> {
    const isDenied = shouldEnable && !(await deviceCalendar.requestPermission())
    setIsPermissionDenied(isDenied)
    setIsChosen(shouldEnable && !isDenied)
  }

  async function syncEntry(entry: CalendarEntry | null): Promise<void> {
    try {
      if (await writeCalendarCopy(session, deviceCalendar, eventId, isEnabled ? entry : null))
        return
      showWarning('Your phone’s calendar was not updated. Allow calendar access in its settings.')
    } catch {
      showWarning('Your phone’s calendar was not updated. Check that it has a calendar account.')
    }
  }

  return { isEnabled, isPermissionDenied, setEnabled, syncEntry }
}
