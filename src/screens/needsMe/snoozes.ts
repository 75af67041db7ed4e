import { HOUR_MS } from '@domain/core/values/time'
import { formatDateTime } from '@domain/core/values/timeFormat'
import { snoozeCollection, type Snooze } from '@domain/needsMe/records'
import type { Option } from '@/components/options'
import type { Session } from '@/store/session/Session'
import type { NeedsMeItem, QueueItem } from './queueItem'

/** In one business. Each snoozed record beyond the loaded pages needs a listener of its own. */
export const MAX_SNOOZE_COUNT = 100

const MORNING_HOUR = 9
/** Before this hour, "tomorrow" is the morning that follows the night. */
const DAY_START_HOUR = 5

export function hasOwnMessages({ link }: QueueItem): boolean {
  return link.kind !== 'order' && link.kind !== 'invoice'
}

/** Whether the customer has written, or the item has become urgent or been assigned, since. */
export function isSnoozeInterrupted(snooze: Snooze, item: QueueItem): boolean {
  return (
    (item.customerMessageAt ?? 0) > (snooze.customerMessageAt ?? snooze.updatedAt) ||
    (item.assignedAt ?? 0) > (snooze.assignedAt ?? snooze.updatedAt) ||
    (item.reason === 'urgentTicket' && !snooze.wasUrgent)
  )
}

/** Hides `item` from this user until `expiresAt`. */
export function snoozeItem(session: Session, item: NeedsMeItem, expiresAt: number): Promise<void> {
  const { userId } = session
  const lastMessageAt = item.customerMessageAt ?? 0
  return session.saveOwnDocument(item.businessId, snoozeCollection, `${item.id}_${userId}`, {
    userId,
    refId: item.id,
    refKind: item.link.kind,
    expiresAt,
    // A thread's times come from the server, so the phone's clock cannot hide a new message.
    customerMessageAt: hasOwnMessages(item) ? lastMessageAt : Math.max(lastMessageAt, Date.now()),
    assignedAt: item.assignedAt ?? 0,
    wasUrgent: item.reason === 'urgentTicket',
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
  const isNight = new Date(now).getHours() < DAY_START_HOUR
  return [
    { label: 'For an hour', value: now + HOUR_MS },
    { label: 'For four hours', value: now + 4 * HOUR_MS },
    { label: 'Until tomorrow', value: getMorning(isNight ? 0 : 1) },
    { label: 'For a week', value: getMorning(7) },
  ].map((option) => ({ ...option, description: formatDateTime(option.value) }))
}
