import type { Business } from '@domain/core/tenancy/business'
import { getDay } from '@domain/core/values/time'
import { listUncreditedTaxGroups } from '@domain/invoices/balance'
import type { CreditNote, Invoice, TaxGroup } from '@domain/invoices/records'
import { calculateTaxGroups, negateTaxGroup, sumTaxGroups } from '@domain/invoices/totals'
import type { Order } from '@domain/orders/records'

/**
 * One dated event. It holds no status or balance, so a later event cannot change it. The amounts of
 * a refund, a repayment, a credit note and a void are negative.
 */
export interface LedgerEntry {
  date: string
  type: 'Sale' | 'Refund' | 'Invoice' | 'Payment' | 'Repayment' | 'Credit note' | 'Void'
  number: string | null
  /** The number of a credit note's invoice, or of an invoice's order. */
  relatedNumber?: string | null
  customerName: string
  currency: string
  /** Null if it is unknown or does not apply. */
  tax: number | null
  total: number
  taxGroups?: TaxGroup[]
}

type EntrySubject = Pick<LedgerEntry, 'number' | 'customerName' | 'currency'>

function describeOrder({ reference, customerName, currency }: Order): EntrySubject {
  return { number: reference, customerName, currency }
}

function describeInvoice(invoice: Invoice, { currency }: Business): EntrySubject {
  return {
    number: invoice.number,
    customerName: invoice.billingName || invoice.customerName,
    currency,
  }
}

function describeAmounts(taxGroups: TaxGroup[]): Pick<LedgerEntry, 'tax' | 'total' | 'taxGroups'> {
  const { tax, total } = sumTaxGroups(taxGroups)
  return { tax, total, taxGroups }
}

export function listSaleEntries(order: Order, { timeZone }: Business): LedgerEntry[] {
  const { paidAt, isTest, tax, total } = order
  if (paidAt === null || isTest) return []
  return [{ ...describeOrder(order), date: getDay(paidAt, timeZone), type: 'Sale', tax, total }]
}

export function listRefundEntries(order: Order, { timeZone }: Business): LedgerEntry[] {
  if (order.isTest) return []
  return order.refunds
    .filter(({ amount }) => amount > 0)
    .map(({ refundedAt, amount, tax }) => ({
      ...describeOrder(order),
      date: getDay(refundedAt, timeZone),
      type: 'Refund',
      tax: order.tax === 0 ? 0 : tax && -tax,
      total: -amount,
    }))
}

export function listInvoiceEntries(
  invoice: Invoice,
  business: Business,
  order?: Order,
): LedgerEntry[] {
  if (invoice.issueDate === null) return []
  return [
    {
      ...describeInvoice(invoice, business),
      ...describeAmounts(calculateTaxGroups(invoice.lines, invoice.taxPercent)),
      date: invoice.issueDate,
      type: 'Invoice',
      relatedNumber: order?.reference,
    },
  ]
}

export function listPaymentEntries(invoice: Invoice, business: Business): LedgerEntry[] {
  return invoice.payments.map(({ date, amount }) => ({
    ...describeInvoice(invoice, business),
    date,
    type: amount < 0 ? 'Repayment' : 'Payment',
    tax: null,
    total: amount,
  }))
}

/** Reverses what the invoice's credit notes have not. A draft was never counted. */
export function listVoidEntries(invoice: Invoice, business: Business): LedgerEntry[] {
  if (invoice.issueDate === null || invoice.voidDate === null) return []
  return [
    {
      ...describeInvoice(invoice, business),
      ...describeAmounts(listUncreditedTaxGroups(invoice).map(negateTaxGroup)),
      date: invoice.voidDate,
      type: 'Void',
    },
  ]
}

export function createCreditNoteEntry(
  creditNote: CreditNote,
  invoice: Invoice,
  business: Business,
): LedgerEntry {
  return {
    ...describeInvoice(invoice, business),
    ...describeAmounts(creditNote.taxGroups.map(negateTaxGroup)),
    date: creditNote.issueDate,
    type: 'Credit note',
    number: creditNote.number,
    relatedNumber: invoice.number,
  }
}
