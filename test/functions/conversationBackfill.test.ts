import { waitingConversationsQuery } from '@domain/chat/queries'
import { conversationBackfill } from '@functions/chat/conversationBackfill'
import { readPage } from '@functions/core/database/readRecords'
import { migrateDocument } from '@functions/core/jobs/backfill'
import { setUpIsolatedServer } from '../support/isolatedServer'

const COMMON_FIELDS = { businessId: 'shop', createdAt: new Date(1000), updatedAt: new Date(1000) }

const server = setUpIsolatedServer()

/** As the first release wrote them. The message at `index` has a `sentAt` of `1000 * (index + 1)`. */
async function storeThread(unreadCount, messages) {
  const batch = server.firestore.batch()
  batch.set(server.firestore.doc('conversations/thread'), {
    ...COMMON_FIELDS,
    kind: 'sms',
    participantIds: [],
    lastMessageAt: new Date(1000 * messages.length),
    unreadCount,
  })
  messages.forEach(([senderId, text], index) =>
    batch.set(server.firestore.doc(`messages/${index}`), {
      ...COMMON_FIELDS,
      conversationId: 'thread',
      senderId,
      isFromCustomer: senderId === 'guest',
      text,
      attachmentIds: [],
      sentAt: new Date(1000 * (index + 1)),
      status: 'sent',
    }),
  )
  await batch.commit()
}

const QUESTION = ['guest', 'Are you open?']
const ANSWER = ['agent', 'Until 6']

it.each([
  ['two questions after an answer', 2, [QUESTION, ANSWER, QUESTION, QUESTION], [3000]],
  ['an answered question', 0, [QUESTION, ANSWER], []],
  ['an unread STOP', 1, [['guest', 'STOP']], []],
  ['a message that was read long ago', 0, [QUESTION], []],
])('derives the wait of a thread with %s', async (_name, unreadCount, messages, expectedTimes) => {
  await storeThread(unreadCount, messages)
  await migrateDocument(server, conversationBackfill, 'shop', 'thread')
  const query = waitingConversationsQuery({
    businessId: 'shop',
    kind: ['sms'],
    firstUnansweredAt: 0,
  })
  const threads = await readPage(server.firestore, query)

  expect(threads.map(({ firstUnansweredAt }) => firstUnansweredAt)).toEqual(expectedTimes)
})
