import { screen, waitFor } from '@testing-library/react-native'
import { runCommand } from '@dev/client/callables'
import { readStoredRecord } from '@dev/client/database'
import { savedReplyCollection } from '@domain/savedReplies/records'
import { createTestBusiness } from '../support/builders'
import { pressAlertButton, fillField, pressControl } from '../support/interactions'
import { createTestSavedReply, openSavedReplies } from '../support/savedReplies'
import { launchIntoBusiness } from '../support/TestPhone'

let business
let savedReplyId
let phone

beforeEach(async () => {
  business = await createTestBusiness()
  savedReplyId = await createTestSavedReply(business, { title: 'Returns', body: 'Within 30 days' })
  phone = await launchIntoBusiness(business.owner)
  await openSavedReplies()
  await pressControl('Returns')
  await phone.goOffline()
  await fillField('Reply', 'Within 60 days')
})

it('restores a draft after a restart', async () => {
  await phone.restart()
  await openSavedReplies()
  await pressControl('Returns')

  expect(await screen.findByLabelText('Reply')).toHaveDisplayValue('Within 60 days')
  expect(screen.getByText('Draft restored')).toBeOnTheScreen()
})

it('deletes a draft that the user discards', async () => {
  await pressControl('Cancel')
  await pressAlertButton('Discard')
  await pressControl('Returns')

  expect(await screen.findByLabelText('Reply')).toHaveDisplayValue('Within 30 days')
})

it('deletes a draft once it is submitted', async () => {
  await pressControl('Save')
  await screen.findByText('Offline · 1 change waiting')

  expect((await phone.storage.getAllKeys()).filter((key) => key.includes('/drafts/'))).toEqual([])
})

it('sends a change that was queued before a restart', async () => {
  await pressControl('Save')
  await phone.restart()
  expect(await screen.findByText('Offline · 1 change waiting')).toBeOnTheScreen()

  await phone.goOnline()

  await waitFor(async () =>
    expect((await readStoredRecord(savedReplyCollection, savedReplyId)).body).toBe(
      'Within 60 days',
    ),
  )
})

it('restores the old value when a queued change is discarded', async () => {
  await pressControl('Save')
  await pressControl('Offline · 1 change waiting')
  await pressControl('Discard')
  await pressAlertButton('Discard')
  await pressControl('Back')

  expect(await screen.findByText('Within 30 days')).toBeOnTheScreen()
})

it('keeps the text of a refused change, with the reason', async () => {
  await pressControl('Save')
  await runCommand(business.owner, business.id, 'deleteSavedReply', { savedReplyId })

  await phone.goOnline()
  await pressControl('1 change not saved')

  expect(await screen.findByText('Within 60 days')).toBeOnTheScreen()
  expect(screen.getAllByText('This saved reply no longer exists.')).not.toHaveLength(0)
})
