import { screen } from '@testing-library/react-native'
import { createTestBusiness } from '../support/builders'
import { fillField, openSection, pressControl } from '../support/interactions'
import { fillInvoiceLine } from '../support/invoiceScreens'
import { createTestMember } from '../support/members'
import { launchIntoBusiness } from '../support/TestPhone'

it('totals 2 × 10.00 and 1 × 5.00 at 20 % as 30.00, while typing and once saved', async () => {
  const business = await createTestBusiness()
  await createTestMember(business, { name: 'Maria Member' })
  await launchIntoBusiness(business.owner)
  await openSection('Sales', 'Invoices')

  await pressControl('Create an invoice')
  await pressControl('Member')
  await pressControl('Maria Member')
  await fillInvoiceLine(1, 'Mug', '2', '10.00')
  await pressControl('Add line')
  await fillInvoiceLine(2, 'Coaster', '1', '5.00')
  await fillField('Tax (%)', '20')
  expect(screen.getByLabelText('Total: $30.00')).toBeOnTheScreen()
  await pressControl('Save')

  expect(await screen.findByRole('heading', { name: 'INV-0001' })).toBeOnTheScreen()
  expect(screen.getByLabelText('Total: $30.00')).toBeOnTheScreen()
})
