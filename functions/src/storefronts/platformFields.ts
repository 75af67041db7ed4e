import { parse as parseLosslessJson } from 'lossless-json'
import { z } from 'zod'
import { emailSchema } from '@domain/core/values/email'
import { getCurrencyExponent } from '@domain/core/values/money'
import { parsePhone } from '@domain/core/values/phone'
import { MAX_NOTES_LENGTH, truncateText } from '@domain/core/values/text'
import type { Customer } from '@domain/members/customer'
import { parseJsonBody } from '@functions/core/http/parseJsonBody'
import {
  MAX_LINE_COUNT,
  MAX_QUANTITY,
  normalizeLabel,
  webUrlSchema,
} from '@functions/webhooks/eventFields'

const MAX_VARIATION_LENGTH = 500

/** Keeps each JSON number as its text, because ids exceed 2^53 and amounts must stay exact. */
export function parsePlatformJson(body: Buffer): unknown {
  const trimZeroFraction = (numberText: string): string => numberText.replace(/\.0+$/, '')
  return parseJsonBody(body, (text) => parseLosslessJson(text, null, trimZeroFraction))
}

export const decimalSchema = z
  .string('Expected a decimal number like 12.50')
  .regex(/^-?\d{1,12}(\.\d+)?$/)

export const quantitySchema = decimalSchema
  .transform(Number)
  .pipe(z.number().min(0).max(MAX_QUANTITY))

/** Text that a platform may leave out or send as null, either of which becomes ''. */
export const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => normalizeLabel(text ?? ''))

/** Like `optionalTextSchema`, for text of several lines. */
export const noteSchema = z
  .string()
  .nullish()
  .transform((text) => truncateText((text ?? '').trim(), MAX_NOTES_LENGTH))

/** A link that is missing or unusable becomes null, because a refused event is a lost order. */
export const optionalUrlSchema = webUrlSchema.nullable().default(null).catch(null)

/** A list that a platform may leave out or send as null. */
export function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(itemSchema)
    .max(MAX_LINE_COUNT)
    .nullish()
    .transform((items) => items ?? [])
}

/** Converts a value of `decimalSchema` without floating point, rounding half away from zero. */
export function convertToMinorUnits(decimal: string, currency: string): number {
  const exponent = getCurrencyExponent(currency)
  const [whole = '', fraction = ''] = decimal.replace('-', '').split('.')
  const truncated = Number(whole + fraction.padEnd(exponent, '0').slice(0, exponent))
  const magnitude = fraction.charAt(exponent) >= '5' ? truncated + 1 : truncated
  return decimal.startsWith('-') && magnitude > 0 ? -magnitude : magnitude
}

export function sumDecimals(decimals: string[], currency: string): number {
  return decimals.reduce((sum, decimal) => sum + convertToMinorUnits(decimal, currency), 0)
}

export function joinTexts(texts: (string | undefined)[], separator = ' '): string {
  return texts.filter(Boolean).join(separator)
}

/** Joins the options of a line. A name that starts with `_` marks a platform's hidden value. */
export function formatVariation(options: { name: string; value: string }[]): string {
  const texts = options
    .filter(({ name, value }) => value !== '' && !name.startsWith('_'))
    .map(({ name, value }) => joinTexts([name, value], ': '))
  return truncateText(texts.join(', '), MAX_VARIATION_LENGTH)
}

interface Person {
  first_name: string
  last_name: string
}

export function getFullName(person: Person | null | undefined): string {
  return joinTexts([person?.first_name, person?.last_name])
}

export function formatLocality(city: string, region: string, postalCode: string): string {
  return joinTexts([city, joinTexts([region, postalCode])], ', ')
}

/** The number of an order: the last digits in `reference`, so 15 for `WC-2027-15`. */
export function parseOrderNumber(reference: string): number {
  return Number(reference.match(/\d+/g)?.at(-1)?.slice(-15) ?? 0)
}

/** Firestore stores no undefined value, and an empty one would only take up space. */
export function omitEmptyFields<Fields extends object>(fields: Fields): Partial<Fields> {
  const result: Partial<Fields> = {}
  for (const field in fields) if (fields[field]) result[field] = fields[field]
  return result
}

/** Reads a national number in `country`, that of its address. Without one, the business's applies. */
export function localizePhone(phone = '', country = ''): string | undefined {
  const isCountryCode = /^[a-z]{2}$/i.test(country)
  return (isCountryCode ? parsePhone(phone, country.toUpperCase()) : phone) || undefined
}

/**
 * Null without a valid address, or with the placeholder of an erased one. The platform's record is
 * then stored as a guest's.
 */
export function createCustomer(
  address: string | null | undefined,
  name: string,
  phone: string | undefined,
): Customer | null {
  const email = emailSchema.safeParse(address).data
  return email === undefined || email.endsWith('.invalid') ? null : { email, name, phone }
}
