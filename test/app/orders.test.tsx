import { screen, waitFor } from '@testing-library/react-native'
import { runCommand } from '@dev/client/callables'
import { waitUntil } from '@dev/waitUntil'
import { createTestBusiness } from '../support/builders'
import { listRowLabels, expectAccessibilityValue } from '../support/dashboard'
import {
  pressAlertButton,
  fillField,
  openSection,
  pickDate,
  pressControl,
} from '../support/interactions'
import { createTestOrder, readOrder } from '../support/orders'
import { launchIntoOrder } from '../support/orderScreens'
import { launchIntoBusiness } from '../support/TestPhone'

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

it('filters by payment and fulfilment status together', async () => {
  await createTestOrder(business, { number: 1, paymentStatus: 'unpaid' })
  await createTestOrder(business, { number: 2, fulfilment: 'shipped' })
  await createTestOrder(business, { number: 3 })
  await launchIntoBusiness(business.owner)
  await openSection('Sales', 'Orders')
  await screen.findByRole('button', { name: 'Order #1' })

  await pressControl('New', 'radio')
  await pressControl('Filter orders')
  await pressControl('Paid', 'radio')
  await pressControl('Show orders')

  expect(listRowLabels(/^Order #\d$/)).toEqual(['Order #3'])
})

it('filters by any range of days', async () => {
  for (const day of [1, 2, 3, 4]) {
    await createTestOrder(business, { number: day, createdAt: `2024-03-0${day}T12:00:00Z` })
  }
  await launchIntoBusiness(business.owner)
  await openSection('Sales', 'Orders')

  await pressControl('Filter orders')
  await pressControl('Choose dates', 'radio')
  await pickDate('First day', new Date(2024, 2, 2))
  await pickDate('Last day', new Date(2024, 2, 3))
  await pressControl('Show orders')

  await screen.findByText('2 orders · $50.00 revenue')
  expect(listRowLabels(/^Order #\d$/)).toEqual(['Order #3', 'Order #2'])
})

it('shows what is needed to pack and to answer', async () => {
  await createTestOrder(business, {
    isTest: true,
    customerNote: 'Leave it with a neighbour',
    shippingMethod: 'Express',
    lines: [{ name: 'Mug', qty: 2, unitPrice: 1250, sku: 'MUG-1', variation: 'Colour: Red' }],
    shipments: [
      { trackingNumber: 'A1', carrier: 'DHL' },
      { trackingNumber: 'B2', trackingUrl: 'https://track.example/B2' },
    ],
    refunds: [{ id: '1', amount: 500, createdAt: '2024-03-05T12:00:00Z', reason: 'Late' }],
  })

  await launchIntoOrder(business.owner)

  for (const text of [
    /^This is a test order/,
    'Leave it with a neighbour',
    'Express',
    'Colour: Red · SKU MUG-1',
    '$5.00 on Mar 5, 2024 · Late',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen()
  }
  expect(listRowLabels(/^Track /)).toEqual(['Track A1', 'Track B2'])
})

it('shows each amount of an order, and keeps the storefront’s total', async () => {
  const amounts = { shipping: 500, discount: 250, tax: 180, total: 3000, refundedAmount: 1000 }
  await createTestOrder(business, amounts)

  await launchIntoOrder(business.owner)

  const rows = await screen.findAllByLabelText(/: -?\$/)
  expect(rows.map((row) => row.props['aria-label'])).toEqual([
    'Subtotal: $25.00',
    'Discount: -$2.50',
    'Shipping: $5.00',
    'Tax: $1.80',
    'Other adjustments: $0.70',
    'Total: $30.00',
    'Refunded: -$10.00',
    'After refunds: $20.00',
  ])
})

it('shows an order in another currency in that currency', async () => {
  await createTestOrder(business, { currency: 'JPY' })

  await launchIntoOrder(business.owner)

  expect(await screen.findByLabelText('Total: ¥2,500')).toBeOnTheScreen()
  expect(screen.getByText(/not part of your USD revenue/)).toBeOnTheScreen()
})

it('ships an order with a tracking number offline, and sends it on reconnect', async () => {
  const orderId = await createTestOrder(business)
  const phone = await launchIntoOrder(business.owner)
  await phone.goOffline()

  await pressControl('Mark shipped')
  await fillField('Tracking number', ' 1Z999 ')
  await pressControl('Save')
  await screen.findByRole('button', { name: 'Copy 1Z999' })
  await phone.goOnline()

  await waitUntil(async () => (await readOrder(orderId)).fulfilment === 'shipped')
  expect((await readOrder(orderId)).trackingNumber).toBe('1Z999')
})

it('cancels an order after a confirmation', async () => {
  const orderId = await createTestOrder(business)
  await launchIntoOrder(business.owner)

  await pressControl('Cancel order')
  await pressAlertButton('Mark cancelled')

  await expectAccessibilityValue('Fulfilment status', 'Cancelled')
  await waitFor(async () => expect((await readOrder(orderId)).fulfilment).toBe('cancelled'))
})

it('still names the customer after the member is deleted', async () => {
  const { memberId } = await readOrder(await createTestOrder(business))
  await runCommand(business.owner, business.id, 'deleteMember', { memberId })

  await launchIntoOrder(business.owner)

  await screen.findByText('Deleted')
  expect(screen.getByText('Casey Customer')).toBeOnTheScreen()
})

it('starts a task from an order', async () => {
  await createTestOrder(business)
  await launchIntoOrder(business.owner)

  await pressControl('Add a task')

  expect(await screen.findByDisplayValue('Follow up on order #1001')).toBeOnTheScreen()
})
