import type { Firestore } from 'firebase-admin/firestore'
import { deleteAccount } from '@domain/accounts/commands'
import { userCollection } from '@domain/accounts/records'
import { Refusal } from '@domain/core/refusal'
import { membershipCollection, type Membership } from '@domain/core/tenancy/membership'
import { DAY_MS } from '@domain/core/values/time'
import { deleteAgentMembership } from '@domain/staff/commands'
import { handleAction } from '@functions/core/commands/handlers'
import { runTransaction } from '@functions/core/database/runTransaction'
import { completeRemoval } from '@functions/staff/completeRemoval'
import { readUserMemberships } from './readUserMemberships'
import { requireRecentPassword, revokeSessions } from './revokeSessions'

/** The Auth user is deleted last, so that the user can retry an interrupted deletion. */
export const deleteAccountHandler = handleAction(deleteAccount, async (_, { caller, server }) => {
  const { firestore } = server
  const { userId } = caller
  requireRecentPassword(caller, 'delete your account')
  const memberships = await readUserMemberships(firestore, userId)
  if (memberships.some(({ role }) => role === 'owner')) {
    throw new Refusal(
      'failed-precondition',
      'You still own a business. Make someone else its owner, or delete it, first.',
    )
  }
  for (const membership of memberships) await endMembership(firestore, membership)
  await revokeSessions(firestore, userId, caller.authenticatedAt + 1)
  await firestore.collection(userCollection.name).doc(userId).delete()
  const auth = await server.loadAuth()
  await auth.deleteUser(userId)
  // Covers a sign-in since the first revocation, and clocks that disagree.
  await revokeSessions(firestore, userId, Date.now() + DAY_MS)
  return {}
})

function endMembership(
  firestore: Firestore,
  { id, businessId, userId }: Membership,
): Promise<void> {
  return runTransaction(firestore, businessId, async (transaction) => {
    if (!(await transaction.load(membershipCollection, id))) return
    deleteAgentMembership(transaction, userId)
    await completeRemoval(transaction, userId)
  })
}
