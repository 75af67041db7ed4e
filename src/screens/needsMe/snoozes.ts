import { HOUR_MS } from '@domain/core/values/time'
import { formatDateTime } from '@domain/core/values/timeFormat'
import { snoozeCollection } from '@domain/needsMe/records'
import type { Option } from '@/components/options'
import type { Session } from '@/store/session/Session'
import type { NeedsMeItem } from './listQueueItems'

const MORNING_HOUR = 9

/** Hides `item` from this user until `expiresAt`. */
export function snoozeItem(session: Session, item: NeedsMeItem, expiresAt: number): Promise<void> {
  const { userId } = session
  return session.saveOwnDocument(item.businessId, snoozeCollection, `${item.id}_${userId}`, {
    userId,
    refId: item.id,
    expiresAt,
    customerMessageAt: item.customerMessageAt,
  })
}

export function endSnooze(session: Session, item: NeedsMeItem): Promise<void> {
  return snoozeItem(session, item, 0)
}

/** The mornings are in the phone's time zone. */
export function listSnoozeOptions(now: number): Option<number>[] {
  function getMorning(dayCount: number): number {
    const date = new Date(now)
    date.setDate(date.getDate() + dayCount)
    return date.setHours(MORNING_HOUR, 0, 0, 0)
  }
  return [
    { label: 'For an hour', value: now + HOUR_MS },
    { label: 'For four hours', value: now + 4 * HOUR_MS },
    { label: 'Until tomorrow', value: getMorning(1) },
    { label: 'For a week', value: getMorning(7) },
  ].map((option) => ({ ...option, description: formatDateTime(option.value) }))
}
