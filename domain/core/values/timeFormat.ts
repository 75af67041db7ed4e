import { memoize } from './memoize'
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time'
import { resolveTimeZone } from './timeZone'

const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' } as const
const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' } as const

/** Formats `timestamp` in `timeZone`, which defaults to the device's. */
type TimestampFormatter = (timestamp: number, timeZone?: string) => string

function createFormatter(options: Intl.DateTimeFormatOptions): TimestampFormatter {
  const getFormat = memoize(
    (timeZone: string | undefined) =>
      new Intl.DateTimeFormat(undefined, {
        ...options,
        timeZone: timeZone && resolveTimeZone(timeZone),
      }),
  )
  return (timestamp, timeZone) => getFormat(timeZone).format(timestamp)
}

export const formatDate = createFormatter(DATE_OPTIONS)
export const formatTime = createFormatter(TIME_OPTIONS)
export const formatDateTime = createFormatter({ ...DATE_OPTIONS, ...TIME_OPTIONS })

/** Formats a `YYYY-MM-DD` day. */
export function formatDay(day: string): string {
  return formatDate(Date.parse(day), 'UTC')
}

/** Formats a duration in its largest whole unit: `5m`, `3h` or `12d`. */
export function formatDuration(durationMs: number): string {
  if (durationMs < HOUR_MS) return `${Math.max(0, Math.floor(durationMs / MINUTE_MS))}m`
  if (durationMs < DAY_MS) return `${Math.floor(durationMs / HOUR_MS)}h`
  return `${Math.floor(durationMs / DAY_MS)}d`
}

/** Formats `timestamp` relative to `now` for a week, and as a date after that. */
export function formatAge(timestamp: number, now: number): string {
  const ageMs = now - timestamp
  if (ageMs < MINUTE_MS) return 'Just now'
  return ageMs < 7 * DAY_MS ? `${formatDuration(ageMs)} ago` : formatDate(timestamp)
}

/** `America/New_York` gives `New York`. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ')
}
