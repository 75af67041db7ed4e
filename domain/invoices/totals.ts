import { formatMoney, MAX_AMOUNT } from '@domain/core/values/money'
import type { InvoiceLine, TaxGroup } from './records'

export const TAX_PERCENT_DECIMALS = 4
/** 100 % in units of the last decimal of a tax percent. */
const RATE_SCALE = BigInt(100 * 10 ** TAX_PERCENT_DECIMALS)

export interface InvoiceTotals {
  subtotal: number
  tax: number
  total: number
}

/** Rounds half up. All arithmetic is on integers. */
function calculateTax(subtotal: number, taxPercent: number): number {
  const scaledRate = BigInt(taxPercent.toFixed(TAX_PERCENT_DECIMALS).replace('.', ''))
  return Number((BigInt(subtotal) * scaledRate + RATE_SCALE / 2n) / RATE_SCALE)
}

/** Adds up the groups that share a rate, and sorts the result by rate. */
export function mergeTaxGroups(groups: TaxGroup[]): TaxGroup[] {
  const groupsByPercent = new Map<number, TaxGroup>()
  for (const { taxPercent, subtotal, tax } of groups) {
    const sum = groupsByPercent.get(taxPercent) ?? { subtotal: 0, tax: 0 }
    groupsByPercent.set(taxPercent, {
      taxPercent,
      subtotal: sum.subtotal + subtotal,
      tax: sum.tax + tax,
    })
  }
  return [...groupsByPercent.values()].sort((first, second) => first.taxPercent - second.taxPercent)
}

export function negateTaxGroup({ taxPercent, subtotal, tax }: TaxGroup): TaxGroup {
  return { taxPercent, subtotal: -subtotal, tax: -tax }
}

/** Rounds the tax once for each rate. */
export function calculateTaxGroups(lines: InvoiceLine[], defaultPercent: number): TaxGroup[] {
  const lineGroups = lines.map(({ qty, unitPrice, taxPercent = defaultPercent }) => ({
    taxPercent,
    subtotal: qty * unitPrice,
    tax: 0,
  }))
  return mergeTaxGroups(lineGroups).map((group) => ({
    ...group,
    tax: calculateTax(group.subtotal, group.taxPercent),
  }))
}

export function sumTaxGroups(groups: TaxGroup[]): InvoiceTotals {
  const subtotal = groups.reduce((sum, group) => sum + group.subtotal, 0)
  const tax = groups.reduce((sum, group) => sum + group.tax, 0)
  return { subtotal, tax, total: subtotal + tax }
}

export function calculateInvoiceTotals(lines: InvoiceLine[], taxPercent: number): InvoiceTotals {
  return sumTaxGroups(calculateTaxGroups(lines, taxPercent))
}

/** The message for a total past the maximum or below the payments, or undefined if it is allowed. */
export function findTotalError(
  total: number,
  currency: string,
  amountPaid = 0,
): string | undefined {
  if (total > MAX_AMOUNT) return `The total can be at most ${formatMoney(MAX_AMOUNT, currency)}`
  if (total >= amountPaid) return undefined
  return `The total cannot be less than the ${formatMoney(amountPaid, currency)} already paid`
}
