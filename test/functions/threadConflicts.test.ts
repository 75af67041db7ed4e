import { randomUUID } from 'node:crypto'
import { runCommand } from '@dev/client/callables'
import { readStoredRecord } from '@dev/client/database'
import { emailThreadCollection } from '@domain/inbox/records'
import { createTestAgent, createTestBusiness, createTestEmail } from '../support/builders'
import { receiveMail, runOwnerCommand, sendTestMail } from '../support/mail'
import { waitForMail } from '../support/mailCatcher'
import {
  createTestTicket,
  deliverCustomerReply,
  listTicketMessages,
  readTicket,
  sendTicketReply,
} from '../support/tickets'

let business
let agent

beforeAll(async () => {
  business = await createTestBusiness()
  agent = await createTestAgent(business)
})

function runAgentCommand(type, payload) {
  return runCommand(agent, business.id, type, payload)
}

async function getConflict(request) {
  const error = await request.then(
    () => undefined,
    (reason) => reason,
  )
  expect(error?.code).toBe('failed-precondition')
  return error.details.conflict
}

describe('a ticket', () => {
  let ticket
  let ticketId

  beforeEach(async () => {
    ticket = await createTestTicket(business)
    ticketId = ticket.id
  })

  it('shows the eleventh unseen message in a second conflict', async () => {
    for (let index = 1; index <= 11; index++) {
      const note = { ticketId, messageId: randomUUID(), body: `Note ${index}`, attachmentIds: [] }
      await runAgentCommand('addTicketNote', note)
    }
    const first = await getConflict(sendTicketReply(business, ticket, { lastSeenMessageCount: 1 }))

    const second = await getConflict(sendTicketReply(business, ticket, first.override))

    expect(first.details[0].text).toBe('Note 1')
    expect(second.details).toMatchObject([{ text: 'Note 11' }])
  })

  it('refuses a reply after a colleague has replied and closed it', async () => {
    await sendTicketReply(business, ticket, { body: 'Full refund', status: 'closed' }, agent)

    const reply = { status: 'pending', expectedStatus: 'open', lastSeenMessageCount: 1 }
    const { details } = await getConflict(sendTicketReply(business, ticket, reply))

    expect(details).toMatchObject([
      { text: 'Full refund', userIds: [agent.id] },
      { label: 'Status', text: 'Closed' },
    ])
    expect(await readTicket(ticketId)).toMatchObject({ status: 'closed', messageCount: 2 })
  })

  it('accepts the same reply with the override of its conflict', async () => {
    await deliverCustomerReply(business, ticket)
    const reply = { messageId: randomUUID(), body: 'No refund', lastSeenMessageCount: 1 }
    const { override } = await getConflict(sendTicketReply(business, ticket, reply))

    await sendTicketReply(business, ticket, { ...reply, ...override })

    expect((await waitForMail(ticket.customerEmail)).text).toContain('No refund')
  })

  it('accepts a reply after the author’s own messages and automatic mail', async () => {
    await sendTicketReply(business, ticket, { lastSeenMessageCount: 1 })
    await deliverCustomerReply(business, ticket, { headers: { 'Auto-Submitted': 'auto-replied' } })

    await sendTicketReply(business, ticket, { lastSeenMessageCount: 1 })

    expect((await listTicketMessages(ticketId)).map(({ number }) => number)).toEqual([1, 2, 3, 4])
  })

  it('refuses a reply after the customer’s message has opened a follow-up', async () => {
    await runAgentCommand('updateTicket', { ticketId, changes: { status: 'closed' } })
    await deliverCustomerReply(business, ticket, { text: 'Cancel my order' })

    const request = sendTicketReply(business, ticket, { lastSeenMessageCount: 1 })

    expect((await getConflict(request)).details).toMatchObject([{ text: 'Cancel my order' }])
  })

  it('refuses a reply to an address that a colleague has corrected', async () => {
    const { memberId, customerEmail } = ticket
    const email = createTestEmail()
    await runAgentCommand('updateMember', { memberId, changes: { email } })

    const request = sendTicketReply(business, ticket, { expectedCustomerEmail: customerEmail })

    expect((await getConflict(request)).details).toEqual([
      { label: 'Customer’s email address', text: email },
    ])
  })

  it.each(['updateTicket', 'updateTickets', 'markTicketsSpam', 'deleteTicket'])(
    'stays open when %s arrives after an unseen message',
    async (type) => {
      await deliverCustomerReply(business, ticket)

      const { details } = await getConflict(
        runOwnerCommand(business, type, {
          ticketId,
          ticketIds: [ticketId],
          changes: { status: 'resolved' },
          lastSeenMessageCount: 1,
          lastSeenMessageCounts: { [ticketId]: 1 },
        }),
      )

      expect(details).toMatchObject([{ text: 'Any news?' }])
      expect((await readTicket(ticketId)).status).toBe('open')
    },
  )

  it('keeps a colleague’s subject', async () => {
    await runAgentCommand('updateTicket', { ticketId, changes: { subject: 'Cracked mug' } })

    const edit = { changes: { subject: 'Mug' }, previous: { subject: 'Broken mug' } }
    const request = runOwnerCommand(business, 'updateTicket', { ticketId, ...edit })

    expect((await getConflict(request)).details).toEqual([
      { label: 'Subject', text: 'Cracked mug' },
    ])
  })

  it('takes a bulk change of a colleague’s field only with the override', async () => {
    await runAgentCommand('updateTicket', { ticketId, changes: { priority: 'urgent' } })
    const update = {
      ticketIds: [ticketId],
      changes: { priority: 'low' },
      previousById: { [ticketId]: { priority: 'normal' } },
    }
    const { override } = await getConflict(runOwnerCommand(business, 'updateTickets', update))

    await runOwnerCommand(business, 'updateTickets', { ...update, ...override })

    expect((await readTicket(ticketId)).priority).toBe('low')
  })
})

describe('an inbox thread', () => {
  let threadId
  let inReplyTo

  beforeEach(async () => {
    ;({ threadId, internetMessageId: inReplyTo } = await receiveMail(business))
  })

  function updateThread(fields) {
    const selection = { threadIds: [threadId], lastSeenMessageCounts: { [threadId]: 1 } }
    return runOwnerCommand(business, 'updateEmailThreads', { ...selection, ...fields })
  }

  function sendReply() {
    return sendTestMail(business, 'replyToEmail', { threadId, lastSeenMessageCount: 1 })
  }

  it('is not archived after an unseen message', async () => {
    await receiveMail(business, { inReplyTo })

    await getConflict(updateThread({ changes: { folder: 'archive' } }))

    expect((await readStoredRecord(emailThreadCollection, threadId)).folder).toBe('inbox')
  })

  it('stays unread, without a conflict, when it was opened before an unseen message', async () => {
    await receiveMail(business, { inReplyTo })

    await updateThread({ changes: { unread: false }, shouldSkipUnseen: true })

    expect((await readStoredRecord(emailThreadCollection, threadId)).unread).toBe(true)
  })

  it('refuses a reply after an unseen message', async () => {
    await receiveMail(business, { inReplyTo, text: 'Never mind' })

    expect((await getConflict(sendReply())).details).toMatchObject([{ text: 'Never mind' }])
  })

  it('passes a reply on to the ticket that it has become', async () => {
    const ticketId = randomUUID()
    await runAgentCommand('convertEmailThread', { threadId, ticketId })

    expect(await sendReply()).toMatchObject({ ticketId, number: 2, references: [inReplyTo] })
  })

  it('refuses a reply after a colleague has answered its ticket', async () => {
    const ticketId = randomUUID()
    await runAgentCommand('convertEmailThread', { threadId, ticketId })
    await sendTicketReply(business, await readTicket(ticketId), { body: 'Refunded' }, agent)

    expect((await getConflict(sendReply())).details).toMatchObject([{ text: 'Refunded' }])
  })
})

it('keeps a colleague’s text of a saved reply', async () => {
  const savedReplyId = randomUUID()
  const fields = { title: 'Returns', body: 'Theirs', channels: ['ticket'] }
  await runAgentCommand('createSavedReply', { savedReplyId, ...fields })

  const edit = { changes: { body: 'Mine' }, previous: { body: 'Original' } }
  const request = runOwnerCommand(business, 'updateSavedReply', { savedReplyId, ...edit })

  expect((await getConflict(request)).details).toEqual([{ label: 'Reply', text: 'Theirs' }])
})
