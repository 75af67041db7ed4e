import {
  calculateLiveTotals,
  createEmptyFormValues,
  getInvoiceFormSchema,
} from './invoiceFormValues'

const VALID_LINE = { name: 'Mug', qty: '2', unitPrice: '10.00' }

function parseForm(overrides) {
  const values = { ...createEmptyFormValues('member', '2027-01-31'), lines: [VALID_LINE] }
  return getInvoiceFormSchema('USD').safeParse({ ...values, ...overrides })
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
  ['qty', '0', 'Enter at least 1'],
  ['qty', '', 'Enter a whole number'],
  ['qty', '1,000', 'Enter a whole number'],
  ['unitPrice', '-1', 'The amount cannot be negative'],
])('refuses a line with %s %p with "%s"', (field, value, message) => {
  const { error } = parseForm({ lines: [{ ...VALID_LINE, [field]: value }] })
  expect(error.issues).toMatchObject([{ path: ['lines', 0, field], message }])
})

it('leaves an unfinished line out of the live totals', () => {
  const lines = [VALID_LINE, { name: '', qty: '1', unitPrice: '' }]
  expect(calculateLiveTotals(lines, '7,5', 'USD')).toEqual({
    subtotal: 2000,
    tax: 150,
    total: 2150,
  })
})
