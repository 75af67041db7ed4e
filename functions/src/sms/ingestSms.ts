import type { NewChatMessage } from '@domain/chat/appendMessage'
import { getSmsThreadId } from '@domain/chat/conversationIds'
import { chatMessageCollection, conversationCollection } from '@domain/chat/records'
import { parsePhone } from '@domain/core/values/phone'
import { getCustomerFields } from '@domain/members/customer'
import { getOptOutState } from '@domain/sms/optOut'
import { isMessageErased } from '@functions/chat/erasedMessages'
import { receiveCustomerMessage } from '@functions/chat/receiveCustomerMessage'
import { deriveId } from '@functions/core/database/deriveId'
import type { Transaction } from '@functions/core/database/Transaction'
import type { WebhookResult } from '@functions/webhooks/webhookSource'
import { findMemberByPhone } from './findMemberByPhone'
import { getStoredOptOut, takeRetainedOptOut } from './retainedOptOuts'
import { getSender, type IncomingEvent } from './smsEvents'

export type SmsContent = Pick<NewChatMessage, 'id' | 'text' | 'attachmentIds' | 'notice'>

/** Stores `content` once, in the thread of the event's sender. */
export async function ingestSms(
  transaction: Transaction,
  event: IncomingEvent,
  content: SmsContent,
): Promise<WebhookResult> {
  const { businessId, now } = transaction
  const { deviceId, payload } = event
  const sender = getSender(event)
  // Null for a short code or a sender name, which cannot receive a reply.
  const phone = parsePhone(sender, (await transaction.loadBusiness()).country)
  const conversationId =
    phone === null ? deriveId(businessId, 'smsSender', sender) : getSmsThreadId(businessId, phone)
  const result = { collection: chatMessageCollection.name, id: content.id }
  const [storedMessage, thread, isErased] = await Promise.all([
    transaction.load(chatMessageCollection, content.id),
    transaction.load(conversationCollection, conversationId),
    isMessageErased(transaction, content.id),
  ])
  if (storedMessage || isErased) return result

  const member =
    phone === null || thread?.isSecondNumber
      ? undefined
      : await findMemberByPhone(transaction, phone, thread?.memberId)
  const retainedOptOut = thread ? undefined : await takeRetainedOptOut(transaction, conversationId)
  const optOut = retainedOptOut ?? getStoredOptOut(thread)
  await receiveCustomerMessage(
    transaction,
    { ...content, conversationId },
    {
      kind: 'sms',
      phone,
      ...(deviceId && { gatewayDeviceId: deviceId, simNumber: payload.simNumber ?? null }),
      ...(phone === null
        ? { customerName: sender }
        : getOptOutState(optOut, content.text, payload.receivedAt ?? now)),
      ...(member && getCustomerFields(member)),
    },
  )
  return result
}
