import { sendWebhook } from '@dev/client/webhooks'
import { createTestBusiness, createTestEmail } from '../support/builders'
import {
  createTestPhone,
  listMessageTexts,
  readConversation,
  receiveChatMessage,
  receiveSms,
  sendStaffMessage,
} from '../support/chat'
import {
  listBusinessRecords,
  receiveMail,
  runOwnerCommand,
  SUPPORT_ADDRESS,
  waitForDelivery,
} from '../support/mail'
import { waitForMail } from '../support/mailCatcher'
import { createTestTicket, deliverCustomerReply, readTicket } from '../support/tickets'

const REPLY_TEXT = 'We are back on Monday.'

let business

function updateSettings(changes, previous) {
  return runOwnerCommand(business, 'updateAwaySettings', { changes, previous })
}

function createWeek(isOpen) {
  return Array(7).fill({ isOpen, from: '00:00', to: '00:00' })
}

async function listAwayMails() {
  const messages = await listBusinessRecords(business, 'ticketMessages')
  return messages.filter(({ direction }) => direction === 'out')
}

beforeEach(async () => {
  business = await createTestBusiness()
  await updateSettings({
    openingHours: createWeek(false),
    isReplyEnabled: true,
    replyText: REPLY_TEXT,
  })
})

it('mails the reply with the headers of RFC 3834', async () => {
  const ticket = await createTestTicket(business, { messageId: '<question@example.com>' })

  expect(await waitForMail(ticket.customerEmail)).toMatchObject({
    subject: 'Auto: Broken mug',
    text: expect.stringMatching(/^We are back on Monday\.\s*$/),
    headers: { 'auto-submitted': 'auto-replied', 'in-reply-to': '<question@example.com>' },
  })
})

it('leaves the ticket unanswered', async () => {
  const ticket = await createTestTicket(business)

  await waitForDelivery((await listAwayMails())[0])

  expect(await readTicket(ticket.id)).toMatchObject({
    status: 'open',
    firstUnansweredAt: ticket.createdAt,
    firstReplyAt: null,
    preview: 'My mug arrived broken.',
  })
})

it('replies to a storefront’s contact form', async () => {
  const customer = { email: createTestEmail() }

  await sendWebhook(business.id, 'storefront', {
    type: 'ticket',
    id: 1,
    customer,
    subject: 'Size',
    body: 'Hi',
  })

  expect((await waitForMail(customer.email)).subject).toBe('Auto: Size')
})

it('replies once to three mails that one sender writes at once', async () => {
  const from = createTestEmail()

  await Promise.all([1, 2, 3].map(() => createTestTicket(business, { from })))

  expect(await listAwayMails()).toHaveLength(1)
})

it.each([
  ['within opening hours', { openingHours: createWeek(true) }, {}],
  ['while it is switched off', { isReplyEnabled: false }, {}],
  ['to a list', {}, { headers: { 'List-Id': '<news.example.com>' } }],
  ['to an unattended address', {}, { from: 'no-reply@example.com' }],
])('mails no reply %s', async (_, changes, fields) => {
  await updateSettings(changes)

  await receiveMail(business, { to: SUPPORT_ADDRESS, ...fields })

  expect(await listAwayMails()).toEqual([])
})

it('mails no reply within an existing ticket', async () => {
  await updateSettings({ isReplyEnabled: false })
  const ticket = await createTestTicket(business)
  await updateSettings({ isReplyEnabled: true })

  await deliverCustomerReply(business, ticket)

  expect(await listAwayMails()).toEqual([])
})

it('replies to the first message of a chat only', async () => {
  const customer = { email: createTestEmail() }
  await receiveChatMessage(business, 'Hello', customer)

  const conversationId = await receiveChatMessage(business, 'Anyone?', customer)

  expect(await listMessageTexts(conversationId)).toEqual(['Hello', REPLY_TEXT, 'Anyone?'])
})

it('leaves the chat unanswered', async () => {
  expect(await readConversation(await receiveChatMessage(business, 'Hello'))).toMatchObject({
    firstUnansweredAt: expect.any(Number),
    unreadCount: 1,
    preview: 'Hello',
  })
})

it('does not interrupt a chat in which staff have just written', async () => {
  const customer = { email: createTestEmail() }
  await updateSettings({ isReplyEnabled: false })
  const conversationId = await receiveChatMessage(business, 'Hello', customer)
  await sendStaffMessage(business, conversationId, 'Hi')
  await updateSettings({ isReplyEnabled: true })

  await receiveChatMessage(business, 'Thanks', customer)

  expect(await listMessageTexts(conversationId)).toEqual(['Hello', 'Hi', 'Thanks'])
})

it('does not reply to a text', async () => {
  expect(await listMessageTexts(await receiveSms(business, createTestPhone(), 'Hi'))).toEqual([
    'Hi',
  ])
})

it('refuses an edit of a message that has changed since', async () => {
  await expect(updateSettings({ replyText: 'New' }, { replyText: 'Old' })).rejects.toMatchObject({
    code: 'failed-precondition',
  })
})
