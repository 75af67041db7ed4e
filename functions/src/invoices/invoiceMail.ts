import { formatMoney } from '@domain/core/values/money'
import { formatDay } from '@domain/core/values/timeFormat'
import type { Invoice, InvoiceDelivery, InvoiceSeller } from '@domain/invoices/records'
import type { Mail } from '@functions/mail/sendMail'

interface InvoiceMailDetails {
  invoice: Invoice
  delivery: InvoiceDelivery
  seller: InvoiceSeller
  currency: string
}

/** The subject and text of the mail that carries the PDF. */
export function buildInvoiceMail(details: InvoiceMailDetails): Pick<Mail, 'subject' | 'text'> {
  const { invoice, delivery, seller } = details
  const prefix = delivery.kind === 'reminder' ? 'Reminder: invoice' : 'Invoice'
  const paragraphs = [
    invoice.customerName === invoice.customerEmail ? 'Hello,' : `Hello ${invoice.customerName},`,
    buildIntroduction(details),
    invoice.status === 'paid' ? '' : seller.paymentInstructions,
    `Thank you,\n${seller.legalName}`,
  ]
  return {
    subject: `${prefix} ${invoice.number} from ${seller.legalName}`,
    text: paragraphs.filter((paragraph) => paragraph !== '').join('\n\n'),
  }
}

function buildIntroduction({ invoice, delivery, currency }: InvoiceMailDetails): string {
  const summary = `invoice ${invoice.number} for ${formatMoney(invoice.total, currency)}`
  const dueDay = formatDay(invoice.dueDate)
  if (invoice.status === 'paid') return `Attached is ${summary}, which has been paid.`
  if (delivery.kind === 'invoice') return `Attached is ${summary}, due on ${dueDay}.`
  const verb = invoice.dueDate < delivery.date ? 'was' : 'is'
  return `This is a reminder that ${summary} ${verb} due on ${dueDay}. A copy is attached. If you have already paid, please ignore this message.`
}
