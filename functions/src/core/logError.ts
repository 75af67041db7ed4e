import * as logger from 'firebase-functions/logger'
import { describeError } from '@domain/core/errors/describeError'

/** Logs a fault of Tilldesk or of its deployment. `description` holds no secret or user's text. */
export function logError(description: string, error: unknown): void {
  logger.error(description, { causes: describeError(error) })
}

/** Logs a failure that the business sees too, such as a refusal by its own mail server. */
export function logWarning(description: string, error: unknown): void {
  logger.warn(description, { causes: describeError(error) })
}
