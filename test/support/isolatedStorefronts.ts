import { decodeRecord } from '@domain/core/document'
import { sumSales } from '@domain/dashboard/sales'
import { orderTotalsCollection } from '@domain/orders/records'
import { runTransaction } from '@functions/core/database/runTransaction'
import { storefrontsArea } from '@functions/storefronts'
import { shopifySource } from '@functions/storefronts/shopify/shopifySource'
import { wooCommerceSource } from '@functions/storefronts/woocommerce/wooCommerceSource'
import { createStorefrontSource } from '@functions/webhooks/storefrontSource'
import { createIsolatedShop, setUpLoopbackServer } from './isolatedShop'

const BUSINESS_ID = 'shop'

/** Gives each test a business in USD and Germany, whose webhook sources run in the test's process. */
export function setUpIsolatedStorefronts() {
  const server = setUpLoopbackServer()
  const storefrontSource = createStorefrontSource(storefrontsArea.storefrontEventHandlers)
  const runShopTransaction = (update) => runTransaction(server.firestore, BUSINESS_ID, update)

  function ingestBody(source, topic, content) {
    const request = { body: Buffer.from(JSON.stringify(content)), getHeader: () => topic }
    return source.ingest(request, server, BUSINESS_ID)
  }

  async function listRecords(collection) {
    const { docs } = await server.firestore.collection(collection.name).get()
    return docs.map((snapshot) => decodeRecord(collection, snapshot))
  }

  beforeEach(async () => {
    await createIsolatedShop(server, BUSINESS_ID)
    await server.firestore.doc(`businesses/${BUSINESS_ID}`).update({ country: 'DE' })
  })

  return {
    id: BUSINESS_ID,
    server,
    runTransaction: runShopTransaction,
    sendEvent: (event) => ingestBody(storefrontSource, undefined, event),
    sendShopify: (topic, content) => ingestBody(shopifySource, topic, content),
    sendWoo: (topic, content) => ingestBody(wooCommerceSource, topic, content),
    listRecords,
    async readSales() {
      const shards = await listRecords(orderTotalsCollection)
      return sumSales(shards.flatMap(({ days }) => Object.values(days)))
    },
  }
}
