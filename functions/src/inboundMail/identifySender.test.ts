import { buildTestMail, INBOX_ADDRESS, SUPPORT_ADDRESS } from '@test/support/mail'
import { FORWARD_TEXT } from '@test/support/rawMail'
import { findAutoReplyRecipient } from './findAutoReplyRecipient'
import { identifySender } from './identifySender'
import { parseMail } from './parsing/parseMail'

const STAFF_ADDRESS = 'olive@staff.example'
const OWN_ADDRESSES = {
  senderAddresses: [SUPPORT_ADDRESS, INBOX_ADDRESS],
  staffAddresses: [STAFF_ADDRESS],
}
const FORWARD = { from: STAFF_ADDRESS, subject: 'Fwd: Missing saucer', text: FORWARD_TEXT }
const BOB = { email: 'bob@example.com', name: 'Bob Stone' }

async function readMail(fields) {
  const source = await buildTestMail({ to: SUPPORT_ADDRESS, ...fields })
  return identifySender(await parseMail(source), OWN_ADDRESSES)
}

it.each([
  ['Gmail', FORWARD_TEXT],
  [
    'Apple Mail',
    'Can you look at this?\n\n> Begin forwarded message:\n> \n> From: Bob Stone <bob@example.com>\n> Subject: Missing saucer\n> \n> One saucer is missing.',
  ],
  [
    'Outlook',
    'Can you look at this?\n\nFrom: Bob Stone [mailto:bob@example.com]\nSent: Monday\nSubject: Missing saucer\n\nOne saucer is missing.',
  ],
  [
    'Outlook in German',
    'Can you look at this?\n________________________________\nVon: Bob Stone <bob@example.com<mailto:bob@example.com>>\nGesendet: Montag\nBetreff: Missing saucer\n\nOne saucer is missing.',
  ],
  [
    'Thunderbird',
    'Can you look at this?\n\n-------- Forwarded Message --------\nSubject: \tMissing saucer\nFrom: \tBob Stone <bob@example.com>\n\nOne saucer is missing.',
  ],
])('separates the customer from the comment of a forward from %s', async (_, text) => {
  expect(await readMail({ ...FORWARD, text })).toMatchObject({
    customer: BOB,
    subject: 'Missing saucer',
    forward: { comment: 'Can you look at this?', text: 'One saucer is missing.' },
  })
})

it('finds the customer of a mail that is forwarded as an attachment', async () => {
  const attachments = [{ filename: 'mail.eml', content: await buildTestMail() }]

  expect(await readMail({ ...FORWARD, text: 'Yours', attachments })).toMatchObject({
    customer: { email: 'ana@example.com' },
    forward: { comment: 'Yours', text: 'My mug arrived broken.' },
  })
})

it('finds the customer of a mail that staff forwarded twice', async () => {
  const text = `Not mine\n\nFrom: ${INBOX_ADDRESS}\nSubject: Fwd: Missing saucer\n\n${FORWARD_TEXT}`

  expect(await readMail({ ...FORWARD, text })).toMatchObject({
    customer: BOB,
    forward: { comment: 'Not mine\n\nCan you look at this?' },
  })
})

it('finds the customer of a mail whose From a group has rewritten', async () => {
  const mail = await readMail({
    from: { name: "'Bob Stone' via Support", address: SUPPORT_ADDRESS },
    replyTo: SUPPORT_ADDRESS,
    headers: { 'X-Original-Sender': BOB.email },
  })

  expect(mail).toMatchObject({ customer: BOB, replyTo: { address: BOB.email } })
})

it.each([
  ['X-Original-Sender', { headers: { 'X-Original-Sender': BOB.email } }],
  ['a forwarded From', { subject: 'Fwd: Missing saucer', text: FORWARD_TEXT }],
  ['a Reply-To of the business', { replyTo: SUPPORT_ADDRESS }],
])('ignores %s in mail from outside', async (_, fields) => {
  expect(await readMail(fields)).toMatchObject({
    customer: { email: 'ana@example.com' },
    replyTo: undefined,
  })
})

it('does not trust an own From that failed DMARC', async () => {
  const headers = { 'Authentication-Results': 'mx.shop.example; dmarc=fail' }

  expect((await readMail({ ...FORWARD, from: INBOX_ADDRESS, headers })).customer).toBeNull()
})

it.each([
  ['auto-generated', BOB.email, 'normal'],
  ['auto-generated', 'ana@example.com', 'normal'],
  ['auto-generated', INBOX_ADDRESS, 'autoReply'],
  ['auto-generated', undefined, 'autoReply'],
  ['auto-replied', BOB.email, 'autoReply'],
])('classifies %s mail with the Reply-To %s as %s', async (value, replyTo, expectedKind) => {
  expect((await readMail({ replyTo, headers: { 'Auto-Submitted': value } })).kind).toBe(
    expectedKind,
  )
})

describe('an automatic reply', () => {
  async function findRecipient(fields) {
    return findAutoReplyRecipient(await readMail(fields), OWN_ADDRESSES.senderAddresses)
  }

  it.each([
    ['From, and not to Reply-To', { replyTo: BOB.email }, 'ana@example.com'],
    ['the return path', { headers: { 'Return-Path': '<a.l@example.com>' } }, 'a.l@example.com'],
    ['the customer of a form', { from: 'web@shop.example', replyTo: BOB.email }, BOB.email],
  ])('goes to %s', async (_, fields, expectedRecipient) => {
    expect(await findRecipient(fields)).toBe(expectedRecipient)
  })

  it.each([
    { headers: { 'Auto-Submitted': 'auto-replied' } },
    { headers: { 'Auto-Submitted': 'auto-generated' }, replyTo: BOB.email },
    { headers: { 'Return-Path': '<>' } },
    { headers: { 'List-Id': '<news.example.com>' } },
    { headers: { Precedence: 'bulk' } },
    { headers: { 'X-Auto-Response-Suppress': 'DR, OOF' } },
    { to: BOB.email, headers: { 'Delivered-To': SUPPORT_ADDRESS } },
    FORWARD,
  ])('is not allowed for %j', async (fields) => {
    expect(await findRecipient(fields)).toBeUndefined()
  })
})
