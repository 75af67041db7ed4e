import { PAGE_SIZE, type Query } from '@domain/core/query/query'
import { getDayRange, getMonthBounds } from '@domain/core/values/dayRange'
import { MAX_EVENT_DURATION_MS } from '@domain/events/eventPeriod'
import { eventsByLatestEndQuery, eventsByStartQuery } from '@domain/events/queries'
import type { CalendarEvent } from '@domain/events/records'

// These queries match `end >= from`, so that an event of zero length at midnight is found. They
// also return events that end at that midnight, which callers exclude with `getEventDays`.

/** A month is never paged, so its one page has the largest size that the phone requests. */
const MONTH_PAGE_SIZE = 2 * PAGE_SIZE

interface CalendarScope {
  businessId: string
  timeZone: string
}

function createRangeQuery(
  { businessId, timeZone }: CalendarScope,
  [firstDay, lastDay]: [string, string],
  limit: number,
): Query<CalendarEvent> {
  const [from, to] = getDayRange(firstDay, lastDay, timeZone)
  const earliestStart = from - MAX_EVENT_DURATION_MS
  return eventsByStartQuery({ businessId, start: [earliestStart, to], end: from, limit })
}

/** The first events of the `YYYY-MM` month. */
export function createMonthQuery(scope: CalendarScope, month: string): Query<CalendarEvent> {
  return createRangeQuery(scope, getMonthBounds(month), MONTH_PAGE_SIZE)
}

export function createDayQuery(scope: CalendarScope, day: string): Query<CalendarEvent> {
  return createRangeQuery(scope, [day, day], PAGE_SIZE)
}

/** Tells with one document whether `day` has events: if any match shows, the last to end does. */
export function createDayMarkQuery(
  { businessId, timeZone }: CalendarScope,
  day: string,
): Query<CalendarEvent> {
  const [from, to] = getDayRange(day, day, timeZone)
  const latestEnd = to + MAX_EVENT_DURATION_MS
  return eventsByLatestEndQuery({ businessId, start: to, end: [from, latestEnd], limit: 1 })
}
