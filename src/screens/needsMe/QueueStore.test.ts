import fc from 'fast-check'
import { conversationCollection, readMarkerCollection } from '@domain/chat/records'
import { DAY_MS, HOUR_MS } from '@domain/core/values/time'
import { failureCollection } from '@domain/failures/records'
import { emailThreadCollection } from '@domain/inbox/records'
import { memberCollection } from '@domain/members/records'
import { snoozeCollection } from '@domain/needsMe/records'
import { orderCollection } from '@domain/orders/records'
import { taskCollection } from '@domain/tasks/records'
import { ticketCollection } from '@domain/tickets/records'
import { createMemoryQueue, NOW, USER_ID } from '@test/support/memoryQueue'
import { snoozeItem } from './snoozes'

const PRIORITIES = ['urgent', 'high', 'normal', 'low']

let queue

beforeEach(() => {
  queue = createMemoryQueue()
})

afterEach(() => queue.stop())

function buildTickets(count, fields = {}) {
  return Array.from({ length: count }, (_, index) => {
    const receivedAt = NOW - 3 * DAY_MS + index
    return {
      id: `ticket-${index}`,
      number: index,
      subject: 'Broken mug',
      status: 'open',
      priority: 'normal',
      firstUnansweredAt: receivedAt,
      lastMessageAt: receivedAt,
      lastCustomerReplyAt: receivedAt,
      ...fields,
    }
  })
}

function buildOrders(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `order-${index}`,
    source: 'storefront',
    number: index,
    reference: `#${index}`,
    memberId: 'maria',
    currency: 'USD',
    lines: [],
    total: 1000,
    revenue: 1000,
    countedDay: null,
    paymentStatus: 'paid',
    fulfilment: 'new',
    isShippable: true,
    placedAt: index,
  }))
}

function buildSnooze({ id, priority, lastCustomerReplyAt }, fields) {
  return {
    id: `${id}_${USER_ID}`,
    userId: USER_ID,
    refId: id,
    refKind: 'ticket',
    expiresAt: NOW + HOUR_MS,
    customerMessageAt: lastCustomerReplyAt,
    wasUrgent: priority === 'urgent',
    ...fields,
  }
}

function listIds(rows) {
  return rows.map(({ id }) => id)
}

async function readRowIds() {
  return listIds((await queue.readState()).rows)
}

async function snoozeFirstRows(count) {
  for (const row of (await queue.readState()).rows.slice(0, count)) {
    await snoozeItem(queue.session, row, NOW + HOUR_MS)
  }
}

it('reaches every waiting customer in order, for any tickets, snoozes and priorities', async () => {
  const SNOOZE_FIELDS = {
    active: {},
    expired: { expiresAt: NOW },
    overtaken: { customerMessageAt: 0 },
  }
  const pickSome = (values) => fc.subarray(values, { minLength: 1 })
  // Narrowing each field first also gives lopsided queues, such as 500 snoozed tickets.
  const queueArbitrary = fc
    .tuple(pickSome(PRIORITIES), pickSome([null, ...Object.keys(SNOOZE_FIELDS)]), fc.nat(500))
    .chain(([priorities, snoozeKinds, count]) =>
      fc.array(
        fc.record({
          priority: fc.constantFrom(...priorities),
          snoozeKind: fc.constantFrom(...snoozeKinds),
          status: fc.constantFrom('open', 'open', 'open', 'pending'),
          assigneeId: fc.constantFrom(null, null, USER_ID, 'colleague'),
          firstUnansweredAt: fc.option(fc.integer({ min: 1, max: 200 })),
        }),
        { minLength: count, maxLength: count },
      ),
    )

  const property = fc.asyncProperty(fc.noBias(queueArbitrary), async (fieldsList) => {
    queue.stop()
    queue = createMemoryQueue()
    const tickets = buildTickets(fieldsList.length).map((ticket, index) => ({
      ...ticket,
      ...fieldsList[index],
    }))
    const snoozes = tickets.flatMap((ticket) =>
      ticket.snoozeKind ? buildSnooze(ticket, SNOOZE_FIELDS[ticket.snoozeKind]) : [],
    )
    await queue.saveRecords(snoozeCollection, snoozes)
    await queue.saveRecords(ticketCollection, tickets)
    const { dueCount, snoozedItems } = await queue.readState()

    const getWait = (ticket) => ticket.firstUnansweredAt ?? ticket.lastMessageAt
    const ownTickets = tickets
      .filter(({ status, assigneeId }) => status === 'open' && assigneeId !== 'colleague')
      .sort(
        (first, second) =>
          PRIORITIES.indexOf(first.priority) - PRIORITIES.indexOf(second.priority) ||
          getWait(first) - getWait(second) ||
          (first.id < second.id ? -1 : 1),
      )
    const expectedIds = listIds(ownTickets.filter(({ snoozeKind }) => snoozeKind !== 'active'))
    expect({
      dueCount,
      snoozedIds: listIds(snoozedItems),
      rowIds: listIds(await queue.readAllRows()),
    }).toEqual({
      dueCount: expectedIds.length,
      snoozedIds: listIds(ownTickets.filter(({ snoozeKind }) => snoozeKind === 'active')),
      rowIds: expectedIds,
    })
  })

  await fc.assert(property, { seed: 15, numRuns: 40, endOnFailure: true })
}, 60_000)

it('lists the other 4 of 34 tickets when 30 are snoozed', async () => {
  await queue.saveRecords(ticketCollection, buildTickets(34))
  await snoozeFirstRows(30)

  expect(await readRowIds()).toEqual(['ticket-30', 'ticket-31', 'ticket-32', 'ticket-33'])
})

it('keeps the position and the wait of a customer who writes again', async () => {
  await queue.saveRecords(ticketCollection, buildTickets(34))
  const changes = { id: 'ticket-0', lastMessageAt: NOW, lastCustomerReplyAt: NOW }
  await queue.saveRecords(ticketCollection, [changes])

  expect((await queue.readState()).rows[0]).toMatchObject({
    id: 'ticket-0',
    since: NOW - 3 * DAY_MS,
  })
})

it('lists an urgent ticket before 30 older high ones', async () => {
  await queue.saveRecords(ticketCollection, buildTickets(31, { priority: 'high' }))
  await queue.saveRecords(ticketCollection, [{ id: 'ticket-30', priority: 'urgent' }])

  expect((await readRowIds())[0]).toBe('ticket-30')
})

it('counts 2,000 tickets from two pages', async () => {
  await queue.saveRecords(ticketCollection, buildTickets(2000))

  expect((await queue.readState()).dueCount).toBe(2000)
  expect(queue.readIds.size).toBe(60)
})

it('finds the next item beyond the first page', async () => {
  await queue.saveRecords(ticketCollection, buildTickets(34))
  const opened = { item: (await queue.readState()).rows[29], finishedIds: [] }
  queue.store.setOpenedItem(opened)
  await queue.readState()

  expect(queue.store.findNextItem(opened).id).toBe('ticket-30')
})

it('lists a failure, a chat that was read, unread mail and an undated task', async () => {
  const chat = { kind: 'member', participantIds: [], unreadCount: 0, lastMessageAt: 5 }
  const mail = { subject: 'Chargeback', folder: 'inbox', participants: [], lastMessageAt: 5 }
  await queue.saveRecords(conversationCollection, [
    { ...chat, id: 'waitingChat', firstUnansweredAt: 5 },
    { ...chat, id: 'stopText', kind: 'sms', unreadCount: 1 },
  ])
  await queue.saveRecords(emailThreadCollection, [
    { ...mail, id: 'unreadMail', unread: true },
    { ...mail, id: 'readMail', unread: false },
  ])
  await queue.saveRecords(taskCollection, [
    { id: 'task', title: 'Order boxes', status: 'todo', assigneeId: USER_ID },
  ])
  await queue.saveRecords(failureCollection, [
    { id: 'failure', userId: USER_ID, refKind: 'connection', refId: 'imap', title: '', reason: '' },
  ])

  expect(await readRowIds()).toEqual(['failure', 'waitingChat', 'unreadMail', 'task'])
})

it('lists an unpaid cash on delivery order as one to ship', async () => {
  const [order] = buildOrders(1)
  await queue.saveRecords(orderCollection, [
    { ...order, paymentStatus: 'unpaid', isCashOnDelivery: true },
  ])

  expect((await queue.readState()).rows).toMatchObject([{ mark: { label: 'Cash on delivery' } }])
})

describe('36 orders to ship', () => {
  beforeEach(() => queue.saveRecords(orderCollection, buildOrders(36)))

  it('are one row', async () => {
    expect(await queue.readAllRows()).toMatchObject([{ reason: 'unfulfilledOrder', count: 36 }])
  })

  it('all follow that row once it is expanded', async () => {
    queue.store.toggleGroup('unfulfilledOrder')

    expect(await queue.readAllRows()).toHaveLength(37)
  })

  it('are listed offline, although a page of tickets before them is missing', async () => {
    await queue.saveRecords(ticketCollection, buildTickets(100))
    queue.session.state.setState({ isOnline: false })

    expect((await readRowIds()).at(-1)).toBe('group:unfulfilledOrder')
  })
})

it.each([
  ['becomes urgent', { priority: 'urgent' }, ['ticket-0']],
  ['is assigned to the user', { assigneeId: USER_ID, assignedAt: NOW }, ['ticket-0']],
  ['gets a reply', { lastCustomerReplyAt: NOW }, ['ticket-0']],
  ['is only renamed', { subject: 'Chipped mug' }, []],
])('decides on the snooze of a ticket that %s', async (_change, fields, expectedIds) => {
  await queue.saveRecords(ticketCollection, buildTickets(1))
  await snoozeFirstRows(1)
  await queue.saveRecords(ticketCollection, [{ id: 'ticket-0', ...fields }])

  expect(await readRowIds()).toEqual(expectedIds)
})

describe('a snoozed order', () => {
  beforeEach(async () => {
    const member = { id: 'maria', name: 'Maria', email: 'maria@example.com', lastActiveAt: 5 }
    await queue.saveRecords(memberCollection, [member])
    await queue.saveRecords(orderCollection, buildOrders(1))
    await snoozeFirstRows(1)
  })

  it('stays hidden while its customer is silent', async () => {
    expect(await readRowIds()).toEqual([])
  })

  it('returns with its customer’s ticket', async () => {
    const fields = { memberId: 'maria', lastCustomerReplyAt: Date.now() + 1 }
    await queue.saveRecords(ticketCollection, buildTickets(1, fields))

    expect(await readRowIds()).toEqual(['ticket-0', 'order-0'])
  })

  it('returns when its customer writes to a colleague', async () => {
    await queue.saveRecords(memberCollection, [{ id: 'maria', lastActiveAt: Date.now() + 1 }])

    expect(await readRowIds()).toEqual(['order-0'])
  })
})

it('ends the snooze of a task that is assigned to the user again', async () => {
  const task = { id: 'task', title: 'Pack', status: 'todo', assigneeId: USER_ID }
  await queue.saveRecords(taskCollection, [task])
  await snoozeFirstRows(1)
  await queue.saveRecords(taskCollection, [{ id: 'task', assignedAt: NOW }])

  expect(await readRowIds()).toEqual(['task'])
})

it('lists an unread team chat behind 99 read ones', async () => {
  const chats = Array.from({ length: 100 }, (_, index) => ({
    id: `group-${index}`,
    kind: 'team',
    participantIds: [USER_ID, 'colleague'],
    sentCounts: { colleague: 1 },
    unreadCount: 0,
    lastMessageAt: index,
  }))
  const readMarkers = chats.slice(1).map(({ id }) => ({
    id: `${id}_${USER_ID}`,
    userId: USER_ID,
    conversationId: id,
    readCount: 1,
  }))
  await queue.saveRecords(readMarkerCollection, readMarkers)
  await queue.saveRecords(conversationCollection, chats)

  expect(await readRowIds()).toEqual(['group-0'])
})
