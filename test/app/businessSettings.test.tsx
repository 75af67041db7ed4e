import { screen, waitFor } from '@testing-library/react-native'
import { readStoredRecord, updateStoredRecord } from '@dev/client/database'
import { waitUntil } from '@dev/waitUntil'
import { businessCollection } from '@domain/core/tenancy/business'
import { createTestAgent, createTestBusiness } from '../support/builders'
import { fillField, pressControl } from '../support/interactions'
import { openSetting } from '../support/settings'
import { launchIntoBusiness } from '../support/TestPhone'

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

function readBusiness() {
  return readStoredRecord(businessCollection, business.id)
}

it('changes the country through a searchable list', async () => {
  await launchIntoBusiness(business.owner)
  await openSetting('Business details')

  await pressControl('Country')
  await fillField('Search the list', 'germ')
  await pressControl('Germany', 'radio')
  await pressControl('Save')

  await waitFor(async () => expect((await readBusiness()).country).toBe('DE'))
})

it('offers no choice of a locked currency', async () => {
  await updateStoredRecord(businessCollection, business.id, { isCurrencyLocked: true })
  await launchIntoBusiness(business.owner)

  await openSetting('Business details')

  expect(await screen.findByText('US Dollar (USD)')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Currency' })).toBeNull()
})

it('removes a sender address and makes the other open tickets', async () => {
  await launchIntoBusiness(business.owner)
  await openSetting('Sender addresses')

  await pressControl('Remove sender address 1')
  await pressControl('Mail to this address opens a ticket', 'switch')
  await pressControl('Save')

  await waitUntil(async () => (await readBusiness()).senderAddresses.length === 1)
  expect((await readBusiness()).ticketAddresses).toEqual(['hello@shop.example'])
})

it('marks a repeated sender address', async () => {
  await launchIntoBusiness(business.owner)
  await openSetting('Sender addresses')

  await fillField('Sender address 2', 'Support@shop.example')
  await pressControl('Save')

  expect(await screen.findByText('This address is already in the list')).toBeOnTheScreen()
})

it('deletes the business once its name is typed', async () => {
  await launchIntoBusiness(business.owner)
  await openSetting('Delete business')

  await fillField('Business name', 'Test Shop')
  await pressControl('Delete this business')

  expect(await screen.findByText('No business yet')).toBeOnTheScreen()
})

it('shows an agent none of the owner’s settings', async () => {
  await launchIntoBusiness(await createTestAgent(business))

  await pressControl('Settings')

  await screen.findByRole('button', { name: 'Saved replies' })
  const name = /details|Sender addresses|Connections|Import members|Export data|Delete business/
  expect(screen.queryAllByRole('button', { name })).toHaveLength(0)
})
