import { getEmulatedFunctionsOrigin, STAND_IN_ORIGIN } from '@dev/addresses'
import { runAction, runCommand } from '@dev/client/callables'
import { insertStoredRecords, readStoredRecord, updateStoredRecord } from '@dev/client/database'
import { fetchLocal } from '@dev/client/fetchLocal'
import { sendSmsEvent, UNDELIVERABLE_PHONE } from '@dev/client/sms'
import { DEFAULT_CONNECTIONS } from '@dev/defaultConnections'
import { chatMessageCollection } from '@domain/chat/records'
import { jobCollection } from '@functions/core/jobs/job'
import { createTestBusiness } from '../support/builders'
import {
  buildHistory,
  createTestPhone,
  listGatewayMessages,
  listGatewayTexts,
  readConversation,
  receiveSms,
  sendStaffMessage,
  startConversation,
  waitForMessageStatus,
} from '../support/chat'
import { createTestMember } from '../support/members'

let business
let phone
let conversationId

beforeEach(async () => {
  business = await createTestBusiness()
  phone = createTestPhone()
  conversationId = await startConversation(business, 'startSmsThread', { phone })
})

function saveGateway(changes = {}) {
  const settings = DEFAULT_CONNECTIONS.find(({ kind }) => kind === 'sms')
  return runCommand(business.owner, business.id, 'saveConnection', { ...settings, ...changes })
}

async function sendAndWait(text, expectedStatus = 'sent') {
  return waitForMessageStatus(
    await sendStaffMessage(business, conversationId, text),
    expectedStatus,
  )
}

async function retryAndWait(messageId) {
  await runCommand(business.owner, business.id, 'retrySms', { conversationId, messageId })
  await waitForMessageStatus(messageId, 'sent')
}

/** Stores `Message 1` as waiting for the gateway, without a job. */
async function insertUnsentText() {
  const [message] = buildHistory(business, conversationId, 1)
  const unsentFields = { status: 'sending', gatewayMessageId: message.id }
  await insertStoredRecords(chatMessageCollection, [{ ...message, ...unsentFields }])
  return message.id
}

function reportDelivery(event, { gatewayMessageId }, details = {}) {
  return sendSmsEvent(business.id, { event, payload: { messageId: gatewayMessageId, ...details } })
}

it('submits a text to the gateway', async () => {
  const message = await sendAndWait('Your order is ready')

  expect(await listGatewayMessages(phone)).toEqual([
    {
      id: message.gatewayMessageId,
      textMessage: { text: 'Your order is ready' },
      phoneNumbers: [phone],
    },
  ])
})

it('matches a new thread to the member with that number', async () => {
  const member = await createTestMember(business, { phone: '(415) 555-0178' })
  const threadId = await startConversation(business, 'startSmsThread', { phone: '+14155550178' })

  expect(await readConversation(threadId)).toMatchObject({ memberId: member.id })
})

it('first submits an earlier text whose job has not run', async () => {
  await insertUnsentText()
  await sendAndWait('Message 2')

  expect(await listGatewayTexts(phone)).toEqual(['Message 1', 'Message 2'])
})

it('shows why the gateway refused a text', async () => {
  const payload = { phone: UNDELIVERABLE_PHONE }
  conversationId = await startConversation(business, 'startSmsThread', payload)

  expect(await sendAndWait('Hello', 'failed')).toMatchObject({
    failureReason: 'The SMS gateway refused this: invalid phone number',
  })
})

it('sends a failed text on Retry once the connection is fixed', async () => {
  await saveGateway({ password: 'wrong' })
  const message = await sendAndWait('Hello', 'failed')
  await saveGateway()
  await retryAndWait(message.id)

  expect(await listGatewayTexts(phone)).toEqual(['Hello'])
})

it('makes no duplicate if the failed attempt had reached the gateway', async () => {
  const message = await sendAndWait('Hello')
  await updateStoredRecord(chatMessageCollection, message.id, { status: 'failed' })
  await retryAndWait(message.id)

  expect(await listGatewayTexts(phone)).toEqual(['Hello'])
})

it('sends again on Retry after the gateway’s phone reported a failure', async () => {
  const message = await sendAndWait('Hello')
  await reportDelivery('sms:failed', message, { reason: 'No service' })
  await retryAndWait(message.id)

  expect(await listGatewayTexts(phone)).toEqual(['Hello', 'Hello'])
})

it('flags the thread of a text that was not delivered', async () => {
  await reportDelivery('sms:failed', await sendAndWait('Hello'), { reason: 'No service' })

  expect(await readConversation(conversationId)).toMatchObject({ hasFailedMessage: true })
})

it('does not send a text whose job runs after a STOP', async () => {
  const messageId = await insertUnsentText()
  await receiveSms(business, phone, 'STOP')
  const job = { id: messageId, businessId: business.id, kind: 'sendSms', status: 'pending' }
  const payload = { messageId, gatewayMessageId: messageId }
  await insertStoredRecords(jobCollection, [
    { ...job, payload, attemptCount: 0, dueAt: 0, expiresAt: 0 },
  ])
  await waitForMessageStatus(messageId, 'failed')

  expect(await listGatewayTexts(phone)).toEqual([])
})

it('stores a delivery report', async () => {
  const message = await sendAndWait('Hello')
  await reportDelivery('sms:delivered', message)

  expect(await readStoredRecord(chatMessageCollection, message.id)).toMatchObject({
    deliveredAt: expect.any(Number),
  })
})

it('refuses a text of more than ten segments', async () => {
  await expect(sendStaffMessage(business, conversationId, 'a'.repeat(1531))).rejects.toThrow(
    'Shorten this to at most 10 segments.',
  )
})

it('refuses an attachment', async () => {
  await expect(
    sendStaffMessage(business, conversationId, 'Look', { attachmentIds: ['photo'] }),
  ).rejects.toThrow('A text message cannot have attachments.')
})

it('refuses a text while no gateway is connected', async () => {
  await runCommand(business.owner, business.id, 'removeConnection', { kind: 'sms' })

  await expect(sendStaffMessage(business, conversationId, 'Hello')).rejects.toThrow(
    'Text messages need an SMS gateway, and none is connected.',
  )
})

describe('the connection test', () => {
  function testConnection() {
    return runAction(business.owner, business.id, 'testConnection', { kind: 'sms' })
  }

  it('registers each webhook once', async () => {
    await testConnection()
    await testConnection()
    const webhooks = await (await fetchLocal(`${STAND_IN_ORIGIN}/sms/webhooks`)).json()
    const expectedUrl = `${getEmulatedFunctionsOrigin()}/webhooks/${business.id}/sms`

    expect(webhooks.filter(({ url }) => url === expectedUrl).map(({ event }) => event)).toEqual([
      'sms:received',
      'sms:delivered',
      'sms:failed',
      'mms:received',
      'mms:downloaded',
    ])
  })

  it.each([
    [{ password: 'wrong' }, 'The SMS gateway refused the username or password.'],
    [{ baseUrl: `${STAND_IN_ORIGIN}/elsewhere` }, 'No SMS gateway answers at this address.'],
  ])('explains the settings %j', async (changes, expectedMessage) => {
    await saveGateway(changes)

    await expect(testConnection()).rejects.toThrow(expectedMessage)
  })
})
