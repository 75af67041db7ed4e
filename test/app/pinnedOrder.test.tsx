import { screen, waitFor } from '@testing-library/react-native'
import { createTestPhone, listMessageTexts, receiveChatMessage, receiveSms } from '../support/chat'
import { openConversation } from '../support/chatScreens'
import { expectAccessibilityValue } from '../support/dashboard'
import { countTaps, fillField, pressAlertButton, pressControl } from '../support/interactions'
import { waitForMail } from '../support/mailCatcher'
import { placeShopOrder, setUpWritableShop } from '../support/orderActions'
import { createTestSavedReply } from '../support/savedReplies'
import { launchIntoBusiness } from '../support/TestPhone'
import { createTestTicket, readTicket } from '../support/tickets'
import { openReplyComposer } from '../support/ticketScreens'

const SHIPMENT = { fulfilment: 'shipped', trackingNumber: '1Z999', carrier: 'UPS' }
const TRACKING_TEXT = 'Order #1001: https://www.ups.com/track?tracknum=1Z999'

const shop = setUpWritableShop()

beforeEach(() =>
  createTestSavedReply(shop.business, {
    title: 'Tracking',
    body: 'Order {{order}}: {{tracking_link}}',
    channels: ['ticket', 'chat', 'sms'],
  }),
)

async function openCustomerTicket(text = 'Where is my order?') {
  const ticket = await createTestTicket(shop.business, { from: shop.customerEmail, text })
  const phone = await launchIntoBusiness(shop.business.owner)
  await openReplyComposer()
  await screen.findByRole('button', { name: 'Order actions' })
  return { ticket, phone }
}

async function sendSavedReply(title) {
  await pressControl('Saved replies')
  await pressControl(title)
  await pressControl('Send')
}

it('replies with the tracking link of the named order in 3 taps', async () => {
  await placeShopOrder(shop, SHIPMENT)
  await placeShopOrder(shop, { number: 1002 })
  await openCustomerTicket('Where is #1001?')

  const tapCount = await countTaps(() => sendSavedReply('Tracking'))

  expect((await waitForMail(shop.customerEmail)).text).toContain(TRACKING_TEXT)
  expect(tapCount).toBe(3)
})

it('refunds one item, replies and resolves in 6 taps, offline too', async () => {
  await placeShopOrder(shop)
  await createTestSavedReply(shop.business, { title: 'Sorry', body: 'We have refunded it.' })
  const { ticket, phone } = await openCustomerTicket()

  const tapCount = await countTaps(async () => {
    await pressControl('Refund or cancel')
    await pressControl('Refund 1 × Stoneware mug')
    await sendSavedReply('Sorry')
    await phone.goOffline()
    await pressAlertButton('Refund and send')
  })
  await screen.findByText('Refund of $12.50 requested')
  await phone.goOnline()

  expect((await waitForMail(shop.customerEmail)).text).toContain('We have refunded it.')
  expect(shop.storefront.actions).toMatchObject([{ type: 'refund', amount: 1250 }])
  expect((await readTicket(ticket.id)).status).toBe('resolved')
  expect(tapCount).toBe(6)
})

it('names a variable that the order has no value for', async () => {
  await placeShopOrder(shop)
  await openCustomerTicket()

  await sendSavedReply('Tracking')

  expect(await screen.findByText(/^\{\{tracking_link\}\} has no value/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Order #1001: {{tracking_link}}')
})

it('pins another customer’s order only by hand, and asks before its details or actions', async () => {
  await placeShopOrder(shop, { ...SHIPMENT, customer: { email: 'other@example.com' } })
  await placeShopOrder(shop, { number: 1002 })
  await openCustomerTicket('Where is #1001?')
  expect(screen.getByRole('button', { name: 'Order #1002' })).toBeOnTheScreen()
  await pressControl('Order actions')
  await pressControl('Pin another order')
  await fillField('Search all orders', '1001')
  await pressControl('Pin order #1001')
  await screen.findByText('May not be this person’s order')
  const difference = `Order #1001 belongs to other@example.com. The message came from ${shop.customerEmail}.`

  await sendSavedReply('Tracking')
  expect((await pressAlertButton('Cancel')).message).toBe(
    `${difference} Your reply goes to ${shop.customerEmail}.`,
  )

  await pressControl('Order actions')
  await pressControl('Refund')
  expect((await pressAlertButton('Cancel')).message).toBe(difference)
})

it('fills the order’s variables in a member chat', async () => {
  await placeShopOrder(shop, SHIPMENT)
  const customer = { name: 'Casey Customer', email: shop.customerEmail }
  const conversationId = await receiveChatMessage(shop.business, 'Where is it?', customer)
  await launchIntoBusiness(shop.business.owner)
  await openConversation('Casey Customer')
  await screen.findByRole('button', { name: 'Copy tracking number' })

  await sendSavedReply('Tracking')

  await waitFor(async () => expect(await listMessageTexts(conversationId)).toContain(TRACKING_TEXT))
})

it('shows status, refunds and tracking in an SMS thread', async () => {
  const customer = { name: 'Casey Customer', email: shop.customerEmail, phone: createTestPhone() }
  await placeShopOrder(shop, { ...SHIPMENT, customer, refundedAmount: 500 })
  await receiveSms(shop.business, customer.phone, 'Where is it?')
  await launchIntoBusiness(shop.business.owner)

  await openConversation('Casey Customer', 'SMS')

  await expectAccessibilityValue('Order #1001', 'Paid, Shipped, $25.00, $5.00 refunded, UPS 1Z999')
})
