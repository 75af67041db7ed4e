import { Refusal } from '@domain/core/refusal'
import { getCurrencyExponent, MAX_AMOUNT } from '@domain/core/values/money'
import { truncateText } from '@domain/core/values/text'
import { isoTimeSchema } from '@functions/webhooks/eventFields'
import { convertToMinorUnits } from '../platformFields'

const MAX_QUOTED_LENGTH = 40

/** The forms of an amount: Shopify's own, and those that a spreadsheet gives it. */
const AMOUNT_PATTERNS = [
  /^(-?\d+)(?:[.,](\d+))?$/,
  /^(-?\d{1,3}(?:[,'’\s]\d{3})+)\.(\d+)$/,
  /^(-?\d{1,3}(?:[.\s]\d{3})+),(\d+)$/,
]

/** Its message is the reason for which the order is skipped. */
export function createCellRefusal(heading: string, cell: string, expected: string): Refusal {
  const problem = cell
    ? `“${truncateText(cell, MAX_QUOTED_LENGTH)}” is not ${expected}`
    : 'is empty'
  return new Refusal('invalid-argument', `${heading} ${problem}`)
}

export function parseAmountCell(heading: string, cell: string, currency: string): number {
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(cell)).find(Boolean)
  const [, whole, fraction = '0'] = match ?? []
  // In 1.234 or 1,234, the separator may group thousands.
  if (whole && fraction.length <= Math.max(2, getCurrencyExponent(currency))) {
    const amount = convertToMinorUnits(`${whole.replace(/[^\d-]/g, '')}.${fraction}`, currency)
    if (Math.abs(amount) <= MAX_AMOUNT) return amount
  }
  throw createCellRefusal(heading, cell, 'an amount like 1234.50')
}

/** Shopify writes `2027-01-31 09:30:00 -0500`. Without the offset, the time would be a guess. */
export function parseTimeCell(heading: string, cell: string): number {
  const isoText = cell.replace(/ UTC$/, 'Z').replace(/ (?=[+-]\d\d:?\d\d$)/, '')
  const time = isoTimeSchema.safeParse(isoText).data
  if (time !== undefined) return time
  throw createCellRefusal(heading, cell, 'a time like 2027-01-31 09:30:00 -0500')
}
