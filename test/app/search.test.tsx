import { randomUUID } from 'node:crypto'
import { screen } from '@testing-library/react-native'
import { runCommand } from '@dev/client/callables'
import { insertStoredRecords } from '@dev/client/database'
import { dealCollection } from '@domain/deals/records'
import { emailThreadCollection } from '@domain/inbox/records'
import { invoiceCollection } from '@domain/invoices/records'
import { memberCollection } from '@domain/members/records'
import { taskCollection } from '@domain/tasks/records'
import { ticketCollection } from '@domain/tickets/records'
import { createTestBusiness } from '../support/builders'
import { fillField, openSection, pressControl } from '../support/interactions'
import { buildMembers } from '../support/memberRecords'
import { createTestMember } from '../support/members'
import { createTestOrder } from '../support/orders'
import { launchIntoBusiness } from '../support/TestPhone'
import { createTestTicket } from '../support/tickets'

let business

beforeEach(async () => {
  business = await createTestBusiness({ country: 'DE' })
})

function insertRecord(collection, fields) {
  return insertStoredRecords(collection, [{ id: randomUUID(), businessId: business.id, ...fields }])
}

async function searchEverything(text) {
  await launchIntoBusiness(business.owner)
  await pressControl('Search')
  await fillField('Search everything', text)
}

it('finds a cached member offline despite a typo and missing accents', async () => {
  await createTestMember(business, { name: 'Søren Lefèvre' })
  const phone = await launchIntoBusiness(business.owner)
  await openSection('Members')
  await screen.findByRole('button', { name: 'Søren Lefèvre' })
  await phone.goOffline()

  await fillField('Search members', 'soren lefevbre')

  expect(await screen.findByText('Similar spellings')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Søren Lefèvre' })).toBeOnTheScreen()
})

it('shows a cached match offline on the keystroke, and no group without matches', async () => {
  await createTestOrder(business, { number: 1042, customer: { email: 'ann@example.com' } })
  const phone = await launchIntoBusiness(business.owner)
  await openSection('Sales', 'Orders')
  await screen.findByRole('button', { name: /#1042/ })
  await phone.goOffline()

  await pressControl('Search')
  await fillField('Search everything', '#1042')

  expect(screen.getByRole('button', { name: 'Order #1042' })).toBeOnTheScreen()
  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Search',
    'Orders',
  ])
})

it.each(['John Smith', 'john.smith@gmail.com', '0151 / 234 567 89'])(
  'opens an old member by %s when each of the words is common',
  async (text) => {
    const similarMembers = buildMembers(business, 40).map((member, index) => ({
      ...member,
      name: 'Johnny Smithson',
      email: `johnny${index}@gmail.com`,
    }))
    const oldMember = {
      ...similarMembers[0],
      name: 'John Smith',
      email: 'john.smith@gmail.com',
      phone: '+4915123456789',
    }
    await insertStoredRecords(memberCollection, [oldMember, ...similarMembers.slice(1)])

    await searchEverything(text)
    await pressControl('John Smith')

    expect(await screen.findByText('+49 1512 3456789')).toBeOnTheScreen()
  },
)

it('groups the matches of every kind', async () => {
  const customer = { name: 'Ann Orchid', email: 'ann@example.com' }
  await Promise.all([
    createTestOrder(business, { customer }),
    insertRecord(ticketCollection, {
      number: 1,
      subject: 'Orchid care',
      status: 'closed',
      priority: 'low',
      lastMessageAt: 0,
      lastCustomerReplyAt: null,
    }),
    insertRecord(emailThreadCollection, {
      subject: 'Orchid prices',
      folder: 'archive',
      unread: false,
      participants: [],
      lastMessageAt: 0,
    }),
    insertRecord(invoiceCollection, {
      number: 'INV-0001',
      customerName: customer.name,
      lines: [],
      taxPercent: 0,
      subtotal: 0,
      tax: 0,
      total: 0,
      dueDate: '2025-01-01',
      status: 'paid',
    }),
    insertRecord(taskCollection, { title: 'Water the orchids', status: 'done' }),
    insertRecord(dealCollection, { title: 'Orchid show', value: 100, stage: 'won' }),
  ])

  await searchEverything('orchid')

  for (const name of ['Members', 'Tickets', 'Emails', 'Orders', 'Invoices', 'Tasks', 'Deals']) {
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen()
  }
})

it('lists all matches of one kind', async () => {
  await insertStoredRecords(memberCollection, buildMembers(business, 5))
  await searchEverything('@example')

  await pressControl('Show all members')

  expect(screen.getAllByText(/^customer-\d@example.com/)).toHaveLength(5)
})

it('finds an order by its title', async () => {
  await createTestOrder(business, { number: 1042 })

  await searchEverything('Order #1042')

  expect(await screen.findByRole('button', { name: 'Order #1042' })).toBeOnTheScreen()
})

it('finds an old member by a misspelt name', async () => {
  const [oldMember, ...newerMembers] = buildMembers(business, 40)
  await insertStoredRecords(memberCollection, [
    { ...oldMember, name: 'Hugo Novak' },
    ...newerMembers,
  ])

  await searchEverything('Hugo Novack')

  expect(await screen.findByRole('button', { name: 'Hugo Novak' })).toBeOnTheScreen()
  expect(screen.getByRole('heading', { name: 'Similar members' })).toBeOnTheScreen()
})

it('finds a member and their ticket by the member’s new name', async () => {
  const { memberId } = await createTestTicket(business)
  const changes = { name: 'Casey Whitaker' }
  await runCommand(business.owner, business.id, 'updateMember', { memberId, changes })

  await searchEverything('Whitaker')

  expect(await screen.findByRole('button', { name: 'Casey Whitaker' })).toBeOnTheScreen()
  expect(await screen.findByRole('button', { name: 'Broken mug' })).toBeOnTheScreen()
})

it('drops a cached member that was deleted before the search', async () => {
  const [member] = buildMembers(business, 1)
  await insertStoredRecords(memberCollection, [member])
  await searchEverything('John')
  await screen.findByRole('button', { name: 'John Smith' })
  await fillField('Search everything', 'nobody')
  await screen.findByText('No matches')
  await runCommand(business.owner, business.id, 'deleteMember', { memberId: member.id })

  await fillField('Search everything', 'Smith')

  expect(await screen.findByText('No matches')).toBeOnTheScreen()
})
