import { screen } from '@testing-library/react-native'
import * as Clipboard from 'expo-clipboard'
import { runCommand } from '@dev/client/callables'
import { callChatApi, createChatVisitor, sendVisitorMessage } from '@dev/client/chatPage'
import { insertStoredRecords } from '@dev/client/database'
import { waitUntil } from '@dev/waitUntil'
import { chatMessageCollection, conversationCollection } from '@domain/chat/records'
import { createTestAgent, createTestBusiness } from '../support/builders'
import {
  buildHistory,
  listMessageTexts,
  readConversation,
  receiveChatMessage,
  sendStaffMessage,
} from '../support/chat'
import { openChatList, openConversation, typeAndSend } from '../support/chatScreens'
import { pressAlertButton, fillField, pressControl } from '../support/interactions'
import { createTestMember } from '../support/members'
import { mockFileTransfers, mockPickedFiles } from '../support/phoneFiles'
import { createTestSavedReply } from '../support/savedReplies'
import { launchIntoBusiness } from '../support/TestPhone'

let business
let phone

beforeEach(async () => {
  business = await createTestBusiness()
  phone = await launchIntoBusiness(business.owner)
})

it('clears the unread count for all staff when the chat is opened', async () => {
  const conversationId = await receiveChatMessage(business, 'Hello')
  await openChatList()
  await pressControl('Maria Member, 1 unread')
  await waitUntil(async () => (await readConversation(conversationId)).unreadCount === 0)
  await pressControl('Back')

  expect(await screen.findByRole('button', { name: 'Maria Member' })).toBeOnTheScreen()
})

it('counts the unread chats beyond the first page', async () => {
  const fields = { businessId: business.id, participantIds: [], lastMessageAt: 1, unreadCount: 1 }
  await insertStoredRecords(
    conversationCollection,
    Array.from({ length: 70 }, (_, index) => ({
      ...fields,
      id: `${business.id}-${index}`,
      kind: 'sms',
    })),
  )
  await openChatList()

  expect(await screen.findByText('SMS (70)')).toBeOnTheScreen()
})

it('marks a chat as unread again', async () => {
  await receiveChatMessage(business, 'Hello')
  await openConversation('Maria Member')
  await pressControl('More actions')
  await pressControl('Mark as unread')

  expect(await screen.findByRole('button', { name: 'Maria Member, 1 unread' })).toBeOnTheScreen()
})

it('shows the member’s reply in a chat that was started offline', async () => {
  const { email } = await createTestMember(business)
  await openChatList()
  await screen.findByText('No member chats yet')
  await pressControl('Start a chat')
  await screen.findByText('Maria Member')
  await phone.goOffline()
  await pressControl('Maria Member')
  await typeAndSend('Your mug is ready.')
  await phone.goOnline()
  await screen.findByText('Sent')
  await receiveChatMessage(business, 'On my way', { email })

  expect(await screen.findByLabelText('Maria Member: On my way')).toBeOnTheScreen()
})

it('separates the days of the history', async () => {
  const conversationId = await receiveChatMessage(business, 'Hello')
  await insertStoredRecords(chatMessageCollection, buildHistory(business, conversationId, 2))
  await openConversation('Maria Member')

  expect(screen.getAllByRole('heading', { name: 'Mar 5, 2024' })).toHaveLength(1)
})

it('inserts a saved reply with the customer’s name', async () => {
  await createTestSavedReply(business, { body: 'Thanks, {{customer}}!', channels: ['chat'] })
  await receiveChatMessage(business, 'Hello')
  await openConversation('Maria Member')
  await pressControl('Saved replies')
  await pressControl('Thanks')

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Thanks, Maria!')
})

it('sends a file to a visitor', async () => {
  mockFileTransfers()
  mockPickedFiles([{ name: 'prices.pdf', content: 'Mug: 28.00' }])
  const visitor = await createChatVisitor(business.id, { name: 'Vera' })
  await sendVisitorMessage(visitor, 'Do you have a price list?')
  await openConversation('Vera')
  await pressControl('Add an attachment')
  await pressControl('Choose files')
  await pressControl('Send')
  await screen.findByText('Sent')
  const { messages } = JSON.parse(await (await callChatApi(visitor, 'messages')).text())

  expect(messages[1]).toMatchObject({
    staffName: 'Olive',
    attachments: [{ fileName: 'prices.pdf' }],
  })
})

it('keeps typed text over a restart', async () => {
  await receiveChatMessage(business, 'Hello')
  await openConversation('Maria Member')
  await fillField('Message', 'Let me check')
  await phone.restart()
  await openConversation('Maria Member')

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Let me check')
})

it('shows a colleague’s reply instead of sending a second one', async () => {
  const sender = await createTestAgent(business)
  const conversationId = await receiveChatMessage(business, 'In stock?')
  await openConversation('Maria Member')
  await fillField('Message', 'Yes')
  await sendStaffMessage(business, conversationId, 'It is.', { sender })
  await screen.findByLabelText('Adam Agent: It is.')
  await pressControl('Send')

  expect(screen.getByText('New since you started writing')).toBeOnTheScreen()
  expect(await listMessageTexts(conversationId)).toEqual(['In stock?', 'It is.'])
})

it('says that a visitor’s address is unverified', async () => {
  const visitor = await createChatVisitor(business.id, { name: 'Vera', email: 'vera@example.com' })
  await sendVisitorMessage(visitor, 'Where is my order?')
  await openConversation('Vera')

  expect(screen.getByText('Unverified · vera@example.com')).toBeOnTheScreen()
})

it('says that replies cannot reach a member without outgoing mail', async () => {
  await runCommand(business.owner, business.id, 'removeConnection', { kind: 'smtp' })
  await receiveChatMessage(business, 'Hello')
  await openConversation('Maria Member')

  expect(await screen.findByText(/this member will not get your replies/)).toBeOnTheScreen()
})

it('deletes a conversation', async () => {
  await receiveChatMessage(business, 'Buy followers now')
  await openConversation('Maria Member')
  await pressControl('More actions')
  await pressControl('Delete conversation')
  await pressAlertButton('Delete')

  expect(await screen.findByText('No member chats yet')).toBeOnTheScreen()
})

it('copies the embed tag', async () => {
  const setStringAsync = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true)
  await openChatList()
  await pressControl('Website chat')
  await pressControl('Copy tag')

  expect(setStringAsync).toHaveBeenLastCalledWith(
    expect.stringContaining(`/chat/${business.id}/embed.js" defer></script>`),
  )
})
