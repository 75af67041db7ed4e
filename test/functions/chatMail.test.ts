import { runSchedule } from '@dev/backend/schedules'
import { callChatApi, createChatVisitor, sendVisitorMessage } from '@dev/client/chatPage'
import { listStoredRecords, updateStoredRecord } from '@dev/client/database'
import { waitUntil } from '@dev/waitUntil'
import { activityCollection } from '@domain/members/records'
import { jobCollection } from '@functions/core/jobs/job'
import { createTestBusiness, createTestEmail } from '../support/builders'
import {
  listChatFailures,
  readConversation,
  readConversationId,
  receiveChatMessage,
  sendStaffMessage,
  startConversation,
} from '../support/chat'
import { buildBounce, receiveRawMail, runOwnerCommand } from '../support/mail'
import { listCaughtMail, waitForMail } from '../support/mailCatcher'
import { createTestMember } from '../support/members'

let business
let member
let conversationId

beforeAll(async () => {
  business = await createTestBusiness()
})

beforeEach(async () => {
  member = await createTestMember(business)
})

async function listJobs(kind) {
  const jobs = await listStoredRecords(jobCollection, { businessId: business.id, kind })
  return jobs.filter(({ payload }) => payload.conversationId === conversationId)
}

async function runBatchJobs() {
  for (const { id } of await listJobs('batchChatMail')) {
    await updateStoredRecord(jobCollection, id, { dueAt: 0 })
  }
  await runSchedule('retryJobs')
  await waitUntil(async () =>
    (await listJobs('batchChatMail')).every(({ status }) => status === 'done'),
  )
}

function listMailedReplies({ text }) {
  return [...text.matchAll(/wrote:\n\n(.*)/g)].map(([, reply]) => reply)
}

describe('after a first reply was mailed to a member', () => {
  let firstMail

  beforeEach(async () => {
    conversationId = await startConversation(business, 'startMemberChat', { memberId: member.id })
    await sendStaffMessage(business, conversationId, 'One')
    firstMail = await waitForMail(member.email)
  })

  function receiveBounce() {
    const returnedHeaders = `Message-ID: ${firstMail.headers['message-id']}`
    return receiveRawMail(business, buildBounce({ recipient: member.email, returnedHeaders }))
  }

  function waitForSecondMail() {
    return waitUntil(async () => (await listCaughtMail(member.email))[1])
  }

  it('mails the next replies in one batch', async () => {
    await sendStaffMessage(business, conversationId, 'Two')
    await sendStaffMessage(business, conversationId, 'Three')
    await runBatchJobs()

    expect(listMailedReplies(await waitForSecondMail())).toEqual(['Two', 'Three'])
    expect(await listJobs('mailChatLink')).toHaveLength(2)
  })

  it('leaves out a reply that the chat page has shown', async () => {
    await sendStaffMessage(business, conversationId, 'Two')
    const reader = { businessId: business.id, token: firstMail.text.match(/#([\w-]+)/)[1] }
    await callChatApi(reader, 'readReceipts', { sentAt: Date.UTC(2100, 0) })
    await sendStaffMessage(business, conversationId, 'Three')
    await runBatchJobs()

    expect(listMailedReplies(await waitForSecondMail())).toEqual(['Three'])
  })

  it('reports a bounce to the reply’s author', async () => {
    await receiveBounce()

    expect(await listChatFailures(conversationId)).toMatchObject([
      { userId: business.owner.id, title: 'Chat reply not emailed to Maria Member' },
    ])
  })

  it('sends a bounced reply to the corrected address, and clears the failure', async () => {
    await receiveBounce()
    const email = createTestEmail()
    await runOwnerCommand(business, 'updateMember', { memberId: member.id, changes: { email } })
    await runOwnerCommand(business, 'mailChatReplies', { conversationId })

    expect(listMailedReplies(await waitForMail(email))).toEqual(['One'])
    expect(await listChatFailures(conversationId)).toEqual([])
  })
})

describe('a visitor', () => {
  let email
  let visitor

  beforeEach(async () => {
    email = createTestEmail('visitor')
    visitor = await createChatVisitor(business.id, { name: 'Vera', email })
    const { message } = await (await sendVisitorMessage(visitor, 'Do you ship to Canada?')).json()
    conversationId = await readConversationId(message.id)
  })

  function linkToMember() {
    return runOwnerCommand(business, 'linkConversation', { conversationId, memberId: member.id })
  }

  it('is mailed on request, without a link to the chat', async () => {
    await sendStaffMessage(business, conversationId, 'We do.', { shouldMail: true })

    expect((await waitForMail(email)).text.trim()).toBe(
      'Olive from Test Shop wrote:\n\nWe do.\n\nYou can reply to this email.',
    )
  })

  it('is mailed once if two people ask for it', async () => {
    await sendStaffMessage(business, conversationId, 'We do.')
    const requestMail = () => runOwnerCommand(business, 'mailChatReplies', { conversationId })
    await Promise.all([requestMail(), requestMail()])

    expect(await listJobs('mailChatLink')).toHaveLength(1)
  })

  it('is not mailed unasked, even when linked to a member', async () => {
    await linkToMember()
    await sendStaffMessage(business, conversationId, 'We do.')

    expect(await listJobs('mailChatLink')).toEqual([])
  })

  it('appears on the timeline of the linked member', async () => {
    await linkToMember()

    expect(await listStoredRecords(activityCollection, { memberId: member.id })).toMatchObject([
      { kind: 'chat', refId: conversationId },
    ])
  })

  it('stays linked and unverified after writing again', async () => {
    await linkToMember()
    await sendVisitorMessage(visitor, 'Hello?')

    expect(await readConversation(conversationId)).toMatchObject({
      memberId: member.id,
      isUnverified: true,
      customerName: 'Vera',
    })
  })

  it('reads nothing of the linked member', async () => {
    await receiveChatMessage(business, 'My door code is 1234', { email: member.email })
    await linkToMember()

    expect((await (await callChatApi(visitor, 'messages')).json()).messages).toMatchObject([
      { text: 'Do you ship to Canada?' },
    ])
  })
})
