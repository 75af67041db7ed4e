import { defineSearchQuery } from '@domain/core/query/defineSearchQuery'
import { getCollection } from '@domain/registry/collections'
import { readPage } from '@functions/core/database/readRecords'
import { createBackfillSchedule } from '@functions/core/jobs/backfill'
import { searchBackfills } from '@functions/search/backfills'
import { createIsolatedShop, setUpLoopbackServer } from '../support/isolatedShop'
import { addSearchHelpers } from '../support/messageSearch'

const STORED_AT = new Date('2026-03-01T10:00Z')
const MAIL = {
  direction: 'in',
  from: 'ana@example.com',
  to: [],
  cc: [],
  bcc: [],
  attachmentIds: [],
}

/** The fields that version 1.0 required. */
const OLD_FIELDS = {
  tickets: {
    number: 1,
    subject: '注文1042の返品について',
    status: 'closed',
    priority: 'normal',
    lastMessageAt: STORED_AT,
    lastCustomerReplyAt: STORED_AT,
    searchTerms: ['1 ', '注', '注文'],
  },
  emailThreads: {
    subject: '返品',
    folder: 'archive',
    unread: false,
    participants: [],
    lastMessageAt: STORED_AT,
    searchTerms: ['返', '返品', '返品 '],
  },
  conversations: {
    kind: 'member',
    customerName: 'Ana Lima',
    participantIds: [],
    lastMessageAt: STORED_AT,
    unreadCount: 0,
  },
  orders: {
    number: 1,
    reference: '#1',
    placedAt: STORED_AT,
    currency: 'USD',
    lines: [],
    total: 0,
    paymentStatus: 'paid',
    fulfilment: 'shipped',
    trackingNumber: 'JD0146000',
    searchTerms: ['1 '],
  },
  members: {
    name: '山田太郎',
    email: 'a@example.com',
    lastActiveAt: STORED_AT,
    searchTerms: ['山'],
  },
  ticketMessages: { ...MAIL, ticketId: 'old' },
  emailMessages: { ...MAIL, threadId: 'old' },
  messages: { conversationId: 'old', senderId: 'guest', attachmentIds: [], status: 'sent' },
}

const server = setUpLoopbackServer()
let shop

beforeEach(async () => {
  shop = addSearchHelpers(server, await createIsolatedShop(server))
})

function insertOldDocument(collectionName, id, fields = {}) {
  const record = { id, businessId: shop.id, createdAt: STORED_AT, updatedAt: STORED_AT }
  const document = server.firestore.collection(collectionName).doc(id)
  return document.set({ ...record, ...OLD_FIELDS[collectionName], ...fields })
}

function runBackfills() {
  return createBackfillSchedule(searchBackfills).run(server)
}

it.each([
  ['tickets', 'ticketMessages', (body, createdAt) => ({ body, createdAt })],
  ['emailThreads', 'emailMessages', (body, createdAt) => ({ body, createdAt })],
  ['conversations', 'messages', (text, sentAt) => ({ text, sentAt })],
])('indexes every page of messages of old %s', async (threadsName, messagesName, buildFields) => {
  const texts = ['12 Birch Road', ...Array(30).fill('Any news?')]
  await insertOldDocument(threadsName, 'old')
  await Promise.all(
    texts.map((text, index) =>
      insertOldDocument(messagesName, `message-${index}`, buildFields(text, new Date(index))),
    ),
  )

  await runBackfills()

  expect(await shop.searchIds(threadsName, 'birch road news')).toEqual(['old'])
})

it('adds the old messages of a chat that received a new one before the backfill', async () => {
  await insertOldDocument('conversations', 'old')
  await insertOldDocument('messages', 'first', { text: '12 Birch Road', sentAt: STORED_AT })
  await shop.sendChatMessage('old', 'Noted')

  await runBackfills()

  expect(await shop.searchIds('conversations', 'birch noted')).toEqual(['old'])
})

it.each([
  ['tickets', '返品'],
  ['tickets', '1042'],
  ['emailThreads', '品'],
  ['conversations', 'lima'],
  ['orders', 'jd0146000'],
  ['members', '太郎'],
])('gives old %s the search term %s', async (collectionName, term) => {
  await insertOldDocument(collectionName, 'old')

  await runBackfills()

  const query = defineSearchQuery(getCollection(collectionName))({ businessId: shop.id, term })
  expect(await readPage(server.firestore, query)).toMatchObject([{ id: 'old' }])
})
