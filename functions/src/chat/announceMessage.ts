import { getCustomerTitle } from '@domain/chat/conversationTitle'
import type { ChatMessage, Conversation } from '@domain/chat/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { saveActivity } from '@functions/members/activities'
import { queuePush } from '@functions/push/queuePush'

/** Pushes a customer's message to all staff, and a team message to the other participants. */
export function queueChatPush(
  transaction: Transaction,
  conversation: Conversation,
  { senderId, senderName, isFromCustomer }: ChatMessage,
): void {
  queuePush(transaction, {
    type: 'chat',
    refId: conversation.id,
    title: conversation.title ? `${senderName} in ${conversation.title}` : senderName,
    body: conversation.preview,
    recipientIds: isFromCustomer ? null : conversation.participantIds,
    actorId: isFromCustomer ? null : senderId,
  })
}

/** Puts the newest message of a member chat or an SMS thread on the timeline. */
export function saveChatActivity(
  transaction: Transaction,
  conversation: Conversation,
): Promise<void> {
  return saveActivity(transaction, {
    kind: 'chat',
    refId: conversation.id,
    memberId: conversation.memberId,
    customerName: getCustomerTitle(conversation),
    summary: `${conversation.kind === 'sms' ? 'SMS' : 'Chat'}: ${conversation.preview}`,
    at: conversation.lastMessageAt,
  })
}
