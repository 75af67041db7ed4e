import type { Invoice, InvoiceStatus } from './records'

export const UNPAID_STATUSES: InvoiceStatus[] = ['sent', 'overdue']

/** The status on `today`, which is right before the overdue schedule has run. */
export function getInvoiceStatus(invoice: Invoice, today: string): InvoiceStatus {
  if (!UNPAID_STATUSES.includes(invoice.status)) return invoice.status
  return invoice.dueDate < today ? 'overdue' : 'sent'
}
