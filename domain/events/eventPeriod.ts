import { DAY_MS } from '@domain/core/values/time'

const MAX_EVENT_DAY_COUNT = 366
/** Bounds the index range that a query for overlapping events has to scan. */
export const MAX_EVENT_DURATION_MS = MAX_EVENT_DAY_COUNT * DAY_MS

/** Timestamps. `end` is exclusive, except in a period of zero length. */
export interface EventPeriod {
  start: number
  end: number
}

/** The message to show if `period` is not valid for an event. */
export function findPeriodError({ start, end }: EventPeriod): string | undefined {
  if (end < start) return 'The event cannot end before it starts.'
  if (end - start <= MAX_EVENT_DURATION_MS) return undefined
  return `An event can last at most ${MAX_EVENT_DAY_COUNT} days.`
}
