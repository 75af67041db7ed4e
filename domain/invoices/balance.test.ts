import fc from 'fast-check'
import { applyCommand } from '@domain/core/commands/applyCommand'
import { ChangeSet } from '@domain/core/commands/ChangeSet'
import { buildInvoice } from '@test/support/invoices'
import { calculateAmountOwedToCustomer, getInvoiceOnDay } from './balance'
import { invoiceCommands } from './commands'
import { invoiceCollection } from './records'

const BUSINESS = { id: 'shop', currency: 'USD', timeZone: 'UTC' }
const COASTER = { name: 'Coaster', qty: 1, unitPrice: 500 }

const createPaymentCall = (amount, date = '2027-01-05') => [
  'recordInvoicePayment',
  { amount, date },
]
const createRepaymentCall = (amount, fields) => [
  'recordInvoiceRepayment',
  { amount, date: '2027-02-01', ...fields },
]
const createCreditCall = (...lines) => ['createCreditNote', { lines }]
const VOIDED_DEPOSIT_CALLS = [createPaymentCall(1000), ['voidInvoice']]

/** Applies `calls` on 2027-02-01 to a sent invoice of 30.00, and returns the result. */
function applyCalls(calls, overrides = {}) {
  const storedRecords = [BUSINESS, buildInvoice({ id: 'invoice', ...overrides })]
  const records = new ChangeSet('shop', Date.UTC(2027, 1, 1), (_, id) =>
    storedRecords.find((record) => record.id === id),
  )
  for (const [index, [type, fields]] of calls.entries()) {
    const command = invoiceCommands.find((candidate) => candidate.type === type)
    const ids = {
      invoiceId: 'invoice',
      paymentId: `payment${index}`,
      creditNoteId: `credit${index}`,
    }
    const payload = command.payloadSchema.parse({ ...ids, ...fields })
    applyCommand({ command, payload, businessId: 'shop', userId: 'olive' }, records)
  }
  return records.get(invoiceCollection, 'invoice')
}

it.each([
  ['a partial payment', [createPaymentCall(1000)], 'sent', 2000, null],
  ['a credit note', [createCreditCall(COASTER)], 'sent', 2400, null],
  [
    'a credit at another rate',
    [createCreditCall({ ...COASTER, taxPercent: 0 })],
    'sent',
    2500,
    null,
  ],
  [
    'payments of the total',
    [createPaymentCall(1000, '2027-01-20'), createPaymentCall(2000)],
    'paid',
    0,
    '2027-01-20',
  ],
  [
    'a credit of the rest',
    [createPaymentCall(2400), createCreditCall(COASTER)],
    'paid',
    0,
    '2027-02-01',
  ],
  [
    'Mark as paid with a date',
    [['markInvoicePaid', { date: '2027-01-09' }]],
    'paid',
    0,
    '2027-01-09',
  ],
  [
    'a removed payment',
    [createPaymentCall(1000), ['removeInvoicePayment', { paymentId: 'payment0' }]],
    'sent',
    3000,
    null,
  ],
])('derives the balance after %s', (_, calls, status, amountDue, paidDate) => {
  expect(applyCalls(calls)).toMatchObject({ status, amountDue, paidDate })
})

it('marks as paid with a payment of only the rest', () => {
  const { payments } = applyCalls([createPaymentCall(1000), ['markInvoicePaid']])

  expect(payments).toMatchObject([{ amount: 1000 }, { amount: 2000, date: '2027-02-01' }])
})

it('issues a draft that deposits have covered as paid', () => {
  const calls = [createPaymentCall(3000), ['markInvoiceSent']]

  expect(applyCalls(calls, { status: 'draft' })).toMatchObject({
    status: 'paid',
    paidDate: '2027-01-05',
  })
})

it('issues a draft with a total of zero as sent', () => {
  const draft = { status: 'draft', lines: [{ ...COASTER, unitPrice: 0 }] }

  expect(applyCalls([['markInvoiceSent']], draft).status).toBe('sent')
})

it.each([
  ['Only $20.00 is still due', [createPaymentCall(1000), createPaymentCall(2001)]],
  [
    'At most $24.00 of this invoice can still be credited',
    [createCreditCall(COASTER), createCreditCall({ ...COASTER, qty: 5 })],
  ],
  [
    'This payment is already recorded.',
    [
      createPaymentCall(1),
      ['recordInvoicePayment', { paymentId: 'payment0', amount: 1, date: '2027-01-05' }],
    ],
  ],
  [
    'This invoice has a payment or a credit note',
    [createPaymentCall(1), ['voidInvoice'], ['deleteInvoice']],
  ],
  ['This invoice has a payment or a credit note', [createCreditCall(COASTER), ['deleteInvoice']]],
  [
    'This invoice is already paid',
    [createPaymentCall(3000), ['removeInvoicePayment', { paymentId: 'payment0' }]],
  ],
  ['You owe only $10.00', [...VOIDED_DEPOSIT_CALLS, createRepaymentCall(1001)]],
  ['You owe only $0.00', [createPaymentCall(1000), createRepaymentCall(1)]],
  [
    'What you owe this customer changed',
    [
      ...VOIDED_DEPOSIT_CALLS,
      createRepaymentCall(400),
      createRepaymentCall(400, { expectedAmountOwed: 1000 }),
    ],
  ],
  ['This invoice is void', [['voidInvoice'], createCreditCall(COASTER)]],
  [
    'changed in the meantime',
    [createPaymentCall(1000), ['markInvoicePaid', { expectedAmountDue: 3000 }]],
  ],
  [
    'changed in the meantime',
    [createPaymentCall(1000), ['voidInvoice', { expectedAmountDue: 3000 }]],
  ],
  [
    'Someone else credited',
    [
      createCreditCall(COASTER),
      ['createCreditNote', { lines: [COASTER], expectedAmountCredited: 0 }],
    ],
  ],
])('refuses with "%s" (case %#)', (expectedMessage, calls) => {
  expect(() => applyCalls(calls)).toThrow(expectedMessage)
})

it('refuses to lower a draft’s total below its deposit', () => {
  const calls = [createPaymentCall(1000), ['updateInvoice', { changes: { lines: [COASTER] } }]]

  expect(() => applyCalls(calls, { status: 'draft' })).toThrow('less than the $10.00 already paid')
})

it.each([
  ['the payments of a void invoice', VOIDED_DEPOSIT_CALLS, 1000],
  ['the rest after a repayment', [...VOIDED_DEPOSIT_CALLS, createRepaymentCall(400)], 600],
  [
    'a repayment that was removed',
    [
      ...VOIDED_DEPOSIT_CALLS,
      createRepaymentCall(1000),
      ['removeInvoicePayment', { paymentId: 'payment2' }],
    ],
    1000,
  ],
  [
    'only the second credit after the first was repaid',
    [
      ['markInvoicePaid'],
      createCreditCall(COASTER),
      createRepaymentCall(600),
      createCreditCall(COASTER),
    ],
    600,
  ],
  ['the credit on a paid invoice', [['markInvoicePaid'], createCreditCall(COASTER)], 600],
  ['nothing of a part-paid invoice', [createPaymentCall(1000), createCreditCall(COASTER)], 0],
])('owes the customer %s', (_, calls, expectedAmount) => {
  expect(calculateAmountOwedToCustomer(applyCalls(calls))).toBe(expectedAmount)
})

it('keeps the paid date of an invoice after a repayment', () => {
  const calls = [createPaymentCall(3000), createCreditCall(COASTER), createRepaymentCall(600)]

  expect(applyCalls(calls)).toMatchObject({
    paidDate: '2027-01-05',
    amountPaid: 2400,
    amountDue: 0,
  })
})

it('leaves later payments and credit notes out of an invoice on an earlier day', () => {
  const invoice = applyCalls([
    createPaymentCall(1000),
    createCreditCall(COASTER),
    ['markInvoicePaid'],
  ])

  expect(getInvoiceOnDay(invoice, '2027-01-31')).toMatchObject({ status: 'sent', amountDue: 2000 })
})

it('credits exactly the total when every line gets a credit note of its own', () => {
  const lineArbitrary = fc.record({
    name: fc.constant('Item'),
    qty: fc.integer({ min: 1, max: 9 }),
    unitPrice: fc.integer({ min: 10, max: 9999 }),
    taxPercent: fc.constantFrom(0, 7, 9.975),
  })
  fc.assert(
    fc.property(fc.array(lineArbitrary, { minLength: 1, maxLength: 8 }), (lines) => {
      const invoice = applyCalls(
        lines.map((line) => createCreditCall(line)),
        { lines },
      )
      expect(invoice.amountCredited).toBe(invoice.total)
    }),
    { seed: 17, numRuns: 300 },
  )
})
