import { z } from 'zod'
import { defineAction } from '@domain/core/commands/action'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { previousValuesSchema, requireUnchangedFields } from '@domain/core/commands/expectations'
import { businessCollection } from '@domain/core/tenancy/business'
import { idSchema } from '@domain/core/values/ids'
import { createCreditNote } from './createCreditNote'
import { createInvoice, updateInvoice } from './draftCommands'
import { invoiceSettingsSchema } from './fields'
import { MAIL_COMMANDS } from './mailCommands'
import {
  markInvoicePaid,
  recordInvoicePayment,
  recordInvoiceRepayment,
  removeInvoicePayment,
} from './paymentCommands'
import { deleteInvoice, markInvoiceSent, voidInvoice } from './statusCommands'

export const updateSellerDetails = defineCommand({
  type: 'updateSellerDetails',
  permission: 'manageBusiness',
  payloadSchema: z.object({
    changes: invoiceSettingsSchema.partial(),
    previous: previousValuesSchema,
  }),
  describe: ({ changes }) => ({
    title: 'Edit invoice details',
    text: Object.values(changes).join('\n'),
  }),
  listTargets: (_, businessId) => [[businessCollection, businessId]],
  apply(edit, { records }) {
    const { seller, invoicing } = records.getBusiness()
    requireUnchangedFields({ ...seller, ...invoicing }, edit, () => ({
      legalName: { label: 'Legal name', text: seller.legalName },
      address: { label: 'Address', text: seller.address },
      taxId: { label: 'Tax ID', text: seller.taxId },
      paymentInstructions: { label: 'Payment instructions', text: seller.paymentInstructions },
      prefix: { label: 'Prefix', text: invoicing.prefix },
      nextNumber: { label: 'Next number', text: String(invoicing.nextNumber) },
      termDayCount: { label: 'Days to pay', text: String(invoicing.termDayCount) },
    }))
    // The schema of each part keeps only its own fields.
    records.update(businessCollection, records.businessId, {
      seller: { ...seller, ...edit.changes },
      invoicing: { ...invoicing, ...edit.changes },
    })
  },
})

/** Resolves with the PDF of the invoice, or of one of its credit notes. */
export const getInvoicePdf = defineAction({
  type: 'getInvoicePdf',
  permission: 'editRecords',
  payloadSchema: z.object({ invoiceId: idSchema, creditNoteId: idSchema.nullish() }),
  resultSchema: z.object({ fileName: z.string(), base64: z.string() }),
})

export const invoiceCommands: Command[] = [
  createInvoice,
  updateInvoice,
  ...MAIL_COMMANDS,
  markInvoiceSent,
  recordInvoicePayment,
  recordInvoiceRepayment,
  removeInvoicePayment,
  markInvoicePaid,
  createCreditNote,
  voidInvoice,
  deleteInvoice,
  updateSellerDetails,
]
