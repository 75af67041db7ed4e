import { z } from 'zod'
import { replaceLoneSurrogates } from './values/loneSurrogates'
import { truncateText } from './values/text'

export const refusalCodeSchema = z.enum([
  'permission-denied',
  'invalid-argument',
  'not-found',
  'already-exists',
  'failed-precondition',
  'resource-exhausted',
])
export type RefusalCode = z.infer<typeof refusalCodeSchema>

/** One thing that changed since a command's author last looked, in the words of the app. */
const conflictDetailSchema = z.object({
  label: z.string(),
  text: z.string(),
  /** Staff whose names the app shows before `text`. */
  userIds: z.array(z.string()).optional(),
})
export type ConflictDetail = z.infer<typeof conflictDetailSchema>

export const conflictSchema = z.object({
  details: z.array(conflictDetailSchema),
  /** The payload fields with which "Send anyway" accepts `details`. Null if it is not offered. */
  override: z.record(z.string(), z.unknown()).nullable(),
})
export type Conflict = z.infer<typeof conflictSchema>

/** A refusal as a callable's error details carry it. */
export const refusalSchema = z.object({
  code: refusalCodeSchema,
  message: z.string(),
  conflict: conflictSchema.nullish(),
  /** With a conflict, the current version of the records that the command declared. */
  records: z.array(z.object({ collection: z.string(), record: z.unknown() })).nullish(),
  /** The record that the command would create exists. Queued commands use it instead. */
  duplicate: z.object({ newId: z.string(), existingId: z.string() }).nullish(),
})
type RefusalRepair = Omit<z.infer<typeof refusalSchema>, 'code' | 'message'>

/** An expected rejection of a request. The app shows `message` to the user as it is. */
export class Refusal extends Error {
  readonly code: RefusalCode
  readonly repair: RefusalRepair

  constructor(code: RefusalCode, message: string, repair: RefusalRepair = {}) {
    super(message)
    this.name = 'Refusal'
    this.code = code
    this.repair = repair
  }
}

/**
 * The refusal of a command whose author saw an earlier state. Its receipt stores `message`, so
 * personal data belongs in `conflict` only.
 */
export function createConflict(message: string, conflict: Conflict): Refusal {
  return new Refusal('failed-precondition', message, { conflict })
}

const MAX_QUOTED_LENGTH = 60
const CONFIDENTIAL_FIELD = /secret|password|key|token|body|text/i

/** Parses `input`, or throws an `invalid-argument` refusal that names the field and its value. */
export function parseOrRefuse<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { reportInput: true })
  if (result.success) return replaceLoneSurrogates(result.data)
  throw new Refusal('invalid-argument', result.error.issues.slice(0, 3).map(formatIssue).join('; '))
}

function formatIssue(issue: z.core.$ZodIssue): string {
  const field = issue.path.join('.')
  if (field === '') return issue.message
  const isScalar = issue.input === null || typeof issue.input !== 'object'
  if (!isScalar || CONFIDENTIAL_FIELD.test(field)) return `${field}: ${issue.message}`
  const value = truncateText(JSON.stringify(issue.input) ?? 'nothing', MAX_QUOTED_LENGTH)
  return `${field}: ${issue.message} (received ${value})`
}
