import { useEffect, useState } from 'react'
import { useDependencies } from '@/dependencies'
import {
  entryReferenceSchema,
  type CalendarEntry,
  type EntryReference,
} from '@/services/DeviceCalendar'
import { showWarning } from '@/services/notices'
import { useSession } from '@/store/hooks/useSession'
import { parseStoredJson } from '@/store/UserStorage'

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
  const { storage } = useSession()
  const storageKey = `calendarEntries/${eventId}`
  const [reference, setReference] = useState<EntryReference>()
  const [isChosen, setIsChosen] = useState<boolean>()
  const [isPermissionDenied, setIsPermissionDenied] = useState(false)
  const isEnabled = isChosen ?? reference !== undefined

  useEffect(() => {
    storage
      .read('settings', storageKey)
      .then((text) => setReference(parseStoredJson(entryReferenceSchema, text)))
      .catch(() => setReference(undefined))
  }, [storage, storageKey])

  async function setEnabled(shouldEnable: boolean): Promise<void> {
    const isDenied = shouldEnable && !(await deviceCalendar.requestPermission())
    setIsPermissionDenied(isDenied)
    setIsChosen(shouldEnable && !isDenied)
  }

  async function writeEntry(entry: CalendarEntry | null): Promise<void> {
    if (!entry && !reference) return
    if (!(await deviceCalendar.requestPermission())) {
      showWarning('Your phone’s calendar was not updated. Allow calendar access in its settings.')
    } else if (entry) {
      const savedReference = await deviceCalendar.saveEntry(entry, reference)
      await storage.write('settings', storageKey, JSON.stringify(savedReference))
    } else if (reference) {
      await deviceCalendar.deleteEntry(reference)
      await storage.remove('settings', storageKey)
    }
  }

  function syncEntry(entry: CalendarEntry | null): Promise<void> {
    return writeEntry(isEnabled ? entry : null).catch(() =>
      showWarning('Your phone’s calendar was not updated. Check that it has a calendar account.'),
    )
  }

  return { isEnabled, isPermissionDenied, setEnabled, syncEntry }
}
