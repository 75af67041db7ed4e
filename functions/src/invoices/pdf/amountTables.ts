import type { Content, CustomTableLayout, TableCell } from 'pdfmake/interfaces'
import type { Line } from '@domain/core/values/lines'
import { memoize } from '@domain/core/values/memoize'
import { getCurrencyExponent } from '@domain/core/values/money'
import type { Invoice } from '@domain/invoices/records'
import { CONTENT_WIDTH, PRINT_COLORS } from './pageStyle'

const QUANTITY_WIDTH = 56
/** Holds the largest amount on one line. */
const AMOUNT_WIDTH = 88
const TOTALS_WIDTH = QUANTITY_WIDTH + 2 * AMOUNT_WIDTH

const BASE_LAYOUT: CustomTableLayout = {
  vLineWidth: () => 0,
  paddingLeft: () => 0,
  paddingRight: () => 0,
  paddingTop: () => 6,
  paddingBottom: () => 4,
}

/** Prints no symbol: `$` stands for many currencies, and the font lacks some of the others. */
const getAmountFormatter = memoize((currency: string) => {
  const exponent = getCurrencyExponent(currency)
  const { format } = new Intl.NumberFormat('en', { minimumFractionDigits: exponent })
  return (amount: number) => format(amount / 10 ** exponent)
})

export function buildLineTable(lines: Line[], currency: string): Content {
  const formatAmount = getAmountFormatter(currency)
  const headerRow: TableCell[] = [
    { text: 'Description', style: 'label' },
    { text: 'Qty', style: ['label', 'amount'] },
    { text: `Unit price (${currency})`, style: ['label', 'amount'] },
    { text: `Amount (${currency})`, style: ['label', 'amount'] },
  ]
  const lineRows = lines.map(({ name, qty, unitPrice }): TableCell[] => [
    name,
    { text: qty.toLocaleString('en'), style: 'amount' },
    { text: formatAmount(unitPrice), style: 'amount' },
    { text: formatAmount(qty * unitPrice), style: 'amount' },
  ])
  return {
    table: {
      widths: [CONTENT_WIDTH - TOTALS_WIDTH, QUANTITY_WIDTH, AMOUNT_WIDTH, AMOUNT_WIDTH],
      headerRows: 1,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      body: [headerRow, ...lineRows],
    },
    layout: {
      ...BASE_LAYOUT,
      hLineWidth: (index) => (index === 0 ? 0 : 0.5),
      hLineColor: (index) => (index === 1 ? PRINT_COLORS.text : PRINT_COLORS.rule),
    },
  }
}

export function buildTotalsTable(invoice: Invoice, currency: string): Content {
  const { subtotal, taxPercent, tax, total, status } = invoice
  const formatAmount = getAmountFormatter(currency)
  const rows = [
    buildTotalsRow('Subtotal', formatAmount(subtotal)),
    buildTotalsRow(`Tax (${taxPercent}%)`, formatAmount(tax)),
  ]
  const totalRowIndex = rows.length
  rows.push(buildTotalsRow('Total', `${currency} ${formatAmount(total)}`, ['total']))
  if (status === 'paid' || status === 'void') {
    rows.push(buildTotalsRow('Amount due', `${currency} ${formatAmount(0)}`))
  }
  return {
    table: { widths: ['*', 'auto'], body: rows },
    layout: { ...BASE_LAYOUT, hLineWidth: (index) => (index === totalRowIndex ? 0.5 : 0) },
    unbreakable: true,
    margin: [CONTENT_WIDTH - TOTALS_WIDTH, 6, 0, 12],
  }
}

function buildTotalsRow(label: string, value: string, styles: string[] = []): TableCell[] {
  return [
    { text: label, style: styles },
    { text: value, style: [...styles, 'amount'] },
  ]
}
