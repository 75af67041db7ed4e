import { updateDoc } from 'firebase/firestore/lite'
import { runAction, runCommand } from '@dev/client/callables'
import { readStoredRecord } from '@dev/client/database'
import { sendWebhook, SIGNATURE_HEADERS } from '@dev/client/webhooks'
import { DEFAULT_CONNECTIONS } from '@dev/defaultConnections'
import { connectionCollection, getConnectionId } from '@domain/connections/records'
import { STORED_SECRET } from '@domain/connections/storedSecrets'
import { listBusinessDocuments } from '../support/accounts'
import { createTestBusiness } from '../support/builders'
import { createTestOrder } from '../support/orders'

const TEST_EVENT = { type: 'connectionTest' }
const SMTP_SETTINGS = DEFAULT_CONNECTIONS.find(({ kind }) => kind === 'smtp')

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

function saveConnection(settings) {
  return runCommand(business.owner, business.id, 'saveConnection', settings)
}

function readConnection(kind) {
  return readStoredRecord(connectionCollection, getConnectionId(business.id, kind))
}

it('neither returns a password nor stores it in plain text', async () => {
  const outcome = await saveConnection({ ...SMTP_SETTINGS, username: 'shop', password: 'hunter22' })

  const names = ['connections', 'connectionSecrets', 'commandReceipts', 'businesses']
  const documents = await Promise.all(names.map((name) => listBusinessDocuments(name, business.id)))
  const storedData = documents.flat().map((document) => document.data())
  expect(JSON.stringify([outcome, storedData])).not.toContain('hunter22')
})

it('refuses to keep the stored password for another host', async () => {
  const settings = { ...SMTP_SETTINGS, host: 'smtp.other.example', password: STORED_SECRET }

  await expect(saveConnection(settings)).rejects.toThrow('enter the password or key again')
  expect((await readConnection('smtp')).publicSettings.host).toBe('127.0.0.1')
})

it.each(Object.keys(SIGNATURE_HEADERS))(
  'tests the %s webhook without counting that as a delivery',
  async (kind) => {
    const { message } = await runAction(business.owner, business.id, 'testConnection', { kind })

    expect(message).toMatch(/^The address is reachable and accepts the saved secret\./)
    expect((await readConnection(kind)).lastSuccessAt).toBeNull()
  },
)

it('refuses the 61st test of an hour', async () => {
  const runTest = () => runAction(business.owner, business.id, 'testConnection', { kind: 'email' })
  await runTest()
  const [quota] = await listBusinessDocuments('quotas', business.id)
  await updateDoc(quota.ref, { usedCount: 60 })

  await expect(runTest()).rejects.toThrow('Too many connection tests.')
})

it('records a delivery as the last success', async () => {
  await createTestOrder(business)

  expect((await readConnection('storefront')).lastSuccessAt).toEqual(expect.any(Number))
})

it('records a signed but invalid event as the last error', async () => {
  await sendWebhook(business.id, 'storefront', { type: 'parcel' })

  expect((await readConnection('storefront')).lastError).toContain('(received "parcel")')
})

it('accepts only the new secret after a replacement', async () => {
  const secret = 'replacement-secret'

  await saveConnection({ kind: 'storefront', secret })

  expect((await sendWebhook(business.id, 'storefront', TEST_EVENT)).status).toBe(401)
  expect((await sendWebhook(business.id, 'storefront', TEST_EVENT, { secret })).status).toBe(200)
})

it('responds with 401 once the connection is removed', async () => {
  await runCommand(business.owner, business.id, 'removeConnection', { kind: 'storefront' })

  expect((await sendWebhook(business.id, 'storefront', TEST_EVENT)).status).toBe(401)
})

it('responds with 413 to a storefront event of more than 1 MiB', async () => {
  const event = { type: 'order', note: 'x'.repeat(1024 * 1024) }

  expect((await sendWebhook(business.id, 'storefront', event)).status).toBe(413)
})

it.each(Object.keys(SIGNATURE_HEADERS))(
  'records a wrong signature on the %s connection without an error',
  async (kind) => {
    await sendWebhook(business.id, kind, TEST_EVENT, { secret: 'another-secret' })

    expect(await readConnection(kind)).toMatchObject({
      lastRejectedAt: expect.any(Number),
      lastError: null,
      isBroken: false,
    })
  },
)

it('writes once for repeated wrong signatures', async () => {
  await sendWebhook(business.id, 'shopify', TEST_EVENT, { secret: 'another-secret' })
  const connection = await readConnection('shopify')

  await sendWebhook(business.id, 'shopify', TEST_EVENT, { secret: 'another-secret' })

  expect(await readConnection('shopify')).toEqual(connection)
})

it('forgets a wrong signature when the secret is replaced', async () => {
  await sendWebhook(business.id, 'shopify', TEST_EVENT, { secret: 'another-secret' })

  await saveConnection({ kind: 'shopify', secret: 'another-secret' })

  expect((await readConnection('shopify')).lastRejectedAt).toBeNull()
})
