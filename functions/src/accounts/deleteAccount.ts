import type { Firestore } from 'firebase-admin/firestore'
import { deleteAccount } from '@domain/accounts/commands'
import { userCollection } from '@domain/accounts/records'
import { Refusal } from '@domain/core/refusal'
import { membershipCollection, type Membership } from '@domain/core/tenancy/membership'
import { MINUTE_MS } from '@domain/core/values/time'
import { deviceTokenCollection } from '@domain/push/records'
import { deleteAgentMembership } from '@domain/staff/commands'
import { handleAction } from '@functions/core/commands/handlers'
import { deleteDocuments } from '@functions/core/database/deleteDocuments'
import { runTransaction } from '@functions/core/database/runTransaction'
import { completeRemoval } from '@functions/staff/completeRemoval'
import { readUserMemberships } from './readUserMemberships'

const MAX_AUTHENTICATION_AGE_MS = 5 * MINUTE_MS

/** The Auth user is deleted last, so that the user can retry an interrupted deletion. */
export const deleteAccountHandler = handleAction(deleteAccount, async (_, { caller, server }) => {
  const { firestore } = server
  const { userId } = caller
  if (Date.now() - caller.authenticatedAt > MAX_AUTHENTICATION_AGE_MS) {
    throw new Refusal('failed-precondition', 'Enter your password again to delete your account.')
  }
  const memberships = await readUserMemberships(firestore, userId)
  if (memberships.some(({ role }) => role === 'owner')) {
    throw new Refusal(
      'failed-precondition',
      'You still own a business. Make someone else its owner, or delete it, first.',
    )
  }
  for (const membership of memberships) await endMembership(firestore, membership)
  await deleteDocuments(
    firestore.collection(deviceTokenCollection.name).where('userId', '==', userId),
  )
  await firestore.collection(userCollection.name).doc(userId).delete()
  const auth = await server.loadAuth()
  await auth.deleteUser(userId)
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
