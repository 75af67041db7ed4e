import { DAY_MS } from '@domain/core/values/time'
import { formatDateTime, formatTime, formatTimeZone } from '@domain/core/values/timeFormat'
import type { EventPeriod } from '@domain/events/eventPeriod'
import { getEventDays } from './eventDays'

function createDayFormatter(options: Intl.DateTimeFormatOptions): (day: string) => string {
  const format = new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' })
  return (day) => format.format(Date.parse(day))
}

export const formatMonthTitle = createDayFormatter({ month: 'long', year: 'numeric' })
export const formatDayTitle = createDayFormatter({ weekday: 'long', day: 'numeric', month: 'long' })
export const formatWeekday = createDayFormatter({ weekday: 'short' })

/** The part of an event that falls on `day`, such as "9:00 – 10:00" or "All day · Day 2 of 3". */
export function formatEventTime(period: EventPeriod, day: string, timeZone: string): string {
  const startTime = formatTime(period.start, timeZone)
  const endTime = formatTime(period.end, timeZone)
  if (period.start === period.end) return startTime
  const { firstDay, lastDay } = getEventDays(period, timeZone)
  if (firstDay === lastDay) return `${startTime} – ${endTime}`

  const getDayNumber = (otherDay: string): number =>
    (Date.parse(otherDay) - Date.parse(firstDay)) / DAY_MS + 1
  const progress = `Day ${getDayNumber(day)} of ${getDayNumber(lastDay)}`
  if (day === firstDay) return `From ${startTime} · ${progress}`
  return day === lastDay ? `Until ${endTime} · ${progress}` : `All day · ${progress}`
}

/** Undefined if the phone's clock and `timeZone` agree at `timestamp`. */
export function getTimeZoneNotice(timestamp: number, timeZone: string): string | undefined {
  if (formatDateTime(timestamp) === formatDateTime(timestamp, timeZone)) return undefined
  return `Times are in ${formatTimeZone(timeZone)} time`
}
