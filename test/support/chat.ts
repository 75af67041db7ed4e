import { randomInt, randomUUID } from 'node:crypto'
import { STAND_IN_ORIGIN } from '@dev/addresses'
import { runCommand } from '@dev/client/callables'
import { listStoredRecords, readStoredRecord } from '@dev/client/database'
import { fetchLocal } from '@dev/client/fetchLocal'
import { buildReceivedSms, sendSmsEvent } from '@dev/client/sms'
import { deliverWebhook } from '@dev/client/webhooks'
import { waitUntil } from '@dev/waitUntil'
import { chatMessageCollection, conversationCollection } from '@domain/chat/records'
import { failureCollection } from '@domain/failures/records'
import { createTestEmail } from './builders'

export function readConversation(conversationId) {
  return readStoredRecord(conversationCollection, conversationId)
}

export async function readConversationId(messageId) {
  return (await readStoredRecord(chatMessageCollection, messageId)).conversationId
}

/** Delivers a `chatMessage` storefront event, and returns the id of its conversation. */
export async function receiveChatMessage(
  business,
  text,
  customer = { name: 'Maria Member', email: createTestEmail() },
) {
  const event = { type: 'chatMessage', id: randomUUID(), customer, text }
  return readConversationId(await deliverWebhook(business.id, 'storefront', event))
}

/** Delivers a text from the gateway, and returns the id of its thread. */
export async function receiveSms(business, sender, text) {
  const { body } = await sendSmsEvent(business.id, buildReceivedSms(sender, text))
  return readConversationId(body.id)
}

/** Runs one of the start commands as the owner, and returns the conversation's id. */
export async function startConversation(business, type, payload) {
  const { records } = await runCommand(business.owner, business.id, type, payload)
  return records.find(({ collection }) => collection === 'conversations').record.id
}

export function startTestGroup(business, colleagues, title = 'Packing') {
  const participantIds = [business.owner, ...colleagues].map(({ id }) => id)
  const payload = { conversationId: randomUUID(), participantIds, title }
  return startConversation(business, 'startGroupChat', payload)
}

/** Sends as the owner unless `sender` is given, and returns the message's id. */
export async function sendStaffMessage(
  business,
  conversationId,
  text,
  { sender = business.owner, ...fields } = {},
) {
  const payload = { conversationId, messageId: randomUUID(), text, ...fields }
  await runCommand(sender, business.id, 'sendChatMessage', payload)
  return payload.messageId
}

export function listChatFailures(conversationId) {
  return listStoredRecords(failureCollection, { refId: conversationId })
}

/** The texts of the stored messages, in the conversation's order. */
export async function listMessageTexts(conversationId) {
  const messages = await listStoredRecords(chatMessageCollection, { conversationId })
  return messages.sort((first, second) => first.sentAt - second.sentAt).map(({ text }) => text)
}

/** Messages `Message 1` to `Message <count>` from the customer, for `insertStoredRecords`. */
export function buildHistory(business, conversationId, count, firstSentAt = Date.UTC(2024, 2, 5)) {
  return Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    businessId: business.id,
    conversationId,
    senderId: 'guest',
    isFromCustomer: true,
    text: `Message ${index + 1}`,
    attachmentIds: [],
    sentAt: firstSentAt + index,
    status: 'sent',
  }))
}

export function waitForMessageStatus(messageId, expectedStatus) {
  return waitUntil(async () => {
    const message = await readStoredRecord(chatMessageCollection, messageId)
    return message.status === expectedStatus && message
  })
}

/** A number that no other test uses, so that the shared gateway can be searched by it. */
export function createTestPhone() {
  return `+1${randomInt(300, 1000)}555${randomInt(1000, 10_000)}`
}

/** What the stand-in gateway has accepted for `phone`, oldest first. */
export async function listGatewayMessages(phone) {
  const response = await fetchLocal(`${STAND_IN_ORIGIN}/sms/messages`)
  return JSON.parse(await response.text()).filter(({ phoneNumbers }) =>
    phoneNumbers.includes(phone),
  )
}

export async function listGatewayTexts(phone) {
  return (await listGatewayMessages(phone)).map(({ textMessage }) => textMessage.text)
}
