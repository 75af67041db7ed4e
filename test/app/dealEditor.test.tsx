import { screen, waitFor } from '@testing-library/react-native'
import { listStoredRecords } from '@dev/client/database'
import { dealCollection } from '@domain/deals/records'
import { createTestBusiness } from '../support/builders'
import { createTestDeal } from '../support/deals'
import {
  pressAlertButton,
  fillField,
  openSection,
  pickDate,
  pressControl,
} from '../support/interactions'
import { createTestMember } from '../support/members'
import { launchIntoBusiness } from '../support/TestPhone'

let business

function expectStoredDeals(expectedDeals) {
  return waitFor(async () => {
    const deals = await listStoredRecords(dealCollection, { businessId: business.id })
    expect(deals).toMatchObject(expectedDeals)
  })
}

beforeEach(async () => {
  business = await createTestBusiness()
  await launchIntoBusiness(business.owner)
  await openSection('Sales', 'Pipeline')
})

it('creates a deal with a member, a value, a stage and a close date', async () => {
  const member = await createTestMember(business, { name: 'Amara Okafor' })

  await pressControl('Add a deal')
  await fillField('Title', 'Staff gifts')
  await pressControl('Member')
  await pressControl('Amara Okafor')
  await fillField('Value (USD)', '1.234,50')
  await pressControl('Proposal', 'radio')
  await pickDate('Expected close date', new Date('2030-05-01T12:00Z'))
  await pressControl('Save')

  await expectStoredDeals([
    { memberId: member.id, value: 123_450, stage: 'proposal', expectedClose: '2030-05-01' },
  ])
})

it('changes the value of a deal, and with it the column’s total', async () => {
  await createTestDeal(business)

  await pressControl('Hotel order')
  await fillField('Value (USD)', '300')
  await pressControl('Save')

  expect(await screen.findByLabelText('Lead, 1 deal, $300.00')).toBeOnTheScreen()
  await expectStoredDeals([{ value: 30_000 }])
})

it('deletes a deal after a confirmation', async () => {
  await createTestDeal(business)

  await pressControl('Hotel order')
  await pressControl('Delete deal')
  await pressAlertButton('Delete')

  expect(await screen.findByText('No deals yet')).toBeOnTheScreen()
  await expectStoredDeals([])
})
