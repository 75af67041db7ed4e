import { screen } from '@testing-library/react-native'
import { deliverWebhook } from '@dev/client/webhooks'
import { getDayStart } from '@domain/core/values/dayRange'
import { getDay, HOUR_MS } from '@domain/core/values/time'
import { createTestBusiness } from '../support/builders'
import { getPastTime } from '../support/carts'
import { listRowLabels, expectAccessibilityValue } from '../support/dashboard'
import { openSection, pressControl } from '../support/interactions'
import { getMiddayTimeZone } from '../support/middayTimeZone'
import { buildOrderEvent, createTestOrder } from '../support/orders'
import { launchIntoBusiness } from '../support/TestPhone'

let business

beforeEach(async () => {
  business = await createTestBusiness({ timeZone: getMiddayTimeZone() })
  await launchIntoBusiness(business.owner)
  await expectAccessibilityValue('Today', '$0.00, 0 orders')
})

it('shows a signed order in the open list without a refresh', async () => {
  await openSection('Sales', 'Orders')
  await screen.findByText('No orders yet')

  await createTestOrder(business)

  await expectAccessibilityValue('Order #1001', 'Casey Customer, $25.00, Paid, New')
})

it('counts an order that is delivered five times at once on the open dashboard once', async () => {
  const event = buildOrderEvent()

  await Promise.all([1, 2, 3, 4, 5].map(() => deliverWebhook(business.id, 'storefront', event)))
  await createTestOrder(business, { number: 1002, total: 100 })

  await expectAccessibilityValue('Today', '$26.00, 2 orders')
  await expectAccessibilityValue('This month', '$26.00, 2 orders')
})

it('changes nothing when an older version is delivered later', async () => {
  await createTestOrder(business, { id: 'A-1' })

  await createTestOrder(business, { id: 'A-1', updatedAt: getPastTime(1), total: 9900 })
  await createTestOrder(business, { number: 1002, total: 100 })

  await expectAccessibilityValue('Today', '$26.00, 2 orders')
})

it('counts an order at 23:30 in the business’s time zone for that day', async () => {
  const { timeZone } = business
  const todayStart = getDayStart(getDay(Date.now(), timeZone), timeZone)
  const getLocalTime = (hour) => new Date(todayStart + hour * HOUR_MS).toISOString()

  await createTestOrder(business, { number: 1, total: 100, createdAt: getLocalTime(-0.5) })
  await createTestOrder(business, { number: 2, total: 200, createdAt: getLocalTime(0) })
  await createTestOrder(business, { number: 3, total: 400, createdAt: getLocalTime(23.5) })

  await expectAccessibilityValue('Today', '$6.00, 2 orders')
  await pressControl('Today')
  await screen.findByText('2 orders · $6.00 revenue')
  await screen.findByRole('button', { name: 'Order #3' })
  expect(listRowLabels(/^Order #\d$/)).toEqual(['Order #3', 'Order #2'])
})
