import type { Firestore } from 'firebase-admin/firestore'
import { getCursor, getSortFields, type Cursor, type Query } from '@domain/core/query/query'
import type { Collection, StoredRecord } from '@domain/core/records/collection'
import { Refusal } from '@domain/core/refusal'
import type { Business } from '@domain/core/tenancy/business'
import { getDayRange } from '@domain/core/values/dayRange'
import type { ExportRange } from '@domain/dataTransfer/actions'
import { getInvoiceOnDay } from '@domain/invoices/balance'
import { getPrintedInvoice } from '@domain/invoices/parties'
import { invoiceCollection, type CreditNote } from '@domain/invoices/records'
import { orderCollection } from '@domain/orders/records'
import { readPage } from '@functions/core/database/readRecords'
import { Transaction } from '@functions/core/database/Transaction'
import { issuedInvoiceExportQuery } from '@functions/dataTransfer/queries'
import type { DocumentSource } from '@functions/invoices/pdf/documentContent'
import {
  createCreditNoteEntry,
  listInvoiceEntries,
  listPaymentEntries,
  listRefundEntries,
  listSaleEntries,
  listVoidEntries,
  type LedgerEntry,
} from './entries'
import {
  invoicesWithPaymentsQuery,
  issuedCreditNotesQuery,
  paidOrdersQuery,
  refundedOrdersQuery,
  voidedInvoicesQuery,
} from './queries'

const ENTRY_PAGE_SIZE = 250
const DOCUMENT_PAGE_SIZE = 20

/** The items that the records of one query yield, a page at a time. */
export interface Source<Item> {
  /** Undefined if the source has only one page. */
  query?: Query
  readItems(
    startAfter: Cursor | null,
  ): Promise<{ items: Item[]; readCount: number; nextCursor: Cursor | null }>
}

export interface PeriodSources {
  entries: Record<
    'sales' | 'refunds' | 'invoices' | 'payments' | 'creditNotes' | 'voids',
    Source<LedgerEntry>
  >
  documents: Record<'invoices' | 'creditNotes', Source<DocumentSource>>
}

export function createPeriodSources(
  firestore: Firestore,
  business: Business,
  { firstDay, lastDay }: ExportRange,
): PeriodSources {
  const businessId = business.id
  const days = [firstDay, lastDay] as const
  const [startTime, endTime] = getDayRange(firstDay, lastDay, business.timeZone)
  const invoicesQuery = issuedInvoiceExportQuery({ businessId, issueDate: days })
  const creditNotesQuery = issuedCreditNotesQuery({ businessId, issueDate: days })

  function createEntrySource<R extends StoredRecord>(
    query: Query<R>,
    listEntries: (record: R, business: Business) => LedgerEntry[],
  ): Source<LedgerEntry> {
    return createSource(firestore, query, ENTRY_PAGE_SIZE, (records) =>
      records
        .flatMap((record) => listEntries(record, business))
        .filter(({ date }) => firstDay <= date && date <= lastDay),
    )
  }

  async function readRelated<R extends StoredRecord>(
    collection: Collection<R>,
    ids: (string | null)[],
  ): Promise<(R | undefined)[]> {
    const reader = new Transaction(firestore, businessId)
    await reader.loadAll(ids.map((id) => [collection, id]))
    return ids.map((id) => (id === null ? undefined : reader.find(collection, id)))
  }

  async function readCreditNoteDocuments(
    creditNotes: CreditNote[],
  ): Promise<Required<DocumentSource>[]> {
    const invoices = await readRelated(
      invoiceCollection,
      creditNotes.map(({ invoiceId }) => invoiceId),
    )
    return creditNotes.flatMap((creditNote, index) => {
      const invoice = invoices[index]
      return invoice ? { business, invoice: getPrintedInvoice(invoice, business), creditNote } : []
    })
  }

  return {
    entries: {
      sales: createEntrySource(
        paidOrdersQuery({ businessId, paidAt: [startTime, endTime] }),
        listSaleEntries,
      ),
      refunds: createEntrySource(
        refundedOrdersQuery({ businessId, lastRefundedAt: startTime, placedAt: endTime }),
        listRefundEntries,
      ),
      invoices: createSource(firestore, invoicesQuery, ENTRY_PAGE_SIZE, async (invoices) => {
        const orders = await readRelated(
          orderCollection,
          invoices.map(({ orderId }) => orderId),
        )
        return invoices.flatMap((invoice, index) =>
          listInvoiceEntries(invoice, business, orders[index]),
        )
      }),
      payments: createEntrySource(
        invoicesWithPaymentsQuery({
          businessId,
          lastPaymentDate: firstDay,
          firstPaymentDate: lastDay,
        }),
        listPaymentEntries,
      ),
      creditNotes: createSource(firestore, creditNotesQuery, ENTRY_PAGE_SIZE, async (creditNotes) =>
        (await readCreditNoteDocuments(creditNotes)).map(({ creditNote, invoice }) =>
          createCreditNoteEntry(creditNote, invoice, business),
        ),
      ),
      voids: createEntrySource(
        voidedInvoicesQuery({ businessId, voidDate: days }),
        listVoidEntries,
      ),
    },
    documents: {
      invoices: createSource(firestore, invoicesQuery, DOCUMENT_PAGE_SIZE, (invoices) =>
        invoices.map((invoice) => ({
          business,
          invoice: getPrintedInvoice(getInvoiceOnDay(invoice, lastDay), business),
        })),
      ),
      creditNotes: createSource(
        firestore,
        creditNotesQuery,
        DOCUMENT_PAGE_SIZE,
        readCreditNoteDocuments,
      ),
    },
  }
}

function createSource<R extends StoredRecord, Item>(
  firestore: Firestore,
  query: Query<R>,
  limit: number,
  convertRecords: (records: R[]) => Item[] | Promise<Item[]>,
): Source<Item> {
  return {
    query,
    async readItems(startAfter) {
      if (startAfter && startAfter.length !== getSortFields(query).length + 1) {
        throw new Refusal('invalid-argument', 'cursor.startAfter does not match cursor.partIndex')
      }
      const records = await readPage(firestore, {
        ...query,
        limit,
        startAfter: startAfter ?? undefined,
      })
      const lastRecordOfFullPage = records[limit - 1]
      return {
        items: await convertRecords(records),
        readCount: records.length,
        nextCursor: lastRecordOfFullPage ? getCursor(query, lastRecordOfFullPage) : null,
      }
    },
  }
}
