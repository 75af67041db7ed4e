import { z } from 'zod'
import { businessCollection } from '@domain/core/tenancy/business'
import { DAY_MS } from '@domain/core/values/time'
import { eventCollection, type CalendarEvent } from '@domain/events/records'
import {
  entryReferenceSchema,
  type CalendarEntry,
  type DeviceCalendar,
} from '@/services/DeviceCalendar'
import type { Session } from '@/store/session/Session'
import { parseStoredJson } from '@/store/UserStorage'

const KEY_PREFIX = 'calendarEntries/'
/** An older event is unlikely to be rescheduled. */
const MAX_REFRESHED_AGE_MS = 30 * DAY_MS

/** What this phone stores of an event's entry in its calendar. Release 1.0 stored no `content`. */
const calendarCopySchema = entryReferenceSchema.extend({ content: z.string().default('') })
type CalendarCopy = z.infer<typeof calendarCopySchema>

export async function readCalendarCopy(
  { storage }: Session,
  eventId: string,
): Promise<CalendarCopy | undefined> {
  return parseStoredJson(calendarCopySchema, await storage.read('settings', KEY_PREFIX + eventId))
}

/** Saves the event's entry, or deletes it for null. False if that needs a denied permission. */
export async function writeCalendarCopy(
  session: Session,
  deviceCalendar: DeviceCalendar,
  eventId: string,
  entry: CalendarEntry | null,
): Promise<boolean> {
  const copy = await readCalendarCopy(session, eventId)
  if (!entry && !copy) return true
  if (!(await deviceCalendar.requestPermission())) return false
  if (entry) {
    const reference = await deviceCalendar.saveEntry(entry, copy)
    const text = JSON.stringify({ ...reference, content: serializeEntry(entry) })
    await session.storage.write('settings', KEY_PREFIX + eventId, text)
  } else if (copy) {
    await deviceCalendar.deleteEntry(copy)
    await session.storage.remove('settings', KEY_PREFIX + eventId)
  }
  return true
}

/** Applies to the phone's calendar what colleagues and other phones have changed or deleted. */
export async function refreshCalendarCopies(
  session: Session,
  deviceCalendar: DeviceCalendar,
): Promise<void> {
  const textsByKey = await session.storage.readAll('settings', (key) => key.startsWith(KEY_PREFIX))
  // An event that cannot be read, such as one of a business that the user has left, stays as it is.
  await Promise.allSettled(
    [...textsByKey.keys()].map((key) =>
      refreshCalendarCopy(session, deviceCalendar, key.slice(KEY_PREFIX.length)),
    ),
  )
}

async function refreshCalendarCopy(
  session: Session,
  deviceCalendar: DeviceCalendar,
  eventId: string,
): Promise<void> {
  const copy = await readCalendarCopy(session, eventId)
  if (!copy || copy.start < Date.now() - MAX_REFRESHED_AGE_MS) return
  if (hasUnsentChange(session, eventId)) return

  const event = await fetchEvent(session, eventId)
  const entry = event ? createEntry(session, event) : null
  const isSavedMeanwhile = (await readCalendarCopy(session, eventId))?.content !== copy.content
  if (isSavedMeanwhile || (entry && serializeEntry(entry) === copy.content)) return
  await writeCalendarCopy(session, deviceCalendar, eventId, entry)
}

function serializeEntry({ title, start, end, location }: CalendarEntry): string {
  return JSON.stringify([title, start, end, location])
}

function hasUnsentChange({ outbox }: Session, eventId: string): boolean {
  return outbox
    .listEntries()
    .some((entry) => outbox.listTargets(entry).some(([, id]) => id === eventId))
}

/** Undefined if the event was deleted. */
function fetchEvent({ backend }: Session, eventId: string): Promise<CalendarEvent | undefined> {
  return new Promise((resolve, reject) => {
    const unsubscribe = backend.watchRecord(eventCollection, eventId, {
      next(event) {
        unsubscribe()
        resolve(event)
      },
      error: reject,
    })
  })
}

function createEntry(session: Session, event: CalendarEvent): CalendarEntry {
  const { businessId, title, start, end, location } = event
  const business = session.getView(businessId, businessCollection).find(businessId)
  return { title, start, end, location, timeZone: business?.timeZone ?? 'UTC' }
}
