import { runCommand } from '@dev/client/callables'
import { listStoredRecords } from '@dev/client/database'
import { buildReceivedSms, sendSmsEvent } from '@dev/client/sms'
import { chatMessageCollection, conversationCollection } from '@domain/chat/records'
import { requestAttachment } from '../support/attachments'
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

  it('waits for no answer', async () => {
    expect(await readConversation(conversationId)).toMatchObject({ firstUnansweredAt: null })
  })

  it('stays opted out when an older START arrives late', async () => {
    const payload = { sender: PHONE, message: 'START', receivedAt: '2024-06-07T11:41:31.000+07:00' }
    await sendSmsEvent(business.id, { event: 'sms:received', payload })

    expect(await readConversation(conversationId)).toMatchObject({ isOptedOut: true })
  })

  it('opts in again on START', async () => {
    await receiveSms(business, PHONE, 'START')

    expect(await readConversation(conversationId)).toMatchObject({ isOptedOut: false })
  })
})

describe('an MMS', () => {
  const HEADER = { event: 'mms:received', payload: { messageId: 'mms-header:a1', sender: PHONE } }
  const PHOTO = { contentType: 'image/jpeg', name: 'mug.jpg', data: btoa('photo bytes') }
  const VIDEO_OVER_LIMIT = { contentType: 'video/mp4', name: null, data: null }

  function buildContent(attachments) {
    const payload = { messageId: 'mms:a1', sender: PHONE, body: 'It came broken', attachments }
    return { event: 'mms:downloaded', payload }
  }

  async function receiveEvents(events) {
    for (const event of events) await sendSmsEvent(business.id, event)
    return listStoredRecords(chatMessageCollection, { businessId: business.id })
  }

  it('shows as a notice while its content has not arrived', async () => {
    expect(await receiveEvents([HEADER])).toMatchObject([
      { notice: 'Picture message (MMS). Open it on the gateway’s phone.' },
    ])
  })

  it.each([
    ['after its header', [HEADER, buildContent([PHOTO])]],
    ['before its header', [buildContent([PHOTO]), HEADER]],
    ['twice', [buildContent([PHOTO]), buildContent([PHOTO])]],
  ])('is one message when its content arrives %s', async (_order, events) => {
    expect(await receiveEvents(events)).toMatchObject([{ text: 'It came broken', notice: null }])
    expect(await listThreads()).toMatchObject([{ unreadCount: 1 }])
  })

  it('serves its photo to staff', async () => {
    const [{ attachmentIds }] = await receiveEvents([buildContent([PHOTO])])
    const response = await requestAttachment(business.owner, business.id, attachmentIds[0])

    expect(await response.text()).toBe('photo bytes')
  })

  it('names a file that the gateway did not forward', async () => {
    expect(await receiveEvents([buildContent([PHOTO, VIDEO_OVER_LIMIT])])).toMatchObject([
      { notice: '1 file of this message can only be opened on the gateway’s phone.' },
    ])
  })
})
