import { Refusal } from '@domain/core/refusal'
import { getInvoicePdf } from '@domain/invoices/commands'
import { findInvoicePrintError } from '@domain/invoices/parties'
import { refuseOnError } from '@domain/invoices/status'
import type { ServerArea } from '@functions/core/area'
import { handleAction } from '@functions/core/commands/handlers'
import { invoiceCommandHandlers } from './commandHandlers'
import { deliverInvoiceJob } from './deliverInvoiceJob'
import { invoiceBackfill } from './invoiceBackfill'
import { overdueSchedule } from './overdueSchedule'
import { getDocumentContent } from './pdf/documentContent'
import { renderPdf } from './pdf/renderPdf'
import { readDocumentSource } from './readDocumentSource'

export const invoicesArea: ServerArea = {
  commandHandlers: invoiceCommandHandlers,
  actionHandlers: [
    handleAction(getInvoicePdf, async (payload, { server, businessId }) => {
      const source = await readDocumentSource(server.firestore, businessId, payload)
      if (!source) throw new Refusal('not-found', 'This invoice no longer exists.')
      if (source.invoice.status === 'draft') refuseOnError(findInvoicePrintError(source.invoice))
      const { fileName, content } = await renderPdf(getDocumentContent(source))
      return { fileName, base64: content.toString('base64') }
    }),
  ],
  jobs: [deliverInvoiceJob],
  schedules: [overdueSchedule],
  backfills: [invoiceBackfill],
}
