import { FirebaseError } from 'firebase/app'
import { Refusal } from '@domain/core/refusal'
import { translateBackendError } from './backendErrors'

/** They share one message, so that it does not tell which addresses have an account. */
const BAD_CREDENTIAL_CODES = [
  'auth/invalid-credential',
  'auth/user-not-found',
  'auth/wrong-password',
]

const WEAK_PASSWORD_MESSAGE = 'Choose a stronger password.'
const MESSAGES_BY_ERROR_CODE = new Map([
  ['auth/email-already-in-use', 'There is already an account with this email. Sign in instead.'],
  ['auth/invalid-email', 'This email address cannot be used. Check it for typos.'],
  ['auth/password-does-not-meet-requirements', WEAK_PASSWORD_MESSAGE],
  ['auth/too-many-requests', 'Too many attempts. Wait a few minutes and try again.'],
  ['auth/user-disabled', 'This account has been disabled.'],
  ['auth/weak-password', WEAK_PASSWORD_MESSAGE],
])

export function isBadCredentialError(error: unknown): boolean {
  return error instanceof FirebaseError && BAD_CREDENTIAL_CODES.includes(error.code)
}

/** Throws an error of Firebase Auth as a `Refusal` or an `UnreachableError`, if it is one. */
export function throwAuthError(error: unknown): never {
  const message = isBadCredentialError(error)
    ? 'The email or password is wrong.'
    : error instanceof FirebaseError && MESSAGES_BY_ERROR_CODE.get(error.code)
  throw message ? new Refusal('invalid-argument', message) : translateBackendError(error)
}
