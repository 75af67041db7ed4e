import { randomUUID } from 'node:crypto'
import { AREAS } from '@functions/areas'
import { runTransaction } from '@functions/core/database/runTransaction'
import { ingestMail } from '@functions/inboundMail/ingestMail'
import { ingestSms } from '@functions/sms/ingestSms'
import { wooCommerceSource } from '@functions/storefronts/woocommerce/wooCommerceSource'
import { createStorefrontSource } from '@functions/webhooks/storefrontSource'
import { createIsolatedShop } from './isolatedShop'
import { buildTestMail, SUPPORT_ADDRESS } from './mail'
import { buildOrderEvent } from './orders'

const LINES = [{ name: 'Mug', qty: 1, unitPrice: 1000 }]
const storefrontSource = createStorefrontSource(
  AREAS.flatMap((area) => area.storefrontEventHandlers ?? []),
)

/** An isolated shop that receives its customers' orders, carts, mail, chats and texts. */
export async function createCustomerShop(server) {
  const shop = await createIsolatedShop(server)
  const { firestore } = server

  function ingestBody(source, content, topic) {
    return source.ingest(
      { body: Buffer.from(JSON.stringify(content)), getHeader: () => topic },
      server,
      shop.id,
    )
  }
  const sendEvent = (event) =>
    ingestBody(storefrontSource, {
      id: randomUUID(),
      updatedAt: new Date().toISOString(),
      ...event,
    })

  return {
    ...shop,
    sendEvent,
    sendWoo: (topic, content) => ingestBody(wooCommerceSource, content, topic),
    sendOrder: (overrides) => sendEvent(buildOrderEvent(overrides)),
    sendCart: (overrides) =>
      sendEvent({ type: 'cart', currency: 'USD', lines: LINES, ...overrides }),
    sendMail: async (overrides, origin) =>
      ingestMail(
        server,
        shop.id,
        Buffer.from(await buildTestMail({ to: SUPPORT_ADDRESS, ...overrides })),
        origin,
      ),
    sendSms: (sender, id, text = 'Hello') =>
      runTransaction(firestore, shop.id, (transaction) =>
        ingestSms(transaction, { payload: { sender } }, { id, text, attachmentIds: [] }),
      ),
    createMember: (memberId, fields) =>
      shop.runCommand('createMember', { memberId, tags: [], notes: '', ...fields }),
    createInvoice: (invoiceId, memberId) =>
      shop.runCommand('createInvoice', {
        invoiceId,
        memberId,
        lines: LINES,
        taxPercent: 0,
        dueDate: '2099-01-01',
      }),
    listValues: async (collectionName, field) =>
      (await shop.listRecords(collectionName)).map((record) => record[field]),

    /** Stores `copyCount` further copies of the collection's first record. */
    async duplicateFirstRecord(collectionName, copyCount) {
      const [record] = await shop.listRecords(collectionName)
      const batch = firestore.batch()
      for (let index = 0; index < copyCount; index++) {
        const id = `${collectionName}-${index}`
        batch.create(firestore.collection(collectionName).doc(id), { ...record, id })
      }
      await batch.commit()
    },
  }
}
