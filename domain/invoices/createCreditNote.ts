import { z } from 'zod'
import { defineCommand } from '@domain/core/commands/command'
import { requireExpectedValues } from '@domain/core/commands/expectations'
import { businessCollection } from '@domain/core/tenancy/business'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { amountSchema, formatMoney } from '@domain/core/values/money'
import { calculateCreditTaxGroups, findCreditError } from './balance'
import { describeLines } from './draftCommands'
import { invoiceFieldsSchema, noteSchema } from './fields'
import { findFirstPrintError, joinLineNames } from './parties'
import { creditNoteCollection, invoiceCollection } from './records'
import { getInvoiceForOperation, getToday, refuseOnError } from './status'
import { sumTaxGroups } from './totals'
import { closeIfSettled } from './transitions'

/** One page of a list holds them all. */
const MAX_CREDIT_NOTE_COUNT = 25

export const createCreditNote = defineCommand({
  type: 'createCreditNote',
  permission: 'editRecords',
  payloadSchema: z.object({
    creditNoteId: newIdSchema,
    invoiceId: idSchema,
    lines: invoiceFieldsSchema.shape.lines,
    reason: noteSchema.default(''),
    expectedAmountCredited: amountSchema.optional(),
  }),
  describe: ({ lines }) => ({ title: 'Create credit note', text: describeLines(lines) }),
  listTargets: ({ creditNoteId, invoiceId }) => [
    [creditNoteCollection, creditNoteId],
    [invoiceCollection, invoiceId],
  ],
  listReads: (_, businessId) => [[businessCollection, businessId]],
  apply(payload, { records }) {
    const { creditNoteId: id, invoiceId, lines, reason } = payload
    const { currency } = records.getBusiness()
    const invoice = getInvoiceForOperation(records, invoiceId, 'credit')
    const taxGroups = calculateCreditTaxGroups(invoice, lines)
    const totals = sumTaxGroups(taxGroups)
    requireExpectedValues(payload, 'Someone else credited this invoice in the meantime.', {
      expectedAmountCredited: {
        label: 'Already credited',
        text: formatMoney(invoice.amountCredited, currency),
        value: invoice.amountCredited,
      },
    })
    refuseOnError(findCreditError(invoice, totals.total, currency))
    refuseOnError(findFirstPrintError([joinLineNames(lines), { label: 'Reason', text: reason }]))
    if (invoice.credits.length >= MAX_CREDIT_NOTE_COUNT) {
      refuseOnError(`An invoice can have at most ${MAX_CREDIT_NOTE_COUNT} credit notes.`)
    }

    const date = getToday(records)
    records.create(creditNoteCollection, id, {
      ...totals,
      number: null,
      invoiceId,
      issueDate: date,
      lines,
      taxGroups,
      reason,
    })
    const credits = [...invoice.credits, { id, date, amount: totals.total, taxGroups }]
    closeIfSettled(records, records.update(invoiceCollection, invoiceId, { credits }))
  },
})
