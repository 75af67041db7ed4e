import { z } from 'zod'
import { requireCurrency } from '@domain/businesses/requireCurrency'
import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { defineCommand } from '@domain/core/commands/command'
import { previousValuesSchema, requireUnchangedFields } from '@domain/core/commands/expectations'
import { Refusal } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { currencySchema, formatMoney } from '@domain/core/values/money'
import { formatDay } from '@domain/core/values/timeFormat'
import { getCustomerFields } from '@domain/members/customer'
import { memberCollection } from '@domain/members/records'
import { orderCollection } from '@domain/orders/records'
import { invoiceFieldsSchema } from './fields'
import { invoiceCollection, type Invoice, type InvoiceLine } from './records'
import { getInvoiceForOperation } from './status'
import { calculateInvoiceTotals, findTotalError, type InvoiceTotals } from './totals'

export const createInvoice = defineCommand({
  type: 'createInvoice',
  permission: 'editRecords',
  payloadSchema: invoiceFieldsSchema.extend({
    invoiceId: newIdSchema,
    /** Stands in for the member on a phone that has not cached it, as when duplicating offline. */
    customerName: z.string().optional(),
    /** The currency in which the author entered the prices. */
    currency: currencySchema.optional(),
    orderId: idSchema.nullish(),
  }),
  describe: ({ lines }) => ({ title: 'Create invoice', text: describeLines(lines) }),
  listTargets: ({ invoiceId }) => [[invoiceCollection, invoiceId]],
  listReads: ({ memberId, orderId }, businessId) => [
    [businessCollection, businessId],
    [memberCollection, memberId],
    [orderCollection, orderId],
  ],
  apply({ invoiceId, currency, ...fields }, { records }) {
    requireCurrency(records, currency)
    const member = records.find(memberCollection, fields.memberId)
    records.create(invoiceCollection, invoiceId, {
      ...fields,
      ...calculateAllowedTotals(records, { ...fields, amountPaid: 0 }),
      ...(member && getCustomerFields(member)),
      number: null,
      status: 'draft',
    })
  },
})

export const updateInvoice = defineCommand({
  type: 'updateInvoice',
  permission: 'editRecords',
  payloadSchema: z.object({
    invoiceId: idSchema,
    changes: invoiceFieldsSchema.partial(),
    previous: previousValuesSchema,
  }),
  describe: ({ changes: { lines, notes } }) => ({
    title: 'Edit invoice',
    text: lines ? describeLines(lines) : notes,
  }),
  listTargets: ({ invoiceId }) => [[invoiceCollection, invoiceId]],
  listReads: ({ changes }, businessId) => [
    [businessCollection, businessId],
    [memberCollection, changes.memberId],
  ],
  apply({ invoiceId, changes, previous }, { records }) {
    const invoice = getInvoiceForOperation(records, invoiceId, 'edit')
    const { currency } = records.getBusiness()
    requireUnchangedFields(invoice, { changes, previous }, () => ({
      memberId: { label: 'Member', text: invoice.customerName },
      billingName: { label: 'Name on the invoice', text: invoice.billingName },
      billingAddress: { label: 'Billing address', text: invoice.billingAddress },
      lines: { label: 'Lines', text: describePricedLines(invoice.lines, currency) },
      taxPercent: { label: 'Tax', text: `${invoice.taxPercent}%` },
      dueDate: { label: 'Due date', text: formatDay(invoice.dueDate) },
      notes: { label: 'Notes', text: invoice.notes },
    }))
    const { memberId, lines = invoice.lines, taxPercent = invoice.taxPercent } = changes
    records.update(invoiceCollection, invoiceId, {
      ...changes,
      ...calculateAllowedTotals(records, { ...invoice, lines, taxPercent }),
      ...(memberId && getCustomerFields(records.get(memberCollection, memberId))),
    })
  },
})

function calculateAllowedTotals(
  records: ChangeSet,
  { lines, taxPercent, amountPaid }: Pick<Invoice, 'lines' | 'taxPercent' | 'amountPaid'>,
): InvoiceTotals {
  const totals = calculateInvoiceTotals(lines, taxPercent)
  const error = findTotalError(totals.total, records.getBusiness().currency, amountPaid)
  if (error !== undefined) throw new Refusal('invalid-argument', error)
  return totals
}

function describePricedLines(lines: InvoiceLine[], currency: string): string {
  return lines
    .map(({ qty, name, unitPrice, taxPercent }) => {
      const taxText = taxPercent === undefined ? '' : `, ${taxPercent}% tax`
      return `${qty} × ${name} at ${formatMoney(unitPrice, currency)}${taxText}`
    })
    .join('\n')
}

export function describeLines(lines: InvoiceLine[]): string {
  return lines.map(({ qty, name }) => `${qty} × ${name}`).join('\n')
}
