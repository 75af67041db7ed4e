import { getSmsThreadId } from '@domain/chat/conversationIds'
import { chatMessageCollection, conversationCollection } from '@domain/chat/records'
import { parsePhone } from '@domain/core/values/phone'
import { getCustomerFields } from '@domain/members/customer'
import { isOptedOutAfter } from '@domain/sms/optOut'
import { receiveCustomerMessage } from '@functions/chat/receiveCustomerMessage'
import { deriveId } from '@functions/core/database/deriveId'
import type { Transaction } from '@functions/core/database/Transaction'
import type { WebhookResult } from '@functions/webhooks/webhookSource'
import { findMemberByPhone } from './findMemberByPhone'
import type { ReceivedEvent } from './smsEvents'

export async function ingestSms(
  transaction: Transaction,
  { id: eventId, payload: { sender, message: text } }: ReceivedEvent,
): Promise<WebhookResult> {
  if (text === '') return { ignored: true }
  const { businessId } = transaction
  // Null for a short code or a sender name, which cannot receive a reply.
  const phone = parsePhone(sender, (await transaction.loadBusiness()).country)
  const conversationId =
    phone === null ? deriveId(businessId, 'smsSender', sender) : getSmsThreadId(businessId, phone)
  const messageId = deriveId(businessId, 'sms', eventId)
  const result = { collection: chatMessageCollection.name, id: messageId }
  const [storedMessage, thread] = await Promise.all([
    transaction.load(chatMessageCollection, messageId),
    transaction.load(conversationCollection, conversationId),
  ])
  if (storedMessage) return result

  const member =
    phone === null ? undefined : await findMemberByPhone(transaction, phone, thread?.memberId)
  await receiveCustomerMessage(
    transaction,
    { id: messageId, conversationId, text, attachmentIds: [] },
    {
      kind: 'sms',
      phone,
      isOptedOut: phone !== null && isOptedOutAfter(text, thread?.isOptedOut ?? false),
      ...(phone === null && { customerName: sender }),
      ...(member && getCustomerFields(member)),
    },
  )
  return result
}
