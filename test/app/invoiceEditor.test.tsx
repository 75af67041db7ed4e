import { screen } from '@testing-library/react-native'
import { listStoredRecords } from '@dev/client/database'
import { invoiceCollection } from '@domain/invoices/records'
import { createTestBusiness } from '../support/builders'
import { fillField, openSection, pressControl } from '../support/interactions'
import { createTestInvoice, waitForInvoice } from '../support/invoices'
import { fillInvoiceLine, launchIntoInvoice } from '../support/invoiceScreens'
import { launchIntoBusiness } from '../support/TestPhone'

let business

async function openNewInvoice() {
  await openSection('Sales', 'Invoices')
  await pressControl('New invoice')
}

beforeEach(async () => {
  business = await createTestBusiness()
})

it('shows an error at each invalid field', async () => {
  await launchIntoBusiness(business.owner)
  await openNewInvoice()

  await fillInvoiceLine(1, 'Mug', '0', '-1')
  await fillField('Tax (%)', '101')
  await pressControl('Save')

  await screen.findByText('Check the marked fields.')
  expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
    'Choose a member',
    'Enter at least 1',
    'The amount cannot be negative',
    'Tax can be at most 100%',
  ])
})

it('starts a new invoice with the tax percent of the previous one', async () => {
  await createTestInvoice(business, { taxPercent: 9.975 })
  await launchIntoInvoice(business.owner)
  await pressControl('Back')

  await pressControl('New invoice')

  expect(await screen.findByLabelText('Tax (%)')).toHaveDisplayValue('9.975')
})

it('refuses a total past the maximum and stays open', async () => {
  await createTestInvoice(business)
  await launchIntoInvoice(business.owner)
  await pressControl('Edit invoice')

  await fillField('Line 1 unit price', '9000000000')
  await pressControl('Save')

  expect(
    screen.getByRole('alert', { name: 'The total can be at most $9,999,999,999.99' }),
  ).toBeOnTheScreen()
  expect(screen.getByRole('heading', { name: 'Edit invoice' })).toBeOnTheScreen()
})

it('saves a draft with a line removed and a decimal comma in the price and the tax', async () => {
  const invoiceId = await createTestInvoice(business)
  await launchIntoInvoice(business.owner)
  await pressControl('Edit invoice')

  await pressControl('Remove line 1')
  await fillField('Line 1 unit price', '15,00')
  await fillField('Tax (%)', '4,1')
  await pressControl('Save')

  expect(await waitForInvoice(invoiceId, ({ taxPercent }) => taxPercent === 4.1)).toMatchObject({
    lines: [{ name: 'Coaster', qty: 1, unitPrice: 1500 }],
    tax: 62,
  })
})

it('keeps typed lines, and not removed ones, across a restart', async () => {
  const phone = await launchIntoBusiness(business.owner)
  await openNewInvoice()
  await fillInvoiceLine(1, 'Mug', '2', '10')
  await pressControl('Add line')
  await fillInvoiceLine(2, 'Coaster', '1', '5')
  await pressControl('Add line')
  await fillInvoiceLine(3, 'Bowl', '1', '100')
  await pressControl('Remove line 3')

  await phone.restart()
  await openNewInvoice()

  expect(await screen.findByLabelText('Total: $25.00')).toBeOnTheScreen()
})

it('duplicates a paid invoice offline, and numbers the new draft on reconnecting', async () => {
  await createTestInvoice(business, { status: 'paid', notes: 'PO 4471' })
  const phone = await launchIntoInvoice(business.owner)
  await phone.goOffline()

  await pressControl('Duplicate')
  await pressControl('Save')
  await screen.findByRole('heading', { name: 'Number pending' })
  await phone.goOnline()

  await screen.findByRole('heading', { name: 'INV-0002' })
  const [, duplicate] = await listStoredRecords(invoiceCollection, { businessId: business.id })
  expect(duplicate).toMatchObject({
    status: 'draft',
    total: 3000,
    notes: 'PO 4471',
    paidDate: null,
  })
})
