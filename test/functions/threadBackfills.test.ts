import { migrateDocument } from '@functions/core/jobs/backfill'
import { threadBackfill } from '@functions/inbox/threadBackfill'
import { ticketBackfill } from '@functions/tickets/ticketBackfill'
import { setUpIsolatedServer } from '../support/isolatedServer'

const server = setUpIsolatedServer()

/** Writes a document with only the fields that version 1 had. */
function writeDocument(path, time, fields) {
  const times = { createdAt: new Date(time), updatedAt: new Date(time) }
  return server.firestore.doc(path).set({ businessId: 'shop', ...times, ...fields })
}

function writeMessages(collectionName, parentField, messages) {
  const shared = { from: 'ana@example.com', to: [], cc: [], bcc: [], body: '', attachmentIds: [] }
  return Promise.all(
    messages.map((fields, index) =>
      writeDocument(`${collectionName}/m${index}`, (index + 1) * 1000, {
        ...shared,
        [parentField]: 'old',
        ...fields,
      }),
    ),
  )
}

async function migrateThread(backfill) {
  await migrateDocument(server, backfill, 'shop', 'old')
  const snapshot = await server.firestore.doc(`${backfill.collection.name}/old`).get()
  const fields = Object.entries(snapshot.data())
  return Object.fromEntries(fields.map(([field, value]) => [field, value?.toMillis?.() ?? value]))
}

async function migrateTicket(fields, messages) {
  await writeMessages('ticketMessages', 'ticketId', messages)
  await writeDocument('tickets/old', 9000, {
    number: 1,
    subject: 'Broken mug',
    status: 'open',
    priority: 'normal',
    lastMessageAt: new Date(9000),
    lastCustomerReplyAt: new Date(9000),
    ...fields,
  })
  return migrateThread(ticketBackfill)
}

it('derives a ticket’s count, wait and first reply from its messages', async () => {
  const ticket = await migrateTicket({}, [
    { direction: 'in' },
    { direction: 'out', authorId: 'olive', deliveryStatus: 'sent' },
    { direction: 'in', kind: 'autoReply' },
    { direction: 'in' },
    { direction: 'note' },
    { direction: 'out', authorId: 'adam', deliveryStatus: 'failed' },
    { direction: 'in' },
  ])

  expect(ticket).toMatchObject({
    messageCount: 7,
    firstUnansweredAt: 4000,
    firstReplyAt: 2000,
    firstReplyAuthorId: 'olive',
    failedMessageIds: ['m5'],
    isSpam: false,
  })
})

it('stores no wait for a resolved ticket', async () => {
  expect(await migrateTicket({ status: 'resolved' }, [{ direction: 'in' }])).toMatchObject({
    firstUnansweredAt: null,
    resolvedAt: 9000,
  })
})

it('copies an address that was corrected before the upgrade', async () => {
  const member = { name: 'Ana', email: 'ana@example.com', lastActiveAt: new Date(1000) }
  await writeDocument('members/ana', 1000, member)

  expect(
    await migrateTicket({ memberId: 'ana', customerEmail: 'ana@exmaple.com' }, []),
  ).toMatchObject({
    customerEmail: 'ana@example.com',
    formerCustomerEmails: ['ana@exmaple.com'],
  })
})

it('derives the wait of an inbox thread over more than one page', async () => {
  await writeMessages('emailMessages', 'threadId', Array(35).fill({ direction: 'in' }))
  const thread = { subject: 'Quote', folder: 'inbox', unread: true, participants: [] }
  await writeDocument('emailThreads/old', 1000, { ...thread, lastMessageAt: new Date(35_000) })

  expect(await migrateThread(threadBackfill)).toMatchObject({
    messageCount: 35,
    firstUnansweredAt: 1000,
  })
})
