import { getCustomerTitle } from '@domain/chat/conversationTitle'
import { resumeWait, setFailureMark } from '@domain/chat/failedMessages'
import { chatMessagesQuery } from '@domain/chat/queries'
import {
  chatMessageCollection,
  conversationCollection,
  type ChatMessage,
} from '@domain/chat/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { reportFailure, type FailureKey } from '@functions/failures/failures'

export function getSmsFailureKey({ id, conversationId }: ChatMessage): FailureKey {
  return { link: { kind: 'chat', id: conversationId }, partId: id }
}

/** Marks the text and its thread, and tells its sender, who has usually left the thread by now. */
export async function recordSmsFailure(
  transaction: Transaction,
  message: ChatMessage,
  failureReason: string,
): Promise<void> {
  transaction.update(chatMessageCollection, message.id, {
    status: 'failed',
    failureReason,
    deliveredAt: null,
  })
  const thread = await transaction.load(conversationCollection, message.conversationId)
  if (!thread || message.resentToPhone !== null) return
  setFailureMark(transaction, message, true)
  const messagesQuery = chatMessagesQuery({
    businessId: thread.businessId,
    conversationId: thread.id,
  })
  resumeWait(transaction, thread.id, await transaction.loadQuery(messagesQuery))
  const title = `Text not delivered to ${getCustomerTitle(thread)}`
  const subject = { ...getSmsFailureKey(message), title, authorId: message.senderId }
  await reportFailure(transaction, subject, failureReason)
}
