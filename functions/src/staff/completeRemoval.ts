import { FieldValue } from 'firebase-admin/firestore'
import { userCollection } from '../../../domain/accounts/records'
import type { Transaction } from '../database/Transaction'
import { queueJob } from '../jobs/job'
import { unassignWorkJob } from './unassignWork'

/**
 * Writes without a precondition and without parsing the profile. Its user can write it too, and
 * must not be able to make their own removal fail.
 */
export async function removeBusinessFromProfile(
  { firestore, batch, businessId }: Transaction,
  userId: string,
): Promise<void> {
  const profile = await firestore.collection(userCollection.name).doc(userId).get()
  if (profile.exists) batch.update(profile.ref, { businessIds: FieldValue.arrayRemove(businessId) })
}

/** Call it in the transaction that deletes the membership of `userId`. */
export async function completeRemoval(transaction: Transaction, userId: string): Promise<void> {
  await removeBusinessFromProfile(transaction, userId)
  queueJob(transaction, unassignWorkJob, { userId })
}
