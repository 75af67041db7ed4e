import { z } from 'zod'
import { idSchema } from '@domain/core/values/ids'
import { timestampSchema } from '@domain/core/values/time'
import type { MailMessage } from './records'

export const MAX_THREADS_PER_COMMAND = 100
const MAX_UNANSWERED_ADDRESS_COUNT = 10

/** The fields in which a ticket or an inbox thread tracks its messages. */
export const threadProgressSchema = z.object({
  /** The number of the latest message. Notes and automatic mail count too. */
  messageCount: z.int().default(0),
  lastMessageId: z.string().nullable().default(null),
  /** The last two different writers, which is enough to find the last one besides any given user. */
  latestWriters: z
    .array(z.object({ authorId: z.string().nullable(), messageNumber: z.int() }))
    .default([]),
  /** When the first customer message since the last answer arrived. */
  firstUnansweredAt: timestampSchema.nullable().default(null),
  /** Who has written since `firstUnansweredAt`. */
  unansweredAddresses: z.array(z.string()).default([]),
  /** The outbound messages that were not delivered and have not been sent again. */
  failedMessageIds: z.array(z.string()).default([]),
})
export type ThreadProgress = z.infer<typeof threadProgressSchema>

export const threadIdsSchema = z.array(idSchema).min(1).max(MAX_THREADS_PER_COMMAND)

/** The thread's confirmed `messageCount` as a command's author saw it. */
export const lastSeenCountSchema = z.int().nonnegative().optional()
export const lastSeenCountsSchema = z.record(idSchema, z.int().nonnegative()).optional()

/** Whether a person other than `userId` wrote a message after number `lastSeenCount`. */
export function hasUnseenMessages(
  { latestWriters }: ThreadProgress,
  lastSeenCount: number | undefined,
  userId: string | null,
): boolean {
  return latestWriters.some(
    ({ authorId, messageNumber }) =>
      messageNumber > (lastSeenCount ?? Infinity) && (authorId === null || authorId !== userId),
  )
}

export function isUnseenMessage(
  { kind, number, authorId }: MailMessage,
  lastSeenCount: number,
  userId: string,
): boolean {
  return kind === 'normal' && (number ?? 0) > lastSeenCount && authorId !== userId
}

/** The fields that the thread's next message takes from it. */
export function getNextMessageFields(
  thread: ThreadProgress,
): Pick<MailMessage, 'number' | 'questionReceivedAt'> {
  return { number: thread.messageCount + 1, questionReceivedAt: thread.firstUnansweredAt }
}

/** The thread's changes for a new message. An answer also needs `getAnsweredFields`. */
export function countMessage(
  thread: ThreadProgress,
  message: MailMessage,
): Partial<ThreadProgress> {
  const { id, kind, direction, authorId, replyTo, from, createdAt } = message
  if (kind !== 'normal') return { messageCount: thread.messageCount + 1, lastMessageId: id }
  const addresses = [...new Set([...thread.unansweredAddresses, replyTo ?? from])]
  return {
    ...countWriter(thread, authorId),
    lastMessageId: id,
    ...(direction === 'in' && {
      firstUnansweredAt: thread.firstUnansweredAt ?? createdAt,
      unansweredAddresses: addresses.slice(0, MAX_UNANSWERED_ADDRESS_COUNT),
    }),
  }
}

/** `authorId` is null for anyone who wrote outside the app. */
export function countWriter(
  thread: ThreadProgress,
  authorId: string | null,
): Pick<ThreadProgress, 'messageCount' | 'latestWriters'> {
  const messageCount = thread.messageCount + 1
  const otherWriters = thread.latestWriters.filter((writer) => writer.authorId !== authorId)
  return {
    messageCount,
    latestWriters: [...otherWriters.slice(-1), { authorId, messageNumber: messageCount }],
  }
}

/** A mail to a third party, such as a supplier, leaves the customer unanswered. */
export function getAnsweredFields(
  thread: ThreadProgress,
  { to, cc }: Pick<MailMessage, 'to' | 'cc'>,
  customerEmail: string | null,
): Pick<ThreadProgress, 'firstUnansweredAt' | 'unansweredAddresses'> {
  const recipients = [...to, ...cc]
  const unansweredAddresses =
    customerEmail === null || recipients.includes(customerEmail)
      ? []
      : thread.unansweredAddresses.filter((address) => !recipients.includes(address))
  return {
    unansweredAddresses,
    firstUnansweredAt: unansweredAddresses.length > 0 ? thread.firstUnansweredAt : null,
  }
}

export function getEarliestTime(...timestamps: (number | null)[]): number | null {
  const knownTimestamps = timestamps.filter((timestamp) => timestamp !== null)
  return knownTimestamps.length > 0 ? Math.min(...knownTimestamps) : null
}
