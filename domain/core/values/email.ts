import { z } from 'zod'

const MAX_EMAIL_LENGTH = 254
const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com'
const EMAIL_PATTERN = /^[^\s@<>()[\]\\,;:"]+@(?:[^\s@<>()[\]\\,;:".]+\.)+[^\s@<>()[\]\\,;:".]{2,}$/

export function normalizeEmail(address: string): string {
  return address.trim().toLowerCase()
}

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .max(MAX_EMAIL_LENGTH, { error: INVALID_EMAIL_MESSAGE, abort: true })
  .regex(EMAIL_PATTERN, INVALID_EMAIL_MESSAGE)

export function getEmailDomain(address: string): string {
  return address.slice(address.lastIndexOf('@') + 1)
}
