import { z } from 'zod'
import { emailSchema } from '@domain/core/values/email'
import { currencySchema } from '@domain/core/values/money'
import { collapseWhitespace, createLineSchema, MAX_NAME_LENGTH } from '@domain/core/values/text'
import { timeZoneSchema } from '@domain/core/values/time'

export const MAX_SENDER_ADDRESS_COUNT = 20

export const businessDetailsSchema = z.object({
  name: createLineSchema(MAX_NAME_LENGTH, 'Enter the name of the business'),
  currency: currencySchema,
  timeZone: timeZoneSchema,
  country: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'Choose a country')
    .nullish(),
})
export type BusinessDetails = z.infer<typeof businessDetailsSchema>

const addressListSchema = z
  .array(emailSchema)
  .max(MAX_SENDER_ADDRESS_COUNT, `Use at most ${MAX_SENDER_ADDRESS_COUNT} addresses`)
  .overwrite((addresses) => [...new Set(addresses)])

export const senderAddressesSchema = z
  .object({ senderAddresses: addressListSchema, ticketAddresses: addressListSchema })
  .refine(
    ({ senderAddresses, ticketAddresses }) =>
      ticketAddresses.every((address) => senderAddresses.includes(address)),
    { path: ['ticketAddresses'], error: 'Each ticket address must be a sender address' },
  )
export type SenderAddresses = z.infer<typeof senderAddressesSchema>

export const NAME_MISMATCH_MESSAGE = 'Type the name of the business exactly'

/** Compares without letter case, and without the typographic apostrophe that iOS substitutes. */
export function isSameName(typedName: string, businessName: string): boolean {
  const normalizeName = (name: string): string =>
    collapseWhitespace(name).replaceAll('’', "'").toLowerCase()
  return normalizeName(typedName) === normalizeName(businessName)
}
