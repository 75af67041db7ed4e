import { screen, waitFor } from '@testing-library/react-native'
import { callAuthEmulator, signInUser } from '@dev/client/users'
import { TEST_PASSWORD } from '@dev/testLogins'
import { readStoredMembership } from '../support/accounts'
import { createTestBusiness, createTestUser } from '../support/builders'
import { pressAlertButton, fillField, pressControl } from '../support/interactions'
import { openSetting } from '../support/settings'
import { launchApp, launchIntoBusiness } from '../support/TestPhone'

async function renameProfile(displayName) {
  await openSetting('Edit profile')
  await fillField('Name', displayName)
  await pressControl('Save')
}

it('shows the team a name that was changed offline', async () => {
  const business = await createTestBusiness()
  const phone = await launchIntoBusiness(business.owner)
  await phone.goOffline()

  await renameProfile('Olive Newname')
  await phone.goOnline()

  await waitFor(async () =>
    expect((await readStoredMembership(business, business.owner)).displayName).toBe(
      'Olive Newname',
    ),
  )
})

it('signs out without a confirmation when everything is saved', async () => {
  await launchApp(await createTestUser())

  await openSetting('Sign out')

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
})

it('asks before signing out with an unsent change', async () => {
  const phone = await launchApp(await createTestUser())
  await phone.goOffline()
  await renameProfile('Olive Newname')

  await pressControl('Sign out')
  const { message } = await pressAlertButton('Cancel')

  expect(message).toBe('You will lose 1 unsent change on this phone.')
  expect(screen.getByText('Olive Newname')).toBeOnTheScreen()
})

it('changes the password', async () => {
  const user = await createTestUser()
  await launchApp(user)

  await openSetting('Change password')
  await fillField('Current password', TEST_PASSWORD)
  await fillField('New password', 'a-new-password')
  await pressControl('Save new password')
  await screen.findByText('Password changed')

  const credentials = { email: user.email, password: 'a-new-password' }
  expect(await callAuthEmulator('signInWithPassword', credentials)).toMatchObject({
    localId: user.id,
  })
})

it('refuses to delete the account with a wrong password', async () => {
  await launchApp(await createTestUser())

  await openSetting('Delete account')
  await fillField('Password', 'not-the-password')
  await pressControl('Delete my account')

  expect(await screen.findByText('That is not your current password.')).toBeOnTheScreen()
})

it('deletes the account and signs out', async () => {
  const user = await createTestUser()
  await launchApp(user)

  await openSetting('Delete account')
  await fillField('Password', TEST_PASSWORD)
  await pressControl('Delete my account')

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
  await expect(signInUser(user)).rejects.toThrow('EMAIL_NOT_FOUND')
})

it('tells an owner what to do before deleting the account', async () => {
  await launchIntoBusiness((await createTestBusiness()).owner)

  await openSetting('Delete account')

  expect(await screen.findByText(/make someone else its owner/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull()
})
