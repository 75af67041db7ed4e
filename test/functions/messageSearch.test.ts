import { randomUUID } from 'node:crypto'
import { ticketCollection } from '@domain/tickets/records'
import { runTransaction } from '@functions/core/database/runTransaction'
import { createIsolatedShop, setUpLoopbackServer } from '../support/isolatedShop'
import { SUPPORT_ADDRESS } from '../support/mail'
import { addSearchHelpers, AGENT } from '../support/messageSearch'

const ADDRESS_TEXT = 'Hello. We moved to 12 Birch Road. The serial number is SN-48213-XK.'

const server = setUpLoopbackServer()
let shop

beforeEach(async () => {
  shop = addSearchHelpers(server, await createIsolatedShop(server))
})

function openTicket(text = ADDRESS_TEXT, overrides = {}) {
  return shop.receiveMail({ to: SUPPORT_ADDRESS, subject: randomUUID(), text, ...overrides })
}

/** A thread whose first message is `ADDRESS_TEXT`, and that is too long to move in one commit. */
async function receiveLongThread(overrides = {}) {
  const messageId = '<first@example.com>'
  const threadId = await shop.receiveMail({ ...overrides, messageId, text: ADDRESS_TEXT })
  for (let index = 0; index < 10; index++) {
    await shop.receiveMail({ ...overrides, inReplyTo: messageId, text: `Reminder ${index}` })
  }
  return threadId
}

async function startMemberChat(memberId = randomUUID()) {
  const member = { memberId, name: 'Bo Berg', email: 'bo@example.com', tags: [], notes: '' }
  await shop.runCommand('createMember', member)
  await shop.runCommand('startMemberChat', { memberId })
  return `member.${memberId}`
}

it.each(['Birch Road', 'sn48213xk'])('finds %s in each kind of thread', async (text) => {
  const ticketId = await openTicket()
  await openTicket('Is the birch tray SN-48214-XK?')
  const threadId = await shop.receiveMail({ text: ADDRESS_TEXT })
  const conversationId = await startMemberChat()
  await shop.sendChatMessage(conversationId, ADDRESS_TEXT)
  await shop.sendChatMessage(conversationId, 'Any news?')

  expect(await shop.searchIds('tickets', text)).toEqual([ticketId])
  expect(await shop.searchIds('emailThreads', text)).toEqual([threadId])
  expect(await shop.searchIds('conversations', text)).toEqual([conversationId])
})

it.each(['返品', '1042', 'constructor', '__proto__'])('finds %s in a note', async (text) => {
  const ticketId = await openTicket()
  const body = '注文1042の返品について constructor __proto__'
  await shop.runCommand('addTicketNote', {
    ticketId,
    messageId: randomUUID(),
    body,
    attachmentIds: [],
  })

  expect(await shop.searchIds('tickets', text)).toEqual([ticketId])
})

it('returns the matching sentence', async () => {
  await openTicket()

  const { matches } = await shop.searchPage('tickets', 'serial number')

  expect(matches[0].excerpt).toBe('The serial number is SN-48213-XK.')
})

it('finds nothing for a text without words', async () => {
  await openTicket()

  expect(await shop.searchIds('tickets', '#')).toEqual([])
})

it('refuses a malformed cursor', async () => {
  await expect(shop.searchPage('tickets', 'birch', { cursor: 'a/b' })).rejects.toMatchObject({
    code: 'invalid-argument',
  })
})

it('keeps the most recent 5,000 words of a thread', async () => {
  const conversationId = await startMemberChat()
  for (const offset of [0, 2000, 4000]) {
    const characters = Array.from({ length: 2000 }, (_, index) => 0x4e00 + offset + index)
    await shop.sendChatMessage(conversationId, [...String.fromCodePoint(...characters)].join(' '))
  }
  await shop.sendChatMessage(conversationId, 'Birch Road')

  expect(Object.keys((await shop.listRecords('messageIndexes'))[0].terms)).toHaveLength(5000)
  expect(await shop.searchIds('conversations', 'birch')).toEqual([conversationId])
})

describe('access', () => {
  it('finds nothing of another business', async () => {
    await openTicket()
    const otherShop = addSearchHelpers(server, await createIsolatedShop(server))

    expect(await otherShop.searchIds('tickets', 'birch')).toEqual([])
  })

  it('finds a team chat for a participant until they leave', async () => {
    const conversationId = await shop.startGroupChat()
    await shop.sendChatMessage(conversationId, ADDRESS_TEXT)
    const searchAsAgent = () => shop.searchIds('conversations', 'birch', { caller: AGENT })
    expect(await searchAsAgent()).toEqual([conversationId])

    await shop.runCommand('leaveGroupChat', { conversationId }, { caller: AGENT })

    expect(await searchAsAgent()).toEqual([])
  })

  it('pages the readable chats, newest first, without a trace of the others', async () => {
    const conversationIds = []
    for (let index = 0; index < 31; index++) conversationIds.unshift(await shop.startGroupChat())
    await Promise.all(conversationIds.map((id) => shop.sendChatMessage(id, 'Bonus')))
    const [privateIds, sharedIds] = [conversationIds.slice(0, 30), conversationIds.slice(30)]
    await Promise.all(
      privateIds.map((conversationId) =>
        shop.runCommand('leaveGroupChat', { conversationId }, { caller: AGENT }),
      ),
    )

    const { matches, nextCursor: cursor } = await shop.searchPage('conversations', 'bonus')

    expect(matches.map(({ thread }) => thread.id)).toEqual(privateIds)
    expect(await shop.searchIds('conversations', 'bonus', { cursor })).toEqual(sharedIds)
    expect(await shop.searchPage('conversations', 'bonus', { caller: AGENT })).toMatchObject({
      matches: [{ thread: { id: sharedIds[0] } }],
      nextCursor: null,
    })
  })
})

describe('the index of a thread', () => {
  async function listIndexedThreadIds() {
    const { docs } = await server.firestore.collection('messageIndexes').get()
    return docs.map((snapshot) => snapshot.get('threadId'))
  }

  it('follows its conversion to a ticket', async () => {
    const ticketId = randomUUID()
    await shop.runCommand('convertEmailThread', { threadId: await receiveLongThread(), ticketId })
    await shop.runJobs('moveEmailMessages')

    expect(await shop.searchIds('tickets', 'birch reminder')).toEqual([ticketId])
    expect(await listIndexedThreadIds()).toEqual([ticketId])
  })

  it('follows a merge', async () => {
    const ticketId = await receiveLongThread({ to: SUPPORT_ADDRESS })
    const targetTicketId = await openTicket('The teapot leaks.')
    await shop.runCommand('mergeTickets', { ticketId, targetTicketId })
    await shop.runJobs('moveEmailMessages')

    expect(await shop.searchIds('tickets', 'birch reminder teapot')).toEqual([targetTicketId])
    expect(await listIndexedThreadIds()).toEqual([targetTicketId])
  })

  it('is deleted by each command that deletes a thread', async () => {
    const threadIds = [await shop.receiveMail({ text: ADDRESS_TEXT })]
    const conversationId = await startMemberChat()
    await shop.sendChatMessage(conversationId, ADDRESS_TEXT)

    await shop.runCommand('deleteTicket', { ticketId: await openTicket() })
    await shop.runCommand('updateEmailThreads', { threadIds, changes: { folder: 'trash' } })
    await shop.runCommand('deleteEmailThreads', { threadIds })
    await shop.runCommand('deleteConversation', { conversationId, shouldDropUnsent: true })

    expect(await listIndexedThreadIds()).toEqual([])
  })

  it('is deleted by any other transaction that deletes the thread', async () => {
    const ticketId = await openTicket()

    await runTransaction(server.firestore, shop.id, async (transaction) => {
      await transaction.load(ticketCollection, ticketId)
      transaction.delete(ticketCollection, ticketId)
    })

    expect(await listIndexedThreadIds()).toEqual([])
  })

  it('starts empty when a deleted chat is started again', async () => {
    const memberId = randomUUID()
    const conversationId = await startMemberChat(memberId)
    await shop.sendChatMessage(conversationId, ADDRESS_TEXT)
    await shop.runCommand('deleteConversation', { conversationId, shouldDropUnsent: true })

    await shop.runCommand('startMemberChat', { memberId })
    await shop.sendChatMessage(conversationId, 'Welcome back')

    expect((await shop.listRecords('messageIndexes')).map(({ terms }) => terms)).toEqual([
      { welcome: true, back: true },
    ])
  })
})
