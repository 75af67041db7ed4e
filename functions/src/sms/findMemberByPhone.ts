import type { Member } from '@domain/members/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { membersByPhoneQuery } from './queries'

/** Of the members who share `phone`: `preferredMemberId`, or else the most recently active one. */
export async function findMemberByPhone(
  transaction: Transaction,
  phone: string,
  preferredMemberId?: string | null,
): Promise<Member | undefined> {
  const { businessId } = transaction
  const members = await transaction.loadQuery(membersByPhoneQuery({ businessId, phone }))
  return members.find(({ id }) => id === preferredMemberId) ?? members[0]
}
