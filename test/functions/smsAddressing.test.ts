import { randomUUID } from 'node:crypto'
import { readStoredRecord } from '@dev/client/database'
import { buildReceivedSms, sendSmsEvent } from '@dev/client/sms'
import { memberCollection } from '@domain/members/records'
import { createTestBusiness } from '../support/builders'
import {
  createTestPhone,
  listChatFailures,
  listGatewayMessages,
  listGatewayTexts,
  readConversation,
  receiveSms,
  sendStaffMessage,
  waitForMessageStatus,
} from '../support/chat'
import { runOwnerCommand } from '../support/mail'
import { createTestMember } from '../support/members'

let business
let phone
let conversationId

beforeAll(async () => {
  business = await createTestBusiness()
})

beforeEach(async () => {
  phone = createTestPhone()
  conversationId = await receiveSms(business, phone, 'Are you open?')
})

async function sendAndWait(options) {
  const messageId = await sendStaffMessage(business, conversationId, 'Until 6', options)
  return waitForMessageStatus(messageId, 'sent')
}

async function linkToNewMember(fields) {
  const { id: memberId } = await createTestMember(business, fields)
  await runOwnerCommand(business, 'linkConversation', { conversationId, memberId })
  return memberId
}

it('replies from the phone and SIM card that the customer wrote to', async () => {
  const event = buildReceivedSms(phone, 'Hello?')
  await sendSmsEvent(business.id, { ...event, payload: { ...event.payload, simNumber: 2 } })
  await sendAndWait()

  expect(await listGatewayMessages(phone)).toMatchObject([
    { deviceId: 'stand-in-device', simNumber: 2 },
  ])
})

it('gives its number to a linked member who has none', async () => {
  const memberId = await linkToNewMember()

  expect(await readStoredRecord(memberCollection, memberId)).toMatchObject({ phone })
})

it('texts a linked member’s second number without asking', async () => {
  await linkToNewMember({ phone: createTestPhone() })
  await sendAndWait()

  expect(await listGatewayTexts(phone)).toEqual(['Until 6'])
})

describe('after the member’s number is corrected', () => {
  beforeEach(async () => {
    const changes = { phone: createTestPhone() }
    await runOwnerCommand(business, 'updateMember', { memberId: await linkToNewMember(), changes })
  })

  it('refuses a text to the old number', async () => {
    await expect(sendAndWait()).rejects.toThrow(
      'This text would go to the member’s old phone number.',
    )
  })

  it('texts the old number if the author insists', async () => {
    await sendAndWait({ isOldNumberAllowed: true })

    expect(await listGatewayTexts(phone)).toEqual(['Until 6'])
  })
})

describe('a failed text', () => {
  let messageId

  beforeEach(async () => {
    const { id, gatewayMessageId } = await sendAndWait()
    messageId = id
    const payload = { messageId: gatewayMessageId, reason: 'No service' }
    await sendSmsEvent(business.id, { event: 'sms:failed', payload })
  })

  it('is reported to its author', async () => {
    expect(await listChatFailures(conversationId)).toMatchObject([
      {
        userId: business.owner.id,
        reason: 'The gateway’s phone could not deliver this: No service',
      },
    ])
  })

  it('still marks its thread after another text', async () => {
    await sendAndWait()

    expect(await readConversation(conversationId)).toMatchObject({ hasFailedMessage: true })
  })

  it.each(['retrySms', 'readdressSms', 'dismissFailedSms'])('is cleared by %s', async (type) => {
    const copy = { phone: createTestPhone(), newMessageId: randomUUID() }
    await runOwnerCommand(business, type, { conversationId, messageId, ...copy })

    expect(await listChatFailures(conversationId)).toEqual([])
    expect(await readConversation(conversationId)).toMatchObject({ hasFailedMessage: false })
  })

  it('reaches another number once, although two people readdress it', async () => {
    const payload = { conversationId, messageId, phone: createTestPhone() }
    const newMessageId = randomUUID()
    await runOwnerCommand(business, 'readdressSms', { ...payload, newMessageId })
    const { records } = await runOwnerCommand(business, 'readdressSms', {
      ...payload,
      newMessageId: randomUUID(),
    })
    await waitForMessageStatus(newMessageId, 'sent')

    expect(records).toEqual([])
    expect(await listGatewayTexts(payload.phone)).toEqual(['Until 6'])
  })
})
