import { once } from 'node:events'
import { createServer } from 'node:net'
import hoodiecrow from 'hoodiecrow-imap'
import { LOOPBACK_HOST } from '@dev/addresses'
import { runSchedule } from '@dev/backend/schedules'
import { runAction } from '@dev/client/callables'
import { waitUntil } from '@dev/waitUntil'
import { MINUTE_MS } from '@domain/core/values/time'
import { createTestBusiness } from '../support/builders'
import {
  buildTestMail,
  listBusinessRecords,
  readConnection,
  receiveRawMail,
  runOwnerCommand,
} from '../support/mail'

const connectedBusinesses = new Set()
let business
let imap

beforeEach(async () => {
  imap = hoodiecrow({ storage: { INBOX: {}, '': { separator: '/' } } })
  await new Promise((resolve) => imap.listen(0, LOOPBACK_HOST, resolve))
  business = await createTestBusiness()
})

afterEach(async () => {
  for (const connected of connectedBusinesses) {
    await runOwnerCommand(connected, 'removeConnection', { kind: 'imap' })
  }
  connectedBusinesses.clear()
  imap.close()
})

function connectMailbox(target = business, overrides = {}) {
  connectedBusinesses.add(target)
  return runOwnerCommand(target, 'saveConnection', {
    kind: 'imap',
    host: LOOPBACK_HOST,
    port: imap.server.address().port,
    security: 'none',
    username: 'testuser',
    password: 'testpass',
    ...overrides,
  })
}

function appendSource(source, receivedAt = Date.now()) {
  imap.appendMessage('INBOX', [], new Date(receivedAt), source.toString('latin1'))
}

async function appendMail(text, receivedAt) {
  appendSource(await buildTestMail({ text }), receivedAt)
}

/** Polls the mailboxes, and returns the bodies of all of the business's inbox messages. */
async function pollBodies() {
  await runSchedule('pollMailboxes')
  return (await listBusinessRecords(business, 'emailMessages')).map(({ body }) => body)
}

it('imports only the mail that is received after the connection', async () => {
  await appendMail('Before', Date.now() - MINUTE_MS)
  await connectMailbox()
  await appendMail('Before the first poll')
  await pollBodies()
  await appendMail('After the first poll')

  expect(await pollBodies()).toEqual(['Before the first poll', 'After the first poll'])
})

it('does not import the last old mail when nothing is new', async () => {
  await appendMail('Old', Date.UTC(2020, 0, 15))
  await connectMailbox()

  expect(await pollBodies()).toEqual([])
})

it('records a poll without new mail as the last success', async () => {
  await appendMail('Old', Date.UTC(2020, 0, 15))
  await connectMailbox()

  await pollBodies()

  expect((await readConnection(business, 'imap')).lastSuccessAt).not.toBeNull()
})

it('leaves the mail in the mailbox, unread', async () => {
  await connectMailbox()
  await appendMail('Hi')

  expect(await pollBodies()).toEqual(['Hi'])
  expect(imap.getMailbox('INBOX').messages).toMatchObject([{ flags: [] }])
})

it('neither repeats nor misses mail after UIDVALIDITY changes', async () => {
  const mailbox = Object.assign(imap.getMailbox('INBOX'), { uidnext: 100 })
  await appendMail('Before', Date.now() - MINUTE_MS)
  await connectMailbox()
  await appendMail('First')
  await pollBodies()

  Object.assign(mailbox, { uidvalidity: 2, uidnext: 1 })
  for (const message of mailbox.messages) message.uid = mailbox.uidnext++
  await appendMail('Second')

  expect(await pollBodies()).toEqual(['First', 'Second'])
})

it('stores a mail once when the webhook delivers it too', async () => {
  await connectMailbox()
  const source = await buildTestMail({ text: 'Line 1\nLine 2' })
  await receiveRawMail(business, source.toString().replaceAll('\r\n', '\n'))
  appendSource(`Received: by imap.example.com\r\n${source}`)

  expect(await pollBodies()).toEqual(['Line 1\nLine 2'])
})

it('continues after messages that cannot be parsed', async () => {
  await connectMailbox()
  appendSource('Not a mail')
  const parts = '--part\r\n\r\nText\r\n'.repeat(1500)
  appendSource(
    `From: ana@example.com\r\nContent-Type: multipart/mixed; boundary=part\r\n\r\n${parts}`,
  )
  await appendMail('Readable')

  expect(await pollBodies()).toEqual([
    'This message is too large or too damaged to show in Tilldesk. Open it in your mailbox.',
    'Readable',
  ])
})

it('imports mail while another business’s server does not respond', async () => {
  const silentServer = createServer().listen(0, LOOPBACK_HOST)
  await once(silentServer, 'listening')
  const connection = once(silentServer, 'connection')
  const otherBusiness = await createTestBusiness()
  await connectMailbox(otherBusiness, { port: silentServer.address().port })
  await connectMailbox()
  await appendMail('Hi')

  const poll = runSchedule('pollMailboxes')
  const [socket] = await connection
  await waitUntil(async () => (await listBusinessRecords(business, 'emailMessages')).length)
  socket.destroy()
  silentServer.close()
  await poll

  expect(await listBusinessRecords(business, 'emailMessages')).toMatchObject([{ body: 'Hi' }])
  expect((await readConnection(otherBusiness, 'imap')).lastError).toContain('could not be reached')
})

describe('the connection test', () => {
  function testConnection() {
    return runAction(business.owner, business.id, 'testConnection', { kind: 'imap' })
  }

  it('opens the mailbox', async () => {
    await connectMailbox()

    expect(await testConnection()).toEqual({
      message: 'Connected to 127.0.0.1. New mail is fetched every minute.',
    })
  })

  it.each([
    [{ password: 'wrong' }, 'The mail server 127.0.0.1 did not accept the username and password.'],
    [{ security: 'starttls' }, 'No secure connection could be made to 127.0.0.1.'],
    [{ security: 'tls' }, 'No secure connection could be made to 127.0.0.1.'],
  ])('explains why %j fails', async (overrides, expectedMessage) => {
    await connectMailbox(business, overrides)

    await expect(testConnection()).rejects.toThrow(expectedMessage)
  })
})
