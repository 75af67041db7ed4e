import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { markThreadAnswered } from '@domain/inbox/appendMessage'
import { getEarliestTime } from '@domain/mail/threadProgress'
import { markTicketAnswered } from '@domain/tickets/appendTicketMessage'
import { updateTicketRecord } from '@domain/tickets/updateTicketRecord'
import { THREAD_COLLECTIONS, type ThreadLink, type ThreadMessage } from './threadMessage'

const MAX_FAILED_MESSAGE_COUNT = 20

export function markAnswered(records: ChangeSet, reply: ThreadMessage): void {
  if ('ticketId' in reply) markTicketAnswered(records, reply)
  else markThreadAnswered(records, reply)
}

export function hasFailedFor(
  { deliveryStatus, undeliveredRecipients }: ThreadMessage,
  address: string,
): boolean {
  if (deliveryStatus !== 'failed') return false
  return undeliveredRecipients.length === 0 || undeliveredRecipients.includes(address)
}

/** Marks the thread and reopens a ticket. A customer who got nothing is unanswered again. */
export function markDeliveryFailed(
  records: ChangeSet,
  { kind, id }: ThreadLink,
  message: ThreadMessage,
): void {
  const thread = records.get(THREAD_COLLECTIONS[kind], id)
  const { questionReceivedAt } = message
  const unreachedAddresses = message.to.filter((address) => hasFailedFor(message, address))
  const isUnanswered = questionReceivedAt !== null && unreachedAddresses.length > 0
  const failedMessageIds = [...new Set([...thread.failedMessageIds, message.id])]
  records.update(THREAD_COLLECTIONS[kind], id, {
    failedMessageIds: failedMessageIds.slice(-MAX_FAILED_MESSAGE_COUNT),
    ...(isUnanswered && {
      firstUnansweredAt: getEarliestTime(thread.firstUnansweredAt, questionReceivedAt),
      unansweredAddresses:
        thread.firstUnansweredAt === null ? unreachedAddresses : thread.unansweredAddresses,
    }),
  })
  if (!('isSpam' in thread) || thread.isSpam) return
  updateTicketRecord(records, id, { status: 'open' })
}

export function clearFailureMarks(
  records: ChangeSet,
  { kind, id }: ThreadLink,
  messageIds: string[],
): void {
  const { failedMessageIds } = records.get(THREAD_COLLECTIONS[kind], id)
  records.update(THREAD_COLLECTIONS[kind], id, {
    failedMessageIds: failedMessageIds.filter((failedId) => !messageIds.includes(failedId)),
  })
}
