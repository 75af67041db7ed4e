import { randomUUID } from 'node:crypto'
import { createTestBusiness, createTestEmail } from '../support/builders'
import {
  listBusinessRecords,
  receiveMail,
  runOwnerCommand,
  sendTestMail,
  SUPPORT_ADDRESS,
} from '../support/mail'
import { waitForMail } from '../support/mailCatcher'

const FIRST_ID = '<first@example.com>'

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

async function openTicketByMail(status = 'open') {
  const { ticketId } = await receiveMail(business, { to: SUPPORT_ADDRESS, messageId: FIRST_ID })
  await runOwnerCommand(business, 'updateTicket', { ticketId, changes: { status } })
  return ticketId
}

function receiveReply(overrides = {}) {
  return receiveMail(business, { to: SUPPORT_ADDRESS, inReplyTo: FIRST_ID, ...overrides })
}

/** Replies to the ticket, and returns the mail as the mail catcher received it. */
async function catchTicketReply(ticketId) {
  const to = [createTestEmail()]
  await sendTestMail(business, 'replyToTicket', { ticketId, from: SUPPORT_ADDRESS, to })
  return waitForMail(to[0])
}

it('sends the reply to a raw mail’s ticket with its From and threading headers', async () => {
  const { headers, from, subject } = await catchTicketReply(await openTicketByMail())

  expect(from).toEqual([{ address: 'support@shop.example', name: 'Test Shop' }])
  expect(subject).toBe('Re: Broken mug')
  expect(headers['in-reply-to']).toBe('<first@example.com>')
  expect(headers.references).toContain('<first@example.com>')
})

it('joins a reply from someone on Cc after the provider rewrote our Message-ID', async () => {
  const threadId = randomUUID()
  const colleague = createTestEmail()
  await sendTestMail(business, 'sendEmail', { threadId, cc: [colleague] })
  const { headers } = await waitForMail(colleague)

  const inReplyTo = '<rewritten@provider.example>'
  const reply = await receiveReply({
    from: colleague,
    inReplyTo,
    references: [headers.references, inReplyTo].flat(),
  })

  expect(reply.threadId).toBe(threadId)
})

it('does not join a ticket by the number in a subject', async () => {
  await openTicketByMail()

  await receiveMail(business, { to: SUPPORT_ADDRESS, subject: 'Re: [#1] Broken mug' })

  expect(await listBusinessRecords(business, 'tickets')).toHaveLength(2)
})

it('does not join a thread of another business', async () => {
  await receiveMail(await createTestBusiness(), { to: SUPPORT_ADDRESS, messageId: FIRST_ID })

  await receiveReply()

  expect(await listBusinessRecords(business, 'tickets')).toMatchObject([{ number: 1 }])
})

it.each(['pending', 'resolved'])(
  'reopens a %s ticket when the customer replies',
  async (status) => {
    await openTicketByMail(status)

    await receiveReply()

    expect(await listBusinessRecords(business, 'tickets')).toMatchObject([{ status: 'open' }])
  },
)

it('opens one linked ticket for the replies to a closed ticket', async () => {
  const ticketId = await openTicketByMail('closed')

  await Promise.all([receiveReply(), receiveReply()])

  expect(await listBusinessRecords(business, 'tickets')).toMatchObject([
    { number: 1, status: 'closed' },
    { number: 2, status: 'open', previousTicketId: ticketId },
  ])
})

it('keeps an automatic reply on a resolved ticket without reopening it', async () => {
  const ticketId = await openTicketByMail('resolved')

  const reply = await receiveReply({ headers: { 'Auto-Submitted': 'auto-replied' } })

  expect(reply).toMatchObject({ ticketId, kind: 'autoReply' })
  expect(await listBusinessRecords(business, 'tickets')).toMatchObject([{ status: 'resolved' }])
})

it('puts a mail and its replies in one ticket when they are received concurrently', async () => {
  await Promise.all([
    receiveReply(),
    receiveReply(),
    receiveMail(business, { to: SUPPORT_ADDRESS, messageId: FIRST_ID }),
  ])

  expect(await listBusinessRecords(business, 'tickets')).toHaveLength(1)
})

it('opens separate tickets for two customers who reply to the same newsletter', async () => {
  await receiveReply({ from: 'ana@example.com', inReplyTo: '<news@shop.example>' })
  await receiveReply({ from: 'bob@example.com', inReplyTo: '<news@shop.example>' })

  expect(await listBusinessRecords(business, 'tickets')).toHaveLength(2)
})

it('joins the sender’s own thread when another sender used the same Message-ID first', async () => {
  await receiveMail(business, { from: 'bob@example.com', messageId: FIRST_ID })
  const { threadId } = await receiveMail(business, { messageId: FIRST_ID })

  expect((await receiveReply()).threadId).toBe(threadId)
})

it('sends later replies to the ticket after a conversion', async () => {
  const { threadId } = await receiveMail(business, { messageId: FIRST_ID })
  const ticketId = randomUUID()
  await runOwnerCommand(business, 'convertEmailThread', { threadId, ticketId })

  const reply = await receiveMail(business, { inReplyTo: FIRST_ID })

  expect(reply.ticketId).toBe(ticketId)
})

it('gathers the replies to a deleted ticket in one new ticket', async () => {
  await runOwnerCommand(business, 'deleteTicket', { ticketId: await openTicketByMail() })

  await receiveReply()
  await receiveReply({ from: 'bob@example.com' })

  expect(await listBusinessRecords(business, 'tickets')).toMatchObject([{ number: 2 }])
})
