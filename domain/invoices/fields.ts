import { z } from 'zod'
import { idSchema } from '@domain/core/values/ids'
import { amountSchema } from '@domain/core/values/money'
import { createLineSchema, createTextSchema, MAX_NAME_LENGTH } from '@domain/core/values/text'
import { daySchema } from '@domain/core/values/time'
import { TAX_PERCENT_DECIMALS } from './totals'

export const MAX_LINE_COUNT = 200
export const MAX_DESCRIPTION_LENGTH = 300
const MAX_QUANTITY = 1_000_000
const MAX_ADDRESS_LENGTH = 500
const MAX_TAX_ID_LENGTH = 60
const MAX_NOTE_LENGTH = 2000

export const invoiceLineSchema = z.object({
  name: createLineSchema(MAX_DESCRIPTION_LENGTH, 'Describe the item'),
  qty: z
    .int('Enter a whole number')
    .min(1, 'Enter at least 1')
    .max(MAX_QUANTITY, 'Enter at most 1,000,000'),
  unitPrice: amountSchema,
})

export const taxPercentSchema = z
  .number('Enter a percentage such as 20 or 7.5')
  .min(0, 'Tax cannot be negative')
  .max(100, 'Tax can be at most 100%')
  .refine(
    (percent) => Number(percent.toFixed(TAX_PERCENT_DECIMALS)) === percent,
    `Use at most ${TAX_PERCENT_DECIMALS} decimals`,
  )

/** What a user enters for an invoice. The server derives the rest. */
export const invoiceFieldsSchema = z.object({
  memberId: idSchema,
  billingAddress: createTextSchema(MAX_ADDRESS_LENGTH).optional(),
  lines: z
    .array(invoiceLineSchema)
    .min(1, 'Add at least one line')
    .max(MAX_LINE_COUNT, `Use at most ${MAX_LINE_COUNT} lines`),
  taxPercent: taxPercentSchema,
  dueDate: daySchema,
  notes: createTextSchema(MAX_NOTE_LENGTH).optional(),
})

export const sellerFieldsSchema = z.object({
  legalName: createLineSchema(MAX_NAME_LENGTH),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  taxId: createLineSchema(MAX_TAX_ID_LENGTH),
  paymentInstructions: createTextSchema(MAX_NOTE_LENGTH),
})
