import type { FetchMessageObject } from 'imapflow'
import { DAY_MS, MINUTE_MS } from '@domain/core/values/time'
import type { AccountCursor } from './records'

const SERVER_CLOCK_TOLERANCE_MS = 10 * MINUTE_MS
const SENDER_CLOCK_TOLERANCE_MS = 7 * DAY_MS
/** Junk folders are emptied after this time, so a mail that is rescued from one is younger. */
const MAX_NEW_MAIL_AGE_MS = 30 * DAY_MS

type DatedMessage = Pick<FetchMessageObject, 'internalDate' | 'headers' | 'envelope'>

/** When the message entered the mailbox. A restore from a backup can reset this time. */
export function getInternalTime({ internalDate }: DatedMessage): number {
  return internalDate instanceof Date ? internalDate.getTime() : Date.now()
}

/** Whether the message was delivered before the connection, or long before the last poll. */
export function isOldMessage(
  message: DatedMessage,
  { startedAt, polledAt }: Pick<AccountCursor, 'startedAt' | 'polledAt'>,
): boolean {
  const cutoff = Math.max(startedAt - SERVER_CLOCK_TOLERANCE_MS, polledAt - MAX_NEW_MAIL_AGE_MS)
  return getInternalTime(message) < cutoff || getLatestHeaderTime(message) < cutoff
}

/** The last server's Received time, or else a time by which the sender's Date has surely passed. */
function getLatestHeaderTime({ headers, envelope }: DatedMessage): number {
  const unfolded = headers?.toString().replace(/\r?\n[ \t]/g, ' ') ?? ''
  const received = /^Received:.*;([^;\r\n]+)$/im.exec(unfolded)?.[1] ?? ''
  const sentAt = new Date(envelope?.date ?? NaN).getTime()
  return Date.parse(received) || sentAt + SENDER_CLOCK_TOLERANCE_MS || Infinity
}
