import { readStoredRecord } from '@dev/client/database'
import { sendWebhook } from '@dev/client/webhooks'
import { memberCollection } from '@domain/members/records'
import { createTestBusiness } from '../support/builders'
import { getPastTime, readCart } from '../support/carts'
import { readOrder, readSalesByDay } from '../support/orders'
import {
  buildShopifyCheckout,
  buildShopifyOrder,
  buildShopifyRefund,
  sendShopifyWebhook,
} from '../support/storefronts'

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

async function deliverTopic(topic, content) {
  const { status, body } = await sendShopifyWebhook(business, topic, content)
  expect(status).toBe(200)
  return body.id
}

it('stores an order with its amounts and address', async () => {
  const orderId = await deliverTopic('orders/create', buildShopifyOrder())

  expect(await readOrder(orderId)).toMatchObject({
    number: 1042,
    reference: '#1042',
    customerName: 'Robin Park',
    customerEmail: 'robin@example.com',
    lines: [{ name: 'Mug - Blue', qty: 2, unitPrice: 2800 }],
    shipping: 695,
    discount: 560,
    tax: 408,
    total: 6143,
    shippingAddress: ['Robin Park', '418 Alder Street', 'Portland, Oregon 97204', 'United States'],
  })
})

it('keeps two orders apart whose ids are equal as doubles', async () => {
  const json = JSON.stringify(buildShopifyOrder())

  const firstId = await deliverTopic('orders/create', json.replace('5001', '9007199254740992'))
  const secondId = await deliverTopic('orders/create', json.replace('5001', '9007199254740993'))

  expect(firstId).not.toBe(secondId)
})

it.each([
  [['orders/create', 'refunds/create', 'orders/updated']],
  [['orders/create', 'orders/updated', 'refunds/create']],
  [['refunds/create', 'orders/create']],
])('counts a refund once after %j', async (topics) => {
  const bodiesByTopic = {
    'orders/create': buildShopifyOrder(),
    'refunds/create': buildShopifyRefund(),
    'orders/updated': buildShopifyOrder({
      updated_at: '2026-03-12T09:00:00-04:00',
      financial_status: 'partially_refunded',
      refunds: [buildShopifyRefund()],
    }),
  }

  for (const topic of topics) await deliverTopic(topic, bodiesByTopic[topic])

  expect(await readSalesByDay(business)).toEqual({ '2026-03-10': { orderCount: 1, revenue: 4143 } })
})

it('applies a refund that is received concurrently with its order', async () => {
  const [orderId] = await Promise.all([
    deliverTopic('orders/create', buildShopifyOrder()),
    deliverTopic('refunds/create', buildShopifyRefund()),
  ])

  expect(await readOrder(orderId)).toMatchObject({
    refundedAmount: 2000,
    refundedLines: [{ name: 'Mug - Blue', qty: 1 }],
  })
})

it('stores a checkout as a cart', async () => {
  const checkout = buildShopifyCheckout({ updated_at: getPastTime(2) })

  const cartId = await deliverTopic('checkouts/create', checkout)

  expect(await readCart(cartId)).toMatchObject({
    status: 'active',
    email: 'robin@example.com',
    lines: [{ name: 'Mug - Blue', qty: 2, unitPrice: 2800 }],
    value: 6048,
    recoveryUrl: 'https://shop.example/checkouts/c0ffee/recover',
  })
})

it('keeps a completed checkout closed when its first version is received late', async () => {
  const completion = { updated_at: getPastTime(2.9), completed_at: getPastTime(2.9) }
  const cartId = await deliverTopic('checkouts/update', buildShopifyCheckout(completion))

  await deliverTopic('checkouts/create', buildShopifyCheckout({ updated_at: getPastTime(3) }))

  expect((await readCart(cartId)).status).toBe('closed')
})

it('recovers a checkout without an email address by the order’s token', async () => {
  const cartId = await deliverTopic('checkouts/create', buildShopifyCheckout({ email: null }))

  await deliverTopic('orders/create', buildShopifyOrder({ checkout_token: 'c0ffee' }))

  expect((await readCart(cartId)).status).toBe('recovered')
})

it('stores a customer as a member', async () => {
  const memberId = await deliverTopic('customers/create', {
    id: 9,
    updated_at: '2026-03-10T11:00:00-04:00',
    email: 'robin@example.com',
    first_name: 'Robin',
    last_name: null,
    phone: '+1 202-555-0143',
  })

  expect(await readStoredRecord(memberCollection, memberId)).toMatchObject({
    name: 'Robin',
    phone: '+12025550143',
  })
})

it('ignores an unused topic', async () => {
  expect(await sendShopifyWebhook(business, 'products/create', { id: 1 })).toEqual({
    status: 200,
    body: { ignored: true },
  })
})

it('rejects a wrong signature', async () => {
  const options = { secret: 'another-secret', headers: { 'X-Shopify-Topic': 'orders/create' } }

  const { status } = await sendWebhook(business.id, 'shopify', buildShopifyOrder(), options)

  expect(status).toBe(401)
})
