import { z } from 'zod'
import { idSchema } from '@domain/core/values/ids'
import { amountSchema } from '@domain/core/values/money'
import { createLineSchema, createTextSchema, MAX_NAME_LENGTH } from '@domain/core/values/text'
import { daySchema } from '@domain/core/values/time'
import { MAX_ADDRESS_LENGTH, MAX_TAX_ID_LENGTH } from '@domain/members/memberFields'
import { TAX_PERCENT_DECIMALS } from './totals'

export const MAX_LINE_COUNT = 200
export const MAX_DESCRIPTION_LENGTH = 300
const MAX_QUANTITY = 1_000_000
/** Holds a member's company, address and tax ID. */
const MAX_BILLING_DETAILS_LENGTH = 800
const MAX_NOTE_LENGTH = 2000
const MAX_PREFIX_LENGTH = 12
const MAX_INVOICE_NUMBER = 999_999_999
const MAX_TERM_DAY_COUNT = 365

export const taxPercentSchema = z
  .number('Enter a percentage such as 20 or 7.5')
  .min(0, 'Tax cannot be negative')
  .max(100, 'Tax can be at most 100%')
  .refine(
    (percent) => Number(percent.toFixed(TAX_PERCENT_DECIMALS)) === percent,
    `Use at most ${TAX_PERCENT_DECIMALS} decimals`,
  )

export const invoiceLineSchema = z.object({
  name: createLineSchema(MAX_DESCRIPTION_LENGTH, 'Describe the item'),
  qty: z
    .int('Enter a whole number')
    .min(1, 'Enter at least 1')
    .max(MAX_QUANTITY, 'Enter at most 1,000,000'),
  unitPrice: amountSchema,
  taxPercent: taxPercentSchema.optional(),
})

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH)

/** What a user enters for an invoice. The server derives the rest. */
export const invoiceFieldsSchema = z.object({
  memberId: idSchema,
  billingName: createLineSchema(MAX_NAME_LENGTH).optional(),
  billingAddress: createTextSchema(MAX_BILLING_DETAILS_LENGTH).optional(),
  lines: z
    .array(invoiceLineSchema)
    .min(1, 'Add at least one line')
    .max(MAX_LINE_COUNT, `Use at most ${MAX_LINE_COUNT} lines`),
  taxPercent: taxPercentSchema,
  dueDate: daySchema,
  notes: noteSchema.optional(),
})

const sellerFieldsSchema = z.object({
  legalName: createLineSchema(MAX_NAME_LENGTH),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  taxId: createLineSchema(MAX_TAX_ID_LENGTH),
  paymentInstructions: noteSchema,
})

const invoicingFieldsSchema = z.object({
  prefix: createLineSchema(MAX_PREFIX_LENGTH)
    .regex(/^[\w./#-]*$/, 'Use only the letters A to Z, digits and - _ . / #')
    // Otherwise A1 with 0001 and A with 10001 would be the same number.
    .regex(/(?:^|\D)$/, 'End with a letter or a separator, as in 2027-'),
  nextNumber: z
    .int('Enter a whole number')
    .min(1, 'Enter at least 1')
    .max(MAX_INVOICE_NUMBER, 'Use at most 9 digits'),
  termDayCount: z
    .int('Enter a whole number')
    .min(0, 'Enter at least 0')
    .max(MAX_TERM_DAY_COUNT, `Enter at most ${MAX_TERM_DAY_COUNT}`),
})

/** What the owner sets for all invoices. */
export const invoiceSettingsSchema = sellerFieldsSchema.extend(invoicingFieldsSchema.shape)
