import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { requireExpectedValues } from '@domain/core/commands/expectations'
import { Refusal } from '@domain/core/refusal'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { amountSchema, formatMoney } from '@domain/core/values/money'
import { daySchema } from '@domain/core/values/time'
import { calculateAmountOwedToCustomer, findPaymentError, findRepaymentError } from './balance'
import {
  defineInvoiceCommand,
  invoicePayloadSchema,
  requireExpectedInvoice,
} from './defineInvoiceCommand'
import { FINAL_PAYMENT_ID, invoiceCollection, type Invoice, type InvoicePayment } from './records'
import { getInvoiceForOperation, getToday, refuseOnError } from './status'
import { closeAsPaid, closeIfSettled } from './transitions'

const MAX_PAYMENT_COUNT = 60

export const paymentAmountSchema = amountSchema.min(1, 'Enter an amount above zero')

const paymentPayloadSchema = invoicePayloadSchema.extend({
  paymentId: newIdSchema,
  amount: paymentAmountSchema,
  date: daySchema,
})

/** A payment on a draft is a deposit, which the invoice then shows when it is sent. */
export const recordInvoicePayment = defineInvoiceCommand({
  type: 'recordInvoicePayment',
  title: 'Record invoice payment',
  payloadSchema: paymentPayloadSchema,
  apply(payload, { records }) {
    const { invoiceId, paymentId, amount, date } = payload
    const { currency } = records.getBusiness()
    const invoice = getInvoiceForOperation(records, invoiceId, 'changePayments')
    requireNewPayment(invoice, paymentId)
    requireExpectedInvoice(payload, invoice, currency)
    refuseOnError(findPaymentError(invoice, amount, currency))
    if (amount < invoice.amountDue) requirePaymentCapacity(invoice)
    addPayment(records, invoice, { id: paymentId, amount, date })
  },
})

/** Records that the business paid back what it owed after a credit note or a void. */
export const recordInvoiceRepayment = defineInvoiceCommand({
  type: 'recordInvoiceRepayment',
  title: 'Record invoice repayment',
  payloadSchema: paymentPayloadSchema.extend({ expectedAmountOwed: amountSchema.optional() }),
  apply(payload, { records }) {
    const { invoiceId, paymentId, amount, date } = payload
    const { currency } = records.getBusiness()
    const invoice = records.get(invoiceCollection, invoiceId)
    const owedAmount = calculateAmountOwedToCustomer(invoice)
    requireNewPayment(invoice, paymentId)
    requireExpectedValues(payload, 'What you owe this customer changed in the meantime.', {
      expectedAmountOwed: {
        label: 'Owed to the customer',
        text: formatMoney(owedAmount, currency),
        value: owedAmount,
      },
    })
    refuseOnError(findRepaymentError(invoice, amount, currency))
    if (amount < owedAmount) requirePaymentCapacity(invoice)
    addPayment(records, invoice, { id: paymentId, amount: -amount, date })
  },
})

/** Records a payment of all that is due. */
export const markInvoicePaid = defineInvoiceCommand({
  type: 'markInvoicePaid',
  title: 'Mark invoice as paid',
  payloadSchema: invoicePayloadSchema.extend({ date: daySchema.optional() }),
  apply(payload, { records }) {
    const { invoiceId, date = getToday(records) } = payload
    const invoice = getInvoiceForOperation(records, invoiceId, 'markPaid')
    requireExpectedInvoice(payload, invoice, records.getBusiness().currency)
    if (invoice.amountDue === 0) closeAsPaid(records, invoiceId, date)
    else addPayment(records, invoice, { id: FINAL_PAYMENT_ID, amount: invoice.amountDue, date })
  },
})

/** Corrects a mistake. Of a paid or void invoice, only a repayment can be removed. */
export const removeInvoicePayment = defineInvoiceCommand({
  type: 'removeInvoicePayment',
  title: 'Remove invoice payment',
  payloadSchema: invoicePayloadSchema.extend({ paymentId: idSchema }),
  apply({ invoiceId, paymentId }, { records }) {
    const invoice = records.get(invoiceCollection, invoiceId)
    const payment = invoice.payments.find(({ id }) => id === paymentId)
    if (!payment) return
    if (payment.amount > 0) getInvoiceForOperation(records, invoiceId, 'changePayments')
    const payments = invoice.payments.filter(({ id }) => id !== paymentId)
    records.update(invoiceCollection, invoiceId, { payments })
  },
})

function requireNewPayment({ payments }: Invoice, paymentId: string): void {
  if (payments.some(({ id }) => id === paymentId)) {
    throw new Refusal('already-exists', 'This payment is already recorded.')
  }
}

function requirePaymentCapacity({ payments }: Invoice): void {
  if (payments.length >= MAX_PAYMENT_COUNT) {
    refuseOnError(`An invoice can have at most ${MAX_PAYMENT_COUNT} partial payments.`)
  }
}

function addPayment(records: ChangeSet, invoice: Invoice, payment: InvoicePayment): void {
  const payments = [
    ...invoice.payments.filter(({ date }) => date <= payment.date),
    payment,
    ...invoice.payments.filter(({ date }) => date > payment.date),
  ]
  closeIfSettled(records, records.update(invoiceCollection, invoice.id, { payments }))
}
