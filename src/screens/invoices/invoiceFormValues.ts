import { z } from 'zod'
import { invoiceFieldsSchema } from '@domain/invoices/fields'
import { formatBillingDetails } from '@domain/invoices/parties'
import { findPrintError } from '@domain/invoices/printableText'
import type { Invoice } from '@domain/invoices/records'
import type { Member } from '@domain/members/records'
import {
  createLineValues,
  EMPTY_LINE_VALUES,
  getLinesInputSchema,
  parsePartialLine,
  type LinesFormValues,
} from './lineValues'
import { taxPercentInputSchema } from './numberInputs'
import { requirePrintable } from './requirePrintable'

type InvoiceFields = Pick<Invoice, keyof typeof invoiceFieldsSchema.shape>

export type InvoiceFormValues = Omit<InvoiceFields, 'lines' | 'taxPercent'> &
  LinesFormValues & { taxPercent: string }
export type InvoiceFormOutput = InvoiceFields & { memberId: string }

/** Converts the editor's text fields to the fields of `createInvoice`. */
export function createInvoiceFormSchema(
  currency: string,
  findMember: (memberId: string) => Member | undefined,
): z.ZodType<InvoiceFormOutput, InvoiceFormValues> {
  const { billingName, billingAddress, notes } = invoiceFieldsSchema.shape
  return invoiceFieldsSchema
    .extend({
      memberId: z.string().nullable().pipe(z.string('Choose a member')),
      billingName: requirePrintable(billingName.unwrap()),
      billingAddress: requirePrintable(billingAddress.unwrap()),
      lines: getLinesInputSchema(currency),
      taxPercent: taxPercentInputSchema,
      notes: requirePrintable(notes.unwrap()),
    })
    .superRefine((fields, context) => {
      const member = findMember(fields.memberId)
      if (!member) return
      const memberTexts = { billingName: member.name, billingAddress: formatBillingDetails(member) }
      for (const field of ['billingName', 'billingAddress'] as const) {
        const message = fields[field] === '' ? findPrintError(memberTexts[field]) : undefined
        if (message !== undefined) context.addIssue({ code: 'custom', path: [field], message })
      }
    })
}

export function createEmptyFormValues(memberId: string | null, dueDate: string): InvoiceFormValues {
  return {
    memberId,
    billingName: '',
    billingAddress: '',
    lines: [EMPTY_LINE_VALUES],
    taxPercent: '',
    dueDate,
    notes: '',
  }
}

export function createFormValues(invoice: InvoiceFields, currency: string): InvoiceFormValues {
  const { memberId, billingName, billingAddress, dueDate, notes } = invoice
  const lines = createLineValues(invoice.lines, currency)
  const taxPercent = String(invoice.taxPercent)
  return { memberId, billingName, billingAddress, lines, taxPercent, dueDate, notes }
}

/** The lines and the rate as typed so far, without validation. */
export function parsePartialAmounts(
  { lines, taxPercent }: Pick<InvoiceFormValues, 'lines' | 'taxPercent'>,
  currency: string,
): Pick<Invoice, 'lines' | 'taxPercent'> {
  return {
    lines: lines.map((line) => parsePartialLine(line, currency)),
    taxPercent: taxPercentInputSchema.safeParse(taxPercent).data ?? 0,
  }
}
