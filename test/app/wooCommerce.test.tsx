import { randomUUID } from 'node:crypto'
import { screen } from '@testing-library/react-native'
import { openAuthSessionAsync } from 'expo-web-browser'
import { runCommand } from '@dev/client/callables'
import { updateStoredRecord } from '@dev/client/database'
import { fetchLocal } from '@dev/client/fetchLocal'
import { sendWebhook } from '@dev/client/webhooks'
import { getStandInShop } from '@dev/client/wooCommerce'
import {
  connectionCollection,
  getConnectionId,
  INITIAL_SYNC_PROGRESS,
} from '@domain/connections/records'
import { DAY_MS } from '@domain/core/values/time'
import { createTestBusiness } from '../support/builders'
import { fillField, pressControl } from '../support/interactions'
import { openSetting } from '../support/settings'
import { launchIntoBusiness } from '../support/TestPhone'
import { connectShop, openTestShop } from '../support/wooCommerce'

jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession: jest.fn(),
  openAuthSessionAsync: jest.fn(),
}))
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `tilldesk://${path}`,
}))

let business
let shop

beforeEach(async () => {
  business = await createTestBusiness()
  await runCommand(business.owner, business.id, 'removeConnection', { kind: 'woocommerce' })
  shop = await openTestShop(getStandInShop(randomUUID()))
})

async function openConnection(label) {
  await launchIntoBusiness(business.owner)
  await openSetting('Connections')
  await pressControl(label)
}

async function enterShopAddress() {
  await openConnection('WooCommerce, Set up')
  await fillField('Shop address', `${shop.credentials.baseUrl}/wp-admin/`)
}

function updateConnection(kind, fields) {
  return updateStoredRecord(connectionCollection, getConnectionId(business.id, kind), fields)
}

it('connects a shop from its address and an approval in the browser', async () => {
  openAuthSessionAsync.mockImplementation(async (url) => {
    const response = await fetchLocal(url.replace('/authorize?', '/access_granted?'))
    return { type: 'success', url: response.url }
  })
  await enterShopAddress()

  await pressControl('Approve in your shop')

  expect(await screen.findByLabelText('Last sync: Just now')).toBeOnTheScreen()
})

it('connects with pasted keys after the approval was denied', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: 'tilldesk://signed-in?success=0' })
  await enterShopAddress()
  await pressControl('Approve in your shop')
  await screen.findByText('Access was not approved, so nothing has changed.')

  await pressControl('Paste API keys instead')
  await fillField('Consumer key', ' ck_test ')
  await fillField('Consumer secret', 'cs_test')
  await pressControl('Connect')

  expect(await screen.findByLabelText('Last sync: Just now')).toBeOnTheScreen()
})

it('leads from the dashboard to the progress of an import', async () => {
  await connectShop(business, shop)
  await updateConnection('woocommerce', {
    sync: { ...INITIAL_SYNC_PROGRESS, completedCount: 300, totalCount: 1200 },
  })
  await launchIntoBusiness(business.owner)

  await pressControl('View the WooCommerce connection')

  expect(
    await screen.findByRole('progressbar', { name: 'Importing orders' }),
  ).toHaveAccessibilityValue({ now: 25 })
})

it('shows what "Sync now" has corrected', async () => {
  const order = await shop.createOrder()
  await connectShop(business, shop)
  await shop.callApi('DELETE', `orders/${order.id}?force=true`)
  await openConnection('WooCommerce, Working')

  await pressControl('Sync now')

  expect(await screen.findByLabelText('Result: 1 order updated')).toBeOnTheScreen()
})

it('says that requests have a wrong signature', async () => {
  await sendWebhook(business.id, 'shopify', {}, { secret: 'another-secret' })

  await openConnection('Shopify, Check secret')

  expect(await screen.findByText(/^A request with a wrong signature/)).toBeOnTheScreen()
})

it('warns on the dashboard of a storefront that has gone silent', async () => {
  await updateConnection('shopify', { lastSuccessAt: Date.now() - 8.5 * DAY_MS })
  await launchIntoBusiness(business.owner)

  await pressControl('View the Shopify connection')

  expect(await screen.findByText(/^Nothing has arrived for 8 days/)).toBeOnTheScreen()
})
