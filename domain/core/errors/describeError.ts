import { z } from 'zod'
import { truncateText } from '../values/text'
import { InternalError } from './InternalError'

const MAX_CAUSE_COUNT = 4
const MAX_LINE_COUNT = 12
const MAX_LINE_LENGTH = 600

/** Other messages are left out, because parsers and remote servers quote mail and credentials. */
const LOGGABLE_MESSAGES = [
  // V8 and Hermes
  /^Cannot read propert(y '\w+' of \w+|ies of \w+ \(reading '\w+'\))$/,
  /^[\w$.]+ is not (a function|defined|iterable)$|^Property '\w+' doesn't exist$/,
  /^Invalid (time value|timezone name|currency code)|^Maximum (call stack|update depth)/,
  // Firestore and Cloud Storage
  /^\d+ (ABORTED|DEADLINE_EXCEEDED|FAILED_PRECONDITION|PERMISSION_DENIED|RESOURCE_EXHAUSTED|UNAUTHENTICATED|UNAVAILABLE): /,
  /^The (query requires an index|specified bucket does not exist)/,
  /^\S+\.gserviceaccount\.com does not have /,
]

/** A number or one word, such as `ECONNREFUSED` or `InvalidProviderToken`. Free text is dropped. */
const identifierSchema = z
  .union([z.number(), z.string().regex(/^[\w./-]{1,64}$/)])
  .optional()
  .catch(undefined)
const identifiersSchema = z.object({
  name: identifierSchema,
  code: identifierSchema,
  syscall: identifierSchema,
  status: identifierSchema,
  // APNs
  statusCode: identifierSchema,
  reason: identifierSchema,
  // SMTP, IMAP and OAuth
  responseCode: identifierSchema,
  serverResponseCode: identifierSchema,
  error: identifierSchema,
})
const lineSchema = z.string().max(MAX_LINE_LENGTH)
const causeSchema = identifiersSchema.extend({
  message: lineSchema.optional(),
  /** The path and the rule of each value that failed a schema. */
  issues: z.array(lineSchema).max(MAX_LINE_COUNT).optional(),
  frames: z.array(lineSchema).max(MAX_LINE_COUNT),
})
type ErrorCause = z.infer<typeof causeSchema>

/** The body that the app posts to `reportAppError`. */
export const appErrorReportSchema = z.object({
  description: lineSchema,
  platform: identifierSchema,
  osVersion: identifierSchema,
  appVersion: identifierSchema,
  causes: z.array(causeSchema).max(MAX_CAUSE_COUNT),
})
export type AppErrorReport = z.infer<typeof appErrorReportSchema>

/** What a log may hold of `error` and of its chain of causes: no secret and no user's text. */
export function describeError(error: unknown): ErrorCause[] {
  const causes: ErrorCause[] = []
  for (let cause = error; cause && causes.length < MAX_CAUSE_COUNT; cause = Object(cause).cause) {
    causes.push(describeCause(cause))
  }
  return causes
}

function describeCause(error: unknown): ErrorCause {
  const fields: Record<string, unknown> = Object(error)
  const message = String(fields.message ?? '')
  const isLoggable =
    error instanceof InternalError || LOGGABLE_MESSAGES.some((pattern) => pattern.test(message))
  const stackLines = String(fields.stack).replace(message, '').split('\n')
  return {
    ...identifiersSchema.safeParse(fields).data,
    message: isLoggable ? truncateText(message, MAX_LINE_LENGTH) : undefined,
    issues:
      error instanceof z.ZodError
        ? limitLines(error.issues.map(({ path, code }) => `${path.join('.')}: ${code}`))
        : undefined,
    frames: limitLines(stackLines.filter((line) => /^ {4}at .*:\d+\)?$/.test(line))),
  }
}

function limitLines(lines: string[]): string[] {
  return lines.slice(0, MAX_LINE_COUNT).map((line) => truncateText(line.trim(), MAX_LINE_LENGTH))
}
