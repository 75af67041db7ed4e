import { z } from 'zod'
import { lockCurrency } from '../businesses/lockCurrency'
import { defineCommand } from '../commands/command'
import { memberCollection } from '../members/records'
import type { ChangeSet } from '../records/ChangeSet'
import { Refusal } from '../refusal'
import { idSchema, newIdSchema } from '../values/ids'
import type { Line } from '../values/lines'
import { invoiceFieldsSchema } from './fields'
import { invoiceCollection, type Invoice } from './records'
import { getInvoiceForOperation } from './status'
import { calculateInvoiceTotals, findTotalError, type InvoiceTotals } from './totals'

export const createInvoice = defineCommand({
  type: 'createInvoice',
  permission: 'editRecords',
  payloadSchema: invoiceFieldsSchema.extend({ invoiceId: newIdSchema }),
  describe: ({ lines }) => ({ title: 'Create invoice', text: describeLines(lines) }),
  listTargets: ({ invoiceId }) => [[invoiceCollection, invoiceId]],
  listReads: ({ memberId }) => [[memberCollection, memberId]],
  apply({ invoiceId, ...fields }, { records }) {
    records.create(invoiceCollection, invoiceId, {
      ...fields,
      ...calculateAllowedTotals(records, fields.lines, fields.taxPercent),
      ...getCustomerFields(records, fields.memberId),
      number: null,
      status: 'draft',
    })
    lockCurrency(records)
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
  listReads: ({ changes }) => [[memberCollection, changes.memberId]],
  apply({ invoiceId, changes }, { records }) {
    const invoice = getInvoiceForOperation(records, invoiceId, 'edit')
    const { memberId, lines = invoice.lines, taxPercent = invoice.taxPercent } = changes
    records.update(invoiceCollection, invoiceId, {
      ...changes,
      ...calculateAllowedTotals(records, lines, taxPercent),
      ...(memberId && getCustomerFields(records, memberId)),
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

function getCustomerFields(
  records: ChangeSet,
  memberId: string,
): Pick<Invoice, 'customerName' | 'customerEmail'> {
  const { name, email } = records.get(memberCollection, memberId)
  return { customerName: name, customerEmail: email }
}

function describeLines(lines: Line[]): string {
  return lines.map(({ qty, name }) => `${qty} × ${name}`).join('\n')
}
