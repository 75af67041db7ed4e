import { runCommand } from '@dev/client/callables'
import { listStoredRecords } from '@dev/client/database'
import { buildReceivedSms, sendSmsEvent } from '@dev/client/sms'
import { conversationCollection } from '@domain/chat/records'
import { createTestBusiness } from '../support/builders'
import { readConversation, receiveSms, sendStaffMessage } from '../support/chat'
import { createTestMember } from '../support/members'

const PHONE = '+12025550143'

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

function listThreads() {
  return listStoredRecords(conversationCollection, { businessId: business.id })
}

it('matches a national number to its member', async () => {
  const member = await createTestMember(business, { phone: PHONE })
  await receiveSms(business, '(202) 555-0143', 'Hello')

  expect(await listThreads()).toMatchObject([
    { kind: 'sms', phone: '+12025550143', memberId: member.id, unreadCount: 1 },
  ])
})

it('stores a redelivered text once', async () => {
  const event = buildReceivedSms(PHONE, 'Hello')
  await sendSmsEvent(business.id, event)
  await sendSmsEvent(business.id, event)

  expect(await listThreads()).toMatchObject([{ memberId: null, unreadCount: 1 }])
})

it('reads the sender from the deprecated field', async () => {
  const payload = { phoneNumber: PHONE, message: 'Hello' }
  await sendSmsEvent(business.id, { event: 'sms:received', payload })

  expect(await listThreads()).toMatchObject([{ phone: '+12025550143' }])
})

it('keeps a text from a sender name', async () => {
  await receiveSms(business, 'DHL Express', 'Pickup at 3')

  expect(await listThreads()).toMatchObject([{ phone: null, customerName: 'DHL Express' }])
})

it('responds with 401 to a wrong signature', async () => {
  const response = await sendSmsEvent(business.id, buildReceivedSms(PHONE, 'Hi'), 'wrong-secret')

  expect(response.status).toBe(401)
})

it('ignores an event that it does not use', async () => {
  expect(await sendSmsEvent(business.id, { event: 'system:ping', payload: {} })).toEqual({
    status: 200,
    body: { ignored: true },
  })
})

describe('after STOP', () => {
  let conversationId

  beforeEach(async () => {
    conversationId = await receiveSms(business, PHONE, 'Stop')
  })

  it('refuses to send', async () => {
    await expect(sendStaffMessage(business, conversationId, 'Sale!')).rejects.toThrow(
      'This customer replied STOP. You can text them again after they reply START.',
    )
  })

  it('refuses to delete the thread that records it', async () => {
    await expect(
      runCommand(business.owner, business.id, 'deleteConversation', { conversationId }),
    ).rejects.toMatchObject({ code: 'failed-precondition' })
  })

  it('opts in again on START', async () => {
    await receiveSms(business, PHONE, 'START')

    expect(await readConversation(conversationId)).toMatchObject({ isOptedOut: false })
  })
})
