import { getNewPhone } from '@domain/chat/access'
import { getSmsThreadId } from '@domain/chat/conversationIds'
import { sendChatMessage } from '@domain/chat/messageCommands'
import { chatMessageCollection, conversationCollection } from '@domain/chat/records'
import { dismissFailedSms, readdressSms, retrySms } from '@domain/chat/smsCommands'
import { startSmsThread } from '@domain/chat/startCommands'
import { createConflict } from '@domain/core/refusal'
import { formatPhone } from '@domain/core/values/phone'
import { getCustomerFields } from '@domain/members/customer'
import { saveChatActivity } from '@functions/chat/announceMessage'
import { loadConversationMember } from '@functions/chat/conversationMember'
import { handleCommand, type CommandHandler } from '@functions/core/commands/handlers'
import type { Transaction } from '@functions/core/database/Transaction'
import { clearFailure } from '@functions/failures/failures'
import { findMemberByPhone } from './findMemberByPhone'
import { getSmsFailureKey } from './recordSmsFailure'
import { takeRetainedOptOut } from './retainedOptOuts'
import { queueSms } from './sendSmsJob'

interface SmsRequest {
  conversationId: string
  messageId: string
  isOldNumberAllowed: boolean
}

/** Gives a thread that staff started its number's retained opt-out and its member. */
async function completeThread(transaction: Transaction, phone: string): Promise<void> {
  const threadId = getSmsThreadId(transaction.businessId, phone)
  const optOut = await takeRetainedOptOut(transaction, threadId)
  if (optOut) transaction.update(conversationCollection, threadId, optOut)
  if (transaction.get(conversationCollection, threadId).memberId !== null) return
  const member = await findMemberByPhone(transaction, phone)
  if (member) transaction.update(conversationCollection, threadId, getCustomerFields(member))
}

/** For a thread that a text from staff has created. */
async function linkNewThread(
  transaction: Transaction,
  threadId: string,
  phone: string,
): Promise<void> {
  await completeThread(transaction, phone)
  await saveChatActivity(transaction, transaction.get(conversationCollection, threadId))
}

/** Queues the text, or throws a conflict if its member's number has been corrected. */
async function submitSms(
  transaction: Transaction,
  { conversationId, messageId, isOldNumberAllowed }: SmsRequest,
): Promise<void> {
  const thread = transaction.get(conversationCollection, conversationId)
  if (thread.kind !== 'sms') return
  const newPhone = getNewPhone(thread, await loadConversationMember(transaction, thread))
  if (newPhone && !isOldNumberAllowed) {
    throw createConflict('This text would go to the member’s old phone number.', {
      details: [{ label: 'New phone number', text: formatPhone(newPhone) }],
      override: { isOldNumberAllowed: true },
    })
  }
  queueSms(transaction, { messageId, isOldNumberAllowed })
}

function clearSmsFailure(transaction: Transaction, messageId: string): Promise<void> {
  const message = transaction.get(chatMessageCollection, messageId)
  return clearFailure(transaction, getSmsFailureKey(message))
}

export const smsCommandHandlers: CommandHandler[] = [
  handleCommand(startSmsThread, ({ phone }, { transaction }) => completeThread(transaction, phone)),
  handleCommand(sendChatMessage, async (payload, { transaction }) => {
    const { id, phone } = transaction.get(conversationCollection, payload.conversationId)
    if (payload.shouldRestart && phone !== null) await linkNewThread(transaction, id, phone)
    await submitSms(transaction, payload)
  }),
  handleCommand(retrySms, async (payload, { transaction, previous }) => {
    const { messageId } = payload
    const { status } = transaction.get(chatMessageCollection, messageId)
    if (status === previous.get(chatMessageCollection, messageId).status) return
    await submitSms(transaction, payload)
    await clearSmsFailure(transaction, messageId)
  }),
  handleCommand(
    readdressSms,
    async ({ messageId, newMessageId, phone }, { transaction, previous }) => {
      const copy = transaction.find(chatMessageCollection, newMessageId)
      if (!copy || previous.find(chatMessageCollection, newMessageId)) return
      await linkNewThread(transaction, copy.conversationId, phone)
      queueSms(transaction, { messageId: copy.id, isOldNumberAllowed: true })
      await clearSmsFailure(transaction, messageId)
    },
  ),
  handleCommand(dismissFailedSms, ({ messageId }, { transaction }) =>
    clearSmsFailure(transaction, messageId),
  ),
]
