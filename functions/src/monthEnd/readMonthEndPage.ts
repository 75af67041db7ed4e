import type { Firestore } from 'firebase-admin/firestore'
import type { Cursor } from '@domain/core/query/query'
import { Refusal } from '@domain/core/refusal'
import type { Business } from '@domain/core/tenancy/business'
import { BYTE_ORDER_MARK, formatCsvRows, type Cell } from '@domain/dataTransfer/formatCsv'
import type { TaxGroup } from '@domain/invoices/records'
import { mergeTaxGroups } from '@domain/invoices/totals'
import {
  monthEndPageSchema,
  type MonthEndPage,
  type MonthEndRequest,
} from '@domain/monthEnd/actions'
import { readAggregate } from '@functions/core/database/readRecords'
import { getDocumentContent, type DocumentSource } from '@functions/invoices/pdf/documentContent'
import { renderPdf } from '@functions/invoices/pdf/renderPdf'
import type { LedgerEntry } from './entries'
import { createPeriodSources, type PeriodSources, type Source } from './sources'
import {
  createTaxRow,
  INVOICE_TAX_HEADINGS,
  listInvoiceTaxRows,
  listTransactionRows,
  TAX_SUMMARY_HEADINGS,
  TRANSACTION_HEADINGS,
} from './tables'

/** A ZIP file holds at most 65,535 files and 4 GB. */
const MAX_DOCUMENT_COUNT = 20_000

type Chunk = MonthEndPage['chunks'][number]

/** No request holds more than one page of records or PDFs, whatever the size of the period. */
export async function readMonthEndPage(
  firestore: Firestore,
  business: Business,
  { range, cursor }: MonthEndRequest,
): Promise<MonthEndPage> {
  const { entries, documents } = createPeriodSources(firestore, business, range)
  const tableParts = listTableParts(entries, business.currency)
  const pdfParts = [
    createPdfPart('invoices', documents.invoices),
    createPdfPart('credit-notes', documents.creditNotes),
  ]
  const parts = [...tableParts, ...pdfParts]
  const { partIndex, startAfter } = cursor ?? { partIndex: 0, startAfter: null }
  const part = parts[partIndex]
  if (!part) throw new Refusal('invalid-argument', `cursor.partIndex ${partIndex} is out of range`)

  async function countAllRecords(): Promise<number> {
    const [rowCount, documentCount] = await Promise.all([
      countRecords(firestore, tableParts),
      countRecords(firestore, pdfParts),
    ])
    if (documentCount <= MAX_DOCUMENT_COUNT) return rowCount + documentCount
    throw new Refusal(
      'failed-precondition',
      `One export holds at most ${MAX_DOCUMENT_COUNT.toLocaleString('en')} PDFs. Choose a shorter period.`,
    )
  }

  const totalCount = cursor ? null : await countAllRecords()
  const { items: chunks, readCount, nextCursor } = await part.readItems(startAfter)
  const nextIndex = nextCursor ? partIndex : partIndex + 1
  return monthEndPageSchema.parse({
    chunks,
    readCount,
    totalCount,
    cursor: nextIndex < parts.length ? { partIndex: nextIndex, startAfter: nextCursor } : null,
  })
}

async function countRecords(firestore: Firestore, parts: Source<Chunk>[]): Promise<number> {
  const queries = parts.flatMap(({ query }) => query ?? [])
  const aggregates = await Promise.all(queries.map((query) => readAggregate(firestore, query)))
  return aggregates.reduce((sum, { count }) => sum + count, 0)
}

function listTableParts(entries: PeriodSources['entries'], currency: string): Source<Chunk>[] {
  const taxSources = [entries.invoices, entries.creditNotes, entries.voids]
  return [
    ...listEntryParts(
      'transactions.csv',
      TRANSACTION_HEADINGS,
      Object.values(entries),
      listTransactionRows,
    ),
    ...listEntryParts('invoice-tax.csv', INVOICE_TAX_HEADINGS, taxSources, listInvoiceTaxRows),
    createFileStart('invoice-tax-summary.csv', async () => [
      TAX_SUMMARY_HEADINGS,
      ...(await sumTaxByRate(taxSources)).map((group) => createTaxRow(group, currency)),
    ]),
  ]
}

function listEntryParts(
  path: string,
  headings: string[],
  sources: Source<LedgerEntry>[],
  listRows: (entry: LedgerEntry) => Cell[][],
): Source<Chunk>[] {
  const formatEntries = (entries: LedgerEntry[]): Chunk[] => [
    createChunk(path, formatCsvRows(entries.flatMap(listRows))),
  ]
  return [
    createFileStart(path, () => [headings]),
    ...sources.map((source) => mapSource(source, formatEntries)),
  ]
}

function createFileStart(
  path: string,
  listRows: () => Cell[][] | Promise<Cell[][]>,
): Source<Chunk> {
  return {
    readItems: async () => ({
      items: [createChunk(path, BYTE_ORDER_MARK + formatCsvRows(await listRows()))],
      readCount: 0,
      nextCursor: null,
    }),
  }
}

function createPdfPart(directory: string, source: Source<DocumentSource>): Source<Chunk> {
  return mapSource(source, async (documents) => {
    const chunks: Chunk[] = []
    // In sequence, because each rendering holds its fonts in memory.
    for (const document of documents) {
      const { fileName, content } = await renderPdf(getDocumentContent(document))
      chunks.push(createChunk(`${directory}/${fileName}`, content))
    }
    return chunks
  })
}

function mapSource<Item>(
  { query, readItems }: Source<Item>,
  createChunks: (items: Item[]) => Chunk[] | Promise<Chunk[]>,
): Source<Chunk> {
  return {
    query,
    async readItems(startAfter) {
      const page = await readItems(startAfter)
      return { ...page, items: await createChunks(page.items) }
    },
  }
}

function createChunk(path: string, content: string | Buffer): Chunk {
  return { path, base64: Buffer.from(content).toString('base64') }
}

async function sumTaxByRate(sources: Source<LedgerEntry>[]): Promise<TaxGroup[]> {
  let sums: TaxGroup[] = []
  for (const { readItems } of sources) {
    let cursor: Cursor | null = null
    do {
      const { items, nextCursor } = await readItems(cursor)
      sums = mergeTaxGroups([...sums, ...items.flatMap(({ taxGroups = [] }) => taxGroups)])
      cursor = nextCursor
    } while (cursor)
  }
  return sums
}
