import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { runCommand } from '@dev/client/callables'
import { SEND_TIMEOUT_MS } from '@domain/chat/messageCommands'
import { DAY_MS } from '@domain/core/values/time'
import { createTestBusiness } from '../support/builders'
import { listMessageTexts, readConversation, receiveChatMessage } from '../support/chat'
import { openConversation, typeAndSend } from '../support/chatScreens'
import { openSection, pressAlertButton, pressControl } from '../support/interactions'
import { launchIntoBusiness } from '../support/TestPhone'

const readRealTime = Date.now

let business
let conversationId
let phone

beforeEach(async () => {
  business = await createTestBusiness()
  conversationId = await receiveChatMessage(business, 'Question')
  phone = await launchIntoBusiness(business.owner)
  await openConversation('Maria Member')
  await phone.goOffline()
})

afterEach(() => {
  Date.now = readRealTime
})

function setClockOffset(offsetMs) {
  Date.now = () => readRealTime() + offsetMs
}

async function restartAfterTimeout() {
  await phone.quit()
  setClockOffset(SEND_TIMEOUT_MS)
  await phone.launch()
  await openConversation('Maria Member')
}

async function readQueuedMessage() {
  const keys = (await phone.storage.getAllKeys()).filter((key) => key.includes('/outbox/'))
  const texts = await Promise.all(keys.map((key) => phone.storage.getItem(key)))
  return texts.map((text) => JSON.parse(text)).find(({ type }) => type === 'sendChatMessage')
}

function waitForSentCount(expectedCount) {
  return waitFor(() => expect(screen.getAllByText('Sent')).toHaveLength(expectedCount))
}

it('sends failed messages in order when the newest is retried after a restart', async () => {
  await typeAndSend('First')
  await typeAndSend('Second')
  await restartAfterTimeout()
  await phone.goOnline()
  const [newestRetryButton] = screen.getAllByRole('button', { name: 'Retry' })
  await act(async () => fireEvent.press(newestRetryButton))
  await waitForSentCount(2)

  expect(await listMessageTexts(conversationId)).toEqual(['Question', 'First', 'Second'])
})

it('blocks a new message until the failed one before it is discarded', async () => {
  await typeAndSend('Outdated')
  await restartAfterTimeout()
  await phone.goOnline()
  await typeAndSend('Current')
  await screen.findByText('Waiting for the failed message')
  await pressControl('Discard')
  await pressAlertButton('Discard')
  await waitForSentCount(1)

  expect(await listMessageTexts(conversationId)).toEqual(['Question', 'Current'])
})

it('marks a failed message as sent if it did reach the server', async () => {
  await typeAndSend('Answer')
  const { id, type, payload } = await readQueuedMessage()
  await runCommand(business.owner, business.id, type, payload, id)
  await restartAfterTimeout()
  await screen.findByText('Failed')
  await phone.goOnline()

  expect(await screen.findByText('Sent')).toBeOnTheScreen()
  await waitFor(async () => expect(await readQueuedMessage()).toBeUndefined())
})

it('shows what the customer wrote meanwhile before it sends a queued reply', async () => {
  await typeAndSend('It ships today')
  const { customerEmail: email } = await readConversation(conversationId)
  await receiveChatMessage(business, 'Cancel it', { email })
  await phone.goOnline()
  await screen.findByText('Maria Member wrote')
  await pressControl('Send anyway')
  await waitForSentCount(1)

  expect(await listMessageTexts(conversationId)).toEqual([
    'Question',
    'Cancel it',
    'It ships today',
  ])
})

it('lists a message that timed out in Needs me', async () => {
  await typeAndSend('Answer')
  await restartAfterTimeout()
  await pressControl('Back')
  await screen.findByText('Not sent')
  await openSection('Home', 'Needs me')

  expect(await screen.findByLabelText('Send a message, Test Shop')).toBeOnTheScreen()
})

it('shows new messages last when the phone’s clock is a day behind', async () => {
  setClockOffset(-DAY_MS)
  await typeAndSend('First')
  await typeAndSend('Second')

  const newestFirst = screen.getAllByLabelText(/^(You|Maria Member): /)
  expect(newestFirst.map(({ props }) => props.children)).toEqual(['Second', 'First', 'Question'])
})

it('reopens a message whose conversation was deleted, and starts a new one with it', async () => {
  await typeAndSend('Answer')
  await runCommand(business.owner, business.id, 'deleteConversation', { conversationId })
  await phone.goOnline()
  await screen.findByText(/starts a new one with Maria Member/)

  await pressControl('Send')

  await waitFor(async () => expect(await listMessageTexts(conversationId)).toEqual(['Answer']))
})
