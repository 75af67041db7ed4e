import type { ThreadProgress } from '@domain/mail/threadProgress'
import { createMessagesQuery } from '@domain/mailThreads/messageQueries'
import type { ThreadLink, ThreadMessage } from '@domain/mailThreads/threadMessage'
import { readPages } from '@functions/core/database/readRecords'
import type { Transaction } from '@functions/core/database/Transaction'

interface ThreadHistory {
  progress: Omit<ThreadProgress, 'lastMessageId' | 'latestWriters'>
  firstReply: ThreadMessage | undefined
}

/** Derives from a thread's stored messages the fields that the first release did not keep. */
export async function readThreadHistory(
  { firestore, businessId }: Transaction,
  link: ThreadLink,
  thread: ThreadProgress,
): Promise<ThreadHistory> {
  const failedMessageIds = new Set(thread.failedMessageIds)
  const unansweredAddresses = new Set<string>()
  let storedCount = 0
  let firstUnansweredAt: number | null = null
  let firstReply: ThreadMessage | undefined
  // Newest first.
  for await (const page of readPages(firestore, createMessagesQuery(businessId, link))) {
    storedCount += page.length
    for (const message of page.filter(({ kind }) => kind === 'normal')) {
      const { direction, deliveryStatus, isHeld } = message
      if (direction === 'out' && deliveryStatus !== 'failed' && !isHeld) firstReply = message
      if (firstReply) continue
      if (direction === 'in') {
        firstUnansweredAt = message.createdAt
        unansweredAddresses.add(message.replyTo ?? message.from)
      }
      if (deliveryStatus === 'failed') failedMessageIds.add(message.id)
    }
  }
  const messageCount = Math.max(storedCount, thread.messageCount)
  return {
    progress: {
      messageCount,
      firstUnansweredAt,
      unansweredAddresses: [...unansweredAddresses],
      failedMessageIds: [...failedMessageIds],
    },
    firstReply,
  }
}
