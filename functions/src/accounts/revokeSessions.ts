import type { Firestore } from 'firebase-admin/firestore'
import { userCollection } from '@domain/accounts/records'
import { decodeRecord, encodeRecord } from '@domain/core/document'
import { Refusal } from '@domain/core/refusal'
import { MINUTE_MS } from '@domain/core/values/time'
import { deviceTokenCollection } from '@domain/push/records'
import type { Caller } from '@functions/core/commands/handlers'
import { createVersionBump } from '@functions/core/database/createVersionBump'
import { deleteDocuments } from '@functions/core/database/deleteDocuments'
import { sessionRevocationCollection } from '@functions/core/security/revokedSessions'

const MAX_AUTHENTICATION_AGE_MS = 5 * MINUTE_MS
const MAX_TOKENS_PER_COMMIT = 100

export function requireRecentPassword({ authenticatedAt }: Caller, purpose: string): void {
  if (Date.now() - authenticatedAt <= MAX_AUTHENTICATION_AGE_MS) return
  throw new Refusal('failed-precondition', `Enter your password again to ${purpose}.`)
}

/**
 * Ends the user's sessions from before `sessionsValidAfter`, and deletes every device token. The
 * write to the profile reaches each open app, which then signs out or registers its token again.
 */
export async function revokeSessions(
  firestore: Firestore,
  userId: string,
  sessionsValidAfter: number,
): Promise<void> {
  const collection = sessionRevocationCollection
  const tokensQuery = firestore.collection(deviceTokenCollection.name).where('userId', '==', userId)
  const deletedTokenCount = await firestore.runTransaction(async (transaction) => {
    const [revocation, profile, tokens] = await Promise.all([
      transaction.get(firestore.collection(collection.name).doc(userId)),
      transaction.get(firestore.collection(userCollection.name).doc(userId)),
      transaction.get(tokensQuery.limit(MAX_TOKENS_PER_COMMIT)),
    ])
    const stored = revocation.exists ? decodeRecord(collection, revocation) : undefined
    if (stored && stored.sessionsValidAfter >= sessionsValidAfter) return 0
    const now = Date.now()
    const record = { id: userId, createdAt: now, ...stored, updatedAt: now, sessionsValidAfter }
    transaction.set(revocation.ref, encodeRecord(collection, record))
    for (const { ref } of tokens.docs) transaction.delete(ref)
    createVersionBump(profile)(transaction)
    return tokens.size
  })
  if (deletedTokenCount === MAX_TOKENS_PER_COMMIT) await deleteDocuments(tokensQuery)
}
