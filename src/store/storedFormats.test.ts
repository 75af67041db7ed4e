import { BUSINESS_ID, listVisibleReplies, openFakeSession } from '@test/support/fakeSession'
import { MemoryStorage } from '@test/support/MemoryStorage'

jest.useFakeTimers()

// These texts are what released versions have stored on users' phones. Add to them; never edit them.
const OUTBOX_ENTRY_VERSION_1 =
  '{"formatVersion":1,"id":"c1","sequence":1,"businessId":"shop","type":"createSavedReply","payload":{"savedReplyId":"r1","title":"Hello","body":"Typed offline","channels":["chat"]},"description":{"title":"Add saved reply","text":"Typed offline"},"uploads":[],"draft":{"key":"savedReply/new","values":{"body":"Typed offline"}},"createdAt":1799000000000,"queuedAt":1799000000000,"status":"queued","failureCount":0,"errorMessage":null}'
const DRAFT_VERSION_1 = '{"formatVersion":1,"values":{"body":"Half a sentence"}}'
const REPLY_DRAFT_VERSION_1 = '{"formatVersion":1,"values":{"body":"Hi"},"seenAt":1799000000000}'

function openWithEntries(entries) {
  const storage = new MemoryStorage()
  for (const [key, text] of Object.entries(entries)) storage.entries.set(`tilldesk/${key}`, text)
  return openFakeSession({ storage })
}

it('sends an outbox entry of format version 1', async () => {
  const { requests } = await openWithEntries({ 'user/outbox/c1': OUTBOX_ENTRY_VERSION_1 })

  expect(requests).toMatchObject([{ id: 'c1', payload: { body: 'Typed offline' } }])
})

it('opens a draft of format version 1', async () => {
  const { session } = await openWithEntries({ 'user/drafts/shop/savedReply/new': DRAFT_VERSION_1 })

  expect(session.drafts.find(BUSINESS_ID, 'savedReply/new').values).toEqual({
    body: 'Half a sentence',
  })
})

it('opens a reply draft of format version 1 with the time of its last seen message', async () => {
  const { session } = await openWithEntries({ 'user/drafts/shop/chat/c1': REPLY_DRAFT_VERSION_1 })

  expect(session.drafts.find(BUSINESS_ID, 'chat/c1').seenAt).toBe(1799000000000)
})

it('shows the text of a corrupt outbox entry, and sends the others', async () => {
  const { session } = await openWithEntries({
    'user/outbox/c0': '{"payload":{"body":"Cut of',
    'user/outbox/c1': OUTBOX_ENTRY_VERSION_1,
  })

  expect(session.outbox.listEntries()).toMatchObject([
    { status: 'refused', description: { text: '{"payload":{"body":"Cut of' } },
    { status: 'queued' },
  ])
})

it.each(['', '{"records":[', '{"savedAt":1,"records":[{"id":7}],"lists":[],"aggregates":[]}'])(
  'starts without the corrupt cache entry %j',
  async (text) => {
    const { session, storage } = await openWithEntries({ 'user/cache/shop/savedReplies': text })

    expect(listVisibleReplies(session)).toEqual([])
    expect(await storage.getAllKeys()).toEqual([])
  },
)

it('does not load another user’s outbox', async () => {
  const { requests } = await openWithEntries({ 'user2/outbox/c1': OUTBOX_ENTRY_VERSION_1 })

  expect(requests).toEqual([])
})
