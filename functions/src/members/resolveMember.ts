import { randomUUID } from 'node:crypto'
import { parsePhone } from '@domain/core/values/phone'
import { collapseWhitespace, MAX_NAME_LENGTH, truncateText } from '@domain/core/values/text'
import { MINUTE_MS } from '@domain/core/values/time'
import type { Customer } from '@domain/members/customer'
import { memberCollection, type Member } from '@domain/members/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { completeMemberChange } from './completeMemberChange'
import { findMemberByEmail, getMemberEmailId, memberEmailCollection } from './memberEmails'

/** `lastActiveAt` advances in steps of this size, so a burst of events writes the member once. */
const ACTIVITY_RESOLUTION_MS = MINUTE_MS

/**
 * Returns the member for an inbound event at `activeAt`, and creates one for an unknown address. The
 * event fills in a missing name or phone number, but never overwrites one.
 */
export async function resolveMember(
  transaction: Transaction,
  customer: Customer,
  activeAt: number,
): Promise<Member> {
  const { email } = customer
  const [business, member] = await Promise.all([
    transaction.loadBusiness(),
    findMemberByEmail(transaction, email),
  ])
  const name = truncateText(collapseWhitespace(customer.name ?? ''), MAX_NAME_LENGTH) || email
  const phone = parsePhone(customer.phone ?? '', business.country)
  const lastActiveAt = Math.min(activeAt, transaction.now)

  if (!member) {
    const memberId = randomUUID()
    transaction.upsert(memberEmailCollection, getMemberEmailId(business.id, email), { memberId })
    return transaction.create(memberCollection, memberId, { name, email, phone, lastActiveAt })
  }

  const changes = {
    ...(member.name === member.email && name !== email && { name }),
    ...(member.phone === null && phone !== null && { phone }),
    ...(lastActiveAt >= member.lastActiveAt + ACTIVITY_RESOLUTION_MS && { lastActiveAt }),
  }
  if (Object.keys(changes).length === 0) return member
  transaction.update(memberCollection, member.id, changes)
  return completeMemberChange(transaction, member)
}
