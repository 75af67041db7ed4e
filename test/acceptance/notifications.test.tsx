import { act, screen } from '@testing-library/react-native'
import { listStoredRecords } from '@dev/client/database'
import { waitUntil } from '@dev/waitUntil'
import { notificationPrefCollection } from '@domain/push/records'
import { createTestBusiness } from '../support/builders'
import { receiveChatMessage } from '../support/chat'
import { pressControl } from '../support/interactions'
import { buildOrderEvent, createTestOrder } from '../support/orders'
import { listPushesAfterJobs, waitForDeviceToken, waitForPush } from '../support/push'
import { launchIntoBusiness } from '../support/TestPhone'

let business
let phone
let token

beforeEach(async () => {
  business = await createTestBusiness({ name: 'Shop A' })
  phone = await launchIntoBusiness(business.owner)
  token = await waitForDeviceToken(phone)
})

async function placeAndPayOrder() {
  const order = buildOrderEvent({ paymentStatus: 'unpaid' })
  await createTestOrder(business, order)
  await createTestOrder(business, { ...order, paymentStatus: 'paid' })
}

it('sends a push for a paid order while the preference is on', async () => {
  await placeAndPayOrder()

  expect(await listPushesAfterJobs(business.id, token)).toMatchObject([
    { payload: { type: 'paidOrder' } },
  ])
})

it('sends no push for a paid order after the preference is turned off', async () => {
  await pressControl('Settings')
  await pressControl('Notifications')
  await pressControl('Paid orders', 'switch')
  await waitUntil(
    async () =>
      (await listStoredRecords(notificationPrefCollection, { businessId: business.id })).length,
  )

  await placeAndPayOrder()

  expect(await listPushesAfterJobs(business.id, token)).toEqual([])
})

it('switches business and opens the conversation when a chat push is tapped', async () => {
  const otherBusiness = await createTestBusiness({ name: 'Shop B', owner: business.owner })
  await receiveChatMessage(otherBusiness, 'Is it in stock?')
  const { payload } = await waitForPush(token, 'chat')

  await act(async () => phone.pushGateway.emitOpen(payload))

  expect(await screen.findByRole('heading', { name: 'Maria Member' })).toBeOnTheScreen()
  expect(await screen.findByText('Is it in stock?')).toBeOnTheScreen()
  await pressControl('Back')
  expect(await screen.findByLabelText('Shop B, switch business')).toBeOnTheScreen()
})
