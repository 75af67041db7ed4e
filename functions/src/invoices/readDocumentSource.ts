import type { Firestore } from 'firebase-admin/firestore'
import { businessCollection } from '@domain/core/tenancy/business'
import { getPrintedInvoice } from '@domain/invoices/parties'
import { creditNoteCollection, invoiceCollection } from '@domain/invoices/records'
import { memberCollection } from '@domain/members/records'
import { readRecord } from '@functions/core/database/readRecords'
import type { DocumentSource } from './pdf/documentContent'

/** Undefined if the business has no such invoice, or the invoice no such credit note. */
export async function readDocumentSource(
  firestore: Firestore,
  businessId: string,
  { invoiceId, creditNoteId }: { invoiceId: string; creditNoteId?: string | null },
): Promise<DocumentSource | undefined> {
  const [invoice, business, creditNote] = await Promise.all([
    readRecord(firestore, businessId, invoiceCollection, invoiceId),
    readRecord(firestore, businessId, businessCollection, businessId),
    creditNoteId
      ? readRecord(firestore, businessId, creditNoteCollection, creditNoteId)
      : undefined,
  ])
  if (!invoice || !business || (creditNoteId && creditNote?.invoiceId !== invoiceId))
    return undefined
  const member =
    invoice.memberId !== null && invoice.issueDate === null
      ? await readRecord(firestore, businessId, memberCollection, invoice.memberId)
      : undefined
  return { business, invoice: getPrintedInvoice(invoice, business, member), creditNote }
}
