import type { z } from 'zod'
import { createEdit, type Edit } from '@domain/core/commands/expectations'
import { getDayRange } from '@domain/core/values/dayRange'
import { getDay, HOUR_MS } from '@domain/core/values/time'
import { eventFieldsSchema } from '@domain/events/commands'
import { findPeriodError, type EventPeriod } from '@domain/events/eventPeriod'
import type { CalendarEvent } from '@domain/events/records'

const DEFAULT_START_HOUR = 9

const periodSchema = eventFieldsSchema.pick({ start: true, end: true }).check((context) => {
  const message = findPeriodError(context.value)
  if (message) context.issues.push({ code: 'custom', path: ['end'], message, input: context.value })
})

/** Start and end are one field, so that a draft or an update never holds only half of a period. */
export const eventFormSchema = eventFieldsSchema
  .omit({ start: true, end: true })
  .extend({ period: periodSchema })

export type EventFormValues = z.input<typeof eventFormSchema>
export type EventFormOutput = z.output<typeof eventFormSchema>

/** One hour: from the next full hour if `day` is today, and otherwise from 9:00. */
export function createDefaultPeriod(day: string, timeZone: string, now: number): EventPeriod {
  // Counted back from the end of the day, because clocks change in the early morning.
  const dayEnd = getDayRange(day, day, timeZone)[1] + 1
  const isToday = day === getDay(now, timeZone)
  const remainingHourCount = isToday
    ? Math.floor((dayEnd - now) / HOUR_MS)
    : 24 - DEFAULT_START_HOUR
  const start = dayEnd - Math.max(1, remainingHourCount) * HOUR_MS
  return { start, end: start + HOUR_MS }
}

export function getFormValues(event: CalendarEvent): EventFormValues {
  const { title, start, end, attendeeIds, location } = event
  return { title, period: { start, end }, attendeeIds, location: location ?? '' }
}

/** The edit for `updateEvent`. It holds both `start` and `end`, or neither. */
export function createEventEdit(
  initialValues: EventFormValues,
  values: EventFormOutput,
): Edit<z.output<typeof eventFieldsSchema>> {
  const original = eventFormSchema.parse(initialValues)
  const { changes, previous } = createEdit(original, values)
  const { period, ...otherChanges } = changes
  return { changes: { ...otherChanges, ...period }, previous: { ...previous, ...original.period } }
}
