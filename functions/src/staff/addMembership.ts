import { userCollection } from '@domain/accounts/records'
import { Refusal } from '@domain/core/refusal'
import { getMembershipId, membershipCollection } from '@domain/core/tenancy/membership'
import type { Role } from '@domain/core/tenancy/permissions'
import { MAX_MEMBERSHIP_COUNT } from '@domain/staff/queries'
import type { Caller } from '@functions/core/commands/handlers'
import type { Transaction } from '@functions/core/database/Transaction'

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
