import { screen } from '@testing-library/react-native'
import { runCommand } from '@dev/client/callables'
import { insertStoredRecords, listStoredRecords, readStoredRecord } from '@dev/client/database'
import { waitUntil } from '@dev/waitUntil'
import { conversationCollection } from '@domain/chat/records'
import { activityCollection, memberCollection } from '@domain/members/records'
import { createTestBusiness } from '../support/builders'
import { pressAlertButton, fillField, openSection, pressControl } from '../support/interactions'
import { buildActivities } from '../support/memberRecords'
import { createTestMember } from '../support/members'
import { createTestOrder } from '../support/orders'
import { launchIntoBusiness } from '../support/TestPhone'

const CUSTOMER = { name: 'Ann Lee', email: 'ann@example.com', phone: '+12025550143' }

let business
let member

beforeEach(async () => {
  business = await createTestBusiness()
  member = await createTestMember(business, { ...CUSTOMER, tags: ['VIP'] })
})

async function openMembers() {
  await launchIntoBusiness(business.owner)
  await openSection('Members')
}

async function openMember() {
  await openMembers()
  await pressControl('Ann Lee')
}

function waitForMember(fields) {
  return waitUntil(async () =>
    (await listStoredRecords(memberCollection, { businessId: business.id, ...fields })).at(0),
  )
}

it('adds a member with a national phone number and a suggested tag', async () => {
  await openMembers()

  await pressControl('New member')
  await fillField('Name', 'Bob Ray')
  await fillField('Email', 'Bob@Example.com')
  await fillField('Phone', '(415) 555-0178')
  await fillField('Tags', 'Press')
  await pressControl('Add tag VIP')
  await pressControl('Save')

  expect(await waitForMember({ name: 'Bob Ray' })).toMatchObject({
    email: 'bob@example.com',
    phone: '+14155550178',
    tags: ['Press', 'VIP'],
  })
})

it('shows a duplicate address and an invalid phone number at their fields', async () => {
  await openMembers()
  await screen.findByRole('button', { name: 'Ann Lee' })

  await pressControl('New member')
  await fillField('Email', 'ANN@example.com')
  await fillField('Phone', '555')
  await pressControl('Save')

  expect(await screen.findByText('Ann Lee already has this address')).toBeOnTheScreen()
  expect(screen.getByText('Enter a phone number like +1 202 555 0143')).toBeOnTheScreen()
})

it('clears the phone number and keeps a colleague’s edit of the tags', async () => {
  await openMember()
  await pressControl('Edit member')

  await fillField('Phone', '')
  await runCommand(business.owner, business.id, 'updateMember', {
    memberId: member.id,
    changes: { tags: ['Press'] },
  })
  await screen.findByRole('button', { name: 'Add tag Press' })
  await pressControl('Save')

  expect((await waitForMember({ phone: null })).tags).toEqual(['Press'])
})

it('shows paid orders less refunds as the total spent', async () => {
  await createTestOrder(business, {
    customer: CUSTOMER,
    total: 5000,
    refundedAmount: 750,
    paymentStatus: 'paid',
  })
  await createTestOrder(business, { customer: CUSTOMER, total: 9900, paymentStatus: 'unpaid' })

  await openMember()

  expect(await screen.findByLabelText('Total spent: $42.50')).toBeOnTheScreen()
})

it('pages the timeline', async () => {
  await insertStoredRecords(activityCollection, buildActivities(member, 12))
  await openMember()

  await pressControl('Show earlier activity')

  expect(await screen.findByRole('button', { name: 'Activity 0' })).toBeOnTheScreen()
})

it('opens an order from the timeline', async () => {
  await createTestOrder(business, {
    customer: CUSTOMER,
    number: 1042,
    lines: [{ name: 'Blue vase', qty: 1, unitPrice: 100 }],
  })
  await openMember()

  await pressControl(/#1042/)

  expect(await screen.findByText('Blue vase')).toBeOnTheScreen()
})

it('deletes a member, whose order still names them', async () => {
  await createTestOrder(business, { customer: CUSTOMER, number: 1042 })
  await openMember()

  await pressControl('Delete member')
  await pressAlertButton('Delete')
  await screen.findByText('No members yet')
  await waitUntil(async () => !(await readStoredRecord(memberCollection, member.id)))
  await openSection('Sales', 'Orders')
  await pressControl(/#1042/)

  expect(await screen.findByText('Deleted')).toBeOnTheScreen()
  expect(screen.getByText('Ann Lee')).toBeOnTheScreen()
})

it.each(['New ticket', 'New invoice'])('opens %s with the member chosen', async (shortcut) => {
  await openMember()

  await pressControl(shortcut)

  expect(await screen.findByRole('button', { value: { text: 'Ann Lee' } })).toBeOnTheScreen()
})

it.each([
  ['Start chat', 'member'],
  ['Send SMS', 'sms'],
])('starts the member’s conversation with %s', async (shortcut, kind) => {
  await openMember()

  await pressControl(shortcut)

  const conversation = await waitUntil(async () =>
    (await listStoredRecords(conversationCollection, { memberId: member.id })).at(0),
  )
  expect(conversation.kind).toBe(kind)
})

it('addresses a new email to the member', async () => {
  await openMember()

  await pressControl('Send email')

  expect(await screen.findByDisplayValue('ann@example.com')).toBeOnTheScreen()
})

it('adds and chooses a member in the picker when the search finds none', async () => {
  await openMember()
  await pressControl('New invoice')
  await pressControl('Member')

  await fillField('Search members', 'Zbigniew Kowalski')
  await pressControl('Add a member')
  await fillField('Email', 'zk@example.com')
  await pressControl('Add member')

  expect(
    await screen.findByRole('button', { value: { text: 'Zbigniew Kowalski' } }),
  ).toBeOnTheScreen()
  expect((await waitForMember({ email: 'zk@example.com' })).name).toBe('Zbigniew Kowalski')
})
