import { screen, waitFor } from '@testing-library/react-native'
import { runCommand } from '@dev/client/callables'
import { listStoredRecords, readStoredRecord } from '@dev/client/database'
import { waitUntil } from '@dev/waitUntil'
import { savedReplyCollection } from '@domain/savedReplies/records'
import { createTestBusiness } from '../support/builders'
import { pressAlertButton, fillField, pressControl } from '../support/interactions'
import { createTestSavedReply, openSavedReplies } from '../support/savedReplies'
import { launchIntoBusiness } from '../support/TestPhone'

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

it('creates a saved reply with a variable and a channel', async () => {
  await launchIntoBusiness(business.owner)
  await openSavedReplies()

  await pressControl('Write a saved reply')
  await fillField('Title', 'Greeting')
  await fillField('Reply', 'Hello ')
  await pressControl('Customer’s first name')
  await pressControl('SMS', 'checkbox')
  await pressControl('Save')

  const reply = await waitUntil(async () =>
    (await listStoredRecords(savedReplyCollection, { businessId: business.id })).at(0),
  )
  expect(reply).toMatchObject({
    title: 'Greeting',
    body: 'Hello {{customer}}',
    channels: ['ticket', 'chat', 'sms'],
  })
  expect(await screen.findByRole('button', { name: 'Greeting' })).toBeOnTheScreen()
})

it('shows an error under each empty field', async () => {
  await launchIntoBusiness(business.owner)
  await openSavedReplies()

  await pressControl('New saved reply')
  await pressControl('Save')

  expect(await screen.findByText('Enter a title')).toBeOnTheScreen()
  expect(screen.getByText('Write the reply')).toBeOnTheScreen()
})

it('keeps a colleague’s edit of another field', async () => {
  const savedReplyId = await createTestSavedReply(business, { title: 'Returns' })
  await launchIntoBusiness(business.owner)
  await openSavedReplies()
  await pressControl('Returns')

  await fillField('Title', 'Return policy')
  await runCommand(business.owner, business.id, 'updateSavedReply', {
    savedReplyId,
    changes: { body: 'Within 60 days' },
  })
  await pressControl('Save')

  await waitUntil(
    async () =>
      (await readStoredRecord(savedReplyCollection, savedReplyId)).title === 'Return policy',
  )
  expect((await readStoredRecord(savedReplyCollection, savedReplyId)).body).toBe('Within 60 days')
})

it('deletes a saved reply after a confirmation', async () => {
  const savedReplyId = await createTestSavedReply(business, { title: 'Returns' })
  await launchIntoBusiness(business.owner)
  await openSavedReplies()

  await pressControl('Returns')
  await pressControl('Delete saved reply')
  await pressAlertButton('Delete')

  expect(await screen.findByText('No saved replies yet')).toBeOnTheScreen()
  await waitFor(async () =>
    expect(await readStoredRecord(savedReplyCollection, savedReplyId)).toBeUndefined(),
  )
})
