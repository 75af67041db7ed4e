import type { ReactElement } from 'react'
import { getInvoicePdf } from '@domain/invoices/commands'
import { invoiceCollection, type Invoice } from '@domain/invoices/records'
import { IconButton } from '@/components/IconButton'
import { showWarning } from '@/services/notices'
import { shareFile } from '@/services/shareFile'
import { useSession } from '@/store/hooks/useSession'

interface SharePdfButtonProps {
  invoice: Invoice
  /** Shares this credit note of the invoice instead. */
  creditNoteId?: string
}

export function SharePdfButton({ invoice, creditNoteId }: SharePdfButtonProps): ReactElement {
  const session = useSession()
  const { id: invoiceId, businessId } = invoice

  async function sharePdf(): Promise<void> {
    const confirmedInvoice = session.records.findRecord(businessId, invoiceCollection, invoiceId)
    // The server renders the PDF, so it would lack the changes that are still in the outbox.
    if (confirmedInvoice?.updatedAt !== invoice.updatedAt) {
      return showWarning('The PDF is ready once your changes have reached the server.')
    }
    const { fileName, base64 } = await session.runAction(businessId, getInvoicePdf, {
      invoiceId,
      creditNoteId,
    })
    await shareFile({ fileName, mime: 'application/pdf', content: base64, encoding: 'base64' })
  }

  return <IconButton label="Share PDF" icon="share-outline" onPress={sharePdf} />
}
