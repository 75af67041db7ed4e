import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { conversationCollection, type ChatMessage, type Conversation } from './records'

const MAX_FAILED_ID_COUNT = 100

/** Whether a text or a mailed reply did not arrive, and staff have not dealt with that. */
export function hasDeliveryFailure({ hasFailedMessage, linkFailureReason }: Conversation): boolean {
  return hasFailedMessage || linkFailureReason !== null
}

/** Adds the text to, or removes it from, those for which the list marks its thread. */
export function setFailureMark(
  records: ChangeSet,
  { id, conversationId }: ChatMessage,
  isMarked: boolean,
): void {
  const thread = records.get(conversationCollection, conversationId)
  const otherIds = thread.failedMessageIds.filter((otherId) => otherId !== id)
  const failedMessageIds = isMarked ? [...otherIds, id].slice(-MAX_FAILED_ID_COUNT) : otherIds
  records.update(conversationCollection, conversationId, {
    failedMessageIds,
    hasFailedMessage: failedMessageIds.length > 0,
  })
}

/** After `failed` did not arrive, the customer waits again, unless staff have acted since. */
export function resumeWait(records: ChangeSet, failed: ChatMessage): void {
  const thread = records.get(conversationCollection, failed.conversationId)
  const lastActionAt = Math.max(thread.lastReplyAt ?? 0, thread.resolvedAt ?? 0)
  if (failed.questionReceivedAt === null || lastActionAt > failed.sentAt) return
  records.update(conversationCollection, thread.id, {
    firstUnansweredAt: failed.questionReceivedAt,
  })
}

/** For a failed text that is sent again or has arrived. Only a later customer message still waits. */
export function revertFailure(records: ChangeSet, message: ChatMessage): void {
  setFailureMark(records, message, false)
  const { id, firstUnansweredAt, lastCustomerMessageAt } = records.get(
    conversationCollection,
    message.conversationId,
  )
  if (firstUnansweredAt === null || firstUnansweredAt >= message.sentAt) return
  const hasLaterQuestion = (lastCustomerMessageAt ?? 0) > message.sentAt
  records.update(conversationCollection, id, {
    firstUnansweredAt: hasLaterQuestion ? lastCustomerMessageAt : null,
  })
}
