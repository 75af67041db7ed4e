import type { z } from 'zod'
import { createEdit, type Edit } from '@domain/core/commands/expectations'
import type { Business } from '@domain/core/tenancy/business'
import { invoiceSettingsSchema } from '@domain/invoices/fields'
import type { Invoice } from '@domain/invoices/records'
import { integerInputSchema } from './numberInputs'
import { requirePrintable } from './requirePrintable'

const { shape } = invoiceSettingsSchema

export const settingsFormSchema = invoiceSettingsSchema.extend({
  legalName: requirePrintable(shape.legalName),
  address: requirePrintable(shape.address),
  taxId: requirePrintable(shape.taxId),
  paymentInstructions: requirePrintable(shape.paymentInstructions),
  nextNumber: integerInputSchema.pipe(shape.nextNumber),
  termDayCount: integerInputSchema.pipe(shape.termDayCount),
})
type SettingsFormValues = z.input<typeof settingsFormSchema>
type InvoiceSettings = z.output<typeof settingsFormSchema>

/** Only the server reads the counter, so the next number is derived from `latestInvoices`. */
export function createSettingsValues(
  { seller, invoicing }: Business,
  latestInvoices: Invoice[],
): SettingsFormValues {
  const { prefix, nextNumber, termDayCount } = invoicing
  const usedNumbers = latestInvoices.flatMap(({ number }) =>
    number?.replace(/\d+$/, '') === prefix ? Number(number.slice(prefix.length)) : [],
  )
  return {
    ...seller,
    prefix,
    nextNumber: String(Math.max(nextNumber - 1, ...usedNumbers) + 1),
    termDayCount: String(termDayCount),
  }
}

export function createSettingsEdit(
  initialValues: SettingsFormValues,
  { nextNumber, ...fields }: InvoiceSettings,
): Edit<InvoiceSettings> {
  const original = { ...initialValues, termDayCount: Number(initialValues.termDayCount) }
  const { changes, previous } = createEdit(original, fields)
  // The number has no previous value: the server checks it against its counter.
  const isRenumbered =
    changes.prefix !== undefined || nextNumber !== Number(initialValues.nextNumber)
  return { changes: isRenumbered ? { ...changes, nextNumber } : changes, previous }
}
