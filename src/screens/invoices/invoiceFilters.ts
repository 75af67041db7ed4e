import { z } from 'zod'
import type { Query } from '@domain/core/query/query'
import {
  invoicesByDueDateQuery,
  invoicesDueFromQuery,
  invoicesQuery,
} from '@domain/invoices/queries'
import type { Invoice } from '@domain/invoices/records'
import { UNPAID_STATUSES } from '@domain/invoices/status'

export const invoiceFilterSchema = z.enum([
  'all',
  'unpaid',
  'overdue',
  'draft',
  'sent',
  'paid',
  'void',
])
export type InvoiceFilter = z.infer<typeof invoiceFilterSchema>

/** Sent and overdue are told apart by the due date, so no filter waits for the schedule. */
export function createInvoiceFilterQuery(
  businessId: string,
  filter: InvoiceFilter,
  today: string,
): Query<Invoice> {
  switch (filter) {
    case 'all':
      return invoicesQuery({ businessId })
    case 'unpaid':
      return invoicesByDueDateQuery({ businessId, status: UNPAID_STATUSES })
    case 'overdue':
      return invoicesByDueDateQuery({ businessId, status: UNPAID_STATUSES, dueDate: today })
    case 'sent':
      return invoicesDueFromQuery({ businessId, status: UNPAID_STATUSES, dueDate: today })
    default:
      return invoicesQuery({ businessId, status: filter })
  }
}
