import { randomUUID } from 'node:crypto'
import { createChatVisitor, sendVisitorMessage } from '@dev/client/chatPage'
import { buildReceivedSms, sendSmsEvent } from '@dev/client/sms'
import { sendWebhook } from '@dev/client/webhooks'
import { createTestBusiness } from '../support/builders'
import { buildCartEvent } from '../support/carts'
import { listBusinessRecords, runOwnerCommand } from '../support/mail'
import { buildOrderEvent } from '../support/orders'
import {
  buildShopifyOrder,
  buildWooOrder,
  sendShopifyWebhook,
  sendWooWebhook,
} from '../support/storefronts'

const TEXT = 'Mug \ud83d'
const CUSTOMER = { email: 'ana\ude00@example.com', name: TEXT }
const MAIL = 'From: ana@example.com\nTo: support@shop.example\nSubject: =?utf-16be?B?2D0=?=\n\nHi'

let business

beforeAll(async () => {
  business = await createTestBusiness()
})

function sendEvent(event) {
  return sendWebhook(business.id, 'storefront', { ...event, id: TEXT, customer: CUSTOMER })
}

it.each([
  ['an order', () => sendEvent(buildOrderEvent())],
  ['a cart', () => sendEvent(buildCartEvent())],
  ['a member', () => sendEvent({ type: 'member', updatedAt: '2027-01-04T10:00:00Z' })],
  ['a contact form', () => sendEvent({ type: 'ticket', subject: TEXT, body: TEXT })],
  ['a chat message', () => sendEvent({ type: 'chatMessage', text: TEXT })],
  ['a mail', () => sendWebhook(business.id, 'email', MAIL)],
  ['a text', () => sendSmsEvent(business.id, buildReceivedSms(TEXT, TEXT))],
  [
    'a Shopify order',
    () => sendShopifyWebhook(business, 'orders/create', buildShopifyOrder({ name: TEXT })),
  ],
  [
    'a WooCommerce order',
    () => sendWooWebhook(business, 'order.created', buildWooOrder({ number: TEXT })),
  ],
])('stores %s with half of a surrogate pair', async (_, sendRequest) => {
  expect(await sendRequest()).toMatchObject({ status: 200, body: { id: expect.any(String) } })
})

it('accepts half of a surrogate pair from the chat page', async () => {
  const visitor = await createChatVisitor(business.id, { name: TEXT })

  expect((await sendVisitorMessage(visitor, TEXT)).status).toBe(200)
})

it('replaces half of a surrogate pair in a command', async () => {
  await runOwnerCommand(business, 'createTask', {
    taskId: randomUUID(),
    title: TEXT,
    status: 'todo',
  })

  expect(await listBusinessRecords(business, 'tasks')).toMatchObject([{ title: 'Mug \ufffd' }])
})
