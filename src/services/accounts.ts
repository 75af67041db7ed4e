import { FirebaseError } from 'firebase/app'
import {
  onIdTokenChanged,
  signInWithEmailAndPassword,
  signOut as signOutOfFirebase,
} from 'firebase/auth'
import { z } from 'zod'
import { Refusal } from '../../domain/refusal'
import { normalizeEmail } from '../../domain/values/email'
import { translateBackendError } from './backendErrors'
import type { FirebaseClient } from './firebaseClient'

export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  isEmailVerified: z.boolean(),
})
export type Account = z.infer<typeof accountSchema>

const BAD_CREDENTIALS_MESSAGE = 'The email or password is wrong.'
const MESSAGES_BY_ERROR_CODE = new Map([
  ['auth/invalid-credential', BAD_CREDENTIALS_MESSAGE],
  ['auth/invalid-email', BAD_CREDENTIALS_MESSAGE],
  ['auth/user-not-found', BAD_CREDENTIALS_MESSAGE],
  ['auth/wrong-password', BAD_CREDENTIALS_MESSAGE],
  ['auth/user-disabled', 'This account has been disabled.'],
  ['auth/too-many-requests', 'Too many attempts. Wait a few minutes, or reset your password.'],
])

function throwAuthError(error: unknown): never {
  const message = error instanceof FirebaseError && MESSAGES_BY_ERROR_CODE.get(error.code)
  throw message ? new Refusal('invalid-argument', message) : translateBackendError(error)
}

export function watchAccount(
  { auth }: FirebaseClient,
  listener: (account: Account | null) => void,
): () => void {
  return onIdTokenChanged(auth, (user) =>
    listener(
      user && {
        id: user.uid,
        email: normalizeEmail(user.email ?? ''),
        isEmailVerified: user.emailVerified,
      },
    ),
  )
}

export async function signIn(
  client: FirebaseClient,
  email: string,
  password: string,
): Promise<void> {
  await signInWithEmailAndPassword(client.auth, email, password).catch(throwAuthError)
}

export function signOut({ auth }: FirebaseClient): Promise<void> {
  return signOutOfFirebase(auth)
}
