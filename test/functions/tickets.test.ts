import { randomUUID } from 'node:crypto'
import { listStoredRecords } from '@dev/client/database'
import { deliverWebhook, sendWebhook } from '@dev/client/webhooks'
import { activityCollection } from '@domain/members/records'
import { ticketCollection } from '@domain/tickets/records'
import { createTestAgent, createTestBusiness, createTestUser } from '../support/builders'
import { listPushesAfterJobs, registerTestDevice } from '../support/push'
import {
  changeTicket,
  createTestTicket,
  deleteTestTicket,
  deliverCustomerReply,
  readTicket,
  sendTicketReply,
} from '../support/tickets'

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

function buildContactForm(overrides = {}) {
  const customer = { email: 'casey@example.com', name: 'Casey' }
  return { type: 'ticket', id: randomUUID(), customer, subject: 'Hi', body: 'Help', ...overrides }
}

function deliverContactForms(events) {
  return Promise.all(events.map((event) => deliverWebhook(business.id, 'storefront', event)))
}

function listRecords(collection) {
  return listStoredRecords(collection, { businessId: business.id })
}

describe('a contact form', () => {
  it('opens one ticket when it is delivered three times at once', async () => {
    const ticketIds = await deliverContactForms(Array(3).fill(buildContactForm()))

    expect(await listRecords(ticketCollection)).toMatchObject([
      { id: ticketIds[2], number: 1, status: 'open', customerName: 'Casey', preview: 'Help' },
    ])
  })

  it('does not restore a deleted ticket', async () => {
    const event = buildContactForm()
    const [id] = await deliverContactForms([event])
    await deleteTestTicket(business, { id })

    await deliverContactForms([event])

    expect(await listRecords(ticketCollection)).toEqual([])
  })

  it('gets sequential numbers under concurrency', async () => {
    await deliverContactForms(Array.from({ length: 4 }, () => buildContactForm()))

    const tickets = await listRecords(ticketCollection)
    expect(tickets.map(({ number }) => number).sort()).toEqual([1, 2, 3, 4])
  })

  it('is refused with an invalid address', async () => {
    const event = buildContactForm({ customer: { email: 'casey' } })

    expect(await sendWebhook(business.id, 'storefront', event)).toMatchObject({
      status: 400,
      body: { error: expect.stringMatching(/^customer\.email: .*"casey"/) },
    })
  })
})

describe('an existing ticket', () => {
  let ticket

  beforeEach(async () => {
    ticket = await createTestTicket(business)
  })

  it('reopens when the customer replies while it is pending', async () => {
    await changeTicket(business, ticket, { status: 'pending' })

    expect(await deliverCustomerReply(business, ticket)).toMatchObject({
      number: 1,
      status: 'open',
      preview: 'Any news?',
    })
  })

  it('gets one linked follow-up for all replies after it was closed', async () => {
    await changeTicket(business, ticket, { status: 'closed' })

    await deliverCustomerReply(business, ticket)
    const followUp = await deliverCustomerReply(business, ticket, { text: 'Hello?' })

    expect(await listRecords(ticketCollection)).toMatchObject([
      { number: 1, status: 'closed', followUpTicketId: followUp.id },
      { number: 2, status: 'open', previousTicketId: ticket.id, preview: 'Hello?' },
    ])
  })

  it('has no link to a deleted follow-up', async () => {
    await changeTicket(business, ticket, { status: 'closed' })

    await deleteTestTicket(business, await deliverCustomerReply(business, ticket))

    expect((await readTicket(ticket.id)).followUpTicketId).toBeNull()
  })

  it('stays open when a queued reply is received after another customer message', async () => {
    await deliverCustomerReply(business, ticket)

    const seenCustomerReplyAt = ticket.lastCustomerReplyAt
    await sendTicketReply(business, ticket, { status: 'resolved', seenCustomerReplyAt })

    expect((await readTicket(ticket.id)).status).toBe('open')
  })

  it('refuses a reply from an address that is not a sender address', async () => {
    await expect(sendTicketReply(business, ticket, { from: 'ceo@shop.example' })).rejects.toThrow(
      'ceo@shop.example is not a sender address of Test Shop.',
    )
  })

  it('refuses an assignee who is not on the staff', async () => {
    const assigneeId = (await createTestUser()).id

    await expect(changeTicket(business, ticket, { assigneeId })).rejects.toThrow(
      'That person is no longer on the team.',
    )
  })

  it('cannot be changed through another business', async () => {
    const otherBusiness = await createTestBusiness()

    await expect(changeTicket(otherBusiness, ticket, { status: 'closed' })).rejects.toMatchObject({
      code: 'permission-denied',
    })
  })

  it('has one activity, which follows its subject', async () => {
    await changeTicket(business, ticket, { subject: 'Cracked\nmug' })

    expect(await listRecords(activityCollection)).toMatchObject([
      { kind: 'ticket', memberId: ticket.memberId, summary: 'Ticket #1: Cracked mug' },
    ])
  })

  it('has no activity after it is deleted', async () => {
    await deleteTestTicket(business, ticket)

    expect(await listRecords(activityCollection)).toEqual([])
  })
})

describe('a push', () => {
  let agent
  let tokens
  let ticket

  beforeEach(async () => {
    agent = await createTestAgent(business)
    tokens = [await registerTestDevice(business.owner), await registerTestDevice(agent)]
    ticket = await createTestTicket(business)
  })

  async function listPushTypes() {
    const pushes = await Promise.all(tokens.map((token) => listPushesAfterJobs(business.id, token)))
    return pushes.map((list) => list.map(({ payload }) => payload.type).sort())
  }

  it('is sent to all staff for a new ticket', async () => {
    expect(await listPushTypes()).toEqual([['newTicket'], ['newTicket']])
  })

  it('is sent only to the assignee for a customer’s reply', async () => {
    await changeTicket(business, ticket, { assigneeId: agent.id })

    await deliverCustomerReply(business, ticket)

    expect(await listPushTypes()).toEqual([['newTicket'], ['customerReply', 'newTicket']])
  })
})
