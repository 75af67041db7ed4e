import { defineQuery } from '@domain/core/query/defineQuery'
import { invoiceCollection } from '@domain/invoices/records'
import { memberCollection } from '@domain/members/records'
import { orderCollection } from '@domain/orders/records'

export const memberExportQuery = defineQuery(memberCollection, {
  optional: { createdAt: 'between' },
  orderBy: ['createdAt', 'asc'],
})

export const orderExportQuery = defineQuery(orderCollection, {
  optional: { placedAt: 'between' },
  orderBy: ['placedAt', 'asc'],
})

export const invoiceExportQuery = defineQuery(invoiceCollection, { orderBy: ['createdAt', 'asc'] })

export const issuedInvoiceExportQuery = defineQuery(invoiceCollection, {
  where: { issueDate: 'between' },
  orderBy: ['issueDate', 'asc'],
})
