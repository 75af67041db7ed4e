import { parse as parseLosslessJson } from 'lossless-json'
import { z } from 'zod'
import { emailSchema } from '@domain/core/values/email'
import { getCurrencyExponent } from '@domain/core/values/money'
import type { Customer } from '@domain/members/customer'
import { parseJsonBody } from '@functions/core/http/parseJsonBody'
import { MAX_QUANTITY, normalizeLabel } from '@functions/webhooks/eventFields'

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

/** Null without a valid address. The platform's record is then stored as a guest's. */
export function createCustomer(
  address: string | null | undefined,
  name: string,
  phone: string | undefined,
): Customer | null {
  const email = emailSchema.safeParse(address).data
  return email === undefined ? null : { email, name, phone }
}
