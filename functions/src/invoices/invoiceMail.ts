import { formatMoney } from '@domain/core/values/money'
import { formatDay } from '@domain/core/values/timeFormat'
import type { InvoiceDelivery } from '@domain/invoices/records'
import { hasPaymentOrCredit, UNPAID_STATUSES } from '@domain/invoices/status'
import type { Mail } from '@functions/mail/sendMail'
import type { DocumentSource } from './pdf/documentContent'

const SUBJECT_PREFIXES: Record<InvoiceDelivery['kind'], string> = {
  invoice: 'Invoice',
  reminder: 'Reminder: invoice',
  creditNote: 'Credit note',
}

/** The subject and text of the mail that carries the PDF. */
export function buildInvoiceMail(
  source: DocumentSource,
  delivery: InvoiceDelivery,
  hasPdf: boolean,
): Pick<Mail, 'subject' | 'text'> {
  const { invoice, creditNote, business } = source
  const { seller, customerName, customerEmail } = invoice
  const isUnpaid = UNPAID_STATUSES.includes(invoice.status)
  const paragraphs = [
    customerName === customerEmail ? 'Hello,' : `Hello ${customerName},`,
    buildIntroduction(source, delivery, hasPdf),
    isUnpaid &&
      hasPaymentOrCredit(invoice) &&
      `Amount due: ${formatMoney(invoice.amountDue, business.currency)}`,
    isUnpaid && seller.paymentInstructions,
    `Thank you,\n${seller.legalName}`,
  ]
  return {
    subject: `${SUBJECT_PREFIXES[delivery.kind]} ${(creditNote ?? invoice).number} from ${seller.legalName}`,
    text: paragraphs.filter(Boolean).join('\n\n'),
  }
}

function buildIntroduction(
  { invoice, creditNote, business: { currency } }: DocumentSource,
  delivery: InvoiceDelivery,
  hasPdf: boolean,
): string {
  if (creditNote) {
    return `Attached is credit note ${creditNote.number} for ${formatMoney(creditNote.total, currency)}, which corrects invoice ${invoice.number}.`
  }
  const summary = `invoice ${invoice.number} for ${formatMoney(invoice.total, currency)}`
  const dueDay = formatDay(invoice.dueDate)
  if (invoice.status === 'paid') return `Attached is ${summary}, which has been paid.`
  if (delivery.kind === 'invoice') return `Attached is ${summary}, due on ${dueDay}.`
  const debt = hasPaymentOrCredit(invoice)
    ? `the remaining ${formatMoney(invoice.amountDue, currency)} of invoice ${invoice.number}`
    : summary
  const verb = invoice.dueDate < delivery.date ? 'was' : 'is'
  const copyNote = hasPdf ? ' A copy is attached.' : ''
  return `This is a reminder that ${debt} ${verb} due on ${dueDay}.${copyNote} If you have already paid, please ignore this message.`
}
