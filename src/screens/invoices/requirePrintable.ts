import type { z } from 'zod'
import { findPrintError } from '@domain/invoices/printableText'

/** Makes a form's text field refuse characters that the PDF cannot print. */
export function requirePrintable(schema: z.ZodString): z.ZodString {
  return schema.superRefine((text, context) => {
    const error = findPrintError(text)
    if (error !== undefined) context.addIssue(error)
  })
}
