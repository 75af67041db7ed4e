import type { Invoice, InvoiceStatus } from '../../../domain/invoices/records'
import { UNPAID_STATUSES } from '../../../domain/invoices/status'
import { formatCount } from '../../../domain/values/text'
import { DAY_MS } from '../../../domain/values/time'
import { formatDay } from '../../../domain/values/timeFormat'
import type { BadgeProps } from '../../components/Badge'

export const INVOICE_BADGES: Record<InvoiceStatus, BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'blue' },
  overdue: { label: 'Overdue', tone: 'red' },
  paid: { label: 'Paid', tone: 'green' },
  void: { label: 'Void', tone: 'neutral' },
}

export function getInvoiceTitle({ number }: Invoice): string {
  return number ?? 'Number pending'
}

/** When the invoice was paid, or else how it stands to its due date. */
export function describeInvoiceDate({ status, dueDate, paidDate }: Invoice, today: string): string {
  if (paidDate !== null) return `Paid ${formatDay(paidDate)}`
  if (status === 'void') return 'Nothing is due'
  if (dueDate === today) return 'Due today'
  if (dueDate > today || !UNPAID_STATUSES.includes(status)) return `Due ${formatDay(dueDate)}`
  return `${formatCount((Date.parse(today) - Date.parse(dueDate)) / DAY_MS, 'day')} overdue`
}
