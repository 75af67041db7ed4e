import { screen, waitFor } from '@testing-library/react-native'
import { runCommand } from '@dev/client/callables'
import { insertStoredRecords } from '@dev/client/database'
import { conversationCollection } from '@domain/chat/records'
import { createTestAgent, createTestBusiness } from '../support/builders'
import {
  readConversation,
  receiveChatMessage,
  sendStaffMessage,
  startTestGroup,
} from '../support/chat'
import { fillField, openSection, pressControl } from '../support/interactions'
import { receiveMail } from '../support/mail'
import { launchIntoBusiness } from '../support/TestPhone'
import { createTestTicket, deleteTestTicket } from '../support/tickets'

/** The address is beyond the end of a preview. */
const MESSAGE_TEXT = `${'I hope you are well. '.repeat(8)}We moved to 12 Birch Road.`

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

it('finds words in ticket, inbox and chat messages, and quotes them', async () => {
  await Promise.all([
    createTestTicket(business, { text: MESSAGE_TEXT }),
    receiveMail(business, { text: MESSAGE_TEXT }),
    receiveChatMessage(business, MESSAGE_TEXT),
  ])
  await launchIntoBusiness(business.owner)

  await pressControl('Search')
  await fillField('Search everything', 'Birch Road')

  await waitFor(() => expect(screen.getAllByText('“We moved to 12 Birch Road.”')).toHaveLength(3))
  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Search',
    'Tickets',
    'Emails',
    'Chats',
  ])
})

it('searches the messages once the phone is back online', async () => {
  await createTestTicket(business, { text: MESSAGE_TEXT })
  const phone = await launchIntoBusiness(business.owner)
  await phone.goOffline()
  await pressControl('Search')
  await fillField('Search everything', 'Birch Road')
  await screen.findByText('No matches on this phone')

  await phone.goOnline()

  expect(await screen.findByText('“We moved to 12 Birch Road.”')).toBeOnTheScreen()
})

it('drops a ticket from the results when a colleague deletes it', async () => {
  const ticket = await createTestTicket(business, { text: MESSAGE_TEXT })
  await launchIntoBusiness(business.owner)
  await openSection('Support', 'Tickets')
  await fillField('Search tickets', 'Birch Road')
  await screen.findByRole('button', { name: 'Ticket #1: Broken mug' })

  await deleteTestTicket(business, ticket)

  expect(await screen.findByText('No matches')).toBeOnTheScreen()
})

it('finds a chat by name beyond the first page of the list', async () => {
  const customer = { name: 'Hugo Novak', email: 'hugo@example.com' }
  const oldChat = await readConversation(await receiveChatMessage(business, 'Hello', customer))
  const readChat = { ...oldChat, unreadCount: 0, firstUnansweredAt: null }
  const newerChats = Array.from({ length: 30 }, (_, index) => ({
    ...readChat,
    id: `${business.id}-${index}`,
    customerName: 'Ana Lima',
    lastMessageAt: oldChat.lastMessageAt + 1 + index,
  }))
  await insertStoredRecords(conversationCollection, [readChat, ...newerChats])
  await launchIntoBusiness(business.owner)
  await openSection('Support', 'Chat')

  await fillField('Search chats', 'novak')

  expect(await screen.findByRole('button', { name: 'Hugo Novak' })).toBeOnTheScreen()
})

it('finds only the team chats that the user is still in', async () => {
  const [agent, colleague] = await Promise.all([
    createTestAgent(business),
    createTestAgent(business),
  ])
  const conversationId = await startTestGroup(business, [agent], 'Packing')
  const privateId = await startTestGroup(business, [colleague], 'Birch Road lease')
  await Promise.all(
    [conversationId, privateId].map((id) => sendStaffMessage(business, id, MESSAGE_TEXT)),
  )
  await launchIntoBusiness(agent)
  await pressControl('Search')
  await fillField('Search everything', 'Birch Road')
  await screen.findByRole('button', { name: 'Packing' })

  await runCommand(agent, business.id, 'leaveGroupChat', { conversationId })

  expect(await screen.findByText('No matches')).toBeOnTheScreen()
})
