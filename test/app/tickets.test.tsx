import { screen, waitFor } from '@testing-library/react-native'
import { waitUntil } from '@dev/waitUntil'
import { createTestAgent, createTestBusiness } from '../support/builders'
import { pressAlertButton, fillField, openSection, pressControl } from '../support/interactions'
import { createTestMember } from '../support/members'
import { createTestOrder } from '../support/orders'
import { launchIntoBusiness } from '../support/TestPhone'
import { changeTicket, createTestTicket, listTicketMessages, readTicket } from '../support/tickets'
import { chooseProperty, openTicket } from '../support/ticketScreens'

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

function listTicketRows() {
  return screen.queryAllByRole('button', { name: /^Ticket #/ })
}

it('filters by status, priority and assignee together', async () => {
  const match = { status: 'pending', priority: 'high', assigneeId: null }
  const variants = [{}, { status: 'open' }, { priority: 'low' }, { assigneeId: business.owner.id }]
  for (const variant of variants) {
    await changeTicket(business, await createTestTicket(business), { ...match, ...variant })
  }
  await launchIntoBusiness(business.owner)
  await openSection('Support', 'Tickets')
  await pressControl('Pending', 'radio')
  await waitFor(() => expect(listTicketRows().length).toBe(3))

  await pressControl('Filter tickets')
  await pressControl('High', 'radio')
  await pressControl('Unassigned', 'radio')
  await pressControl('Show tickets')

  await waitFor(() => expect(listTicketRows().length).toBe(1))
  expect(listTicketRows()[0]).toHaveAccessibleName('Ticket #1: Broken mug')
})

it('creates a ticket for a member, with its details as a note', async () => {
  await createTestMember(business, { name: 'Maria Member' })
  await launchIntoBusiness(business.owner)
  await openSection('Support', 'Tickets')

  await pressControl('Create a ticket')
  await pressControl('Member')
  await pressControl('Maria Member')
  await fillField('Subject', 'Called about a refund')
  await fillField('Details', 'Wants it by Friday.')
  await pressControl('Create')

  expect(await screen.findByRole('heading', { name: 'Ticket #1' })).toBeOnTheScreen()
  expect(await screen.findByText('Wants it by Friday.')).toBeOnTheScreen()
  expect(screen.getByText('Internal note')).toBeOnTheScreen()
})

describe('on the ticket screen', () => {
  let ticket

  beforeEach(async () => {
    ticket = await createTestTicket(business)
    await launchIntoBusiness(business.owner)
    await openTicket()
  })

  it.each([
    ['status', 'Status', 'Pending', 'pending'],
    ['priority', 'Priority', 'Urgent', 'urgent'],
  ])('changes the %s', async (field, label, option, expectedValue) => {
    await chooseProperty(label, option)

    await waitFor(async () => expect((await readTicket(ticket.id))[field]).toBe(expectedValue))
  })

  it('assigns the ticket to an agent', async () => {
    const agent = await createTestAgent(business)

    await chooseProperty('Assignee', 'Adam Agent')

    await waitFor(async () => expect((await readTicket(ticket.id)).assigneeId).toBe(agent.id))
  })

  it('changes the subject without reverting earlier changes', async () => {
    await chooseProperty('Status', 'Pending')
    await chooseProperty('Priority', 'Urgent')
    await chooseProperty('Assignee', 'Olive Owner')

    await pressControl('More actions')
    await pressControl('Edit subject')
    await fillField('Subject', 'Cracked mug')
    await pressControl('Save')

    await waitUntil(async () => (await readTicket(ticket.id)).subject === 'Cracked mug')
    expect(await readTicket(ticket.id)).toMatchObject({
      status: 'pending',
      priority: 'urgent',
      assigneeId: business.owner.id,
    })
  })

  it('adds an internal note that is not queued for delivery', async () => {
    await pressControl('Add note')
    await fillField('Note', 'Third time this month.')
    await pressControl('Save')

    const note = await waitUntil(async () => (await listTicketMessages(ticket.id))[1])
    expect(note).toMatchObject({
      direction: 'note',
      body: 'Third time this month.',
      deliveryStatus: null,
    })
  })

  it('shows the customer’s recent orders', async () => {
    await createTestOrder(business, { customer: { email: ticket.customerEmail } })

    await pressControl('Recent orders')

    expect(await screen.findByRole('button', { name: '#1001 · $25.00' })).toBeOnTheScreen()
  })

  it('starts a task from the ticket', async () => {
    await pressControl('More actions')
    await pressControl('Add a task')

    expect(await screen.findByDisplayValue('Follow up: Broken mug')).toBeOnTheScreen()
  })

  it('deletes the ticket after a confirmation', async () => {
    await pressControl('More actions')
    await pressControl('Delete ticket')
    await pressAlertButton('Delete')

    expect(await screen.findByText('No open tickets')).toBeOnTheScreen()
    await waitFor(async () => expect(await readTicket(ticket.id)).toBeUndefined())
  })
})
