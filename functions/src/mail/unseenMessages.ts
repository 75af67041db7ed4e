import { PAGE_SIZE } from '@domain/core/query/query'
import { createConflict, type ConflictDetail } from '@domain/core/refusal'
import { truncateText } from '@domain/core/values/text'
import { hasUnseenMessages, isUnseenMessage } from '@domain/mail/threadProgress'
import { createMessagesQuery } from '@domain/mailThreads/messageQueries'
import {
  THREAD_COLLECTIONS,
  type ThreadLink,
  type ThreadMessage,
} from '@domain/mailThreads/threadMessage'
import type { CommandHandlerContext } from '@functions/core/commands/handlers'
import { readPage } from '@functions/core/database/readRecords'
import { loadCurrentThread } from './loadCurrentThread'

export const UNSEEN_MESSAGES_REFUSAL = 'There is a new message that you have not seen.'

const MAX_READ_MESSAGE_COUNT = 200
const MAX_QUOTED_MESSAGE_COUNT = 10
const MAX_QUOTED_LENGTH = 600

interface UnseenMessages {
  details: ConflictDetail[]
  /** The `lastSeenMessageCount` that accepts them. */
  messageCount: number
}

/** What others wrote in the thread, or in its follow-up ticket, after message `lastSeenCount`. */
export async function findUnseenMessages(
  context: CommandHandlerContext,
  link: ThreadLink,
  lastSeenCount: number | undefined,
): Promise<UnseenMessages | undefined> {
  if (lastSeenCount === undefined) return undefined
  const { transaction, previous, caller } = context
  const current = await loadCurrentThread(transaction, link, previous)
  if (!current) return undefined
  const { thread, messageOffset } = current
  const original = previous.find(THREAD_COLLECTIONS[link.kind], link.id)
  const isOutdated =
    (original && hasUnseenMessages(original, lastSeenCount, caller.userId)) ||
    hasUnseenMessages(thread, lastSeenCount + messageOffset, caller.userId)
  if (!isOutdated) return undefined

  const followUpId =
    'followUpTicketId' in thread && thread.status === 'closed' && thread.followUpTicketId
  const [messages, followUpMessages] = await Promise.all([
    readUnseenMessages(context, current.link, lastSeenCount + messageOffset, thread.messageCount),
    followUpId ? readUnseenMessages(context, { kind: 'ticket', id: followUpId }, 0, PAGE_SIZE) : [],
  ])
  // Send anyway accepts only what was quoted. The rest is the next conflict.
  const firstUnquotedNumber = messages[MAX_QUOTED_MESSAGE_COUNT]?.number ?? thread.messageCount + 1
  return {
    details: [messages, followUpMessages]
      .flatMap((list) => list.slice(0, MAX_QUOTED_MESSAGE_COUNT))
      .map(describeMessage),
    messageCount: firstUnquotedNumber - 1 - messageOffset,
  }
}

/** In the order of their numbers, which after a merge is not that of their times. */
async function readUnseenMessages(
  { transaction, caller }: CommandHandlerContext,
  link: ThreadLink,
  lastSeenCount: number,
  messageCount: number,
): Promise<ThreadMessage[]> {
  const limit = Math.min(Math.max(messageCount, PAGE_SIZE), MAX_READ_MESSAGE_COUNT)
  const query = createMessagesQuery(transaction.businessId, link, { limit })
  const messages = await readPage(transaction.firestore, query)
  return messages
    .filter((message) => isUnseenMessage(message, lastSeenCount, caller.userId))
    .sort((first, second) => (first.number ?? 0) - (second.number ?? 0))
}

function describeMessage(message: ThreadMessage): ConflictDetail {
  const labels = {
    in: `Message from ${message.originalSender?.email ?? (message.fromName || message.from)}`,
    out: `Reply to ${message.to.join(', ')}`,
    note: 'Internal note',
  }
  return {
    label: labels[message.direction],
    text: truncateText(message.replyText || message.body, MAX_QUOTED_LENGTH),
    userIds: message.authorId ? [message.authorId] : [],
  }
}

export async function requireSeenThread(
  context: CommandHandlerContext,
  link: ThreadLink,
  lastSeenCount: number | undefined,
): Promise<void> {
  const unseen = await findUnseenMessages(context, link, lastSeenCount)
  if (!unseen) return
  const override = { lastSeenMessageCount: unseen.messageCount }
  throw createConflict(UNSEEN_MESSAGES_REFUSAL, { details: unseen.details, override })
}

/** Throws one conflict for all of the threads `ids` that have unseen messages. */
export async function requireSeenThreads(
  context: CommandHandlerContext,
  kind: ThreadLink['kind'],
  ids: string[],
  lastSeenCounts: Record<string, number> = {},
): Promise<void> {
  const results = await Promise.all(
    ids.map(async (id) => {
      const unseen = await findUnseenMessages(context, { kind, id }, lastSeenCounts[id])
      return unseen ? [{ id, ...unseen }] : []
    }),
  )
  const conflicts = results.flat()
  if (conflicts.length === 0) return
  const counts = Object.fromEntries(conflicts.map(({ id, messageCount }) => [id, messageCount]))
  throw createConflict(UNSEEN_MESSAGES_REFUSAL, {
    details: conflicts.flatMap(({ details }) => details),
    override: { lastSeenMessageCounts: { ...lastSeenCounts, ...counts } },
  })
}
