import { formatDecimalAmount } from '@domain/core/values/money'
import type { Cell } from '@domain/dataTransfer/formatCsv'
import type { TaxGroup } from '@domain/invoices/records'
import type { LedgerEntry } from './entries'

const AMOUNT_HEADINGS = ['Currency', 'Net', 'Tax', 'Total']

export const TRANSACTION_HEADINGS = [
  'Date',
  'Type',
  'Number',
  'Relates to',
  'Customer',
  ...AMOUNT_HEADINGS,
]
export const TAX_SUMMARY_HEADINGS = ['Tax %', ...AMOUNT_HEADINGS]
export const INVOICE_TAX_HEADINGS = ['Date', 'Type', 'Number', ...TAX_SUMMARY_HEADINGS]

/** Amounts are numbers, because text with a minus sign is escaped as a formula. */
function listAmountCells(currency: string, tax: number | null, total: number): Cell[] {
  const amounts = [tax === null ? null : total - tax, tax, total]
  return [
    currency,
    ...amounts.map((amount) => amount && Number(formatDecimalAmount(amount, currency))),
  ]
}

export function listTransactionRows(entry: LedgerEntry): Cell[][] {
  const { date, type, number, relatedNumber = null, customerName, currency, tax, total } = entry
  return [
    [date, type, number, relatedNumber, customerName, ...listAmountCells(currency, tax, total)],
  ]
}

export function createTaxRow({ taxPercent, subtotal, tax }: TaxGroup, currency: string): Cell[] {
  return [taxPercent, ...listAmountCells(currency, tax, subtotal + tax)]
}

export function listInvoiceTaxRows(entry: LedgerEntry): Cell[][] {
  const { date, type, number, currency, taxGroups = [] } = entry
  return taxGroups.map((group) => [date, type, number, ...createTaxRow(group, currency)])
}
