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
