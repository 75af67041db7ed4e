import { randomUUID } from 'node:crypto'
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@domain/core/values/time'
import { pollSchedule } from '@functions/imap/pollSchedule'
import { createIsolatedShop, FUNCTIONS_ORIGIN, setUpLoopbackServer } from '../support/isolatedShop'
import { buildTestMail, SUPPORT_ADDRESS } from '../support/mail'
import { signInToMailbox, startTestIssuer } from '../support/oauth'
import { startTestMailbox } from '../support/testMailbox'

// With these variables, the suite runs against a real server. See docs/development.md.
const serverUrls = [process.env.MAILBOX_IMAP_URL, process.env.MAILBOX_SMTP_URL]
const realServers = serverUrls[0] && serverUrls.map((url) => new URL(url))
const issuerPort = Number(process.env.MAILBOX_ISSUER_PORT ?? 0)

const QUESTION = { text: 'Where is my mug?', messageId: '<question@example.com>' }
const REPLY = {
  from: SUPPORT_ADDRESS,
  to: 'ana@example.com',
  text: 'It ships today.',
  inReplyTo: QUESTION.messageId,
}

const server = setUpLoopbackServer()
let issuer
let mailbox
let shop

beforeAll(async () => {
  issuer = await startTestIssuer(FUNCTIONS_ORIGIN, issuerPort)
})

beforeEach(async () => {
  mailbox = await startTestMailbox({ issuer, realServers })
  shop = await createIsolatedShop(server)
})

afterEach(() => mailbox.close())
afterAll(() => issuer.close())

/** Polls, and returns the bodies of all ticket messages. */
async function pollBodies() {
  await pollSchedule.run(server)
  return (await shop.listRecords('ticketMessages')).map(({ body }) => body)
}

async function sendReply() {
  await mailbox.appendMail('INBOX', QUESTION)
  await pollBodies()
  const [ticket] = await shop.listRecords('tickets')
  await shop.runCommand('replyToTicket', {
    ticketId: ticket.id,
    messageId: randomUUID(),
    from: SUPPORT_ADDRESS,
    to: ['ana@example.com'],
    cc: [],
    bcc: [],
    body: 'It ships today.',
    attachmentIds: [],
  })
  await shop.runJobs('deliverMailMessage')
  return (await shop.listRecords('ticketMessages')).at(-1)
}

describe('a mailbox with a password', () => {
  beforeEach(async () => {
    await mailbox.appendMail('INBOX', { text: 'History' }, Date.now() - MINUTE_MS)
    await shop.runAction('connectMailbox', mailbox.settings)
    await pollBodies()
  })

  it('imports new mail only', async () => {
    await mailbox.appendMail('INBOX', QUESTION)

    expect(await pollBodies()).toEqual(['Where is my mug?'])
  })

  it('leaves imported mail unread', async () => {
    await mailbox.appendMail('INBOX', QUESTION)

    await pollBodies()

    const messages = await mailbox.listMessages('INBOX')
    expect(messages.map(({ flags }) => flags.has('\\Seen'))).toEqual([false, false])
  })

  it('imports a mail that was archived between two polls', async () => {
    await mailbox.appendMail('INBOX', QUESTION)
    await mailbox.moveMessages('INBOX', 'Archive')

    expect(await pollBodies()).toEqual(['Where is my mug?'])
  })

  it('imports a mail that was moved to a new folder between two polls', async () => {
    await mailbox.appendMail('INBOX', QUESTION)
    await mailbox.runClient((client) => client.mailboxCreate('Rückgaben'))
    await mailbox.moveMessages('INBOX', 'Rückgaben')

    expect(await pollBodies()).toEqual(['Where is my mug?'])
  })

  it('does not repeat a mail that is archived after its import', async () => {
    await mailbox.appendMail('INBOX', QUESTION)
    await pollBodies()
    await mailbox.moveMessages('INBOX', 'Archive')

    expect(await pollBodies()).toEqual(['Where is my mug?'])
  })

  it('imports a mail in Junk only once it is rescued', async () => {
    await mailbox.appendMail('Junk', QUESTION)
    expect(await pollBodies()).toEqual([])

    await mailbox.moveMessages('Junk', 'INBOX')

    expect(await pollBodies()).toEqual(['Where is my mug?'])
  })

  it.each(['Drafts', 'Archive'])('does not show an unsent reply in %s', async (path) => {
    await mailbox.appendMail('INBOX', QUESTION)
    await mailbox.appendMail(path, REPLY)

    expect(await pollBodies()).toEqual(['Where is my mug?'])
  })

  it('shows a reply written elsewhere once, as the answer, despite its Bcc copy', async () => {
    await mailbox.appendMail('INBOX', QUESTION)
    const source = await buildTestMail(REPLY)
    await mailbox.appendSource('Sent', source)
    await pollBodies()
    await mailbox.appendSource('INBOX', source)

    await pollBodies()

    const messages = await shop.listRecords('ticketMessages')
    expect(messages.map(({ direction }) => direction)).toEqual(['in', 'out'])
    expect(await shop.listRecords('tickets')).toMatchObject([{ status: 'pending' }])
  })

  it('keeps the order of a conversation that took place between two polls', async () => {
    const now = Date.now()
    await mailbox.appendMail('Archive', QUESTION, now)
    await mailbox.appendMail('Sent', REPLY, now + SECOND_MS)
    const followUp = { text: 'By which carrier?', inReplyTo: QUESTION.messageId }
    await mailbox.appendMail('INBOX', followUp, now + 2 * SECOND_MS)

    expect(await pollBodies()).toEqual(['Where is my mug?', 'It ships today.', 'By which carrier?'])
  })

  it('puts its own reply in Sent as read, and does not import it again', async () => {
    await sendReply()

    await shop.runJobs('saveSentCopy')

    const [copy, ...others] = await mailbox.listMessages('Sent')
    expect([copy.flags.has('\\Seen'), others]).toEqual([true, []])
    expect(copy.source.toString()).toContain('It ships today.')
    expect(await pollBodies()).toEqual(['Where is my mug?', 'It ships today.'])
  })

  it('adds no copy to the one that the server filed under another Message-ID', async () => {
    const { internetMessageId } = await sendReply()
    const headers = { 'X-Tilldesk-Message-ID': internetMessageId }
    await mailbox.appendMail('Sent', { ...REPLY, headers })

    await shop.runJobs('saveSentCopy')

    expect(await mailbox.listMessages('Sent')).toHaveLength(1)
  })

  it('imports the mail that arrived while the username was mistyped', async () => {
    await shop.runCommand('saveConnection', { ...mailbox.imapSettings, username: 'a@shop.exmaple' })
    await mailbox.appendMail('INBOX', QUESTION)
    expect(await pollBodies()).toEqual([])

    await shop.runCommand('saveConnection', mailbox.imapSettings)

    expect(await pollBodies()).toEqual(['Where is my mug?'])
  })

  it('opens no ticket for a 400-day-old mail that is moved to INBOX', async () => {
    await mailbox.appendMail('Archive', QUESTION, Date.now() - 400 * DAY_MS)
    await mailbox.moveMessages('Archive', 'INBOX')

    expect(await pollBodies()).toEqual([])
    expect(await shop.listRecords('emailThreads')).toMatchObject([{ unread: false }])
  })

  it('opens no ticket for mail that is restored without its arrival time', async () => {
    await mailbox.appendMail('INBOX', { text: 'Old', date: new Date(Date.now() - 400 * DAY_MS) })
    await mailbox.appendMail('INBOX', QUESTION)

    expect(await pollBodies()).toEqual(['Where is my mug?'])
  })

  it('neither repeats nor misses mail after UIDVALIDITY changes', async () => {
    await mailbox.appendMail('INBOX', { text: 'First' })
    await pollBodies()
    const [{ id, accounts }] = await shop.listRecords('mailboxCursors')
    Object.assign(accounts[0].folders[0], { uidValidity: 'earlier', lastUid: 100 })
    await server.firestore.doc(`mailboxCursors/${id}`).update({ accounts })
    await mailbox.appendMail('INBOX', { text: 'Second' })

    expect(await pollBodies()).toEqual(['First', 'Second'])
  })
})

it('saves nothing when the password is wrong', async () => {
  await expect(
    shop.runAction('connectMailbox', { ...mailbox.settings, password: 'wrong' }),
  ).rejects.toThrow('did not accept the username and password.')
  expect(await shop.listRecords('connections')).toEqual([])
})

describe('a mailbox with OAuth', () => {
  beforeEach(() => signInToMailbox(shop, mailbox, issuer.client))

  it('receives and sends after one sign-in', async () => {
    expect(await sendReply()).toMatchObject({ body: 'It ships today.', deliveryStatus: 'sent' })
  })

  it.each(['imap', 'smtp'])('refreshes an access token that %s refuses', async (kind) => {
    issuer.accessToken = 'another-token'

    expect((await shop.runAction('testConnection', { kind })).message).toContain('Connected to')
  })

  it('asks the owner to sign in again after a revocation', async () => {
    await issuer.revokeGrants()

    await pollBodies()

    expect(await shop.listRecords('failures')).toMatchObject([
      { userId: 'owner', reason: 'The mailbox sign-in has expired or was revoked. Sign in again.' },
    ])
  })

  it('imports the mail of the outage after the new sign-in', async () => {
    await issuer.revokeGrants()
    await mailbox.appendMail('INBOX', QUESTION)
    await pollBodies()

    await signInToMailbox(shop, mailbox, { ...issuer.client, clientSecret: '<stored secret>' })

    expect(await pollBodies()).toEqual(['Where is my mug?'])
    expect(await shop.listRecords('failures')).toEqual([])
  })
})
