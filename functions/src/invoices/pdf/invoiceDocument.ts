import type { Column, Content, TDocumentDefinitions } from 'pdfmake/interfaces'
import { formatDay } from '@domain/core/values/timeFormat'
import { listCustomerLines, listSellerLines } from '@domain/invoices/parties'
import type { Invoice, InvoiceSeller, InvoiceStatus } from '@domain/invoices/records'
import { buildLineTable, buildTotalsTable } from './amountTables'
import { CONTENT_WIDTH, PAGE_MARGIN, PRINT_COLORS, TEXT_STYLES } from './pageStyle'

const SECTION_GAP = 24

/** Sent and overdue have none, so an unpaid invoice's PDF stays the one that was mailed. */
const STATUS_STAMPS: Partial<Record<InvoiceStatus, { text: string; color: string }>> = {
  draft: { text: 'DRAFT', color: PRINT_COLORS.secondaryText },
  paid: { text: 'PAID', color: PRINT_COLORS.green },
  void: { text: 'VOID', color: PRINT_COLORS.red },
}

/** User content enters the definition only as `text` strings, never as a path or a URL. */
export function buildInvoiceDocument(
  invoice: Invoice,
  seller: InvoiceSeller,
  currency: string,
): TDocumentDefinitions {
  const stamp = STATUS_STAMPS[invoice.status]
  const hasWatermark = stamp !== undefined && invoice.status !== 'paid'
  return {
    pageSize: 'A4',
    pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN + 12],
    language: 'en',
    info: {
      title: `Invoice ${invoice.number}`,
      author: seller.legalName,
      creator: 'Tilldesk',
      creationDate: new Date(invoice.createdAt),
    },
    defaultStyle: { fontSize: 9.5, lineHeight: 1.2, color: PRINT_COLORS.text },
    styles: TEXT_STYLES,
    watermark: hasWatermark ? { ...stamp, opacity: 0.07, bold: true, fontSize: 150 } : undefined,
    footer: (pageNumber, pageCount) => ({
      columns: [
        `Invoice ${invoice.number}`,
        { text: `Page ${pageNumber} of ${pageCount}`, alignment: 'right' },
      ],
      style: 'secondary',
      fontSize: 8,
      margin: [PAGE_MARGIN, SECTION_GAP, PAGE_MARGIN, 0],
    }),
    content: [
      { columns: ['Invoice', { text: '', ...stamp, alignment: 'right' }], style: 'title' },
      buildMetadataTable(invoice),
      {
        columns: [
          buildParty('From', seller.legalName, listSellerLines(seller)),
          buildParty('Bill to', invoice.customerName, listCustomerLines(invoice)),
        ],
        columnGap: SECTION_GAP,
        margin: [0, SECTION_GAP],
      },
      buildLineTable(invoice.lines, currency),
      buildTotalsTable(invoice, currency),
      ...buildNote('Payment instructions', seller.paymentInstructions),
      ...buildNote('Notes', invoice.notes),
    ],
  }
}

function buildMetadataTable({ number, issueDate, dueDate, paidDate }: Invoice): Content {
  const valuesByLabel = {
    'Invoice number': number,
    'Date of issue': issueDate && formatDay(issueDate),
    'Date due': formatDay(dueDate),
    'Date paid': paidDate && formatDay(paidDate),
  }
  const rows = Object.entries(valuesByLabel).flatMap(([label, value]): Content[] =>
    value
      ? [{ columns: [{ text: label, style: 'secondary', width: 84 }, value], marginTop: 2 }]
      : [],
  )
  return { stack: rows, marginTop: 8 }
}

function buildParty(label: string, name: string, detailLines: string[]): Column {
  return {
    // pdfmake breaks a word that is longer than its column only if the width is fixed.
    width: (CONTENT_WIDTH - SECTION_GAP) / 2,
    stack: [
      { text: label, style: 'label', marginBottom: 3 },
      { text: name, style: 'name', marginBottom: 2 },
      detailLines.join('\n'),
    ],
  }
}

function buildNote(label: string, text: string): Content[] {
  if (text === '') return []
  // As a table's header row, the label is never left alone at the end of a page.
  const body = [[{ text: label, style: 'label' }], [text]]
  const table = { widths: [CONTENT_WIDTH], headerRows: 1, keepWithHeaderRows: 1, body }
  return [{ table, layout: 'noBorders', marginTop: SECTION_GAP / 2 }]
}
