import { once } from 'node:events'
import { createServer } from 'node:net'
import { listenOnLoopback } from '@dev/standIns/mailbox/listenOnLoopback'
import { waitUntil } from '@dev/waitUntil'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/core/values/time'
import { migrateDocument } from '@functions/core/jobs/backfill'
import { pollSchedule, pollScheduleBackfill } from '@functions/imap/pollSchedule'
import { ingestMail } from '@functions/inboundMail/ingestMail'
import { createIsolatedShop, setUpLoopbackServer } from '../support/isolatedShop'
import { buildTestMail, SUPPORT_ADDRESS } from '../support/mail'
import { startTestMailbox } from '../support/testMailbox'

const server = setUpLoopbackServer()
let mailbox
let shop

beforeEach(async () => {
  mailbox = await startTestMailbox()
  shop = await createIsolatedShop(server)
})

afterEach(() => {
  jest.restoreAllMocks()
  mailbox.close()
})

function saveSettings(changes, target = shop) {
  return target.runCommand('saveConnection', { ...mailbox.imapSettings, ...changes })
}

function appendMail(text, receivedAt) {
  return mailbox.appendMail('INBOX', { text }, receivedAt)
}

async function listBodies() {
  return (await shop.listRecords('ticketMessages')).map(({ body }) => body)
}

async function pollBodies() {
  await pollSchedule.run(server)
  return listBodies()
}

it('imports only the mail that is received after the connection', async () => {
  await appendMail('Before', Date.now() - MINUTE_MS)
  await saveSettings()
  await appendMail('Before the first poll')
  await pollBodies()
  await appendMail('After the first poll')

  expect(await pollBodies()).toEqual(['Before the first poll', 'After the first poll'])
})

it('imports nothing, and records a success, when nothing is new', async () => {
  await appendMail('Old', Date.UTC(2020, 0, 15))
  await saveSettings()

  await pollBodies()
  await pollBodies()

  expect(await shop.listRecords('mailReceipts')).toEqual([])
  expect((await shop.readConnection('imap')).lastSuccessAt).not.toBeNull()
})

it('archives every mail of a restored mailbox, but imports new mail first', async () => {
  await saveSettings()
  await pollBodies()
  for (let index = 0; index < 25; index++) await appendMail(`Old ${index}`, Date.UTC(2020, 0, 15))
  await appendMail('New')

  await pollBodies()

  const oldMessages = await shop.listRecords('emailMessages')
  const [newMessage] = await shop.listRecords('ticketMessages')
  expect(oldMessages).toHaveLength(25)
  expect(oldMessages.filter(({ updatedAt }) => updatedAt > newMessage.updatedAt)).toHaveLength(5)
})

it('imports the mail since the first save when that had a mistyped username', async () => {
  await saveSettings({ username: 'mistyped' })
  await shop.setTimes('connections', 'createdAt', Date.now() - 2 * HOUR_MS)
  await pollBodies()
  await appendMail('In between', Date.now() - HOUR_MS)

  await saveSettings()

  expect(await pollBodies()).toEqual(['In between'])
})

it('continues where it was after a detour through another account', async () => {
  const otherMailbox = await startTestMailbox()
  await saveSettings()
  await pollBodies()
  await saveSettings(otherMailbox.imapSettings)
  await pollBodies()
  otherMailbox.close()
  await appendMail('In between', Date.now() - MINUTE_MS)

  await saveSettings()

  expect(await pollBodies()).toEqual(['In between'])
})

it('continues from a connection and cursor of release 1.0', async () => {
  const id = `${shop.id}_imap`
  const startedAt = new Date(Date.now() - DAY_MS)
  for (const text of ['To retry', 'Imported', 'New']) await appendMail(text)
  await mailbox.appendMail('Archive', { text: 'Filed earlier' }, Date.now() - HOUR_MS)
  await saveSettings()
  const { createdAt, updatedAt, businessId, kind, publicSettings } =
    await shop.readConnection('imap')
  const record = { businessId, createdAt, updatedAt }
  await server.firestore.doc(`connections/${id}`).set({ ...record, kind, publicSettings })
  await server.firestore.doc(`connectionSchedules/${id}`).delete()
  await server.firestore.doc(`imapCursors/${id}`).set({
    ...record,
    account: `${publicSettings.username} 127.0.0.1`,
    connectionCreatedAt: createdAt,
    startedAt,
    lastArrivalAt: startedAt,
    uidValidity: '1',
    initialUidNext: 1,
    lastUid: 2,
    retryUids: [1],
  })

  await migrateDocument(server, pollScheduleBackfill, shop.id, id)

  expect(await pollBodies()).toEqual(['New', 'To retry'])
})

it('stores a mail once when the webhook delivers it too', async () => {
  await saveSettings()
  const source = await buildTestMail({ to: SUPPORT_ADDRESS, text: 'Line 1\nLine 2' })
  await ingestMail(server, shop.id, Buffer.from(source.toString().replaceAll('\r\n', '\n')))
  await mailbox.appendSource('INBOX', `Received: by imap.example.com\r\n${source}`)

  expect(await pollBodies()).toEqual(['Line 1\nLine 2'])
})

it('stores messages that cannot be parsed, and continues after them', async () => {
  await saveSettings()
  await mailbox.appendSource('INBOX', 'Not a mail')
  const headers = 'From: ana@example.com\r\nContent-Type: multipart/mixed; boundary=part'
  await mailbox.appendSource('INBOX', `${headers}\r\n\r\n${'--part\r\n\r\nText\r\n'.repeat(1500)}`)
  await appendMail('Readable')

  expect(await pollBodies()).toEqual(['Readable'])
  expect(await shop.listRecords('emailMessages')).toHaveLength(2)
})

describe('a mail whose attachment cannot be stored', () => {
  let writeFile

  beforeEach(async () => {
    writeFile = jest.spyOn(server.attachmentStore, 'write').mockRejectedValue(new Error('Outage'))
    await saveSettings()
    const attachments = [{ filename: 'photo.png', content: 'image' }]
    await mailbox.appendMail('INBOX', { text: 'With a photo', attachments })
  })

  it('arrives after the outage, and delays no other mail', async () => {
    await appendMail('Plain')
    await pollBodies()

    writeFile.mockRestore()

    expect(await pollBodies()).toEqual(['Plain', 'With a photo'])
  })

  it('shows as a notice after five attempts', async () => {
    for (let pollCount = 0; pollCount < 4; pollCount++) await pollBodies()

    expect(await shop.listRecords('ticketMessages')).toMatchObject([
      { from: 'ana@example.com', readNotice: expect.any(String) },
    ])
  })
})

it('imports mail while ten other businesses’ servers do not respond', async () => {
  const silentServer = createServer()
  const firstConnection = once(silentServer, 'connection')
  const { port, close } = await listenOnLoopback(silentServer)
  const otherShops = []
  while (otherShops.length < 10) otherShops.push(await createIsolatedShop(server))
  for (const otherShop of otherShops) await saveSettings({ port }, otherShop)
  await saveSettings()
  await appendMail('Hi')

  const poll = pollSchedule.run(server)
  await firstConnection
  await waitUntil(async () => (await listBodies()).length)
  const errorDuringImport = (await otherShops[0].readConnection('imap')).lastError
  close()
  await poll

  expect(errorDuringImport).toBeNull()
  expect((await otherShops[0].readConnection('imap')).lastError).toContain('could not be reached')
})

describe('the connection test', () => {
  it('opens the mailbox', async () => {
    await saveSettings()

    expect(await shop.runAction('testConnection', { kind: 'imap' })).toEqual({
      message: 'Connected to 127.0.0.1. New mail is fetched every minute.',
    })
  })

  it.each([
    [{ password: 'wrong' }, 'The mail server 127.0.0.1 did not accept the username and password.'],
    [{ security: 'starttls' }, 'No secure connection could be made to 127.0.0.1.'],
    [{ security: 'tls' }, 'No secure connection could be made to 127.0.0.1.'],
  ])('explains why %j fails', async (changes, expectedMessage) => {
    await saveSettings(changes)

    await expect(shop.runAction('testConnection', { kind: 'imap' })).rejects.toThrow(
      expectedMessage,
    )
  })
})
