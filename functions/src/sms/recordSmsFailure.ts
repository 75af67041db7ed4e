import {
  chatMessageCollection,
  conversationCollection,
  type ChatMessage,
} from '@domain/chat/records'
import type { Transaction } from '@functions/core/database/Transaction'

/** Also flags the thread, because the sender has usually left it by now. */
export async function recordSmsFailure(
  transaction: Transaction,
  { id, conversationId }: ChatMessage,
  failureReason: string,
): Promise<void> {
  transaction.update(chatMessageCollection, id, {
    status: 'failed',
    failureReason,
    deliveredAt: null,
  })
  if (await transaction.load(conversationCollection, conversationId)) {
    transaction.update(conversationCollection, conversationId, { hasFailedMessage: true })
  }
}
