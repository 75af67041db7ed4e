import { formatCount } from '@domain/core/values/text'
import { DAY_MS } from '@domain/core/values/time'
import { formatDay } from '@domain/core/values/timeFormat'
import type { Invoice, InvoiceStatus } from '@domain/invoices/records'
import type { BadgeProps } from '@/components/Badge'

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
  if (status === 'void' || status === 'paid') return 'Nothing is due'
  if (status === 'draft') return `Due ${formatDay(dueDate)}`
  if (dueDate === today) return 'Due today'
  const days = formatCount(Math.abs(Date.parse(dueDate) - Date.parse(today)) / DAY_MS, 'day')
  return dueDate > today ? `Due in ${days}` : `${days} overdue`
}
