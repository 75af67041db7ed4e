import { formatMoney } from '@domain/core/values/money'
import { formatCount } from '@domain/core/values/text'
import { DAY_MS } from '@domain/core/values/time'
import { formatDay } from '@domain/core/values/timeFormat'
import { calculateAmountOwedToCustomer } from '@domain/invoices/balance'
import type { Invoice, InvoiceStatus } from '@domain/invoices/records'
import { getInvoiceStatus, isFullyCredited, STATUS_LABELS } from '@domain/invoices/status'
import type { BadgeProps } from '@/components/Badge'

export const INVOICE_BADGES: Record<InvoiceStatus, BadgeProps> = {
  draft: { label: STATUS_LABELS.draft, tone: 'neutral' },
  sent: { label: STATUS_LABELS.sent, tone: 'blue' },
  overdue: { label: STATUS_LABELS.overdue, tone: 'red' },
  paid: { label: STATUS_LABELS.paid, tone: 'green' },
  void: { label: STATUS_LABELS.void, tone: 'neutral' },
}

export function getInvoiceBadge(invoice: Invoice, today: string): BadgeProps {
  if (isFullyCredited(invoice)) return { label: 'Credited', tone: 'purple' }
  return INVOICE_BADGES[getInvoiceStatus(invoice, today)]
}

/** What is due, or the total once nothing is. */
export function getMainAmount({ amountDue, total }: Invoice): number {
  return amountDue || total
}

/** How the main amount relates to the total, or what the business owes. */
export function describeInvoiceBalance(invoice: Invoice, currency: string): string | undefined {
  const owedAmount = calculateAmountOwedToCustomer(invoice)
  if (owedAmount > 0) return `You owe ${formatMoney(owedAmount, currency)}`
  if (getMainAmount(invoice) === invoice.total) return undefined
  return `due of ${formatMoney(invoice.total, currency)}`
}

export function getInvoiceTitle({ number }: Pick<Invoice, 'number'>): string {
  return number ?? 'Number pending'
}

/** When the invoice was paid, or else how it stands to its due date. */
export function describeInvoiceDate(invoice: Invoice, today: string): string {
  const { status, dueDate, paidDate } = invoice
  if (paidDate !== null && !isFullyCredited(invoice)) return `Paid ${formatDay(paidDate)}`
  if (status === 'void' || status === 'paid') return 'Nothing is due'
  if (status === 'draft') return `Due ${formatDay(dueDate)}`
  if (dueDate === today) return 'Due today'
  const days = formatCount(Math.abs(Date.parse(dueDate) - Date.parse(today)) / DAY_MS, 'day')
  return dueDate > today ? `Due in ${days}` : `${days} overdue`
}
