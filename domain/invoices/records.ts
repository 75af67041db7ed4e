import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { sellerDetailsSchema } from '@domain/core/tenancy/business'
import { lineSchema } from '@domain/core/values/lines'
import { customerFields } from '@domain/members/records'

export const invoiceStatusSchema = z.enum(['draft', 'sent', 'paid', 'overdue', 'void'])
export type InvoiceStatus = z.infer<typeof invoiceStatusSchema>

const invoiceSellerSchema = sellerDetailsSchema.extend({ email: z.string() })
export type InvoiceSeller = z.infer<typeof invoiceSellerSchema>

/** A line without `taxPercent` has the rate of its invoice. */
const storedLineSchema = lineSchema.extend({ taxPercent: z.number().optional() })
export type InvoiceLine = z.infer<typeof storedLineSchema>

const taxGroupSchema = z.object({ taxPercent: z.number(), subtotal: z.int(), tax: z.int() })
/** The sum of the lines that share a rate, and the tax on it. */
export type TaxGroup = z.infer<typeof taxGroupSchema>

/** A negative `amount` is a repayment to the customer. */
const paymentSchema = z.object({ id: z.string(), amount: z.int(), date: z.string() })
export type InvoicePayment = z.infer<typeof paymentSchema>

/** The payment that "Mark as paid" records. An id from a client cannot contain the dot. */
export const FINAL_PAYMENT_ID = 'payment.final'

/** What an invoice stores of each of its credit notes. */
const creditSchema = z.object({
  id: z.string(),
  date: z.string(),
  amount: z.int(),
  taxGroups: z.array(taxGroupSchema),
})

const invoiceDeliverySchema = z.object({
  /** Counts the invoice's mails. */
  number: z.int().default(1),
  kind: z.enum(['invoice', 'reminder', 'creditNote']),
  creditNoteId: z.string().nullable().default(null),
  status: z.enum(['sending', 'sent', 'failed', 'cancelled']),
  /** True while the job passes the mail to the mail server, so that it cannot be cancelled. */
  isTransmitting: z.boolean().default(false),
  recipient: z.string(),
  authorId: z.string().nullable().default(null),
  error: z.string().nullable(),
  /** The day on which the mail was requested. */
  date: z.string(),
})
export type InvoiceDelivery = z.infer<typeof invoiceDeliverySchema>

const storedInvoiceSchema = businessRecordSchema.extend({
  /** Null until the server has allocated it. */
  number: z.string().nullable(),
  ...customerFields,
  /** If not empty, it is printed in place of `customerName`. */
  billingName: z.string().default(''),
  billingAddress: z.string().default(''),
  orderId: z.string().nullable().default(null),
  lines: z.array(storedLineSchema),
  taxPercent: z.number(),
  subtotal: z.int(),
  tax: z.int(),
  total: z.int(),
  notes: z.string().default(''),
  dueDate: z.string(),
  status: invoiceStatusSchema,
  /** The day on which it was sent. Like every date here, a day of the business's time zone. */
  issueDate: z.string().nullable().default(null),
  paidDate: z.string().nullable().default(null),
  voidDate: z.string().nullable().default(null),
  /** The seller's details on `issueDate`. */
  seller: invoiceSellerSchema.nullable().default(null),
  /** The latest mail to the customer. */
  delivery: invoiceDeliverySchema.nullable().default(null),
  /** In the order of their dates. */
  payments: z.array(paymentSchema).default([]),
  credits: z.array(creditSchema).default([]),
  // `deriveBalance` sets the remaining fields. They are stored for queries and sums.
  amountPaid: z.int().default(0),
  amountCredited: z.int().default(0),
  amountDue: z.int().default(0),
  firstPaymentDate: z.string().nullable().default(null),
  lastPaymentDate: z.string().nullable().default(null),
})
export type Invoice = z.infer<typeof storedInvoiceSchema>

export function deriveBalance(invoice: Invoice): Invoice {
  const payments = listPayments(invoice)
  const amountPaid = payments.reduce((sum, { amount }) => sum + amount, 0)
  const amountCredited = invoice.credits.reduce((sum, { amount }) => sum + amount, 0)
  const isClosed = invoice.status === 'paid' || invoice.status === 'void'
  return {
    ...invoice,
    payments,
    amountPaid,
    amountCredited,
    amountDue: isClosed ? 0 : Math.max(0, invoice.total - amountPaid - amountCredited),
    firstPaymentDate: payments[0]?.date ?? null,
    lastPaymentDate: payments.at(-1)?.date ?? null,
  }
}

/** An invoice that was paid before payments were stored has one payment of its total. */
function listPayments({ payments, credits, total, paidDate }: Invoice): InvoicePayment[] {
  const isImplied = paidDate !== null && total > 0 && payments.length + credits.length === 0
  return isImplied ? [{ id: FINAL_PAYMENT_ID, amount: total, date: paidDate }] : payments
}

export const invoiceCollection = defineCollection({
  name: 'invoices',
  noun: 'invoice',
  schema: storedInvoiceSchema.overwrite(deriveBalance),
  getSearchFields: ({ number, customerName, customerEmail, billingName }) => [
    number,
    // Lets a search for 12 find INV-0012.
    number && number.replace(/^(?:.*\D)?0*/, ''),
    customerName,
    customerEmail,
    billingName || null,
  ],
})

/** Its parties are those of its invoice, which cannot be deleted once it has a credit note. */
export const creditNoteCollection = defineCollection({
  name: 'creditNotes',
  noun: 'credit note',
  schema: businessRecordSchema.extend({
    /** Null until the server has allocated it. */
    number: z.string().nullable(),
    invoiceId: z.string(),
    issueDate: z.string(),
    lines: z.array(storedLineSchema),
    taxGroups: z.array(taxGroupSchema),
    subtotal: z.int(),
    tax: z.int(),
    total: z.int(),
    reason: z.string().default(''),
  }),
})
export type CreditNote = RecordOf<typeof creditNoteCollection>
