import { replyToEmail } from '@domain/inbox/commands'
import { BUSINESS_ID, listVisibleReplies, openFakeSession } from '@test/support/fakeSession'
import { MemoryStorage } from '@test/support/MemoryStorage'

jest.useFakeTimers()

// These texts are what released versions have stored on users' phones. Add to them; never edit them.
const OUTBOX_ENTRY_VERSION_1 =
  '{"formatVersion":1,"id":"c1","sequence":1,"businessId":"shop","type":"createSavedReply","payload":{"savedReplyId":"r1","title":"Hello","body":"Typed offline","channels":["chat"]},"description":{"title":"Add saved reply","text":"Typed offline"},"uploads":[],"draft":{"key":"savedReply/new","values":{"body":"Typed offline"}},"createdAt":1799000000000,"queuedAt":1799000000000,"status":"queued","failureCount":0,"errorMessage":null}'
const INBOX_REPLY_ENTRY_VERSION_1 =
  '{"formatVersion":1,"id":"c1","sequence":1,"businessId":"shop","type":"replyToEmail","payload":{"threadId":"t1","messageId":"m1","from":"hello@shop.example","to":["a@example.com"],"cc":[],"bcc":[],"body":"Hi","attachmentIds":[]},"description":{"title":"Reply to email","text":"Hi"},"uploads":[],"draft":{"key":"emailReply/t1/sender","values":{"body":"Hi"}},"createdAt":1799000000000,"queuedAt":1799000000000,"status":"queued","failureCount":0,"errorMessage":null}'
const DRAFT_VERSION_1 = '{"formatVersion":1,"values":{"body":"Half a sentence"}}'
const REPLY_DRAFT_VERSION_1 = '{"formatVersion":1,"values":{"body":"Hi"},"seenAt":1799000000000}'
const CONFLICT_ENTRY_VERSION_2 =
  '{"formatVersion":2,"id":"c2","storageKey":"c1","sequence":1,"businessId":"shop","type":"updateTask","payload":{"taskId":"t1","changes":{"title":"Mine"},"previous":{"title":"Old"}},"description":{"title":"Edit task","text":"Mine"},"uploads":[],"draft":{"key":"task/t1","route":{"name":"TaskEditor","params":{"id":"t1"}},"values":{"title":"Mine"},"initialValues":{"title":"Old"}},"createdAt":1799000000000,"queuedAt":1799000000000,"holdMs":0,"status":"refused","isInFlight":false,"conflict":{"details":[{"label":"Title","text":"Theirs"}],"override":{"previous":{"title":"Theirs"}}},"failureCount":0,"errorMessage":"Changed"}'
const DRAFT_VERSION_2 =
  '{"formatVersion":2,"values":{"to":"a@example.com","body":"Hi"},"initialValues":{"to":"a@example.com","body":""}}'

function openWithEntries(entries) {
  const storage = new MemoryStorage()
  for (const [key, text] of Object.entries(entries)) storage.entries.set(`tilldesk/${key}`, text)
  return openFakeSession({ storage })
}

it('sends an outbox entry of format version 1', async () => {
  const { requests } = await openWithEntries({ 'user/outbox/c1': OUTBOX_ENTRY_VERSION_1 })

  expect(requests).toMatchObject([{ id: 'c1', payload: { body: 'Typed offline' } }])
})

it('sends an inbox reply of format version 1', async () => {
  const { requests } = await openWithEntries({ 'user/outbox/c1': INBOX_REPLY_ENTRY_VERSION_1 })

  expect(replyToEmail.payloadSchema.parse(requests[0].payload)).toMatchObject({
    to: ['a@example.com'],
    body: 'Hi',
  })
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

it('sends an entry that version 1 queued behind a refused one', async () => {
  const refusedEntry = {
    ...JSON.parse(OUTBOX_ENTRY_VERSION_1),
    id: 'c0',
    sequence: 0,
    status: 'refused',
  }

  const { requests } = await openWithEntries({
    'user/outbox/c0': JSON.stringify(refusedEntry),
    'user/outbox/c1': OUTBOX_ENTRY_VERSION_1,
  })

  expect(requests).toMatchObject([{ id: 'c1' }])
})

it('opens a conflict of format version 2 with its form', async () => {
  const { session } = await openWithEntries({ 'user/outbox/c1': CONFLICT_ENTRY_VERSION_2 })

  expect(session.outbox.findEntry('c2')).toMatchObject({
    conflict: { details: [{ label: 'Title', text: 'Theirs' }] },
    draft: { route: { name: 'TaskEditor', params: { id: 't1' } }, values: { title: 'Mine' } },
  })
})

it('opens a draft of format version 2', async () => {
  const { session } = await openWithEntries({ 'user/drafts/shop/mail/new': DRAFT_VERSION_2 })

  expect(session.drafts.find(BUSINESS_ID, 'mail/new')).toMatchObject({
    values: { to: 'a@example.com', body: 'Hi' },
    initialValues: { to: 'a@example.com', body: '' },
  })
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
