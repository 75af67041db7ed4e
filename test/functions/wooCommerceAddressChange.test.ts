import { createIsolatedShop, setUpLoopbackServer } from '../support/isolatedShop'
import { startLocalShop } from '../support/wooCommerce'

const server = setUpLoopbackServer()

let business
let shop
let otherShop

async function connectShop({ credentials }) {
  await business.runCommand('saveConnection', { kind: 'woocommerce', ...credentials })
  await business.runJobs('syncShop')
}

async function updateOrders(fields) {
  for (const { id } of await business.listRecords('orders')) {
    await server.firestore.doc(`orders/${id}`).update(fields)
  }
}

beforeEach(async () => {
  business = await createIsolatedShop(server)
  shop = await startLocalShop()
  otherShop = await startLocalShop()
  shop.addHistory(2)
  await connectShop(shop)
})

afterEach(() => [shop, otherShop].forEach(({ stop }) => stop()))

describe.each([
  [
    'another address',
    { adminUrl: 'https://old.example/wp-admin/post.php' },
    'has the orders of old.example',
  ],
  ['version 1.0', { adminUrl: null, sourceId: null }, 'has none of this business’s'],
])('with orders of %s', (_, orderFields, expectedError) => {
  beforeEach(() => updateOrders(orderFields))

  describe('the same shop at a new address', () => {
    beforeEach(async () => {
      Object.assign(otherShop.state, structuredClone(shop.state), { webhooks: [] })
      otherShop.addOrder()
      await connectShop(otherShop)
    })

    it('is imported', async () => {
      expect(await business.listRecords('orders')).toHaveLength(3)
    })

    it('takes over the webhooks', async () => {
      await business.runJobs('removeShopWebhooks')

      expect([shop, otherShop].map(({ state }) => state.webhooks.length)).toEqual([0, 6])
    })
  })

  describe('a different shop whose order ids overlap', () => {
    let storedOrders

    beforeEach(async () => {
      storedOrders = await business.listRecords('orders')
      otherShop.addOrder()
      await connectShop(otherShop)
    })

    it('changes no stored order', async () => {
      expect(await business.listRecords('orders')).toEqual(storedOrders)
    })

    it('gets no webhooks', () => {
      expect(otherShop.state.webhooks).toEqual([])
    })

    it('is reported to the owner', async () => {
      expect(await business.readConnection('woocommerce')).toMatchObject({
        isBroken: true,
        lastError: expect.stringContaining(expectedError),
      })
    })
  })
})
