import { z } from 'zod'
import { emailSchema } from '@domain/core/values/email'
import { parsePhone } from '@domain/core/values/phone'
import {
  createLineSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '@domain/core/values/text'
import { tagsSchema } from './tags'

const MAX_PHONE_LENGTH = 40
export const MAX_ADDRESS_LENGTH = 500
export const MAX_TAX_ID_LENGTH = 60

export const memberBillingSchema = z.object({
  company: createLineSchema(MAX_NAME_LENGTH),
  billingAddress: createTextSchema(MAX_ADDRESS_LENGTH),
  taxId: createLineSchema(MAX_TAX_ID_LENGTH),
})

/** What staff enter about a member. `phone` is as typed: reading it takes the business's country. */
export const memberFieldsSchema = z.object({
  name: createLineSchema(MAX_NAME_LENGTH, 'Enter a name'),
  email: emailSchema,
  phone: createLineSchema(MAX_PHONE_LENGTH).nullish(),
  tags: tagsSchema,
  notes: createTextSchema(MAX_NOTES_LENGTH),
})

/** Converts a typed phone number to E.164, and an empty text to null. */
export function createPhoneSchema(country: string | null): z.ZodType<string | null, string> {
  return createLineSchema(MAX_PHONE_LENGTH).transform((text, context) => {
    const phone = parsePhone(text, country)
    if (phone === null && text !== '') context.addIssue('Enter a phone number like +1 202 555 0143')
    return phone
  })
}
