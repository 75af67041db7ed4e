import { getCursor } from '@domain/core/query/query'
import { SECOND_MS } from '@domain/core/values/time'
import { savedRepliesQuery } from '@domain/savedReplies/queries'
import { savedReplyCollection } from '@domain/savedReplies/records'
import {
  buildReply,
  BUSINESS_ID,
  listVisibleReplies,
  openFakeSession,
  REPLIES_QUERY,
} from '@test/support/fakeSession'
import { selectPage, splitIntoPages } from './selectRecords'

jest.useFakeTimers()

let phone

beforeEach(async () => {
  phone = await openFakeSession()
})

function storeReplies(replies, query = REPLIES_QUERY) {
  phone.session.records.storeList(query, { records: replies })
}

function listVisibleIds(query) {
  return listVisibleReplies(phone.session, query).map((reply) => reply.id)
}

async function browseLargeBusinesses(businessCount) {
  for (let businessIndex = 0; businessIndex < businessCount; businessIndex++) {
    const businessId = `shop${businessIndex}`
    const replies = Array.from({ length: 200 }, (_, index) =>
      buildReply(`r${index}`, { businessId, body: 'ü'.repeat(4000) }),
    )
    storeReplies(replies, savedRepliesQuery({ businessId }))
    await jest.advanceTimersByTimeAsync(SECOND_MS)
  }
}

it('keeps a record that has left its list', () => {
  storeReplies([buildReply('a'), buildReply('b')])
  storeReplies([buildReply('b')])

  expect(listVisibleIds()).toEqual(['b'])
  expect(phone.session.records.findRecord(BUSINESS_ID, savedReplyCollection, 'a').title).toBe('a')
})

it('keeps the identity of a record that a snapshot did not change', () => {
  const unchanged = buildReply('a')
  storeReplies([unchanged, buildReply('b')])

  storeReplies([buildReply('a'), buildReply('b', { updatedAt: 2 })])

  expect(listVisibleReplies(phone.session)[0]).toBe(unchanged)
})

it('adds a changed record to a cached list that it now matches', () => {
  const smsQuery = savedRepliesQuery({ businessId: BUSINESS_ID, channels: 'sms' })
  storeReplies([], smsQuery)

  storeReplies([buildReply('a', { channels: ['sms'] }), buildReply('b')])

  expect(listVisibleIds(smsQuery)).toEqual(['a'])
})

it('leaves no gap between two pages when a record arrives at the top', () => {
  const query = savedRepliesQuery({ businessId: BUSINESS_ID, limit: 2 })
  const pages = splitIntoPages(query, [getCursor(query, buildReply('c'))])
  phone.session.records.storeList(
    pages[0].query,
    { records: ['a', 'b', 'c'].map((id) => buildReply(id)) },
    pages[0].listKey,
  )
  phone.session.records.storeList(pages[1].query, { records: [buildReply('d')] }, pages[1].listKey)

  const view = phone.session.getView(BUSINESS_ID, savedReplyCollection)
  const records = pages.flatMap((page) => selectPage(view, page.query, page.listKey).records)

  expect(records.map((reply) => reply.id)).toEqual(['a', 'b', 'c', 'd'])
})

it('shows a cached list after a restart', async () => {
  storeReplies([buildReply('a')])

  phone = await phone.restart()

  expect(listVisibleIds()).toEqual(['a'])
})

it('removes the cache of a lost business from storage', async () => {
  storeReplies([buildReply('a')])
  phone = await phone.restart()

  phone.session.records.retainBusinesses([])
  await jest.advanceTimersByTimeAsync(SECOND_MS)

  expect(await phone.storage.getAllKeys()).toEqual([])
})

it('stays within 4 MB, and 1 MB an entry', async () => {
  await browseLargeBusinesses(10)

  const entrySizes = [...phone.storage.entries.values()].map((text) => Buffer.byteLength(text))
  expect(phone.storage.getByteLength()).toBeLessThan(4_000_000)
  expect(Math.max(...entrySizes)).toBeLessThan(1_000_000)
})

it('evicts the oldest cache entry and never a draft', async () => {
  await phone.session.drafts.save('shop0', 'reply', { values: { body: 'Typed' } })

  await browseLargeBusinesses(10)

  const keys = (await phone.storage.getAllKeys()).filter((key) => key.includes('shop0'))
  expect(keys).toEqual(['tilldesk/user/drafts/shop0/reply'])
})
