import { screen, waitFor } from '@testing-library/react-native'
import { waitUntil } from '@dev/waitUntil'
import { createTestBusiness } from '../support/builders'
import { pressAlertButton, fillField, openSection, pressControl } from '../support/interactions'
import { listBusinessRecords, receiveMail } from '../support/mail'
import { launchIntoBusiness } from '../support/TestPhone'
import { extendUndoWindow } from '../support/undo'

let business

beforeEach(async () => {
  business = await createTestBusiness()
  await receiveMail(business)
  await launchIntoBusiness(business.owner)
  await openSection('Support', 'Inbox')
})

function waitForThreads(condition) {
  return waitUntil(async () => condition(await listBusinessRecords(business, 'emailThreads')))
}

it('marks a thread as read when it opens', async () => {
  await pressControl('Broken mug')

  await waitFor(async () =>
    expect(await listBusinessRecords(business, 'emailThreads')).toMatchObject([{ unread: false }]),
  )
})

it('marks a read thread as unread on request', async () => {
  await pressControl('Broken mug')
  await screen.findByText('From: ana@example.com')
  await waitForThreads(([thread]) => !thread.unread)

  await pressControl('More actions')
  await pressControl('Mark as unread')

  await waitForThreads(([thread]) => thread.unread)
  expect(
    await screen.findByRole('button', { name: 'Broken mug', value: { text: /^Unread/ } }),
  ).toBeOnTheScreen()
})

it('restores a thread that a swipe action deleted on Undo', async () => {
  extendUndoWindow()
  await pressControl('Delete: Broken mug')
  await screen.findByText('Your inbox is empty')

  await pressControl('Undo')

  expect(await screen.findByRole('button', { name: 'Broken mug' })).toBeOnTheScreen()
})

it('permanently deletes a thread from the trash after a confirmation', async () => {
  await pressControl('Delete: Broken mug')
  await pressControl('Trash', 'radio')

  await pressControl('Delete for good: Broken mug')
  await pressAlertButton('Delete')

  await waitForThreads((threads) => threads.length === 0)
  expect(await screen.findByText('Trash is empty')).toBeOnTheScreen()
})

it('archives the selected threads', async () => {
  await receiveMail(business, { subject: 'Second' })
  await receiveMail(business, { subject: 'Third' })

  await pressControl('Select conversations')
  await pressControl('Broken mug', 'checkbox')
  await pressControl('Third', 'checkbox')
  await pressControl('Archive')

  await waitForThreads(([thread]) => thread.folder === 'archive')
  const threads = await listBusinessRecords(business, 'emailThreads')
  expect(threads.map(({ folder }) => folder)).toEqual(['archive', 'inbox', 'archive'])
})

it('finds a thread by its sender', async () => {
  await receiveMail(business, { from: 'Bob Stone <bob@example.com>', subject: 'Gift card' })

  await fillField('Search email', 'stone')

  expect(await screen.findByRole('button', { name: 'Gift card' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Broken mug' })).toBeNull()
})

it('converts a thread and shows its ticket', async () => {
  await pressControl('Broken mug')

  await pressControl('More actions')
  await pressControl('Convert to ticket')

  expect(await screen.findByRole('heading', { name: /#1/ })).toBeOnTheScreen()
  expect(await screen.findByText('From: ana@example.com')).toBeOnTheScreen()
})
