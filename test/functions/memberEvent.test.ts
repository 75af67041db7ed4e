import { runCommand } from '@dev/client/callables'
import { listStoredRecords } from '@dev/client/database'
import { deliverWebhook } from '@dev/client/webhooks'
import { memberCollection } from '@domain/members/records'
import { createTestBusiness } from '../support/builders'
import { createTestOrder } from '../support/orders'

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

function deliverMember(day, customer) {
  return deliverWebhook(business.id, 'storefront', {
    type: 'member',
    id: 'customer-7',
    updatedAt: `${day}T10:00:00Z`,
    customer: { email: 'ann@example.com', name: 'Ann', ...customer },
  })
}

function listMembers() {
  return listStoredRecords(memberCollection, { businessId: business.id })
}

it('keeps the newest name whatever the delivery order', async () => {
  await deliverMember('2026-03-01', { name: 'Ann' })
  await deliverMember('2026-03-03', { name: 'Ann Newest' })
  await deliverMember('2026-03-02', { name: 'Ann Older' })

  expect(await listMembers()).toMatchObject([{ name: 'Ann Newest' }])
})

it('keeps a name edited in the app when the storefront changes the phone number', async () => {
  const memberId = await deliverMember('2026-03-01', {})
  const changes = { name: 'Dr Ann Lee' }
  await runCommand(business.owner, business.id, 'updateMember', { memberId, changes })

  await deliverMember('2026-03-02', { phone: '(202) 555-0143' })

  expect(await listMembers()).toMatchObject([{ name: 'Dr Ann Lee', phone: '+12025550143' }])
})

it('moves the member to a changed email address', async () => {
  const id = await deliverMember('2026-03-01', {})

  await deliverMember('2026-03-02', { email: 'ann.lee@example.com' })
  await createTestOrder(business, { customer: { email: 'ann.lee@example.com' } })

  expect(await listMembers()).toMatchObject([{ id, email: 'ann.lee@example.com' }])
})

it('keeps one member for each address when the changed address is taken', async () => {
  await deliverMember('2026-03-01', {})
  await createTestOrder(business, { customer: { email: 'ann.lee@example.com' } })

  await deliverMember('2026-03-02', { email: 'ann.lee@example.com' })

  expect(await listMembers()).toMatchObject([
    { email: 'ann@example.com' },
    { email: 'ann.lee@example.com' },
  ])
})
