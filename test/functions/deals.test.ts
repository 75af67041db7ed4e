import { runCommand } from '@dev/client/callables'
import { readStoredRecord } from '@dev/client/database'
import { businessCollection } from '@domain/core/tenancy/business'
import { dealCollection } from '@domain/deals/records'
import { createTestBusiness } from '../support/builders'
import { createTestDeal } from '../support/deals'
import { createTestMember } from '../support/members'

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

it('locks the currency with the first deal', async () => {
  await createTestDeal(business)

  expect((await readStoredRecord(businessCollection, business.id)).isCurrencyLocked).toBe(true)
})

it.each([
  ['keeps the member’s name through a move', { stage: 'won' }, 'Amara Okafor'],
  ['clears the member’s name with the member', { memberId: null }, ''],
])('%s', async (_, changes, expectedName) => {
  const member = await createTestMember(business, { name: 'Amara Okafor' })
  const dealId = await createTestDeal(business, { memberId: member.id })

  await runCommand(business.owner, business.id, 'updateDeal', { dealId, changes })

  expect((await readStoredRecord(dealCollection, dealId)).customerName).toBe(expectedName)
})

it.each([
  ['a negative value', { value: -1 }, 'invalid-argument'],
  ['a fraction of a minor unit', { value: 10.5 }, 'invalid-argument'],
  ['a member who does not exist', { memberId: 'unknown-member' }, 'not-found'],
])('refuses %s', async (_, overrides, code) => {
  await expect(createTestDeal(business, overrides)).rejects.toMatchObject({ code })
})

it('refuses another business’s member', async () => {
  const member = await createTestMember(await createTestBusiness())

  await expect(createTestDeal(business, { memberId: member.id })).rejects.toMatchObject({
    code: 'permission-denied',
  })
})
