import { screen } from '@testing-library/react-native'
import { insertStoredRecords } from '@dev/client/database'
import { invoiceCollection } from '@domain/invoices/records'
import { createTestBusiness } from '../support/builders'
import { fillField, openSection, pressControl } from '../support/interactions'
import { buildInvoice } from '../support/invoices'
import { launchIntoBusiness } from '../support/TestPhone'

const INVOICES = [
  { number: 'INV-0001', status: 'overdue', dueDate: '2020-01-01' },
  { number: 'INV-0002', status: 'sent', dueDate: '2020-01-02' },
  {
    number: 'INV-0003',
    status: 'sent',
    payments: [{ id: 'deposit', amount: 1000, date: '2026-12-20' }],
  },
  { number: 'INV-0004', status: 'draft' },
  {
    number: 'INV-0005',
    status: 'paid',
    delivery: {
      kind: 'invoice',
      status: 'failed',
      recipient: 'typo@example.com',
      error: 'No such mailbox.',
      date: '2027-01-01',
    },
  },
  { number: 'INV-0006', status: 'void', customerName: 'Chloé Lefèvre' },
]

function listShownNumbers() {
  return screen.queryAllByText(/^INV-\d+$/).map(({ props }) => props.children)
}

beforeEach(async () => {
  const business = await createTestBusiness()
  await insertStoredRecords(
    invoiceCollection,
    INVOICES.map((fields) => buildInvoice({ businessId: business.id, ...fields })),
  )
  await launchIntoBusiness(business.owner)
})

it('opens exactly the invoices that the dashboard’s unpaid card adds up', async () => {
  await screen.findByText('$80.00')

  await pressControl(/^Unpaid invoices/)

  await screen.findByLabelText('3 invoices: $80.00')
  await screen.findByText('INV-0003')
  expect(listShownNumbers()).toEqual(['INV-0001', 'INV-0002', 'INV-0003'])
})

it('lists an invoice as overdue whether or not the schedule has marked it', async () => {
  await openSection('Sales', 'Invoices')

  await pressControl('Overdue', 'radio')

  await screen.findByLabelText('2 invoices: $60.00')
  expect(listShownNumbers()).toEqual(['INV-0001', 'INV-0002'])
})

it.each([
  ['INV-0003', /\$20\.00.*due of \$30\.00/],
  ['INV-0005', /Email failed/],
])('shows on the row of %s the text %s', async (number, expectedText) => {
  await openSection('Sales', 'Invoices')

  expect(await screen.findByRole('button', { name: `Invoice ${number}` })).toHaveTextContent(
    expectedText,
  )
})

it('finds an invoice by its customer', async () => {
  await openSection('Sales', 'Invoices')

  await fillField('Search invoices', 'lefevre')

  await screen.findByText('INV-0006')
  expect(listShownNumbers()).toEqual(['INV-0006'])
})
