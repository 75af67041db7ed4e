import { sumLines, type Line } from '@domain/core/values/lines'
import { formatMoney, MAX_AMOUNT } from '@domain/core/values/money'

export const TAX_PERCENT_DECIMALS = 4
/** 100 % in units of the last decimal of a tax percent. */
const RATE_SCALE = BigInt(100 * 10 ** TAX_PERCENT_DECIMALS)

export interface InvoiceTotals {
  subtotal: number
  tax: number
  total: number
}

/** Rounds the tax half up, once, on the subtotal. All arithmetic is on integers. */
export function calculateInvoiceTotals(lines: Line[], taxPercent: number): InvoiceTotals {
  const subtotal = sumLines(lines)
  const scaledRate = BigInt(taxPercent.toFixed(TAX_PERCENT_DECIMALS).replace('.', ''))
  const tax = Number((BigInt(subtotal) * scaledRate + RATE_SCALE / 2n) / RATE_SCALE)
  return { subtotal, tax, total: subtotal + tax }
}

/** The message for a total past the maximum, or undefined if the total is allowed. */
export function findTotalError({ total }: InvoiceTotals, currency: string): string | undefined {
  if (total <= MAX_AMOUNT) return undefined
  return `The total can be at most ${formatMoney(MAX_AMOUNT, currency)}`
}
