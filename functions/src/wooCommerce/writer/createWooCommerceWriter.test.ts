import { LOOPBACK_HOST } from '@dev/addresses'
import { startLocalShop } from '@test/support/wooCommerce'
import { createWooCommerceWriter } from './createWooCommerceWriter'

const POLICY = { resolveHost: async () => [LOOPBACK_HOST], isAllowedAddress: () => true }
const REFUND = {
  id: 'r1',
  amount: 500,
  lines: [],
  shippingAmount: 0,
  reason: 'Late',
  shouldRestock: false,
  isManual: false,
}
const SHIPMENT = {
  id: 's1',
  trackingNumber: '1Z9',
  carrier: 'Post & Co',
  trackingUrl: 'https://post.example/?a=1&b=2',
  shouldComplete: true,
}
const REFUSAL_CODE = 'woocommerce_rest_cannot_create_order_refund'

let shop
let shopOrder
let order
let writer

beforeEach(async () => {
  shop = await startLocalShop()
  shopOrder = shop.addOrder()
  writer = createWooCommerceWriter(POLICY, shop.credentials)
  const sourceId = String(shopOrder.id)
  order = { ...(await writer.readOrder({ sourceId })).details, sourceId, refundedLines: [] }
})

afterEach(() => shop.stop())

function interceptPosts(respond) {
  shop.intercept = ({ method }, response, next) => (method === 'POST' ? respond(response) : next())
}

it.each([
  ['a dropped connection', 'unknown', (response) => response.destroy()],
  ['a proxy timeout', 'unknown', (response) => response.sendStatus(504)],
  [
    'a PHP crash',
    'unknown',
    (response) =>
      response.status(500).json({ code: 'internal_server_error', message: 'Critical error' }),
  ],
  ['a body that is not JSON', 'unknown', (response) => response.status(201).send('Warning: {')],
  [
    'a gateway timeout',
    'unknown',
    (response) => response.status(500).json({ code: REFUSAL_CODE, message: 'cURL error 28' }),
  ],
  [
    'a refusal',
    'refused',
    (response) =>
      response.status(500).json({ code: REFUSAL_CODE, message: 'Invalid refund amount.' }),
  ],
  ['a firewall', 'refused', (response) => response.sendStatus(403)],
  ['a rate limit', 'unsent', (response) => response.sendStatus(429)],
])('posts a refund once, and takes %s as %s', async (_, expected, respond) => {
  interceptPosts(respond)

  const { status } = await writer.refundOrder(order, REFUND)

  expect(shop.requests.filter(({ method }) => method === 'POST')).toHaveLength(1)
  expect(status).toBe(expected)
})

it('takes a refund as unsent if the read before it fails', async () => {
  shop.intercept = (_, response) => response.sendStatus(502)

  expect((await writer.refundOrder(order, REFUND)).status).toBe('unsent')
})

it('confirms a refund although the read after it fails', async () => {
  shop.intercept = (_, response, next) =>
    shopOrder.refunds.length > 0 ? response.sendStatus(502) : next()

  expect(await writer.refundOrder(order, REFUND)).toEqual({ status: 'confirmed', event: null })
})

it('recognises its own refund in the order', async () => {
  const { event } = await writer.refundOrder(order, REFUND)

  expect(event.refunds).toMatchObject([{ actionId: 'r1', reason: 'Late', amount: 500 }])
})

it('mails one note for a repeated shipment', async () => {
  await writer.fulfilOrder(order, SHIPMENT)
  const { event } = await writer.fulfilOrder(order, SHIPMENT)

  expect(event.shipments).toHaveLength(1)
  expect(shopOrder.notes.map(({ note }) => note)).toEqual([
    'Your order has been shipped with Post &amp; Co.\nTracking number: 1Z9\nhttps://post.example/?a=1&amp;b=2',
  ])
})

it('creates one fulfillment of the unrefunded items if the shop has that feature', async () => {
  shop.state.hasFulfillmentsFeature = true
  order.refundedLines = [{ id: '1', name: 'Mug', qty: 1 }]

  await writer.fulfilOrder(order, SHIPMENT)
  const { event } = await writer.fulfilOrder(order, SHIPMENT)

  expect(shopOrder.notes).toEqual([])
  expect(event.shipments).toMatchObject([
    { trackingNumber: '1Z9', carrier: 'Post & Co', lines: [{ name: 'Mug', qty: 2 }] },
  ])
})

it('does not take a trashed order out of the trash', async () => {
  shopOrder.status = 'trash'

  expect(await writer.cancelOrder(order, { id: 'c1' })).toEqual({
    status: 'refused',
    reason: 'The shop has deleted this order.',
  })
})

it('does not take a missing API for a deleted order', async () => {
  shop.intercept = (_, response) =>
    response.status(404).json({ code: 'rest_no_route', message: '' })

  await expect(writer.readOrder(order)).rejects.toThrow('WooCommerce did not answer')
})
