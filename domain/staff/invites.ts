import { Refusal } from '@domain/core/refusal'
import type { Business } from '@domain/core/tenancy/business'
import type { Membership } from '@domain/core/tenancy/membership'
import { MAX_MEMBERSHIP_COUNT } from './queries'
import type { Invite } from './records'

export const INVITE_LIFETIME_DAYS = 14

export interface Team {
  staff: Membership[]
  invites: Invite[]
}

export function isInviteExpired(invite: Invite, now: number): boolean {
  return invite.expiresAt <= now
}

/** The address from which invites are mailed. Undefined if the business cannot send mail. */
export function findInviteSender(business: Business): string | undefined {
  return business.connectedKinds.includes('smtp') ? business.senderAddresses[0] : undefined
}

/** Why `email` cannot be invited. An expired invite to it is replaced, so it is no reason. */
export function findInviteRefusal(
  email: string,
  { staff, invites }: Team,
  now: number,
): Refusal | undefined {
  if (staff.some((membership) => membership.email === email)) {
    return new Refusal('already-exists', `${email} is already on the team.`)
  }
  if (invites.some((invite) => invite.email === email && !isInviteExpired(invite, now))) {
    return new Refusal('already-exists', `${email} already has an invite.`)
  }
  const otherInvites = invites.filter((invite) => invite.email !== email)
  if (staff.length + otherInvites.length >= MAX_MEMBERSHIP_COUNT) {
    return new Refusal(
      'failed-precondition',
      `A team has at most ${MAX_MEMBERSHIP_COUNT} people, invites included. Revoke an invite or remove someone first.`,
    )
  }
  return undefined
}
