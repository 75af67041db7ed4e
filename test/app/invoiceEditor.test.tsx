import { screen } from '@testing-library/react-native'
import { runCommand } from '@dev/client/callables'
import { listStoredRecords } from '@dev/client/database'
import { invoiceCollection } from '@domain/invoices/records'
import { createTestBusiness } from '../support/builders'
import { fillField, openSection, pressControl } from '../support/interactions'
import { createTestInvoice, getRelativeDay, waitForInvoice } from '../support/invoices'
import { fillInvoiceLine, launchIntoInvoice } from '../support/invoiceScreens'
import { createTestMember } from '../support/members'
import { createTestOrder } from '../support/orders'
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

it('saves a line’s own tax rate', async () => {
  const invoiceId = await createTestInvoice(business)
  await launchIntoInvoice(business.owner)
  await pressControl('Edit invoice')

  await pressControl('Own tax rate for line 2')
  await fillField('Line 2 tax', '7')
  await pressControl('Save')

  await waitForInvoice(invoiceId, ({ total }) => total === 2935)
  expect(screen.getByLabelText('Tax (7%) on $5.00: $0.35')).toBeOnTheScreen()
})

it('takes another spelling for a name that the PDF cannot print', async () => {
  const { id: memberId } = await createTestMember(business, { name: 'דן' })
  const invoiceId = await createTestInvoice(business, { memberId })
  await launchIntoInvoice(business.owner)
  await pressControl('Edit invoice')
  await screen.findByPlaceholderText('דן')
  await pressControl('Save')
  await screen.findByText('The PDF cannot print “ד ן”. Use another spelling.')

  await fillField('Name on the invoice', 'Dan')
  await pressControl('Save')

  await waitForInvoice(invoiceId, ({ billingName }) => billingName === 'Dan')
  expect(screen.getByRole('button', { name: 'Send invoice' })).toBeEnabled()
})

it('starts a draft from an order, and shows the difference from its total', async () => {
  const orderId = await createTestOrder(business, { total: 2995 })
  await launchIntoBusiness(business.owner)
  await openSection('Sales', 'Orders')
  await pressControl(/^Order #1001/)

  await pressControl('Invoice this order')
  await pressControl('Save')

  await screen.findByRole('heading', { name: 'INV-0001' })
  expect(screen.getByText('$4.95 less than the $29.95 of order #1001.')).toBeOnTheScreen()
  expect(await listStoredRecords(invoiceCollection, { orderId })).toMatchObject([
    { customerName: 'Casey Customer', lines: [{ name: 'Stoneware mug', qty: 2, unitPrice: 1250 }] },
  ])
})

it('numbers and dates a new invoice as the owner has set', async () => {
  await createTestInvoice(business)
  await launchIntoInvoice(business.owner)
  await pressControl('Edit your details')
  await fillField('Prefix', 'W-')
  await fillField('Days to pay', '45')
  await pressControl('Save')

  await pressControl('Duplicate')
  await pressControl('Save')

  await screen.findByRole('heading', { name: 'W-0002' })
  const [, invoice] = await listStoredRecords(invoiceCollection, { businessId: business.id })
  expect(invoice.dueDate).toBe(getRelativeDay(45))
})

it('returns an invoice to its form if the currency changed while it was queued', async () => {
  await createTestMember(business)
  const phone = await launchIntoBusiness(business.owner)
  await openNewInvoice()
  await pressControl('Member')
  await pressControl('Maria Member')
  await phone.goOffline()
  await fillInvoiceLine(1, 'Mug', '1', '50')
  await pressControl('Save')
  await runCommand(business.owner, business.id, 'updateBusiness', { changes: { currency: 'JPY' } })
  await phone.goOnline()
  await screen.findByText('What changed')

  await pressControl(/^Edit/)

  expect(await screen.findByLabelText('Total: ¥50')).toBeOnTheScreen()
  expect(await listStoredRecords(invoiceCollection, { businessId: business.id })).toEqual([])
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
