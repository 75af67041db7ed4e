import { defineGlobalQuery, defineQuery } from '@domain/core/query/defineQuery'
import { creditNoteCollection, invoiceCollection } from './records'

export const invoicesQuery = defineQuery(invoiceCollection, {
  optional: { status: '==' },
  orderBy: ['createdAt', 'desc'],
})

export const invoicesByDueDateQuery = defineQuery(invoiceCollection, {
  where: { status: 'in' },
  optional: { dueDate: '<' },
  orderBy: ['dueDate', 'asc'],
  sum: 'amountDue',
  clockField: 'dueDate',
})

export const invoicesDueFromQuery = defineQuery(invoiceCollection, {
  where: { status: 'in', dueDate: '>=' },
  orderBy: ['dueDate', 'asc'],
  sum: 'amountDue',
  clockField: 'dueDate',
})

export const allInvoicesDueBeforeQuery = defineGlobalQuery(invoiceCollection, {
  where: { status: '==', dueDate: '<' },
  orderBy: ['dueDate', 'asc'],
})

export const memberInvoicesQuery = defineQuery(invoiceCollection, {
  where: { memberId: '==', status: 'in' },
  orderBy: ['amountPaid', 'asc'],
  sum: 'amountPaid',
})

export const invoiceCreditNotesQuery = defineQuery(creditNoteCollection, {
  where: { invoiceId: '==' },
  orderBy: ['createdAt', 'asc'],
})

export const orderInvoicesQuery = defineQuery(invoiceCollection, {
  where: { orderId: '==' },
  orderBy: ['createdAt', 'asc'],
})
