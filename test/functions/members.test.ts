import { randomUUID } from 'node:crypto'
import { runCommand } from '@dev/client/callables'
import { insertStoredRecords, listStoredRecords, readStoredRecord } from '@dev/client/database'
import { waitUntil } from '@dev/waitUntil'
import { activityCollection, memberCollection } from '@domain/members/records'
import { orderCollection } from '@domain/orders/records'
import { createTestBusiness } from '../support/builders'
import { buildActivities } from '../support/memberRecords'
import { createTestMember } from '../support/members'
import { createTestOrder } from '../support/orders'

let business

beforeEach(async () => {
  business = await createTestBusiness({ country: 'DE' })
})

function updateMember(memberId, changes) {
  return runCommand(business.owner, business.id, 'updateMember', { memberId, changes })
}

function deleteMember(memberId) {
  return runCommand(business.owner, business.id, 'deleteMember', { memberId })
}

function listMembers() {
  return listStoredRecords(memberCollection, { businessId: business.id })
}

it('normalises the address, phone number and tags', async () => {
  const fields = { email: ' Ann@Example.com', phone: '0151 23456789', tags: ['VIP', ' vip', ''] }

  expect(await createTestMember(business, fields)).toMatchObject({
    email: 'ann@example.com',
    phone: '+4915123456789',
    tags: ['VIP'],
  })
})

it('refuses an invalid phone number', async () => {
  await expect(createTestMember(business, { phone: '12' })).rejects.toMatchObject({
    code: 'invalid-argument',
    message: 'phone: Enter a phone number like +1 202 555 0143 (received "12")',
  })
})

it('changes only the given fields', async () => {
  const { id } = await createTestMember(business, { phone: '+12025550143', tags: ['VIP'] })

  await updateMember(id, { notes: 'Pays late' })

  expect(await listMembers()).toMatchObject([
    { phone: '+12025550143', tags: ['VIP'], notes: 'Pays late' },
  ])
})

describe('one email is one member', () => {
  it('refuses a second member with the address in other letter case', async () => {
    await createTestMember(business, { name: 'Ann Lee', email: 'ann@example.com' })

    await expect(createTestMember(business, { email: 'ANN@example.com' })).rejects.toMatchObject({
      code: 'already-exists',
      message: 'Ann Lee already has the address ann@example.com.',
    })
  })

  it('refuses a change to another member’s address', async () => {
    const [first, second] = [await createTestMember(business), await createTestMember(business)]

    await expect(updateMember(second.id, { email: first.email })).rejects.toMatchObject({
      code: 'already-exists',
    })
  })

  it('links webhooks to a member by the changed address', async () => {
    const { id } = await createTestMember(business)
    await updateMember(id, { email: 'new@example.com' })

    const orderId = await createTestOrder(business, { customer: { email: 'new@example.com' } })

    expect((await readStoredRecord(orderCollection, orderId)).memberId).toBe(id)
  })

  it.each([
    ['a change', (memberId) => updateMember(memberId, { email: 'new@example.com' })],
    ['a deletion', deleteMember],
  ])('releases the address after %s', async (_, releaseAddress) => {
    const { id, email } = await createTestMember(business)

    await releaseAddress(id)

    await expect(createTestMember(business, { email })).resolves.toMatchObject({ email })
  })

  it('creates one member under concurrent commands and webhooks', async () => {
    const emails = ['ann@example.com', 'Ann@example.com', 'ANN@EXAMPLE.COM']

    await Promise.all([
      Promise.allSettled(emails.map((email) => createTestMember(business, { email }))),
      ...emails.map((email) => createTestOrder(business, { customer: { email } })),
    ])

    expect(await listMembers()).toHaveLength(1)
  })
})

it('deletes the whole timeline of a deleted member, and no other', async () => {
  const member = await createTestMember(business)
  const otherMember = { ...member, id: randomUUID() }
  await insertStoredRecords(activityCollection, [
    ...buildActivities(member, 401),
    ...buildActivities(otherMember, 1),
  ])

  await deleteMember(member.id)

  const countActivities = async ({ id }) =>
    (await listStoredRecords(activityCollection, { memberId: id })).length
  await waitUntil(async () => (await countActivities(member)) === 0)
  expect(await countActivities(member)).toBe(0)
  expect(await countActivities(otherMember)).toBe(1)
})
