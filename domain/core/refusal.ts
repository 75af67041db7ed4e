import { z } from 'zod'

export const refusalCodeSchema = z.enum([
  'permission-denied',
  'invalid-argument',
  'not-found',
  'already-exists',
  'failed-precondition',
  'resource-exhausted',
])
export type RefusalCode = z.infer<typeof refusalCodeSchema>

/** An expected rejection of a request. The app shows `message` to the user as it is. */
export class Refusal extends Error {
  readonly code: RefusalCode

  constructor(code: RefusalCode, message: string) {
    super(message)
    this.name = 'Refusal'
    this.code = code
  }
}

const MAX_QUOTED_LENGTH = 60
const CONFIDENTIAL_FIELD = /secret|password|key|token|body|text/i

/** Parses `input`, or throws an `invalid-argument` refusal that names the field and its value. */
export function parseOrRefuse<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { reportInput: true })
  if (result.success) return result.data
  throw new Refusal('invalid-argument', result.error.issues.slice(0, 3).map(formatIssue).join('; '))
}

function formatIssue(issue: z.core.$ZodIssue): string {
  const field = issue.path.join('.')
  if (field === '') return issue.message
  const isScalar = issue.input === null || typeof issue.input !== 'object'
  if (!isScalar || CONFIDENTIAL_FIELD.test(field)) return `${field}: ${issue.message}`
  const value = JSON.stringify(issue.input)?.slice(0, MAX_QUOTED_LENGTH) ?? 'nothing'
  return `${field}: ${issue.message} (received ${value})`
}
