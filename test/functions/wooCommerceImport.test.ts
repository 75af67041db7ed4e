import { READ_ONLY_SHOP_KEYS } from '@dev/client/wooCommerce'
import { formatOrder } from '@dev/standIns/wooCommerce/orders'
import { createRefund } from '@dev/standIns/wooCommerce/refunds'
import { defineSearchQuery } from '@domain/core/query/defineSearchQuery'
import { MINUTE_MS } from '@domain/core/values/time'
import { orderCollection } from '@domain/orders/records'
import { readConnectionSettings } from '@functions/connections/connectionSettings'
import { recordConnectionStatus } from '@functions/connections/recordConnectionStatus'
import { readPage } from '@functions/core/database/readRecords'
import { runTransaction } from '@functions/core/database/runTransaction'
import { deleteOrder } from '@functions/orders/deleteOrder'
import { getOrderId } from '@functions/orders/orderEvent'
import { syncSchedule } from '@functions/wooCommerce/sync/syncSchedule'
import { createIsolatedShop, setUpLoopbackServer } from '../support/isolatedShop'
import { startLocalShop } from '../support/wooCommerce'

const server = setUpLoopbackServer()

let business
let shop

beforeEach(async () => {
  business = await createIsolatedShop(server)
  shop = await startLocalShop()
})

afterEach(() => shop.stop())

async function connectShop(overrides = {}) {
  await business.runCommand('saveConnection', {
    kind: 'woocommerce',
    ...shop.credentials,
    ...overrides,
  })
  await business.runJobs('syncShop')
}

async function runScheduledSync() {
  shop.requests = []
  await business.setTimes('connectionSchedules', 'nextRunAt', 0)
  await syncSchedule.run(server)
}

const readConnection = () => business.readConnection('woocommerce')
const listOrders = () => business.listRecords('orders')
const isHistoryRequest = ({ query }) => query.orderby === 'date' && !query._fields

/** Passes the first request for the second page of the history to `middleware`. */
function interceptSecondPage(middleware) {
  const passThrough = shop.intercept
  shop.intercept = (request, response, next) => {
    if (!isHistoryRequest(request) || request.query.page !== '2') return next()
    shop.intercept = passThrough
    return middleware(response, next)
  }
}

async function countPushes() {
  return (await business.listRecords('jobs')).filter(({ payload }) => payload.type === 'paidOrder')
    .length
}

it('resumes after a crash at the page that was not stored', async () => {
  const orders = shop.addHistory(120)
  const stalledResponse = await new Promise((resolve) => {
    interceptSecondPage(resolve)
    connectShop().catch(() => undefined)
  })
  expect((await readConnection()).sync).toMatchObject({ completedCount: 100, totalCount: 120 })
  expect(Math.min(...(await listOrders()).map(({ number }) => number))).toBe(orders[20].id)

  await business.setTimes('connectionSchedules', 'claimExpiresAt', 0)
  await runScheduledSync()

  stalledResponse.sendStatus(401)
  expect(shop.requests.filter(isHistoryRequest).map(({ query }) => query.page)).toEqual(['2'])
  expect(await listOrders()).toHaveLength(120)
})

it('lists the newest imported order first in a search', async () => {
  const orders = shop.addHistory(101)
  await connectShop()

  const query = defineSearchQuery(orderCollection)({ businessId: business.id, term: 'brandt' })

  expect((await readPage(server.firestore, query))[0].number).toBe(orders[100].id)
})

it('skips no order when an imported one is deleted between two pages', async () => {
  shop.addHistory(110)
  interceptSecondPage((_, next) => {
    shop.state.orders.pop()
    next()
  })

  await connectShop()

  expect((await listOrders()).map(({ number }) => number).sort()).toEqual(
    shop.state.orders.map(({ id }) => id),
  )
})

it('does not bring back an order whose deletion overtakes its page', async () => {
  const order = shop.addOrder()
  const orderId = getOrderId(business.id, 'woocommerce', String(order.id))
  shop.intercept = async (request, response, next) => {
    // The sync ends after the history, so no reconciliation can hide the result.
    if (request.query.modified_after) return response.sendStatus(403)
    if (!isHistoryRequest(request)) return next()
    await runTransaction(server.firestore, business.id, (transaction) =>
      deleteOrder(transaction, orderId),
    )
    response.json([formatOrder(order)])
  }

  await connectShop()

  expect(await listOrders()).toEqual([])
})

it('asks for smaller pages from a host that fails on large ones', async () => {
  shop.addHistory(30)
  shop.intercept = (request, response, next) =>
    isHistoryRequest(request) && request.query.per_page > 25 ? response.sendStatus(504) : next()

  await connectShop()

  expect(await listOrders()).toHaveLength(30)
})

it('leaves a shop alone that asks for a long pause, and continues later', async () => {
  shop.addHistory(101)
  interceptSecondPage((response) => response.set('Retry-After', '600').sendStatus(429))
  await connectShop()
  expect(await readConnection()).toMatchObject({ lastError: 'The shop is busy or has a fault.' })

  await runScheduledSync()

  expect(await readConnection()).toMatchObject({ firstErrorAt: null, sync: { activity: 'idle' } })
})

it('stops storing orders once the connection is removed', async () => {
  shop.addHistory(101)
  interceptSecondPage((_, next) =>
    business.runCommand('removeConnection', { kind: 'woocommerce' }).then(() => next()),
  )

  await connectShop()

  expect(await listOrders()).toHaveLength(100)
  expect(shop.state.webhooks).toEqual([])
})

it('removes its webhooks when the business is deleted', async () => {
  await connectShop()

  await business.runCommand('deleteBusiness', { name: 'Test Shop' })
  await business.runJobs('removeShopWebhooks')

  expect(shop.state.webhooks).toEqual([])
})

it('keeps no copy of the keys after a disconnection', async () => {
  await connectShop()

  await business.runCommand('removeConnection', { kind: 'woocommerce' })
  await business.runJobs('removeShopWebhooks')

  expect((await business.listRecords('jobs')).map(({ kind }) => kind)).toEqual(['syncShop'])
})

it('pushes an order that a reconciliation finds, and none of the history', async () => {
  shop.addOrder()
  await connectShop()
  expect(await countPushes()).toBe(0)

  shop.addOrder()
  await runScheduledSync()

  expect(await countPushes()).toBe(1)
})

it('pushes no old order that is added to the shop later', async () => {
  await connectShop()
  shop.addOrder({ date_created_gmt: '2024-05-01T10:00:00' })

  await runScheduledSync()

  expect(await listOrders()).toHaveLength(1)
  expect(await countPushes()).toBe(0)
})

it('finishes a "Sync now" during a sync only after it has checked the webhooks again', async () => {
  shop.addHistory(101)
  interceptSecondPage(async (_, next) => {
    shop.state.webhooks[0].status = 'disabled'
    await business.runAction('syncWooCommerce', {})
    next()
  })
  await connectShop()
  expect((await readConnection()).sync.activity).toBe('reconciling')

  await business.runJobs('syncShop')

  expect((await readConnection()).sync.activity).toBe('idle')
  expect(shop.state.webhooks[0].status).toBe('active')
})

it('schedules the next reconciliation within 15 minutes', async () => {
  await connectShop()

  const [{ createdAt, nextRunAt }] = await business.listRecords('connectionSchedules')
  expect(Math.ceil((nextRunAt.toMillis() - createdAt.toMillis()) / MINUTE_MS)).toBe(15)
})

it('finds an old deletion and an old deleted refund without reading every order', async () => {
  const orders = shop.addHistory(230)
  const { date_modified_gmt } = orders[7]
  createRefund(shop.state, orders[7], { amount: '4.00' })
  Object.assign(orders[7], { date_modified_gmt })
  await connectShop()
  orders[7].refunds = []
  shop.state.orders.splice(40, 1)

  await runScheduledSync()

  const storedOrders = await listOrders()
  expect(storedOrders.reduce((sum, { revenue }) => sum + revenue, 0)).toBe(229 * 4165)
  expect((await readConnection()).sync.correctedCount).toBe(2)
  await runScheduledSync()
  expect(shop.requests).toHaveLength(5)
})

it('keeps an order that a list omits but the shop still has', async () => {
  shop.addHistory(2)
  await connectShop()
  shop.intercept = ({ path }, response, next) =>
    path.endsWith('/orders') ? response.set('X-WP-Total', '0').json([]) : next()

  await runScheduledSync()

  expect(await listOrders()).toHaveLength(2)
})

it('names an unreadable order until the shop has corrected it', async () => {
  const [order] = shop.addHistory(2)
  order.currency = 'POINTS'
  await connectShop()
  expect((await readConnection()).sync.unreadableOrderIds).toEqual([String(order.id)])

  order.currency = 'USD'
  await runScheduledSync()

  expect((await readConnection()).sync.unreadableOrderIds).toEqual([])
  expect(await listOrders()).toHaveLength(2)
})

it('dates refunds on a shop that lists them only for each order', async () => {
  createRefund(shop.state, shop.addOrder(), { amount: '4.00' }).date_created_gmt =
    '2026-05-01T10:00:00'
  shop.intercept = ({ path }, response, next) =>
    path.endsWith('v3/refunds') ? response.sendStatus(404) : next()

  await connectShop()

  expect((await listOrders())[0].refunds[0].refundedAt).toBe(Date.parse('2026-05-01T10:00:00Z'))
})

it('imports with read-only keys, and says that the webhooks are missing', async () => {
  shop.addOrder()

  await connectShop(READ_ONLY_SHOP_KEYS)

  expect(await listOrders()).toHaveLength(1)
  expect((await readConnection()).sync.webhookError).toContain('does not have write permissions')
})

it('tells the owner when the shop turns down the keys', async () => {
  await connectShop({ consumerSecret: 'cs_revoked' })

  expect(await business.listRecords('failures')).toMatchObject([
    { reason: expect.stringContaining('WooCommerce turned down the API keys.') },
  ])
})

it('stays broken while only the webhooks work, and recovers with the sync', async () => {
  const passThrough = shop.intercept
  shop.intercept = (_, response) => response.sendStatus(403)
  await connectShop()
  const settings = await readConnectionSettings(server, business.id, 'woocommerce')
  await recordConnectionStatus(server, settings, null)
  expect(await readConnection()).toMatchObject({ isBroken: true, sync: { hasFailed: true } })

  shop.intercept = passThrough
  await runScheduledSync()

  expect(await readConnection()).toMatchObject({ isBroken: false, sync: { hasFailed: false } })
})

it('sends no request to an address that the host policy has come to forbid', async () => {
  await connectShop()
  const isAllowedAddress = jest.spyOn(server.hostPolicy, 'isAllowedAddress').mockReturnValue(false)

  await runScheduledSync().finally(() => isAllowedAddress.mockRestore())

  expect(shop.requests).toEqual([])
})
