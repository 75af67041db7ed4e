import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { Refusal } from '@domain/core/refusal'
import { invoiceCollection, type Invoice, type InvoiceStatus } from './records'

export const UNPAID_STATUSES: InvoiceStatus[] = ['sent', 'overdue']

/** The status on `today`, which is right before the overdue schedule has run. */
export function getInvoiceStatus(invoice: Invoice, today: string): InvoiceStatus {
  if (!UNPAID_STATUSES.includes(invoice.status)) return invoice.status
  return invoice.dueDate < today ? 'overdue' : 'sent'
}

export type InvoiceOperation = 'edit' | 'send' | 'remind' | 'markPaid' | 'void' | 'delete'

/** Drives both the server's checks and which actions the detail screen shows. */
const OPERATION_RULES: Record<InvoiceOperation, { statuses: InvoiceStatus[]; refusal: string }> = {
  edit: { statuses: ['draft'], refusal: 'cannot be edited' },
  send: { statuses: ['draft'], refusal: 'cannot be sent again' },
  remind: { statuses: UNPAID_STATUSES, refusal: 'needs no reminder' },
  markPaid: { statuses: UNPAID_STATUSES, refusal: 'cannot be marked as paid' },
  void: { statuses: ['draft', ...UNPAID_STATUSES], refusal: 'cannot be voided' },
  delete: { statuses: ['draft', ...UNPAID_STATUSES, 'void'], refusal: 'cannot be deleted' },
}

const STATUS_PHRASES: Record<InvoiceStatus, string> = {
  draft: 'is still a draft',
  sent: 'has been sent',
  overdue: 'has been sent',
  paid: 'is already paid',
  void: 'is void',
}

export function isOperationAllowed(invoice: Invoice, operation: InvoiceOperation): boolean {
  return OPERATION_RULES[operation].statuses.includes(invoice.status)
}

/** Returns the invoice, or refuses if its status does not allow `operation`. */
export function getInvoiceForOperation(
  records: ChangeSet,
  invoiceId: string,
  operation: InvoiceOperation,
): Invoice {
  const invoice = records.get(invoiceCollection, invoiceId)
  if (isOperationAllowed(invoice, operation)) return invoice
  throw new Refusal(
    'failed-precondition',
    `This invoice ${STATUS_PHRASES[invoice.status]}, so it ${OPERATION_RULES[operation].refusal}.`,
  )
}
