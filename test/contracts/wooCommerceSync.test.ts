import { getEmulatedFunctionsOrigin } from '@dev/addresses'
import { listStoredRecords, updateStoredRecord } from '@dev/client/database'
import { DEV_WEBHOOK_SECRET } from '@dev/defaultConnections'
import { waitUntil } from '@dev/waitUntil'
import { getWebhookAddress } from '@domain/connections/webhookAddress'
import { memberCollection } from '@domain/members/records'
import { orderCollection } from '@domain/orders/records'
import { createTestBusiness, createTestEmail } from '../support/builders'
import {
  connectShop,
  disconnectShop,
  openTestShop,
  readShopConnection,
  readShopOrder,
  runShopSync,
} from '../support/wooCommerce'

const ACTIVE_WEBHOOKS = [
  'customer.created active',
  'customer.updated active',
  'order.created active',
  'order.deleted active',
  'order.restored active',
  'order.updated active',
]

let business
let shop
let history

beforeAll(async () => {
  business = await createTestBusiness()
  shop = await openTestShop()
  const order = await shop.createOrder()
  history = { order, refund: await createRefund(order), customer: await createCustomer() }
  await shop.callApi('POST', 'webhooks', {
    name: 'Made by hand',
    topic: 'order.created',
    secret: DEV_WEBHOOK_SECRET,
    delivery_url: getWebhookAddress(getEmulatedFunctionsOrigin(), business.id, 'woocommerce'),
  })
  await connectShop(business, shop)
})

afterAll(() => disconnectShop(business, shop))

function createRefund(order) {
  return shop.callApi('POST', `orders/${order.id}/refunds`, { amount: '4.00' })
}

function createCustomer() {
  return shop.callApi('POST', 'customers', { email: createTestEmail(), first_name: 'Cleo' })
}

function listMembers({ email }) {
  return listStoredRecords(memberCollection, { businessId: business.id, email })
}

async function listWebhookStatuses() {
  return (await shop.listWebhooks(business)).map(({ topic, status }) => `${topic} ${status}`).sort()
}

async function updateWebhooks(changes) {
  for (const { id } of await shop.listWebhooks(business))
    await shop.callApi('PUT', `webhooks/${id}`, changes)
}

it('imports an order with the date of its refund', async () => {
  const refundedAt = Date.parse(`${history.refund.date_created_gmt}Z`)

  expect(await readShopOrder(business, history.order)).toMatchObject({
    total: 4165,
    revenue: 3765,
    refunds: [{ amount: 400, refundedAt, isDateEstimated: false }],
  })
})

it('imports a customer who has no order', async () => {
  expect(await listMembers(history.customer)).toMatchObject([{ name: 'Cleo' }])
})

it('has one webhook for each topic after connecting twice over a hand-made one', async () => {
  await connectShop(business, shop)

  expect(await listWebhookStatuses()).toEqual(ACTIVE_WEBHOOKS)
})

it('recognizes the shop by its orders when one was stored from another address', async () => {
  const order = await shop.createOrder()
  const { id } = await waitUntil(() => readShopOrder(business, order))
  await disconnectShop(business, shop)
  await updateStoredRecord(orderCollection, id, { adminUrl: 'https://old.example/wp-admin/' })

  await connectShop(business, shop)

  expect(await listWebhookStatuses()).toEqual(ACTIVE_WEBHOOKS)
})

it('receives a new order through its webhook', async () => {
  const order = await shop.createOrder()

  expect((await waitUntil(() => readShopOrder(business, order))).reference).toBe(order.number)
})

it('resets a webhook secret that was changed in the shop', async () => {
  await updateWebhooks({ secret: 'changed-in-the-shop' })
  await shop.createOrder()
  await waitUntil(async () => (await readShopConnection(business)).lastRejectedAt)

  await runShopSync(business)

  const order = await shop.createOrder()
  expect((await waitUntil(() => readShopOrder(business, order))).reference).toBe(order.number)
})

describe('one reconciliation after the webhooks were disabled', () => {
  const orders = {}
  let customer

  beforeAll(async () => {
    for (const name of ['completed', 'unrefunded', 'trashed', 'deleted', 'restored']) {
      orders[name] = await shop.createOrder()
    }
    const refund = await createRefund(orders.unrefunded)
    await createRefund(orders.trashed)
    await shop.callApi('DELETE', `orders/${orders.restored.id}`)
    await runShopSync(business)
    await updateWebhooks({ status: 'disabled' })

    orders.created = await shop.createOrder()
    customer = await createCustomer()
    await shop.callApi('PUT', `customers/${history.customer.id}`, { first_name: 'Clara' })
    await shop.callApi('PUT', `orders/${orders.completed.id}`, { status: 'completed' })
    await shop.callApi('DELETE', `orders/${orders.unrefunded.id}/refunds/${refund.id}?force=true`)
    await shop.callApi('DELETE', `orders/${orders.trashed.id}`)
    await shop.callApi('DELETE', `orders/${orders.deleted.id}?force=true`)
    await shop.callApi('PUT', `orders/${orders.restored.id}`, { status: 'processing' })
    await runShopSync(business)
  })

  it.each([
    ['created', { total: 4165, paymentStatus: 'paid' }],
    ['completed', { fulfilment: 'shipped' }],
    ['unrefunded', { refundedAmount: 0, revenue: 4165 }],
    ['restored', { revenue: 4165 }],
  ])('updates the %s order', async (name, expected) => {
    expect(await readShopOrder(business, orders[name])).toMatchObject(expected)
  })

  it.each(['trashed', 'deleted'])('removes the %s order', async (name) => {
    expect(await readShopOrder(business, orders[name])).toBeUndefined()
  })

  it('adds the new customer', async () => {
    expect(await listMembers(customer)).toHaveLength(1)
  })

  it('updates the changed customer', async () => {
    expect(await listMembers(history.customer)).toMatchObject([{ name: 'Clara' }])
  })

  it('turns the webhooks on again', async () => {
    expect(await listWebhookStatuses()).toEqual(ACTIVE_WEBHOOKS)
  })
})

it('removes only its own webhooks on disconnection', async () => {
  const otherBusiness = await createTestBusiness()
  await connectShop(otherBusiness, shop)

  await disconnectShop(otherBusiness, shop)

  expect(await listWebhookStatuses()).toEqual(ACTIVE_WEBHOOKS)
})
