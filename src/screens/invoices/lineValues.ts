import { z } from 'zod'
import { memoize } from '@domain/core/values/memoize'
import { formatDecimalAmount } from '@domain/core/values/money'
import { invoiceLineSchema } from '@domain/invoices/fields'
import type { InvoiceLine } from '@domain/invoices/records'
import { createMoneyInputSchema } from '@/components/form/moneyInput'
import { integerInputSchema, taxPercentInputSchema } from './numberInputs'
import { requirePrintable } from './requirePrintable'

export interface LineValues {
  name: string
  qty: string
  unitPrice: string
  /** Absent or empty for the invoice's rate. */
  taxPercent?: string
}

/** The part of a form that `InvoiceLinesField` edits. */
export interface LinesFormValues {
  lines: LineValues[]
}

export const EMPTY_LINE_VALUES: LineValues = { name: '', qty: '1', unitPrice: '', taxPercent: '' }

const quantityInputSchema = integerInputSchema.pipe(invoiceLineSchema.shape.qty)
const getPriceInputSchema = memoize(createMoneyInputSchema)
const lineTaxInputSchema = z
  .string()
  .optional()
  .transform((text) => text?.trim() || undefined)
  .pipe(taxPercentInputSchema.optional())

/** A stored line has no key for an absent rate, and an edit compares lines by their keys. */
function omitAbsentRate({ taxPercent, ...line }: InvoiceLine): InvoiceLine {
  return taxPercent === undefined ? line : { ...line, taxPercent }
}

export const getLinesInputSchema = memoize(
  (currency: string): z.ZodType<InvoiceLine[], LineValues[]> =>
    z.array(
      z
        .object({
          name: requirePrintable(invoiceLineSchema.shape.name),
          qty: quantityInputSchema,
          unitPrice: getPriceInputSchema(currency),
          taxPercent: lineTaxInputSchema,
        })
        .transform(omitAbsentRate),
    ),
)

export function createLineValues(lines: InvoiceLine[], currency: string): LineValues[] {
  return lines.map(({ name, qty, unitPrice, taxPercent }) => ({
    name,
    qty: String(qty),
    unitPrice: formatDecimalAmount(unitPrice, currency),
    taxPercent: String(taxPercent ?? ''),
  }))
}

/** A line as typed so far. A quantity or price that is not valid yet counts as 0. */
export function parsePartialLine(line: LineValues, currency: string): InvoiceLine {
  return omitAbsentRate({
    name: line.name,
    qty: quantityInputSchema.safeParse(line.qty).data ?? 0,
    unitPrice: getPriceInputSchema(currency).safeParse(line.unitPrice).data ?? 0,
    taxPercent: lineTaxInputSchema.safeParse(line.taxPercent).data,
  })
}
