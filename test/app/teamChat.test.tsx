import { screen } from '@testing-library/react-native'
import { listStoredRecords } from '@dev/client/database'
import { waitUntil } from '@dev/waitUntil'
import { readMarkerCollection } from '@domain/chat/records'
import { createTestAgent, createTestBusiness } from '../support/builders'
import { sendStaffMessage, startConversation, startTestGroup } from '../support/chat'
import { openChatList, openConversation, typeAndSend } from '../support/chatScreens'
import { pressAlertButton, fillField, pressControl } from '../support/interactions'
import { launchIntoBusiness } from '../support/TestPhone'

let business
let adam
let bea

beforeEach(async () => {
  business = await createTestBusiness()
  adam = await createTestAgent(business)
  bea = await createTestAgent(business, { displayName: 'Bea Agent' })
  const groupId = await startTestGroup(business, [adam, bea])
  await sendStaffMessage(business, groupId, 'Tape is out')
})

async function startChatWith(...names) {
  await openChatList('Team')
  await pressControl('New team chat')
  for (const name of names) await pressControl(name, 'checkbox')
  await pressControl('Start chat')
}

it('keeps a separate unread count for each participant', async () => {
  const adamsPhone = await launchIntoBusiness(adam)
  await openConversation('Packing, 1 unread', 'Team')
  await typeAndSend('Ordered')
  await screen.findByText('Sent')
  await waitUntil(
    async () => (await listStoredRecords(readMarkerCollection, { userId: adam.id }))[0],
  )
  await pressControl('Back')
  expect(await screen.findByRole('button', { name: 'Packing' })).toBeOnTheScreen()

  await adamsPhone.quit()
  await launchIntoBusiness(bea)
  await openChatList('Team')
  expect(await screen.findByRole('button', { name: 'Packing, 2 unread' })).toBeOnTheScreen()
})

it('opens the existing direct chat with a colleague', async () => {
  const participantIds = [business.owner.id, adam.id]
  const chatId = await startConversation(business, 'startDirectChat', { participantIds })
  await sendStaffMessage(business, chatId, 'Lunch?')
  await launchIntoBusiness(adam)
  await startChatWith('Olive Owner')

  expect(await screen.findByLabelText('Olive Owner: Lunch?')).toBeOnTheScreen()
})

it('opens the existing group of the same people', async () => {
  await launchIntoBusiness(adam)
  await screen.findByLabelText(/^Support tab.*1/)
  await startChatWith('Olive Owner', 'Bea Agent')

  expect(await screen.findByLabelText('Olive Owner: Tape is out')).toBeOnTheScreen()
})

describe('group details', () => {
  beforeEach(async () => {
    await launchIntoBusiness(adam)
    await openConversation('Packing', 'Team')
    await pressControl('Group details')
  })

  it('renames the group', async () => {
    await fillField('Group name', 'Warehouse')
    await pressControl('Save')

    expect(await screen.findByRole('heading', { name: 'Warehouse' })).toBeOnTheScreen()
  })

  it('leaves the group', async () => {
    await pressControl('Leave group')
    await pressAlertButton('Leave')

    expect(await screen.findByText('No team chats yet')).toBeOnTheScreen()
  })
})
