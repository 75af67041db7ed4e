import { Refusal } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import { getInvoicePdf } from '@domain/invoices/commands'
import { invoiceCollection } from '@domain/invoices/records'
import type { ServerArea } from '@functions/core/area'
import { handleAction } from '@functions/core/commands/handlers'
import { readRecord } from '@functions/core/database/readRecords'
import { invoiceCommandHandlers } from './commandHandlers'
import { deliverInvoiceJob } from './deliverInvoiceJob'
import { overdueSchedule } from './overdueSchedule'
import { renderInvoicePdf } from './pdf/renderInvoicePdf'

export const invoicesArea: ServerArea = {
  commandHandlers: invoiceCommandHandlers,
  actionHandlers: [
    handleAction(getInvoicePdf, async ({ invoiceId }, { server: { firestore }, businessId }) => {
      const [invoice, business] = await Promise.all([
        readRecord(firestore, businessId, invoiceCollection, invoiceId),
        readRecord(firestore, businessId, businessCollection, businessId),
      ])
      if (!invoice || !business) throw new Refusal('not-found', 'This invoice no longer exists.')
      const { fileName, content } = await renderInvoicePdf(invoice, business)
      return { fileName, base64: content.toString('base64') }
    }),
  ],
  jobs: [deliverInvoiceJob],
  schedules: [overdueSchedule],
}
