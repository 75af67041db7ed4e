import { createSignature } from '@functions/core/security/signature'
import { createStorefrontSource } from '@functions/webhooks/storefrontSource'
import { WebhookIngester } from '@functions/webhooks/WebhookIngester'
import { createIsolatedShop, listAreaItems, setUpLoopbackServer } from '../support/isolatedShop'
import { buildOrderEvent } from '../support/orders'

const SECRET = 'first-secret-of-the-storefront-0001'
const NEW_SECRET = 'second-secret-of-the-storefront-002'
const SOURCE = createStorefrontSource(listAreaItems('storefrontEventHandlers'))

const server = setUpLoopbackServer()
let shop
let ingester

function saveSecret(secret, target = shop) {
  return target.runCommand('saveConnection', { kind: 'storefront', secret })
}

function sendEvent(secret, event = buildOrderEvent(), businessId = shop.id) {
  const body = Buffer.from(JSON.stringify(event))
  const request = { body, getHeader: () => createSignature(secret, body) }
  return ingester.ingest({ businessId, source: SOURCE, request })
}

// The first order makes the ingester cache the secret.
beforeEach(async () => {
  shop = await createIsolatedShop(server)
  ingester = new WebhookIngester(server)
  await saveSecret(SECRET)
  await sendEvent(SECRET)
})

it('stores a new customer’s order after one read', async () => {
  const getAll = jest.spyOn(server.firestore, 'getAll')

  await sendEvent(SECRET, buildOrderEvent({ customer: { email: 'new@example.com' } }))

  expect(getAll).toHaveBeenCalledTimes(1)
  expect(await shop.listRecords('orders')).toHaveLength(2)
})

describe.each([
  ['replaced', () => saveSecret(NEW_SECRET)],
  ['removed', () => shop.runCommand('removeConnection', { kind: 'storefront' })],
])('a secret that was %s', (_, revokeSecret) => {
  it.each([
    ['an order', buildOrderEvent()],
    ['an invalid event', { type: 'order' }],
    ['a connection test', { type: 'connectionTest' }],
  ])('gets 401 for %s', async (_, event) => {
    await revokeSecret()

    await expect(sendEvent(SECRET, event)).rejects.toMatchObject({ status: 401 })
    expect(await shop.listRecords('orders')).toHaveLength(1)
  })
})

it('accepts a new secret at once', async () => {
  await saveSecret(NEW_SECRET)

  await sendEvent(NEW_SECRET)

  expect(await shop.listRecords('orders')).toHaveLength(2)
})

it('refuses the secret at another business’s address', async () => {
  const otherShop = await createIsolatedShop(server)
  await saveSecret(NEW_SECRET, otherShop)

  const response = sendEvent(SECRET, buildOrderEvent(), otherShop.id)

  await expect(response).rejects.toMatchObject({ status: 401 })
})

it('stores an invalid event’s refusal as the connection’s error', async () => {
  await expect(sendEvent(SECRET, { type: 'refund' })).rejects.toThrow('received "refund"')

  expect((await shop.readConnection('storefront')).lastError).toContain('received "refund"')
})

it('stores a success that follows an error', async () => {
  await sendEvent(SECRET, { type: 'refund' }).catch(() => undefined)

  await sendEvent(SECRET)

  expect(await shop.readConnection('storefront')).toMatchObject({ firstErrorAt: null })
})
