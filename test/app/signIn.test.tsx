import { screen } from '@testing-library/react-native'
import { listStoredRecords } from '@dev/client/database'
import { TEST_PASSWORD } from '@dev/testLogins'
import { waitUntil } from '@dev/waitUntil'
import { userCollection } from '@domain/accounts/records'
import { waitForAuthLink } from '../support/accounts'
import { createTestBusiness, createTestEmail, createTestUser } from '../support/builders'
import { fillField, pressControl } from '../support/interactions'
import { launchApp, launchIntoBusiness } from '../support/TestPhone'

async function signIn(email, password = TEST_PASSWORD) {
  await fillField('Email', email)
  await fillField('Password', password)
  await pressControl('Sign in')
}

async function signUp(displayName, email) {
  await pressControl('Create an account')
  await fillField('Name', displayName)
  await fillField('Email', email)
  await fillField('Password', TEST_PASSWORD)
  await pressControl('Create account')
}

it('opens a user’s only business after sign-in', async () => {
  const { owner } = await createTestBusiness()
  await launchApp()

  await signIn(owner.email)

  expect(await screen.findByLabelText('Test Shop, switch business')).toBeOnTheScreen()
})

it('says that the password is wrong', async () => {
  const user = await createTestUser()
  await launchApp()

  await signIn(user.email, 'not-the-password')

  expect(await screen.findByText('The email or password is wrong.')).toBeOnTheScreen()
})

it('says that there is no network', async () => {
  const phone = await launchApp()
  await phone.goOffline()

  await signIn(createTestEmail())

  expect(await screen.findByText(/^No connection\./)).toBeOnTheScreen()
})

it('says that attempts are throttled', async () => {
  await launchApp()
  // The Auth emulator never throttles.
  const body = JSON.stringify({ error: { code: 400, message: 'TOO_MANY_ATTEMPTS_TRY_LATER' } })
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response(body, { status: 400 }))

  await signIn(createTestEmail())

  expect(await screen.findByText(/^Too many attempts\./)).toBeOnTheScreen()
})

it('stays signed in through a restart without a network', async () => {
  const { owner } = await createTestBusiness()
  const phone = await launchIntoBusiness(owner)

  await phone.goOffline()
  await phone.restart()

  expect(await screen.findByLabelText('Test Shop, switch business')).toBeOnTheScreen()
})

it('sends a reset link to the address typed on the sign-in screen', async () => {
  const user = await createTestUser()
  await launchApp()

  await fillField('Email', user.email)
  await pressControl('Forgot your password?')
  await pressControl('Send reset link')

  expect(await waitForAuthLink(user.email, 'PASSWORD_RESET')).toContain('mode=resetPassword')
})

it('does not reveal that an address has no account to reset', async () => {
  await launchApp()

  await pressControl('Forgot your password?')
  await fillField('Email', createTestEmail())
  await pressControl('Send reset link')

  expect(await screen.findByText('Check your email')).toBeOnTheScreen()
})

it('stores the name at sign-up', async () => {
  const email = createTestEmail()
  await launchApp()

  await signUp('Nina New', email)

  const profile = await waitUntil(async () =>
    (await listStoredRecords(userCollection, { email })).at(0),
  )
  expect(profile.displayName).toBe('Nina New')
})

it('sends a verification link at sign-up', async () => {
  const email = createTestEmail()
  await launchApp()

  await signUp('Nina New', email)

  expect(await waitForAuthLink(email, 'VERIFY_EMAIL')).toContain('mode=verifyEmail')
})

it('keeps an account’s name after a refused sign-up with its address', async () => {
  const user = await createTestUser()
  const phone = await launchApp()
  await signUp('Someone Else', user.email)
  await screen.findByText(/^There is already an account with this email\./)

  await pressControl('Back')
  await signIn(user.email)

  await waitUntil(async () => (await phone.storage.getItem('tilldesk/pendingProfile')) === null)
  await pressControl('Your account')
  expect(await screen.findByText('Olive Owner')).toBeOnTheScreen()
})
