import { calculateInvoiceTotals } from '@domain/invoices/totals'
import {
  createEmptyFormValues,
  createInvoiceFormSchema,
  parsePartialAmounts,
} from './invoiceFormValues'

const VALID_LINE = { name: 'Mug', qty: '2', unitPrice: '10.00' }

function parseForm(overrides, memberFields = {}) {
  const member = { name: 'Maria', company: '', billingAddress: '', taxId: '', ...memberFields }
  const values = { ...createEmptyFormValues('member', '2027-01-31'), lines: [VALID_LINE] }
  return createInvoiceFormSchema('USD', () => member).safeParse({ ...values, ...overrides })
}

it.each([
  ['9.975', 9.975],
  ['9,975', 9.975],
  ['20 %', 20],
  ['', 0],
])('reads the tax %p as %d', (taxPercent, expectedPercent) => {
  expect(parseForm({ taxPercent }).data.taxPercent).toBe(expectedPercent)
})

it.each([
  ['memberId', null, 'Choose a member'],
  ['taxPercent', '100.01', 'Tax can be at most 100%'],
  ['taxPercent', '-1', 'Tax cannot be negative'],
  ['taxPercent', '1e1', 'Enter a percentage such as 20 or 7.5'],
  ['taxPercent', '7.12345', 'Use at most 4 decimals'],
])('refuses %s %p with "%s"', (field, value, message) => {
  expect(parseForm({ [field]: value }).error.issues).toMatchObject([{ path: [field], message }])
})

it.each([
  ['name', ' ', 'Describe the item'],
  ['name', 'Mug 🎁', 'The PDF cannot print “🎁”. Use another spelling.'],
  ['taxPercent', '101', 'Tax can be at most 100%'],
  ['qty', '0', 'Enter at least 1'],
  ['qty', '', 'Enter a whole number'],
  ['qty', '1,000', 'Enter a whole number'],
  ['unitPrice', '-1', 'The amount cannot be negative'],
])('refuses a line with %s %p with "%s"', (field, value, message) => {
  const { error } = parseForm({ lines: [{ ...VALID_LINE, [field]: value }] })
  expect(error.issues).toMatchObject([{ path: ['lines', 0, field], message }])
})

it('tells a line’s own rate of 0 from no own rate', () => {
  const lines = ['0', ' ', undefined].map((taxPercent) => ({ ...VALID_LINE, taxPercent }))
  expect(parseForm({ lines }).data.lines).toStrictEqual([
    { name: 'Mug', qty: 2, unitPrice: 1000, taxPercent: 0 },
    { name: 'Mug', qty: 2, unitPrice: 1000 },
    { name: 'Mug', qty: 2, unitPrice: 1000 },
  ])
})

it.each([
  ['name', 'billingName'],
  ['company', 'billingAddress'],
])('asks for another spelling of the member’s unprintable %s in %s', (memberField, field) => {
  expect(parseForm({}, { [memberField]: 'דן' }).error.issues).toMatchObject([
    { path: [field], message: 'The PDF cannot print “ד ן”. Use another spelling.' },
  ])
})

it('accepts another spelling of the member’s unprintable name', () => {
  expect(parseForm({ billingName: 'Dan' }, { name: 'דן' }).data.billingName).toBe('Dan')
})

it('leaves an unfinished line out of the live totals', () => {
  const lines = [VALID_LINE, { name: '', qty: '1', unitPrice: '' }]
  const amounts = parsePartialAmounts({ lines, taxPercent: '7,5' }, 'USD')
  expect(calculateInvoiceTotals(amounts.lines, amounts.taxPercent)).toEqual({
    subtotal: 2000,
    tax: 150,
    total: 2150,
  })
})
