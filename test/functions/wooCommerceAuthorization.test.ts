import { randomUUID } from 'node:crypto'
import { getEmulatedFunctionsOrigin, STAND_IN_ORIGIN } from '@dev/addresses'
import { runAction, runCommand } from '@dev/client/callables'
import { fetchLocal } from '@dev/client/fetchLocal'
import { sendWebhook } from '@dev/client/webhooks'
import { getStandInShop } from '@dev/client/wooCommerce'
import { listBusinessDocuments } from '../support/accounts'
import { createTestAgent, createTestBusiness } from '../support/builders'
import { sendWooWebhook } from '../support/storefronts'
import { readShopConnection } from '../support/wooCommerce'

const TEST_EVENT = { type: 'connectionTest' }

let business
let shop

beforeEach(async () => {
  business = await createTestBusiness()
  shop = getStandInShop(randomUUID())
})

function requestApproval(baseUrl = shop.baseUrl, user = business.owner) {
  return runAction(user, business.id, 'authorizeWooCommerce', {
    baseUrl,
    appUrl: 'tilldesk://signed-in',
  })
}

async function postKeys(token) {
  const response = await fetchLocal(`${getEmulatedFunctionsOrigin()}/wooCommerceKeys`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ user_id: token, consumer_key: 'ck_test', consumer_secret: 'cs_test' }),
  })
  return response.status
}

function saveKeys() {
  return runCommand(business.owner, business.id, 'saveConnection', { kind: 'woocommerce', ...shop })
}

it('accepts the keys of an approval once', async () => {
  const token = new URL((await requestApproval()).url).searchParams.get('user_id')

  expect([await postKeys(token), await postKeys(token)]).toEqual([200, 401])
  expect((await readShopConnection(business)).publicSettings).toEqual({ baseUrl: shop.baseUrl })
})

it('rejects keys without a token', async () => {
  expect(await postKeys(business.id)).toBe(401)
})

it('refuses an address at which there is no WooCommerce', async () => {
  await expect(requestApproval(`${STAND_IN_ORIGIN}/blog`)).rejects.toThrow(
    'WooCommerce did not answer at this address.',
  )
})

it('lets no agent connect or sync a shop', async () => {
  const agent = await createTestAgent(business)

  await expect(requestApproval(shop.baseUrl, agent)).rejects.toThrow('Only the owner')
  await expect(runAction(agent, business.id, 'syncWooCommerce', {})).rejects.toThrow(
    'Only the owner',
  )
})

it('neither returns the keys nor stores them in plain text', async () => {
  const outcome = await saveKeys()

  const names = ['connections', 'connectionSecrets', 'commandReceipts', 'jobs', 'shopSyncs']
  const documents = await Promise.all(names.map((name) => listBusinessDocuments(name, business.id)))
  const storedData = documents.flat().map((document) => document.data())
  expect(JSON.stringify([outcome, storedData])).not.toMatch(/c[ks]_test/)
})

it('keeps the secret of hand-made webhooks when keys are added', async () => {
  await saveKeys()

  expect((await sendWebhook(business.id, 'woocommerce', TEST_EVENT)).status).toBe(200)
})

it('generates a secret for keys that are saved without one', async () => {
  await runCommand(business.owner, business.id, 'removeConnection', { kind: 'woocommerce' })

  await saveKeys()

  expect((await sendWebhook(business.id, 'woocommerce', TEST_EVENT, { secret: '' })).status).toBe(
    401,
  )
})

it('responds to a signed error body with 200, and shows it on the connection', async () => {
  const error = { code: 'woocommerce_rest_cannot_view', message: 'Sorry, you cannot view this.' }

  const response = await sendWooWebhook(business, 'order.created', error)

  expect(response).toEqual({ status: 200, body: { ignored: true } })
  expect((await readShopConnection(business)).lastError).toContain('“Sorry, you cannot view this.”')
})
