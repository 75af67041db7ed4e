import type { Team } from '@domain/staff/invites'
import { invitesQuery, MAX_MEMBERSHIP_COUNT, staffQuery } from '@domain/staff/queries'
import type { Invite } from '@domain/staff/records'
import type { Transaction } from '@functions/core/database/Transaction'

export function loadInvites(transaction: Transaction): Promise<Invite[]> {
  const { businessId } = transaction
  return transaction.loadQuery(invitesQuery({ businessId, limit: MAX_MEMBERSHIP_COUNT }))
}

/** Invites load first, so someone who accepts between the two reads is in at least one list. */
export async function loadTeam(transaction: Transaction): Promise<Team> {
  const { businessId } = transaction
  const invites = await loadInvites(transaction)
  const staff = await transaction.loadQuery(staffQuery({ businessId, limit: MAX_MEMBERSHIP_COUNT }))
  return { staff, invites }
}
