import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { getEarliestTime } from '@domain/mail/threadProgress'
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

/** The customer waits again if each reply since a question has failed. `messages` is newest first. */
export function resumeWait(
  records: ChangeSet,
  conversationId: string,
  messages: ChatMessage[],
): void {
  const { resolvedAt } = records.get(conversationCollection, conversationId)
  const replies = messages.filter((message) => !message.isFromCustomer && !message.isAutomatic)
  const lastAnswer = replies.find(
    (reply) => reply.status !== 'failed' || reply.resentToPhone !== null,
  )
  const answeredAt = Math.max(lastAnswer?.sentAt ?? 0, resolvedAt ?? 0)
  const firstUnansweredAt = getEarliestTime(
    ...replies.filter(({ sentAt }) => sentAt > answeredAt).map((reply) => reply.questionReceivedAt),
  )
  if (firstUnansweredAt === null) return
  records.update(conversationCollection, conversationId, { firstUnansweredAt })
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
