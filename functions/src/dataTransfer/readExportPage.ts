import type { Firestore } from 'firebase-admin/firestore'
import { getCursor, type Query } from '@domain/core/query/query'
import type { StoredRecord } from '@domain/core/records/collection'
import type { Business } from '@domain/core/tenancy/business'
import { getDayRange } from '@domain/core/values/dayRange'
import { exportPageSchema, type ExportPage, type ExportRequest } from '@domain/dataTransfer/actions'
import { BYTE_ORDER_MARK, formatCsvRows } from '@domain/dataTransfer/formatCsv'
import { isMemberHidden } from '@domain/members/hiddenMembers'
import { readAggregate, readPage } from '@functions/core/database/readRecords'
import { INVOICE_COLUMNS, MEMBER_COLUMNS, ORDER_COLUMNS, type ExportColumns } from './exportColumns'
import {
  invoiceExportQuery,
  issuedInvoiceExportQuery,
  memberExportQuery,
  orderExportQuery,
} from './queries'

const EXPORT_PAGE_SIZE = 1000

export function readExportPage(
  firestore: Firestore,
  business: Business,
  { kind, range, cursor }: ExportRequest,
): Promise<ExportPage> {
  async function readCsvPage<R extends StoredRecord>(
    query: Query<R>,
    columns: ExportColumns<R>,
    isOmitted?: (record: R) => boolean,
  ): Promise<ExportPage> {
    const [records, aggregate] = await Promise.all([
      readPage(firestore, { ...query, limit: EXPORT_PAGE_SIZE, startAfter: cursor ?? undefined }),
      cursor ? undefined : readAggregate(firestore, query),
    ])
    const header = cursor ? '' : BYTE_ORDER_MARK + formatCsvRows([Object.keys(columns)])
    const rows = records
      .filter((record) => !isOmitted?.(record))
      .map((record) => Object.values(columns).map((getCell) => getCell(record, business)))
    const lastRecordOfFullPage = records[EXPORT_PAGE_SIZE - 1]
    return exportPageSchema.parse({
      csv: header + formatCsvRows(rows),
      rowCount: rows.length,
      totalCount: aggregate?.count ?? null,
      cursor: lastRecordOfFullPage ? getCursor(query, lastRecordOfFullPage) : null,
    })
  }

  const businessId = business.id
  const period = range ? getDayRange(range.firstDay, range.lastDay, business.timeZone) : undefined
  switch (kind) {
    case 'members':
      return readCsvPage(
        memberExportQuery({ businessId, createdAt: period }),
        MEMBER_COLUMNS,
        isMemberHidden,
      )
    case 'orders':
      return readCsvPage(orderExportQuery({ businessId, placedAt: period }), ORDER_COLUMNS)
    case 'invoices': {
      const query = range
        ? issuedInvoiceExportQuery({ businessId, issueDate: [range.firstDay, range.lastDay] })
        : invoiceExportQuery({ businessId })
      return readCsvPage(query, INVOICE_COLUMNS)
    }
  }
}
