import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onIdTokenChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut as signOutOfFirebase,
  updatePassword,
  type User,
} from 'firebase/auth'
import { z } from 'zod'
import { Refusal } from '@domain/core/refusal'
import { normalizeEmail } from '@domain/core/values/email'
import { isBadCredentialError, throwAuthError } from './authErrors'
import type { FirebaseClient } from './firebaseClient'

export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  isEmailVerified: z.boolean(),
})
export type Account = z.infer<typeof accountSchema>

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
  { auth }: FirebaseClient,
  email: string,
  password: string,
): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password).catch(throwAuthError)
}

/** Creates the account, which also signs it in. */
export async function signUp(
  { auth }: FirebaseClient,
  email: string,
  password: string,
): Promise<void> {
  await createUserWithEmailAndPassword(auth, email, password).catch(throwAuthError)
}

export function signOut({ auth }: FirebaseClient): Promise<void> {
  return signOutOfFirebase(auth)
}

/** Resolves whether or not `email` has an account. */
export async function sendPasswordReset({ auth }: FirebaseClient, email: string): Promise<void> {
  await sendPasswordResetEmail(auth, email).catch((error: unknown) => {
    if (!isBadCredentialError(error)) throwAuthError(error)
  })
}

export async function sendVerificationLink(client: FirebaseClient): Promise<void> {
  await sendEmailVerification(await getCurrentUser(client)).catch(throwAuthError)
}

/** Resolves with whether the address is verified, and refreshes the ID token if it is. */
export async function refreshVerification(client: FirebaseClient): Promise<boolean> {
  const user = await getCurrentUser(client)
  if (!user.emailVerified) await user.reload().catch(throwAuthError)
  if (!user.emailVerified) return false
  // Rules and functions read the claim, which stays false until the token is replaced.
  const { claims } = await user.getIdTokenResult().catch(throwAuthError)
  if (claims.email_verified !== true) await user.getIdToken(true).catch(throwAuthError)
  return true
}

/** Reauthenticates the user before a sensitive change. */
export async function confirmPassword(client: FirebaseClient, password: string): Promise<void> {
  const user = await getCurrentUser(client)
  const credential = EmailAuthProvider.credential(user.email ?? '', password)
  await reauthenticateWithCredential(user, credential).catch((error: unknown) => {
    if (!isBadCredentialError(error)) throwAuthError(error)
    throw new Refusal('invalid-argument', 'That is not your current password.')
  })
}

export async function changePassword(
  client: FirebaseClient,
  currentPassword: string,
  newPassword: string,
): Promise<void> {
  await confirmPassword(client, currentPassword)
  await updatePassword(await getCurrentUser(client), newPassword).catch(throwAuthError)
  // This session must be newer than any that began with the old password.
  await confirmPassword(client, newPassword)
}

async function getCurrentUser({ auth }: FirebaseClient): Promise<User> {
  await auth.authStateReady()
  if (auth.currentUser) return auth.currentUser
  throw new Refusal('permission-denied', 'Sign in again to continue.')
}
