import { screen } from '@testing-library/react-native'
import * as Clipboard from 'expo-clipboard'
import { runCommand } from '@dev/client/callables'
import { sendWebhook } from '@dev/client/webhooks'
import { createTestBusiness } from '../support/builders'
import { pressAlertButton, fillField, pressControl } from '../support/interactions'
import { openSetting } from '../support/settings'
import { launchIntoBusiness } from '../support/TestPhone'

const setStringAsync = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true)

let business
let phone

beforeEach(async () => {
  business = await createTestBusiness()
  await runCommand(business.owner, business.id, 'removeConnection', { kind: 'woocommerce' })
  phone = await launchIntoBusiness(business.owner)
  await openSetting('Connections')
})

async function openSmsEditor() {
  await pressControl(/^SMS gateway,/)
  await pressControl('Edit settings')
}

it('connects a webhook with a generated secret that is not shown again', async () => {
  await pressControl('WooCommerce, Set up')
  await pressControl('Set up webhooks by hand')
  await pressControl('Copy secret')
  const [secret] = setStringAsync.mock.lastCall

  await pressControl('Save')

  expect(await screen.findByLabelText('Secret: Hidden')).toBeOnTheScreen()
  const event = { type: 'connectionTest' }
  expect((await sendWebhook(business.id, 'woocommerce', event, { secret })).status).toBe(200)
})

it('keeps the secret when the action URL is edited', async () => {
  await pressControl(/^Custom storefront,/)
  await pressControl('Edit action URL')

  await fillField('Action URL (optional)', 'https://shop.example/actions')
  await pressControl('Save')

  await screen.findByLabelText('Action URL (optional): https://shop.example/actions')
  expect((await sendWebhook(business.id, 'storefront', { type: 'connectionTest' })).status).toBe(
    200,
  )
})

it('copies the webhook address', async () => {
  await pressControl(/^Shopify,/)

  await pressControl('Copy address')

  expect(setStringAsync.mock.lastCall[0]).toMatch(`/us-central1/webhooks/${business.id}/shopify`)
})

it('shows the result of a test', async () => {
  await pressControl(/^Custom storefront,/)

  await pressControl('Test connection')

  expect(await screen.findByText(/^The address is reachable/)).toBeOnTheScreen()
})

it('shows the last error of a webhook', async () => {
  await sendWebhook(business.id, 'storefront', { type: 'parcel' })

  await pressControl('Custom storefront, Error')

  expect(await screen.findByText(/received "parcel"/)).toBeOnTheScreen()
})

it('saves settings without asking for the stored secrets', async () => {
  await openSmsEditor()

  await pressControl('Save')

  expect(await screen.findByRole('button', { name: 'Test connection' })).toBeOnTheScreen()
})

it('asks for the secrets again when the server changes', async () => {
  await openSmsEditor()

  await fillField('Server address', 'https://sms.other.example')
  await fillField('Signing key', 'a-new-signing-key')
  await pressControl('Save')

  expect(
    await screen.findByText('Enter the password for this server and username'),
  ).toBeOnTheScreen()
})

it('stores no password on the phone when saving fails offline', async () => {
  await openSmsEditor()
  await phone.goOffline()

  await fillField('Password', 'hunter22')
  await pressControl('Save')

  await screen.findByText(/^No connection\./)
  const entries = await phone.storage.multiGet(await phone.storage.getAllKeys())
  expect(JSON.stringify(entries)).not.toContain('hunter22')
})

it('asks before typed settings are discarded', async () => {
  await openSmsEditor()
  await fillField('Password', 'hunter22')

  await pressControl('Cancel')

  expect((await pressAlertButton('Discard')).title).toBe('Leave without saving?')
})

it('removes a connection', async () => {
  await pressControl(/^Shopify,/)

  await pressControl('Remove connection')
  await pressAlertButton('Remove')

  expect(await screen.findByRole('button', { name: 'Shopify, Set up' })).toBeOnTheScreen()
})
