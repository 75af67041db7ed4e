import type { ChatMessage } from '@domain/chat/records'
import { memoize } from '@domain/core/values/memoize'
import { getDay } from '@domain/core/values/time'

export interface DaySeparator {
  id: string
  day: string
}

/** A day's separator keeps its identity, so its row does not render again. */
const getSeparator = memoize((day: string): DaySeparator => ({ id: `day:${day}`, day }))

/** Follows the oldest message of each day with a separator. `messages` are newest first. */
export function insertDaySeparators(
  messages: ChatMessage[],
  timeZone: string,
): (ChatMessage | DaySeparator)[] {
  const days = messages.map(({ sentAt }) => getDay(sentAt, timeZone))
  return messages.flatMap((message, index) => {
    const day = days[index]
    return day && day !== days[index + 1] ? [message, getSeparator(day)] : [message]
  })
}
