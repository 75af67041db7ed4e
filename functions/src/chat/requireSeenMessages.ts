import { formatMessageContent } from '@domain/chat/appendMessage'
import { chatMessagesQuery } from '@domain/chat/queries'
import type { ChatMessage, Conversation } from '@domain/chat/records'
import { createConflict } from '@domain/core/refusal'
import { readPage } from '@functions/core/database/readRecords'
import type { Transaction } from '@functions/core/database/Transaction'

/**
 * Throws a conflict if anyone but `userId` wrote after `lastSeenSentAt`. `conversation` is as it was
 * before the command, which writes it, so no message can slip in between this check and the commit.
 */
export async function requireSeenMessages(
  { firestore }: Transaction,
  conversation: Conversation,
  userId: string,
  lastSeenSentAt: number | undefined,
): Promise<void> {
  const { id: conversationId, businessId, kind, lastSenderId } = conversation
  const lastWrittenAt = Math.max(
    conversation.lastCustomerMessageAt ?? 0,
    conversation.lastReplyAt ?? 0,
  )
  // The user's own last message has passed this check for everything before it.
  if (kind === 'team' || lastSenderId === userId) return
  if (lastSeenSentAt === undefined || lastWrittenAt <= lastSeenSentAt) return

  const isUnseen = ({ sentAt, senderId, isAutomatic }: ChatMessage): boolean =>
    sentAt > lastSeenSentAt && senderId !== userId && !isAutomatic
  const query = chatMessagesQuery({ businessId, conversationId, sentAt: lastWrittenAt })
  const messages = (await readPage(firestore, query)).filter(isUnseen).reverse()
  throw createConflict('There are new messages in this conversation.', {
    details: messages.map((message) => ({
      label: `${message.senderName} wrote`,
      text: formatMessageContent(message),
    })),
    override: { lastSeenSentAt: lastWrittenAt },
  })
}
