import { screen, waitFor } from '@testing-library/react-native'
import { readStoredRecord } from '@dev/client/database'
import { businessCollection } from '@domain/core/tenancy/business'
import { createTestAgent } from '../support/builders'
import { expectAccessibilityValue } from '../support/dashboard'
import { fillField, pressAlertButton, pressControl } from '../support/interactions'
import {
  placeShopOrder,
  requestRefund,
  retryOrderAction,
  runShopCommand,
  setUpWritableShop,
  waitForSettledOrder,
} from '../support/orderActions'
import { launchIntoOrder } from '../support/orderScreens'
import { launchIntoBusiness } from '../support/TestPhone'

const shop = setUpWritableShop()
let orderId

beforeEach(async () => {
  orderId = await placeShopOrder(shop, { shipping: 500, total: 3000 })
})

it('refunds an item and the shipping after naming the amount, and shows who did', async () => {
  await launchIntoOrder(shop.business.owner)
  await pressControl('Refund')
  await pressControl('Refund more of Stoneware mug')
  await pressControl('Shipping', 'switch')
  await pressControl('Restock the items', 'switch')
  await fillField('Reason', 'Wrong colour')
  await pressControl('Review')

  expect(await pressAlertButton('Refund')).toEqual({
    title: 'Refund $17.50?',
    message:
      '$17.50 is paid back to Casey Customer through the original payment method. This cannot be undone.',
  })
  await screen.findByText('Confirmed')
  expect(screen.getByText(/Olive Owner · /)).toBeOnTheScreen()
  expect(shop.storefront.actions).toMatchObject([
    {
      amount: 1750,
      lines: [{ qty: 1 }],
      reason: 'Wrong colour',
      shouldRestock: true,
      isManual: false,
    },
  ])
})

it('lets an agent record a refund up to the limit only', async () => {
  await runShopCommand(shop, 'setAgentRefundLimit', { amount: 1000 })
  await launchIntoOrder(await createTestAgent(shop.business))
  await pressControl('Refund')
  await pressControl('Only record the refund', 'switch')
  await fillField('Amount in USD', '10.01')
  await pressControl('Review')
  await screen.findByText('You can refund at most $10.00')

  await fillField('Amount in USD', '10')
  await pressControl('Review')

  expect((await pressAlertButton('Record refund')).message).toMatch(/^No money moves/)
  expect((await waitForSettledOrder(orderId)).actions).toMatchObject([
    { amount: 1000, isManual: true },
  ])
})

it('lets the owner set the refund limit', async () => {
  await launchIntoBusiness(shop.business.owner)
  await pressControl('Settings')
  await pressControl('Refund limit')

  await fillField('Limit for each order in USD', '50')
  await pressControl('Save')

  await waitFor(async () =>
    expect((await readStoredRecord(businessCollection, shop.business.id)).agentRefundLimit).toBe(
      5000,
    ),
  )
})

it.each([
  ['Cancel and refund $30.00', /^\$30\.00 around /],
  ['Cancel without refund', 'You owe the customer $30.00.'],
])('cancels a paid order with “%s”', async (buttonText, expectedText) => {
  await launchIntoOrder(shop.business.owner)

  await pressControl('Cancel order')
  await pressAlertButton(buttonText)

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

it('shows the shop’s refusal of an address on the order and its row', async () => {
  shop.storefront.respondWith(422, { error: 'We do not deliver there.' })
  await launchIntoOrder(shop.business.owner)

  await pressControl('Change address')
  await fillField('Delivery address', 'Casey\n\n1 Crater Road\nThe Moon')
  await pressControl('Save')

  await screen.findByText('Address change failed. We do not deliver there.')
  expect(shop.storefront.actions[0].address).toEqual(['Casey', '1 Crater Road', 'The Moon'])
  await pressControl('Back')
  await expectAccessibilityValue(
    'Order #1001',
    'Casey Customer, $30.00, Paid, New, Address change failed',
  )
})

it('lets the owner resolve an unconfirmed refund', async () => {
  shop.storefront.respondWith(500)
  await requestRefund(shop, orderId)
  await retryOrderAction(shop, orderId, { attemptCount: 5 })
  await launchIntoOrder(shop.business.owner)

  await pressControl('It was not paid')
  await pressAlertButton('Mark as not paid')

  expect(await screen.findByText(/Checked by Olive Owner/)).toBeOnTheScreen()
})
