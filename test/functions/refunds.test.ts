import { deliverWebhook } from '@dev/client/webhooks'
import { waitUntil } from '@dev/waitUntil'
import { createTestAgent } from '../support/builders'
import {
  listOrderFailures,
  placeShopOrder,
  requestRefund,
  retryOrderAction,
  runShopCommand,
  setUpWritableShop,
  waitForSettledOrder,
} from '../support/orderActions'
import { readOrder } from '../support/orders'

const shop = setUpWritableShop()
let orderId

beforeEach(async () => {
  orderId = await placeShopOrder(shop, { id: 'order-1' })
})

it('posts the refund, and lowers revenue once the shop has confirmed', async () => {
  const lines = [{ name: 'Stoneware mug', qty: 1 }]
  const refund = { amount: 1250, lines, reason: 'Broken', shouldRestock: true }

  await requestRefund(shop, orderId, { ...refund, refundId: 'refund-1' })

  expect(await waitForSettledOrder(orderId)).toMatchObject({ refundedAmount: 1250, revenue: 1250 })
  expect(shop.storefront.actions).toEqual([
    { ...refund, id: 'refund-1', type: 'refund', orderId: 'order-1', isManual: false },
  ])
})

it('reserves a requested refund without changing revenue', async () => {
  shop.storefront.holdRequests()

  await requestRefund(shop, orderId, { amount: 2000 })

  expect((await readOrder(orderId)).revenue).toBe(2500)
  await expect(requestRefund(shop, orderId)).rejects.toThrow('Only $5.00 is left to refund.')
})

it('keeps a confirmed refund reserved while the shop’s response omits it', async () => {
  shop.storefront.respondWith(200, shop.storefront.orders.get('order-1'))
  await requestRefund(shop, orderId, { amount: 2000 })
  await waitForSettledOrder(orderId)

  await expect(requestRefund(shop, orderId)).rejects.toThrow('Only $5.00 is left to refund.')
})

it('refuses a second command with the same refundId', async () => {
  await requestRefund(shop, orderId, { refundId: 'refund-1' })

  await expect(requestRefund(shop, orderId, { refundId: 'refund-1' })).rejects.toMatchObject({
    code: 'already-exists',
  })
})

it('accepts one of two refunds that were made from the same view', async () => {
  const results = await Promise.allSettled([
    requestRefund(shop, orderId, { expectedRefundedAmount: 0 }),
    requestRefund(shop, orderId, { expectedRefundedAmount: 0 }),
  ])

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected'])
})

it('accepts a refund whose author expected their own refused one', async () => {
  shop.storefront.respondWith(402, { error: 'Declined.' })
  await requestRefund(shop, orderId)
  await waitForSettledOrder(orderId)
  shop.storefront.acceptRequests()

  await requestRefund(shop, orderId, { amount: 300, expectedRefundedAmount: 1000 })

  expect((await waitForSettledOrder(orderId, 2)).refundedAmount).toBe(300)
})

it('refuses more of an item than is left', async () => {
  await expect(
    requestRefund(shop, orderId, { lines: [{ name: 'Stoneware mug', qty: 3 }] }),
  ).rejects.toThrow('This order has no 3 × Stoneware mug left to refund.')
})

it('refunds once when a response is lost', async () => {
  shop.storefront.dropResponses()
  await requestRefund(shop, orderId)
  await waitUntil(() => shop.storefront.actions.length)
  shop.storefront.acceptRequests()

  await retryOrderAction(shop, orderId)

  expect(await waitForSettledOrder(orderId)).toMatchObject({
    refundedAmount: 1000,
    actions: [{ status: 'confirmed', isUnlisted: false }],
  })
})

describe('an agent', () => {
  let agent

  beforeEach(async () => {
    agent = await createTestAgent(shop.business)
  })

  it('cannot refund by default', async () => {
    await expect(requestRefund(shop, orderId, { amount: 1 }, agent)).rejects.toMatchObject({
      code: 'permission-denied',
    })
  })

  it('cannot exceed the limit with several refunds', async () => {
    await runShopCommand(shop, 'setAgentRefundLimit', { amount: 1500 })
    await requestRefund(shop, orderId, {}, agent)

    await expect(requestRefund(shop, orderId, {}, agent)).rejects.toThrow(
      'You can refund up to $5.00 of this order.',
    )
  })
})

describe('a refund whose outcome is unknown', () => {
  beforeEach(async () => {
    shop.storefront.dropResponses()
    await requestRefund(shop, orderId, { refundId: 'refund-1', amount: 2000 })
    await retryOrderAction(shop, orderId, { attemptCount: 5 })
    await waitForSettledOrder(orderId)
  })

  function resolveRefund(isRefunded) {
    return runShopCommand(shop, 'resolveRefund', { orderId, actionId: 'refund-1', isRefunded })
  }

  it('is reported as unconfirmed, and stays reserved', async () => {
    expect(await listOrderFailures(orderId)).toMatchObject([
      { title: 'Refund of $20.00 for order #1001 is unconfirmed' },
    ])
    await expect(requestRefund(shop, orderId)).rejects.toThrow('Only $5.00 is left to refund.')
  })

  it('is confirmed by a webhook that lists it', async () => {
    await deliverWebhook(shop.business.id, 'storefront', shop.storefront.orders.get('order-1'))

    expect((await readOrder(orderId)).actions).toMatchObject([{ status: 'confirmed' }])
    expect(await listOrderFailures(orderId)).toEqual([])
  })

  it('stays reserved if the owner says that it was paid', async () => {
    await resolveRefund(true)

    await expect(requestRefund(shop, orderId)).rejects.toThrow('Only $5.00 is left to refund.')
  })

  it('is released if the owner says that it was not paid', async () => {
    await resolveRefund(false)

    expect((await readOrder(orderId)).actions).toMatchObject([{ status: 'refused' }])
    expect(await listOrderFailures(orderId)).toEqual([])
  })
})
