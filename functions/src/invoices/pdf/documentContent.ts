import type { Business } from '@domain/core/tenancy/business'
import { formatDay } from '@domain/core/values/timeFormat'
import { calculateAmountOwedToCustomer } from '@domain/invoices/balance'
import {
  findFirstPrintError,
  joinLineNames,
  listNoteTexts,
  listPartyTexts,
  type PrintedInvoice,
  type PrintedText,
} from '@domain/invoices/parties'
import type { CreditNote, InvoiceLine, InvoiceStatus, TaxGroup } from '@domain/invoices/records'
import { hasPaymentOrCredit, isFullyCredited } from '@domain/invoices/status'
import { calculateTaxGroups } from '@domain/invoices/totals'
import { PRINT_COLORS } from './pageStyle'

/** An invoice, or with `creditNote` one of its credit notes. */
export interface DocumentSource {
  business: Business
  invoice: PrintedInvoice
  creditNote?: CreditNote
}

interface Stamp {
  text: string
  color: string
}

export interface BalanceRow {
  label: string
  amount: number
  isTotal?: boolean
}

/** What a PDF says, without its layout. */
export interface DocumentContent {
  title: string
  number: string
  author: string
  createdAt: number
  currency: string
  stamp?: Stamp
  hasWatermark?: boolean
  /** A null value is omitted. */
  metadata: Record<string, string | null>
  /** The first line of each text is the party's name. */
  parties: PrintedText[]
  lines: InvoiceLine[]
  defaultTaxPercent: number
  taxGroups: TaxGroup[]
  /** The rows below the tax. */
  balanceRows: BalanceRow[]
  notes: PrintedText[]
}

/** Sent and overdue have none, so an unpaid invoice's PDF stays the one that was mailed. */
const STATUS_STAMPS: Partial<Record<InvoiceStatus, Stamp>> = {
  draft: { text: 'DRAFT', color: PRINT_COLORS.secondaryText },
  paid: { text: 'PAID', color: PRINT_COLORS.green },
  void: { text: 'VOID', color: PRINT_COLORS.red },
}
const CREDITED_STAMP: Stamp = { text: 'CREDITED', color: PRINT_COLORS.secondaryText }

export function getDocumentContent({
  business,
  invoice,
  creditNote,
}: DocumentSource): DocumentContent {
  const { number, createdAt, lines } = creditNote ?? invoice
  const commonContent = {
    number: number ?? '',
    author: invoice.seller.legalName,
    createdAt,
    currency: business.currency,
    parties: listPartyTexts(invoice).reverse(),
    lines,
    defaultTaxPercent: invoice.taxPercent,
  }
  if (creditNote) {
    return {
      ...commonContent,
      title: 'Credit note',
      metadata: {
        'Credit note number': number,
        'Date of issue': formatDay(creditNote.issueDate),
        'Corrects invoice': invoice.number,
        'Date of invoice': invoice.issueDate && formatDay(invoice.issueDate),
      },
      taxGroups: creditNote.taxGroups,
      balanceRows: [{ label: 'Total credited', amount: creditNote.total, isTotal: true }],
      notes: creditNote.reason === '' ? [] : [{ label: 'Reason', text: creditNote.reason }],
    }
  }
  const { status, issueDate, dueDate, paidDate } = invoice
  return {
    ...commonContent,
    title: 'Invoice',
    stamp: isFullyCredited(invoice) ? CREDITED_STAMP : STATUS_STAMPS[status],
    hasWatermark: status === 'draft' || status === 'void',
    metadata: {
      'Invoice number': number,
      'Date of issue': issueDate && formatDay(issueDate),
      'Date due': formatDay(dueDate),
      'Date paid': paidDate === null || isFullyCredited(invoice) ? null : formatDay(paidDate),
    },
    taxGroups: calculateTaxGroups(lines, invoice.taxPercent),
    balanceRows: listBalanceRows(invoice),
    notes: listNoteTexts(invoice),
  }
}

function listBalanceRows(invoice: PrintedInvoice): BalanceRow[] {
  const { total, payments, credits, amountDue, status } = invoice
  const owedAmount = calculateAmountOwedToCustomer(invoice)
  const rows: BalanceRow[] = [
    { label: 'Total', amount: total, isTotal: true },
    ...payments.map(({ date, amount }) => ({
      label: `${amount < 0 ? 'Paid back' : 'Paid'} ${formatDay(date)}`,
      amount: -amount,
    })),
    ...credits.map(({ date, amount }) => ({
      label: `Credited ${formatDay(date)}`,
      amount: -amount,
    })),
  ]
  if (hasPaymentOrCredit(invoice) || status === 'paid' || status === 'void') {
    rows.push({ label: 'Amount due', amount: amountDue, isTotal: true })
  }
  if (owedAmount > 0) rows.push({ label: 'Owed to you', amount: owedAmount, isTotal: true })
  return rows
}

/** Every text of the document that a user entered. */
export function listUserTexts({ parties, lines, notes }: DocumentContent): PrintedText[] {
  return [...parties, joinLineNames(lines), ...notes]
}

export function findDocumentPrintError(content: DocumentContent): string | undefined {
  return findFirstPrintError(listUserTexts(content))
}
