import type { Firestore } from 'firebase-admin/firestore'
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
} from 'firebase-functions/https'
import { z } from 'zod'
import { Refusal } from '@domain/core/refusal'
import { normalizeEmail } from '@domain/core/values/email'
import { idSchema } from '@domain/core/values/ids'
import { SECOND_MS } from '@domain/core/values/time'
import { createRateLimiter } from '../limits/rateLimiter'
import { logError } from '../logError'
import { isSessionRevoked } from '../security/revokedSessions'
import type { Caller } from './handlers'

const MAX_REQUEST_BYTES = 2 * 1024 * 1024
const MAX_CALLS_PER_MINUTE = 6000

const requestLabelSchema = z.object({ type: idSchema, businessId: idSchema.nullish() })

/** A callable for signed-in users, which reports a `Refusal` as an `HttpsError`. */
export function createCallable<Result>(
  firestore: Firestore,
  options: CallableOptions,
  handle: (caller: Caller, data: unknown) => Promise<Result>,
): CallableFunction<unknown, Promise<Result>> {
  const userLimiter = createRateLimiter(MAX_CALLS_PER_MINUTE)

  return onCall(options, async ({ auth, data, rawRequest }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'Sign in again to continue.')
    if (!(await userLimiter.tryConsume(auth.uid))) {
      // Not a refusal: the outbox keeps the command and sends it again later.
      throw new HttpsError('resource-exhausted', 'Too many requests. Try again in a minute.')
    }
    const caller: Caller = {
      userId: auth.uid,
      email: normalizeEmail(auth.token.email ?? ''),
      isEmailVerified: auth.token.email_verified === true,
      authenticatedAt: auth.token.auth_time * SECOND_MS,
    }
    if (await isSessionRevoked(firestore, caller.userId, caller.authenticatedAt)) {
      throw new HttpsError('unauthenticated', 'Sign in again to continue.', { isRevoked: true })
    }
    try {
      if (rawRequest.rawBody.length > MAX_REQUEST_BYTES) {
        throw new Refusal('invalid-argument', 'The request is larger than 2 MB.')
      }
      return await handle(caller, data)
    } catch (error) {
      if (!(error instanceof Refusal)) {
        const { type, businessId } = requestLabelSchema.safeParse(data).data ?? {}
        logError(`Request ${type} failed for business ${businessId}`, error)
        throw new HttpsError('internal', 'Internal server error')
      }
      // The details tell a refusal from the same status sent by a proxy or by the platform.
      const { code, message, repair } = error
      throw new HttpsError(code, message, { code, message, ...repair })
    }
  })
}
