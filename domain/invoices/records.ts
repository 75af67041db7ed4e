import { z } from 'zod'
import { customerFields } from '../members/records'
import { businessRecordSchema, defineCollection, type RecordOf } from '../records/collection'
import { lineSchema } from '../values/lines'

export const invoiceStatusSchema = z.enum(['draft', 'sent', 'paid', 'overdue', 'void'])
export type InvoiceStatus = z.infer<typeof invoiceStatusSchema>

export const invoiceCollection = defineCollection({
  name: 'invoices',
  noun: 'invoice',
  schema: businessRecordSchema.extend({
    /** Null until the server has allocated it. */
    number: z.string().nullable(),
    ...customerFields,
    lines: z.array(lineSchema),
    taxPercent: z.number(),
    subtotal: z.int(),
    tax: z.int(),
    total: z.int(),
    dueDate: z.string(),
    status: invoiceStatusSchema,
  }),
  getSearchFields: (invoice) => [invoice.number, invoice.customerName, invoice.customerEmail],
})
export type Invoice = RecordOf<typeof invoiceCollection>
