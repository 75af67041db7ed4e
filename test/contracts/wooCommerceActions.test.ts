import { randomUUID } from 'node:crypto'
import { runCommand } from '@dev/client/callables'
import { waitUntil } from '@dev/waitUntil'
import { createTestBusiness } from '../support/builders'
import { connectShop, disconnectShop, openTestShop, readShopOrder } from '../support/wooCommerce'

const SHIPMENT = {
  fulfilment: 'shipped',
  trackingNumber: '1Z999',
  carrier: 'UPS',
  shouldUpdateStorefront: true,
}
const CANCELLATION = { fulfilment: 'cancelled', shouldUpdateStorefront: true }
const CASH_ON_DELIVERY = { payment_method: 'cod', set_paid: false, status: 'processing' }
const ADDRESS = {
  firstName: 'Ada',
  lastName: 'Brandt',
  line1: 'Markt 9',
  city: 'Köln',
  postalCode: '50667',
  country: 'DE',
}

let business
let shop

beforeAll(async () => {
  business = await createTestBusiness()
  shop = await openTestShop()
  await connectShop(business, shop)
})

afterAll(() => disconnectShop(business, shop))

async function createOrder(overrides) {
  const order = await shop.createOrder(overrides)
  await waitUntil(async () => (await readShopOrder(business, order))?.isShippable)
  return order
}

/** Returns Tilldesk's order once the shop has settled the command's actions. */
async function runOrderCommand(order, type, payload) {
  const orderId = (await readShopOrder(business, order)).id
  await runCommand(business.owner, business.id, type, { orderId, ...payload })
  return waitUntil(async () => {
    const stored = await readShopOrder(business, order)
    return stored.actions.every(({ status }) => status !== 'requested') && stored
  })
}

function refundOrder(order, payload) {
  return runOrderCommand(order, 'refundOrder', { refundId: randomUUID(), ...payload })
}

function fetchOrder(order, subresource = '') {
  return shop.callApi('GET', `orders/${order.id}${subresource}`)
}

async function fetchStock() {
  return (await shop.callApi('GET', `products/${shop.productId}`)).stock_quantity
}

it('completes a shipped order, and reads its tracking back', async () => {
  const order = await createOrder()

  const stored = await runOrderCommand(order, 'setOrderFulfilment', SHIPMENT)

  expect((await fetchOrder(order)).status).toBe('completed')
  expect(stored.shipments).toMatchObject([
    {
      trackingNumber: '1Z999',
      carrier: 'UPS',
      trackingUrl: 'https://www.ups.com/track?tracknum=1Z999',
    },
  ])
})

it('ships a cash-on-delivery order without marking it paid', async () => {
  const order = await createOrder(CASH_ON_DELIVERY)

  const stored = await runOrderCommand(order, 'setOrderFulfilment', SHIPMENT)

  expect(await fetchOrder(order)).toMatchObject({ status: 'processing', date_paid_gmt: null })
  expect(stored).toMatchObject({ revenue: 0, shipments: [{ trackingNumber: '1Z999' }] })
})

it('completes a cash-on-delivery order if staff agree that it counts as paid', async () => {
  const order = await createOrder(CASH_ON_DELIVERY)

  const stored = await runOrderCommand(order, 'setOrderFulfilment', {
    ...SHIPMENT,
    shouldMarkPaid: true,
  })

  expect((await fetchOrder(order)).status).toBe('completed')
  expect(stored.revenue).toBe(4165)
})

it('does not ship an order that the shop cancelled without a webhook', async () => {
  const order = await createOrder()
  const webhook = (await shop.listWebhooks(business)).find(({ topic }) => topic === 'order.updated')
  await shop.callApi('PUT', `webhooks/${webhook.id}`, { status: 'paused' })
  await shop.callApi('PUT', `orders/${order.id}`, { status: 'cancelled' })
  await shop.callApi('PUT', `webhooks/${webhook.id}`, { status: 'active' })

  const stored = await runOrderCommand(order, 'setOrderFulfilment', SHIPMENT)

  expect((await fetchOrder(order)).status).toBe('cancelled')
  expect(stored).toMatchObject({ fulfilment: 'cancelled', actions: [{ status: 'refused' }] })
})

it('cancels an order without refunding it', async () => {
  const order = await createOrder()

  const stored = await runOrderCommand(order, 'setOrderFulfilment', CANCELLATION)

  expect(await fetchOrder(order)).toMatchObject({ status: 'cancelled', refunds: [] })
  expect(stored.fulfilment).toBe('cancelled')
})

it('cancels and refunds an order', async () => {
  const order = await createOrder()
  const refund = { refundId: randomUUID(), amount: 4165 }

  const stored = await runOrderCommand(order, 'setOrderFulfilment', { ...CANCELLATION, refund })

  expect((await fetchOrder(order)).refunds).toMatchObject([{ total: '-41.65' }])
  expect(stored).toMatchObject({ fulfilment: 'cancelled', paymentStatus: 'refunded', revenue: 0 })
})

it('refunds a line and the shipping with their tax', async () => {
  const order = await createOrder()
  const lines = [{ id: String(order.line_items[0].id), name: 'Mug', qty: 1, amount: 1190 }]

  await refundOrder(order, {
    amount: 1785,
    lines,
    shippingAmount: 595,
    reason: 'Broken',
  })

  // A webhook, which lacks the lines, can confirm the refund before the response does.
  await waitUntil(async () => (await readShopOrder(business, order)).refundedLines.length)
  expect((await readShopOrder(business, order)).refunds).toMatchObject([
    { amount: 1785, reason: 'Broken', lines: [{ name: 'Mug', qty: 1 }] },
  ])
  expect(await fetchOrder(order, '/refunds')).toMatchObject([
    {
      amount: '17.85',
      refunded_payment: true,
      line_items: [{ quantity: -1, total: '-10.00', total_tax: '-1.90' }],
      shipping_lines: [{ total: '-5.00', total_tax: '-0.95' }],
    },
  ])
})

it.each([
  [true, 2],
  [false, 0],
])(
  'with shouldRestock %s, adds %d refunded items to the stock',
  async (shouldRestock, expected) => {
    const order = await createOrder()
    const stock = await fetchStock()
    const lines = [{ id: String(order.line_items[0].id), name: 'Mug', qty: 2, amount: 2380 }]

    await refundOrder(order, { amount: 2380, lines, shouldRestock })

    expect((await fetchStock()) - stock).toBe(expected)
  },
)

it('records a manual refund without moving money', async () => {
  const order = await createOrder()

  await refundOrder(order, { amount: 500, isManual: true })

  expect(await fetchOrder(order, '/refunds')).toMatchObject([
    { amount: '5.00', refunded_payment: false },
  ])
})

it('shows why the gateway declined a refund', async () => {
  const order = await createOrder()

  const stored = await refundOrder(order, { amount: 500, reason: 'DECLINE' })

  expect(stored).toMatchObject({
    refundedAmount: 0,
    actions: [{ status: 'refused', failureReason: 'The card issuer declined the refund.' }],
  })
})

it('changes the delivery address', async () => {
  const order = await createOrder()

  const stored = await runOrderCommand(order, 'updateOrderAddress', { address: ADDRESS })

  expect((await fetchOrder(order)).shipping).toMatchObject({ address_1: 'Markt 9', city: 'Köln' })
  expect(stored.shippingAddressFields).toMatchObject(ADDRESS)
})

it('keeps the address if a new one would change the tax that was paid', async () => {
  const order = await createOrder()

  const stored = await runOrderCommand(order, 'updateOrderAddress', {
    address: { ...ADDRESS, country: 'CH' },
  })

  expect(await fetchOrder(order)).toMatchObject({ total: '41.65', shipping: { city: 'Bonn' } })
  expect(stored).toMatchObject({
    total: 4165,
    actions: [
      { status: 'refused', failureReason: expect.stringContaining('from $41.65 to $35.00') },
    ],
  })
})
