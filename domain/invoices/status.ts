import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { createConflict, Refusal } from '@domain/core/refusal'
import { getDay } from '@domain/core/values/time'
import { invoiceCollection, type Invoice, type InvoiceStatus } from './records'

export const UNPAID_STATUSES: InvoiceStatus[] = ['sent', 'overdue']
export const ISSUED_STATUSES: InvoiceStatus[] = [...UNPAID_STATUSES, 'paid']

/** The status on `today`, which is right before the overdue schedule has run. */
export function getInvoiceStatus(invoice: Invoice, today: string): InvoiceStatus {
  if (!UNPAID_STATUSES.includes(invoice.status)) return invoice.status
  return invoice.dueDate < today ? 'overdue' : 'sent'
}

export type InvoiceOperation =
  | 'edit'
  | 'send'
  | 'resend'
  | 'remind'
  | 'markPaid'
  | 'changePayments'
  | 'credit'
  | 'void'
  | 'delete'

/** Drives both the server's checks and which actions the detail screen shows. */
const OPERATION_RULES: Record<InvoiceOperation, { statuses: InvoiceStatus[]; refusal: string }> = {
  edit: { statuses: ['draft'], refusal: 'cannot be edited' },
  send: { statuses: ['draft'], refusal: 'cannot be sent again' },
  resend: { statuses: ISSUED_STATUSES, refusal: 'cannot be sent again' },
  remind: { statuses: UNPAID_STATUSES, refusal: 'needs no reminder' },
  markPaid: { statuses: UNPAID_STATUSES, refusal: 'cannot be marked as paid' },
  changePayments: {
    statuses: ['draft', ...UNPAID_STATUSES],
    refusal: 'takes no change of payments',
  },
  credit: { statuses: ISSUED_STATUSES, refusal: 'cannot get a credit note' },
  void: { statuses: ['draft', ...UNPAID_STATUSES], refusal: 'cannot be voided' },
  delete: { statuses: ['draft', ...UNPAID_STATUSES, 'void'], refusal: 'cannot be deleted' },
}

export const STATUS_LABELS: Record<InvoiceStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  overdue: 'Overdue',
  paid: 'Paid',
  void: 'Void',
}

const STATUS_PHRASES: Record<InvoiceStatus, string> = {
  draft: 'is still a draft',
  sent: 'has been sent',
  overdue: 'has been sent',
  paid: 'is already paid',
  void: 'is void',
}

export function isOperationAllowed(invoice: Invoice, operation: InvoiceOperation): boolean {
  if (operation === 'delete' && hasPaymentOrCredit(invoice)) return false
  return OPERATION_RULES[operation].statuses.includes(invoice.status)
}

export function hasPaymentOrCredit({ payments, credits }: Invoice): boolean {
  return payments.length + credits.length > 0
}

/** Returns the invoice, or refuses if its status does not allow `operation`. */
export function getInvoiceForOperation(
  records: ChangeSet,
  invoiceId: string,
  operation: InvoiceOperation,
): Invoice {
  const invoice = records.get(invoiceCollection, invoiceId)
  if (isOperationAllowed(invoice, operation)) return invoice
  const { statuses, refusal } = OPERATION_RULES[operation]
  const reason = statuses.includes(invoice.status)
    ? 'has a payment or a credit note'
    : STATUS_PHRASES[invoice.status]
  throw createConflict(`This invoice ${reason}, so it ${refusal}.`, {
    details: [{ label: 'Status', text: STATUS_LABELS[invoice.status] }],
    override: null,
  })
}

/** Refuses with `error`, unless it is undefined. */
export function refuseOnError(error: string | undefined): void {
  if (error !== undefined) throw new Refusal('failed-precondition', error)
}

export function getToday(records: ChangeSet): string {
  return getDay(records.now, records.getBusiness().timeZone)
}

export function isFullyCredited({ total, amountCredited }: Invoice): boolean {
  return amountCredited > 0 && amountCredited === total
}
