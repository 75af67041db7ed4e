import { buildBounce, buildTestMail } from '@test/support/mail'
import { parseMail } from './parseMail'

function parseLines(...lines) {
  return parseMail(Buffer.from(lines.join('\r\n'), 'latin1'))
}

it.each([
  ['Auto-Submitted: no', 'normal'],
  ['Precedence: bulk', 'normal'],
  ['Return-Path: <ana@example.com>', 'normal'],
  ['Auto-Submitted: auto-replied', 'autoReply'],
  ['Return-Path: <>', 'autoReply'],
  ['X-Autoreply: yes', 'autoReply'],
  ['X-MS-Exchange-Inbox-Rules-Loop: ana@example.com', 'autoReply'],
  ['X-Apple-Action: VACATION', 'autoReply'],
  ['Content-Type: multipart/report; report-type=disposition-notification', 'autoReply'],
  ['Content-Type: multipart/report;\r\n report-type=delivery-status', 'bounce'],
  ['X-Failed-Recipients: bob@example.com', 'bounce'],
])('classifies a mail with %j as %s', async (header, expectedKind) => {
  expect((await parseLines('From: ana@example.com', header, '', 'Hi')).kind).toBe(expectedKind)
})

it.each([
  ['ANA@Example.COM', 'ana@example.com'],
  ['"Lima, Ana" <ana@example.com>', 'ana@example.com'],
  ['ana@example.com (Ana Lima)', 'ana@example.com'],
  ['Team: ana@example.com, bob@example.com;', 'ana@example.com'],
  ['<root@localhost>', 'root@localhost'],
  ['Ana Lima', ''],
])('reads the sender of From: %s', async (header, expectedAddress) => {
  expect((await parseLines(`From: ${header}`, '', 'Hi')).from.address).toBe(expectedAddress)
})

it.each([
  ['ISO-8859-1', 'Gr\xfc\xdfe', 'Grüße'],
  ['Shift_JIS', '\x82\xcd\x82\xa2', 'はい'],
  ['ISO-2022-JP', '\x1b$B$O$$\x1b(B', 'はい'],
])('decodes a body in %s', async (charset, bytes, expectedText) => {
  const mail = await parseLines(
    'Subject: Hi',
    `Content-Type: text/plain; charset=${charset}`,
    '',
    bytes,
  )

  expect(mail.text).toBe(expectedText)
})

it('removes an encoded line break from the subject', async () => {
  const mail = await parseLines('Subject: =?utf-8?Q?Hi=0D=0ABcc:_eve@example.com?=', '', 'Hi')

  expect(mail.subject).toBe('Hi Bcc: eve@example.com')
})

it('converts HTML to text if a multipart mail has no text part', async () => {
  const attachments = [{ filename: 'a.pdf', content: 'PDF' }]
  const source = await buildTestMail({
    text: undefined,
    html: '<p>Only <b>HTML</b></p>',
    attachments,
  })

  expect((await parseMail(source)).text).toBe('Only HTML')
})

it('reads the failed recipient, the reply and the returned Message-ID of a bounce', async () => {
  const source = buildBounce({
    recipient: 'Bob@example.com',
    returnedHeaders: 'Message-ID: <1@shop>',
  })

  expect((await parseMail(Buffer.from(source))).bounce).toEqual({
    messageIds: ['<1@shop>'],
    isFailure: true,
    failedRecipients: ['bob@example.com'],
    diagnostic: '550 5.1.1 No such user',
  })
})

it('reads a plain-text bounce that quotes the original headers', async () => {
  const mail = await parseLines(
    'From: mailer-daemon@example.com',
    'X-Failed-Recipients: bob@example.com',
    '',
    'Delivery failed. The original message follows.',
    '',
    'Message-ID: <1@shop>',
  )

  expect(mail.bounce).toMatchObject({
    messageIds: ['<1@shop>'],
    isFailure: true,
    failedRecipients: ['bob@example.com'],
  })
})

it('gives the same text on two dates two fingerprints if there is no Message-ID', async () => {
  const first = await parseLines('Date: 4 Jan 2027 10:00 +0000', '', 'Any news?')
  const second = await parseLines('Date: 5 Jan 2027 10:00 +0000', '', 'Any news?')

  expect(first.fingerprint).not.toBe(second.fingerprint)
})
