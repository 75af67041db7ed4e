import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { createPreview, formatCount } from '@domain/core/values/text'
import { chatMessageCollection, conversationCollection, type ChatMessage } from './records'

export const MAX_CHAT_TEXT_LENGTH = 10_000

export type NewChatMessage = Pick<
  ChatMessage,
  'id' | 'conversationId' | 'senderId' | 'senderName' | 'isFromCustomer' | 'text' | 'attachmentIds'
>

/** Stores the message as the newest of its conversation, and updates the conversation's counts. */
export function appendMessage(records: ChangeSet, { id, ...fields }: NewChatMessage): ChatMessage {
  const { conversationId, senderId, isFromCustomer, text, attachmentIds } = fields
  const conversation = records.get(conversationCollection, conversationId)
  const { sentCounts } = conversation
  // Strictly increasing within a conversation, so the order does not depend on any clock.
  const sentAt = Math.max(records.now, conversation.lastMessageAt + 1)
  const senderChanges = isFromCustomer
    ? {
        lastSenderId: null,
        lastCustomerMessageAt: sentAt,
        unreadCount: conversation.unreadCount + 1,
        customerMessageCount: conversation.customerMessageCount + 1,
      }
    : {
        lastSenderId: senderId,
        hasFailedMessage: false,
        sentCounts: { ...sentCounts, [senderId]: (sentCounts[senderId] ?? 0) + 1 },
      }
  records.update(conversationCollection, conversationId, {
    ...senderChanges,
    preview: createPreview(text) || formatCount(attachmentIds.length, 'attachment'),
    lastMessageAt: sentAt,
  })
  const isOutboundSms = conversation.kind === 'sms' && !isFromCustomer
  const status = isOutboundSms ? 'sending' : 'sent'
  return records.create(chatMessageCollection, id, { ...fields, sentAt, status })
}
