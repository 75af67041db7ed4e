import { appendMessage, type NewChatMessage } from '@domain/chat/appendMessage'
import { getCustomerTitle } from '@domain/chat/conversationTitle'
import { conversationCollection, type ChatMessage } from '@domain/chat/records'
import { saveConversation, type ConversationDetails } from '@domain/chat/startCommands'
import { memberCollection } from '@domain/members/records'
import { addAwayChatReply } from '@functions/away/addAwayChatReply'
import type { Transaction } from '@functions/core/database/Transaction'
import { queueChatPush, saveChatActivity } from './announceMessage'

type CustomerMessage = Pick<
  NewChatMessage,
  'id' | 'conversationId' | 'text' | 'attachmentIds' | 'notice'
>

/**
 * Stores a message from the storefront, the chat page or the SMS gateway, and notifies staff. The
 * caller has loaded the conversation, which is created if it does not exist.
 */
export async function receiveCustomerMessage(
  transaction: Transaction,
  content: CustomerMessage,
  details: ConversationDetails,
): Promise<ChatMessage> {
  const saved = saveConversation(transaction, content.conversationId, details)
  const { memberId } = saved
  if (memberId !== null && (await transaction.load(memberCollection, memberId))) {
    transaction.update(memberCollection, memberId, { lastActiveAt: transaction.now })
  }
  const message = appendMessage(transaction, {
    ...content,
    senderId: memberId ?? 'guest',
    senderName: getCustomerTitle(saved),
    isFromCustomer: true,
  })
  const conversation = transaction.get(conversationCollection, content.conversationId)
  queueChatPush(transaction, conversation, message)
  await saveChatActivity(transaction, conversation)
  await addAwayChatReply(transaction, conversation, message)
  return message
}
