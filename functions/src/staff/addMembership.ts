import { userCollection } from '../../../domain/accounts/records'
import type { Role } from '../../../domain/permissions'
import { Refusal } from '../../../domain/refusal'
import { MAX_MEMBERSHIP_COUNT } from '../../../domain/staff/queries'
import { getMembershipId, membershipCollection } from '../../../domain/staff/records'
import type { Caller } from '../commands/handlers'
import type { Transaction } from '../database/Transaction'

export async function addMembership(
  transaction: Transaction,
  { userId, email }: Caller,
  role: Role,
): Promise<void> {
  const businessId = transaction.getBusiness().id
  const profile = await transaction.load(userCollection, userId)
  const displayName = profile?.displayName ?? email
  const businessIds = [...(profile?.businessIds ?? []), businessId]
  if (businessIds.length > MAX_MEMBERSHIP_COUNT) {
    throw new Refusal(
      'failed-precondition',
      `You can belong to at most ${MAX_MEMBERSHIP_COUNT} businesses.`,
    )
  }
  transaction.upsert(userCollection, userId, { email, displayName, businessIds })
  transaction.create(membershipCollection, getMembershipId(businessId, userId), {
    userId,
    role,
    displayName,
    email,
  })
}
