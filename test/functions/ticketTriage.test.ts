import { randomUUID } from 'node:crypto'
import { insertStoredRecords, listStoredRecords, readStoredRecord } from '@dev/client/database'
import { waitUntil } from '@dev/waitUntil'
import { blockedSenderCollection } from '@domain/blockedSenders/records'
import { isMemberHidden } from '@domain/members/hiddenMembers'
import { activityCollection, memberCollection } from '@domain/members/records'
import { taskCollection } from '@domain/tasks/records'
import { ticketMessageCollection } from '@domain/tickets/records'
import { createTestAgent, createTestBusiness } from '../support/builders'
import { runOwnerCommand } from '../support/mail'
import { createTestMember } from '../support/members'
import { createTestOrder } from '../support/orders'
import { createTestTask } from '../support/tasks'
import {
  changeTicket,
  createTestTicket,
  deliverCustomerReply,
  listTicketMessages,
  readTicket,
  sendTicketReply,
} from '../support/tickets'

let business
let ticket

beforeAll(async () => {
  business = await createTestBusiness()
})

beforeEach(async () => {
  ticket = await createTestTicket(business)
})

it('counts the wait from the customer’s first unanswered message', async () => {
  expect(await deliverCustomerReply(business, ticket)).toMatchObject({
    messageCount: 2,
    firstUnansweredAt: ticket.createdAt,
  })
})

it('changes several tickets although one of them no longer exists', async () => {
  const changes = { status: 'resolved', assigneeId: business.owner.id }

  await runOwnerCommand(business, 'updateTickets', {
    ticketIds: [randomUUID(), ticket.id],
    changes,
  })

  expect(await readTicket(ticket.id)).toMatchObject({
    ...changes,
    resolvedAt: expect.any(Number),
    firstUnansweredAt: null,
  })
})

it('sets assignedAt of a ticket that is given to a colleague', async () => {
  const changes = { assigneeId: (await createTestAgent(business)).id }

  await runOwnerCommand(business, 'updateTicket', { ticketId: ticket.id, changes })

  expect((await readTicket(ticket.id)).assignedAt).toBeGreaterThan(ticket.createdAt)
})

it('leaves assignedAt of a ticket that the author takes', async () => {
  const changes = { assigneeId: business.owner.id }

  await runOwnerCommand(business, 'updateTicket', { ticketId: ticket.id, changes })

  expect(await readTicket(ticket.id)).toMatchObject({ ...changes, assignedAt: null })
})

it('moves a ticket and its activity to another customer', async () => {
  const { id: memberId, email } = await createTestMember(business)

  await runOwnerCommand(business, 'changeTicketCustomer', { ticketId: ticket.id, memberId })

  expect(await readTicket(ticket.id)).toMatchObject({ memberId, customerEmail: email })
  expect(await listStoredRecords(activityCollection, { refId: ticket.id })).toMatchObject([
    { memberId, customerName: 'Maria Member' },
  ])
})

describe('spam', () => {
  function markAsSpam() {
    return runOwnerCommand(business, 'markTicketsSpam', { ticketIds: [ticket.id] })
  }

  async function readSenderState() {
    const { customerEmail: email, memberId } = ticket
    const activities = await listStoredRecords(activityCollection, { memberId })
    return {
      blockCount: (await listStoredRecords(blockedSenderCollection, { email })).length,
      isHidden: isMemberHidden(await readStoredRecord(memberCollection, memberId)),
      activityKinds: activities.map(({ kind }) => kind),
    }
  }

  it('closes the ticket, blocks the sender, and hides the member and the activity', async () => {
    await markAsSpam()

    expect(await readTicket(ticket.id)).toMatchObject({ status: 'closed', isSpam: true })
    expect(await readSenderState()).toEqual({ blockCount: 1, isHidden: true, activityKinds: [] })
  })

  it('does not hide a member who has ordered', async () => {
    await createTestOrder(business, { customer: { email: ticket.customerEmail } })

    await markAsSpam()

    expect(await readSenderState()).toMatchObject({ isHidden: false, activityKinds: ['order'] })
  })

  it('does not hide a member whom staff added', async () => {
    ticket = await createTestTicket(business, { from: (await createTestMember(business)).email })

    await markAsSpam()

    expect((await readSenderState()).isHidden).toBe(false)
  })

  it('no longer hides a member who orders later', async () => {
    await markAsSpam()

    await createTestOrder(business, { customer: { email: ticket.customerEmail } })

    expect((await readSenderState()).isHidden).toBe(false)
  })

  it('is reversed by reopening the ticket', async () => {
    await markAsSpam()

    await changeTicket(business, ticket, { status: 'open' })

    expect(await readTicket(ticket.id)).toMatchObject({
      isSpam: false,
      firstUnansweredAt: ticket.createdAt,
    })
    expect(await readSenderState()).toEqual({
      blockCount: 0,
      isHidden: false,
      activityKinds: ['ticket'],
    })
  })

  it('lists a sender once who is also blocked by hand', async () => {
    await markAsSpam()

    const sender = { blockedSenderId: randomUUID(), email: ticket.customerEmail }
    await runOwnerCommand(business, 'blockSender', sender)

    expect((await readSenderState()).blockCount).toBe(1)
  })
})

describe('a merge', () => {
  let target

  beforeEach(async () => {
    target = await createTestTicket(business, { from: ticket.customerEmail, text: 'Second mail' })
  })

  function mergeTickets(ticketId = ticket.id, targetTicketId = target.id) {
    return runOwnerCommand(business, 'mergeTickets', { ticketId, targetTicketId })
  }

  it('keeps the open status, the higher priority and the longer wait', async () => {
    await changeTicket(business, ticket, { priority: 'urgent' })
    await changeTicket(business, target, { status: 'resolved' })

    await mergeTickets()

    expect(await readTicket(target.id)).toMatchObject({
      status: 'open',
      priority: 'urgent',
      firstUnansweredAt: ticket.createdAt,
    })
    expect((await readTicket(ticket.id)).status).toBe('closed')
  })

  it('orders the messages of both tickets by time, and adds a note', async () => {
    await mergeTickets()

    expect((await listTicketMessages(target.id)).map(({ body }) => body.trim())).toEqual([
      'My mug arrived broken.',
      'Second mail',
      `Merged ticket #${ticket.number}, “Broken mug”, into this one.`,
    ])
  })

  it('moves more than one page of messages', async () => {
    const [message] = await listTicketMessages(ticket.id)
    const copies = Array.from({ length: 24 }, () => ({ ...message, id: randomUUID() }))
    await insertStoredRecords(ticketMessageCollection, copies)

    await mergeTickets()

    await waitUntil(async () => (await listTicketMessages(ticket.id)).length === 0)
    expect(await listTicketMessages(target.id)).toHaveLength(27)
  })

  it('moves the tasks', async () => {
    const taskId = await createTestTask(business, { link: { kind: 'ticket', id: ticket.id } })

    await mergeTickets()

    expect((await readStoredRecord(taskCollection, taskId)).link.id).toBe(target.id)
  })

  it('passes later replies of the customer and of staff on to the target', async () => {
    const [{ internetMessageId: inReplyTo }] = await listTicketMessages(ticket.id)
    await mergeTickets()

    await sendTicketReply(business, ticket, { lastSeenMessageCount: 1 })
    const holder = await createTestTicket(business, { from: ticket.customerEmail, inReplyTo })

    expect(holder).toMatchObject({ id: target.id, messageCount: 5 })
  })

  it('opens a new follow-up after an earlier one was merged back', async () => {
    await changeTicket(business, ticket, { status: 'closed' })
    const followUp = await deliverCustomerReply(business, ticket)
    await mergeTickets(followUp.id, ticket.id)
    await changeTicket(business, ticket, { status: 'closed' })

    expect(await deliverCustomerReply(business, ticket)).toMatchObject({
      number: followUp.number + 1,
      previousTicketId: ticket.id,
    })
  })

  it('is refused across customers', async () => {
    const { id } = await createTestTicket(business)

    await expect(mergeTickets(id)).rejects.toMatchObject({ code: 'failed-precondition' })
  })

  it('succeeds once when two people merge in opposite directions', async () => {
    const results = await Promise.allSettled([mergeTickets(), mergeTickets(target.id, ticket.id)])

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected'])
  })
})
