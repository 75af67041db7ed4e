import { z } from 'zod'
import {
  cancelObsoleteDelivery,
  DELIVERY_KIND_LABELS,
  isDeliveryObsolete,
} from '@domain/invoices/delivery'
import { invoiceCollection, type Invoice, type InvoiceDelivery } from '@domain/invoices/records'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import { JobFailure } from '@functions/core/jobs/job'
import type { FailureSubject } from '@functions/failures/failures'
import { defineMailDelivery, type DeliveryOutcome } from '@functions/mail/mailDelivery'
import { buildInvoiceMail } from './invoiceMail'
import { findDocumentPrintError, getDocumentContent } from './pdf/documentContent'
import { renderPdf } from './pdf/renderPdf'
import { readDocumentSource } from './readDocumentSource'

const NO_SENDER_REASON = 'The business has no sender address. The owner can add one in Settings.'

const STATUSES_BY_OUTCOME: Record<DeliveryOutcome['status'], InvoiceDelivery['status']> = {
  sent: 'sent',
  delayed: 'sending',
  failed: 'failed',
  bounced: 'failed',
}

const payloadSchema = z.object({ invoiceId: z.string(), deliveryNumber: z.int().default(1) })
type DeliveryKey = z.infer<typeof payloadSchema>

/** Sends the mail that `invoice.delivery` describes, unless it has been cancelled since. */
export const deliverInvoiceJob = defineMailDelivery({
  kind: 'deliverInvoice',
  payloadSchema,
  async buildMail(payload, { server: { firestore }, businessId }) {
    const delivery = await runTransaction(firestore, businessId, (transaction) =>
      startTransmission(transaction, payload),
    )
    if (!delivery) return undefined
    const { creditNoteId } = delivery
    const source = await readDocumentSource(firestore, businessId, { ...payload, creditNoteId })
    if (!source) return undefined
    const [from] = source.business.senderAddresses
    if (from === undefined) throw new JobFailure(NO_SENDER_REASON, { isTemporary: false })

    // Only an invoice from an earlier release can hold such text. Its reminder needs no PDF.
    const content = getDocumentContent(source)
    const printError = findDocumentPrintError(content)
    const hasPdf = printError === undefined
    if (!hasPdf && delivery.kind !== 'reminder') {
      throw new JobFailure(printError, { isTemporary: false })
    }
    return {
      ...buildInvoiceMail(source, delivery, hasPdf),
      from,
      to: [delivery.recipient],
      attachments: hasPdf ? [{ ...(await renderPdf(content)), mime: 'application/pdf' }] : [],
    }
  },
  async markRecord({ invoiceId, deliveryNumber }, transaction, outcome) {
    const invoice = await transaction.load(invoiceCollection, invoiceId)
    const delivery = invoice?.delivery
    if (!invoice || !delivery) return undefined
    // The bounce of an earlier mail matters only if the latest one went to the same address.
    if (delivery.number !== deliveryNumber) {
      const isSameAddress = outcome.failedRecipients.includes(delivery.recipient)
      return isSameAddress ? describeFailure(invoice, delivery, 'An earlier email') : undefined
    }
    if (outcome.status !== 'bounced' && delivery.status !== 'sending') return undefined
    const status = STATUSES_BY_OUTCOME[outcome.status]
    const updatedInvoice = transaction.update(invoiceCollection, invoiceId, {
      delivery: { ...delivery, status, isTransmitting: false, error: outcome.reason },
    })
    cancelObsoleteDelivery(transaction, updatedInvoice)
    return describeFailure(invoice, delivery, DELIVERY_KIND_LABELS[delivery.kind])
  },
})

/** Either this commits first and the mail gets its outcome, or a cancellation does and none leaves. */
async function startTransmission(
  transaction: Transaction,
  { invoiceId, deliveryNumber }: DeliveryKey,
): Promise<InvoiceDelivery | undefined> {
  const delivery = (await transaction.load(invoiceCollection, invoiceId))?.delivery
  if (delivery?.status !== 'sending' || delivery.number !== deliveryNumber) return undefined
  transaction.update(invoiceCollection, invoiceId, {
    delivery: { ...delivery, isTransmitting: true },
  })
  return delivery
}

function describeFailure(
  invoice: Invoice,
  { authorId }: InvoiceDelivery,
  mailLabel: string,
): FailureSubject | undefined {
  if (isDeliveryObsolete(invoice)) return undefined
  const subject = mailLabel === DELIVERY_KIND_LABELS.invoice ? mailLabel : `${mailLabel} for`
  return {
    link: { kind: 'invoice', id: invoice.id },
    title: `${subject} ${invoice.number} was not delivered`,
    authorId,
  }
}
