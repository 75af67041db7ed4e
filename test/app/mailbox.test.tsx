import { fireEvent, screen } from '@testing-library/react-native'
import { openAuthSessionAsync } from 'expo-web-browser'
import { getEmulatedFunctionsOrigin } from '@dev/addresses'
import { fetchLocal } from '@dev/client/fetchLocal'
import { createTestBusiness } from '../support/builders'
import { fillField, pressControl } from '../support/interactions'
import { readConnection } from '../support/mail'
import { approveSignIn, startTestIssuer } from '../support/oauth'
import { openSetting } from '../support/settings'
import { startTestMailbox } from '../support/testMailbox'
import { launchIntoBusiness } from '../support/TestPhone'

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `tilldesk://${path}`,
}))
jest.mock('expo-web-browser')

let business
let issuer
let mailbox

/** Approves the sign-in, and follows the return page's link to the app. */
async function runBrowserSignIn(authorizationUrl) {
  const page = await fetchLocal((await approveSignIn(authorizationUrl)).href)
  const [, href] = /<a href="([^"]+)"/.exec(await page.text())
  return { type: 'success', url: href.replaceAll('&amp;', '&') }
}

beforeEach(async () => {
  openAuthSessionAsync.mockImplementation(runBrowserSignIn)
  issuer = await startTestIssuer(getEmulatedFunctionsOrigin())
  mailbox = await startTestMailbox({ issuer })
  business = await createTestBusiness()
  await launchIntoBusiness(business.owner)
  await openSetting('Connections')
  await pressControl('Connect mailbox')
  await pressControl('Continue')
  await screen.findByText(/^Your domain names its mail servers/)
  await fillField('Username', mailbox.settings.username)
  await fillField('IMAP port', String(mailbox.settings.imap.port))
  await fillField('SMTP port', String(mailbox.settings.smtp.port))
  for (const chip of screen.getAllByRole('radio', { name: 'None' })) fireEvent.press(chip)
})

afterEach(() => {
  issuer.close()
  mailbox.close()
})

it('connects both directions once a wrong password is corrected', async () => {
  await fillField('Password', 'wrong')
  await pressControl('Connect')
  await screen.findByText(/did not accept the username and password/)

  await fillField('Password', mailbox.settings.password)
  await pressControl('Connect')

  await screen.findByRole('button', { name: 'Test connection' })
  expect((await readConnection(business, 'smtp')).publicSettings).toMatchObject(
    mailbox.settings.smtp,
  )
})

it('signs in again in the browser after a revocation, without the client secret', async () => {
  await pressControl('In the browser', 'radio')
  await fillField('Issuer address', issuer.client.issuer)
  await fillField('Scopes', issuer.client.scopes)
  await fillField('Client ID', issuer.client.clientId)
  await fillField('Client secret', issuer.client.clientSecret)
  await pressControl('Sign in and connect')
  await screen.findByRole('button', { name: 'Test connection' })
  await issuer.revokeGrants()
  await pressControl('Test connection')

  await pressControl('Sign in again')
  await pressControl('Sign in and connect')
  await pressControl('Test connection')

  expect(await screen.findByText(/New mail is fetched every minute/)).toBeOnTheScreen()
})
