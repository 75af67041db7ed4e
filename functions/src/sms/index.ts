import { getSmsThreadId } from '@domain/chat/conversationIds'
import { retrySms, sendChatMessage } from '@domain/chat/messageCommands'
import { chatMessageCollection, conversationCollection } from '@domain/chat/records'
import { startSmsThread } from '@domain/chat/startCommands'
import { getCustomerFields } from '@domain/members/customer'
import type { ServerArea } from '@functions/core/area'
import { handleCommand } from '@functions/core/commands/handlers'
import { findMemberByPhone } from './findMemberByPhone'
import { queueSms, sendSmsJob } from './sendSmsJob'
import { smsConnectionTest } from './smsConnectionTest'
import { smsSource } from './smsSource'

export const smsArea: ServerArea = {
  commandHandlers: [
    handleCommand(startSmsThread, async ({ phone }, { transaction }) => {
      const threadId = getSmsThreadId(transaction.businessId, phone)
      if (transaction.get(conversationCollection, threadId).memberId !== null) return
      const member = await findMemberByPhone(transaction, phone)
      if (member) transaction.update(conversationCollection, threadId, getCustomerFields(member))
    }),
    handleCommand(sendChatMessage, ({ conversationId, messageId }, { transaction }) => {
      if (transaction.get(conversationCollection, conversationId).kind !== 'sms') return
      queueSms(transaction, messageId)
    }),
    handleCommand(retrySms, ({ messageId }, { transaction, previous }) => {
      if (previous.get(chatMessageCollection, messageId).status !== 'failed') return
      queueSms(transaction, messageId)
    }),
  ],
  jobs: [sendSmsJob],
  webhookSources: [smsSource],
  connectionTests: [smsConnectionTest],
}
