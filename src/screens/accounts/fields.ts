import { z } from 'zod'
import { createLineSchema, MAX_NAME_LENGTH } from '@domain/core/values/text'

export const MIN_PASSWORD_LENGTH = 8
const MAX_PASSWORD_LENGTH = 256

export const displayNameSchema = createLineSchema(MAX_NAME_LENGTH, 'Enter your name')

export const currentPasswordSchema = z.string().min(1, 'Enter your password')

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`)
