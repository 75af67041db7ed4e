import { FieldValue } from 'firebase-admin/firestore'
import { userCollection } from '@domain/accounts/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { queueJob } from '@functions/core/jobs/job'
import { unassignWorkJob } from './unassignWork'

/**
 * Writes without a precondition and without parsing the profile. Its user can write it too, and
 * must not be able to make their own removal fail.
 */
export async function removeBusinessFromProfile(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const profile = await transaction.firestore.collection(userCollection.name).doc(userId).get()
  if (!profile.exists) return
  const businessIds = FieldValue.arrayRemove(transaction.businessId)
  transaction.addWrite((writer) => writer.update(profile.ref, { businessIds }, { exists: true }))
}

/** Call it in the transaction that deletes the membership of `userId`. */
export async function completeRemoval(transaction: Transaction, userId: string): Promise<void> {
  await removeBusinessFromProfile(transaction, userId)
  queueJob(transaction, unassignWorkJob, { userId })
}
