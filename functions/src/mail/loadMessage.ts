import {
  MESSAGE_COLLECTIONS,
  type MessageLink,
  type ThreadMessage,
} from '@domain/mailThreads/threadMessage'
import type { Transaction } from '@functions/core/database/Transaction'

/** Also finds an inbox message that a conversion has since moved to a ticket. */
export async function loadMessage(
  transaction: Transaction,
  { threadKind, messageId }: MessageLink,
): Promise<ThreadMessage | undefined> {
  return (
    (await transaction.load(MESSAGE_COLLECTIONS[threadKind], messageId)) ??
    transaction.load(MESSAGE_COLLECTIONS.ticket, messageId)
  )
}
