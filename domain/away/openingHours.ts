import type { AwaySettings, Business } from '@domain/core/tenancy/business'
import { getDay, getTimeOfDay } from '@domain/core/values/time'

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
]

/** A period includes `from` and excludes `to`. Unless `to` is later, it ends on the next day. */
export function isOpenAt(
  openingHours: AwaySettings['openingHours'],
  timeZone: string,
  timestamp: number,
): boolean {
  const time = getTimeOfDay(timestamp, timeZone)
  const weekdayIndex = (new Date(getDay(timestamp, timeZone)).getUTCDay() + 6) % 7
  return openingHours.some(({ isOpen, from, to }, index) => {
    if (!isOpen) return false
    const isOvernight = to <= from
    if (index === weekdayIndex) return from <= time && (isOvernight || time < to)
    return (index + 1) % 7 === weekdayIndex && isOvernight && time < to
  })
}

export function isAwayReplyDue({ away, timeZone }: Business, timestamp: number): boolean {
  return away.isReplyEnabled && !isOpenAt(away.openingHours, timeZone, timestamp)
}
