import { FirebaseError } from 'firebase/app'
import { z } from 'zod'
import { Refusal, refusalSchema } from '@domain/core/refusal'
import { UnreachableError } from '@/store/Backend'

const refusalDetailsSchema = z.object({
  details: refusalSchema,
})

const revocationSchema = z.object({ details: z.object({ isRevoked: z.literal(true) }) })

/** These failures are transient, so the request is retried. */
const UNREACHABLE_CODES = [
  'auth/network-request-failed',
  'functions/deadline-exceeded',
  'functions/resource-exhausted',
  'functions/unauthenticated',
  'functions/unavailable',
  'deadline-exceeded',
  'unauthenticated',
  'unavailable',
]

/** Converts an error of the Firebase SDK to a `Refusal` or an `UnreachableError`, if it is one. */
export function translateBackendError(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) return error
  const refusal = refusalDetailsSchema.safeParse(error).data?.details
  if (refusal) {
    const { code, message, ...repair } = refusal
    return new Refusal(code, message, repair)
  }
  if (error.code === 'permission-denied') {
    return new Refusal('permission-denied', 'You do not have access to this.')
  }
  // A network failure and a server crash share a code. The message ends with the HTTP status.
  const isNetworkFailure = error.code === 'functions/internal' && !/\[5\d\d]$/.test(error.message)
  return isNetworkFailure || UNREACHABLE_CODES.includes(error.code) ? new UnreachableError() : error
}

export function isRevokedSessionError(error: unknown): boolean {
  return revocationSchema.safeParse(error).success
}
