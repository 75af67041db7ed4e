import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { sellerDetailsSchema } from '@domain/core/tenancy/business'
import { lineSchema } from '@domain/core/values/lines'
import { customerFields } from '@domain/members/records'

export const invoiceStatusSchema = z.enum(['draft', 'sent', 'paid', 'overdue', 'void'])
export type InvoiceStatus = z.infer<typeof invoiceStatusSchema>

const invoiceSellerSchema = sellerDetailsSchema.extend({ email: z.string() })
export type InvoiceSeller = z.infer<typeof invoiceSellerSchema>

const invoiceDeliverySchema = z.object({
  kind: z.enum(['invoice', 'reminder']),
  status: z.enum(['sending', 'sent', 'failed']),
  recipient: z.string(),
  error: z.string().nullable(),
  /** The day on which the mail was requested. */
  date: z.string(),
})
export type InvoiceDelivery = z.infer<typeof invoiceDeliverySchema>

export const invoiceCollection = defineCollection({
  name: 'invoices',
  noun: 'invoice',
  schema: businessRecordSchema.extend({
    /** Null until the server has allocated it. */
    number: z.string().nullable(),
    ...customerFields,
    billingAddress: z.string().default(''),
    lines: z.array(lineSchema),
    taxPercent: z.number(),
    subtotal: z.int(),
    tax: z.int(),
    total: z.int(),
    notes: z.string().default(''),
    dueDate: z.string(),
    status: invoiceStatusSchema,
    /** The day on which it was sent. Like every date here, a day of the business's time zone. */
    issueDate: z.string().nullable().default(null),
    paidDate: z.string().nullable().default(null),
    /** The seller's details on `issueDate`. */
    seller: invoiceSellerSchema.nullable().default(null),
    /** The latest mail to the customer. */
    delivery: invoiceDeliverySchema.nullable().default(null),
  }),
  getSearchFields: ({ number, customerName, customerEmail }) => [
    number,
    // Lets a search for 12 find INV-0012.
    number && number.replace(/^\D*0*/, ''),
    customerName,
    customerEmail,
  ],
})
export type Invoice = RecordOf<typeof invoiceCollection>
