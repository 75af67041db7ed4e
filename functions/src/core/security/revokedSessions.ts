import type { Firestore } from 'firebase-admin/firestore'
import { decodeRecord } from '@domain/core/document'
import { defineCollection, storedRecordSchema } from '@domain/core/records/collection'
import { timestampSchema } from '@domain/core/values/time'

/**
 * The id is the user id, and the document outlives the account. `firestore.rules` reads it too,
 * because rules cannot see a revocation in Firebase Auth.
 */
export const sessionRevocationCollection = defineCollection({
  name: 'sessionRevocations',
  noun: 'session',
  isPrivate: true,
  schema: storedRecordSchema.extend({ sessionsValidAfter: timestampSchema }),
})

export async function isSessionRevoked(
  firestore: Firestore,
  userId: string,
  authenticatedAt: number,
): Promise<boolean> {
  const snapshot = await firestore.collection(sessionRevocationCollection.name).doc(userId).get()
  if (!snapshot.exists) return false
  return authenticatedAt < decodeRecord(sessionRevocationCollection, snapshot).sessionsValidAfter
}
