import * as logger from 'firebase-functions/logger'

/**
 * The type, code and stack frames of `error`. Its message is left out, because errors from parsers
 * and remote servers quote message bodies and credentials.
 */
export function describeError(error: unknown): Record<string, unknown> {
  const { name, code, stack }: { name?: string; code?: unknown; stack?: string } = Object(error)
  const frames = stack?.split('\n').filter((line) => /^ {4}at .*:\d+\)?$/.test(line))
  return { errorName: name, errorCode: code, frames }
}

export function logError(description: string, error: unknown): void {
  logger.error(description, describeError(error))
}
