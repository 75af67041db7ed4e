import type { Firestore } from 'firebase-admin/firestore'
import { userCollection } from '@domain/accounts/records'
import { membershipCollection } from '@domain/core/tenancy/membership'
import { runTransaction } from '@functions/core/database/runTransaction'
import { readUserMemberships } from './readUserMemberships'

/** Copies the name that the profile has now, because trigger events are unordered. */
export async function copyDisplayName(firestore: Firestore, userId: string): Promise<void> {
  for (const { id, businessId } of await readUserMemberships(firestore, userId)) {
    await runTransaction(firestore, businessId, async (transaction) => {
      // The membership loads first, so a newer name that is copied meanwhile causes a conflict.
      const membership = await transaction.load(membershipCollection, id)
      const profile = await transaction.load(userCollection, userId)
      if (!membership || !profile) return
      transaction.update(membershipCollection, id, { displayName: profile.displayName })
    })
  }
}
