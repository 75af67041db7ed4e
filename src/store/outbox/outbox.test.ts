import { Refusal } from '@domain/core/refusal'
import { DAY_MS, MINUTE_MS } from '@domain/core/values/time'
import { updateSavedReply } from '@domain/savedReplies/commands'
import {
  buildReply,
  BUSINESS_ID,
  listVisibleReplies,
  openFakeSession,
  REPLIES_QUERY,
} from '@test/support/fakeSession'
import { UnreachableError } from '../Backend'
import { StorageFullError } from '../UserStorage'

jest.useFakeTimers()

let phone

beforeEach(async () => {
  phone = await openFakeSession()
  phone.session.records.storeList(REPLIES_QUERY, { records: [buildReply('a'), buildReply('b')] })
})

async function queueEdit(savedReplyId, body, options) {
  const entryId = await phone.session.outbox.enqueue(
    BUSINESS_ID,
    updateSavedReply,
    { savedReplyId, changes: { body } },
    options,
  )
  await jest.advanceTimersByTimeAsync(0)
  return entryId
}

function listBodies() {
  return listVisibleReplies(phone.session).map((reply) => reply.body)
}

function listStatuses() {
  return phone.session.outbox.listEntries().map((entry) => entry.status)
}

function acknowledgeLastRequest(record) {
  phone.requests.at(-1).resolve({ records: [{ collection: 'savedReplies', record }], deleted: [] })
  return jest.advanceTimersByTimeAsync(0)
}

async function rejectRequests(error, requestCount = 1) {
  for (let index = 0; index < requestCount; index++) {
    phone.requests.at(-1).reject(error)
    await jest.advanceTimersByTimeAsync(MINUTE_MS)
  }
}

it('shows a change before the server has responded', async () => {
  await queueEdit('a', 'New')

  expect(listBodies()).toEqual(['New', 'Text'])
})

it('never shows the old value while a change is acknowledged', async () => {
  await queueEdit('a', 'New')
  const seenBodies = new Set()
  phone.session.pending.subscribe(() => seenBodies.add(listBodies()[0]))

  await acknowledgeLastRequest(buildReply('a', { body: 'New', updatedAt: 2 }))

  expect([...seenBodies]).toEqual(['New'])
  expect(listStatuses()).toEqual([])
})

it('keeps a newer snapshot over an older acknowledgement', async () => {
  await queueEdit('a', 'Mine')
  phone.session.records.storeList(REPLIES_QUERY, {
    records: [buildReply('a', { body: 'Later', updatedAt: 3 })],
  })

  await acknowledgeLastRequest(buildReply('a', { body: 'Mine', updatedAt: 2 }))

  expect(listBodies()).toEqual(['Later'])
})

it('holds a command back only behind one for the same record', async () => {
  await queueEdit('a', 'First')
  await queueEdit('a', 'Second')
  await queueEdit('b', 'Other')

  expect(phone.requests.map(({ payload }) => payload.changes.body)).toEqual(['First', 'Other'])
})

it('never counts an unreachable server as a failure', async () => {
  await queueEdit('a', 'New')

  await rejectRequests(new UnreachableError(), 20)

  expect(listStatuses()).toEqual(['queued'])
})

it('marks a command as failed after five server faults', async () => {
  await queueEdit('a', 'New')

  await rejectRequests(new Error('Internal'), 5)

  expect(listStatuses()).toEqual(['failed'])
  expect(phone.requests).toHaveLength(5)
})

it('retries a failed command under its first id', async () => {
  await queueEdit('a', 'New')
  await rejectRequests(new Error('Internal'), 5)

  phone.session.outbox.retry(phone.requests[0].id)
  await jest.advanceTimersByTimeAsync(0)

  expect(phone.requests[5].id).toBe(phone.requests[0].id)
})

it('sends again at once after a reconnect, while the first request still hangs', async () => {
  await queueEdit('a', 'New')

  phone.network.setConnected(false)
  phone.network.setConnected(true)
  await jest.advanceTimersByTimeAsync(0)

  expect(phone.requests).toHaveLength(2)
})

it('restores the cached value and shows the message after a refusal', async () => {
  await queueEdit('a', 'New')

  await rejectRequests(new Refusal('permission-denied', 'Only the owner can do this.'))

  expect(listBodies()).toEqual(['Text', 'Text'])
  expect(phone.notices).toEqual(['Only the owner can do this.'])
})

it('returns the draft of a refused command', async () => {
  await queueEdit('a', 'New', { draft: { key: 'reply', values: { body: 'New' } } })

  await rejectRequests(new Refusal('not-found', 'Gone'))

  expect(phone.session.drafts.find(BUSINESS_ID, 'reply').values).toEqual({ body: 'New' })
})

it('keeps both texts when a newer draft exists at the time of a refusal', async () => {
  await queueEdit('a', 'Refused', { draft: { key: 'reply', values: { body: 'Refused' } } })
  await phone.session.drafts.save(BUSINESS_ID, 'reply', { values: { body: 'Newer' } })

  await rejectRequests(new Refusal('not-found', 'Gone'))

  expect(phone.session.drafts.find(BUSINESS_ID, 'reply').values).toEqual({ body: 'Newer' })
  expect(phone.session.outbox.listEntries()[0].description.text).toBe('Refused')
})

it('keeps the order of commands across a restart when the clock goes back a day', async () => {
  phone.network.setConnected(false)
  await queueEdit('a', 'First')
  jest.setSystemTime(Date.now() - DAY_MS)
  await queueEdit('a', 'Second')

  phone = await phone.restart()

  expect(listBodies()).toEqual(['Second', 'Text'])
})

it('accepts a colleague’s later edit when the clock is a day ahead', async () => {
  const serverTime = Date.now()
  jest.setSystemTime(serverTime + DAY_MS)
  await queueEdit('a', 'Mine')
  await acknowledgeLastRequest(buildReply('a', { body: 'Mine', updatedAt: serverTime }))

  phone.session.records.storeList(REPLIES_QUERY, {
    records: [buildReply('a', { body: 'Theirs', updatedAt: serverTime + 1 })],
  })

  expect(listBodies()).toEqual(['Theirs'])
})

it('evicts the cache to store a command when storage is full', async () => {
  phone.session.records.storeList(REPLIES_QUERY, {
    records: [buildReply('a', { body: 'x'.repeat(5000) })],
  })
  await jest.advanceTimersByTimeAsync(MINUTE_MS)
  phone.storage.capacityBytes = phone.storage.getByteLength()

  await queueEdit('a', 'New')
  phone = await phone.restart()

  expect(listStatuses()).toEqual(['queued'])
})

it('rejects a command that cannot be stored, and does not apply it', async () => {
  phone.storage.capacityBytes = 0

  await expect(queueEdit('a', 'New')).rejects.toThrow(StorageFullError)

  expect(listBodies()).toEqual(['Text', 'Text'])
})
