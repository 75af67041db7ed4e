import { screen } from '@testing-library/react-native'
import { createTestBusiness } from '../support/builders'
import { openSection } from '../support/interactions'
import { createTestInvoice, getRelativeDay } from '../support/invoices'
import { launchIntoBusiness } from '../support/TestPhone'

it('lists a sent invoice that was due yesterday as overdue', async () => {
  const business = await createTestBusiness()
  await createTestInvoice(business, { status: 'sent', dueDate: getRelativeDay(-1) })
  await launchIntoBusiness(business.owner)

  await openSection('Sales', 'Invoices')

  expect(await screen.findByRole('button', { name: 'Invoice INV-0001' })).toHaveTextContent(
    /Overdue/,
  )
})
