import { z } from 'zod'
import type { Line } from '@domain/core/values/lines'
import { memoize } from '@domain/core/values/memoize'
import { formatDecimalAmount } from '@domain/core/values/money'
import { invoiceFieldsSchema, invoiceLineSchema, taxPercentSchema } from '@domain/invoices/fields'
import type { Invoice } from '@domain/invoices/records'
import { calculateInvoiceTotals, type InvoiceTotals } from '@domain/invoices/totals'
import { createMoneyInputSchema, normalizeDigits } from '@/components/form/moneyInput'

/** NaN, which the number schemas refuse with their own message, unless `text` fits `pattern`. */
function parseTypedNumber(text: string, pattern: RegExp): number {
  const numberText = normalizeDigits(text).trim().replace(',', '.')
  return pattern.test(numberText) ? Number(numberText) : NaN
}

const quantityInputSchema = z
  .string()
  .transform((text) => parseTypedNumber(text, /^-?\d{1,15}$/))
  .pipe(invoiceLineSchema.shape.qty)

/** Accepts a decimal comma and a percent sign. An empty field is 0. */
const taxPercentInputSchema = z
  .string()
  .transform((text) => parseTypedNumber(text.replace(/%\s*$/, ''), /^-?\d*\.?\d*$/))
  .pipe(taxPercentSchema)

const getPriceInputSchema = memoize(createMoneyInputSchema)

/** Converts the editor's text fields to the fields of `createInvoice`. */
export const getInvoiceFormSchema = memoize((currency: string) =>
  invoiceFieldsSchema.required().extend({
    memberId: z.string().nullable().pipe(z.string('Choose a member')),
    lines: z.array(
      invoiceLineSchema.extend({
        qty: quantityInputSchema,
        unitPrice: getPriceInputSchema(currency),
      }),
    ),
    taxPercent: taxPercentInputSchema,
  }),
)

export type InvoiceFormValues = z.input<ReturnType<typeof getInvoiceFormSchema>>
export type InvoiceFormOutput = z.output<ReturnType<typeof getInvoiceFormSchema>>
type LineValues = InvoiceFormValues['lines'][number]

export const EMPTY_LINE_VALUES: LineValues = { name: '', qty: '1', unitPrice: '' }

export function createEmptyFormValues(memberId: string | null, dueDate: string): InvoiceFormValues {
  return {
    memberId,
    billingAddress: '',
    lines: [EMPTY_LINE_VALUES],
    taxPercent: '',
    dueDate,
    notes: '',
  }
}

export function createFormValues(invoice: Invoice, currency: string): InvoiceFormValues {
  const { memberId, billingAddress, dueDate, notes } = invoice
  const lines = invoice.lines.map(({ name, qty, unitPrice }) => ({
    name,
    qty: String(qty),
    unitPrice: formatDecimalAmount(unitPrice, currency),
  }))
  return { memberId, billingAddress, lines, taxPercent: String(invoice.taxPercent), dueDate, notes }
}

/** A line as typed so far. A quantity or price that is not valid yet counts as 0. */
export function parsePartialLine({ name, qty, unitPrice }: LineValues, currency: string): Line {
  return {
    name,
    qty: quantityInputSchema.safeParse(qty).data ?? 0,
    unitPrice: getPriceInputSchema(currency).safeParse(unitPrice).data ?? 0,
  }
}

export function calculateLiveTotals(
  lines: LineValues[],
  taxPercent: string,
  currency: string,
): InvoiceTotals {
  return calculateInvoiceTotals(
    lines.map((line) => parsePartialLine(line, currency)),
    taxPercentInputSchema.safeParse(taxPercent).data ?? 0,
  )
}
