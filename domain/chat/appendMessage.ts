import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { createPreview, formatCount } from '@domain/core/values/text'
import { parseOptOutKeyword } from '@domain/sms/optOut'
import {
  chatMessageCollection,
  conversationCollection,
  type ChatMessage,
  type Conversation,
} from './records'

export const MAX_CHAT_TEXT_LENGTH = 10_000

export type NewChatMessage = Pick<
  ChatMessage,
  'id' | 'conversationId' | 'senderId' | 'senderName' | 'isFromCustomer' | 'text' | 'attachmentIds'
> &
  Partial<Pick<ChatMessage, 'notice'>>

/** Stores the message as the newest of its conversation, and updates the conversation's counts. */
export function appendMessage(records: ChangeSet, message: NewChatMessage): ChatMessage {
  const { id, ...fields } = message
  const { conversationId, senderId, isFromCustomer, text } = fields
  const conversation = records.get(conversationCollection, conversationId)
  const sentAt = getNextSentAt(records, conversation)
  records.update(conversationCollection, conversationId, {
    ...(isFromCustomer
      ? getCustomerChanges(conversation, text, sentAt)
      : getStaffChanges(conversation, senderId, sentAt)),
    preview: createPreview(formatMessageContent(message)),
    lastMessageAt: sentAt,
  })
  const isOutboundSms = conversation.kind === 'sms' && !isFromCustomer
  return records.create(chatMessageCollection, id, {
    ...fields,
    sentAt,
    status: isOutboundSms ? 'sending' : 'sent',
    questionReceivedAt: isOutboundSms ? conversation.firstUnansweredAt : null,
  })
}

/** Stores a reply that nobody wrote. The customer keeps waiting, and it is never mailed. */
export function appendAutomaticMessage(
  records: ChangeSet,
  { id, ...fields }: Pick<ChatMessage, 'id' | 'conversationId' | 'senderName' | 'text'>,
): ChatMessage {
  const conversation = records.get(conversationCollection, fields.conversationId)
  const sentAt = getNextSentAt(records, conversation)
  records.update(conversationCollection, conversation.id, { lastMessageAt: sentAt })
  return records.create(chatMessageCollection, id, {
    ...fields,
    senderId: 'automatic',
    isAutomatic: true,
    attachmentIds: [],
    sentAt,
    status: 'sent',
  })
}

export function formatMessageContent({ text, attachmentIds, notice }: NewChatMessage): string {
  if (text !== '') return text
  return attachmentIds.length > 0 ? formatCount(attachmentIds.length, 'attachment') : (notice ?? '')
}

/** Strictly increasing within a conversation, so the order does not depend on any clock. */
function getNextSentAt({ now }: ChangeSet, { lastMessageAt }: Conversation): number {
  return Math.max(now, lastMessageAt + 1)
}

function getCustomerChanges(
  conversation: Conversation,
  text: string,
  sentAt: number,
): Partial<Conversation> {
  const isKeyword = conversation.kind === 'sms' && parseOptOutKeyword(text) !== undefined
  return {
    lastSenderId: null,
    lastCustomerMessageAt: sentAt,
    firstUnansweredAt: conversation.firstUnansweredAt ?? (isKeyword ? null : sentAt),
    unreadCount: conversation.unreadCount + 1,
    customerMessageCount: conversation.customerMessageCount + 1,
  }
}

function getStaffChanges(
  { sentCounts }: Conversation,
  senderId: string,
  sentAt: number,
): Partial<Conversation> {
  return {
    lastSenderId: senderId,
    lastReplyAt: sentAt,
    firstUnansweredAt: null,
    sentCounts: { ...sentCounts, [senderId]: (sentCounts[senderId] ?? 0) + 1 },
  }
}
