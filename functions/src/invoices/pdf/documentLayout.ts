import type { Column, Content, TDocumentDefinitions } from 'pdfmake/interfaces'
import type { PrintedText } from '@domain/invoices/parties'
import { buildLineTable, buildTotalsTable } from './amountTables'
import type { DocumentContent } from './documentContent'
import type { TextFormatter } from './fonts'
import { CONTENT_WIDTH, PAGE_MARGIN, PRINT_COLORS, TEXT_STYLES } from './pageStyle'

const SECTION_GAP = 24

/** User content enters the definition only as `text` strings, never as a path or a URL. */
export function buildDocumentDefinition(
  content: DocumentContent,
  formatText: TextFormatter,
): TDocumentDefinitions {
  const { title, number, stamp, hasWatermark } = content
  return {
    pageSize: 'A4',
    pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN + 12],
    language: 'en',
    info: {
      title: `${title} ${number}`,
      author: content.author,
      creator: 'Tilldesk',
      creationDate: new Date(content.createdAt),
    },
    defaultStyle: { fontSize: 9.5, lineHeight: 1.2, color: PRINT_COLORS.text },
    styles: TEXT_STYLES,
    watermark:
      stamp && hasWatermark ? { ...stamp, opacity: 0.07, bold: true, fontSize: 150 } : undefined,
    footer: (pageNumber, pageCount) => ({
      columns: [
        `${title} ${number}`,
        { text: `Page ${pageNumber} of ${pageCount}`, alignment: 'right' },
      ],
      style: 'secondary',
      fontSize: 8,
      margin: [PAGE_MARGIN, SECTION_GAP, PAGE_MARGIN, 0],
    }),
    content: [
      { columns: [title, { text: '', ...stamp, alignment: 'right' }], style: 'title' },
      buildMetadataTable(content.metadata),
      {
        columns: content.parties.map((party) => buildParty(party, formatText)),
        columnGap: SECTION_GAP,
        margin: [0, SECTION_GAP],
      },
      buildLineTable(content, formatText),
      buildTotalsTable(content),
      ...content.notes.map((note) => buildNote(note, formatText)),
    ],
  }
}

function buildMetadataTable(metadata: DocumentContent['metadata']): Content {
  const rows = Object.entries(metadata).flatMap(([label, value]): Content[] =>
    value
      ? [{ columns: [{ text: label, style: 'secondary', width: 96 }, value], marginTop: 2 }]
      : [],
  )
  return { stack: rows, marginTop: 8 }
}

function buildParty({ label, text }: PrintedText, formatText: TextFormatter): Column {
  const [name = '', ...detailLines] = text.split('\n')
  return {
    // pdfmake breaks a word that is longer than its column only if the width is fixed.
    width: (CONTENT_WIDTH - SECTION_GAP) / 2,
    stack: [
      { text: label, style: 'label', marginBottom: 3 },
      { text: formatText(name), style: 'name', marginBottom: 2 },
      { text: formatText(detailLines.join('\n')) },
    ],
  }
}

function buildNote({ label, text }: PrintedText, formatText: TextFormatter): Content {
  // As a table's header row, the label is never left alone at the end of a page.
  const body = [[{ text: label, style: 'label' }], [{ text: formatText(text) }]]
  const table = { widths: [CONTENT_WIDTH], headerRows: 1, keepWithHeaderRows: 1, body }
  return { table, layout: 'noBorders', marginTop: SECTION_GAP / 2 }
}
