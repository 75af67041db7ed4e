import { z } from 'zod'
import { defineAction } from '@domain/core/commands/action'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { businessCollection } from '@domain/core/tenancy/business'
import { createInvoice, updateInvoice } from './draftCommands'
import { sellerFieldsSchema } from './fields'
import {
  deleteInvoice,
  invoiceIdPayloadSchema,
  markInvoicePaid,
  markInvoiceSent,
  retryInvoiceDelivery,
  sendInvoice,
  sendInvoiceReminder,
  voidInvoice,
} from './statusCommands'

export const updateSellerDetails = defineCommand({
  type: 'updateSellerDetails',
  permission: 'manageBusiness',
  payloadSchema: z.object({ changes: sellerFieldsSchema.partial() }),
  describe: ({ changes }) => ({
    title: 'Edit invoice details',
    text: Object.values(changes).join('\n'),
  }),
  listTargets: (_, businessId) => [[businessCollection, businessId]],
  apply({ changes }, { records }) {
    const seller = { ...records.getBusiness().seller, ...changes }
    records.update(businessCollection, records.businessId, { seller })
  },
})

/** Resolves with the PDF that the customer receives by mail. */
export const getInvoicePdf = defineAction({
  type: 'getInvoicePdf',
  permission: 'editRecords',
  payloadSchema: invoiceIdPayloadSchema,
  resultSchema: z.object({ fileName: z.string(), base64: z.string() }),
})

export const invoiceCommands: Command[] = [
  createInvoice,
  updateInvoice,
  sendInvoice,
  markInvoiceSent,
  sendInvoiceReminder,
  retryInvoiceDelivery,
  markInvoicePaid,
  voidInvoice,
  deleteInvoice,
  updateSellerDetails,
]
