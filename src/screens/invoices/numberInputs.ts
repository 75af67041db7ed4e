import { z } from 'zod'
import { taxPercentSchema } from '@domain/invoices/fields'
import { normalizeDigits } from '@/components/form/moneyInput'

/** NaN, which the number schemas refuse with their own message, unless `text` fits `pattern`. */
function parseTypedNumber(text: string, pattern: RegExp): number {
  const numberText = normalizeDigits(text).trim().replace(',', '.')
  return pattern.test(numberText) ? Number(numberText) : NaN
}

export const integerInputSchema = z
  .string()
  .transform((text) => parseTypedNumber(text, /^-?\d{1,15}$/))

/** Accepts a decimal comma and a percent sign. An empty field is 0. */
export const taxPercentInputSchema = z
  .string()
  .transform((text) => parseTypedNumber(text.replace(/%\s*$/, ''), /^-?\d*\.?\d*$/))
  .pipe(taxPercentSchema)
