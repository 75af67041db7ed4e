import {
  resendInvoice,
  retryInvoiceDelivery,
  sendInvoice,
  sendInvoiceReminder,
} from '@domain/invoices/mailCommands'
import { isOutcomeUnknown } from '@/store/outbox/outboxEntry'
import type { Session } from '@/store/session/Session'

const MAIL_TYPES = [sendInvoice, resendInvoice, sendInvoiceReminder, retryInvoiceDelivery].map(
  ({ type }) => type,
)

/**
 * Removes the invoice's mail commands that have not left the phone. The server would start such a
 * mail before it receives the command that makes it obsolete.
 */
export function discardUnsentMail({ outbox }: Pick<Session, 'outbox'>, invoiceId: string): void {
  for (const entry of outbox.listEntries()) {
    const isUnsentMail = MAIL_TYPES.includes(entry.type) && !isOutcomeUnknown(entry)
    if (isUnsentMail && outbox.listTargets(entry).some(([, id]) => id === invoiceId)) {
      outbox.remove(entry.id)
    }
  }
}
