import type pdfmake from 'pdfmake'
import type { Business } from '@domain/core/tenancy/business'
import { getInvoiceSeller } from '@domain/invoices/parties'
import type { Invoice } from '@domain/invoices/records'
import { buildInvoiceDocument } from './invoiceDocument'

export interface InvoicePdf {
  fileName: string
  content: Buffer
}

/** The same invoice always gives the same bytes, so the PDF is rendered on demand, not stored. */
export async function renderInvoicePdf(invoice: Invoice, business: Business): Promise<InvoicePdf> {
  const seller = getInvoiceSeller(invoice, business)
  const document = buildInvoiceDocument(invoice, seller, business.currency)
  const content = await (await loadPdfmake()).createPdf(document).getBuffer()
  return { fileName: `${invoice.number}.pdf`, content }
}

/** Loads pdfmake with Roboto, which covers Latin, Greek and Cyrillic. It can read nothing else. */
export async function loadPdfmake(): Promise<typeof pdfmake> {
  const { default: library } = await import('pdfmake')
  const { default: fonts } = await import('pdfmake/fonts/Roboto.js')
  const fontPaths = Object.values(fonts).flatMap((family) => Object.values(family))
  library.setFonts(fonts)
  library.setLocalAccessPolicy((path) => fontPaths.includes(path))
  library.setUrlAccessPolicy(() => false)
  return library
}
