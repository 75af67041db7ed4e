import { z } from 'zod'
import { MAX_CHAT_TEXT_LENGTH } from '@domain/chat/appendMessage'
import { getMemberChatId } from '@domain/chat/conversationIds'
import { chatMessageCollection, conversationCollection } from '@domain/chat/records'
import { createTextSchema } from '@domain/core/values/text'
import { customerSchema, getCustomerFields } from '@domain/members/customer'
import { deriveId } from '@functions/core/database/deriveId'
import { resolveMember } from '@functions/members/resolveMember'
import { sourceIdSchema } from '@functions/webhooks/eventFields'
import { defineStorefrontEventHandler } from '@functions/webhooks/storefrontSource'
import { isMessageErased } from './erasedMessages'
import { receiveCustomerMessage } from './receiveCustomerMessage'

export const chatMessageEventHandler = defineStorefrontEventHandler({
  type: 'chatMessage',
  schema: z.object({
    id: sourceIdSchema,
    customer: customerSchema,
    text: createTextSchema(MAX_CHAT_TEXT_LENGTH, 'Expected a text that is not empty'),
  }),
  async ingest({ id: eventId, customer, text }, transaction) {
    const id = deriveId(transaction.businessId, 'chatMessage', eventId)
    const result = { collection: chatMessageCollection.name, id }
    const [storedMessage, isErased] = await Promise.all([
      transaction.load(chatMessageCollection, id),
      isMessageErased(transaction, id),
    ])
    if (storedMessage || isErased) return result

    const member = await resolveMember(transaction, customer, transaction.now)
    const conversationId = getMemberChatId(member.id)
    await transaction.load(conversationCollection, conversationId)
    await receiveCustomerMessage(
      transaction,
      { id, conversationId, text, attachmentIds: [] },
      // The customer did not write from the chat page, so the next reply is mailed at once.
      { kind: 'member', ...getCustomerFields(member), linkMailedAt: null },
    )
    return result
  },
})
