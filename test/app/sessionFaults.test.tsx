import { act, screen, waitFor } from '@testing-library/react-native'
import { readStoredRecord } from '@dev/client/database'
import { TEST_PASSWORD } from '@dev/testLogins'
import { savedReplyCollection } from '@domain/savedReplies/records'
import { createTestBusiness } from '../support/builders'
import { fillField, pressControl } from '../support/interactions'
import { createTestSavedReply, openSavedReplies } from '../support/savedReplies'
import { launchIntoBusiness } from '../support/TestPhone'

let business
let savedReplyId
let phone

beforeEach(async () => {
  business = await createTestBusiness()
  savedReplyId = await createTestSavedReply(business, { title: 'Returns' })
  phone = await launchIntoBusiness(business.owner)
  await openSavedReplies()
  await pressControl('Returns')
  await fillField('Reply', 'Within 60 days')
})

it('sends the unsent changes of an expired session after the next sign-in', async () => {
  await phone.goOffline()
  await pressControl('Save')
  await act(() => phone.expireSession())
  await screen.findByText('Your session has expired. Sign in again to continue.')

  await phone.goOnline()
  await fillField('Email', business.owner.email)
  await fillField('Password', TEST_PASSWORD)
  await pressControl('Sign in')

  await waitFor(async () =>
    expect((await readStoredRecord(savedReplyCollection, savedReplyId)).body).toBe(
      'Within 60 days',
    ),
  )
})

it('keeps the editor open and says so when storage is full', async () => {
  phone.storage.capacityBytes = 0

  await pressControl('Save')

  expect(await screen.findByText(/^This phone is out of storage/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Within 60 days')
})

it('offers a restart after a fatal error', async () => {
  await phone.quit()
  const logError = jest.spyOn(console, 'error').mockImplementation()
  const failingRead = jest
    .spyOn(phone.storage, 'getAllKeys')
    .mockRejectedValue(new Error('I/O error'))
  await phone.launch()
  await screen.findByText('Something went wrong')
  failingRead.mockRestore()
  logError.mockRestore()

  await pressControl('Restart Tilldesk')

  expect(await screen.findByLabelText('Home tab')).toBeOnTheScreen()
})
