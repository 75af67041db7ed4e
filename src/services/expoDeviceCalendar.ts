import {
  EntityTypes,
  ExpoCalendarEvent,
  getCalendars,
  getDefaultCalendarSync,
  listEvents,
  requestCalendarPermissions,
  type ExpoCalendar,
} from 'expo-calendar'
import { Platform } from 'react-native'
import { InternalError } from '@domain/core/errors/InternalError'
import { DAY_MS } from '@domain/core/values/time'
import type { DeviceCalendar, EntryReference } from './DeviceCalendar'

/** How far the user may have moved an entry in the calendar app for iOS to still find it. */
const SEARCH_MARGIN_MS = 90 * DAY_MS

async function getWritableCalendar(): Promise<ExpoCalendar> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync()
  // Android has no default calendar.
  const calendars = (await getCalendars(EntityTypes.EVENT)).filter(
    ({ allowsModifications, isVisible }) => allowsModifications && isVisible !== false,
  )
  const calendar = calendars.find(({ isPrimary }) => isPrimary) ?? calendars[0]
  if (!calendar)
    throw new InternalError('The device has no visible calendar that allows modifications')
  return calendar
}

async function findEntry({ id, start }: EntryReference): Promise<ExpoCalendarEvent | undefined> {
  // `get` rejects if the entry was deleted.
  if (Platform.OS !== 'ios') return ExpoCalendarEvent.get(id).catch(() => undefined)
  // On iOS, `id` is EventKit's `calendarItemIdentifier`, but `get` looks up an `eventIdentifier`.
  const entries = await listEvents(
    await getCalendars(EntityTypes.EVENT),
    new Date(start - SEARCH_MARGIN_MS),
    new Date(start + SEARCH_MARGIN_MS),
  )
  return entries.find((entry) => entry.id === id)
}

export const expoDeviceCalendar: DeviceCalendar = {
  async requestPermission() {
    // Write-only access would not allow finding the entry again to update it.
    const isWriteOnly = false
    return (await requestCalendarPermissions(isWriteOnly)).granted
  },

  async saveEntry({ start, end, ...fields }, reference) {
    const details = { ...fields, startDate: new Date(start), endDate: new Date(end) }
    const existingEntry = reference && (await findEntry(reference))
    if (existingEntry) {
      await existingEntry.update(details)
      return { id: existingEntry.id, start }
    }
    const calendar = await getWritableCalendar()
    return { id: (await calendar.createEvent(details)).id, start }
  },

  async deleteEntry(reference) {
    await (await findEntry(reference))?.delete()
  },
}
