import { addDays, DAY_MS, getDay, MINUTE_MS } from './time'

/**
 * The first instant of the `YYYY-MM-DD` day in `timeZone`. It is found by binary search, because a
 * daylight saving change can skip midnight or repeat it.
 */
export function getDayStart(day: string, timeZone: string): number {
  let lowMinute = (Date.parse(day) - DAY_MS) / MINUTE_MS
  let highMinute = (Date.parse(day) + DAY_MS) / MINUTE_MS
  while (lowMinute < highMinute) {
    const middleMinute = Math.floor((lowMinute + highMinute) / 2)
    if (getDay(middleMinute * MINUTE_MS, timeZone) < day) lowMinute = middleMinute + 1
    else highMinute = middleMinute
  }
  return lowMinute * MINUTE_MS
}

/** The first millisecond of `firstDay` and the last of `lastDay`, for a `between` condition. */
export function getDayRange(firstDay: string, lastDay: string, timeZone: string): [number, number] {
  return [getDayStart(firstDay, timeZone), getDayStart(addDays(lastDay, 1), timeZone) - 1]
}

/** The `YYYY-MM` month of a `YYYY-MM-DD` day. */
export function getMonth(day: string): string {
  return day.slice(0, 7)
}

/** The first and the last day of the `YYYY-MM` month. */
export function getMonthBounds(month: string): [firstDay: string, lastDay: string] {
  const nextMonth = getMonth(addDays(`${month}-01`, 31))
  return [`${month}-01`, addDays(`${nextMonth}-01`, -1)]
}
