import { z } from 'zod'
import type { Customer } from '../../../domain/members/customer'
import { sumLines } from '../../../domain/values/lines'
import { amountSchema, MAX_AMOUNT } from '../../../domain/values/money'
import { collapseWhitespace, MAX_NAME_LENGTH, truncateText } from '../../../domain/values/text'

export const MAX_LINE_COUNT = 1000
export const MAX_QUANTITY = 1_000_000
const MAX_SOURCE_ID_LENGTH = 500
const MAX_URL_LENGTH = 2000
const END_OF_TIME_RANGE = Date.UTC(3000, 0)

/** A storefront's own id of a record. */
export const sourceIdSchema = z
  .union([z.string().min(1).max(MAX_SOURCE_ID_LENGTH), z.int()], 'Expected a string or an integer')
  .transform(String)

/**
 * An ISO 8601 time with a UTC offset, as epoch milliseconds. It accepts Python's space for the `T`,
 * and PHP's `+0100` for the offset.
 */
export const isoTimeSchema = z
  .string()
  .overwrite((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(
    z.iso
      .datetime({ offset: true, abort: true, error: 'Expected a time like 2027-01-31T09:30:00Z' })
      .refine(
        (text) => Date.parse(text) >= 0 && Date.parse(text) < END_OF_TIME_RANGE,
        'Expected a year from 1970 to 2999',
      ),
  )
  .transform(Date.parse)

/** Shortens a name instead of refusing it, because a refused event is a lost order. */
export function normalizeLabel(text: string): string {
  return truncateText(collapseWhitespace(text.replace(/\p{Cc}/gu, ' ')), MAX_NAME_LENGTH)
}

export const labelSchema = z.string().overwrite(normalizeLabel)

export const linesSchema = z
  .array(
    z.object({ name: labelSchema, qty: z.int().min(1).max(MAX_QUANTITY), unitPrice: amountSchema }),
  )
  .max(MAX_LINE_COUNT)
  .refine((lines) => sumLines(lines) <= MAX_AMOUNT, `The lines add up to more than ${MAX_AMOUNT}`)

/** The app opens and mails such a URL, so no other scheme is accepted. */
export const webUrlSchema = z
  .url({ protocol: /^https?$/, normalize: true, error: 'Expected an http or https URL' })
  .max(MAX_URL_LENGTH)

/** The name that an order or a cart shows. It is empty for a guest. */
export function getCustomerName(customer: Customer | null): string {
  return normalizeLabel(customer?.name ?? '') || (customer?.email ?? '')
}
