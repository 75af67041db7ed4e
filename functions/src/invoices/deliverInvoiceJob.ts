import { businessCollection } from '@domain/core/tenancy/business'
import { getInvoiceSeller } from '@domain/invoices/parties'
import { invoiceCollection } from '@domain/invoices/records'
import { invoiceIdPayloadSchema } from '@domain/invoices/statusCommands'
import { readRecord } from '@functions/core/database/readRecords'
import { defineJob, JobFailure } from '@functions/core/jobs/job'
import { sendMail } from '@functions/mail/sendMail'
import { buildInvoiceMail } from './invoiceMail'
import { renderInvoicePdf } from './pdf/renderInvoicePdf'

const NO_SENDER_REASON = 'The business has no sender address. The owner can add one in Settings.'

/** Sends the mail that `invoice.delivery` describes, unless it has been cancelled since. */
export const deliverInvoiceJob = defineJob({
  kind: 'deliverInvoice',
  payloadSchema: invoiceIdPayloadSchema,
  isIdempotent: false,
  async run({ invoiceId }, context) {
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
    await sendMail(context, {
      ...buildInvoiceMail({ invoice, delivery, seller, currency: business.currency }),
      from,
      to: [delivery.recipient],
      attachments: [{ ...(await renderInvoicePdf(invoice, business)), mime: 'application/pdf' }],
    })
  },
  async recordOutcome({ invoiceId }, transaction, error) {
    const invoice = await transaction.load(invoiceCollection, invoiceId)
    if (invoice?.delivery?.status !== 'sending') return
    transaction.update(invoiceCollection, invoiceId, {
      delivery: { ...invoice.delivery, status: error === null ? 'sent' : 'failed', error },
    })
  },
})
