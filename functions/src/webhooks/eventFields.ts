import { z } from 'zod'
import { sumLines, type Line } from '@domain/core/values/lines'
import { amountSchema, MAX_AMOUNT } from '@domain/core/values/money'
import { collapseWhitespace, MAX_NAME_LENGTH, truncateText } from '@domain/core/values/text'
import type { Customer } from '@domain/members/customer'

export const MAX_LINE_COUNT = 1000
export const MAX_QUANTITY = 1_000_000
const MAX_SOURCE_ID_LENGTH = 500
const MAX_URL_LENGTH = 2000
const END_OF_TIME_RANGE = Date.UTC(3000, 0)

/** A storefront's own id of a record. */
export const sourceIdSchema = z
  .union([z.string().min(1).max(MAX_SOURCE_ID_LENGTH), z.int()], 'Expected a string or an integer')
  .transform(String)

const strictTimeSchema = z.iso.datetime({ offset: true })

/** NaN if `text` is invalid. It accepts Python's space for the `T`, and PHP's `+0100` offset. */
function parseIsoTime(text: string): number {
  const strictText = text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')
  return strictTimeSchema.safeParse(strictText).success ? Date.parse(strictText) : NaN
}

/** An ISO 8601 time with a UTC offset, as epoch milliseconds. */
export const isoTimeSchema = z.string().transform((text, context) => {
  const time = parseIsoTime(text)
  if (time >= 0 && time < END_OF_TIME_RANGE) return time
  const message = Number.isNaN(time)
    ? 'Expected a time like 2027-01-31T09:30:00Z'
    : 'Expected a year from 1970 to 2999'
  context.addIssue({ code: 'custom', input: text, message })
  return z.NEVER
})

/** Shortens a name instead of refusing it, because a refused event is a lost order. */
export function normalizeLabel(text: string): string {
  return truncateText(collapseWhitespace(text.replace(/\p{Cc}/gu, ' ')), MAX_NAME_LENGTH)
}

export const labelSchema = z.string().overwrite(normalizeLabel)

export const eventLineSchema = z.object({
  name: labelSchema,
  qty: z.int().min(1).max(MAX_QUANTITY),
  unitPrice: amountSchema,
})

export function createLinesSchema<L extends Line>(lineSchema: z.ZodType<L>): z.ZodType<L[]> {
  return z
    .array(lineSchema)
    .max(MAX_LINE_COUNT)
    .refine((lines) => sumLines(lines) <= MAX_AMOUNT, `The lines add up to more than ${MAX_AMOUNT}`)
}

/** The app opens and mails such a URL, so no other scheme is accepted. */
export const webUrlSchema = z
  .url({ protocol: /^https?$/, normalize: true, error: 'Expected an http or https URL' })
  .max(MAX_URL_LENGTH)

/** The name that an order or a cart shows. It is empty for a guest. */
export function getCustomerName(customer: Customer | null): string {
  return normalizeLabel(customer?.name ?? '') || (customer?.email ?? '')
}
