import express from 'express'
import fc from 'fast-check'
import { listStoredRecords } from '@dev/client/database'
import { fetchLocal } from '@dev/client/fetchLocal'
import { MINUTE_MS } from '@domain/core/values/time'
import { orderCollection } from '@domain/orders/records'
import { createTestBusiness } from '../support/builders'
import { readSalesByDay } from '../support/orders'
import {
  buildShopOrder,
  connectShop,
  disconnectShop,
  listenOnLoopback,
  openTestShop,
  runShopSync,
} from '../support/wooCommerce'

const ORDER_COUNT = Number(process.env.WOOCOMMERCE_ORDER_COUNT ?? 30)
const BATCH_SIZE = 25
const DROP_INTERVAL = 10

const PAYMENTS = [
  {},
  { set_paid: false },
  { set_paid: false, status: 'failed' },
  { set_paid: false, status: 'on-hold', payment_method: 'bacs' },
  { set_paid: false, status: 'processing', payment_method: 'cod' },
]

let business
let shop

const setStatus = (order, status) => shop.callApi('PUT', `orders/${order.id}`, { status })
const createRefund = (order, amount) =>
  shop.callApi('POST', `orders/${order.id}/refunds`, { amount, api_refund: false })
const trashOrder = (order) => shop.callApi('DELETE', `orders/${order.id}`)

const CHANGES = [
  async () => {},
  (order) => setStatus(order, 'completed'),
  (order) => setStatus(order, 'cancelled'),
  (order) => setStatus(order, 'on-hold'),
  (order) => shop.callApi('PUT', `orders/${order.id}`, { shipping: { country: 'US' } }),
  trashOrder,
  (order) => trashOrder(order).then(() => setStatus(order, order.status)),
  (order) => shop.callApi('DELETE', `orders/${order.id}?force=true`),
]
const REFUND_CHANGES = [
  (order) => createRefund(order, '3.33'),
  (order) => createRefund(order, '1.01').then(() => createRefund(order, '2.02')),
  (order) => createRefund(order, order.total),
  (order) => createRefund(order, '4.00').then(() => trashOrder(order)),
  (order) =>
    createRefund(order, '5.00').then(({ id }) =>
      shop.callApi('DELETE', `orders/${order.id}/refunds/${id}?force=true`),
    ),
]

const quantity = fc.integer({ min: 1, max: 9 })
const planArbitrary = fc.oneof(
  fc.record({
    quantity,
    payment: fc.constantFrom(...PAYMENTS),
    change: fc.constantFrom(...CHANGES),
  }),
  fc.record({ quantity, change: fc.constantFrom(...CHANGES, ...REFUND_CHANGES) }),
)

beforeAll(async () => {
  business = await createTestBusiness()
  shop = await openTestShop()
  await connectShop(business, shop)
})

afterAll(() => disconnectShop(business, shop))

/** Routes the business's webhooks through a relay that drops some, while `changeShop` runs. */
async function runWithDroppedWebhooks(changeShop) {
  const webhooks = await shop.listWebhooks(business)
  const deliveryUrl = webhooks[0].delivery_url
  let deliveryCount = 0
  const relay = await listenOnLoopback(
    express().use(express.raw({ type: '*/*', limit: '1mb' }), async (request, response) => {
      const headers = Object.fromEntries(
        Object.entries(request.headers).filter(([name]) => /^(x-wc-|content-type)/.test(name)),
      )
      if (++deliveryCount % DROP_INTERVAL !== 0) {
        await (
          await fetchLocal(deliveryUrl, { method: 'POST', headers, body: request.body })
        ).text()
      }
      response.end()
    }),
  )
  async function setDeliveryUrl(delivery_url) {
    for (const { id } of webhooks) await shop.callApi('PUT', `webhooks/${id}`, { delivery_url })
  }
  await setDeliveryUrl(relay.origin)
  await changeShop().finally(() => setDeliveryUrl(deliveryUrl).finally(relay.stop))
}

async function placeAndChangeOrders() {
  const plans = fc.sample(planArbitrary, { numRuns: ORDER_COUNT, seed: 13, unbiased: true })
  while (plans.length > 0) {
    const batch = plans.splice(0, BATCH_SIZE)
    const create = batch.map((plan) =>
      buildShopOrder(shop.productId, {
        ...plan.payment,
        line_items: [{ product_id: shop.productId, quantity: plan.quantity }],
      }),
    )
    const orders = (await shop.callApi('POST', 'orders/batch', { create })).create
    for (const [index, order] of orders.entries()) await batch[index].change(order)
  }
}

/** What Tilldesk must show for the shop's order, derived without Tilldesk's code. */
function summarizeShopOrder({
  number,
  status,
  total,
  refunds,
  date_paid_gmt,
  date_completed_gmt,
  meta_data,
}) {
  const convertToCents = (amount) => Math.round(Math.abs(amount) * 100)
  const refundAmounts = refunds.map((refund) => convertToCents(refund.total))
  const netAmount = refundAmounts.reduce((rest, amount) => rest - amount, convertToCents(total))
  const isShipped = date_completed_gmt || meta_data.some(({ value }) => value === 'fulfilled')
  const isCancelled = status === 'cancelled' || (status === 'refunded' && !isShipped)
  return {
    reference: number,
    total: convertToCents(total),
    refunds: Object.fromEntries(refunds.map(({ id }, index) => [id, refundAmounts[index]])),
    paymentStatus: status === 'refunded' ? 'refunded' : date_paid_gmt ? 'paid' : 'unpaid',
    fulfilment: isCancelled ? 'cancelled' : isShipped ? 'shipped' : 'new',
    isOnHold: status === 'on-hold',
    isPaymentFailed: status === 'failed',
    revenue: date_paid_gmt && !isCancelled ? netAmount : 0,
  }
}

function summarizeStoredOrder(order) {
  const { reference, total, paymentStatus, fulfilment, isOnHold, isPaymentFailed, revenue } = order
  const refunds = Object.fromEntries(order.refunds.map(({ id, amount }) => [id, amount]))
  return {
    reference,
    total,
    refunds,
    paymentStatus,
    fulfilment,
    isOnHold,
    isPaymentFailed,
    revenue,
  }
}

async function fetchShopSummaries(page = 1) {
  const orders = await shop.callApi('GET', `orders?per_page=100&orderby=id&order=asc&page=${page}`)
  return orders.length === 0
    ? []
    : [...orders.map(summarizeShopOrder), ...(await fetchShopSummaries(page + 1))]
}

async function readStoredSummaries() {
  const orders = await listStoredRecords(orderCollection, { businessId: business.id })
  return orders.sort((first, second) => first.sourceId - second.sourceId).map(summarizeStoredOrder)
}

function sumRevenue(entries) {
  return entries.reduce((sum, { revenue }) => sum + revenue, 0)
}

it(
  `equals a shop of ${ORDER_COUNT} varied orders after dropped webhooks and one reconciliation`,
  async () => {
    await runWithDroppedWebhooks(placeAndChangeOrders)
    const expected = await fetchShopSummaries()
    expect(await readStoredSummaries()).not.toEqual(expected)

    await runShopSync(business)

    expect(await readStoredSummaries()).toEqual(expected)
    expect(sumRevenue(Object.values(await readSalesByDay(business)))).toBe(sumRevenue(expected))
  },
  30 * MINUTE_MS,
)
