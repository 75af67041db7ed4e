import { isAwayReplyDue } from '@domain/away/openingHours'
import { appendAutomaticMessage } from '@domain/chat/appendMessage'
import type { ChatMessage, Conversation } from '@domain/chat/records'
import { HOUR_MS } from '@domain/core/values/time'
import { deriveId } from '@functions/core/database/deriveId'
import type { Transaction } from '@functions/core/database/Transaction'
import { tryConsumeQuota } from '@functions/core/limits/quota'
import { SENDER_QUOTA } from './awayQuotas'

/** A message this soon after a staff reply continues that chat. */
const ONGOING_CHAT_MS = HOUR_MS

/** Outside opening hours, adds the automatic reply to a customer's `message` that starts a chat. */
export async function addAwayChatReply(
  transaction: Transaction,
  { id: conversationId, kind, firstUnansweredAt, lastReplyAt }: Conversation,
  message: ChatMessage,
): Promise<void> {
  const isOngoing = lastReplyAt !== null && transaction.now - lastReplyAt < ONGOING_CHAT_MS
  if (kind !== 'member' || firstUnansweredAt !== message.sentAt || isOngoing) return
  const business = await transaction.loadBusiness()
  if (!isAwayReplyDue(business, transaction.now)) return
  if (!(await tryConsumeQuota(transaction, SENDER_QUOTA, conversationId))) return
  appendAutomaticMessage(transaction, {
    id: deriveId(business.id, 'awayReply', message.id),
    conversationId,
    senderName: business.name,
    text: business.away.replyText,
  })
}
