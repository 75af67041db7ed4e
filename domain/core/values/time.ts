import { z } from 'zod'
import { memoize } from './memoize'
import { resolveTimeZone } from './timeZone'

export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

/** Milliseconds since the Unix epoch, within the range of a Firestore Timestamp. */
export const timestampSchema = z.int().min(-62_135_596_800_000).max(253_402_300_799_999)

/** A calendar day as `YYYY-MM-DD`, which is the same day in every time zone. */
export const daySchema = z.iso.date('Choose a date')

const getPartsFormat = memoize(
  (timeZone: string): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat('en-US', {
      timeZone: resolveTimeZone(timeZone),
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
)

export const timeZoneSchema = z
  .string()
  .trim()
  .max(64)
  .refine(resolveTimeZone, 'Choose a time zone')

function getDateParts(timestamp: number, timeZone: string): Record<string, string> {
  // eslint-disable-next-line no-restricted-properties -- This one is DateTimeFormat's.
  const parts = getPartsFormat(timeZone).formatToParts(timestamp)
  return Object.fromEntries(parts.map(({ type, value }) => [type, value]))
}

/** The `YYYY-MM-DD` day on which `timestamp` falls in `timeZone`. */
export function getDay(timestamp: number, timeZone: string): string {
  const { year, month, day } = getDateParts(timestamp, timeZone)
  return `${year}-${month}-${day}`
}

/** The `HH:mm` time of `timestamp` in `timeZone`. */
export function getTimeOfDay(timestamp: number, timeZone: string): string {
  const { hour, minute } = getDateParts(timestamp, timeZone)
  return `${hour}:${minute}`
}

export function addDays(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10)
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone
}
