import { randomUUID } from 'node:crypto'
import { sendWebhook } from '@dev/client/webhooks'
import { waitUntil } from '@dev/waitUntil'
import { createTestBusiness } from '../support/builders'
import {
  buildTestMail,
  listBusinessRecords,
  receiveMail,
  receiveRawMail,
  runOwnerCommand,
  sendTestMail,
} from '../support/mail'
import { createTestMember } from '../support/members'

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

function updateThread(threadId, changes, target = business) {
  return runOwnerCommand(target, 'updateEmailThreads', { threadIds: [threadId], changes })
}

async function deleteThread(threadId) {
  await updateThread(threadId, { folder: 'trash' })
  await runOwnerCommand(business, 'deleteEmailThreads', { threadIds: [threadId] })
}

function waitForMessageCount(expectedCount) {
  return waitUntil(
    async () => (await listBusinessRecords(business, 'emailMessages')).length === expectedCount,
  )
}

it('refuses a From that is not a sender address', async () => {
  await expect(
    sendTestMail(business, 'sendEmail', { from: 'ceo@bank.example' }),
  ).rejects.toMatchObject({
    code: 'invalid-argument',
    message: 'ceo@bank.example is not a sender address of Test Shop.',
  })
})

it('refuses to send without an SMTP connection', async () => {
  await runOwnerCommand(business, 'removeConnection', { kind: 'smtp' })

  await expect(sendTestMail(business, 'sendEmail', {})).rejects.toMatchObject({
    code: 'failed-precondition',
  })
})

it('refuses another business’s thread', async () => {
  const { threadId } = await receiveMail(business)

  await expect(
    updateThread(threadId, { folder: 'trash' }, await createTestBusiness()),
  ).rejects.toMatchObject({
    code: 'permission-denied',
  })
})

it.each(['sent', 'archive', 'trash'])(
  'returns a thread from %s to the inbox on a reply',
  async (folder) => {
    const { threadId, internetMessageId } = await sendTestMail(business, 'sendEmail', {})
    await updateThread(threadId, { folder })

    await receiveMail(business, { inReplyTo: internetMessageId })

    expect(await listBusinessRecords(business, 'emailThreads')).toMatchObject([
      { folder: 'inbox', unread: true, messageCount: 2 },
    ])
  },
)

it('adds a member’s thread to their timeline', async () => {
  const member = await createTestMember(business, { email: 'ana@example.com' })

  await receiveMail(business)

  expect(await listBusinessRecords(business, 'activities')).toMatchObject([
    { kind: 'email', memberId: member.id, summary: 'Email: Broken mug' },
  ])
})

it('deletes permanently only from the trash', async () => {
  const { threadId } = await receiveMail(business)

  await expect(
    runOwnerCommand(business, 'deleteEmailThreads', { threadIds: [threadId] }),
  ).rejects.toMatchObject({
    code: 'failed-precondition',
  })
})

it('deletes a thread’s messages and files, except a file that was forwarded', async () => {
  const { threadId, attachmentIds } = await receiveMail(business, {
    html: '<img src="cid:photo">',
    attachments: [
      { filename: 'forwarded.pdf', content: 'PDF' },
      { filename: 'other.pdf', content: 'PDF' },
      { filename: 'photo.png', content: 'PNG', cid: 'photo' },
    ],
  })
  await sendTestMail(business, 'sendEmail', { attachmentIds: [attachmentIds[0]] })

  await deleteThread(threadId)

  await waitForMessageCount(1)
  expect(await listBusinessRecords(business, 'attachments')).toMatchObject([
    { fileName: 'forwarded.pdf' },
  ])
})

it('does not restore a deleted thread when its mail is delivered again', async () => {
  const source = await buildTestMail()
  await deleteThread((await receiveRawMail(business, source)).threadId)

  await sendWebhook(business.id, 'email', source)

  expect(await listBusinessRecords(business, 'emailThreads')).toEqual([])
})

it('converts a thread to a numbered ticket of a new member', async () => {
  const { threadId } = await receiveMail(business)

  await runOwnerCommand(business, 'convertEmailThread', { threadId, ticketId: randomUUID() })

  const [member] = await listBusinessRecords(business, 'members')
  expect(await listBusinessRecords(business, 'tickets')).toMatchObject([
    { number: 1, subject: 'Broken mug', customerName: 'Ana Lima', memberId: member.id },
  ])
  expect(await listBusinessRecords(business, 'emailThreads')).toEqual([])
})

it('moves every message of a long thread to the ticket, in order', async () => {
  const { threadId, internetMessageId } = await receiveMail(business, { text: 'a' })
  for (const text of 'bcdefghijkl')
    await receiveMail(business, { text, inReplyTo: internetMessageId })

  await runOwnerCommand(business, 'convertEmailThread', { threadId, ticketId: randomUUID() })

  await waitForMessageCount(0)
  const messages = await listBusinessRecords(business, 'ticketMessages')
  expect(messages.map(({ body }) => body).join('')).toBe('abcdefghijkl')
})
