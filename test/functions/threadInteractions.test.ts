import { randomUUID } from 'node:crypto'
import { DEV_WEBHOOK_SECRET } from '@dev/defaultConnections'
import { conversationCollection } from '@domain/chat/records'
import { failureCollection } from '@domain/failures/records'
import { emailMessageCollection, emailThreadCollection } from '@domain/inbox/records'
import { ticketCollection, ticketMessageCollection } from '@domain/tickets/records'
import { readRecord } from '@functions/core/database/readRecords'
import { ingestMail } from '@functions/inboundMail/ingestMail'
import { storefrontsArea } from '@functions/storefronts'
import { createStorefrontSource } from '@functions/webhooks/storefrontSource'
import { createIsolatedShop, OWNER, setUpLoopbackServer } from '../support/isolatedShop'
import { buildTestMail, INBOX_ADDRESS, SUPPORT_ADDRESS } from '../support/mail'
import { buildOrderEvent } from '../support/orders'
import { TestSmtpServer } from '../support/TestSmtpServer'
import { TestStorefront } from '../support/TestStorefront'

const AGENT = { userId: 'agent', email: 'agent@example.com', isEmailVerified: true }
const CUSTOMER = 'ana@example.com'
const SUPPLIER = 'pat@supplier.example'
const QUESTION_ID = '<question@example.com>'

const server = setUpLoopbackServer()
let shop
let smtpServer
let ticketId

beforeEach(async () => {
  smtpServer = new TestSmtpServer()
  await smtpServer.start()
  shop = await createIsolatedShop(server)
  await shop.runCommand('saveConnection', smtpServer.settings)
  ticketId = (await receiveMail({ messageId: QUESTION_ID })).ticketId
})

afterEach(() => smtpServer.stop())

const readStored = (collection, id) => readRecord(server.firestore, shop.id, collection, id)
const readTicket = (id = ticketId) => readStored(ticketCollection, id)

async function receiveMail(fields, origin) {
  const source = await buildTestMail({ to: SUPPORT_ADDRESS, ...fields })
  const { id } = await ingestMail(server, shop.id, source, origin)
  return (await readStored(ticketMessageCollection, id)) ?? readStored(emailMessageCollection, id)
}

async function sendReply(fields, type = 'replyToTicket') {
  const messageId = randomUUID()
  const addresses = { from: SUPPORT_ADDRESS, to: [CUSTOMER], cc: [], bcc: [] }
  const content = { body: 'Sorry!', attachmentIds: [] }
  await shop.runCommand(type, { ticketId, messageId, ...addresses, ...content, ...fields })
  return messageId
}

async function sendFailingReply(fields, type) {
  smtpServer.refusedRecipients = [CUSTOMER]
  const messageId = await sendReply(fields, type)
  await shop.runJobs('deliverMailMessage')
  return messageId
}

/** Merges the ticket into a second one of its customer, and returns that one's id. */
async function mergeIntoNewTicket(status = 'open') {
  const targetTicketId = (await receiveMail({ subject: 'Cancel my order' })).ticketId
  await shop.runCommand('updateTicket', { ticketId: targetTicketId, changes: { status } })
  await shop.runCommand('mergeTickets', { ticketId, targetTicketId })
  return targetTicketId
}

async function listMailFailures() {
  const failures = await shop.listRecords(failureCollection.name)
  return failures.filter(({ refKind }) => refKind !== 'connection')
}

describe('a failed reply', () => {
  it('keeps its notice through a merge', async () => {
    await sendFailingReply()

    const refId = await mergeIntoNewTicket()

    expect(await listMailFailures()).toMatchObject([{ refId, userId: OWNER.userId }])
  })

  it('loses its moved notice when it is retried', async () => {
    const messageId = await sendFailingReply()
    await mergeIntoNewTicket()

    await shop.runCommand('retryMailDelivery', { threadKind: 'ticket', messageId })

    expect(await listMailFailures()).toEqual([])
  })

  it('keeps its notice when its thread becomes a ticket', async () => {
    const { threadId } = await receiveMail({ to: INBOX_ADDRESS })
    await sendFailingReply({ threadId }, 'replyToEmail')

    await shop.runCommand('convertEmailThread', { threadId, ticketId: 'converted' })

    expect(await listMailFailures()).toMatchObject([{ refKind: 'ticket', refId: 'converted' }])
  })

  it('leaves its customer waiting after a mail to a supplier', async () => {
    const { firstUnansweredAt } = await readTicket()
    await sendFailingReply()

    await sendReply({ to: [SUPPLIER] })

    expect(await readTicket()).toMatchObject({ firstUnansweredAt })
  })

  it('ends the wait when it is readdressed', async () => {
    const messageId = await sendFailingReply()
    const recipients = { to: ['ana@work.example'], cc: [], bcc: [] }

    await shop.runCommand('retryMailDelivery', { threadKind: 'ticket', messageId, recipients })

    expect((await readTicket()).firstUnansweredAt).toBeNull()
  })
})

describe('a command that was queued before a merge', () => {
  it('links its task to the target', async () => {
    const id = await mergeIntoNewTicket()
    const link = { kind: 'ticket', id: ticketId }

    await shop.runCommand('createTask', { taskId: 'task', title: 'Call', status: 'todo', link })

    expect(await shop.listRecords('tasks')).toMatchObject([{ link: { kind: 'ticket', id } }])
  })

  it('does not resolve the question of the target', async () => {
    await receiveMail({ inReplyTo: QUESTION_ID, text: 'Any news?' })
    const id = await mergeIntoNewTicket()

    await sendReply({ status: 'resolved', lastSeenMessageCount: 2 })

    expect((await readTicket(id)).status).toBe('open')
  })
})

it('keeps a ticket open when staff forward its question from another mail client', async () => {
  const forward = { from: SUPPORT_ADDRESS, to: SUPPLIER, inReplyTo: QUESTION_ID }

  await receiveMail(forward, { folder: 'sent' })

  expect(await readTicket()).toMatchObject({ status: 'open', messageCount: 2 })
})

it('unblocks the sender when a reply takes a ticket out of spam', async () => {
  await shop.runCommand('markTicketsSpam', { ticketIds: [ticketId] })

  await sendReply({ status: 'pending' })

  expect(await shop.listRecords('blockedSenders')).toEqual([])
})

it('dates an old mail and its thread by their receipt', async () => {
  const { threadId, createdAt } = await receiveMail({}, { isOld: true, receivedAt: 1000 })

  const { lastMessageAt } = await readStored(emailThreadCollection, threadId)
  expect([createdAt, lastMessageAt]).toEqual([1000, 1000])
})

it('starts a deleted member chat again for a message with shouldRestart', async () => {
  const conversationId = `member.${(await readTicket()).memberId}`
  const message = { conversationId, messageId: 'message', text: 'Hello', shouldRestart: true }

  await shop.runCommand('sendChatMessage', message)

  expect(await readStored(conversationCollection, conversationId)).toMatchObject({
    customerEmail: CUSTOMER,
    preview: 'Hello',
  })
})

describe('with an unshipped order', () => {
  let storefront
  let orderId

  beforeEach(async () => {
    storefront = await TestStorefront.start()
    const settings = { secret: DEV_WEBHOOK_SECRET, actionUrl: storefront.actionUrl }
    await shop.runCommand('saveConnection', { kind: 'storefront', ...settings })
    const event = buildOrderEvent({ customer: { email: CUSTOMER } })
    storefront.orders.set(event.id, event)
    const source = createStorefrontSource(storefrontsArea.storefrontEventHandlers)
    const request = { body: Buffer.from(JSON.stringify(event)), getHeader: () => undefined }
    orderId = (await source.ingest(request, server, shop.id)).id
  })

  afterEach(() => storefront.stop())

  function sendHeldReply() {
    const payload = { orderId, refundId: 'refund', amount: 1250 }
    return sendReply({ orderAction: { type: 'refundOrder', payload } })
  }

  async function confirmRefund() {
    await shop.runJobs('sendOrderAction')
    await shop.runJobs('deliverMailMessage')
  }

  it('resolves a pending ticket with a held reply', async () => {
    await sendReply({ status: 'pending' })
    await sendHeldReply()

    await confirmRefund()

    expect((await readTicket()).status).toBe('resolved')
  })

  it.each([
    ['open', 'open'],
    ['pending', 'resolved'],
  ])(
    'releases a reply that was merged into a ticket that is %s as %s',
    async (status, expectedStatus) => {
      const targetTicketId = (await receiveMail({ subject: 'Cancel my order' })).ticketId
      await shop.runCommand('updateTicket', { ticketId: targetTicketId, changes: { status } })
      await sendHeldReply()
      await shop.runCommand('mergeTickets', { ticketId, targetTicketId })

      await confirmRefund()

      expect(smtpServer.deliveries).toHaveLength(1)
      expect((await readTicket(targetTicketId)).status).toBe(expectedStatus)
    },
  )

  it('keeps a message that followed a held reply open through a merge', async () => {
    await sendHeldReply()
    await receiveMail({ inReplyTo: QUESTION_ID, text: 'The plate is broken too.' })
    const id = await mergeIntoNewTicket('resolved')

    await confirmRefund()

    expect((await readTicket(id)).status).toBe('open')
  })

  it('ends the wait with a held reply that a colleague’s note has followed', async () => {
    await shop.runCommand('inviteStaff', { inviteId: 'invite', email: AGENT.email })
    await shop.runCommand('acceptInvite', { inviteId: 'invite' }, { caller: AGENT })
    await sendHeldReply()
    const note = { ticketId, messageId: 'note', body: 'Third time', attachmentIds: [] }
    await shop.runCommand('addTicketNote', note, { caller: AGENT })

    await confirmRefund()

    expect((await readTicket()).firstUnansweredAt).toBeNull()
  })

  it('reports a held reply whose address was corrected, and mails nothing', async () => {
    await sendHeldReply()
    const { memberId } = await readTicket()
    await shop.runCommand('updateMember', { memberId, changes: { email: 'ana@work.example' } })

    await confirmRefund()

    expect(smtpServer.deliveries).toEqual([])
    expect(await listMailFailures()).toMatchObject([{ refId: ticketId }])
  })

  it('refuses a shipment after a new message in a thread that its author saw', async () => {
    const lastSeenMessageAt = (await readTicket()).lastCustomerReplyAt
    const shipment = {
      orderId,
      fulfilment: 'shipped',
      seenThreadIds: [ticketId],
      lastSeenMessageAt,
    }
    await receiveMail({ inReplyTo: QUESTION_ID, text: 'Do not send it.' })

    await expect(shop.runCommand('setOrderFulfilment', shipment)).rejects.toThrow(
      'The customer has written, and has no answer yet.',
    )
  })
})
