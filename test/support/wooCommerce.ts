import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import express from 'express'
import { LOOPBACK_HOST } from '@dev/addresses'
import { runAction, runCommand } from '@dev/client/callables'
import { readStoredRecord } from '@dev/client/database'
import { callShop, getStandInShop, SHOP_KEYS } from '@dev/client/wooCommerce'
import { createShopRouter } from '@dev/standIns/wooCommerce/createShopRouter'
import { createOrder } from '@dev/standIns/wooCommerce/orders'
import { TEST_GATEWAY } from '@dev/standIns/wooCommerce/refunds'
import { formatGmtTime, shopSchema } from '@dev/standIns/wooCommerce/shopState'
import { waitUntil } from '@dev/waitUntil'
import { connectionCollection, getConnectionId } from '@domain/connections/records'
import { HOUR_MS, MINUTE_MS } from '@domain/core/values/time'
import { orderCollection } from '@domain/orders/records'
import { getOrderId } from '@functions/orders/orderEvent'

const MUG = { name: 'Mug', regular_price: '10.00', manage_stock: true, stock_quantity: 100_000 }

/** A paid order of three mugs with shipping and German VAT: 41.65 USD. */
export function buildShopOrder(productId, overrides = {}) {
  const address = {
    first_name: 'Ada',
    last_name: 'Brandt',
    address_1: 'Ring 1',
    city: 'Bonn',
    postcode: '53111',
    country: 'DE',
  }
  return {
    payment_method: TEST_GATEWAY,
    set_paid: true,
    billing: { ...address, email: `${randomUUID()}@example.com` },
    shipping: address,
    line_items: [{ product_id: productId, quantity: 3 }],
    shipping_lines: [{ method_id: 'flat_rate', method_title: 'Parcel', total: '5.00' }],
    ...overrides,
  }
}

/** The real shop that the environment names (see docs/development.md), or else a new stand-in. */
function getContractCredentials() {
  return process.env.WOOCOMMERCE_URL
    ? {
        baseUrl: process.env.WOOCOMMERCE_URL,
        consumerKey: process.env.WOOCOMMERCE_KEY,
        consumerSecret: process.env.WOOCOMMERCE_SECRET,
      }
    : getStandInShop(randomUUID())
}

export async function openTestShop(credentials = getContractCredentials()) {
  const callApi = (method, path, data) => callShop(credentials, method, path, data)
  const productId = (await callApi('POST', 'products', MUG)).id
  return {
    credentials,
    productId,
    callApi,
    createOrder: (overrides) => callApi('POST', 'orders', buildShopOrder(productId, overrides)),
    listWebhooks: async (business) =>
      (await callApi('GET', 'webhooks?per_page=100')).filter(({ delivery_url }) =>
        delivery_url.includes(business.id),
      ),
  }
}

export function readShopConnection(business) {
  return readStoredRecord(connectionCollection, getConnectionId(business.id, 'woocommerce'))
}

export function readShopOrder(business, { id }) {
  return readStoredRecord(orderCollection, getOrderId(business.id, 'woocommerce', String(id)))
}

async function waitForSync(business) {
  const { isBroken, lastError } = await waitUntil(async () => {
    const connection = await readShopConnection(business)
    return (connection.sync.activity === 'idle' || connection.isBroken) && connection
  }, 3 * MINUTE_MS)
  if (isBroken) throw new Error(`The sync failed: ${lastError}`)
}

export async function connectShop(business, { credentials }) {
  await runCommand(business.owner, business.id, 'saveConnection', {
    kind: 'woocommerce',
    ...credentials,
  })
  await waitForSync(business)
}

export async function runShopSync(business) {
  await runAction(business.owner, business.id, 'syncWooCommerce', {})
  await waitForSync(business)
}

export async function disconnectShop(business, shop) {
  await runCommand(business.owner, business.id, 'removeConnection', { kind: 'woocommerce' })
  await waitUntil(async () => (await shop.listWebhooks(business)).length === 0)
}

export async function listenOnLoopback(app) {
  const server = app.listen(0, LOOPBACK_HOST)
  await once(server, 'listening')
  const origin = `http://${LOOPBACK_HOST}:${server.address().port}`
  return { origin, stop: () => server.close().closeAllConnections() }
}

/**
 * Runs a stand-in in this process. A change of its `state` sends no webhook, and `intercept` is a
 * middleware that sees each request first.
 */
export async function startLocalShop() {
  const state = shopSchema.parse({ products: [{ ...MUG, id: 1 }] })
  const app = express()
    .use(express.json())
    .use((request, response, next) => {
      shop.requests.push({ method: request.method, path: request.path, query: request.query })
      return shop.intercept(request, response, next)
    })
    .use(createShopRouter(state))
  const { origin, stop } = await listenOnLoopback(app)
  const shop = {
    state,
    stop,
    credentials: { baseUrl: origin, ...SHOP_KEYS },
    requests: [],
    intercept: (_request, _response, next) => next(),
    addOrder: (overrides) => createOrder(state, buildShopOrder(1, overrides)),
    /** Adds orders an hour apart, oldest first. */
    addHistory: (orderCount) =>
      Array.from({ length: orderCount }, (_, index) =>
        shop.addOrder({
          date_created_gmt: formatGmtTime(Date.now() - (orderCount - index) * HOUR_MS),
        }),
      ),
  }
  return shop
}
