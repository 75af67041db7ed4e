import { screen } from '@testing-library/react-native'
import { createChatVisitor, sendVisitorMessage } from '@dev/client/chatPage'
import { UNDELIVERABLE_PHONE } from '@dev/client/sms'
import { waitUntil } from '@dev/waitUntil'
import { createTestBusiness, createTestEmail } from '../support/builders'
import {
  createTestPhone,
  listGatewayTexts,
  receiveSms,
  sendStaffMessage,
  startConversation,
} from '../support/chat'
import { openChatList, openConversation, typeAndSend } from '../support/chatScreens'
import { fillField, openSection, pressControl } from '../support/interactions'
import { runOwnerCommand } from '../support/mail'
import { waitForMail } from '../support/mailCatcher'
import { createTestMember } from '../support/members'
import { launchIntoBusiness } from '../support/TestPhone'

let business

beforeEach(async () => {
  business = await createTestBusiness()
  await launchIntoBusiness(business.owner)
})

describe('a visitor who has left', () => {
  let email

  beforeEach(async () => {
    email = createTestEmail('visitor')
    const visitor = await createChatVisitor(business.id, { name: 'Vera', email })
    await sendVisitorMessage(visitor, 'Do you ship to Canada?')
    await openConversation('Vera')
  })

  it('is answered by mail in one tap', async () => {
    await fillField('Message', 'We do.')
    await pressControl('Send by email too')

    expect((await waitForMail(email)).text).toContain('We do.')
  })

  it('is mailed an earlier reply in one tap', async () => {
    await typeAndSend('We do.')
    await pressControl('Email it')

    expect((await waitForMail(email)).text).toContain('We do.')
  })
})

it('creates a member from an SMS thread', async () => {
  await receiveSms(business, '+12025550143', 'Are you open?')
  await openConversation('\\+1 202', 'SMS')
  await pressControl('More actions')
  await pressControl('Link to a member')
  await pressControl('New member')
  await screen.findByDisplayValue('+1 202 555 0143')
  await fillField('Name', 'Nora New')
  await fillField('Email', 'nora@example.com')
  await pressControl('Add member')

  expect(await screen.findByRole('heading', { name: 'Nora New' })).toBeOnTheScreen()
})

describe('a text to a mistyped number', () => {
  let member

  beforeEach(async () => {
    member = await createTestMember(business, { phone: UNDELIVERABLE_PHONE })
    const threadId = await startConversation(business, 'startSmsThread', { phone: member.phone })
    await sendStaffMessage(business, threadId, 'Your order is ready')
  })

  it('marks its thread in the list', async () => {
    await openChatList('SMS')

    expect(await screen.findByText('Not delivered')).toBeOnTheScreen()
  })

  it('is sent to the corrected number from Needs me', async () => {
    const changes = { phone: createTestPhone() }
    await openSection('Home', 'Needs me')
    await pressControl('Text not delivered to Maria Member, Test Shop')
    await runOwnerCommand(business, 'updateMember', { memberId: member.id, changes })
    await pressControl(/^Send to \+1/)

    expect(await waitUntil(async () => (await listGatewayTexts(changes.phone))[0])).toBe(
      'Your order is ready',
    )
  })
})
