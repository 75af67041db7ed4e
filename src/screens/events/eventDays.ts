import { getMonthBounds } from '@domain/core/values/dayRange'
import { addDays, getDay } from '@domain/core/values/time'
import type { EventPeriod } from '@domain/events/eventPeriod'

/** `YYYY-MM-DD` days. Both ends are included. */
interface EventDays {
  firstDay: string
  lastDay: string
}

/** The days on which an event shows. One that ends at midnight does not reach into that day. */
export function getEventDays({ start, end }: EventPeriod, timeZone: string): EventDays {
  return { firstDay: getDay(start, timeZone), lastDay: getDay(Math.max(start, end - 1), timeZone) }
}

export function containsDay({ firstDay, lastDay }: EventDays, day: string): boolean {
  return firstDay <= day && day <= lastDay
}

/** Every day of the `YYYY-MM` month. */
export function listMonthDays(month: string): string[] {
  const [firstDay, lastDay] = getMonthBounds(month)
  const days: string[] = []
  for (let day = firstDay; day <= lastDay; day = addDays(day, 1)) days.push(day)
  return days
}

/** Those of `days` on which at least one of `events` shows. */
export function filterDaysWithEvents(
  days: string[],
  events: EventPeriod[],
  timeZone: string,
): string[] {
  const ranges = events.map((event) => getEventDays(event, timeZone))
  return days.filter((day) => ranges.some((range) => containsDay(range, day)))
}
