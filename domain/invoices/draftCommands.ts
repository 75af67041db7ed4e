import { z } from 'zod'
import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { defineCommand } from '@domain/core/commands/command'
import { Refusal } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import type { Line } from '@domain/core/values/lines'
import { getCustomerFields } from '@domain/members/customer'
import { memberCollection } from '@domain/members/records'
import { invoiceFieldsSchema } from './fields'
import { invoiceCollection } from './records'
import { getInvoiceForOperation } from './status'
import { calculateInvoiceTotals, findTotalError, type InvoiceTotals } from './totals'

export const createInvoice = defineCommand({
  type: 'createInvoice',
  permission: 'editRecords',
  payloadSchema: invoiceFieldsSchema.extend({
    invoiceId: newIdSchema,
    /** Stands in for the member on a phone that has not cached it, as when duplicating offline. */
    customerName: z.string().optional(),
  }),
  describe: ({ lines }) => ({ title: 'Create invoice', text: describeLines(lines) }),
  listTargets: ({ invoiceId }) => [[invoiceCollection, invoiceId]],
  listReads: ({ memberId }, businessId) => [
    [businessCollection, businessId],
    [memberCollection, memberId],
  ],
  apply({ invoiceId, ...fields }, { records }) {
    const member = records.find(memberCollection, fields.memberId)
    records.create(invoiceCollection, invoiceId, {
      ...fields,
      ...calculateAllowedTotals(records, fields.lines, fields.taxPercent),
      ...(member && getCustomerFields(member)),
      number: null,
      status: 'draft',
    })
  },
})

export const updateInvoice = defineCommand({
  type: 'updateInvoice',
  permission: 'editRecords',
  payloadSchema: z.object({ invoiceId: idSchema, changes: invoiceFieldsSchema.partial() }),
  describe: ({ changes: { lines, notes } }) => ({
    title: 'Edit invoice',
    text: lines ? describeLines(lines) : notes,
  }),
  listTargets: ({ invoiceId }) => [[invoiceCollection, invoiceId]],
  listReads: ({ changes }, businessId) => [
    [businessCollection, businessId],
    [memberCollection, changes.memberId],
  ],
  apply({ invoiceId, changes }, { records }) {
    const invoice = getInvoiceForOperation(records, invoiceId, 'edit')
    const { memberId, lines = invoice.lines, taxPercent = invoice.taxPercent } = changes
    records.update(invoiceCollection, invoiceId, {
      ...changes,
      ...calculateAllowedTotals(records, lines, taxPercent),
      ...(memberId && getCustomerFields(records.get(memberCollection, memberId))),
    })
  },
})

function calculateAllowedTotals(
  records: ChangeSet,
  lines: Line[],
  taxPercent: number,
): InvoiceTotals {
  const totals = calculateInvoiceTotals(lines, taxPercent)
  const error = findTotalError(totals, records.getBusiness().currency)
  if (error !== undefined) throw new Refusal('invalid-argument', error)
  return totals
}

function describeLines(lines: Line[]): string {
  return lines.map(({ qty, name }) => `${qty} × ${name}`).join('\n')
}
