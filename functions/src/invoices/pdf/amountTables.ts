import type { Content, CustomTableLayout, TableCell } from 'pdfmake/interfaces'
import { memoize } from '@domain/core/values/memoize'
import { getCurrencyExponent } from '@domain/core/values/money'
import { sumTaxGroups } from '@domain/invoices/totals'
import type { BalanceRow, DocumentContent } from './documentContent'
import type { TextFormatter } from './fonts'
import { CONTENT_WIDTH, PRINT_COLORS } from './pageStyle'

const QUANTITY_WIDTH = 56
const RATE_WIDTH = 52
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

/** It has a column of tax rates only if they differ. */
export function buildLineTable(content: DocumentContent, formatText: TextFormatter): Content {
  const { lines, currency, taxGroups, defaultTaxPercent } = content
  const formatAmount = getAmountFormatter(currency)
  const hasRateColumn = taxGroups.length > 1
  const includeRate = <Cell>(cell: Cell): Cell[] => (hasRateColumn ? [cell] : [])
  const headings = [
    'Qty',
    `Unit price (${currency})`,
    ...includeRate('Tax'),
    `Amount (${currency})`,
  ]
  const headerRow: TableCell[] = [
    { text: 'Description', style: 'label' },
    ...headings.map((text) => ({ text, style: ['label', 'amount'] })),
  ]
  const lineRows = lines.map(({ name, qty, unitPrice, taxPercent }): TableCell[] => {
    const figures = [
      qty.toLocaleString('en'),
      formatAmount(unitPrice),
      ...includeRate(`${taxPercent ?? defaultTaxPercent}%`),
      formatAmount(qty * unitPrice),
    ]
    return [{ text: formatText(name) }, ...figures.map((text) => ({ text, style: 'amount' }))]
  })
  const nameWidth = CONTENT_WIDTH - TOTALS_WIDTH - (hasRateColumn ? RATE_WIDTH : 0)
  return {
    table: {
      widths: [nameWidth, QUANTITY_WIDTH, AMOUNT_WIDTH, ...includeRate(RATE_WIDTH), AMOUNT_WIDTH],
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

export function buildTotalsTable({ taxGroups, balanceRows, currency }: DocumentContent): Content {
  const formatAmount = getAmountFormatter(currency)
  const rows: BalanceRow[] = [
    { label: 'Subtotal', amount: sumTaxGroups(taxGroups).subtotal },
    ...taxGroups.map(({ taxPercent, subtotal, tax }) => ({
      label: `Tax (${taxPercent}%)${taxGroups.length > 1 ? ` on ${formatAmount(subtotal)}` : ''}`,
      amount: tax,
    })),
    ...balanceRows,
  ]
  const body = rows.map(({ label, amount, isTotal }): TableCell[] => {
    const styles = isTotal ? ['total'] : []
    const figure = isTotal ? `${currency} ${formatAmount(amount)}` : formatAmount(amount)
    return [
      { text: label, style: styles },
      { text: figure, style: [...styles, 'amount'] },
    ]
  })
  return {
    table: { widths: ['*', 'auto'], body },
    layout: { ...BASE_LAYOUT, hLineWidth: (index) => (rows[index]?.isTotal ? 0.5 : 0) },
    unbreakable: true,
    margin: [CONTENT_WIDTH - TOTALS_WIDTH, 6, 0, 12],
  }
}
