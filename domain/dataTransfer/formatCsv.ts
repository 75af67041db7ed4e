import Papa from 'papaparse'

/** Tells a spreadsheet that the file is UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff'

/**
 * Text that a spreadsheet would evaluate as a formula, or read as a number and lose digits of. It
 * gets a leading apostrophe. So does such text that has one already, which keeps that reversible.
 */
const ESCAPED_TEXT = /^'*(?:[=+\-@\t\r\n＝＋－＠]|0\d+$|\d{12,}$)/

export type Cell = string | number | null

/** RFC 4180 lines, each with its line end. */
export function formatCsvRows(rows: Cell[][]): string {
  return rows.length === 0 ? '' : `${Papa.unparse(rows, { escapeFormulae: ESCAPED_TEXT })}\r\n`
}

/** Removes the apostrophe that `formatCsvRows`, Shopify and WooCommerce put before such text. */
export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && ESCAPED_TEXT.test(cell) ? cell.slice(1) : cell
}
