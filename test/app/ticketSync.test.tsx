import { screen, waitFor } from '@testing-library/react-native'
import { collection, getDocs, query, where } from 'firebase/firestore/lite'
import { runCommand } from '@dev/client/callables'
import { adminFirestore } from '@dev/client/database'
import { waitUntil } from '@dev/waitUntil'
import { createTestAgent, createTestBusiness } from '../support/builders'
import { launchIntoBusiness } from '../support/TestPhone'
import { createTestTicket, readTicket } from '../support/tickets'
import { chooseProperty, openTicket } from '../support/ticketScreens'

let business
let ticket
let phone

beforeEach(async () => {
  business = await createTestBusiness()
  ticket = await createTestTicket(business)
  phone = await launchIntoBusiness(business.owner)
  await openTicket()
  await screen.findByText('My mug arrived broken.')
})

function waitForProperty(name, text) {
  return screen.findByRole('button', { name, value: { text } })
}

it('applies an offline change exactly once across two restarts', async () => {
  await phone.goOffline()
  await phone.restart()
  await openTicket()
  expect(await screen.findByText('My mug arrived broken.')).toBeOnTheScreen()
  await chooseProperty('Priority', 'Urgent')
  await phone.restart()
  await openTicket()
  await waitForProperty('Priority', 'Urgent')
  expect((await readTicket(ticket.id)).priority).toBe('normal')

  await phone.goOnline()

  await waitUntil(async () => (await readTicket(ticket.id)).priority === 'urgent')
  await waitFor(async () =>
    expect((await phone.storage.getAllKeys()).join()).not.toMatch('/outbox/'),
  )
  const isTicketWritten = where('written', 'array-contains', {
    collection: 'tickets',
    id: ticket.id,
  })
  const receipts = await getDocs(
    query(collection(adminFirestore, 'commandReceipts'), isTicketWritten),
  )
  expect(receipts.size).toBe(1)
})

it('shows the message of a refused change and restores the old value', async () => {
  const agent = await createTestAgent(business)
  await chooseProperty('Assignee', 'Adam Agent')
  await chooseProperty('Assignee', 'Olive Owner')
  await waitUntil(async () => (await readTicket(ticket.id)).assigneeId === business.owner.id)
  await phone.goOffline()
  await chooseProperty('Assignee', 'Adam Agent')
  await waitForProperty('Assignee', 'Adam Agent')
  await runCommand(business.owner, business.id, 'removeStaff', { userId: agent.id })

  await phone.goOnline()

  expect(await screen.findByText('That person is no longer on the team.')).toBeOnTheScreen()
  expect(await waitForProperty('Assignee', 'Olive Owner')).toBeOnTheScreen()
})
