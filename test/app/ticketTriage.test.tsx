import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { updateStoredRecord } from '@dev/client/database'
import { ticketCollection } from '@domain/tickets/records'
import { createTestBusiness } from '../support/builders'
import { fillField, openSection, pressAlertButton, pressControl } from '../support/interactions'
import { listBusinessRecords, runOwnerCommand } from '../support/mail'
import { createTestMember } from '../support/members'
import { createTestTask } from '../support/tasks'
import { launchIntoBusiness } from '../support/TestPhone'
import { createTestTicket, deliverCustomerReply, readTicket } from '../support/tickets'
import { openTicket } from '../support/ticketScreens'
import { extendUndoWindow } from '../support/undo'

let business
let ticket

beforeEach(async () => {
  business = await createTestBusiness()
  ticket = await createTestTicket(business)
})

async function openTickets() {
  const phone = await launchIntoBusiness(business.owner)
  await openSection('Support', 'Tickets')
  return phone
}

/** A virtualised list renders its later rows once it knows its size. */
async function renderAllRows() {
  const [row] = await screen.findAllByRole('button', { name: /^Ticket #/ })
  const size = { width: 390, height: 1000 }
  const nativeEvent = { contentOffset: { x: 0, y: 0 }, contentSize: size, layoutMeasurement: size }
  fireEvent(row, 'contentSizeChange', size.width, size.height)
  fireEvent.scroll(row, { nativeEvent })
}

function waitForRecords(collectionName, expected) {
  return waitFor(async () =>
    expect(await listBusinessRecords(business, collectionName)).toMatchObject(expected),
  )
}

it('marks 12 tickets as spam in 14 taps', async () => {
  const spamTickets = []
  for (let index = 0; index < 12; index++) spamTickets.push(await createTestTicket(business))
  await openTickets()
  await renderAllRows()
  const press = jest.spyOn(fireEvent, 'press')

  await pressControl('Select tickets')
  for (const { number } of spamTickets)
    await pressControl(`Ticket #${number}: Broken mug`, 'checkbox')
  await pressControl('Mark as spam')

  await waitForRecords('tickets', [{ isSpam: false }, ...Array(12).fill({ isSpam: true })])
  expect(press).toHaveBeenCalledTimes(14)
})

it('assigns the selected tickets', async () => {
  await createTestTicket(business)
  await openTickets()
  await screen.findByRole('button', { name: /^Ticket #2/ })

  await pressControl('Select tickets')
  await pressControl('Select all')
  await pressControl('Change')
  await pressControl('Olive Owner', 'radio')

  await waitForRecords('tickets', Array(2).fill({ assigneeId: business.owner.id }))
  expect(screen.queryByText('2 selected')).not.toBeOnTheScreen()
})

it('restores a ticket that a swipe action resolved on Undo', async () => {
  extendUndoWindow()
  await openTickets()
  await pressControl('Resolve: Broken mug')
  await screen.findByText('No open tickets')

  await pressControl('Undo')

  expect(await screen.findByRole('button', { name: /^Ticket #1/ })).toBeOnTheScreen()
})

it('does not bury a message under a ticket that was resolved offline', async () => {
  const phone = await openTickets()
  await screen.findByRole('button', { name: /^Ticket #1/ })
  await phone.goOffline()
  await pressControl('Resolve: Broken mug')
  await deliverCustomerReply(business, ticket)

  await phone.goOnline()

  await screen.findByText('1 change not saved')
  expect(await screen.findByRole('button', { name: /^Ticket #1/ })).toBeOnTheScreen()
  expect((await readTicket(ticket.id)).status).toBe('open')
})

it('marks the row of a ticket with a failed reply', async () => {
  await updateStoredRecord(ticketCollection, ticket.id, { failedMessageIds: ['reply'] })

  await openTickets()

  expect(await screen.findByText('Not delivered')).toBeOnTheScreen()
})

it('merges a ticket into another, which then shows its messages and tasks', async () => {
  await createTestTicket(business, {
    from: ticket.customerEmail,
    subject: 'Refund',
    text: 'Hello?',
  })
  await createTestTask(business, { title: 'Ship a mug', link: { kind: 'ticket', id: ticket.id } })
  await launchIntoBusiness(business.owner)
  await openTicket()
  await screen.findByText('My mug arrived broken.')

  await pressControl('More actions')
  await pressControl('Merge into another ticket')
  await pressControl('Refund')
  await pressAlertButton('Merge')

  await screen.findByText('Merged ticket #1, “Broken mug”, into this one.')
  expect(screen.getByText('My mug arrived broken.')).toBeOnTheScreen()
  expect(await screen.findByRole('button', { name: 'Ship a mug' })).toBeOnTheScreen()
})

it('changes a ticket’s customer', async () => {
  const { id: memberId } = await createTestMember(business)
  await launchIntoBusiness(business.owner)
  await openTicket()

  await pressControl('More actions')
  await pressControl('Change customer')
  await pressControl('Maria Member')

  await waitForRecords('tickets', [{ memberId }])
  expect(await screen.findByText('The customer does not get this.')).toBeOnTheScreen()
})

describe('after spam', () => {
  beforeEach(async () => {
    await createTestMember(business)
    await runOwnerCommand(business, 'markTicketsSpam', { ticketIds: [ticket.id] })
    await launchIntoBusiness(business.owner)
  })

  it('leaves its sender out of the members', async () => {
    await openSection('Members')

    await screen.findByText('Maria Member')
    expect(screen.queryByText('Casey Customer')).not.toBeOnTheScreen()
  })

  it('edits the block list', async () => {
    await pressControl('Settings')
    await pressControl('Blocked senders')

    await pressControl(`Unblock ${ticket.customerEmail}`)
    await pressControl('Block a sender')
    await fillField('Email', 'Offers@Spam.example')
    await pressControl('Block')

    await waitForRecords('blockedSenders', [{ email: 'offers@spam.example' }])
    expect(screen.getByText('offers@spam.example')).toBeOnTheScreen()
  })
})
