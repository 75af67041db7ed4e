import { screen } from '@testing-library/react-native'
import { sendSmsEvent } from '@dev/client/sms'
import { createTestBusiness } from '../support/builders'
import { createTestPhone, listGatewayMessages, listGatewayTexts, receiveSms } from '../support/chat'
import { openChatList, typeAndSend } from '../support/chatScreens'
import { fillField, pressControl } from '../support/interactions'
import { launchIntoBusiness } from '../support/TestPhone'

let business
let customerPhone

beforeEach(async () => {
  business = await createTestBusiness()
  customerPhone = createTestPhone()
  await launchIntoBusiness(business.owner)
  await openChatList('SMS')
  await pressControl('New text message')
  await fillField('Name or phone number', customerPhone.replace(/^\+1(\d{3})/, '($1) '))
  await pressControl(/^Text \+1/)
})

it('texts a number that was typed in national form', async () => {
  await typeAndSend('Your order is ready')
  await screen.findByText('Sent')

  expect(await listGatewayTexts(customerPhone)).toEqual(['Your order is ready'])
})

it('counts the segments of the typed text', async () => {
  await fillField('Message', 'a'.repeat(161))

  expect(screen.getByText('2 segments · 145 left')).toBeOnTheScreen()
})

it('offers no attachments', async () => {
  await screen.findByLabelText('Message')

  expect(screen.queryByLabelText('Add an attachment')).toBeNull()
})

it('shows why a text was not delivered, and sends it again on Retry', async () => {
  await typeAndSend('Your order is ready')
  await screen.findByText('Sent')
  const [{ id: messageId }] = await listGatewayMessages(customerPhone)
  await sendSmsEvent(business.id, {
    event: 'sms:failed',
    payload: { messageId, reason: 'No service' },
  })
  await screen.findByText('The gateway’s phone could not deliver this: No service')
  await pressControl('Retry')

  expect(await screen.findByText('Sent')).toBeOnTheScreen()
})

it('replaces the composer once the customer replies STOP', async () => {
  await receiveSms(business, customerPhone, 'STOP')

  expect(await screen.findByText(/^This customer replied STOP/)).toBeOnTheScreen()
  expect(screen.queryByLabelText('Message')).toBeNull()
})
