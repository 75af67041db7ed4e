import { defineQuery } from '@domain/core/query/defineQuery'
import { creditNoteCollection, invoiceCollection } from '@domain/invoices/records'
import { orderCollection } from '@domain/orders/records'

export const paidOrdersQuery = defineQuery(orderCollection, {
  where: { paidAt: 'between' },
  orderBy: ['paidAt', 'asc'],
})

/** The orders that can have a refund in a period: placed by its end, and refunded since its start. */
export const refundedOrdersQuery = defineQuery(orderCollection, {
  where: { lastRefundedAt: '>=', placedAt: '<=' },
  orderBy: ['lastRefundedAt', 'asc'],
})

/** The invoices whose span of payments overlaps a period. */
export const invoicesWithPaymentsQuery = defineQuery(invoiceCollection, {
  where: { lastPaymentDate: '>=', firstPaymentDate: '<=' },
  orderBy: ['lastPaymentDate', 'asc'],
})

export const voidedInvoicesQuery = defineQuery(invoiceCollection, {
  where: { voidDate: 'between' },
  orderBy: ['voidDate', 'asc'],
})

export const issuedCreditNotesQuery = defineQuery(creditNoteCollection, {
  where: { issueDate: 'between' },
  orderBy: ['issueDate', 'asc'],
})
