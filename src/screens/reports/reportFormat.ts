import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/core/values/time'
import { formatDay, formatDuration } from '@domain/core/values/timeFormat'
import type { Period } from '@domain/reports/periods'

const monthFormat = new Intl.DateTimeFormat(undefined, {
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
})

function formatRange(first: string, last: string): string {
  return first === last ? first : `${first} – ${last}`
}

export function formatDays({ firstDay, lastDay }: Period): string {
  return formatRange(formatDay(firstDay), formatDay(lastDay))
}

export function formatMonth(day: string): string {
  return monthFormat.format(Date.parse(day))
}

export function formatMonths({ firstDay, lastDay }: Period): string {
  return formatRange(formatMonth(firstDay), formatMonth(lastDay))
}

/** Formats a duration in its two largest units, such as `3h 20m`. */
export function formatReplyTime(durationMs: number): string {
  if (durationMs < MINUTE_MS) return '< 1m'
  if (durationMs < HOUR_MS) return formatDuration(durationMs)
  const [majorUnitMs, minorUnitMs] = durationMs < DAY_MS ? [HOUR_MS, MINUTE_MS] : [DAY_MS, HOUR_MS]
  const remainderMs = durationMs % majorUnitMs
  if (remainderMs < minorUnitMs) return formatDuration(durationMs)
  return `${formatDuration(durationMs)} ${formatDuration(remainderMs)}`
}
