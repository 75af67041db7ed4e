import { getTimeOfDay, timeZoneSchema } from '@domain/core/values/time'
import type { NotificationPref, PushType } from './records'

export type QuietHours = NonNullable<NotificationPref['quietHours']>

export function getNotificationPrefId(businessId: string, userId: string): string {
  return `${businessId}_${userId}`
}

/** A user who has saved no preferences gets every type at every hour. */
export function isPushAllowed(
  pref: NotificationPref | undefined,
  type: PushType,
  now: number,
): boolean {
  if (!pref) return true
  return pref[type] && !(pref.quietHours && isQuietTime(pref.quietHours, now))
}

/** The period includes `from`, excludes `to`, and may span midnight. */
function isQuietTime({ from, to, timeZone }: QuietHours, now: number): boolean {
  // The rules cannot check a zone name, and one user's bad value must not stop the others' pushes.
  if (!timeZoneSchema.safeParse(timeZone).success) return false
  const time = getTimeOfDay(now, timeZone.trim())
  return from <= to ? from <= time && time < to : from <= time || time < to
}
