import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { Refusal } from '@domain/core/refusal'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { amountSchema } from '@domain/core/values/money'
import { daySchema } from '@domain/core/values/time'
import { findPaymentError } from './balance'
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

/** A payment on a draft is a deposit, which the invoice then shows when it is sent. */
export const recordInvoicePayment = defineInvoiceCommand({
  type: 'recordInvoicePayment',
  title: 'Record invoice payment',
  payloadSchema: invoicePayloadSchema.extend({
    paymentId: newIdSchema,
    amount: paymentAmountSchema,
    date: daySchema,
  }),
  apply(payload, { records }) {
    const { invoiceId, paymentId, amount, date } = payload
    const { currency } = records.getBusiness()
    const invoice = getInvoiceForOperation(records, invoiceId, 'changePayments')
    if (invoice.payments.some(({ id }) => id === paymentId)) {
      throw new Refusal('already-exists', 'This payment is already recorded.')
    }
    requireExpectedInvoice(payload, invoice, currency)
    refuseOnError(findPaymentError(invoice, amount, currency))
    if (invoice.payments.length >= MAX_PAYMENT_COUNT && amount < invoice.amountDue) {
      refuseOnError(`An invoice can have at most ${MAX_PAYMENT_COUNT} partial payments.`)
    }
    addPayment(records, invoice, { id: paymentId, amount, date })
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

/** Corrects a mistake, for as long as the invoice is not paid or void. */
export const removeInvoicePayment = defineInvoiceCommand({
  type: 'removeInvoicePayment',
  title: 'Remove invoice payment',
  payloadSchema: invoicePayloadSchema.extend({ paymentId: idSchema }),
  apply({ invoiceId, paymentId }, { records }) {
    const invoice = getInvoiceForOperation(records, invoiceId, 'changePayments')
    const payments = invoice.payments.filter(({ id }) => id !== paymentId)
    records.update(invoiceCollection, invoiceId, { payments })
  },
})

function addPayment(records: ChangeSet, invoice: Invoice, payment: InvoicePayment): void {
  const payments = [
    ...invoice.payments.filter(({ date }) => date <= payment.date),
    payment,
    ...invoice.payments.filter(({ date }) => date > payment.date),
  ]
  closeIfSettled(records, records.update(invoiceCollection, invoice.id, { payments }))
}
