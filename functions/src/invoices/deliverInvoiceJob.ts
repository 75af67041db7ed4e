import { businessCollection } from '@domain/core/tenancy/business'
import { getInvoiceSeller } from '@domain/invoices/parties'
import { invoiceCollection } from '@domain/invoices/records'
import { invoiceIdPayloadSchema } from '@domain/invoices/statusCommands'
import { readRecord } from '@functions/core/database/readRecords'
import { JobFailure } from '@functions/core/jobs/job'
import { defineMailDelivery } from '@functions/mail/mailDelivery'
import { buildInvoiceMail } from './invoiceMail'
import { renderInvoicePdf } from './pdf/renderInvoicePdf'

const NO_SENDER_REASON = 'The business has no sender address. The owner can add one in Settings.'

/** Sends the mail that `invoice.delivery` describes, unless it has been cancelled since. */
export const deliverInvoiceJob = defineMailDelivery({
  kind: 'deliverInvoice',
  payloadSchema: invoiceIdPayloadSchema,
  async buildMail({ invoiceId }, context) {
    const { server, businessId } = context
    const [invoice, business] = await Promise.all([
      readRecord(server.firestore, businessId, invoiceCollection, invoiceId),
      readRecord(server.firestore, businessId, businessCollection, businessId),
    ])
    if (!business || invoice?.delivery?.status !== 'sending') return
    const [from] = business.senderAddresses
    if (from === undefined) throw new JobFailure(NO_SENDER_REASON, { isTemporary: false })

    const { delivery } = invoice
    const seller = getInvoiceSeller(invoice, business)
    return {
      ...buildInvoiceMail({ invoice, delivery, seller, currency: business.currency }),
      from,
      to: [delivery.recipient],
      attachments: [{ ...(await renderInvoicePdf(invoice, business)), mime: 'application/pdf' }],
    }
  },
  async markRecord({ invoiceId }, transaction, { status, reason: error }) {
    const invoice = await transaction.load(invoiceCollection, invoiceId)
    if (!invoice?.delivery || status === 'delayed') return undefined
    if (status !== 'bounced' && invoice.delivery.status !== 'sending') return undefined
    transaction.update(invoiceCollection, invoiceId, {
      delivery: { ...invoice.delivery, status: error === null ? 'sent' : 'failed', error },
    })
    return {
      link: { kind: 'invoice', id: invoiceId },
      title: `Invoice ${invoice.number} was not delivered`,
      authorId: null,
    }
  },
})
