import { evaluateQuery } from '@domain/core/query/evaluateQuery'
import { getInvoiceStatus } from '@domain/invoices/status'
import { createInvoiceFilterQuery } from './invoiceFilters'

const TODAY = '2027-03-15'
const INVOICES = [
  { id: 'markedOverdue', status: 'overdue', dueDate: '2027-03-01' },
  { id: 'dueYesterday', status: 'sent', dueDate: '2027-03-14' },
  { id: 'dueToday', status: 'sent', dueDate: '2027-03-15' },
  { id: 'draft', status: 'draft', dueDate: '2027-03-01' },
  { id: 'paid', status: 'paid', dueDate: '2027-03-01' },
  { id: 'void', status: 'void', dueDate: '2027-03-01' },
].map((invoice) => ({ ...invoice, businessId: 'shop' }))

it('derives overdue only for an unpaid invoice that was due before today', () => {
  expect(INVOICES.map((invoice) => getInvoiceStatus(invoice, TODAY))).toEqual([
    'overdue',
    'overdue',
    'sent',
    'draft',
    'paid',
    'void',
  ])
})

it.each([
  ['unpaid', ['markedOverdue', 'dueYesterday', 'dueToday']],
  ['overdue', ['markedOverdue', 'dueYesterday']],
  ['sent', ['dueToday']],
  ['draft', ['draft']],
  ['paid', ['paid']],
  ['void', ['void']],
])('lists under %s the invoices %j', (filter, expectedIds) => {
  const matches = evaluateQuery(createInvoiceFilterQuery('shop', filter, TODAY), INVOICES)
  expect(matches.map(({ id }) => id)).toEqual(expectedIds)
})
