import { runSchedule } from '@dev/backend/schedules'
import { runAction } from '@dev/client/callables'
import { listStoredRecords, updateStoredRecord } from '@dev/client/database'
import { fetchLocal } from '@dev/client/fetchLocal'
import { sendWebhook } from '@dev/client/webhooks'
import { waitUntil } from '@dev/waitUntil'
import { jobCollection } from '@functions/core/jobs/job'
import { createTestBusiness } from '../support/builders'
import {
  buildBounce,
  readConnection,
  readMessage,
  receiveMail,
  receiveRawMail,
  runOwnerCommand,
  sendTestMail,
  SUPPORT_ADDRESS,
  waitForDelivery,
} from '../support/mail'
import { TestSmtpServer } from '../support/TestSmtpServer'

let business
let smtp

beforeEach(async () => {
  smtp = new TestSmtpServer()
  await smtp.start()
  business = await createTestBusiness()
  await runOwnerCommand(business, 'saveConnection', smtp.settings)
})

afterEach(() => smtp.stop())

async function deliverEmail(overrides = {}) {
  return waitForDelivery(await sendTestMail(business, 'sendEmail', overrides))
}

async function retryDelivery(message) {
  await runOwnerCommand(business, 'retryMailDelivery', {
    threadKind: 'email',
    messageId: message.id,
  })
  return waitForDelivery(message)
}

describe('the outgoing mail', () => {
  it('has Bcc in its envelope only', async () => {
    await deliverEmail({ cc: ['bob@example.com'], bcc: ['boss@example.com'] })

    const [{ recipients, source }] = smtp.deliveries
    expect(recipients).toEqual(['ana@example.com', 'bob@example.com', 'boss@example.com'])
    expect(source).not.toContain('boss@example.com')
  })

  it('contains nothing of an internal note', async () => {
    const { ticketId } = await receiveMail(business, { to: SUPPORT_ADDRESS })
    await sendTestMail(business, 'addTicketNote', { ticketId, body: 'Suspicious' })

    await waitForDelivery(await sendTestMail(business, 'replyToTicket', { ticketId }))

    expect(smtp.deliveries[0].source).not.toContain('Suspicious')
  })

  it('gets no header from a line break in the subject', async () => {
    await deliverEmail({ subject: 'Hi\r\nX-Injected: yes' })

    expect(smtp.deliveries[0].mail.subject).toBe('Hi X-Injected: yes')
  })

  it('links to a file that is too large to attach', async () => {
    const { attachmentIds } = await receiveMail(business, {
      attachments: [
        { filename: 'video.mp4', content: Buffer.alloc(16_000_000) },
        { filename: 'label.pdf', content: 'PDF' },
      ],
    })

    await deliverEmail({ attachmentIds })

    const { text, attachments } = smtp.deliveries[0].mail
    const download = await fetchLocal(/http\S+/.exec(text)[0])
    expect(attachments.map(({ filename }) => filename)).toEqual(['label.pdf'])
    expect((await download.arrayBuffer()).byteLength).toBe(16_000_000)
  })

  it('creates nothing when it comes back', async () => {
    await deliverEmail({ cc: [SUPPORT_ADDRESS] })

    const response = await sendWebhook(business.id, 'email', smtp.deliveries[0].source)

    expect(response).toEqual({ status: 200, body: { ignored: true } })
  })

  it('is received by another business', async () => {
    await deliverEmail()

    const message = await receiveRawMail(await createTestBusiness(), smtp.deliveries[0].source)

    expect(message.body).toBe('A new one is on its way.')
  })
})

describe('delivery', () => {
  it('delays the mail while the server is down, and sends it once when it is back', async () => {
    await smtp.stop()
    const message = await sendTestMail(business, 'sendEmail', {})
    const jobFields = { businessId: business.id, status: 'pending', attemptCount: 1 }
    const job = await waitUntil(async () => (await listStoredRecords(jobCollection, jobFields))[0])
    const expectedReason = `The mail server 127.0.0.1 could not be reached on port ${smtp.settings.port}.`
    expect(await readMessage(message)).toMatchObject({
      deliveryStatus: 'sending',
      deliveryError: expectedReason,
    })
    expect((await readConnection(business, 'smtp')).lastError).toBe(expectedReason)

    await smtp.start()
    await updateStoredRecord(jobCollection, job.id, { dueAt: 0 })
    await runSchedule('retryJobs')

    expect(await waitForDelivery(message)).toMatchObject({
      deliveryStatus: 'sent',
      deliveryError: null,
    })
    expect(smtp.deliveries).toHaveLength(1)
  })

  it.each([
    [['bob@example.com'], 'Sent to everyone except bob@example.com.'],
    [
      ['ana@example.com', 'bob@example.com'],
      'The mail server refused ana@example.com, bob@example.com.',
    ],
  ])('names the refused recipients %j', async (refusedRecipients, expectedReason) => {
    smtp.refusedRecipients = refusedRecipients

    expect(await deliverEmail({ cc: ['bob@example.com'] })).toMatchObject({
      deliveryStatus: 'failed',
      deliveryError: `${expectedReason} The server said: “No such user”`,
    })
  })

  it('retries only for the recipient that was refused', async () => {
    smtp.refusedRecipients = ['bob@example.com']
    const message = await deliverEmail({ cc: ['bob@example.com'] })
    smtp.refusedRecipients = []

    expect((await retryDelivery(message)).deliveryStatus).toBe('sent')
    expect(smtp.deliveries.map(({ recipients }) => recipients)).toEqual([
      ['ana@example.com'],
      ['bob@example.com'],
    ])
  })

  it('does not retry a mail that the server received but did not confirm', async () => {
    smtp.dropsConfirmation = true

    expect(await deliverEmail()).toMatchObject({
      deliveryStatus: 'failed',
      deliveryError:
        'The mail server did not confirm the message, so it may or may not have arrived.',
    })
  })

  it('refuses to retry a mail that was sent', async () => {
    await expect(retryDelivery(await deliverEmail())).rejects.toMatchObject({
      code: 'failed-precondition',
    })
  })
})

describe('a bounce', () => {
  function receiveBounce({ source }, action) {
    const returnedHeaders = source
      .split('\r\n\r\n')[0]
      .replace(/^Message-ID:\s+\S+/m, 'Message-ID: <rewritten@provider.example>')
    return receiveRawMail(
      business,
      buildBounce({ recipient: 'ana@example.com', returnedHeaders, action }),
    )
  }

  it('marks only the message that it is about', async () => {
    const first = await deliverEmail()
    const { threadId } = first
    const second = await waitForDelivery(await sendTestMail(business, 'replyToEmail', { threadId }))

    await receiveBounce(smtp.deliveries[1], 'failed')

    expect((await readMessage(first)).deliveryStatus).toBe('sent')
    expect(await readMessage(second)).toMatchObject({
      deliveryStatus: 'failed',
      deliveryError:
        'It could not be delivered to ana@example.com. The server said: “No such user”',
    })
  })

  it('joins the thread of the message that it is about', async () => {
    const { threadId } = await deliverEmail()
    await waitForDelivery(await sendTestMail(business, 'replyToEmail', { threadId }))

    expect(await receiveBounce(smtp.deliveries[1], 'failed')).toMatchObject({
      threadId,
      kind: 'bounce',
    })
  })

  it('that only warns of a delay leaves the message sent', async () => {
    const message = await deliverEmail()

    await receiveBounce(smtp.deliveries[0], 'delayed')

    expect((await readMessage(message)).deliveryStatus).toBe('sent')
  })
})

describe('the connection test', () => {
  function testConnection() {
    return runAction(business.owner, business.id, 'testConnection', { kind: 'smtp' })
  }

  it('signs in to the server', async () => {
    expect(await testConnection()).toEqual({
      message: `Connected to 127.0.0.1. A test message was sent to ${business.owner.email}.`,
    })
  })

  it.each([
    [{ password: 'wrong' }, 'The mail server 127.0.0.1 did not accept the username and password.'],
    [{ security: 'starttls' }, 'No secure connection could be made to 127.0.0.1.'],
    [{ security: 'tls' }, 'No secure connection could be made to 127.0.0.1.'],
  ])('explains why %j fails', async (overrides, expectedMessage) => {
    await runOwnerCommand(business, 'saveConnection', { ...smtp.settings, ...overrides })

    await expect(testConnection()).rejects.toThrow(expectedMessage)
  })
})
